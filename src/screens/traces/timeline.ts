import { clamp } from 'es-toolkit';

const MIN_SPAN_MS = 500;

/** The visible part of a flight. The cursor always lies within it. */
export interface Timeline {
  readonly durationMs: number;
  readonly startMs: number;
  readonly spanMs: number;
  readonly cursorMs: number;
}

export function createTimeline(durationMs: number, cursorMs = durationMs / 2): Timeline {
  return { durationMs, startMs: 0, spanMs: durationMs, cursorMs };
}

export function canZoomIn({ spanMs }: Timeline): boolean {
  return spanMs > MIN_SPAN_MS;
}

export function isZoomed({ spanMs, durationMs }: Timeline): boolean {
  return spanMs < durationMs;
}

/** From 0 at the left edge of the charts to 1 at the right. */
export function getCursorFraction({ startMs, spanMs, cursorMs }: Timeline): number {
  return (cursorMs - startMs) / spanMs;
}

function setWindow(timeline: Timeline, requestedStartMs: number, spanMs: number): Timeline {
  const startMs = clamp(requestedStartMs, 0, timeline.durationMs - spanMs);
  const cursorMs = clamp(timeline.cursorMs, startMs, startMs + spanMs);
  return { ...timeline, startMs, spanMs, cursorMs };
}

/** Keeps the time at `focusFraction` of the window in position. A `scale` above 1 zooms in. */
export function zoomTimeline(timeline: Timeline, scale: number, focusFraction: number): Timeline {
  const spanMs = Math.min(Math.max(timeline.spanMs / scale, MIN_SPAN_MS), timeline.durationMs);
  const startMs = timeline.startMs + focusFraction * (timeline.spanMs - spanMs);
  return setWindow(timeline, startMs, spanMs);
}

/** Moves the window later by a fraction of its span. */
export function panTimeline(timeline: Timeline, spanFraction: number): Timeline {
  return setWindow(timeline, timeline.startMs + spanFraction * timeline.spanMs, timeline.spanMs);
}

export function setCursorFraction(timeline: Timeline, fraction: number): Timeline {
  return { ...timeline, cursorMs: timeline.startMs + clamp(fraction, 0, 1) * timeline.spanMs };
}

/** Moves the cursor to any time of the flight, and centres the window on it. */
export function seekTimeline(timeline: Timeline, timeMs: number): Timeline {
  const cursorMs = clamp(timeMs, 0, timeline.durationMs);
  return setWindow({ ...timeline, cursorMs }, cursorMs - timeline.spanMs / 2, timeline.spanMs);
}
