import { clamp } from 'es-toolkit';

import { getS16, getS8, getU16, getU8, hasBit } from '../bytes';
import { senseMotion } from '../helicopter/orientation';
import { Msp } from '../messageIds';
import { RECORD_SIZES } from './configuration';
import { getStickDeflection, SERVO_OVERRIDE_OFF, type ControllerState } from './controllerState';

/** The mixer's input indexes. 1.0 is 12° of main blade pitch, or 24° at the tail. */
const Input = { roll: 1, pitch: 2, yaw: 3, collective: 4 } as const;
const MAX_OVERRIDE = 2500;
const SIN_60 = Math.sqrt(3) / 2;
const SERVO_THROW_RADIANS = (50 * Math.PI) / 180;

/** The input at full stick. The firmware's positive yaw turns the nose left. */
const FULL_STICK_INPUTS = [0, 0.7, 0.7, -0.8, 1];
/** The stabilisation opposes a rotation by this much input per °/s. */
const RATE_FEEDBACK_GAIN = 0.004;

function getInputRecord(state: ControllerState, index: number): Uint8Array {
  return state.ram.getPayload(Msp.mixerInputs).subarray(index * RECORD_SIZES.mixerInput);
}

function getLimitedInput(state: ControllerState, index: number, sensedRate = 0): number {
  const override = state.runtime.mixerOverrides[index] ?? 0;
  const stickInput = getStickDeflection(state, index - 1) * (FULL_STICK_INPUTS[index] ?? 0);
  const isHeld = !state.runtime.isArmed && Math.abs(override) <= MAX_OVERRIDE;
  const value = isHeld ? override / 1000 : stickInput - sensedRate * RATE_FEEDBACK_GAIN;
  const record = getInputRecord(state, index);
  return clamp(value, getS16(record, 2) / 1000, getS16(record, 4) / 1000);
}

function mixSwash(swashType: number, roll: number, pitch: number, collective: number): number[] {
  const lift = collective / 2;
  switch (swashType) {
    case 1:
      return [pitch, roll, collective];
    case 2:
      return [lift - pitch, lift + SIN_60 * roll + pitch / 2, lift - SIN_60 * roll + pitch / 2];
    case 3:
      return [lift - pitch, lift + roll + pitch, lift - roll + pitch];
    case 4:
      return [lift - pitch, lift + SIN_60 * roll + pitch, lift - SIN_60 * roll + pitch];
    case 5:
      return [pitch, roll, 0];
    case 6:
      return [Math.SQRT1_2 * (pitch + roll), Math.SQRT1_2 * (pitch - roll), 0];
    default:
      return [0, 0, 0];
  }
}

/** Returns the outputs of servos 1 to 4. Mixer rules, swash ring and phase are not simulated. */
function getMixerOutputs(state: ControllerState): number[] {
  const mixer = state.ram.getPayload(Msp.mixerConfig);
  const { rates } = senseMotion(state.airframe, state.booted);
  const calibrateInput = (index: number, value: number) =>
    (value * getS16(getInputRecord(state, index), 0)) / 1000;

  const roll = getLimitedInput(state, Input.roll, rates.roll);
  const pitch = getLimitedInput(state, Input.pitch, rates.pitch);
  const yaw = getLimitedInput(state, Input.yaw, -rates.yaw);
  const collective = getLimitedInput(state, Input.collective);

  const totalLimit = getU16(mixer, 9) / 1000;
  const cyclicLimit = totalLimit > 0 ? Math.max(0, totalLimit - Math.abs(collective)) : Infinity;
  const cyclic = Math.hypot(roll, pitch);
  const cyclicScale = cyclic > cyclicLimit ? cyclicLimit / cyclic : 1;
  const lift = calibrateInput(Input.collective, collective);

  const swashOutputs = mixSwash(
    getU8(mixer, 5),
    calibrateInput(Input.roll, roll * cyclicScale) + getS16(mixer, 11) / 1000,
    calibrateInput(Input.pitch, pitch * cyclicScale) + getS16(mixer, 13) / 1000,
    lift + (Math.abs(lift) * getS8(mixer, 18)) / 1000 + getS16(mixer, 15) / 1000,
  );
  const hasTailServo = mixer[1] === 0;
  return [
    ...swashOutputs,
    hasTailServo ? calibrateInput(Input.yaw, yaw) + getS16(mixer, 3) / 1000 : 0,
  ];
}

function getPulseUs(servo: Uint8Array, output: number): number {
  const flags = getU16(servo, 14);
  const corrected = hasBit(flags, 1)
    ? Math.asin(clamp(output * Math.sin(SERVO_THROW_RADIANS), -1, 1)) / SERVO_THROW_RADIANS
    : output;
  const position = hasBit(flags, 0) ? -corrected : corrected;
  const travelUs = position * getU16(servo, position > 0 ? 8 : 6);
  return getU16(servo, 0) + clamp(travelUs, getS16(servo, 2), getS16(servo, 4));
}

/** Returns the pulse of each fitted PWM servo, in whole µs. */
export function getServoPulsesUs(state: ControllerState): number[] {
  const { ram, runtime } = state;
  const outputs = getMixerOutputs(state);
  const servos = ram.getServoRecords().slice(0, ram.board.pwmServoCount);
  return servos.map((servo, index) => {
    const override = runtime.servoOverrides[index] ?? SERVO_OVERRIDE_OFF;
    const isHeld = !runtime.isArmed && override !== SERVO_OVERRIDE_OFF;
    return Math.round(getPulseUs(servo, isHeld ? override / 1000 : (outputs[index] ?? 0)));
  });
}
