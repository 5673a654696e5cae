import { listLineVertices } from './lineVertices';

function listValues(...ranges: [number, number][]) {
  const points = ranges.map(([minimum, maximum], timeMs) => ({ timeMs, minimum, maximum }));
  return listLineVertices(points, 0.25).map(([, value]) => value);
}

test('a falling trace never turns upward', () => {
  expect(listValues([9, 9], [6, 8], [3, 5])).toEqual([9, 9, 8, 6, 5, 3]);
});

test('a dip within one point stays in the line', () => {
  expect(listValues([9, 9], [2, 9], [9, 9])).toContain(2);
});
