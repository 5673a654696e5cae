import type { ApiVersion } from '../apiVersion';
import { RATE_AXES, RATES_TYPES } from '../rates/rateProfile';
import { countDecimals } from './definitions/settingSpec';
import { listAdjustmentFunctions } from './identifiers/adjustmentFunctions';
import { getRateScale, type RateKeySuffix } from './rateScales';
import type { SettingDef } from './settingDef';
import { getNumber, type SettingValues } from './settingValues';

const RATE_KEY_SUFFIXES: readonly RateKeySuffix[] = ['rc_rate', 'srate', 'expo'];
const TAIL_TRAVEL_KEYS = ['mixer_input.SY.min', 'mixer_input.SY.max', 'tail_center_trim'];
const ADJUSTMENT_LIMIT_PATTERN = /^(adjfunc\.\d+)\.(?:min|max)$/;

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

function resolveRateDef(
  def: SettingDef,
  values: SettingValues,
  bank: number | null,
  apiVersion: ApiVersion,
): SettingDef {
  const ratesType = RATES_TYPES[getNumber(values, 'rates_type', bank) ?? -1];
  const axis = RATE_AXES.find((candidate) => def.key.startsWith(`${candidate}_`));
  if (!ratesType || !axis) return def;
  const parameter = RATE_KEY_SUFFIXES.find((candidate) => def.key === `${axis}_${candidate}`);
  return parameter ? { ...def, ...getRateScale(ratesType, axis, parameter, apiVersion) } : def;
}

/** An adjustment's range stays within the limits of the value that it adjusts. */
function resolveAdjustmentDef(
  def: SettingDef,
  values: SettingValues,
  apiVersion: ApiVersion,
): SettingDef {
  const rowPath = ADJUSTMENT_LIMIT_PATTERN.exec(def.key)?.[1];
  if (rowPath === undefined) return def;
  const functionId = getNumber(values, `${rowPath}.function`);
  const adjustment = listAdjustmentFunctions(apiVersion).find(({ value }) => value === functionId);
  if (!adjustment || adjustment.name === 'NONE') return def;
  return { ...def, min: adjustment.min, max: Math.min(adjustment.max, def.max) };
}

function rescaleDef(def: SettingDef, scale: number, unit: string): SettingDef {
  return { ...def, scale, unit, decimalCount: countDecimals(scale) };
}
