import { range, uniq } from 'es-toolkit';
import type { ApiVersion } from '../apiVersion';
import { getOptionNameAt } from '../settings/getOptionNameAt';
import { getNumber, type SettingValues } from '../settings/settingValues';
import { computeNotchHz, listNotches, type Drivetrain, type NotchAxis } from './rpmNotches';

export const MAX_FREQUENCY_HZ = 400;

const FILTER_NUMBERS = [1, 2];
const Q_UNITS = 10;
/** A Bessel filter's natural frequency divided by its cutoff. */
const BESSEL_FREQUENCY_FACTOR = 1.272;

/** `gain` is the share of a vibration that passes, from 0 to 1. */
export interface ResponsePoint {
  readonly frequencyHz: number;
  readonly gain: number;
}

interface Notch {
  readonly centreHz: number;
  readonly q: number;
}

interface ResponseOptions {
  readonly axis: NotchAxis;
  readonly drivetrain: Drivetrain;
  readonly apiVersion: ApiVersion;
}

function computeCascadeGain(ratio: number, order: number): number {
  return (1 + ratio ** 2 * (2 ** (1 / order) - 1)) ** (-order / 2);
}

function computeBiquadGain(ratio: number, q: number): number {
  return 1 / Math.hypot(1 - ratio ** 2, ratio / q);
}

/** `ratio` is the frequency divided by the cutoff, at which every type passes 1/√2. */
function computeLowPassGain(typeName: string | undefined, ratio: number): number {
  switch (typeName) {
    case 'FIRST_ORDER':
    case 'ORDER1':
    case 'PT1':
      return computeCascadeGain(ratio, 1);
    case 'PT2':
    case 'DAMPED':
      return computeCascadeGain(ratio, 2);
    case 'PT3':
      return computeCascadeGain(ratio, 3);
    case 'BUTTER':
      return computeBiquadGain(ratio, Math.SQRT1_2);
    case 'SECOND_ORDER':
    case 'BESSEL':
      return computeBiquadGain(ratio / BESSEL_FREQUENCY_FACTOR, 1 / Math.sqrt(3));
    default:
      return 1;
  }
}

function computeNotchGain({ centreHz, q }: Notch, frequencyHz: number): number {
  const ratio = frequencyHz / centreHz;
  return Math.abs(1 - ratio ** 2) / Math.hypot(1 - ratio ** 2, ratio / q);
}

function listFixedNotches(values: SettingValues): Notch[] {
  return FILTER_NUMBERS.flatMap((filterNumber) => {
    const centreHz = getNumber(values, `gyro_notch${filterNumber}_hz`) ?? 0;
    const cutoffHz = getNumber(values, `gyro_notch${filterNumber}_cutoff`) ?? 0;
    if (cutoffHz === 0 || cutoffHz >= centreHz) return [];
    return [{ centreHz, q: (centreHz * cutoffHz) / (centreHz ** 2 - cutoffHz ** 2) }];
  });
}

/** The firmware fades out a notch below `gyro_rpm_notch_min_hz`. */
function listRotorNotches(values: SettingValues, options: ResponseOptions): Notch[] {
  if (values['feature.RPM_FILTER'] !== 1) return [];
  const minHz = getNumber(values, 'gyro_rpm_notch_min_hz') ?? 0;
  return listNotches(values, options.axis, options.apiVersion).flatMap((notch) => {
    const centreHz = computeNotchHz(notch, options.drivetrain);
    return centreHz && centreHz > minHz ? [{ centreHz, q: notch.q / Q_UNITS }] : [];
  });
}

/**
 * Approximates the gyro's low-pass filters and notches by their analogue forms. It leaves out the
 * dynamic notches and the dynamic cutoff, which move in flight.
 */
export function computeFilterResponse(
  values: SettingValues,
  options: ResponseOptions,
): ResponsePoint[] {
  const notches = [...listRotorNotches(values, options), ...listFixedNotches(values)];
  const lowPasses = FILTER_NUMBERS.map((filterNumber) => ({
    typeName: getOptionNameAt(
      values,
      { key: `gyro_lpf${filterNumber}_type`, bank: null },
      options.apiVersion,
    ),
    cutoffHz: getNumber(values, `gyro_lpf${filterNumber}_static_hz`) ?? 0,
  })).filter(({ cutoffHz }) => cutoffHz > 0);

  const centresHz = notches.map(({ centreHz }) => centreHz).filter((hz) => hz < MAX_FREQUENCY_HZ);
  const frequenciesHz = uniq([...range(MAX_FREQUENCY_HZ + 1), ...centresHz]).sort((a, b) => a - b);
  return frequenciesHz.map((frequencyHz) => {
    let gain = 1;
    for (const { typeName, cutoffHz } of lowPasses) {
      gain *= computeLowPassGain(typeName, frequencyHz / cutoffHz);
    }
    for (const notch of notches) gain *= computeNotchGain(notch, frequencyHz);
    return { frequencyHz, gain };
  });
}

/** Returns the band that the dynamic notches search, or null if they are off. */
export function getDynamicNotchBand(values: SettingValues): readonly [number, number] | null {
  const minHz = getNumber(values, 'dyn_notch_min_hz');
  const maxHz = getNumber(values, 'dyn_notch_max_hz');
  const isOn = values['feature.DYN_NOTCH'] !== 0 && values.dyn_notch_count !== 0;
  return isOn && minHz !== undefined && maxHz !== undefined ? [minHz, maxHz] : null;
}
