import Slider from '@react-native-community/slider';
import { clamp, isEqual } from 'es-toolkit';
import { useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { Row } from '../Stack';
import { Text } from '../Text';
import { useLayoutWidth } from '../useLayoutWidth';
import { computeDraggedValue, getFraction, widenRange, type SliderRange } from './sliderRange';

const THUMB_SIZE = 20;
const POSITION_COUNT = 200;
const DRAG_THRESHOLD = spacing.sm;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ValueSliderProps {
  /** The accessible name. */
  readonly label: string;
  readonly value: number;
  readonly valueText: string;
  /** Marked on the track while it differs from `value`. */
  readonly savedValue?: number;
  /** Widened to include every value that the slider has shown. */
  readonly range: SliderRange;
  readonly step: number;
  readonly lowEnd?: string;
  readonly highEnd?: string;
  readonly isDisabled: boolean;
  readonly onValueChange: (value: number) => void;
}

/** Only ever widens, so that the track does not rescale under the thumb during a drag. */
function useWidenedRange(range: SliderRange, values: readonly number[]): SliderRange {
  const [previousRange, setPreviousRange] = useState(range);
  const widenedRange = widenRange(previousRange, range.min, range.max, ...values);
  if (!isEqual(widenedRange, previousRange)) setPreviousRange(widenedRange);
  return widenedRange;
}

/**
 * The native slider takes any touch that lands on it, including the start of a scroll. It therefore
 * only draws here, and a gesture that fails on vertical movement changes the value.
 */
export function ValueSlider({
  label,
  value,
  valueText,
  savedValue,
  range: preferredRange,
  step,
  lowEnd,
  highEnd,
  isDisabled,
  onValueChange,
}: ValueSliderProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth();
  const range = useWidenedRange(preferredRange, [value, savedValue ?? value]);
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const trackWidth = Math.max(width - THUMB_SIZE, 1);
  const activeColor = isDisabled ? colors.outline : colors.accent;

  const dragGesture = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .enabled(!isDisabled)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => setDragStartValue(value))
    .onUpdate(({ translationX }) => {
      const drag = { range, step, savedValue, startValue: dragStartValue ?? value };
      onValueChange(computeDraggedValue({ ...drag, fraction: translationX / trackWidth }));
    })
    .onFinalize(() => setDragStartValue(null));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    if (!isDisabled) onValueChange(clamp(value + change, range.min, range.max));
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        aria-disabled={isDisabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
      >
        <View aria-hidden style={styles.track}>
          {savedValue !== undefined && savedValue !== value && (
            <View style={[styles.mark, { left: getFraction(range, savedValue) * trackWidth }]} />
          )}
          <Slider
            maximumValue={POSITION_COUNT}
            step={1}
            value={Math.round(getFraction(range, value) * POSITION_COUNT)}
            thumbSize={THUMB_SIZE}
            thumbTintColor={activeColor}
            minimumTrackTintColor={activeColor}
            maximumTrackTintColor={colors.divider}
          />
        </View>
        {lowEnd !== undefined && (
          <Row justify="space-between" align="flex-start" style={styles.endWords}>
            <Text variant="caption" color="textSecondary" style={styles.endWord}>
              {lowEnd}
            </Text>
            <Text variant="caption" color="textSecondary" align="right" style={styles.endWord}>
              {highEnd}
            </Text>
          </Row>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: sizes.touchTarget, justifyContent: 'center', pointerEvents: 'none' },
  mark: {
    position: 'absolute',
    width: 2,
    height: spacing.lg,
    marginLeft: THUMB_SIZE / 2 - 1,
    backgroundColor: colors.textSecondary,
  },
  endWords: { marginTop: -spacing.sm },
  endWord: { flexShrink: 1 },
}));
