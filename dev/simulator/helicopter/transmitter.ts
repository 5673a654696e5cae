import { range } from 'es-toolkit';

export const BANK_SWITCH_POSITION_COUNT = 3;

const CHANNEL_COUNT = 16;
const CENTRE_US = 1500;
const TRAVEL_US = 512;

export interface TransmitterControls {
  readonly isOn: boolean;
  /** The sticks, −1…1. Positive is right, forward and up. */
  readonly roll: number;
  readonly pitch: number;
  readonly yaw: number;
  readonly collective: number;
  /** 0 is throttle hold, 1 is full throttle. */
  readonly throttle: number;
  /** On switch channel 1. */
  readonly isArmSwitchOn: boolean;
  /** On switch channel 2; 0-based. */
  readonly bankSwitchPosition: number;
  /** On switch channel 3. */
  readonly isRescueSwitchOn: boolean;
  /** The functions of the first eight channels, in the letters of the CLI's `map`. */
  readonly channelOrder: string;
  /** Pulses in µs by 0-based channel index; they replace the controls' own. */
  readonly channelOverrides: Readonly<Record<number, number>>;
}

export const RESTING_CONTROLS: TransmitterControls = {
  isOn: false,
  roll: 0,
  pitch: 0,
  yaw: 0,
  collective: 0,
  throttle: 0,
  isArmSwitchOn: false,
  bankSwitchPosition: 0,
  isRescueSwitchOn: false,
  channelOrder: 'AETRC123',
  channelOverrides: {},
};

/** Returns the 16 pulses, in µs, that the transmitter sends. */
export function getChannelPulses(controls: TransmitterControls): number[] {
  const deflections: Readonly<Record<string, number>> = {
    A: controls.roll,
    E: controls.pitch,
    R: controls.yaw,
    C: controls.collective,
    T: 2 * controls.throttle - 1,
    1: controls.isArmSwitchOn ? 1 : -1,
    2: (2 * controls.bankSwitchPosition) / (BANK_SWITCH_POSITION_COUNT - 1) - 1,
    3: controls.isRescueSwitchOn ? 1 : -1,
  };
  return range(CHANNEL_COUNT).map((index) => {
    const deflection = deflections[controls.channelOrder.charAt(index)] ?? -1;
    return controls.channelOverrides[index] ?? Math.round(CENTRE_US + TRAVEL_US * deflection);
  });
}

/** Returns the controls with the sticks where a simulator pilot has them at `timeMs`. */
export function animateSticks(controls: TransmitterControls, timeMs: number): TransmitterControls {
  const getOscillation = (periodMs: number) => Math.sin((2 * Math.PI * timeMs) / periodMs);
  return {
    ...controls,
    roll: 0.7 * getOscillation(3100),
    pitch: 0.6 * getOscillation(4300),
    yaw: 0.4 * getOscillation(6700),
    collective: 0.85 * getOscillation(5300),
    throttle: 0.8,
  };
}
