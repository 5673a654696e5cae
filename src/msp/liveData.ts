import { range } from 'es-toolkit';

import { MSP } from './commandIds';
import { ReplyReader } from './replyReader';

/** In degrees. */
export interface Attitude {
  readonly roll: number;
  readonly pitch: number;
  readonly yaw: number;
}

type Vector = readonly [x: number, y: number, z: number];

/** In the sensors' raw counts. */
export interface ImuSample {
  readonly accelerometer: Vector;
  readonly gyro: Vector;
}

const BATTERY_CONDITIONS = ['ok', 'warning', 'critical', 'absent', 'starting'] as const;

export interface BatteryState {
  readonly condition: (typeof BATTERY_CONDITIONS)[number] | 'unknown';
  readonly cellCount: number;
  readonly capacityMah: number;
  readonly usedCapacityMah: number;
  readonly voltageV: number;
  readonly currentA: number;
  readonly chargePercent: number;
}

export interface MotorTelemetry {
  readonly rpm: number;
  readonly errorPercent: number;
  readonly voltageV: number;
  readonly currentA: number;
  readonly usedCapacityMah: number;
  readonly temperaturesC: readonly [number, number];
}

export function decodeAttitude(reply: Uint8Array): Attitude {
  const reader = new ReplyReader(MSP.ATTITUDE, reply);
  return {
    roll: reader.readInteger('int16') / 10,
    pitch: reader.readInteger('int16') / 10,
    yaw: reader.readInteger('int16'),
  };
}

export function decodeImu(reply: Uint8Array): ImuSample {
  const reader = new ReplyReader(MSP.RAW_IMU, reply);
  const readVector = (): Vector => [
    reader.readInteger('int16'),
    reader.readInteger('int16'),
    reader.readInteger('int16'),
  ];
  return { accelerometer: readVector(), gyro: readVector() };
}

/** Returns pulses in µs after the channel map: roll, pitch, yaw, collective, throttle, AUX1… */
export function decodeChannels(reply: Uint8Array): number[] {
  return new ReplyReader(MSP.RC, reply).readRemainingIntegers('uint16');
}

/** Returns pulses in µs, in the receiver's order. */
export function decodeReceiverChannels(reply: Uint8Array): number[] {
  return new ReplyReader(MSP.RX_CHANNELS, reply).readRemainingIntegers('uint16');
}

/** Returns output pulses in µs. */
export function decodeServoPulses(reply: Uint8Array): number[] {
  return new ReplyReader(MSP.SERVO, reply).readRemainingIntegers('uint16');
}

export function decodeBatteryState(reply: Uint8Array): BatteryState {
  const reader = new ReplyReader(MSP.BATTERY_STATE, reply);
  return {
    condition: BATTERY_CONDITIONS[reader.readInteger('uint8')] ?? 'unknown',
    cellCount: reader.readInteger('uint8'),
    capacityMah: reader.readInteger('uint16'),
    usedCapacityMah: reader.readInteger('uint16'),
    voltageV: reader.readInteger('uint16') / 100,
    currentA: reader.readInteger('uint16') / 100,
    chargePercent: reader.readInteger('uint8'),
  };
}

export function decodeMotorTelemetry(reply: Uint8Array): MotorTelemetry[] {
  const reader = new ReplyReader(MSP.MOTOR_TELEMETRY, reply);
  return range(reader.readInteger('uint8')).map(() => ({
    rpm: reader.readInteger('uint32'),
    errorPercent: reader.readInteger('uint16') / 100,
    voltageV: reader.readInteger('uint16') / 1000,
    currentA: reader.readInteger('uint16') / 1000,
    usedCapacityMah: reader.readInteger('uint16'),
    temperaturesC: [reader.readInteger('int16') / 10, reader.readInteger('int16') / 10],
  }));
}
