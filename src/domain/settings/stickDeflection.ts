import { clamp } from 'es-toolkit';
import type { RateAxis } from '../rates/rateProfile';
import { getNumber, type SettingAddress, type SettingValues } from './settingValues';

const DEADBAND_KEYS = { roll: 'deadband', pitch: 'deadband', yaw: 'yaw_deadband' };

/** The values that `computeStickDeflection` reads. */
export const STICK_ADDRESSES: readonly SettingAddress[] = [
  'rc_center',
  'rc_deflection',
  'deadband',
  'yaw_deadband',
].map((key) => ({ key, bank: null }));

/** Returns a stick's distance from its centre in 0…1, or undefined if a value is unread. */
export function computeStickDeflection(
  values: SettingValues,
  axis: RateAxis,
  pulseUs: number,
): number | undefined {
  const centreUs = getNumber(values, 'rc_center');
  const travelUs = getNumber(values, 'rc_deflection');
  const deadbandUs = axis === 'collective' ? 0 : getNumber(values, DEADBAND_KEYS[axis]);
  if (centreUs === undefined || travelUs === undefined || deadbandUs === undefined)
    return undefined;
  return clamp((Math.abs(pulseUs - centreUs) - deadbandUs) / (travelUs - deadbandUs), 0, 1);
}
