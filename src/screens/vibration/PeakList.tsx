import { sortBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { DividedRow } from '../../components/lists/DividedRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { NamedPeak } from '../../domain/blackbox/vibration/peakNames';
import { formatQuantity } from '../../i18n/formatQuantity';
import { getPeakName } from '../../i18n/verdictText';
import { spacing } from '../../theme/tokens';

const MAX_PEAK_COUNT = 10;

interface PeakListProps {
  /** Largest first. */
  readonly peaks: readonly NamedPeak[];
  /** Shown beside the control that opens the list. */
  readonly children: ReactNode;
}

/** The chart's peaks as text, which also serves screen readers. */
export function PeakList({ peaks, children }: PeakListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedPeaks = sortBy(peaks.slice(0, MAX_PEAK_COUNT), ['frequencyHz']);

  return (
    <>
      <Row>
        <View style={styles.fill}>{children}</View>
        {listedPeaks.length > 0 && (
          <Button
            variant="text"
            aria-expanded={isExpanded}
            label={t('vibration.peaks.count', { count: listedPeaks.length })}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            style={styles.toggle}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {isExpanded && listedPeaks.map((peak) => <PeakRow key={peak.frequencyHz} peak={peak} />)}
    </>
  );
}

function PeakRow({ peak }: { readonly peak: NamedPeak }) {
  const { t } = useTranslation();
  const [line] = peak.lines;
  const frequency = Math.round(peak.frequencyHz);
  const trueFrequency = Math.round(line?.trueFrequencyHz ?? 0);
  const raw = formatQuantity(peak.amplitudeDps, 1);
  const filtered = formatQuantity(peak.filteredAmplitudeDps ?? 0, 1);

  return (
    <DividedRow>
      <Row>
        <View style={styles.fill}>
          <Text variant="bodyStrong">{getPeakName(peak)}</Text>
          <Text variant="caption" color="textSecondary">
            {line?.isAlias
              ? t('vibration.peaks.aliasFrequency', { frequency, trueFrequency })
              : t('vibration.peaks.frequency', { frequency })}
          </Text>
        </View>
        <Text>
          {peak.filteredAmplitudeDps === null
            ? t('vibration.peaks.amplitude', { amplitude: raw })
            : t('vibration.peaks.amplitudes', { raw, filtered })}
        </Text>
      </Row>
    </DividedRow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toggle: {
    gap: 0,
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
