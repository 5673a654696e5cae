import { computeDraggedValue, widenRange } from './sliderRange';

const drag = { range: { min: 1000, max: 3000 }, step: 1, startValue: 1957, savedValue: 1843 };

test('a range widens to include a value beyond it', () => {
  expect(widenRange({ min: 0, max: 200 }, 450)).toEqual({ min: 0, max: 450 });
});

test('a drag on a wide range gives round values', () => {
  expect(computeDraggedValue({ ...drag, fraction: 0.1 })).toBe(2160);
});

test('a drag back to its start gives the start value', () => {
  expect(computeDraggedValue({ ...drag, fraction: 0.001 })).toBe(1957);
});

test('a drag to the old-position mark gives the saved value', () => {
  expect(computeDraggedValue({ ...drag, fraction: -0.058 })).toBe(1843);
});

test('a drag stops at the end of the range', () => {
  expect(computeDraggedValue({ ...drag, fraction: 2 })).toBe(3000);
});
