import { clamp, mapValues } from 'es-toolkit';
import type { HoldTarget } from '../bench/holdTarget';
import type { SettingKey, SettingValues } from '../settings/settingValues';
import { requireNumber, type WizardContext } from './wizardContext';

export type AdjustmentId =
  | ('centre' | 'up30' | 'down30' | 'top' | 'bottom' | 'sideways' | 'lengthways' | 'height')
  | ('right' | 'left' | 'forward' | 'back' | 'noseLeft' | 'noseRight')
  | ('topForward' | 'topBack' | 'bottomForward' | 'bottomBack');

/** What a negative and a positive step do. */
type AdjustmentScale = 'downUp' | 'leftRight' | 'backForward' | 'lessMore';

/** A value that the builder steps, while a hold shows its effect. */
export interface Adjustment {
  readonly id: AdjustmentId;
  readonly target: HoldTarget;
  /** What kind of setting `key` is. */
  readonly subject: 'centre' | 'trim' | 'throw' | 'limit';
  readonly scale: AdjustmentScale;
  readonly key: SettingKey;
  /** The change of `key` for one positive step, in wire units. */
  readonly stepSize: number;
  readonly min: number;
  readonly max: number;
  /** Settings that take the value of `key` times their factor. */
  readonly linkedFactors?: Readonly<Record<SettingKey, number>>;
}

export const COARSE_STEP_COUNT = 5;

/** Returns null if the value cannot move any further in that direction. */
export function getSteppedValues(
  context: WizardContext,
  { key, stepSize, min, max, linkedFactors = {} }: Adjustment,
  stepCount: number,
): SettingValues | null {
  const oldValue = requireNumber(context, key);
  const difference = stepCount * stepSize;
  const newValue = clamp(oldValue + difference, Math.min(min, oldValue), Math.max(max, oldValue));
  if (newValue === oldValue) return null;
  return { [key]: newValue, ...mapValues(linkedFactors, (factor) => factor * newValue) };
}
