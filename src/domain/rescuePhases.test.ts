import { listRescuePhases } from './rescuePhases';
import { getDefaultValues } from './settings/catalog';

const DEFAULTS = getDefaultValues('12.9');

test('the defaults pull up at 7.8° for 0.3 s, climb at 5.4° for 1 s and hover at 4.2°', () => {
  const [pullUp, climb, hover] = listRescuePhases(DEFAULTS, 0);

  expect(pullUp).toMatchObject({ degrees: expect.closeTo(7.8), durationS: expect.closeTo(0.3) });
  expect(climb).toMatchObject({ degrees: expect.closeTo(5.4), durationS: expect.closeTo(1) });
  expect(hover).toMatchObject({ degrees: expect.closeTo(4.2), startS: expect.closeTo(1.3) });
});

test('altitude hold climbs with at most the maximum collective', () => {
  const values = { ...DEFAULTS, 'rescue_mode@0': 2, 'rescue_max_collective@0': 750 };

  expect(listRescuePhases(values, 0)[1].degrees).toBeCloseTo(9);
});

test('an unread bank has no phases', () => {
  expect(listRescuePhases({}, 0)).toEqual([]);
});
