import { getMissingRanges, mergeRanges } from './byteRanges';

const toRanges = (...pairs: number[][]) => pairs.map(([start, end]) => ({ start, end }));

test('merges ranges that overlap or touch', () => {
  const merged = mergeRanges(toRanges([50, 60], [0, 10], [10, 30], [15, 20]));

  expect(merged).toEqual(toRanges([0, 30], [50, 60]));
});

test('lists the parts of a range that are missing', () => {
  const missing = getMissingRanges({ start: 5, end: 70 }, toRanges([0, 30], [50, 60], [80, 90]));

  expect(missing).toEqual(toRanges([30, 50], [60, 70]));
});
