import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SettingLabel } from '../../components/settings/SettingLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { HOME_SECTIONS } from '../home/homeTiles';
import type { SearchResult } from './searchEntries';

interface ResultRowProps {
  readonly result: SearchResult;
  /** True when a setting opens its help instead of its page. */
  readonly opensHelp: boolean;
  readonly onOpen: (result: SearchResult) => void;
}

export const ResultRow = memo(function ResultRow({ result, opensHelp, onOpen }: ResultRowProps) {
  const styles = useStyles();
  const onPress = () => onOpen(result);
  if (result.kind === 'tile') {
    return <ListRow icon={result.tile.icon} title={result.tile.getTitle()} onPress={onPress} />;
  }

  const { label, term } = result.text;
  const pageTile = HOME_SECTIONS.flatMap(({ tiles }) => tiles).find(
    ({ pageId }) => pageId === result.pageId,
  );
  return (
    <Touchable
      aria-label={`${label} (${term})`}
      aria-valuetext={result.location}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={pageTile?.icon ?? 'tune'} color="textSecondary" />
      <View style={styles.texts}>
        <SettingLabel label={label} term={term} />
        <Text variant="captionStrong" color="textSecondary">
          {result.location}
        </Text>
      </View>
      <Icon name={opensHelp ? 'help-circle-outline' : 'chevron-right'} />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
