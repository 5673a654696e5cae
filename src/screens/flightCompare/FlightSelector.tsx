import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dot } from '../../components/Dot';
import { Icon } from '../../components/Icon';
import { PickerSheet } from '../../components/settings/PickerSheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { describeFlightNote, formatFlightDuration, getFlightTitle } from '../../i18n/flightText';
import { useLogState } from '../../state/logs/logStore';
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
  const notes = useLogState((state) => state.notes);
  const label = t(`flightCompare.choose.${side}`);
  const describeLog = ({ id, durationMs }: StoredLog) =>
    compact([formatFlightDuration(durationMs), describeFlightNote(notes[id])]).join(' · ');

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
          {describeLog(log)}
        </Text>
      </Touchable>
      <PickerSheet
        isVisible={isOpen}
        title={label}
        options={logs.map((option) => ({
          value: option.id,
          label: getFlightTitle(option),
          description: describeLog(option),
        }))}
        value={log.id}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flex: 1, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card },
  title: { flex: 1 },
}));
