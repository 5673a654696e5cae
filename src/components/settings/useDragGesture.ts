import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { spacing } from '../../theme/tokens';
import { useLatestCallback } from '../useLatestCallback';

const DRAG_THRESHOLD = spacing.sm;

interface DragOptions {
  /** The gesture's test id. */
  readonly label: string;
  readonly isDisabled: boolean;
  readonly onStart: () => void;
  /** `distance` is in points from the start of the drag, and positive to the right. */
  readonly onMove: (distance: number) => void;
}

/** A horizontal drag. It fails on vertical movement, which scrolls the page instead. */
export function useDragGesture({ label, isDisabled, onStart, onMove }: DragOptions) {
  const handleStart = useLatestCallback(onStart);
  const handleMove = useLatestCallback(onMove);
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId(label)
        .runOnJS(true)
        .enabled(!isDisabled)
        .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
        .onStart(handleStart)
        .onUpdate(({ translationX }) => handleMove(translationX)),
    [label, isDisabled, handleStart, handleMove],
  );
}
