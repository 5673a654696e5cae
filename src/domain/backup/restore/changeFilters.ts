import type { ApiVersion } from '../../apiVersion';
import type { LinkType } from '../../hardware';
import { getRateProfile, RATE_PROFILE_KEYS, RATES_TYPE_KEY } from '../../rates/rateProfile';
import { getSettingDef } from '../../settings/catalog';
import { findLinkCuttingChanges, findPortProblems } from '../../settings/portRules';
import { formatAddressId, getNumber, mergeChanges } from '../../settings/settingValues';
import type { SettingAddress, SettingChange, SettingValues } from '../../settings/settingValues';
import { clampValue } from '../../settings/valueConversion';
import { getRowId } from '../settingRows';
import type { SkipReason } from './skippedSetting';

export interface FilterContext {
  readonly apiVersion: ApiVersion;
  readonly linkType: LinkType | null;
  readonly currentValues: SettingValues;
  readonly targetValues: SettingValues;
  /** The backup's values that have no equivalent on this version. */
  readonly unconvertedAddresses: readonly SettingAddress[];
}

interface ChangeFilter {
  readonly reason: SkipReason;
  /** Receives the changes that the earlier filters kept. */
  readonly findRejected: (
    changes: readonly SettingChange[],
    context: FilterContext,
  ) => readonly SettingChange[];
}

/** A table row, a gear ratio, the channel map and a bank's curves are written whole or not at all. */
function getUnitId(address: SettingAddress): string {
  if (RATE_PROFILE_KEYS.includes(address.key)) return formatAddressId({ ...address, key: 'rates' });
  const isPartOfRow = /\.|_gear_ratio\[/.test(address.key);
  return isPartOfRow ? getRowId(address.key) : formatAddressId(address);
}

function findUnsupportedChanges(changes: readonly SettingChange[], context: FilterContext) {
  const invalidChanges = changes.filter(
    ({ key, newValue }) =>
      clampValue(getSettingDef(context.apiVersion, key), newValue) !== newValue,
  );
  const unitIds = new Set([...invalidChanges, ...context.unconvertedAddresses].map(getUnitId));
  return changes.filter((change) => unitIds.has(getUnitId(change)));
}

/** The same numbers give very different curves under another rates type. */
function findIncompleteRates(changes: readonly SettingChange[], context: FilterContext) {
  const { currentValues, targetValues } = context;
  return changes.filter(({ key, bank }) => {
    if (bank === null || !RATE_PROFILE_KEYS.includes(key)) return false;
    const keepsType =
      getNumber(targetValues, RATES_TYPE_KEY, bank) ===
      getNumber(currentValues, RATES_TYPE_KEY, bank);
    return !keepsType && getRateProfile(targetValues, bank) === undefined;
  });
}

/** The receiver refuses an empty sensor list, and then refuses to store. */
function findTelemetryErasure(changes: readonly SettingChange[], { currentValues }: FilterContext) {
  const isSensorKey = (key: string) => key.startsWith('telemetry_sensors[');
  const hasSensor = Object.entries(mergeChanges(currentValues, changes)).some(
    ([addressId, value]) => isSensorKey(addressId) && value !== 0,
  );
  return hasSensor ? [] : changes.filter((change) => isSensorKey(change.key));
}

function findLinkChanges(changes: readonly SettingChange[], context: FilterContext) {
  if (context.linkType === null) return [];
  return findLinkCuttingChanges(context.currentValues, changes, context.linkType);
}

/** One invalid combination makes the firmware reset every port, including the link's. */
function findInvalidPorts(changes: readonly SettingChange[], { currentValues }: FilterContext) {
  if (findPortProblems(mergeChanges(currentValues, changes)).length === 0) return [];
  return changes.filter((change) => change.key.endsWith('.function_mask'));
}

/** In the order that they apply. */
export const CHANGE_FILTERS: readonly ChangeFilter[] = [
  { reason: 'unsupportedValue', findRejected: findUnsupportedChanges },
  { reason: 'incompleteRates', findRejected: findIncompleteRates },
  { reason: 'emptyTelemetry', findRejected: findTelemetryErasure },
  { reason: 'link', findRejected: findLinkChanges },
  { reason: 'invalidPorts', findRejected: findInvalidPorts },
];
