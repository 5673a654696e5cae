import Slider from '@react-native-community/slider';
import { clamp, isEqual } from 'es-toolkit';
import { memo, useRef, useState } from 'react';
import { useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { Row } from '../Stack';
import { Text } from '../Text';
import { computeDraggedValue, getFraction, widenRange, type SliderRange } from './sliderRange';
import { useDragGesture } from './useDragGesture';

const THUMB_SIZE = 20;
const POSITION_COUNT = 200;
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
  const range = useWidenedRange(preferredRange, [value, savedValue ?? value]);
  const width = useRef(useWindowDimensions().width);
  const dragStartValue = useRef(value);
  const activeColor = isDisabled ? colors.outline : colors.accent;

  const dragGesture = useDragGesture({
    label,
    isDisabled,
    onStart: () => {
      dragStartValue.current = value;
    },
    onMove(distance) {
      const fraction = distance / Math.max(width.current - THUMB_SIZE, 1);
      const startValue = dragStartValue.current;
      onValueChange(computeDraggedValue({ range, step, savedValue, startValue, fraction }));
    },
  });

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
        onLayout={({ nativeEvent }) => {
          width.current = nativeEvent.layout.width;
        }}
      >
        <View aria-hidden style={styles.track}>
          {savedValue !== undefined && savedValue !== value && (
            <View style={styles.markTrack}>
              <View style={[styles.mark, { left: `${100 * getFraction(range, savedValue)}%` }]} />
            </View>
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
        {lowEnd !== undefined && <EndWords lowEnd={lowEnd} highEnd={highEnd} />}
      </View>
    </GestureDetector>
  );
}

const EndWords = memo(function EndWords({
  lowEnd,
  highEnd,
}: Pick<ValueSliderProps, 'lowEnd' | 'highEnd'>) {
  const styles = useStyles();
  return (
    <Row justify="space-between" align="flex-start" style={styles.endWords}>
      <Text variant="caption" color="textSecondary" style={styles.endWord}>
        {lowEnd}
      </Text>
      <Text variant="caption" color="textSecondary" align="right" style={styles.endWord}>
        {highEnd}
      </Text>
    </Row>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: sizes.touchTarget, justifyContent: 'center', pointerEvents: 'none' },
  markTrack: { position: 'absolute', left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 },
  mark: {
    width: 2,
    height: spacing.lg,
    marginLeft: -1,
    backgroundColor: colors.textSecondary,
  },
  endWords: { marginTop: -spacing.sm },
  endWord: { flexShrink: 1 },
}));
