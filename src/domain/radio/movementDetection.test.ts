import { detectMovement } from './movementDetection';

function findMovedIndex(...samples: number[][]) {
  return samples.reduce(detectMovement, null).movedIndex;
}

test('ignores jitter, even across the boundary of a position', () => {
  expect(findMovedIndex([1298, 1500], [1303, 1497])).toBeNull();
});

test('finds one click of a three-way switch', () => {
  expect(findMovedIndex([988, 988], [988, 1500])).toBe(1);
});

test('finds a knob that turns slowly', () => {
  expect(findMovedIndex([1500], [1580], [1660], [1740])).toBe(0);
});

test('prefers the latest movement', () => {
  expect(findMovedIndex([988, 988], [2012, 988], [2012, 1500])).toBe(1);
});

test('prefers the larger of two simultaneous movements', () => {
  expect(findMovedIndex([988, 988], [1500, 2012])).toBe(1);
});
