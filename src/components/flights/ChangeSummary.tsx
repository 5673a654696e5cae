import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { formatAddressId, type SettingChange } from '../../domain/settings/settingValues';
import { describeChange } from '../../i18n/describeChange';
import { Row } from '../Stack';
import { Text } from '../Text';
import { useChangeContext } from './useChangeContext';

/** The first row of a toolbar: it keeps in view what its button writes, at any scroll position. */
export function ChangeSummary({ changes }: { readonly changes: readonly SettingChange[] }) {
  const context = useChangeContext();
  if (changes.length === 0) return null;

  return (
    <View accessible aria-live="polite" style={styles.summary}>
      {changes.map((change) => {
        const { label, bankLabel, oldText, newText } = describeChange(change, context);
        return (
          <Row key={formatAddressId(change)} align="baseline">
            <Text variant="captionStrong" style={styles.label}>
              {compact([label, bankLabel]).join(' · ')}
            </Text>
            <Text variant="caption" color="textSecondary">
              {oldText} → <Text variant="bodyStrong">{newText}</Text>
            </Text>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { width: '100%' },
  label: { flex: 1 },
});
