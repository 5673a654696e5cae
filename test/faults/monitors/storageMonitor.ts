import { range } from 'es-toolkit';

import { isPartialBackup, type Backup } from '../../../src/domain/backup/backup';
import {
  formatAddressId,
  mergeChanges,
  type SettingChange,
} from '../../../src/domain/settings/settingValues';
import { listBackups, loadBackup } from '../../../src/storage/backupRepository';
import type { SqlExecutor } from '../../../src/storage/database';
import type { FileStore } from '../../../src/storage/fileStore';
import { listHistoryEntriesSince } from '../../../src/storage/historyRepository';
import { getLogPath } from '../../../src/storage/logFileStore';
import { listStoredLogs } from '../../../src/storage/logRepository';
import { findModelByControllerUid } from '../../../src/storage/modelRepository';
import { loadPendingEdits } from '../../../src/storage/pendingEditRepository';
import { loadPreparedChanges } from '../../../src/storage/preparedChangeRepository';
import type { OpenModel } from '../../../src/state/openModel';
import { Invariant, type ReportViolation } from '../violation';
import type { ControllerMonitor } from './controllerMonitor';

/** One key of each kind of message. */
const WHOLE_BACKUP_IDS = [
  ...['roll_p_gain', 'roll_srate', 'gov_headspeed'].flatMap((key) =>
    range(6).map((bank) => `${key}@${bank}`),
  ),
  ...['servo.4.mid', 'mixer_input.SC.max', 'gyro_rpm_notch_preset', 'aux.0.mode_id', 'name'],
];

/** Compares what the phone holds about one controller with what the pilot and the controller did. */
export class StorageMonitor {
  /** The edits that the pilot has made, and neither discarded nor seen stored. */
  readonly expectedEdits = new Map<string, { value: number; ratesType?: number | string }>();
  /** The changes that the pilot has prepared, and not seen stored. */
  readonly expectedPreparedValues = new Map<string, number | string>();
  /** The flash's content before any erase. */
  private readonly logBytes: Uint8Array;
  private checkedValues: unknown;
  private readonly backups = new Map<string, Backup>();

  constructor(
    private readonly monitor: ControllerMonitor,
    private readonly phone: { readonly disk: SqlExecutor; readonly files: FileStore },
    private readonly reportViolation: ReportViolation,
  ) {
    const { dataflash } = monitor.controller;
    this.logBytes = dataflash.readBytes(0, dataflash.usedBytes);
  }

  /** `openModel` is null unless the app shows this controller's model. */
  async checkState(openModel: OpenModel | null): Promise<void> {
    const model = await findModelByControllerUid(this.phone.disk, this.monitor.uid);
    if (!model) return;
    await this.checkBackups(model.id);
    await this.checkEdits(model.id, openModel);
    await this.checkPreparedChanges(model.id);
    await this.checkUndoRecords(model.id);
    await this.checkLogs(model.id);
    const shownValues = openModel?.valuesStore.getState().values;
    if (shownValues && shownValues !== this.checkedValues)
      this.checkValues('The screen', shownValues);
    this.checkedValues = shownValues;
  }

  /** A rate means something only under the rates type that the pilot saw when editing it. */
  checkRatesType(): void {
    const { ram, requestedChanges } = this.monitor;
    for (const [addressId, { value, ratesType }] of this.expectedEdits) {
      const change = requestedChanges.get(addressId);
      const isWritten = change?.state !== undefined && ram.values[addressId] === value;
      if (!isWritten || ratesType === undefined) continue;
      if (ram.values[`rates_type@${change.bank}`] === ratesType) continue;
      const description = `${addressId} was edited under ratesType=${ratesType}, and written under another`;
      this.reportViolation(Invariant.onlyRequestedChanges, description);
    }
  }

  private checkValues(source: string, values: Record<string, number | string>): void {
    for (const addressId in values) {
      const value = values[addressId];
      if (this.monitor.hasHeldValue(addressId, value)) continue;
      return this.reportLoss(
        `${source} has ${addressId}=${value}, which the controller never held`,
      );
    }
  }

