import { useCallback, useEffect, useRef, useState } from 'react';
import type { PageRange } from '../storage/database';

const PAGE_SIZE = 30;

interface QueryState<Data> {
  /** The last result. It stays on screen while a newer one loads. */
  readonly data?: Data;
  readonly failure?: { readonly error: unknown };
}

/** Runs `load` when it or `revision` changes. `load` must be memoised. */
export function useStoredData<Data>(load: () => Promise<Data>, revision: number | string) {
  const [state, setState] = useState<QueryState<Data>>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (data) => isCurrent && setState({ data }),
      (error: unknown) => isCurrent && setState({ failure: { error } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, revision, retryCount]);

  return { ...state, retry: () => setRetryCount((count) => count + 1) };
}

export interface PagedList<Item> {
  /** Undefined until the first page has loaded. */
  readonly items: readonly Item[] | undefined;
  readonly failure: { readonly error: unknown } | undefined;
  readonly loadMore: () => void;
  readonly retry: () => void;
}

/** Loads a list page by page. A new `revision` reloads the pages that are on screen. */
export function usePagedList<Item>(
  loadPage: (page: PageRange) => Promise<Item[]>,
  revision: number | string,
): PagedList<Item> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const loaded = useRef<{ revision: number | string; items: readonly Item[] }>(null);

  const loadItems = useCallback(async () => {
    const keptItems = loaded.current?.revision === revision ? loaded.current.items : [];
    const offset = keptItems.length;
    const items = [...keptItems, ...(await loadPage({ offset, limit: limit - offset }))];
    loaded.current = { revision, items };
    return items;
  }, [loadPage, limit, revision]);
  const { data: items, failure, retry } = useStoredData(loadItems, revision);

  function loadMore() {
    if (items?.length === limit) setLimit(limit + PAGE_SIZE);
  }
  return { items, failure, loadMore, retry };
}
