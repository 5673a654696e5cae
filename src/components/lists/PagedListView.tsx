import type { ReactElement } from 'react';
import type { ListRenderItem } from 'react-native';
import { describeError } from '../../i18n/describeError';
import type { PagedList } from '../../state/useStoredData';
import { ErrorState, LoadingState } from '../StateViews';
import { ScreenList } from './ScreenList';

interface PagedListViewProps<Item> {
  readonly list: PagedList<Item>;
  readonly loadingMessage: string;
  readonly header?: ReactElement;
  readonly emptyState: ReactElement;
  readonly renderItem: ListRenderItem<Item>;
}

/** A `ScreenList` that loads page by page, with its loading, empty and error states. */
export function PagedListView<Item extends { readonly id: string }>({
  list: { items, failure, loadMore, retry },
  loadingMessage,
  header,
  emptyState,
  renderItem,
}: PagedListViewProps<Item>) {
  if (failure) return <ErrorState message={describeError(failure.error)} onRetry={retry} />;
  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? emptyState : <LoadingState message={loadingMessage} />}
      onEndReached={loadMore}
    />
  );
}
