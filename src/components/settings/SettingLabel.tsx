import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

interface SettingLabelProps {
  readonly label: string;
  /** The firmware's name for the setting. */
  readonly term: string;
  readonly bankLabel?: string | null;
}

/** "Effect (firmware term)". A term that does not fit moves to the next line as a whole. */
export const SettingLabel = memo(function SettingLabel({
  label,
  term,
  bankLabel,
}: SettingLabelProps) {
  return (
    <View style={styles.container}>
      <Text variant="label" style={styles.text}>
        {label}{' '}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.text}>
        ({term}){bankLabel && ` · ${bankLabel}`}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  text: { maxWidth: '100%' },
});
