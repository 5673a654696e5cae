import type { Gesture } from '../../src/domain/wizard/checks/liveCheck';
import type { AxisValues } from './helicopter/airframe';
import { BANK_SWITCH_POSITION_COUNT, type TransmitterControls } from './helicopter/transmitter';
import type { SimulatedHelicopter } from './simulatedHelicopter';

/** Long enough for several polls on the slowest link. */
const GESTURE_DURATION_MS = 2500;
const TILT_DEGREES = 40;
const ROTATION_RATE_DPS = 100;
const AT_REST: AxisValues = { roll: 0, pitch: 0, yaw: 0 };

function tipBriefly({ airframe, clock }: SimulatedHelicopter, axis: keyof AxisValues): void {
  airframe.attitude = { ...AT_REST, [axis]: TILT_DEGREES };
  airframe.rotationRates = { ...AT_REST, [axis]: ROTATION_RATE_DPS };
  clock.setTimer(() => {
    if (airframe.attitude[axis] === 0) return;
    airframe.attitude = AT_REST;
    airframe.rotationRates = AT_REST;
  }, GESTURE_DURATION_MS);
}

function moveBriefly<Control extends keyof TransmitterControls>(
  helicopter: SimulatedHelicopter,
  control: Control,
  position: TransmitterControls[Control],
  restPosition: TransmitterControls[Control],
): void {
  helicopter.updateTransmitter({ isOn: true, [control]: position });
  helicopter.clock.setTimer(
    () => helicopter.updateTransmitter({ [control]: restPosition }),
    GESTURE_DURATION_MS,
  );
}

function sweepBankSwitch(helicopter: SimulatedHelicopter): void {
  const { bankSwitchPosition } = helicopter.transmitter;
  const farPosition = bankSwitchPosition === 0 ? BANK_SWITCH_POSITION_COUNT - 1 : 0;
  moveBriefly(helicopter, 'bankSwitchPosition', farPosition, bankSwitchPosition);
}

/** What a builder's hands do, for a helicopter that nobody can touch. */
export const GESTURES: Record<Gesture, (helicopter: SimulatedHelicopter) => void> = {
  noseDown: (helicopter) => tipBriefly(helicopter, 'pitch'),
  rollRight: (helicopter) => tipBriefly(helicopter, 'roll'),
  noseRight: (helicopter) => tipBriefly(helicopter, 'yaw'),
  rollStick: (helicopter) => moveBriefly(helicopter, 'roll', 1, 0),
  pitchStick: (helicopter) => moveBriefly(helicopter, 'pitch', 1, 0),
  yawStick: (helicopter) => moveBriefly(helicopter, 'yaw', 1, 0),
  collectiveStick: (helicopter) => moveBriefly(helicopter, 'collective', 1, 0),
  throttle: (helicopter) => moveBriefly(helicopter, 'throttle', 1, 0),
  armSwitch: (helicopter) => moveBriefly(helicopter, 'isArmSwitchOn', true, false),
  rescueSwitch: (helicopter) => moveBriefly(helicopter, 'isRescueSwitchOn', true, false),
  bankSweep: sweepBankSwitch,
  bank1: (helicopter) => helicopter.updateTransmitter({ isOn: true, bankSwitchPosition: 0 }),
  bank2: (helicopter) => helicopter.updateTransmitter({ isOn: true, bankSwitchPosition: 1 }),
  bank3: (helicopter) => helicopter.updateTransmitter({ isOn: true, bankSwitchPosition: 2 }),
  transmitterOn: (helicopter) => helicopter.updateTransmitter({ isOn: true }),
  transmitterOff: (helicopter) => helicopter.updateTransmitter({ isOn: false }),
};
