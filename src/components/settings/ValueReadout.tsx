import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { UnconfirmedValuesContext } from './settingsPageContext';

interface ValueReadoutProps {
  readonly label: string;
  readonly valueText: string;
  /** Shown as old → new. */
  readonly oldValueText?: string;
  /** Beside a label, the old value goes above the new, so that the label keeps its width. */
  readonly isInHeading?: boolean;
  /** Opens typed entry. */
  readonly onPress?: () => void;
}

/** A setting's value, dimmed until the controller has confirmed the page's cached values. */
export function ValueReadout({
  label,
  valueText,
  oldValueText,
  isInHeading = true,
  onPress,
}: ValueReadoutProps) {
  const { t } = useTranslation();
  const isUnconfirmed = use(UnconfirmedValuesContext);
  const isBesideLabel = !useIsCompact() && isInHeading;
  const style = [styles.readout, isBesideLabel ? styles.stacked : styles.inline];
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

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={t('settingsPage.row.edit', { label })}
      aria-valuetext={valueText}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  stacked: { alignItems: 'flex-end' },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
  },
});
