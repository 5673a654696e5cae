import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { sizes } from '../../theme/tokens';
import {
  getCursorFraction,
  isZoomed,
  panTimeline,
  setCursorFraction,
  type Timeline,
  zoomTimeline,
} from './timeline';

/** A drag must be this clearly horizontal, so that the page still scrolls. */
const DRAG_THRESHOLD = 8;

/**
 * A pinch zooms, and a tap sets the cursor. A drag pans a zoomed timeline, and moves the cursor if
 * it starts on the cursor or the whole flight is shown.
 */
export function useChartGestures(
  plot: { readonly left: number; readonly width: number },
  timeline: Timeline,
  onUpdate: (update: (timeline: Timeline) => Timeline) => void,
) {
  const [isDraggingCursor, setIsDraggingCursor] = useState(false);
  const toFraction = (x: number) => (x - plot.left) / plot.width;
  const moveCursor = (x: number) =>
    onUpdate((current) => setCursorFraction(current, toFraction(x)));

  const pinch = Gesture.Pinch()
    .withTestId('traces-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) =>
      onUpdate((current) => zoomTimeline(current, scaleChange, toFraction(focalX))),
    );

  const drag = Gesture.Pan()
    .withTestId('traces-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => {
      const cursorDistance = Math.abs(toFraction(x) - getCursorFraction(timeline)) * plot.width;
      setIsDraggingCursor(!isZoomed(timeline) || cursorDistance <= sizes.touchTarget / 2);
    })
    .onChange(({ x, changeX, numberOfPointers }) => {
      if (isDraggingCursor && numberOfPointers === 1) moveCursor(x);
      else onUpdate((current) => panTimeline(current, -changeX / plot.width));
    });

  const tap = Gesture.Tap()
    .withTestId('traces-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onEnd(({ x }, isRecognized) => {
      if (isRecognized) moveCursor(x);
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, drag), tap);
}
