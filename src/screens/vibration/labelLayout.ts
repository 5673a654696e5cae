import { clamp } from 'es-toolkit';

const PEAK_GAP = 6;
const LABEL_GAP = 3;

/** In the coordinates of the SVG. */
interface Point {
  readonly x: number;
  readonly y: number;
}

/** The point is the middle of the baseline. */
interface LabelBox extends Point {
  readonly width: number;
  readonly height: number;
}

function isOverlapping(first: LabelBox, second: LabelBox): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + LABEL_GAP &&
    Math.abs(first.y - second.y) < Math.max(first.height, second.height) + LABEL_GAP
  );
}

function isCrossedBy(label: LabelBox, peakTip: Point): boolean {
  return peakTip.y < label.y && Math.abs(peakTip.x - label.x) < label.width / 2;
}

/**
 * Moves each of `labels` from the tip of its peak to just above it, and sideways if needed. A label
 * that would cover an earlier label or a taller peak is left out, except for the first.
 */
export function layOutLabels<Label extends LabelBox>(
  labels: readonly Label[],
  peakTips: readonly Point[],
  { left, right }: { readonly left: number; readonly right: number },
): Label[] {
  const positionedLabels: Label[] = [];
  for (const label of labels) {
    const halfWidth = label.width / 2;
    const candidates = [0, halfWidth - PEAK_GAP, PEAK_GAP - halfWidth].map((shift) => ({
      ...label,
      x: clamp(label.x + shift, left + halfWidth, right - halfWidth),
      y: label.y - PEAK_GAP,
    }));
    const freeCandidate = candidates.find(
      (candidate) =>
        !positionedLabels.some((other) => isOverlapping(other, candidate)) &&
        !peakTips.some((tip) => isCrossedBy(candidate, tip)),
    );
    const result = freeCandidate ?? (label === labels[0] ? candidates[0] : undefined);
    if (result) positionedLabels.push(result);
  }
  return positionedLabels;
}
