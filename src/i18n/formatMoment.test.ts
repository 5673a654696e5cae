import { formatDay, formatMoment } from './formatMoment';

const NOW_MS = new Date(2027, 0, 10, 0, 5).getTime();

test.each([
  [new Date(2027, 0, 10, 0, 0), 'today'],
  [new Date(2027, 0, 9, 23, 59), 'yesterday'],
  [new Date(2027, 0, 4, 12, 0), '4 Jan'],
  [new Date(2026, 11, 24, 12, 0), '24 Dec 2026'],
])('formatDay names %s as "%s"', (date, expectedText) => {
  expect(formatDay(date.getTime(), NOW_MS)).toBe(expectedText);
});

test('formatMoment adds the 24-hour time', () => {
  expect(formatMoment(new Date(2027, 0, 9, 14, 5).getTime(), NOW_MS)).toBe('yesterday at 14:05');
});
