import { useTranslation } from 'react-i18next';
import type { GaugeReading } from '../../domain/bench/calibration';
import { formatDegrees } from '../../i18n/formatDegrees';
import { Card } from '../Card';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

const COLUMNS = ['commanded', 'measured'] as const;

/** Many gauges show no sign, so a reading typed without one gets no plus sign. */
function formatCell(reading: GaugeReading, column: (typeof COLUMNS)[number]): string {
  if (column === 'commanded') return formatDegrees(reading.commandedDegrees);
  return formatDegrees(reading.measuredDegrees).replace('+', '');
}

export function ReadingTable({ readings }: { readonly readings: readonly GaugeReading[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row align="flex-start">
        {COLUMNS.map((column) => (
          <Stack key={column} accessible isFlexible align="center">
            <Text variant="caption" color="textSecondary">
              {t(`bench.calibration.columns.${column}`)}
            </Text>
            {readings.map((reading) => (
              <Text key={reading.commandedDegrees} variant="value">
                {formatCell(reading, column)}
              </Text>
            ))}
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
