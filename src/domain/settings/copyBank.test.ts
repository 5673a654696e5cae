import { omit } from 'es-toolkit';
import { getDefaultValues } from './catalog';
import { listBankDefs, listPageIds, planBankCopy } from './copyBank';

const pidDefs = listBankDefs('12.9', 'pids');
const banks = { sourceBank: 0, targetBank: 2 };
const values = { ...getDefaultValues('12.9'), 'roll_p_gain@0': 65, 'roll_expo@0': 5 };

test('a PID bank holds the PIDs, the governor and rescue', () => {
  expect(listPageIds(pidDefs)).toEqual(['pids', 'governor', 'rescue']);
});

test('a copy changes only the differing values of its own kind of bank, in the target', () => {
  expect(planBankCopy(values, pidDefs, banks)).toEqual([
    { key: 'roll_p_gain', bank: 2, oldValue: 50, newValue: 65 },
  ]);
});

test('a value that has not been read is not copied', () => {
  expect(planBankCopy(omit(values, ['roll_p_gain@0']), pidDefs, banks)).toEqual([]);
});
