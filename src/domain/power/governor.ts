import { range } from 'es-toolkit';
import type { ApiVersion } from '../apiVersion';
import { getOptionNameAt } from '../settings/getOptionNameAt';
import type { SettingKey, SettingValues } from '../settings/settingValues';

/** The values of `gov_mode`, across all versions, in which the controller holds the head speed. */
export const HEAD_SPEED_MODES = ['STANDARD', 'MODE1', 'MODE2', 'ELECTRIC', 'NITRO'];

/** From full negative to full positive collective. */
export const BYPASS_CURVE_KEYS: readonly SettingKey[] = range(9).map(
  (index) => `gov_bypass_throttle[${index}]`,
);

export function isHeadSpeedGoverned(values: SettingValues, apiVersion: ApiVersion): boolean {
  const mode = getOptionNameAt(values, { key: 'gov_mode', bank: null }, apiVersion);
  return values['feature.GOVERNOR'] === 1 && HEAD_SPEED_MODES.includes(mode ?? '');
}

/** Returns the curve with the half that contains `sourceIndex` copied onto the other half. */
export function mirrorCurve(points: readonly number[], sourceIndex: number): number[] {
  const centreIndex = (points.length - 1) / 2;
  const isOnSourceSide = (index: number) => index < centreIndex === sourceIndex < centreIndex;
  return points.map((point, index) =>
    isOnSourceSide(index) ? point : (points[points.length - 1 - index] ?? point),
  );
}
