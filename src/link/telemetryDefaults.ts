import { range } from 'es-toolkit';
import type { SettingValues } from '../domain/settings/settingValues';
import type { SettingTarget } from './settingCalls';

const SENSOR_KEYS = range(40).map((index) => `telemetry_sensors[${index}]`);
/** Flight mode, battery and attitude, which every version sends in both telemetry modes. */
const DEFAULT_SENSOR_IDS = [89, 2, 64];
const DEFAULT_LINK_SPEED = { crsf_telemetry_link_rate: 250, crsf_telemetry_link_ratio: 8 };

export const TELEMETRY_KEYS = [...SENSOR_KEYS, ...Object.keys(DEFAULT_LINK_SPEED)];

/**
 * A receiver does not store an empty telemetry setup, as a new controller has: it refuses, or
 * writes a cached setup that can be another model's. Returns the targets that prevent both.
 */
export function listTelemetryDefaults(
  values: SettingValues,
  targets: readonly SettingTarget[],
): SettingTarget[] {
  const isEmpty = (key: string) =>
    values[key] === 0 && !targets.some((target) => target.key === key && target.newValue !== 0);
  const defaults = Object.entries(DEFAULT_LINK_SPEED).filter(([key]) => isEmpty(key));
  if (SENSOR_KEYS.every(isEmpty)) {
    for (const [index, sensorId] of DEFAULT_SENSOR_IDS.entries()) {
      defaults.push([`telemetry_sensors[${index}]`, sensorId]);
    }
  }
  return defaults.map(([key, newValue]) => ({ key, bank: null, newValue }));
}
