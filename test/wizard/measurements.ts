import { clamp } from 'es-toolkit';
import type { Simulator } from '../../dev/simulator/simulator';
import { MIXER_OVERRIDE_OFF } from '../../dev/simulator/controller/controllerState';
import type { Adjustment } from '../../src/domain/wizard/adjustment';
import type { ObservationId } from '../../src/domain/wizard/question';

const TOLERANCE_DEGREES = 0.3;
const SQUARE_TOLERANCE_DEGREES = 0.15;
const DEGREES_PER_STEP = 0.2;
/** The firmware's mixer inputs, and the blade angle of an override of 1000. */
const MIXER_INPUTS = {
  roll: { index: 1, fullScaleDegrees: 12 },
  pitch: { index: 2, fullScaleDegrees: 12 },
  tail: { index: 3, fullScaleDegrees: 24 },
  collective: { index: 4, fullScaleDegrees: 12 },
} as const;

type Axis = keyof typeof MIXER_INPUTS;

/** Commands an angle inside the simulator, without the app, and returns what a gauge reads. */
function measureAngle(simulator: Simulator, axis: Axis, degrees: number): number {
  const { mixerOverrides } = simulator.controller.state.runtime;
  const { index, fullScaleDegrees } = MIXER_INPUTS[axis];
  mixerOverrides.fill(0, 1, 5);
  mixerOverrides[index] = Math.round((1000 * degrees) / fullScaleDegrees);
  const measuredDegrees = simulator.getBladeAngles()[axis];
  mixerOverrides.fill(MIXER_OVERRIDE_OFF, 1, 5);
  return measuredDegrees;
}

/** Returns the commanded angles that a gauge misses by more than 0.3°, sign included. */
export function listInaccurateAngles(simulator: Simulator, { hasTailServo = true } = {}) {
  const commands: [Axis, number][] = [
    ...[-12, -5, 0, 5, 12].map((degrees): [Axis, number] => ['collective', degrees]),
    ['roll', 8],
    ['roll', -8],
    ['pitch', 8],
    ['pitch', -8],
    ...(hasTailServo ? [-22, 0, 22] : []).map((degrees): [Axis, number] => ['tail', degrees]),
  ];
  return commands
    .map(([axis, degrees]) => ({ axis, degrees, measured: measureAngle(simulator, axis, degrees) }))
    .filter(({ degrees, measured }) => Math.abs(measured - degrees) > TOLERANCE_DEGREES);
}

/** Returns the sign of each blade angle with every stick right, forward and up. */
export function getStickResponse(simulator: Simulator) {
  simulator.updateTransmitter({ isOn: true, roll: 0.5, pitch: 0.5, yaw: 0.5, collective: 0.5 });
  const { roll, pitch, tail, collective } = simulator.getBladeAngles();
  simulator.updateTransmitter({ roll: 0, pitch: 0, yaw: 0, collective: 0 });
  return [roll, pitch, -tail, collective].map(Math.sign);
}

/** Returns the sign of each correction while the helicopter rolls right, dives and turns right. */
export function getGyroResponse(simulator: Simulator) {
  return (['roll', 'pitch', 'yaw'] as const).map((axis) => {
    simulator.airframe.rotationRates = { roll: 0, pitch: 0, yaw: 0, [axis]: 100 };
    const { roll, pitch, tail } = simulator.getBladeAngles();
    simulator.airframe.rotationRates = { roll: 0, pitch: 0, yaw: 0 };
    return Math.sign(Math.round({ roll, pitch, yaw: -tail }[axis]));
  });
}

/** Returns the answer to an observation question that the simulated mechanics give. */
export function observeMovement(simulator: Simulator, questionId: string): ObservationId {
  const { collective, roll, pitch, tail } = simulator.getBladeAngles();
  const [name, servoNumber] = questionId.split('.');
  switch (name) {
    case 'servoDirection':
      return (simulator.getServoArmAngles()[Number(servoNumber) - 1] ?? 0) > 0 ? 'up' : 'down';
    case 'collectiveDirection':
      return collective > 0 ? 'up' : 'down';
    case 'rollDirection':
    case 'rollGyro':
      return roll > 0 ? 'right' : 'left';
    case 'pitchDirection':
    case 'pitchGyro':
      return pitch > 0 ? 'forward' : 'back';
    case 'swashSticks':
      return Math.min(collective, roll, pitch) > 0 ? 'follows' : 'differs';
    default:
      // The tail's leading edges point right when it turns the nose left.
      return tail > 0 ? 'right' : 'left';
  }
}

/** Returns the steps that bring a servo arm nearer to square: 0, a small step or a large one. */
export function chooseStepCount(
  simulator: Simulator,
  { id, target }: Pick<Adjustment, 'id' | 'target'>,
): number {
  if (id !== 'centre' || target.kind !== 'servo') return 0;
  const degrees = simulator.getServoArmAngles()[target.servoNumber - 1] ?? 0;
  if (Math.abs(degrees) <= SQUARE_TOLERANCE_DEGREES) return 0;
  const stepCount = clamp(Math.round(-degrees / DEGREES_PER_STEP), -5, 5);
  return Math.abs(stepCount) === 5 ? stepCount : Math.sign(stepCount);
}
