import { range } from 'es-toolkit';

import type { Axis } from '../../../src/domain/blackbox/flight';
import { getDrivenTailOrder } from '../../../src/domain/blackbox/vibration/peakNames';
import { isLineNotched } from '../../../src/domain/blackbox/vibration/notchCoverage';
import { getNumber, type SettingValues } from '../../../src/domain/settings/settingValues';

const RPM_NOTCH_COUNT = 16;
const NOTCH_GAIN = 0.02;
const TYPICAL_TAIL_ORDER = 4.6;

/** Amplitudes in °/s. Only the highest RPM filter preset has a notch at the sixth harmonic. */
const LINES = [
  { part: 'main', harmonic: 1, amplitudes: { roll: 9, pitch: 7, yaw: 2 } },
  { part: 'main', harmonic: 2, amplitudes: { roll: 17, pitch: 11, yaw: 3 } },
  { part: 'main', harmonic: 4, amplitudes: { roll: 4, pitch: 3, yaw: 1 } },
  { part: 'main', harmonic: 6, amplitudes: { roll: 9, pitch: 5, yaw: 0 } },
  { part: 'tail', harmonic: 1, amplitudes: { roll: 5, pitch: 2, yaw: 8 } },
] as const;

function listNotchSources(values: SettingValues, axis: Axis): number[] {
  if (getNumber(values, 'feature.RPM_FILTER') !== 1) return [];
  return range(RPM_NOTCH_COUNT).map(
    (index) => getNumber(values, `gyro_rpm_notch_source_${axis}[${index}]`) ?? 0,
  );
}

/** Returns an axis's vibration at full head speed, before and after the filters of `values`. */
export function createVibration(values: SettingValues, axis: Axis, headSpeedRpm: number) {
  const sources = listNotchSources(values, axis);
  const lowPassHz = getNumber(values, 'gyro_lpf1_static_hz') || Infinity;
  const tailOrder = getDrivenTailOrder(values) ?? TYPICAL_TAIL_ORDER;
  const lines = LINES.map((line) => {
    const frequencyHz =
      (headSpeedRpm / 60) * line.harmonic * (line.part === 'tail' ? tailOrder : 1);
    const notchGain = isLineNotched(line, sources) ? NOTCH_GAIN : 1;
    return {
      omega: 2 * Math.PI * frequencyHz,
      amplitude: line.amplitudes[axis],
      filterGain: notchGain / Math.hypot(1, frequencyHz / lowPassHz),
    };
  });

  return (timeS: number) => {
    let rawDps = 0;
    let filteredDps = 0;
    for (const { omega, amplitude, filterGain } of lines) {
      const value = amplitude * Math.sin(omega * timeS);
      rawDps += value;
      filteredDps += value * filterGain;
    }
    return { rawDps, filteredDps };
  };
}
