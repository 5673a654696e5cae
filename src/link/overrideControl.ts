import { isApiVersionAtLeast } from '../domain/apiVersion';
import {
  hasTailServo,
  HoldError,
  SWASH_DEGREES_PER_COUNT,
  TAIL_DEGREES_PER_COUNT,
} from '../domain/bench/holdTarget';
import type { Override } from '../msp/overrides';
import {
  decodeMixerOverrides,
  decodeMotorOverrides,
  decodeServoOverrides,
  encodeMixerOverride,
  encodeServoOverride,
  MIXER_OVERRIDE_OFF,
  SERVO_OVERRIDE_OFF,
} from '../msp/overrides';
import type { MspRequest, ReadResult } from '../msp/requests';
import { blockArming, unblockArming } from './armingBlock';
import { getReply } from './batchedReads';
import type { ControllerSession, OperationRunner } from './controllerSession';
import { hasArmingFlag, readVerified, readVerifiedValues } from './controllerSession';
import { FIXED_READS } from './fixedReads';
import type { MixerAxis, OverrideCalls, Overrides } from './hardwareCalls';
import { LinkError } from './linkError';

export const OVERRIDE_READS = [FIXED_READS.mixerOverrides, FIXED_READS.servoOverrides];

/** Input 5 is the throttle, which the app never overrides. */
const MIXER_INPUT_INDEXES: Record<MixerAxis, number> = { roll: 1, pitch: 2, yaw: 3, collective: 4 };

interface OverrideSet {
  readonly mixer: readonly Override[];
  readonly servos: readonly Override[];
}

function decodeOverrideSet(results: readonly ReadResult[]): OverrideSet {
  return {
    mixer: decodeMixerOverrides(getReply(results, FIXED_READS.mixerOverrides)),
    servos: decodeServoOverrides(getReply(results, FIXED_READS.servoOverrides)),
  };
}

function describeOverrideSet({ mixer, servos }: OverrideSet): Overrides {
  const axisEntries = Object.entries(MIXER_INPUT_INDEXES).flatMap(([axis, inputIndex]) =>
    mixer.filter(({ index }) => index === inputIndex).map(({ value }) => [axis, value] as const),
  );
  return {
    mixer: Object.fromEntries(axisEntries),
    servos: Object.fromEntries(servos.map(({ index, value }) => [index + 1, value])),
    isAnyActive: mixer.length + servos.length > 0,
  };
}

export function decodeOverrides(results: readonly ReadResult[]): Overrides {
  return describeOverrideSet(decodeOverrideSet(results));
}

async function readOverrideSet(session: ControllerSession): Promise<OverrideSet> {
  return decodeOverrideSet(await readVerified(session, OVERRIDE_READS));
}

function encodeOverrideSet({ mixer, servos }: OverrideSet): MspRequest[] {
  return [...mixer.map(encodeMixerOverride), ...servos.map(encodeServoOverride)];
}

/** The value that means "off" is the first one beyond the valid range. */
function createOverride(index: number, exactValue: number, offValue: number): Override {
  const value = Math.round(exactValue);
  if (!Number.isFinite(value) || Math.abs(value) >= offValue) {
    throw new LinkError('outOfRange', `Override value=${value} of index=${index} is out of range`);
  }
  return { index, value };
}

function createAxisOverride(axis: MixerAxis, angleDegrees: number): Override {
  const degreesPerCount = axis === 'yaw' ? TAIL_DEGREES_PER_COUNT : SWASH_DEGREES_PER_COUNT;
  const index = MIXER_INPUT_INDEXES[axis];
  return createOverride(index, angleDegrees / degreesPerCount, MIXER_OVERRIDE_OFF);
}

function containsOverrides(active: readonly Override[], expected: readonly Override[]): boolean {
  return expected.every(({ index, value }) =>
    active.some((override) => override.index === index && override.value === value),
  );
}

