import type { ApiVersion } from '../../apiVersion';
import { getCatalog } from '../../settings/catalog';
import { listSerialFunctions } from '../../settings/identifiers/serialPorts';
import type { SettingDef } from '../../settings/settingDef';
import { formatAddressId, parseAddressId } from '../../settings/settingValues';
import type { AddressId, SettingValue, SettingValues } from '../../settings/settingValues';
import {
  getOptionName,
  getOptionValue,
  toDisplayValue,
  toWireValue,
} from '../../settings/valueConversion';
import type { BackupContent } from '../backup';
import type { SkippedSetting } from './skippedSetting';
import {
  crossesRedesign,
  findRenamedKey,
  findRenamedOption,
  getRedesignedValues,
  isRedefinedKey,
  reshapeBatteryValues,
} from './versionRules';

export interface ConvertedValues {
  readonly values: SettingValues;
  readonly skipped: readonly SkippedSetting[];
}

/** Adjustment functions keep their ids in every version, while some of their names change. */
const STABLE_ID_KEY = /^adjfunc\.\d+\.function$/;

function convertOption(sourceDef: SettingDef, targetDef: SettingDef, value: number) {
  const name = getOptionName(sourceDef, value);
  if (name === undefined) return undefined;
  if (STABLE_ID_KEY.test(sourceDef.key)) {
    return getOptionName(targetDef, value) === undefined ? undefined : value;
  }
  return (
    getOptionValue(targetDef, name) ??
    getOptionValue(targetDef, findRenamedOption(sourceDef.key, name) ?? name)
  );
}

function hasOnlyKnownFunctions(functionMask: number, apiVersion: ApiVersion): boolean {
  const knownMask = listSerialFunctions(apiVersion).reduce((mask, { bit }) => mask | (1 << bit), 0);
  return (functionMask & ~knownMask) === 0;
}

/** An option carries over by its name, and a number by its physical value. */
function convertValue(
  value: SettingValue,
  sourceDef: SettingDef,
  targetDef: SettingDef,
  targetVersion: ApiVersion,
): SettingValue | undefined {
  if (typeof value === 'string') return value;
  if (sourceDef.type === 'enum') return convertOption(sourceDef, targetDef, value);
  if (sourceDef.key.endsWith('.function_mask')) {
    return hasOnlyKnownFunctions(value, targetVersion) ? value : undefined;
  }
  return toWireValue(targetDef, toDisplayValue(sourceDef, value));
}

/** Returns the source's values with the meaning that they have there, in the target's wire units. */
export function convertValues(source: BackupContent, targetVersion: ApiVersion): ConvertedValues {
  const sourceCatalog = getCatalog(source.apiVersion);
  const targetCatalog = getCatalog(targetVersion);
  const isRedesigned = crossesRedesign(source.apiVersion, targetVersion);
  const { reshapedValues, otherValues } = reshapeBatteryValues(source, targetVersion);
  const values: Record<AddressId, SettingValue> = {
    ...reshapedValues,
    ...getRedesignedValues(source, targetVersion),
  };
  const skipped: SkippedSetting[] = [];

  for (const [addressId, sourceValue] of Object.entries(otherValues)) {
    if (addressId in values) continue;
    const { key, bank } = parseAddressId(addressId);
    const sourceDef = sourceCatalog.get(key);
    const targetDef = targetCatalog.get(key) ?? targetCatalog.get(findRenamedKey(key) ?? key);
    if (isRedesigned && isRedefinedKey(key)) {
      skipped.push({ key, bank, reason: 'meaningChanged' });
    } else if (!sourceDef || !targetDef) {
      skipped.push({ key, bank, reason: 'unknownKey' });
    } else {
      const value =
        sourceDef === targetDef
          ? sourceValue
          : convertValue(sourceValue, sourceDef, targetDef, targetVersion);
      if (value === undefined) skipped.push({ key, bank, reason: 'unsupportedValue' });
      else values[formatAddressId({ key: targetDef.key, bank })] = value;
    }
  }
  return { values, skipped };
}
