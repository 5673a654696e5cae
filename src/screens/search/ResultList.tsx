import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { screenContentStyle } from '../../components/Screen';
import { EmptyState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import type { SearchResults } from './createSearch';
import { ResultRow } from './ResultRow';
import type { SearchResult } from './searchEntries';

/** Each keystroke replaces the rows, so few are mounted beyond those above the keyboard. */
const INITIAL_ROW_COUNT = 7;
const WINDOW_SCREEN_COUNT = 2;

interface ResultListProps extends SearchResults {
  readonly query: string;
  readonly hasModel: boolean;
  readonly onOpen: (result: SearchResult) => void;
}

export const ResultList = memo(function ResultList({
  results,
  matchCount,
  query,
  hasModel,
  onOpen,
}: ResultListProps) {
  const { t } = useTranslation();
  const summary =
    matchCount > results.length
      ? t('search.bestMatches', { shownCount: results.length, matchCount })
      : t('search.matchCount', { count: matchCount });

  return (
    <FlatList
      data={results}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      keyExtractor={(result) => (result.kind === 'tile' ? result.tile.id : result.key)}
      renderItem={({ item }) => <ResultRow result={item} opensHelp={!hasModel} onOpen={onOpen} />}
      ListHeaderComponent={
        matchCount === 0 ? null : (
          <Text aria-live="polite" variant="captionStrong" color="textSecondary">
            {summary}
          </Text>
        )
      }
      ListEmptyComponent={
        <EmptyState
          icon="text-search"
          title={t('search.noMatches.title', { query })}
          message={t(hasModel ? 'search.noMatches.messageWithModel' : 'search.noMatches.message')}
        />
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
});

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
