import { useTranslation } from 'react-i18next';
import { ListRow } from '../ListRow';

export type FlightRouteName =
  'Vibration' | 'Traces' | 'StickResponse' | 'FlightComparison' | 'FlightTune';

/** The rows that lead from a flight to its stick response, comparison and tune. */
export function FlightLinks({ onOpen }: { readonly onOpen: (routeName: FlightRouteName) => void }) {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        icon="chart-bell-curve-cumulative"
        title={t('stickResponse.title')}
        subtitle={t('stickResponse.summary')}
        onPress={() => onOpen('StickResponse')}
      />
      <ListRow
        icon="compare-horizontal"
        title={t('flightCompare.title')}
        subtitle={t('flightCompare.summary')}
        onPress={() => onOpen('FlightComparison')}
      />
      <ListRow
        icon="star-outline"
        title={t('flightTune.link')}
        subtitle={t('flightTune.summary')}
        onPress={() => onOpen('FlightTune')}
      />
    </>
  );
}
