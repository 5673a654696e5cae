import { groupBy, uniq } from 'es-toolkit';
import { API_VERSIONS, isApiVersionAtLeast, type ApiVersion } from '../../domain/apiVersion';
import { RATES_TYPES } from '../../domain/rates/rateProfile';
import type { SearchEntry } from '../../domain/search/searchIndex';
import type { SearchRow } from '../../domain/search/selectRow';
import { splitWords } from '../../domain/search/words';
import { getCatalog } from '../../domain/settings/catalog';
import { parseTableKey } from '../../domain/settings/pages/keyPattern';
import { getPageLayout, PAGE_IDS, type GroupId } from '../../domain/settings/pages/pageLayouts';
import { getSettingLocation } from '../../domain/settings/pages/settingLocation';
import type { PageId, SettingDef } from '../../domain/settings/settingDef';
import { formatAddressId, type SettingValues } from '../../domain/settings/settingValues';
import { getRowName } from '../../i18n/rowNames';
import { getGroupTitle, getPageTitle, getSettingText } from '../../i18n/settingText';
import { getOptionLabel } from '../../i18n/settingValueText';

export type SearchTarget =
  | { readonly kind: 'page'; readonly pageId: PageId }
  | {
      readonly kind: 'setting';
      readonly pageId: PageId;
      readonly groupId: GroupId;
      /** One row, or all rows of a table column. */
      readonly rows: readonly SearchRow[];
    };

export interface SearchScope {
  /** Null without a model: the settings of all versions are then found. */
  readonly apiVersion: ApiVersion | null;
  readonly values: SettingValues;
  /** The rate bank whose rates type names the curve values. */
  readonly rateBank: number;
}

function listDefs(apiVersion: ApiVersion | null): SettingDef[] {
  const catalogs = (apiVersion ? [apiVersion] : API_VERSIONS).map(getCatalog);
  return [...new Map(catalogs.flatMap((catalog) => [...catalog])).values()];
}

function isPageAvailable(pageId: PageId, apiVersion: ApiVersion | null): boolean {
  return pageId !== 'adjustments' || !apiVersion || isApiVersionAtLeast(apiVersion, '12.9');
}

/** Once a table has been read, a row without a value is a servo or port that the board lacks. */
function omitAbsentRows(defs: readonly SettingDef[], values: SettingValues): readonly SettingDef[] {
  const readDefs = defs.filter(({ key }) => key in values);
  return readDefs.length > 0 ? readDefs : defs;
}

/** Pilots know a curve value by its name in any rates type, whichever one their model uses. */
function listRatesTypeNames({ key, bankKind }: SettingDef): string[] {
  if (bankKind !== 'rate') return [];
  const ratesTypeId = formatAddressId({ key: 'rates_type', bank: 0 });
  return RATES_TYPES.flatMap((_typeName, ratesType) => {
    const { label, term } = getSettingText(key, { [ratesTypeId]: ratesType }, 0);
    return [label, term];
  });
}

function createRow({ key }: SettingDef, isTableColumn: boolean): SearchRow {
  const tableKey = isTableColumn ? parseTableKey(key) : undefined;
  return { key, nameWords: tableKey ? splitWords(getRowName(tableKey)) : [] };
}

/** `defs` are the settings of one layout row. */
function createSettingEntries(
  defs: readonly SettingDef[],
  { values, rateBank }: SearchScope,
): SearchEntry<SearchTarget>[] {
  const [def] = defs;
  if (!def) return [];

  const { pageId, groupId, row } = getSettingLocation(def.key);
  const { label, term } = getSettingText(def.key, values, rateBank);
  const rows = defs.map((rowDef) => createRow(rowDef, row.key !== def.key));
  const keywords = [
    getPageTitle(pageId),
    getGroupTitle(groupId),
    ...uniq(rows.flatMap(({ key, nameWords }) => [parseTableKey(key)?.rowId ?? '', ...nameWords])),
    ...def.options.map(({ value }) => getOptionLabel(def, value)),
    ...listRatesTypeNames(def),
  ];
  return [
    { target: { kind: 'setting', pageId, groupId, rows }, names: [label, term, row.key], keywords },
  ];
}

/** Returns the pages, then their settings in page order. */
export function listSearchEntries(scope: SearchScope): SearchEntry<SearchTarget>[] {
  const pageIds = PAGE_IDS.filter((pageId) => isPageAvailable(pageId, scope.apiVersion));
  const defsByRowKey = groupBy(
    listDefs(scope.apiVersion),
    ({ key }) => getSettingLocation(key).row.key,
  );

  const pageEntries = pageIds.map((pageId): SearchEntry<SearchTarget> => ({
    target: { kind: 'page', pageId },
    names: [getPageTitle(pageId)],
    keywords: [],
  }));
  const settingEntries = pageIds
    .flatMap(getPageLayout)
    .flatMap((group) => group.rows)
    .map((row) => omitAbsentRows(defsByRowKey[row.key] ?? [], scope.values))
    .flatMap((defs) => createSettingEntries(defs, scope));
  return [...pageEntries, ...settingEntries];
}
