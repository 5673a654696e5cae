import { clamp, round } from 'es-toolkit';

import type { SettingDef } from './settingDef';
import type { SettingValue } from './settingValues';

/** Removes floating-point noise, and keeps every digit of a wire value times its scale. */
const DISPLAY_PRECISION = 6;

const UNPRINTABLE_CHARACTERS = /[^\x20-\x7e]/g;

/**
 * Returns the nearest valid wire value. An unknown option has no nearest value, and neither has
 * text or NaN for a number; they give the default.
 */
export function clampValue(def: SettingDef, value: number): number;
export function clampValue(def: SettingDef, value: SettingValue): SettingValue;
export function clampValue(def: SettingDef, value: SettingValue): SettingValue {
  if (def.type === 'text') {
    return String(value).replace(UNPRINTABLE_CHARACTERS, '').slice(0, def.max);
  }
  if (typeof value !== 'number' || Number.isNaN(value)) return def.defaultValue;
  if (def.type === 'enum') {
    return getOptionName(def, value) === undefined ? def.defaultValue : value;
  }
  const stepCount = Math.round((value - def.min) / def.step);
  return clamp(def.min + stepCount * def.step, def.min, def.max);
}

export function toDisplayValue(def: SettingDef, wireValue: number): number {
  return round(wireValue * def.scale + def.offset, DISPLAY_PRECISION);
}

/** Returns the nearest integer, which can be outside the limits. */
export function toWireValue(def: SettingDef, displayValue: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round((displayValue - def.offset) / def.scale) + 0;
}

export function getOptionName(def: SettingDef, value: SettingValue): string | undefined {
  return def.options.find((option) => option.value === value)?.name;
}

/** Ignores case, as the firmware's CLI does. */
export function getOptionValue(def: SettingDef, name: string): number | undefined {
  return def.options.find((option) => option.name.toUpperCase() === name.toUpperCase())?.value;
}
