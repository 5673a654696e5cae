import { once } from 'es-toolkit';
import { createSearchIndex, searchTargets } from '../../domain/search/searchIndex';
import { selectRow } from '../../domain/search/selectRow';
import { getSettingText } from '../../i18n/settingText';
import {
  listSearchEntries,
  type SearchResult,
  type SearchScope,
  type SearchTarget,
} from './searchEntries';

export interface SearchResults {
  /** The best `MAX_RESULT_COUNT` matches. */
  readonly results: readonly SearchResult[];
  readonly matchCount: number;
}

const MAX_RESULT_COUNT = 30;

function resolveResult(target: SearchTarget, query: string): SearchResult {
  if (target.kind === 'tile' || target.rows.length === 1) return target;
  const key = selectRow(target.rows, query)?.key ?? target.key;
  return key === target.key ? target : { ...target, key, text: getSettingText(key) };
}

/** Returns a function that answers queries. It builds its index on the first one with text. */
export function createSearch(scope: SearchScope): (query: string) => SearchResults {
  const getIndex = once(() => createSearchIndex(listSearchEntries(scope)));

  return (query) => {
    const targets = query.trim() === '' ? [] : searchTargets(getIndex(), query);
    return {
      results: targets.slice(0, MAX_RESULT_COUNT).map((target) => resolveResult(target, query)),
      matchCount: targets.length,
    };
  };
}
