import type {
  FilterSuggestion,
  ProposalVerdict,
} from '../domain/blackbox/vibration/filterSuggestion';
import type { SqlExecutor } from './database';

type SuggestionRow = Omit<FilterSuggestion, 'verdict'> & { verdictJson: string };

/** A log has at most one suggestion, so this replaces an earlier one. */
export function saveFilterSuggestion(database: SqlExecutor, suggestion: FilterSuggestion) {
  const { logId, verdict, state, historyEntryId } = suggestion;
  return database.executeStatement('REPLACE INTO filter_suggestions VALUES (?, ?, ?, ?)', [
    logId,
    JSON.stringify(verdict),
    state,
    historyEntryId,
  ]);
}

export async function findFilterSuggestion(
  database: SqlExecutor,
  logId: string,
): Promise<FilterSuggestion | null> {
  const [row] = await database.queryRows<SuggestionRow>(
    `SELECT log_id AS logId, verdict_json AS verdictJson, state, history_entry_id AS historyEntryId
     FROM filter_suggestions WHERE log_id = ?`,
    [logId],
  );
  if (!row) return null;
  const { verdictJson, ...columns } = row;
  return { ...columns, verdict: JSON.parse(verdictJson) as ProposalVerdict };
}
