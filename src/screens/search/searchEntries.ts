import { compact, difference, groupBy, uniq } from 'es-toolkit';
import { API_VERSIONS, type ApiVersion } from '../../domain/apiVersion';
import { RATES_TYPES } from '../../domain/rates/rateProfile';
import type { SearchEntry } from '../../domain/search/searchIndex';
import type { SearchRow } from '../../domain/search/selectRow';
import { splitWords } from '../../domain/search/words';
import { getCatalog } from '../../domain/settings/catalog';
import { parseTableKey } from '../../domain/settings/pages/keyPattern';
import { getPageLayout, PAGE_IDS, type GroupId } from '../../domain/settings/pages/pageLayouts';
import { getSettingLocation } from '../../domain/settings/pages/settingLocation';
import type { PageId, SettingDef } from '../../domain/settings/settingDef';
import {
  formatAddressId,
  type SettingKey,
  type SettingValues,
} from '../../domain/settings/settingValues';
import type { SettingText } from '../../i18n/en/settings/settingTexts';
import { i18n } from '../../i18n/i18n';
import { getRowName } from '../../i18n/rowNames';
import {
  dependsOnRatesType,
  getGroupTitle,
  getPageTitle,
  getSettingText,
} from '../../i18n/settingText';
import { getOptionLabel } from '../../i18n/settingValueText';
import type { HomeTile } from '../home/homeTiles';

interface TileResult {
  readonly kind: 'tile';
  readonly tile: HomeTile;
}

export interface SettingResult {
  readonly kind: 'setting';
  readonly key: SettingKey;
  readonly text: SettingText;
  readonly pageId: PageId;
  /** The titles of the page and the group. */
  readonly location: string;
}

export type SearchResult = TileResult | SettingResult;

/** A table column is one target: it holds the result of its first row, and all its `rows`. */
export type SearchTarget = TileResult | (SettingResult & { readonly rows: readonly SearchRow[] });

export interface SearchScope {
  /** Null without a model: the settings of all versions are then found. */
  readonly apiVersion: ApiVersion | null;
  readonly values: SettingValues;
  /** The rate bank whose rates type names the curve values. */
  readonly rateBank: number;
  /** The pages and tools that can be opened. */
  readonly tiles: readonly HomeTile[];
  /** The pages that need newer firmware. */
  readonly hiddenPageIds: readonly PageId[];
}

function listDefs(apiVersion: ApiVersion | null): SettingDef[] {
  const catalogs = (apiVersion ? [apiVersion] : API_VERSIONS).map(getCatalog);
  return [...new Map(catalogs.flatMap((catalog) => [...catalog])).values()];
}

/** Once a table has been read, a row without a value is a servo or port that the board lacks. */
function omitAbsentRows(defs: readonly SettingDef[], values: SettingValues): readonly SettingDef[] {
  const readDefs = defs.filter(({ key }) => key in values);
  return readDefs.length > 0 ? readDefs : defs;
}

/** Pilots know a curve value by its name in any rates type, whichever one their model uses. */
function listRatesTypeNames(key: SettingKey): string[] {
  if (!dependsOnRatesType(key)) return [];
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

/** A key spells its row differently from the label: `serial.2` is UART 3. */
function listRowKeywords({ key, nameWords }: SearchRow): string[] {
  return compact([parseTableKey(key)?.rowId, ...nameWords]);
}

function formatLocation(pageId: PageId, groupId: GroupId): string {
  const page = getPageTitle(pageId);
  const group = getGroupTitle(groupId);
  return group === page ? page : i18n.t('search.location', { page, group });
}

/** `defs` are the settings of one layout row. */
function createSettingEntries(
  defs: readonly SettingDef[],
  location: string,
  { values, rateBank }: SearchScope,
): SearchEntry<SearchTarget>[] {
  const [def] = defs;
  if (!def) return [];

  const { key } = def;
  const { pageId, row } = getSettingLocation(key);
  const text = getSettingText(key, values, rateBank);
  const rows = defs.map((rowDef) => createRow(rowDef, row.key !== key));

  return [
    {
      target: { kind: 'setting', key, text, pageId, location, rows },
      names: compact([text.label, text.term, text.alias, row.key, ...listRatesTypeNames(key)]),
      keywords: [
        location,
        ...uniq(rows.flatMap(listRowKeywords)),
        ...def.options.map(({ value }) => getOptionLabel(def, value)),
      ],
    },
  ];
}

function createTileEntry(tile: HomeTile): SearchEntry<SearchTarget> {
  return {
    target: { kind: 'tile', tile },
    names: [tile.getTitle()],
    keywords: compact([tile.getKeywords?.()]),
  };
}

/** Yields the pages and tools, then the settings in page order. */
export function* generateSearchEntries(scope: SearchScope): Generator<SearchEntry<SearchTarget>> {
  yield* scope.tiles.map(createTileEntry);

  const defsByRowKey = groupBy(
    listDefs(scope.apiVersion),
    ({ key }) => getSettingLocation(key).row.key,
  );
  for (const pageId of difference(PAGE_IDS, scope.hiddenPageIds)) {
    for (const group of getPageLayout(pageId)) {
      const location = formatLocation(pageId, group.id);
      for (const row of group.rows) {
        const defs = omitAbsentRows(defsByRowKey[row.key] ?? [], scope.values);
        yield* createSettingEntries(defs, location, scope);
      }
    }
  }
}
