import { getUpVector, solveAlignment } from './solveAlignment';

const UNROTATED = { roll: 0, pitch: 0, yaw: 0 };
const UPRIGHT = { sensed: [0, 0, 1], actual: 'up' } as const;

test.each([
  ['left', [0, 1, 0], 90],
  ['rear', [-1, 0, 0], 180],
  ['right', [0, -1, 0], 270],
] as const)('a lowered nose sensed as the %s side turns the alignment', (_, sensed, yaw) => {
  const alignment = solveAlignment(UNROTATED, [UPRIGHT, { sensed, actual: 'forward' }]);

  expect(alignment).toEqual({ roll: 0, pitch: 0, yaw });
});

test('adds the correction to the alignment that the controller already has', () => {
  const directions = [UPRIGHT, { sensed: [0, 1, 0], actual: 'forward' }] as const;

  expect(solveAlignment({ ...UNROTATED, yaw: 180 }, directions).yaw).toBe(270);
});

test('an upright model sensed as inverted gives roll 180', () => {
  const sensed = getUpVector({ roll: 178, pitch: 2 });

  expect(solveAlignment(UNROTATED, [{ sensed, actual: 'up' }]).roll).toBe(180);
});
