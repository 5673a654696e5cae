import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, type TextVariant } from '../theme/tokens';
import { useIsCompact } from '../theme/useIsCompact';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A longer title needs the width of the back label. */
const MAX_TITLE_LENGTH_WITH_BACK_LABEL = 15;
/** A longer tab title would wrap at the large size. */
const MAX_TAB_TITLE_LENGTH = 11;
const MAX_COMPACT_TAB_TITLE_LENGTH = 7;

export interface ScreenHeaderProps {
  readonly title: string;
  /** `tab` is the large title of a tab's first screen, without a back button. */
  readonly variant?: 'inner' | 'tab';
  /** The name of the parent screen. */
  readonly backLabel?: string;
  /** Replaces `navigation.goBack`. */
  readonly onBack?: () => void;
  /** The connection indicator. */
  readonly indicator?: ReactNode;
  /** Icon buttons after Search. */
  readonly actions?: ReactNode;
  readonly hasSearch?: boolean;
}

function getTabTitleVariant({ length }: string, isCrowded: boolean): TextVariant {
  if (length > MAX_TAB_TITLE_LENGTH) return isCrowded ? 'section' : 'title';
  return isCrowded && length > MAX_COMPACT_TAB_TITLE_LENGTH ? 'title' : 'tabTitle';
}

export function ScreenHeader({
  title,
  variant = 'inner',
  backLabel,
  onBack,
  indicator,
  actions,
  hasSearch = true,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isTitleLong = title.length > MAX_TITLE_LENGTH_WITH_BACK_LABEL;
  const buttons = (
    <>
      {hasSearch && (
        <IconButton
          icon="magnify"
          label={t('common.search')}
          onPress={() => navigation.navigate('Search')}
        />
      )}
      {actions}
    </>
  );

  if (variant === 'tab') {
    return (
      <View style={[styles.header, styles.tabHeader]}>
        <Text
          role="heading"
          variant={getTabTitleVariant(title, isCompact && Boolean(indicator))}
          numberOfLines={2}
          style={styles.tabTitle}
        >
          {title}
        </Text>
        {indicator}
        {buttons}
      </View>
    );
  }
  return (
    <View style={styles.header}>
      <BackButton label={isCompact || isTitleLong ? undefined : backLabel} onPress={onBack} />
      {indicator}
      <Text
        role="heading"
        variant={isCompact || isTitleLong ? 'section' : 'title'}
        align="right"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {buttons}
    </View>
  );
}

function BackButton({
  label,
  onPress,
}: {
  readonly label?: string;
  readonly onPress?: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('common.back')}
      onPress={onPress ?? (() => navigation.goBack())}
      style={styles.back}
    >
      <Icon name="chevron-left" size={28} />
      {label !== undefined && <Text variant="label">{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  tabHeader: { paddingLeft: spacing.lg, paddingTop: spacing.md },
  tabTitle: { flex: 1 },
  title: { flex: 1, marginRight: spacing.sm },
  back: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
});
