import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { StepResponseChart } from '../../components/flights/StepResponseChart';
import { Text } from '../../components/Text';
import type { Axis } from '../../domain/blackbox/flight';
import { formatResponseFigure, RESPONSE_FIGURES } from '../../i18n/responseText';
import { type Figure, FigureTable } from './FigureTable';
import type { FlightAnalysis } from './flightAnalysis';
import { type Pair, type Side, SIDE_LINES, SIDES } from './flightPair';

interface StickTrackingCardProps {
  readonly titles: Pair<string>;
  readonly analyses: Pair<FlightAnalysis>;
  readonly axis: Axis;
}

export function StickTrackingCard({ titles, analyses, axis }: StickTrackingCardProps) {
  const { t } = useTranslation();
  const getResponse = (side: Side) => analyses[side].responses[axis];
  const curves = SIDES.flatMap((side) => {
    const response = getResponse(side);
    return 'step' in response ? [{ step: response.step, ...SIDE_LINES[side] }] : [];
  });
  const figures: Figure[] = [
    {
      label: t('stickResponse.readingLabel'),
      formatValue: (side) => t(`stickResponse.readings.${getResponse(side).reading}.label`),
    },
    ...RESPONSE_FIGURES.map((figure) => ({
      label: t(`stickResponse.figures.${figure}.label`),
      formatValue: (side: Side) => formatResponseFigure(getResponse(side), figure),
    })),
  ];

  return (
    <Card>
      <Text role="heading" variant="label">
        {t('flightCompare.sticks.title')}
      </Text>
      {curves.length > 0 ? (
        <>
          <StepResponseChart axis={axis} curves={curves} />
          <FigureTable titles={titles} figures={figures} />
        </>
      ) : (
        <Text color="textSecondary">{t('flightCompare.sticks.none')}</Text>
      )}
    </Card>
  );
}
