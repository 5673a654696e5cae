import { chunk, range, sumBy } from 'es-toolkit';

import { encode16, encode32, encodeAscii, getU16, getU8 } from '../bytes';
import { senseMotion } from '../helicopter/orientation';
import { Msp } from '../messageIds';
import { getArmingDisableFlags, getArmSwitchBit, isMotorProtocolDisabled } from './arming';
import { GYRO_RATE_HZ } from './configuration';
import {
  getStickDeflection,
  type ControllerState,
  type ReportedApiVersion,
} from './controllerState';
import { getServoPulsesUs } from './mixer';
import { getAvailableModeIds, isModeSwitchOn } from './modes';

export const FIRMWARE_VERSIONS: Readonly<Record<ReportedApiVersion, string>> = {
  '12.7': '4.4.0',
  '12.8': '4.5.1',
  '12.9': '4.6.0',
  '12.10': '4.7.0',
  '12.11': '4.8.0',
};

export const BOARD_NAME = 'SIMULATED';

const CELL_CENTIVOLTS = 417;
const ACCELEROMETER_COUNTS_PER_G = 512;
const SENSOR_MASK = 0x21;

const splitVersion = (version: string) => version.split('.').map(Number);
const encodeString = (text: string) => [text.length, ...encodeAscii(text)];
const createZeros = (count: number) => Array<number>(count).fill(0);

function getModeMask({ ram, flash, runtime }: ControllerState): number {
  const modeIds = getAvailableModeIds(flash);
  return sumBy(range(modeIds.length), (bit) => {
    const modeId = modeIds[bit] ?? 0;
    const isActive = bit === 0 ? runtime.isArmed : isModeSwitchOn(ram, runtime.channels, modeId);
    return isActive ? 2 ** bit : 0;
  });
}

function encodeStatus(state: ControllerState): number[] {
  const { activeBanks, board } = state.ram;
  const gyroCycleUs = 1e6 / GYRO_RATE_HZ;
  const pidCycleUs = gyroCycleUs * getU8(state.booted.getPayload(Msp.advancedConfig), 1);
  return [
    ...[pidCycleUs, gyroCycleUs, SENSOR_MASK].flatMap(encode16),
    ...encode32(getModeMask(state)),
    ...createZeros(6),
    getArmSwitchBit(state.ram) + 1,
    ...encode32(getArmingDisableFlags(state)),
    ...[0, 2],
    ...[activeBanks.pid, board.bankCounts.pid, activeBanks.rate, board.bankCounts.rate],
    ...[board.motorCount, state.booted.getServoRecords().length, 0x83],
  ];
}

function encodeBoardInfo({ ram, booted }: ControllerState): number[] {
  const problems =
    (ram.isAccelerometerCalibrated ? 0 : 1) + (isMotorProtocolDisabled(booted) ? 2 : 0);
  return [
    ...encodeAscii('SIMU'),
    ...createZeros(4),
    ...[BOARD_NAME, BOARD_NAME, '', ''].flatMap(encodeString),
    ...createZeros(33),
    2,
    ...encode16(GYRO_RATE_HZ),
    ...encode32(problems),
    ...createZeros(2),
  ];
}

function getBatteryReading({ ram, booted, airframe }: ControllerState) {
  const hasMeter = booted.getPayload(Msp.batteryConfig)[3] !== 0;
  const cellCount = hasMeter ? airframe.cellCount : 0;
  return {
    cellCount,
    centivolts: cellCount * CELL_CENTIVOLTS,
    capacity: getU16(ram.getPayload(Msp.batteryConfig), 0),
  };
}

function encodeBatteryState(state: ControllerState): number[] {
  const { cellCount, centivolts, capacity } = getBatteryReading(state);
  return [
    ...[cellCount > 0 ? 0 : 3, cellCount],
    ...[capacity, 0, centivolts, 0].flatMap(encode16),
    cellCount > 0 ? 97 : 0,
    ...(state.ram.isAtLeast('12.9') ? state.ram.getPayload(Msp.batteryProfile) : []),
  ];
}

