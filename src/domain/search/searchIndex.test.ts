import { createSearchIndex, searchTargets } from './searchIndex';

const index = createSearchIndex([
  { target: 'spoolup', names: ['Spool-up time'], keywords: ['Governor'] },
  { target: 'mode', names: ['Governor mode'], keywords: [] },
  { target: 'pitchFeedforward', names: ['Pitch feedforward'], keywords: [] },
  { target: 'feedforward', names: ['Feedforward'], keywords: [] },
  { target: 'model', names: ['Model name'], keywords: [] },
]);

test('a word matches while it is being typed', () => {
  expect(searchTargets(index, 'spo')).toEqual(['spoolup']);
});

test('every word must match, in any order', () => {
  expect(searchTargets(index, 'mode governor')).toEqual(['mode']);
});

test('a name ranks above a keyword', () => {
  expect(searchTargets(index, 'governor')).toEqual(['mode', 'spoolup']);
});

test('a whole name ranks above a name that contains it', () => {
  expect(searchTargets(index, 'feedforward')).toEqual(['feedforward', 'pitchFeedforward']);
});

test.each([
  ['SPOOLUP', 'spoolup'],
  ['spool_up', 'spoolup'],
  ['feed forward', 'feedforward'],
])('case, spaces and punctuation are ignored in "%s"', (query, expectedTarget) => {
  expect(searchTargets(index, query)[0]).toBe(expectedTarget);
});

test.each([
  ['a missing letter', 'govenor'],
  ['an extra letter', 'governnor'],
  ['a wrong letter', 'governer'],
  ['two swapped letters', 'govrenor'],
])('a word with %s matches', (_typo, query) => {
  expect(searchTargets(index, query)[0]).toBe('mode');
});

test('a word with two typos does not match', () => {
  expect(searchTargets(index, 'guvernur')).toEqual([]);
});

test('a correctly spelled word is not taken for a typo', () => {
  expect(searchTargets(index, 'model')).toEqual(['model']);
});

test.each(['', '  ', '.*[(', '🚁'])('the query "%s" has no words and no results', (query) => {
  expect(searchTargets(index, query)).toEqual([]);
});
