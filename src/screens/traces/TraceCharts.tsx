import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import { AxisSelector } from '../../components/flights/AxisSelector';
import { Stack } from '../../components/Stack';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import type { Axis, Flight } from '../../domain/blackbox/flight';
import { getTraceValue, type Traces } from '../../domain/blackbox/traces/traces';
import type { Timeline } from './timeline';
import { PLOT_INSET, TraceCard } from './TraceCard';
import { useChartGestures } from './useChartGestures';

const CHARTS = [
  { id: 'headRpm', color: 'roll' },
  { id: 'govPct', color: 'accent' },
  { id: 'throttlePct', color: 'pitch' },
  { id: 'batteryV', color: 'collective' },
  { id: 'attitude', color: 'yaw' },
] as const;

interface TraceChartsProps {
  readonly flight: Flight;
  readonly traces: Traces;
  readonly timeline: Timeline;
  readonly onUpdate: (update: (timeline: Timeline) => Timeline) => void;
}

/** Five charts on one timeline. */
export function TraceCharts({ flight, traces, timeline, onUpdate }: TraceChartsProps) {
  const { t } = useTranslation();
  const { width, onLayout } = useLayoutWidth();
  const [attitudeAxis, setAttitudeAxis] = useState<Axis>('roll');
  const plotWidth = width - 2 * PLOT_INSET;
  const gesture = useChartGestures({ left: PLOT_INSET, width: plotWidth }, timeline, onUpdate);

  return (
    <Stack>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Stack collapsable={false} onLayout={onLayout}>
          {CHARTS.map(({ id, color }) => {
            const channel = id === 'attitude' ? attitudeAxis : id;
            return (
              <TraceCard
                key={id}
                title={t(`traces.charts.${id}`)}
                color={color}
                traces={traces}
                channel={channel}
                timeline={timeline}
                plotWidth={plotWidth}
                cursorValue={getTraceValue(flight, channel, timeline.cursorMs)}
              />
            );
          })}
        </Stack>
      </GestureDetector>
      {traces.channels.roll && (
        <AxisSelector
          label={t('traces.attitudeAxis')}
          axis={attitudeAxis}
          onChange={setAttitudeAxis}
        />
      )}
    </Stack>
  );
}
