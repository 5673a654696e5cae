import { once } from 'es-toolkit';
import { createSearchIndex, searchTargets } from '../../domain/search/searchIndex';
import { selectRow } from '../../domain/search/selectRow';
import type { PageId } from '../../domain/settings/settingDef';
import type { SettingKey } from '../../domain/settings/settingValues';
import type { SettingText } from '../../i18n/en/settings/settingTexts';
import { i18n } from '../../i18n/i18n';
import { getGroupTitle, getPageTitle, getSettingText } from '../../i18n/settingText';
import type { HomeTile } from '../home/homeTiles';
import { listSearchEntries, type SearchScope, type SearchTarget } from './searchEntries';

export interface SettingResult {
  readonly kind: 'setting';
  readonly pageId: PageId;
  /** The titles of the page and the group. */
  readonly location: string;
  readonly key: SettingKey;
  readonly text: SettingText;
}

export type SearchResult = SettingResult | { readonly kind: 'tile'; readonly tile: HomeTile };

export interface SearchResults {
  /** The best `MAX_RESULT_COUNT` matches. */
  readonly results: readonly SearchResult[];
  readonly matchCount: number;
}

const MAX_RESULT_COUNT = 30;

function createResults(target: SearchTarget, query: string, scope: SearchScope): SearchResult[] {
  if (target.kind === 'tile') return [target];
  const { pageId, groupId, rows } = target;
  const key = selectRow(rows, query)?.key;
  if (key === undefined) return [];

  const page = getPageTitle(pageId);
  const group = getGroupTitle(groupId);
  const location = group === page ? page : i18n.t('search.location', { page, group });
  const text = getSettingText(key, scope.values, scope.rateBank);
  return [{ kind: 'setting', pageId, location, key, text }];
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