  private async checkBackups(modelId: string): Promise<void> {
    const summaries = await listBackups(this.phone.disk, modelId, { offset: 0, limit: 1000 });
    const backupIds = summaries.map(({ id }) => id);
    const lostId = [...this.backups.keys()].find((id) => !backupIds.includes(id));
    if (lostId) this.reportLoss(`Backup id=${lostId} is gone`);

    for (const backupId of backupIds.filter((id) => !this.backups.has(id))) {
      const backup = await loadBackup(this.phone.disk, backupId);
      this.backups.set(backupId, backup);
      if (backup.kind === 'unsavedEdits') continue;
      this.checkValues(`A backup of kind=${backup.kind}`, backup.values);
      const missingId = WHOLE_BACKUP_IDS.find((addressId) => !(addressId in backup.values));
      if (missingId && !isPartialBackup(backup))
        this.reportLoss(`A whole backup lacks ${missingId}`);
    }
  }

  private async checkEdits(modelId: string, openModel: OpenModel | null): Promise<void> {
    const editsState = openModel?.editsStore.getState();
    // While the page says that the edits cannot be kept, only those on screen count.
    const isUnstorable = Boolean(editsState?.storageError);
    const editLists: SettingChange[][] = [
      ...(isUnstorable ? [] : [await loadPendingEdits(this.phone.disk, modelId)]),
      ...(editsState ? [Object.values(editsState.edits)] : []),
    ];
    for (const [addressId, { value }] of this.expectedEdits) {
      const isEdit = (edit: SettingChange) =>
        formatAddressId(edit) === addressId && edit.newValue === value;
      if (editLists.every((edits) => edits.some(isEdit))) continue;
      const isSetAside = [...this.backups.values()].some(
        ({ kind, values }) => kind === 'unsavedEdits' && values[addressId] === value,
      );
      if (isSetAside || this.monitor.flash.values[addressId] === value)
        this.expectedEdits.delete(addressId);
      else this.reportLoss(`The edit ${addressId}=${value} is gone`);
    }
  }

  private async checkPreparedChanges(modelId: string): Promise<void> {
    const preparedValues = mergeChanges({}, await loadPreparedChanges(this.phone.disk, modelId));
    for (const [addressId, value] of this.expectedPreparedValues) {
      if (preparedValues[addressId] === value) continue;
      if (this.monitor.flash.values[addressId] === value)
        this.expectedPreparedValues.delete(addressId);
      else this.reportLoss(`The prepared change ${addressId}=${value} is gone`);
    }
  }

  private async checkUndoRecords(modelId: string): Promise<void> {
    const { ram, flash, writtenChanges } = this.monitor;
    if (writtenChanges.size === 0) return;
    const entries = await listHistoryEntriesSince(this.phone.disk, modelId, 0);
    const records = entries.flatMap((entry) => entry.changes);
    for (const [addressId, { oldValue, newValue }] of writtenChanges) {
      const isInEffect = ram.values[addressId] === newValue || flash.values[addressId] === newValue;
      const isRecord = (record: SettingChange) =>
        formatAddressId(record) === addressId && record.oldValue === oldValue;
      if (!isInEffect) writtenChanges.delete(addressId);
      else if (!records.some(isRecord))
        this.reportLoss(`No undo record has ${addressId}=${oldValue}`);
    }
  }

  /** Each simulated flash holds one log, from address 0. */
  private async checkLogs(modelId: string): Promise<void> {
    for (const log of await listStoredLogs(this.phone.disk, modelId)) {
      for (const { start, end } of log.downloadedRanges) {
        const bytes = await this.phone.files.readRange(getLogPath(log), start, end - start);
        const expectedBytes = this.logBytes.subarray(start, end);
        if (Buffer.from(bytes).equals(expectedBytes)) continue;
        this.reportLoss(`The downloaded range ${start}-${end} differs from the flash`);
      }
    }
  }

  private reportLoss(description: string): void {
    this.reportViolation(Invariant.noDataLoss, `${description}, on uid=${this.monitor.uid}`);
  }
}
