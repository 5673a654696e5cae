import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { formatFlightDuration, getFlightTitle } from '../../i18n/flightText';
import { Row } from '../Stack';
import { Text } from '../Text';

interface FlightHeadingProps {
  readonly log: StoredLog;
  /** Follows the duration. */
  readonly detail?: string;
  /** Chips that lead to other views. */
  readonly children?: ReactNode;
}

export function FlightHeading({ log, detail, children }: FlightHeadingProps) {
  return (
    <Row isWrapping>
      <View style={styles.texts}>
        <Text role="heading" variant="label">
          {getFlightTitle(log)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {compact([formatFlightDuration(log.durationMs), detail]).join(' · ')}
        </Text>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flexGrow: 1, flexShrink: 1 } });
