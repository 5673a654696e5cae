import { groupBy } from 'es-toolkit';
import { API_VERSIONS } from '../../domain/apiVersion';
import { getCatalog } from '../../domain/settings/catalog';
import { getSettingLocation } from '../../domain/settings/pages/settingLocation';
import { getSettingText } from '../../i18n/settingText';
import { search as searchTexts } from '../../i18n/en/search';
import type { HomeTile } from '../home/homeTiles';
import { createSearch } from './createSearch';
import type { SearchScope } from './searchEntries';

const DEFAULT_SCOPE: SearchScope = {
  apiVersion: '12.9',
  values: {},
  rateBank: 0,
  tiles: [],
  hiddenPageIds: [],
};

function createTestSearch(scope: Partial<SearchScope> = {}) {
  const { findResults } = createSearch({ ...DEFAULT_SCOPE, ...scope });
  return (query: string) =>
    findResults(query).results.map((result) =>
      result.kind === 'tile' ? result.tile.id : result.key,
    );
}

const findKeys = createTestSearch();

describe.each(API_VERSIONS)('on API %s', (apiVersion) => {
  const findVersionKeys = createTestSearch({ apiVersion });
  const keys = [...getCatalog(apiVersion).keys()];

  test('every setting is found by its label', () => {
    const missedKeys = keys.filter(
      (key) => !findVersionKeys(getSettingText(key).label).includes(key),
    );

    expect(missedKeys).toEqual([]);
  });

  test('every setting is found by its CLI name', () => {
    const missedKeys = keys.filter((key) => !findVersionKeys(key).includes(key));

    expect(missedKeys).toEqual([]);
  });

  test('every setting, or its table column, is found by its firmware term', () => {
    const keysByTerm = groupBy(keys, (key) => getSettingText(key).term);
    const getColumn = (key: string) => getSettingLocation(key).row.key;

    const missedKeys = Object.entries(keysByTerm).flatMap(([term, termKeys]) => {
      const foundColumns = findVersionKeys(term).map(getColumn);
      return termKeys.filter((key) => !foundColumns.includes(getColumn(key)));
    });

    expect(missedKeys).toEqual([]);
  });
});

test.each(['I-term relax', 'iterm relax', 'I TERM RELAX', 'i-term rleax', 'wind up relief'])(
  '"%s" finds the roll wind-up relief first',
  (query) => {
    expect(findKeys(query)[0]).toBe('iterm_relax_cutoff[0]');
  },
);

test('an alias finds its setting first', () => {
  expect(findKeys('head speed')[0]).toBe('gov_headspeed');
});

test('a page title finds the settings of that page', () => {
  expect(findKeys('board orientation')).toContain('acc_trim_roll');
});

test('a page ranks above its settings', () => {
  const tile = { id: 'page.rescue', getTitle: () => 'Rescue' } as HomeTile;

  expect(createTestSearch({ tiles: [tile] })('rescue')[0]).toBe('page.rescue');
});

test('the name of an option finds its setting', () => {
  expect(findKeys('nitro')).toEqual(['gov_mode']);
});

test('the term of another rates type finds the curve value', () => {
  expect(findKeys('max rate')[0]).toBe('roll_srate');
});

test('a table column is one result', () => {
  expect(findKeys('servo resting position')).toEqual(['servo.1.mid']);
});

test('a row number selects that row of the column', () => {
  expect(findKeys('servo 3 centre')).toEqual(['servo.3.mid']);
});

test('a port that the board lacks is not offered', () => {
  const values = { 'serial.2.function_mask': 64, 'serial.20.function_mask': 1 };

  expect(createTestSearch({ values })('serial port function')[0]).toBe('serial.2.function_mask');
});

test('a setting that the version lacks is hidden', () => {
  expect(createTestSearch({ apiVersion: '12.8' })('gov_idle_throttle')).toEqual([]);
});

test('the settings of a hidden page are hidden', () => {
  expect(createTestSearch({ hiddenPageIds: ['adjustments'] })('adjustment step')).toEqual([]);
});

test('without a model, a setting of an old version is found too', () => {
  expect(createTestSearch({ apiVersion: null })('error rotation')[0]).toBe('error_rotation');
});

test('every example query has a result', () => {
  const queries = Object.values(searchTexts.examples).flatMap((examples) => examples.queries);

  expect(queries.filter((query) => findKeys(query).length === 0)).toEqual([]);
});

test('a query during the preparation of the index finds each setting once', async () => {
  const search = createSearch(DEFAULT_SCOPE);
  const expectedResults = createSearch(DEFAULT_SCOPE).findResults('r');

  const preparation = search.prepareIndex(() => Promise.resolve());
  const results = search.findResults('r');
  await preparation;

  expect(results).toEqual(expectedResults);
});
