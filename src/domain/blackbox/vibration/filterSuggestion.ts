import type { SettingValues } from '../../settings/settingValues';
import type { Proposal, Verdict } from './verdict';

export type ProposalVerdict = Extract<Verdict, Proposal>;

export type SuggestionState = 'offered' | 'applied' | 'undone' | 'rejected';

/** A verdict with changes, kept because applying them changes the log's verdict. */
export interface FilterSuggestion {
  readonly logId: string;
  readonly verdict: ProposalVerdict;
  readonly state: SuggestionState;
  /** The write that applied it, with every old value that Undo needs. */
  readonly historyEntryId: string | null;
}

function isInEffect({ state, verdict }: FilterSuggestion, values: SettingValues): boolean {
  return (
    state === 'applied' && verdict.changes.some(({ key, newValue }) => values[key] === newValue)
  );
}

function formatTargets({ changes }: ProposalVerdict): string {
  return changes.map(({ key, newValue }) => `${key}=${newValue}`).join();
}

/**
 * Combines a log's present verdict with the pilot's stored decision. The controller's values
 * decide whether it is still applied, since History or the Filters page can take it back too.
 */
export function resolveSuggestion(
  logId: string,
  verdict: Verdict,
  stored: FilterSuggestion | null,
  values: SettingValues,
): FilterSuggestion | null {
  if (stored && isInEffect(stored, values)) return stored;
  if (!('changes' in verdict) || verdict.changes.length === 0) return null;
  if (!stored || formatTargets(stored.verdict) !== formatTargets(verdict)) {
    return { logId, verdict, state: 'offered', historyEntryId: null };
  }
  return { ...stored, verdict, state: stored.state === 'applied' ? 'undone' : stored.state };
}
