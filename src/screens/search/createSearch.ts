import { once } from 'es-toolkit';
import type { YieldIfDue } from '../../domain/timeSlicer';
import {
  createSearchIndex,
  searchTargets,
  type SearchEntry,
} from '../../domain/search/searchIndex';
import { selectRow } from '../../domain/search/selectRow';
import { getSettingText } from '../../i18n/settingText';
import {
  generateSearchEntries,
  type SearchResult,
  type SearchScope,
  type SearchTarget,
} from './searchEntries';

export interface SearchResults {
  /** The best `MAX_RESULT_COUNT` matches. */
  readonly results: readonly SearchResult[];
  readonly matchCount: number;
}

interface Search {
  /** Builds the index in short steps, so that the first keystroke need not wait for it. */
  readonly prepareIndex: (yieldIfDue: YieldIfDue) => Promise<void>;
  readonly findResults: (query: string) => SearchResults;
}

const MAX_RESULT_COUNT = 30;

function resolveResult(target: SearchTarget, query: string): SearchResult {
  if (target.kind === 'tile' || target.rows.length === 1) return target;
  const key = selectRow(target.rows, query)?.key ?? target.key;
  return key === target.key ? target : { ...target, key, text: getSettingText(key) };
}

/** The first query with text completes whatever `prepareIndex` has not done by then. */
export function createSearch(scope: SearchScope): Search {
  const entries: SearchEntry<SearchTarget>[] = [];
  const remainingEntries = generateSearchEntries(scope);
  const getIndex = once(() => createSearchIndex([...entries, ...remainingEntries]));

  async function prepareIndex(yieldIfDue: YieldIfDue): Promise<void> {
    for (const entry of remainingEntries) {
      entries.push(entry);
      await yieldIfDue();
    }
    getIndex();
  }

  function findResults(query: string): SearchResults {
    const targets = query.trim() === '' ? [] : searchTargets(getIndex(), query);
    return {
      results: targets.slice(0, MAX_RESULT_COUNT).map((target) => resolveResult(target, query)),
      matchCount: targets.length,
    };
  }

  return { prepareIndex, findResults };
}
