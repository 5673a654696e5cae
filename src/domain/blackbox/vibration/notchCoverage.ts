import { uniq } from 'es-toolkit';

import { listPresetNotches, MAIN_MOTOR_SOURCE, TAIL_MOTOR_SOURCE } from '../../filters/rpmNotches';
import { getHeaderNumbers, type LogHeader } from '../decoder/logHeader';
import type { Axis } from '../flight';
import type { RotorLine } from './peakNames';

export const PRESETS = [1, 2, 3] as const;

export type Preset = (typeof PRESETS)[number];

const MAX_NOTCH_HARMONIC = 8;

/** Rotorflight 2.2 reports firmware 4.5. */
function hasOriginalPresets({ firmwareVersion }: LogHeader): boolean {
  return /^4\.[0-5]\./.test(firmwareVersion);
}

export function listPresetSources(header: LogHeader, preset: Preset, axis: Axis): number[] {
  const apiVersion = hasOriginalPresets(header) ? '12.8' : '12.9';
  return uniq(listPresetNotches(preset, axis, apiVersion).map(({ source }) => source));
}

/** The notches of the flight. Firmware before 2.2 has one table for all axes. */
export function listFlownSources(header: LogHeader, axis: Axis): number[] {
  return [
    ...getHeaderNumbers(header, `gyro_rpm_notch_source_${axis}`),
    ...getHeaderNumbers(header, 'gyro_rpm_filter_bank_rpm_source'),
  ];
}

export function isLineNotched(
  { part, harmonic }: Pick<RotorLine, 'part' | 'harmonic'>,
  sources: readonly number[],
): boolean {
  if (part === 'motor') return harmonic === 1 && sources.includes(MAIN_MOTOR_SOURCE);
  const base = part === 'main' ? MAIN_MOTOR_SOURCE : TAIL_MOTOR_SOURCE;
  return harmonic <= MAX_NOTCH_HARMONIC && sources.includes(base + harmonic);
}
