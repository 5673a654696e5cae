import { pick } from 'es-toolkit';
import type { ApiVersion } from '../apiVersion';
import { formatAddressId, mergeChanges, parseAddressId } from '../settings/settingValues';
import type { SettingAddress, SettingChange, SettingValues } from '../settings/settingValues';
import { listDependencies } from './dependencies';

/** An edit that was made without a connection, with everything that gives its value a meaning. */
export interface PreparedChange extends SettingChange {
  readonly apiVersion: ApiVersion;
  /** The values that `newValue` was chosen for, such as the bank's rates type. */
  readonly dependencyValues: SettingValues;
}

export interface WritableChange {
  readonly prepared: PreparedChange;
  /** The controller holds neither the value that the change started from nor its new value. */
  readonly hasConflict: boolean;
  /** For a conflict, `oldValue` is the controller's value. */
  readonly change: SettingChange;
}

export type BlockReason =
  | { readonly kind: 'firmwareChanged' | 'unavailable' }
  | { readonly kind: 'dependencyChanged'; readonly dependency: SettingAddress };

export interface BlockedChange {
  readonly prepared: PreparedChange;
  readonly reason: BlockReason;
}

export interface PreparedPlan {
  readonly writableChanges: readonly WritableChange[];
  readonly blockedChanges: readonly BlockedChange[];
}

/** `editedValues` are the model's values with all prepared edits applied. */
export function createPreparedChange(
  { key, bank, oldValue, newValue }: SettingChange,
  editedValues: SettingValues,
  apiVersion: ApiVersion,
): PreparedChange {
  const dependencyIds = listDependencies({ key, bank }, apiVersion).map(formatAddressId);
  const dependencyValues = pick(editedValues, dependencyIds);
  return { key, bank, oldValue, newValue, apiVersion, dependencyValues };
}

/** Returns what `planPreparedChanges` must have read from the controller. */
export function listRequiredAddresses(
  changes: readonly PreparedChange[],
  apiVersion: ApiVersion,
): SettingAddress[] {
  const addressIds = changes
    .filter((change) => change.apiVersion === apiVersion)
    .flatMap((change) => [formatAddressId(change), ...Object.keys(change.dependencyValues)]);
  return [...new Set(addressIds)].map(parseAddressId);
}

/** Compares prepared changes with the controller's `values`. */
export function planPreparedChanges(
  changes: readonly PreparedChange[],
  values: SettingValues,
  apiVersion: ApiVersion,
): PreparedPlan {
  const sameVersionChanges = changes.filter((change) => change.apiVersion === apiVersion);
  const resultingValues = mergeChanges(values, sameVersionChanges);

  function findBlockReason(change: PreparedChange): BlockReason | null {
    if (change.apiVersion !== apiVersion) return { kind: 'firmwareChanged' };
    if (!(formatAddressId(change) in values)) return { kind: 'unavailable' };
    const changedId = Object.keys(change.dependencyValues).find(
      (addressId) => resultingValues[addressId] !== change.dependencyValues[addressId],
    );
    return changedId ? { kind: 'dependencyChanged', dependency: parseAddressId(changedId) } : null;
  }

  const blockedChanges = changes.flatMap((prepared) => {
    const reason = findBlockReason(prepared);
    return reason ? [{ prepared, reason }] : [];
  });
  if (blockedChanges.length === 0) {
    const writableChanges = changes.map((change) => createWritableChange(change, values));
    return { writableChanges, blockedChanges };
  }

  // A blocked change can be a dependency of the remaining ones.
  const remainingChanges = changes.filter((change) => findBlockReason(change) === null);
  const plan = planPreparedChanges(remainingChanges, values, apiVersion);
  return { ...plan, blockedChanges: [...blockedChanges, ...plan.blockedChanges] };
}

/** A value that is already active is still written, because it may not have been stored. */
function createWritableChange(prepared: PreparedChange, values: SettingValues): WritableChange {
  const { key, bank, oldValue, newValue } = prepared;
  const currentValue = values[formatAddressId(prepared)] ?? oldValue;
  const hasConflict = currentValue !== oldValue && currentValue !== newValue;
  const change = { key, bank, oldValue: hasConflict ? currentValue : oldValue, newValue };
  return { prepared, hasConflict, change };
}
