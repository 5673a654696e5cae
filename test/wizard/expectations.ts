import type { Simulator } from '../../dev/simulator/simulator';
import { MIXER_OVERRIDE_OFF } from '../../dev/simulator/controller/controllerState';

const TOLERANCE_DEGREES = 0.3;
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
