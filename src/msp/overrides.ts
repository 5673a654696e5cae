import { MSP } from './commandIds';
import { encodeInteger } from './integers';
import { assertReplySize } from './mspError';
import { ReplyReader } from './replyReader';
import type { MspRequest } from './requests';

/** 0 is a hold at the centre, not "off". */
export const MIXER_OVERRIDE_OFF = 2501;
export const SERVO_OVERRIDE_OFF = 2001;

const MIXER_OVERRIDES_SIZE = 58;
const MOTOR_OVERRIDES_SIZE = 8;
const MIN_SERVO_OVERRIDES_SIZE = 16;

export interface Override {
  /** A mixer input index, or a 0-based servo index. */
  readonly index: number;
  readonly value: number;
}

/** Returns the active overrides only. */
export function decodeMixerOverrides(reply: Uint8Array): Override[] {
  assertReplySize(MSP.MIXER_OVERRIDE, reply, MIXER_OVERRIDES_SIZE);
  // Input 0 is unused and reads 0, which is not an override.
  return readOverrides(MSP.MIXER_OVERRIDE, reply).filter(
    ({ index, value }) => index > 0 && value !== MIXER_OVERRIDE_OFF,
  );
}

/** Returns the active overrides only. */
export function decodeServoOverrides(reply: Uint8Array): Override[] {
  assertReplySize(MSP.SERVO_OVERRIDE, reply, MIN_SERVO_OVERRIDES_SIZE);
  return readOverrides(MSP.SERVO_OVERRIDE, reply).filter(
    ({ value }) => value !== SERVO_OVERRIDE_OFF,
  );
}

/** Returns the active overrides only. Unlike the others, a motor's is off at 0. */
export function decodeMotorOverrides(reply: Uint8Array): Override[] {
  assertReplySize(MSP.MOTOR_OVERRIDE, reply, MOTOR_OVERRIDES_SIZE);
  return readOverrides(MSP.MOTOR_OVERRIDE, reply).filter(({ value }) => value !== 0);
}

export function encodeMixerOverride(override: Override): MspRequest {
  return { id: MSP.SET_MIXER_OVERRIDE, payload: encodeOverride(override) };
}

export function encodeServoOverride(override: Override): MspRequest {
  return { id: MSP.SET_SERVO_OVERRIDE, payload: encodeOverride(override) };
}

function readOverrides(id: number, reply: Uint8Array): Override[] {
  const values = new ReplyReader(id, reply).readRemainingIntegers('int16');
  return values.map((value, index) => ({ index, value }));
}

function encodeOverride({ index, value }: Override): Uint8Array {
  return Uint8Array.of(...encodeInteger(index, 'uint8'), ...encodeInteger(value, 'int16'));
}