async function sendHold(session: ControllerSession, overrideSet: OverrideSet): Promise<void> {
  const { msp, safety } = session;
  // From 12.9 the firmware itself refuses to arm with an override.
  if (!isApiVersionAtLeast(msp.apiVersion, '12.9')) await blockArming(session);
  await safety.recordIntent({ isOverrideHeld: true });
  for (const request of encodeOverrideSet(overrideSet)) await msp.sendWrite(request);

  const activeSet = await readOverrideSet(session);
  msp.assertDisarmed();
  if (
    !containsOverrides(activeSet.mixer, overrideSet.mixer) ||
    !containsOverrides(activeSet.servos, overrideSet.servos)
  ) {
    throw new LinkError('overrideUnconfirmed', `Read ${JSON.stringify(activeSet)} after a hold`);
  }
  safety.isHoldRunning = true;
  session.reportOverrides(describeOverrideSet(activeSet));
}

async function verifyHoldAllowed(session: ControllerSession, { mixer }: OverrideSet) {
  const holdsTail = mixer.some(({ index }) => index === MIXER_INPUT_INDEXES.yaw);
  const values = await readVerifiedValues(session, holdsTail ? ['tail_rotor_mode'] : []);
  session.msp.assertDisarmed();
  if (hasArmingFlag(session, 'ARM_SWITCH')) throw new LinkError('armed', 'The arm switch is on');
  // On a motor-driven tail the yaw input is that motor's throttle.
  if (holdsTail && !hasTailServo(values)) {
    throw new HoldError('holdMotorTail', 'A tail hold requires tail_rotor_mode=VARIABLE');
  }
}

async function holdOverrides(session: ControllerSession, overrideSet: OverrideSet): Promise<void> {
  await verifyHoldAllowed(session, overrideSet);
  try {
    await sendHold(session, overrideSet);
  } catch (error) {
    // A failed release stays in the safety record.
    await releaseOverrides(session).catch(() => undefined);
    throw error;
  }
}

/** Ends every override. The record stays unless a read confirms that none is left. */
export async function releaseOverrides(session: ControllerSession): Promise<void> {
  const { msp, safety } = session;
  safety.isHoldRunning = false;
  const { mixer, servos } = await readOverrideSet(session);
  const requests = encodeOverrideSet({
    mixer: mixer.map(({ index }) => ({ index, value: MIXER_OVERRIDE_OFF })),
    servos: servos.map(({ index }) => ({ index, value: SERVO_OVERRIDE_OFF })),
  });
  for (const request of requests) await msp.sendWrite(request, { ignoresArmedLock: true });

  const overrides = describeOverrideSet(await readOverrideSet(session));
  session.reportOverrides(overrides);
  if (overrides.isAnyActive) {
    throw new LinkError('overrideUnconfirmed', `Read ${JSON.stringify(overrides)} after a release`);
  }
  await safety.recordOutcome({ isOverrideHeld: false });
  await unblockArming(session);
}

export function createOverrideCalls(runner: OperationRunner): OverrideCalls {
  const holdAxes = (anglesDegrees: readonly (readonly [MixerAxis, number])[]) =>
    runner.runOperation('pilot', (session) => {
      const mixer = anglesDegrees.map(([axis, degrees]) => createAxisOverride(axis, degrees));
      return holdOverrides(session, { mixer, servos: [] });
    });

  return {
    // An input that is not held keeps following the sticks and the stabilisation.
    holdSwash: ({ rollDegrees, pitchDegrees, collectiveDegrees }) =>
      holdAxes([
        ['roll', rollDegrees],
        ['pitch', pitchDegrees],
        ['collective', collectiveDegrees],
      ]),
    holdTail: (angleDegrees) => holdAxes([['yaw', angleDegrees]]),
    holdServo: (servoNumber, position) =>
      runner.runOperation('pilot', (session) => {
        const servos = [createOverride(servoNumber - 1, position, SERVO_OVERRIDE_OFF)];
        return holdOverrides(session, { mixer: [], servos });
      }),
    detectMotorOverride: () =>
      runner.runOperation('background', async ({ msp }) => {
        return decodeMotorOverrides(await msp.sendRead(FIXED_READS.motorOverrides)).length > 0;
      }),
    readOverrides: () =>
      runner.runOperation('pilot', async (session) =>
        describeOverrideSet(await readOverrideSet(session)),
      ),
  };
}
