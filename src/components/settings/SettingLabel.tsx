import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';

interface SettingLabelProps {
  readonly label: string;
  /** The firmware's name for the setting. */
  readonly term: string;
  readonly bankLabel?: string | null;
  /** Always puts the term on its own line, so that the height does not depend on the width. */
  readonly isStacked?: boolean;
}

/** "Effect (firmware term)". A term that does not fit moves to the next line as a whole. */
export const SettingLabel = memo(function SettingLabel({
  label,
  term,
  bankLabel,
  isStacked,
}: SettingLabelProps) {
  return (
    <View style={[styles.container, !isStacked && styles.inline]}>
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
  container: { flexShrink: 1 },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  text: { maxWidth: '100%' },
});
