import { findFirstInteger } from '../binarySearch';
import type { DecodeResult } from './decoder/decodeLog';
import { EVENT } from './decoder/logFormat';
import type { LogHeader } from './decoder/logHeader';

export const AXES = ['roll', 'pitch', 'yaw'] as const;

export type Axis = (typeof AXES)[number];

/** The log fields that the analyses need. The first name that a log holds is used. */
export const COLUMN_FIELDS = {
  /** 0.1 % */
  throttleCommand: ['rcCommand[4]'],
  motorOutput: ['motor[0]'],
  /** rpm */
  headSpeed: ['headspeed'],
  targetHeadSpeed: ['govTarget'],
  tailSpeed: ['tailspeed'],
  /** 0.01 V */
  batteryVoltage: ['Vbat', 'EscV'],
  /** 0.1° */
  rollAttitude: ['attitude[0]'],
  pitchAttitude: ['attitude[1]'],
  yawAttitude: ['attitude[2]'],
  /** °/s */
  rollSetpoint: ['setpoint[0]'],
  pitchSetpoint: ['setpoint[1]'],
  yawSetpoint: ['setpoint[2]'],
  rollRawGyro: ['gyroRAW[0]'],
  pitchRawGyro: ['gyroRAW[1]'],
  yawRawGyro: ['gyroRAW[2]'],
  rollGyro: ['gyroADC[0]'],
  pitchGyro: ['gyroADC[1]'],
  yawGyro: ['gyroADC[2]'],
} as const;

export type ColumnName = keyof typeof COLUMN_FIELDS;

export const STATE_EVENT_TYPES = {
  flightMode: EVENT.flightMode,
  governor: EVENT.governorState,
  rescue: EVENT.rescueState,
  airborne: EVENT.airborne,
} as const;

export type StateName = keyof typeof STATE_EVENT_TYPES;

export interface StateChange {
  /** The first frame with the new value. */
  readonly frameIndex: number;
  readonly value: number;
}

/** A decoded log: one entry per main frame in each array. */
export interface Flight extends DecodeResult {
  readonly header: LogHeader;
  /** Since the first frame; never decreases. */
  readonly timesUs: Uint32Array;
  /** A column is absent when the log lacks the field, or a sensor's column is constantly 0. */
  readonly columns: Readonly<Partial<Record<ColumnName, Int16Array>>>;
  readonly stateChanges: Readonly<Record<StateName, readonly StateChange[]>>;
  /** Measured from the frame times; 0 with fewer than two frames. */
  readonly sampleRateHz: number;
  /** The frames that follow a gap, ascending. */
  readonly gapIndexes: readonly number[];
  readonly durationUs: number;
}

/** Returns 0 before the state's first change, as every state starts there. */
export function getStateAt(flight: Flight, state: StateName, frameIndex: number): number {
  const changes = flight.stateChanges[state];
  const count = findFirstInteger(
    0,
    changes.length,
    (index) => (changes[index]?.frameIndex ?? 0) > frameIndex,
  );
  return changes[count - 1]?.value ?? 0;
}

/** True also when the log cannot tell: a partial download can miss the take-off. */
export function isPossiblyAirborne(flight: Flight, frameIndex: number): boolean {
  const isKnown = flight.isComplete && flight.stateChanges.airborne.length > 0;
  return !isKnown || getStateAt(flight, 'airborne', frameIndex) === 1;
}

/** Returns the index of the first frame at or after `timeUs`. */
export function findFrameIndex({ timesUs }: Flight, timeUs: number): number {
  return findFirstInteger(0, timesUs.length, (index) => (timesUs[index] ?? 0) >= timeUs);
}

export function getFrameTimeMs({ timesUs }: Flight, frameIndex: number): number {
  return (timesUs[Math.min(frameIndex, timesUs.length - 1)] ?? 0) / 1000;
}
