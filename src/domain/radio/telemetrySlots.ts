import { range } from 'es-toolkit';
import { getNumber, type SettingValues } from '../settings/settingValues';

export const TELEMETRY_SLOT_COUNT = 40;

const EMPTY_SLOT = 0;

export const TELEMETRY_SLOT_KEYS = range(TELEMETRY_SLOT_COUNT).map(
  (index) => `telemetry_sensors[${index}]`,
);

/** Returns the sensor ids of the occupied slots, in slot order. */
export function listSelectedSensors(values: SettingValues): number[] {
  return TELEMETRY_SLOT_KEYS.flatMap((key) => getNumber(values, key) ?? []).filter(
    (sensorId) => sensorId !== EMPTY_SLOT,
  );
}

/** Leaves the other sensors in their slots, because the firmware keeps an interval per slot. */
export function planSensorRemoval(values: SettingValues, sensorId: number): SettingValues {
  const keys = TELEMETRY_SLOT_KEYS.filter((key) => values[key] === sensorId);
  return Object.fromEntries(keys.map((key) => [key, EMPTY_SLOT]));
}

/** Prefers the sensor's saved slot, so that removing and adding it leaves no edit. Null if full. */
export function planSensorAddition(
  savedValues: SettingValues,
  values: SettingValues,
  sensorId: number,
): SettingValues | null {
  const freeKeys = TELEMETRY_SLOT_KEYS.filter((key) => values[key] === EMPTY_SLOT);
  const key =
    freeKeys.find((candidate) => savedValues[candidate] === sensorId) ??
    freeKeys.find((candidate) => savedValues[candidate] === EMPTY_SLOT) ??
    freeKeys[0];
  return key === undefined ? null : { [key]: sensorId };
}
