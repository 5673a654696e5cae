import { once } from 'es-toolkit';
import { createSearchIndex, searchTargets } from '../../domain/search/searchIndex';
import { selectRow } from '../../domain/search/selectRow';
import type { GroupId } from '../../domain/settings/pages/pageLayouts';
import type { PageId } from '../../domain/settings/settingDef';
import type { SettingKey } from '../../domain/settings/settingValues';
import type { SettingText } from '../../i18n/en/settings/settingTexts';
import { getSettingText } from '../../i18n/settingText';
import { listSearchEntries, type SearchScope, type SearchTarget } from './searchEntries';

export interface SettingResult {
  readonly kind: 'setting';
  readonly pageId: PageId;
  readonly groupId: GroupId;
  readonly key: SettingKey;
  readonly text: SettingText;
}

export type SearchResult = SettingResult | { readonly kind: 'page'; readonly pageId: PageId };

export interface SearchResults {
  /** The best `MAX_RESULT_COUNT` matches. */
  readonly results: readonly SearchResult[];
  readonly matchCount: number;
}

const MAX_RESULT_COUNT = 30;

function createResults(target: SearchTarget, query: string, scope: SearchScope): SearchResult[] {
  if (target.kind === 'page') return [target];
  const { rows, ...location } = target;
  const key = selectRow(rows, query)?.key;
  if (key === undefined) return [];
  return [{ ...location, key, text: getSettingText(key, scope.values, scope.rateBank) }];
}

/** Returns a function that answers queries. It builds its index on the first one with text. */
export function createSearch(scope: SearchScope): (query: string) => SearchResults {
  const getIndex = once(() => createSearchIndex(listSearchEntries(scope)));

  return (query) => {
    const targets = query.trim() === '' ? [] : searchTargets(getIndex(), query);
    return {
      results: targets
        .slice(0, MAX_RESULT_COUNT)
        .flatMap((target) => createResults(target, query, scope)),
      matchCount: targets.length,
    };
  };
}
