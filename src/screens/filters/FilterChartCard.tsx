import { isEqual, pick } from 'es-toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { Card } from '../../components/Card';
import { ChartFrame, type ChartScales } from '../../components/charts/ChartFrame';
import { ChartLegend, type LegendItem } from '../../components/charts/ChartLegend';
import { ChartLine } from '../../components/charts/ChartLine';
import { AxisSelector } from '../../components/flights/AxisSelector';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { Text } from '../../components/Text';
import {
  computeFilterResponse,
  getDynamicNotchBand,
  MAX_FREQUENCY_HZ,
  type ResponsePoint,
} from '../../domain/filters/filterResponse';
import type { NotchAxis } from '../../domain/filters/rpmNotches';
import { formatQuantity } from '../../i18n/formatQuantity';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { useTheme } from '../../theme/theme';
import { opacities } from '../../theme/tokens';
import { useDrivetrain } from './useDrivetrain';

const LINE_WIDTH = 2;

function toCoordinates(
  points: readonly ResponsePoint[],
  { x, y }: ChartScales,
): [number, number][] {
  return points.map(({ frequencyHz, gain }) => [x(frequencyHz), y(100 * gain)]);
}

function createBandPath(band: readonly [number, number], { x, plot }: ChartScales): string {
  const left = x(band[0]);
  const right = x(Math.min(band[1], MAX_FREQUENCY_HZ));
  return `M${left} ${plot.top}H${right}V${plot.bottom}H${left}Z`;
}

function useResponses(axis: NotchAxis) {
  const { apiVersion } = useOpenModel().model;
  const drivetrain = useDrivetrain();
  const savedValues = useSavedValues();
  const options = useMemo(() => ({ axis, drivetrain, apiVersion }), [axis, drivetrain, apiVersion]);
  const savedResponse = useMemo(
    () => computeFilterResponse(savedValues, options),
    [savedValues, options],
  );
  // During a drag the slider's row renders first, and the chart follows as the phone has time.
  const keys = useSettingsPage().groups.flatMap(({ rows }) => rows.map(({ key }) => key));
  const editedValues = useDeferredValue(useEditedValues((values) => pick(values, keys)));
  const response = useMemo(
    () => computeFilterResponse(editedValues, options),
    [editedValues, options],
  );
  return { response, savedResponse: isEqual(response, savedResponse) ? null : savedResponse };
}

export function FilterChartCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [axis, setAxis] = useState<NotchAxis>('roll');
  const { response, savedResponse } = useResponses(axis);
  const { bank, headSpeedRpm: rpm, tailRatio } = useDrivetrain();
  const band = useEditedValues(getDynamicNotchBand);

  const legendItems: LegendItem[] = [{ label: t('filters.chart.current'), color: axis }];
  if (savedResponse)
    legendItems.push({ label: t('filters.chart.saved'), color: 'textSecondary', isDashed: true });
  if (band) legendItems.push({ label: t('filters.chart.band'), color: 'outline' });

  return (
    <Card>
      <Text role="heading" variant="label">
        {t('filters.chart.title')}
      </Text>
      <ChartFrame
        label={t('filters.chart.label', {
          axis: t(`flights.axes.${axis}`),
          maxHz: MAX_FREQUENCY_HZ,
        })}
        xAxis={{
          domain: [0, MAX_FREQUENCY_HZ],
          formatTick: (tick) => (tick === MAX_FREQUENCY_HZ ? `${tick} Hz` : String(tick)),
        }}
        yAxis={{ domain: [0, 100], ticks: [0, 50, 100], formatTick: (tick) => `${tick}%` }}
      >
        {(scales) => (
          <>
            {band && (
              <Path
                d={createBandPath(band, scales)}
                fill={colors.outline}
                opacity={opacities.tint}
              />
            )}
            {savedResponse && (
              <ChartLine
                points={toCoordinates(savedResponse, scales)}
                color="textSecondary"
                isDashed
              />
            )}
            <ChartLine points={toCoordinates(response, scales)} color={axis} width={LINE_WIDTH} />
          </>
        )}
      </ChartFrame>
      <ChartLegend items={legendItems} />
      <Text variant="caption" color="textSecondary">
        {bank === null
          ? t('filters.chart.atExampleSpeed', { rpm: formatQuantity(rpm) })
          : t('filters.chart.atHeadSpeed', { number: bank + 1, rpm: formatQuantity(rpm) })}
        {tailRatio === undefined && ` ${t('filters.chart.tailOmitted')}`}
      </Text>
      <AxisSelector isOnCard axis={axis} onChange={setAxis} />
    </Card>
  );
}
