import type { ApiVersion } from '../apiVersion';
import { getCatalog } from './catalog';
import { listSerialFunctions, SERIAL_PORT_IDS } from './identifiers/serialPorts';
import { BUS_SERVO_NUMBERS } from './identifiers/servos';
import { getNumber, type SettingValues } from './settingValues';

const BUS_FUNCTION_NAMES = ['SBUS_OUT', 'FBUS_MASTER'];

/** Whether a port has a bus output, or a bus servo differs from its defaults. */
export function usesBusServos(values: SettingValues, apiVersion: ApiVersion): boolean {
  return hasBusPort(values, apiVersion) || hasChangedBusServo(values, apiVersion);
}

function hasBusPort(values: SettingValues, apiVersion: ApiVersion): boolean {
  const busMask = listSerialFunctions(apiVersion)
    .filter(({ name }) => BUS_FUNCTION_NAMES.includes(name))
    .reduce((mask, { bit }) => mask | (1 << bit), 0);
  return SERIAL_PORT_IDS.some(
    (portId) => ((getNumber(values, `serial.${portId}.function_mask`) ?? 0) & busMask) !== 0,
  );
}

function hasChangedBusServo(values: SettingValues, apiVersion: ApiVersion): boolean {
  const rowPaths = BUS_SERVO_NUMBERS.map((servoNumber) => `servo.${servoNumber}.`);
  return [...getCatalog(apiVersion).values()]
    .filter(({ key }) => rowPaths.some((rowPath) => key.startsWith(rowPath)))
    .some(({ key, defaultValue }) => key in values && values[key] !== defaultValue);
}
