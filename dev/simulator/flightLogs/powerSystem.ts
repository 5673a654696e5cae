import { clamp } from 'es-toolkit';

import { getSmoothNoise } from './noise';

export const SPOOL_UP_START_S = 2;
export const SPOOL_UP_END_S = 10;
/** The time from throttle hold to the end of the log. */
export const SPOOL_DOWN_DURATION_S = 8;
const ROTOR_TIME_CONSTANT_S = 4;
const CLIMB_DURATION_S = 0.5;
const FULL_CELL_VOLTS = 4.18;
const CELL_DISCHARGE_VOLTS = 0.3;
const CELL_SAG_VOLTS = 0.42;

export interface PowerScript {
  readonly durationS: number;
  readonly headSpeedRpm: number;
  readonly cellCount: number;
  /** One hard climb pulls the head speed down by `droopRatio` at this time. */
  readonly droopTimeS: number;
  readonly droopRatio: number;
  readonly seed: number;
}

export interface PowerState {
  readonly targetRpm: number;
  readonly headSpeedRpm: number;
  /** 0 to 1. */
  readonly motorOutput: number;
  readonly volts: number;
}

export function getPowerState(script: PowerScript, timeS: number): PowerState {
  const holdTimeS = script.durationS - SPOOL_DOWN_DURATION_S;
  const discharge = clamp((timeS - SPOOL_UP_END_S) / (holdTimeS - SPOOL_UP_END_S), 0, 1);
  const restVolts = script.cellCount * (FULL_CELL_VOLTS - CELL_DISCHARGE_VOLTS * discharge);
  if (timeS >= holdTimeS) {
    const headSpeedRpm =
      script.headSpeedRpm * Math.exp((holdTimeS - timeS) / ROTOR_TIME_CONSTANT_S);
    return { targetRpm: 0, headSpeedRpm, motorOutput: 0, volts: restVolts };
  }

  const spoolUp = clamp((timeS - SPOOL_UP_START_S) / (SPOOL_UP_END_S - SPOOL_UP_START_S), 0, 1);
  const targetRpm = script.headSpeedRpm * spoolUp;
  const climb = Math.exp(-(((timeS - script.droopTimeS) / CLIMB_DURATION_S) ** 2));
  const loadChange = spoolUp === 1 ? getSmoothNoise(timeS / 0.7, script.seed) : 0;
  const load = spoolUp ** 2 * (0.3 + 0.12 * loadChange + 0.55 * climb);
  return {
    targetRpm,
    headSpeedRpm: targetRpm * (1 - 0.006 * loadChange - script.droopRatio * climb),
    motorOutput: spoolUp * (0.58 + 0.06 * discharge) + 0.3 * load,
    volts: restVolts - script.cellCount * CELL_SAG_VOLTS * load,
  };
}
