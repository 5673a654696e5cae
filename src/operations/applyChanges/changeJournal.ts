import { bytesToHex } from '@noble/hashes/utils.js';
import { differenceBy, uniqBy } from 'es-toolkit';
import type { ChangeSource } from '../../domain/history';
import {
  formatAddressId,
  mergeChanges,
  type SettingChange,
  type SettingValues,
} from '../../domain/settings/settingValues';
import type { PayloadWrite, WriteReport } from '../../link/settingCalls';
import { TELEMETRY_KEYS } from '../../link/telemetryDefaults';
import type { SqlExecutor } from '../../storage/database';
import { deleteHistoryEntry, saveHistoryEntry } from '../../storage/historyRepository';
import type { WriteJournal } from '../../storage/writeJournalRepository';
import {
  deleteModelWriteJournals,
  deleteWriteJournal,
  saveWriteJournal,
} from '../../storage/writeJournalRepository';
import type { ModelContext } from '../operationContext';
import { runStorageTask } from './applyError';
import { listOtherChanges, withOldValue } from './changeResults';
import { listPresetNotchChanges } from './presetNotchChanges';

/** Makes the journal's history entry hold `changes`, or deletes it if there are none. */
export function replaceHistoryChanges(
  transaction: SqlExecutor,
  { model }: ModelContext,
  { id, modelId, source, createdAtMs }: WriteJournal,
  changes: readonly SettingChange[],
): Promise<void> {
  if (changes.length === 0) return deleteHistoryEntry(transaction, id);
  const { apiVersion } = model;
  return saveHistoryEntry(transaction, { id, modelId, source, apiVersion, changes, createdAtMs });
}

/** Returns the changes with the values that the controller holds, without those that did nothing. */
export function listEffectiveChanges(
  changes: readonly SettingChange[],
  values: SettingValues,
): SettingChange[] {
  return changes
    .map((change) => ({ ...change, newValue: values[formatAddressId(change)] ?? change.newValue }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}

/** What an undo must reverse: the sent changes, and what the firmware changed because of them. */
function listUndoableChanges(changes: readonly SettingChange[], report: WriteReport) {
  const sentChanges = changes
    .filter((change) => report.sentAddressIds.includes(formatAddressId(change)))
    .map((change) => withOldValue(change, report.oldValues));
  // A receiver refuses a return to an empty telemetry setup.
  const otherChanges = listOtherChanges(changes, report.oldValues, report.newValues).filter(
    ({ key }) => !TELEMETRY_KEYS.includes(key),
  );
  // Without the last read-back, an unsent change can have happened as the effect of a sent one.
  const isInterrupted = !report.isReadBack && sentChanges.length > 0;
  const unsentChanges = isInterrupted
    ? differenceBy(changes, sentChanges, formatAddressId).map((change) =>
        withOldValue(change, report.oldValues),
      )
    : [];
  return [
    ...listEffectiveChanges(sentChanges, report.newValues),
    ...listEffectiveChanges(unsentChanges, {}),
    ...otherChanges,
  ];
}

/** The journal and the history entry of one operation, which can have several write sequences. */
export class ChangeJournal {
  private journal: WriteJournal;
  /** The changes of the write sequences that have ended. */
  private historyChanges: readonly SettingChange[] = [];
  private hasOpenSequence = false;

  constructor(
    private readonly context: ModelContext,
    readonly source: ChangeSource,
    /** The values under which the changes were made. */
    readonly baseValues: SettingValues,
  ) {
    this.journal = {
      id: context.createId(),
      modelId: context.model.id,
      source,
      changes: [],
      payloads: [],
      isStored: false,
      createdAtMs: Math.round(context.clock.getTimeMs()),
    };
  }

  get historyEntryId(): string | null {
    return this.historyChanges.length > 0 ? this.journal.id : null;
  }

  /** Precedes the first write, so that the old values survive whatever happens next. */
  async recordIntent(
    changes: readonly SettingChange[],
    oldValues: SettingValues,
    writes: readonly PayloadWrite[],
  ): Promise<void> {
    const freshChanges = this.withPresetNotches(changes, oldValues).map((change) =>
      withOldValue(change, oldValues),
    );
    const journal = {
      ...this.journal,
      changes: this.withHistoryChanges(listEffectiveChanges(freshChanges, {})),
      payloads: writes.map(({ writeId, bank, oldPayload, newPayload }) => ({
        writeId,
        bank,
        oldPayload: bytesToHex(oldPayload),
        newPayload: bytesToHex(newPayload),
      })),
    };
    await this.runTransaction(async (transaction) => {
      await saveWriteJournal(transaction, journal);
      await replaceHistoryChanges(transaction, this.context, journal, journal.changes);
    });
    this.journal = journal;
    this.hasOpenSequence = true;
  }

  /** The journal stays only if the result of a write is unknown or it was not stored. */
  async recordReport(changes: readonly SettingChange[], report: WriteReport): Promise<void> {
    if (!this.hasOpenSequence) return;
    this.hasOpenSequence = false;
    const possibleChanges = report.isReadBack
      ? changes
      : this.withPresetNotches(changes, report.oldValues);
    this.historyChanges = this.withHistoryChanges(listUndoableChanges(possibleChanges, report));

    const { journal, historyChanges } = this;
    await this.runTransaction(async (transaction) => {
      await replaceHistoryChanges(transaction, this.context, journal, historyChanges);
      // A store also keeps whatever an earlier, unfinished save left in the controller's memory.
      if (report.isReadBack) return deleteModelWriteJournals(transaction, journal.modelId);
      if (report.sentAddressIds.length === 0) return deleteWriteJournal(transaction, journal.id);
      const { isStored } = report;
      const allChanges = uniqBy([...journal.changes, ...historyChanges], formatAddressId);
      return saveWriteJournal(transaction, { ...journal, changes: allChanges, isStored });
    });
  }

  /** Without a read-back, this is the only record of the custom notches that a preset replaces. */
  private withPresetNotches(changes: readonly SettingChange[], oldValues: SettingValues) {
    return [
      ...changes,
      ...listPresetNotchChanges(changes, oldValues, this.context.model.apiVersion),
    ];
  }

  /** An address that changes twice keeps its first old value and its last new value. */
  private withHistoryChanges(changes: readonly SettingChange[]): SettingChange[] {
    const allChanges = uniqBy([...this.historyChanges, ...changes], formatAddressId);
    return listEffectiveChanges(allChanges, mergeChanges({}, changes));
  }

  private runTransaction(task: (transaction: SqlExecutor) => Promise<void>): Promise<void> {
    return runStorageTask(() => this.context.database.runTransaction(task));
  }
}
