import { isHeadSpeedGoverned, mirrorCurve } from './governor';

test.each([
  ['12.8', true],
  ['12.9', false],
])('gov_mode=2 on %s governs the head speed: %s', (apiVersion, expected) => {
  expect(isHeadSpeedGoverned({ 'feature.GOVERNOR': 1, gov_mode: 2 }, apiVersion)).toBe(expected);
});

test('no mode governs while the governor feature is off', () => {
  expect(isHeadSpeedGoverned({ 'feature.GOVERNOR': 0, gov_mode: 3 }, '12.9')).toBe(false);
});

test.each([
  [1, [1, 2, 3, 2, 1]],
  [4, [5, 4, 3, 4, 5]],
])('mirrorCurve copies the half with sourceIndex=%i', (sourceIndex, expected) => {
  expect(mirrorCurve([1, 2, 3, 4, 5], sourceIndex)).toEqual(expected);
});
