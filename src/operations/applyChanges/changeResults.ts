import type { ApiVersion } from '../../domain/apiVersion';
import type { CodedError } from '../../domain/codedError';
import { getCatalog } from '../../domain/settings/catalog';
import type { SettingChange, SettingValues } from '../../domain/settings/settingValues';
import { diffValues, formatAddressId } from '../../domain/settings/settingValues';
import type { WriteReport } from '../../link/settingCalls';
import type { ApplyResult, ChangeResult } from './applyResult';

/** Replaces the caller's old value, which can be stale, with the controller's. */
export function withOldValue(change: SettingChange, oldValues: SettingValues): SettingChange {
  return { ...change, oldValue: oldValues[formatAddressId(change)] ?? change.oldValue };
}

/** `storedValues` must have been read after an acknowledged store, or after a restart. */
export function compareStoredValue(
  change: SettingChange,
  storedValues: SettingValues,
): ChangeResult {
  const actualValue = storedValues[formatAddressId(change)];
  if (actualValue === undefined) return { change, state: 'dirty', actualValue: null };
  return { change, state: actualValue === change.newValue ? 'verified' : 'mismatch', actualValue };
}

export function getChangeResult(requestedChange: SettingChange, report: WriteReport): ChangeResult {
  const change = withOldValue(requestedChange, report.oldValues);
  const addressId = formatAddressId(change);
  if (report.refusedAddressIds.includes(addressId)) {
    return { change, state: 'mismatch', actualValue: change.oldValue };
  }
  if (report.isStored) return compareStoredValue(change, report.newValues);
  return { change, state: 'dirty', actualValue: report.newValues[addressId] ?? null };
}

export function listOtherChanges(
  changes: readonly SettingChange[],
  oldValues: SettingValues,
  newValues: SettingValues,
): SettingChange[] {
  const requestedIds = new Set(changes.map(formatAddressId));
  return diffValues(oldValues, newValues).filter(
    (change) => !requestedIds.has(formatAddressId(change)),
  );
}

/** Also true for a value that the controller already held: it may not have restarted since. */
export function isRestartNeeded(results: readonly ChangeResult[], apiVersion: ApiVersion): boolean {
  return results.some(({ change, state, actualValue }) => {
    const isStoredChange =
      state === 'verified' || (state === 'mismatch' && actualValue !== change.oldValue);
    return isStoredChange && getCatalog(apiVersion).get(change.key)?.needsRestart === true;
  });
}

/** The result of an operation that sent no write. */
export function createUnappliedResult(
  changes: readonly SettingChange[],
  error: CodedError | null,
): ApplyResult {
  return {
    changeResults: changes.map((change) => ({ change, state: 'dirty', actualValue: null })),
    otherChanges: [],
    values: {},
    needsRestart: false,
    historyEntryId: null,
    error,
  };
}