function encodeAttitude(state: ControllerState): number[] {
  const { attitude } = senseMotion(state.airframe, state.booted);
  const [rollBias, pitchBias] = state.ram.isAccelerometerCalibrated ? [0, 0] : [1.8, -1.2];
  const heading = ((Math.round(attitude.yaw) % 360) + 360) % 360;
  return [(attitude.roll + rollBias) * 10, (attitude.pitch + pitchBias) * 10, heading]
    .map(Math.round)
    .flatMap(encode16);
}

function encodeRawImu(state: ControllerState): number[] {
  const { up, rates } = senseMotion(state.airframe, state.booted);
  const acceleration = up.map((component) => component * ACCELEROMETER_COUNTS_PER_G);
  return [...acceleration, rates.roll, rates.pitch, -rates.yaw, 0, 0, 0]
    .map(Math.round)
    .flatMap(encode16);
}

function encodeServoPulses(state: ControllerState): number[] {
  const pulsesUs = getServoPulsesUs(state);
  return state.runtime.servoOverrides.flatMap((_, index) => encode16(pulsesUs[index] ?? 0));
}

const LIVE_ENCODERS: Readonly<Record<number, (state: ControllerState) => number[]>> = {
  [Msp.apiVersion]: ({ identity }) => [0, ...splitVersion(identity.apiVersion)],
  [Msp.variant]: ({ identity }) => encodeAscii(identity.variant),
  [Msp.firmwareVersion]: ({ identity }) => splitVersion(FIRMWARE_VERSIONS[identity.apiVersion]),
  [Msp.boardInfo]: encodeBoardInfo,
  [Msp.buildInfo]: ({ identity }) => [
    ...encodeAscii('Jan  1 202612:00:000000000'),
    ...encodeString(FIRMWARE_VERSIONS[identity.apiVersion]),
  ],
  [Msp.uid]: ({ identity }) =>
    chunk(Array.from(identity.uid), 8).flatMap((word) => encode32(parseInt(word.join(''), 16))),
  [Msp.status]: encodeStatus,
  [Msp.modeIds]: ({ flash }) => getAvailableModeIds(flash),
  [Msp.attitude]: encodeAttitude,
  [Msp.rawImu]: encodeRawImu,
  [Msp.channels]: ({ runtime }) => runtime.channels.flatMap(encode16),
  [Msp.receiverChannels]: ({ runtime, receiverChannels }) =>
    runtime.channels.flatMap((_, index) => encode16(receiverChannels?.[index] ?? 0)),
  [Msp.rcCommand]: (state) =>
    range(5).flatMap((axis) => encode16(Math.round(500 * getStickDeflection(state, axis)))),
  [Msp.servoPulses]: encodeServoPulses,
  [Msp.motorOutputs]: ({ ram }) =>
    range(8).flatMap((index) => encode16(index < ram.board.motorCount ? 1000 : 0)),
  [Msp.motorTelemetry]: ({ ram }) => [
    ram.board.motorCount,
    ...createZeros(16 * ram.board.motorCount),
  ],
  [Msp.batteryState]: encodeBatteryState,
  [Msp.analog]: (state) => {
    const { centivolts } = getBatteryReading(state);
    return [Math.min(255, Math.round(centivolts / 10)), ...[0, 0, 0, centivolts].flatMap(encode16)];
  },
  [Msp.sdCardSummary]: () => createZeros(11),
  [Msp.mixerOverrides]: ({ runtime }) => runtime.mixerOverrides.flatMap(encode16),
  [Msp.motorOverrides]: ({ runtime }) => runtime.motorOverrides.flatMap(encode16),
  [Msp.servoOverrides]: ({ runtime }) => runtime.servoOverrides.flatMap(encode16),
};

/** Returns undefined for an id that is no identity or live read. */
export function readLiveData(state: ControllerState, readId: number): Uint8Array | undefined {
  const encodeReply = LIVE_ENCODERS[readId];
  return encodeReply && Uint8Array.from(encodeReply(state));
}
