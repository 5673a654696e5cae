import { useTranslation } from 'react-i18next';
import { getErrorDegrees, type GaugeReading } from '../../domain/bench/calibration';
import { formatDegrees } from '../../i18n/formatDegrees';
import { Card } from '../Card';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

const COLUMNS = [
  { id: 'commanded', align: 'left', getDegrees: (row: GaugeReading) => row.commandedDegrees },
  { id: 'measured', align: 'center', getDegrees: (row: GaugeReading) => row.measuredDegrees },
  { id: 'error', align: 'right', getDegrees: getErrorDegrees },
] as const;

export function ReadingTable({ readings }: { readonly readings: readonly GaugeReading[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row align="flex-start">
        {COLUMNS.map(({ id, align, getDegrees }) => (
          <Stack key={id} accessible isFlexible>
            <Text variant="caption" color="textSecondary" align={align}>
              {t(`bench.calibration.columns.${id}`)}
            </Text>
            {readings.map((reading) => (
              <Text key={reading.commandedDegrees} variant="value" align={align}>
                {formatDegrees(getDegrees(reading))}
              </Text>
            ))}
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
