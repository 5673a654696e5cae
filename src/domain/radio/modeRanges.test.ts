import { getDefaultValues } from '../settings/catalog';
import { diffValues } from '../settings/settingValues';
import { isPulseInRange } from './channelRange';
import { findModeProblem, modeTable, planModeSwitch } from './modeRanges';

const ARM = 0;
const RESCUE = 53;
const HIGH_ON_AUX_1 = { ...modeTable.emptyRow, range_start: 40, range_end: 125 };

function createValues(...rows) {
  const rowValues = rows.map((row, index) => modeTable.createValues(index, row));
  return Object.assign({}, getDefaultValues('12.9'), ...rowValues);
}

test('a range includes its start and excludes its end', () => {
  const range = { start: 40, end: 100 };

  expect([1699, 1700, 1999, 2000].map((pulseUs) => isPulseInRange(pulseUs, range))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

describe('planModeSwitch', () => {
  test('uses the first free row', () => {
    const plan = planModeSwitch(createValues(HIGH_ON_AUX_1), RESCUE, {
      auxChannel: 2,
      position: 'middle',
    });

    expect(plan).toEqual({
      'aux.1.mode_id': 53,
      'aux.1.aux_channel': 2,
      'aux.1.range_start': -40,
      'aux.1.range_end': 40,
      'aux.1.logic': 0,
      'aux.1.linked_mode_id': 0,
    });
  });

  test("frees the mode's other rows", () => {
    const values = createValues(HIGH_ON_AUX_1, HIGH_ON_AUX_1);

    const plan = planModeSwitch(values, ARM, { auxChannel: 0, position: 'high' });

    expect(diffValues(values, plan).map(({ key, newValue }) => [key, newValue])).toEqual([
      ['aux.1.range_start', 0],
      ['aux.1.range_end', 0],
    ]);
  });

  test('plans nothing for rows that have not been read', () => {
    expect(planModeSwitch({}, ARM, { auxChannel: 0, position: 'high' })).toBeNull();
  });
});

test.each([
  ['armAlwaysOn', { mode_id: ARM, range_start: -120, range_end: 120 }],
  ['emptyRange', { mode_id: RESCUE, range_start: 40, range_end: 40 }],
  ['rescueOverlapsArm', { mode_id: RESCUE, range_start: 0, range_end: 60 }],
  ['linkedArm', { mode_id: ARM, linked_mode_id: RESCUE }],
  [null, { mode_id: RESCUE, range_start: -40, range_end: 40 }],
])('the problem is %s for %j', (expectedProblem, cells) => {
  const row = { ...modeTable.emptyRow, ...cells };

  expect(findModeProblem(createValues(HIGH_ON_AUX_1, row), row)).toBe(expectedProblem);
});
