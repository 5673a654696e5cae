import { formatAddressId, getNumber } from '../settings/settingValues';
import type { SettingKey, SettingValues } from '../settings/settingValues';

/** The firmware's names, indexed by the wire value of `rates_type`. */
export const RATES_TYPES = [
  'NONE',
  'BETAFLIGHT',
  'RACEFLIGHT',
  'KISS',
  'ACTUAL',
  'QUICK',
  'ROTORFLIGHT',
] as const;

export type RatesType = (typeof RATES_TYPES)[number];

export const RATE_AXES = ['roll', 'pitch', 'yaw', 'collective'] as const;

export type RateAxis = (typeof RATE_AXES)[number];

/** One axis, in wire units. The meaning of each parameter depends on the rates type. */
export interface AxisRates {
  readonly rcRate: number;
  readonly superRate: number;
  readonly expo: number;
}

export type RateParameter = keyof AxisRates;

/** The stick curves of one rate bank. */
export interface RateProfile {
  readonly type: RatesType;
  readonly axes: Readonly<Record<RateAxis, AxisRates>>;
}

export const RATES_TYPE_KEY = 'rates_type';

const RATE_PARAMETERS = ['rcRate', 'superRate', 'expo'] as const;
const KEY_SUFFIXES = { rcRate: 'rc_rate', superRate: 'srate', expo: 'expo' } as const;

export function getRateKey(axis: RateAxis, parameter: RateParameter): SettingKey {
  return `${axis}_${KEY_SUFFIXES[parameter]}`;
}

function getAxisKeys(axis: RateAxis): SettingKey[] {
  return RATE_PARAMETERS.map((parameter) => getRateKey(axis, parameter));
}

/** Every setting that a `RateProfile` holds. */
export const RATE_PROFILE_KEYS = [RATES_TYPE_KEY, ...RATE_AXES.flatMap(getAxisKeys)];

export function mapAxes<Result>(
  getResult: (axis: RateAxis) => Result,
): Readonly<Record<RateAxis, Result>> {
  return {
    roll: getResult('roll'),
    pitch: getResult('pitch'),
    yaw: getResult('yaw'),
    collective: getResult('collective'),
  };
}

function getAxisRates(values: SettingValues, axis: RateAxis, bank: number): AxisRates | undefined {
  const [rcRate, superRate, expo] = getAxisKeys(axis).map((key) => getNumber(values, key, bank));
  if (rcRate === undefined || superRate === undefined || expo === undefined) return undefined;
  return { rcRate, superRate, expo };
}

/** Returns undefined when a value is missing or the rates type is unknown. */
export function getRateProfile(values: SettingValues, bank: number): RateProfile | undefined {
  const typeIndex = getNumber(values, RATES_TYPE_KEY, bank);
  const type = typeIndex === undefined ? undefined : RATES_TYPES[typeIndex];
  const { roll, pitch, yaw, collective } = mapAxes((axis) => getAxisRates(values, axis, bank));
  if (!type || !roll || !pitch || !yaw || !collective) return undefined;
  return { type, axes: { roll, pitch, yaw, collective } };
}

/** The inverse of `getRateProfile`. The rates type is the first entry. */
export function getProfileValues(profile: RateProfile, bank: number): SettingValues {
  const values = {
    [formatAddressId({ key: RATES_TYPE_KEY, bank })]: RATES_TYPES.indexOf(profile.type),
  };
  for (const axis of RATE_AXES) {
    for (const parameter of RATE_PARAMETERS) {
      const addressId = formatAddressId({ key: getRateKey(axis, parameter), bank });
      values[addressId] = profile.axes[axis][parameter];
    }
  }
  return values;
}
