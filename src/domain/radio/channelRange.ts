export const CENTRE_US = 1500;
const STEP_US = 5;

/** The pulses that a channel range can cover. */
export const MIN_PULSE_US = 875;
export const MAX_PULSE_US = 2125;

/** In wire units: signed steps of 5 µs from the centre. `end` is exclusive. */
export interface ChannelRange {
  readonly start: number;
  readonly end: number;
}

export const SWITCH_POSITIONS = ['low', 'middle', 'high'] as const;

export type SwitchPosition = (typeof SWITCH_POSITIONS)[number];

/** The boundaries are at 1300 and 1700 µs, so no position of a three-way switch is near one. */
export const POSITION_RANGES: Readonly<Record<SwitchPosition, ChannelRange>> = {
  low: { start: -125, end: -40 },
  middle: { start: -40, end: 40 },
  high: { start: 40, end: 125 },
};

/** One position of one switch. */
export interface SwitchChoice {
  /** 0 is AUX 1. */
  readonly auxChannel: number;
  readonly position: SwitchPosition;
}

export function convertStepToPulse(step: number): number {
  return CENTRE_US + STEP_US * step;
}

export function convertPulseToStep(pulseUs: number): number {
  return Math.round((pulseUs - CENTRE_US) / STEP_US);
}

export function isPulseInRange(pulseUs: number, { start, end }: ChannelRange): boolean {
  return pulseUs >= convertStepToPulse(start) && pulseUs < convertStepToPulse(end);
}

export function isRangeEmpty({ start, end }: ChannelRange): boolean {
  return start >= end;
}

export function getSwitchPosition(pulseUs: number): SwitchPosition {
  if (pulseUs < convertStepToPulse(POSITION_RANGES.middle.start)) return 'low';
  return pulseUs < convertStepToPulse(POSITION_RANGES.middle.end) ? 'middle' : 'high';
}

const TYPICAL_PULSES_US: Readonly<Record<SwitchPosition, number>> = {
  low: 1000,
  middle: 1500,
  high: 2000,
};

/** Returns the positions of a typical three-way switch that are inside the range. */
export function listCoveredPositions(range: ChannelRange): SwitchPosition[] {
  return SWITCH_POSITIONS.filter((position) => isPulseInRange(TYPICAL_PULSES_US[position], range));
}
