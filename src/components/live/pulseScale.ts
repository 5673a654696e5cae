import { clamp } from 'es-toolkit';
import type { DimensionValue } from 'react-native';
import { MAX_PULSE_US, MIN_PULSE_US } from '../../domain/radio/channelRange';

function getPercent(pulseUs: number): number {
  return 100 * clamp((pulseUs - MIN_PULSE_US) / (MAX_PULSE_US - MIN_PULSE_US), 0, 1);
}

/** The position of a pulse along a bar. */
export function getPulseOffset(pulseUs: number): DimensionValue {
  return `${getPercent(pulseUs)}%`;
}

/** The part of a bar between two pulses, in either order. */
export function getPulseSpan(firstUs: number, secondUs: number) {
  const width: DimensionValue = `${Math.abs(getPercent(secondUs) - getPercent(firstUs))}%`;
  return { left: getPulseOffset(Math.min(firstUs, secondUs)), width };
}
