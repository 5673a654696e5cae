import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { FlightSummary } from '../../domain/blackbox/traces/flightSummary';
import { formatQuantity } from '../../i18n/formatQuantity';
import { i18n } from '../../i18n/i18n';
import { formatPercent } from '../../i18n/responseText';
import { FigureTable } from './FigureTable';
import type { FlightAnalysis } from './flightAnalysis';
import { type Pair, SIDES } from './flightPair';

const FIGURE_IDS = ['target', 'deviation', 'worstDip', 'throttle'] as const;

interface HeadSpeedCardProps {
  readonly titles: Pair<string>;
  readonly analyses: Pair<FlightAnalysis>;
}

function formatFigure(summary: FlightSummary, figureId: (typeof FIGURE_IDS)[number]) {
  const { headSpeedHold: hold, extremes, typicalThrottlePercent } = summary;
  switch (figureId) {
    case 'target':
      return hold && i18n.t('vibration.rpm', { rpm: formatQuantity(hold.targetRpm) });
    case 'deviation':
      return hold && formatPercent(hold.deviationPercent, 1);
    case 'worstDip':
      if (!hold || !extremes) return null;
      return extremes.worstDroop
        ? formatPercent(extremes.worstDroop.percent, 1)
        : i18n.t('flightCompare.headSpeed.noDip');
    case 'throttle':
      return typicalThrottlePercent === null ? null : formatPercent(typicalThrottlePercent);
  }
}

export function HeadSpeedCard({ titles, analyses }: HeadSpeedCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="label">
        {t('flightCompare.headSpeed.title')}
      </Text>
      <FigureTable
        titles={titles}
        figures={FIGURE_IDS.map((figureId) => ({
          label: t(`flightCompare.headSpeed.${figureId}`),
          formatValue: (side) => formatFigure(analyses[side].summary, figureId),
        }))}
      />
      {SIDES.some((side) => analyses[side].summary.extremes === null) && (
        <Text variant="caption" color="textSecondary">
          {t('flightCompare.headSpeed.needsWholeLog')}
        </Text>
      )}
    </Card>
  );
}
