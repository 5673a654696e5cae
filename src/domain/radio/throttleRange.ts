import { getNumber, type SettingValues } from '../settings/settingValues';

/** From API 12.9, an end of 0 is derived from the sticks' centre and travel. */
export const AUTOMATIC_THROTTLE_END = 0;
const AUTOMATIC_TRAVEL_FRACTION = 0.9;

export interface ThrottleRange {
  readonly minUs: number;
  readonly maxUs: number;
  readonly isAutomatic: boolean;
}

/** Returns the pulses that the controller takes as no throttle and as full throttle. */
export function getThrottleRange(values: SettingValues): ThrottleRange | undefined {
  const [min, max, centreUs, travelUs] = [
    'rc_min_throttle',
    'rc_max_throttle',
    'rc_center',
    'rc_deflection',
  ].map((key) => getNumber(values, key));
  if (min === undefined || max === undefined) return undefined;
  if (centreUs === undefined || travelUs === undefined) return undefined;

  const automaticTravelUs = Math.round(travelUs * AUTOMATIC_TRAVEL_FRACTION);
  return {
    minUs: min === AUTOMATIC_THROTTLE_END ? centreUs - automaticTravelUs : min,
    maxUs: max === AUTOMATIC_THROTTLE_END ? centreUs + automaticTravelUs : max,
    isAutomatic: min === AUTOMATIC_THROTTLE_END && max === AUTOMATIC_THROTTLE_END,
  };
}
