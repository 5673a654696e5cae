import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { StepResponseChart } from '../../components/flights/StepResponseChart';
import { SymptomLink } from '../../components/flights/SymptomLink';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Axis } from '../../domain/blackbox/flight';
import type { AxisResponse } from '../../domain/blackbox/response/stickResponse';
import { findResponseSymptom } from '../../domain/tuning/responseSymptom';
import { formatResponseFigure, RESPONSE_FIGURES } from '../../i18n/responseText';

interface AxisReadingProps {
  readonly axis: Axis;
  readonly response: Exclude<AxisResponse, { reading: 'tooLittleData' }>;
}

export function AxisReading({ axis, response }: AxisReadingProps) {
  const { t } = useTranslation();
  const { reading, step } = response;
  const symptom = findResponseSymptom(reading, axis);

  return (
    <>
      <Banner
        tone={reading === 'good' ? 'success' : 'warning'}
        title={t(`stickResponse.readings.${reading}.title`, { axis: t(`flights.axes.${axis}`) })}
        message={t(`stickResponse.readings.${reading}.message`)}
      />
      {symptom && <SymptomLink report={symptom} />}
      <Card>
        <Text role="heading" variant="label">
          {t('stickResponse.chart.title')}
        </Text>
        <StepResponseChart axis={axis} curves={[{ step, color: axis }]} />
        <ChartLegend
          items={[
            { label: t('stickResponse.chart.demand'), color: 'text', isDashed: true },
            { label: t('stickResponse.chart.response'), color: axis },
          ]}
        />
      </Card>
      <Stack>
        {RESPONSE_FIGURES.map((figure) => (
          <ListRow
            key={figure}
            accessible
            title={t(`stickResponse.figures.${figure}.label`)}
            subtitle={t(`stickResponse.figures.${figure}.help`)}
            trailing={<Text variant="value">{formatResponseFigure(response, figure)}</Text>}
          />
        ))}
      </Stack>
    </>
  );
}
