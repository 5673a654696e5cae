import { StyleSheet } from 'react-native';
import { Text } from '../Text';

interface SettingLabelProps {
  readonly label: string;
  /** The firmware's name for the setting. */
  readonly term: string;
  readonly bankLabel?: string | null;
}

/** "Effect (firmware term)". */
export function SettingLabel({ label, term, bankLabel }: SettingLabelProps) {
  return (
    <Text variant="label" style={styles.label}>
      {label}{' '}
      <Text variant="caption" color="textSecondary">
        {bankLabel ? `(${term}) · ${bankLabel}` : `(${term})`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
