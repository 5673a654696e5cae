import type { AccentName } from '../domain/preferences';

export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
  page: '#141414',
  card: '#262629',
  toolbar: '#1c1c1c',
  text: '#ffffff',
  textSecondary: '#a9a9b2',
  divider: '#3b3b40',
  /** The border of an input and the fill of a disabled selection. */
  outline: '#85858e',
  /** Text on a fill of the accent or of a status colour. */
  onAccent: '#141414',
  success: '#4cd08a',
  warning: '#ffd05a',
  danger: '#ff6b63',
  roll: '#5ab4ff',
  pitch: '#4cd08a',
  yaw: '#e08cff',
  collective: '#ffd05a',
  backdrop: '#000000b3',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  page: '#f1f1f1',
  card: '#ffffff',
  toolbar: '#ffffff',
  text: '#141414',
  textSecondary: '#5a5a63',
  divider: '#d9d9de',
  outline: '#74747d',
  onAccent: '#ffffff',
  success: '#12723f',
  warning: '#7d5a00',
  danger: '#c0261e',
  roll: '#0a62c2',
  pitch: '#12723f',
  yaw: '#8a2bb8',
  collective: '#7d5a00',
  backdrop: '#14141480',
};

const ACCENT_COLORS: Record<AccentName, Record<ColorScheme, string>> = {
  orange: { dark: '#ff8a3d', light: '#b84a00' },
  blue: { dark: '#6cb2ff', light: '#0b5cc4' },
  green: { dark: '#a5dc4a', light: '#3f6b00' },
  violet: { dark: '#b9a0ff', light: '#6339cf' },
  pink: { dark: '#ff8ac2', light: '#b3206e' },
};

export type Colors = typeof DARK_COLORS & { accent: string };
export type ColorName = keyof Colors;

export function getColors(scheme: ColorScheme, accent: AccentName): Colors {
  const baseColors = scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return { ...baseColors, accent: ACCENT_COLORS[accent][scheme] };
}

/** Converts `color` (`#rrggbb`) and `opacity` (0 to 1) to `#rrggbbaa`. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
