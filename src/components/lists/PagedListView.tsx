import type { ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { describeError } from '../../i18n/describeError';
import type { PagedList } from '../../state/useStoredData';
import { screenContentStyle } from '../Screen';
import { ErrorState, LoadingState } from '../StateViews';

/** The default of 21 keeps over a hundred rows mounted, and each reload renders them all. */
const WINDOW_SCREEN_COUNT = 5;

interface PagedListViewProps<Item> {
  readonly list: PagedList<Item>;
  readonly loadingMessage: string;
  readonly header?: ReactElement;
  readonly emptyState: ReactElement;
  readonly renderItem: ListRenderItem<Item>;
}

/** The body of a screen: a virtualised list with its loading, empty and error states. */
export function PagedListView<Item extends { readonly id: string }>({
  list: { items, failure, loadMore, retry },
  loadingMessage,
  header,
  emptyState,
  renderItem,
}: PagedListViewProps<Item>) {
  if (failure) return <ErrorState message={describeError(failure.error)} onRetry={retry} />;
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? emptyState : <LoadingState message={loadingMessage} />}
      windowSize={WINDOW_SCREEN_COUNT}
      onEndReached={loadMore}
    />
  );
}
