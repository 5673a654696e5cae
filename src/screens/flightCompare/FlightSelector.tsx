import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dot } from '../../components/Dot';
import { FlightPicker } from '../../components/flights/FlightPicker';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { describeFlightNote, formatFlightDuration, getFlightTitle } from '../../i18n/flightText';
import { useFlightNote } from '../../state/logs/flightNotes';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { type Side, SIDE_LINES } from './flightPair';

interface FlightSelectorProps {
  readonly side: Side;
  readonly log: StoredLog;
  readonly logs: readonly StoredLog[];
  readonly onChange: (logId: string) => void;
}

export function FlightSelector({ side, log, logs, onChange }: FlightSelectorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const note = useFlightNote(log.id);
  const label = t(`flightCompare.choose.${side}`);

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={getFlightTitle(log)}
        style={styles.card}
        onPress={() => setIsOpen(true)}
      >
        <Row gap="xs">
          <Dot color={SIDE_LINES[side].color} />
          <Text variant="captionStrong" color="textSecondary">
            {t(`flightCompare.${side}`)}
          </Text>
        </Row>
        <Row gap="xs">
          <Text variant="value" style={styles.title}>
            {getFlightTitle(log)}
          </Text>
          <Icon name="chevron-down" />
        </Row>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {compact([formatFlightDuration(log.durationMs), describeFlightNote(note)]).join(' · ')}
        </Text>
      </Touchable>
      {isOpen && (
        <FlightPicker
          title={label}
          logs={logs}
          logId={log.id}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card },
  title: { flex: 1 },
}));
