import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Toolbar } from '../../components/Toolbar';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { formatFlightTime } from '../../i18n/flightText';
import { applyOpacity } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { opacities, radii, sizes, spacing } from '../../theme/tokens';
import {
  canZoomIn,
  getCursorFraction,
  isZoomed,
  seekTimeline,
  type Timeline,
  zoomTimeline,
} from './timeline';

const ZOOM_STEP = 2;
/** One step of a screen reader moves the cursor by this share of the window. */
const CURSOR_STEP_FRACTION = 0.05;
/** Below this span, times show tenths of a second. */
const PRECISE_SPAN_MS = 20_000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimelineBarProps {
  readonly timeline: Timeline;
  readonly onUpdate: (update: (timeline: Timeline) => Timeline) => void;
}

function formatTime({ spanMs }: Timeline, timeMs: number): string {
  return formatFlightTime(timeMs, spanMs < PRECISE_SPAN_MS ? 1 : 0);
}

export function TimelineBar({ timeline, onUpdate }: TimelineBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { startMs, spanMs, cursorMs } = timeline;
  const hintKey = isZoomed(timeline) ? 'zoomedHint' : 'hint';
  const zoomAtCursor = (scale: number) =>
    onUpdate((current) => zoomTimeline(current, scale, getCursorFraction(current)));

  return (
    <Toolbar>
      <Stack gap="xs" isFlexible>
        <Row>
          <IconButton
            icon="magnify-minus-outline"
            fill="page"
            label={t('traces.timeline.zoomOut')}
            isDisabled={!isZoomed(timeline)}
            onPress={() => zoomAtCursor(1 / ZOOM_STEP)}
          />
          <TimelineTrack timeline={timeline} onUpdate={onUpdate} />
          <IconButton
            icon="magnify-plus-outline"
            fill="page"
            label={t('traces.timeline.zoomIn')}
            isDisabled={!canZoomIn(timeline)}
            onPress={() => zoomAtCursor(ZOOM_STEP)}
          />
        </Row>
        <Row>
          <Text variant="caption" color="textSecondary">
            {formatTime(timeline, startMs)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
            {t(`traces.timeline.${hintKey}`, { time: formatTime(timeline, cursorMs) })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatTime(timeline, startMs + spanMs)}
          </Text>
        </Row>
      </Stack>
    </Toolbar>
  );
}

/** The whole flight, with the visible window and the cursor. Touching it moves both. */
function TimelineTrack({ timeline, onUpdate }: TimelineBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth();
  const { durationMs, startMs, spanMs, cursorMs } = timeline;
  const toPercent = (timeMs: number) => `${(100 * timeMs) / durationMs}%` as const;
  const seekToTouch = ({ x }: { readonly x: number }) =>
    onUpdate((current) => seekTimeline(current, (x / width) * current.durationMs));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const stepMs = direction * CURSOR_STEP_FRACTION * spanMs;
    onUpdate((current) => seekTimeline(current, current.cursorMs + stepMs));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('traces.timeline.cursor')}
        aria-valuetext={formatTime(timeline, cursorMs)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View
            style={[
              styles.window,
              isZoomed(timeline) && styles.zoomed,
              { left: toPercent(startMs), width: toPercent(spanMs) },
            ]}
          />
          <View style={[styles.cursor, { left: toPercent(cursorMs) }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: { flex: 1 },
  touchArea: { flex: 1, height: sizes.touchTarget, paddingVertical: spacing.xs },
  track: { flex: 1, borderRadius: radii.card, backgroundColor: colors.page },
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.accent,
  },
  zoomed: { backgroundColor: applyOpacity(colors.accent, opacities.tint) },
  cursor: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));
