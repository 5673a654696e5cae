import { type ApiVersion, isApiVersionAtLeast } from '../apiVersion';
import type { RateAxis, RatesType } from '../rates/rateProfile';
import { countDecimals } from './definitions/settingSpec';
import type { SettingDef } from './settingDef';

export type RateKeySuffix = 'rc_rate' | 'srate' | 'expo';

export type RateScale = Pick<SettingDef, 'scale' | 'unit' | 'decimalCount' | 'min' | 'max'>;

interface ParameterSpec {
  readonly scale: number;
  readonly unit?: string;
  /** The firmware applies this limit on storing, except to collective; the app applies it there too. */
  readonly max: number;
  /** Replaces `max` from API 12.9. */
  readonly revisedMax?: number;
  /** Degrees of blade pitch for each wire unit, where collective is not shown as the other axes. */
  readonly collectiveScale?: number;
}

const FRACTION = { scale: 0.01, max: 100 };
const PERCENT = { scale: 1, unit: '%', max: 100 };
const GAIN = { scale: 0.01, max: 255 };
const ROTATION_RATE = { scale: 10, unit: '°/s', max: 200, collectiveScale: 0.25 };

const PARAMETER_SPECS: Record<RatesType, Record<RateKeySuffix, ParameterSpec>> = {
  NONE: {
    rc_rate: { scale: 1, max: 255 },
    srate: { scale: 1, max: 255 },
    expo: { scale: 1, max: 100 },
  },
  BETAFLIGHT: { rc_rate: GAIN, srate: { ...FRACTION, revisedMax: 90 }, expo: FRACTION },
  RACEFLIGHT: { rc_rate: ROTATION_RATE, srate: { ...PERCENT, max: 255 }, expo: PERCENT },
  KISS: { rc_rate: GAIN, srate: { ...FRACTION, max: 99, revisedMax: 90 }, expo: FRACTION },
  ACTUAL: { rc_rate: ROTATION_RATE, srate: ROTATION_RATE, expo: FRACTION },
  QUICK: { rc_rate: GAIN, srate: ROTATION_RATE, expo: FRACTION },
  ROTORFLIGHT: {
    rc_rate: { scale: 5, unit: '°/s', max: 200, collectiveScale: 0.125 },
    srate: { scale: 1, max: 100 },
    expo: PERCENT,
  },
};

/** Returns how a rates type shows one of an axis's three numbers, and its limits in wire units. */
export function getRateScale(
  ratesType: RatesType,
  axis: RateAxis,
  parameter: RateKeySuffix,
  apiVersion: ApiVersion,
): RateScale {
  const spec = PARAMETER_SPECS[ratesType][parameter];
  const { scale, unit = '' } =
    axis === 'collective' && spec.collectiveScale !== undefined
      ? { scale: spec.collectiveScale, unit: '°' }
      : spec;
  const revisedMax = isApiVersionAtLeast(apiVersion, '12.9') ? spec.revisedMax : undefined;
  return {
    scale,
    unit,
    decimalCount: countDecimals(scale),
    // The firmware stores 0 for every value of the type NONE.
    min: parameter === 'rc_rate' && ratesType !== 'NONE' ? 1 : 0,
    max: revisedMax ?? spec.max,
  };
}
