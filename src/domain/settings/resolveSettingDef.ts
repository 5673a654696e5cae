import { range } from 'es-toolkit';
import type { ApiVersion } from '../apiVersion';
import { RATE_AXES, RATE_PROFILE_KEYS, RATES_TYPE_KEY, RATES_TYPES } from '../rates/rateProfile';
import { findAdjustedSetting } from './adjustedSetting';
import { countDecimals } from './definitions/settingSpec';
import { listAdjustmentFunctions } from './identifiers/adjustmentFunctions';
import { getRateScale, type RateKeySuffix } from './rateScales';
import type { SettingDef } from './settingDef';
import { getNumber, MAX_BANK_COUNT, type SettingKey, type SettingValues } from './settingValues';

const RATE_KEY_SUFFIXES: readonly RateKeySuffix[] = ['rc_rate', 'srate', 'expo'];
const TAIL_TRAVEL_KEYS = ['mixer_input.SY.min', 'mixer_input.SY.max', 'tail_center_trim'];
const ADJUSTMENT_VALUE_PATTERN = /^(adjfunc\.\d+)\.(?:min|max|step)$/;

const VARIABLE_PITCH_TAIL_MODE = 0;
const FINE_PRECOMP_CUTOFF_PID_MODE = 4;

/**
 * Returns the definition with the scale, unit and limits that follow from other settings. It is
 * unchanged if the setting that it depends on is not in `values`.
 */
export function resolveSettingDef(
  def: SettingDef,
  values: SettingValues,
  bank: number | null,
  apiVersion: ApiVersion,
): SettingDef {
  if (def.bankKind === 'rate') return resolveRateDef(def, values, bank, apiVersion);
  if (def.key === 'yaw_precomp_cutoff') {
    const isFine = getNumber(values, 'pid_mode', bank) === FINE_PRECOMP_CUTOFF_PID_MODE;
    return isFine ? rescaleDef(def, 0.1, def.unit) : def;
  }
  if (TAIL_TRAVEL_KEYS.includes(def.key)) {
    const tailMode = getNumber(values, 'tail_rotor_mode') ?? VARIABLE_PITCH_TAIL_MODE;
    return tailMode === VARIABLE_PITCH_TAIL_MODE ? def : rescaleDef(def, 0.1, '%');
  }
  return resolveAdjustmentDef(def, values, apiVersion);
}

/** Returns the key, in the same bank, whose value decides what the value of `key` means. */
export function getUnitKey(key: SettingKey): SettingKey | undefined {
  if (key === RATES_TYPE_KEY || RATE_PROFILE_KEYS.includes(key)) return RATES_TYPE_KEY;
  if (key === 'yaw_precomp_cutoff') return 'pid_mode';
  if (TAIL_TRAVEL_KEYS.includes(key)) return 'tail_rotor_mode';
  const rowPath = ADJUSTMENT_VALUE_PATTERN.exec(key)?.[1];
  return rowPath && `${rowPath}.function`;
}

function resolveRateDef(
  def: SettingDef,
  values: SettingValues,
  bank: number | null,
  apiVersion: ApiVersion,
): SettingDef {
  const ratesType = RATES_TYPES[getNumber(values, RATES_TYPE_KEY, bank) ?? -1];
  const axis = RATE_AXES.find((candidate) => def.key.startsWith(`${candidate}_`));
  if (!ratesType || !axis) return def;
  const parameter = RATE_KEY_SUFFIXES.find((candidate) => def.key === `${axis}_${candidate}`);
  return parameter ? { ...def, ...getRateScale(ratesType, axis, parameter, apiVersion) } : def;
}

/** An adjustment acts in every bank, so it has a unit only if the banks that were read agree on it. */
function getAdjustmentUnits(functionName: string, values: SettingValues, apiVersion: ApiVersion) {
  const target = findAdjustedSetting(functionName, apiVersion);
  if (!target) return {};
  const bankDefs = range(MAX_BANK_COUNT)
    .filter((bank) => getNumber(values, target.key, bank) !== undefined)
    .map((bank) => resolveSettingDef(target, values, bank, apiVersion));
  const { scale, unit, decimalCount } = bankDefs[0] ?? target;
  const isUniform = bankDefs.every((bankDef) => bankDef.scale === scale && bankDef.unit === unit);
  return isUniform ? { scale, unit, decimalCount } : {};
}

/** An adjustment's range has the units and the limits of the value that it adjusts. */
function resolveAdjustmentDef(
  def: SettingDef,
  values: SettingValues,
  apiVersion: ApiVersion,
): SettingDef {
  const rowPath = ADJUSTMENT_VALUE_PATTERN.exec(def.key)?.[1];
  if (rowPath === undefined) return def;
  const functionId = getNumber(values, `${rowPath}.function`);
  const adjustment = listAdjustmentFunctions(apiVersion).find(({ value }) => value === functionId);
  if (!adjustment || adjustment.name === 'NONE') return def;
  const scaledDef = { ...def, ...getAdjustmentUnits(adjustment.name, values, apiVersion) };
  if (def.key.endsWith('.step')) return scaledDef;
  return { ...scaledDef, min: adjustment.min, max: Math.min(adjustment.max, def.max) };
}

function rescaleDef(def: SettingDef, scale: number, unit: string): SettingDef {
  return { ...def, scale, unit, decimalCount: countDecimals(scale) };
}
