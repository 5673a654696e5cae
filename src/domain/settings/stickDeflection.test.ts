import { computeStickDeflection } from './stickDeflection';

const VALUES = { rc_center: 1520, rc_deflection: 500, deadband: 20, yaw_deadband: 100 };

test.each([
  ['roll', 1535, 0],
  ['roll', 1780, 0.5],
  ['pitch', 1260, 0.5],
  ['yaw', 1720, 0.25],
  ['collective', 1770, 0.5],
  ['collective', 2100, 1],
] as const)('the %s stick at %i µs has the deflection %p', (axis, pulseUs, expectedDeflection) => {
  expect(computeStickDeflection(VALUES, axis, pulseUs)).toBe(expectedDeflection);
});

test('there is no deflection before the stick travel has been read', () => {
  expect(computeStickDeflection({}, 'roll', 2000)).toBeUndefined();
});
