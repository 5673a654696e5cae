import { clamp } from 'es-toolkit';

const CHARACTER_WIDTH = 6.4;
const LINE_HEIGHT = 14;
const PEAK_GAP = 6;

/** A text for the tip of a peak, in the coordinates of the SVG. */
export interface PeakLabel {
  readonly text: string;
  readonly x: number;
  readonly y: number;
}

function getHalfWidth({ text }: PeakLabel): number {
  return (text.length * CHARACTER_WIDTH) / 2;
}

function isOverlapping(first: PeakLabel, second: PeakLabel): boolean {
  const minDistance = getHalfWidth(first) + getHalfWidth(second);
  return Math.abs(first.x - second.x) < minDistance && Math.abs(first.y - second.y) < LINE_HEIGHT;
}

function isCrossedBy(label: PeakLabel, tip: PeakLabel): boolean {
  return tip.y < label.y && Math.abs(tip.x - label.x) < getHalfWidth(label);
}

/**
 * Positions each label's centre and baseline above its peak, shifted sideways if needed. A label
 * that would cover an earlier label or a taller peak is left out, so pass the most important first.
 */
export function layOutLabels<Label extends PeakLabel>(
  tips: readonly Label[],
  { left, right }: { readonly left: number; readonly right: number },
): Label[] {
  const labels: Label[] = [];
  for (const tip of tips) {
    const halfWidth = getHalfWidth(tip);
    const candidates = [0, halfWidth - PEAK_GAP, PEAK_GAP - halfWidth].map((shift) => ({
      ...tip,
      x: clamp(tip.x + shift, left + halfWidth, right - halfWidth),
      y: tip.y - PEAK_GAP,
    }));
    const freeCandidate = candidates.find(
      (candidate) =>
        !labels.some((label) => isOverlapping(label, candidate)) &&
        !tips.some((other) => isCrossedBy(candidate, other)),
    );
    const label = freeCandidate ?? (labels.length === 0 ? candidates[0] : undefined);
    if (label) labels.push(label);
  }
  return labels;
}
