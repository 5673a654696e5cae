import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { UnconfirmedValuesContext } from './settingsPageContext';

interface ValueReadoutProps {
  readonly label: string;
  readonly valueText: string;
  /** Shown as old → new. */
  readonly oldValueText?: string;
  /** Opens typed entry. */
  readonly onPress?: () => void;
}

/** A setting's value, dimmed until the controller has confirmed the page's cached values. */
export function ValueReadout({ label, valueText, oldValueText, onPress }: ValueReadoutProps) {
  const { t } = useTranslation();
  const isUnconfirmed = use(UnconfirmedValuesContext);
  const content = (
    <>
      {oldValueText !== undefined && (
        <Text variant="caption" color="textSecondary">
          {oldValueText} →
        </Text>
      )}
      <Text variant="value" color={isUnconfirmed ? 'textSecondary' : 'text'}>
        {valueText}
      </Text>
    </>
  );

  if (!onPress) return <View style={styles.readout}>{content}</View>;
  return (
    <Touchable
      aria-label={t('settingsPage.row.edit', { label })}
      aria-valuetext={valueText}
      onPress={onPress}
      style={styles.readout}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
});
