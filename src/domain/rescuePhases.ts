import { getNumber, type SettingValues } from './settings/settingValues';

export interface RescuePhase {
  readonly id: 'pullUp' | 'climb' | 'hover' | 'exit';
  readonly startS: number;
  readonly durationS: number;
  /** The blade pitch at the start. During `exit` it blends into the pilot's own. */
  readonly degrees: number;
}

/** The hover lasts while the switch is on; this is its length on the timeline. */
const DRAWN_HOVER_S = 1.5;
const WIRE_UNITS_PER_SECOND = 10;
/** 1000 is a fixed 12°, whatever the rates. */
const DEGREES_PER_WIRE_UNIT = 0.012;
const ALTITUDE_HOLD_MODE = 2;

export function holdsAltitude(values: SettingValues, bank: number): boolean {
  return getNumber(values, 'rescue_mode', bank) === ALTITUDE_HOLD_MODE;
}

/**
 * Returns the phases of an upright rescue; none if a value is unread. With altitude hold, the blade
 * pitch of the climb and the hover is an upper limit.
 */
export function listRescuePhases(values: SettingValues, bank: number): RescuePhase[] {
  const getScaled = (key: string, scale: number) => (getNumber(values, key, bank) ?? NaN) * scale;
  const getSeconds = (key: string) => getScaled(key, 1 / WIRE_UNITS_PER_SECOND);
  const getDegrees = (key: string) => getScaled(key, DEGREES_PER_WIRE_UNIT);
  const getLiftDegrees = (key: string) =>
    getDegrees(holdsAltitude(values, bank) ? 'rescue_max_collective' : key);

  const pullUpS = getSeconds('rescue_pull_up_time');
  const climbS = getSeconds('rescue_climb_time');
  const hoverDegrees = getLiftDegrees('rescue_hover_collective');
  const phases: RescuePhase[] = [
    {
      id: 'pullUp',
      startS: 0,
      durationS: pullUpS,
      degrees: getDegrees('rescue_pull_up_collective'),
    },
    {
      id: 'climb',
      startS: pullUpS,
      durationS: climbS,
      degrees: getLiftDegrees('rescue_climb_collective'),
    },
    { id: 'hover', startS: pullUpS + climbS, durationS: DRAWN_HOVER_S, degrees: hoverDegrees },
    {
      id: 'exit',
      startS: pullUpS + climbS + DRAWN_HOVER_S,
      durationS: getSeconds('rescue_exit_time'),
      degrees: hoverDegrees,
    },
  ];
  return phases.some(({ durationS, degrees }) => Number.isNaN(durationS + degrees)) ? [] : phases;
}
