import { StyleSheet } from 'react-native';
import { Text } from '../Text';

interface SettingLabelProps {
  readonly label: string;
  /** The firmware's name for the setting. */
  readonly term: string;
  readonly bankLabel?: string | null;
}

/** A longer term can be wider than a narrow card, so it must be able to wrap. */
const MAX_UNBROKEN_LENGTH = 24;

function preventWrapping(text: string): string {
  return text.length > MAX_UNBROKEN_LENGTH ? text : text.replaceAll(' ', '\u00a0');
}

/** "Effect (firmware term)". */
export function SettingLabel({ label, term, bankLabel }: SettingLabelProps) {
  return (
    <Text variant="label" style={styles.label}>
      {label}{' '}
      <Text variant="caption" color="textSecondary">
        ({preventWrapping(term)}){bankLabel && ` · ${preventWrapping(bankLabel)}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
