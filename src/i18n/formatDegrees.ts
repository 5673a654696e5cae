import { round } from 'es-toolkit';

/** Returns an angle with its sign: `+5.0°`, `−12.0°` or `0.0°`. */
export function formatDegrees(degrees: number, decimalCount = 1): string {
  const magnitude = round(Math.abs(degrees), decimalCount);
  const sign = degrees < 0 ? '−' : '+';
  return `${magnitude === 0 ? '' : sign}${magnitude.toFixed(decimalCount)}°`;
}
