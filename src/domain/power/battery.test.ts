import { getDefaultValues } from '../settings/catalog';
import { getActivePack, hasAscendingLevels } from './battery';

test('2.2 has one pack', () => {
  const values = { ...getDefaultValues('12.8'), bat_capacity: 2200, battery_cell_count: 6 };

  expect(getActivePack(values)).toEqual({
    cellCount: 6,
    capacityMah: 2200,
    cellVoltages: { min: 3.3, warning: 3.5, full: 4.1, max: 4.3 },
  });
});

test('2.3 takes the capacity from the selected profile', () => {
  const values = { ...getDefaultValues('12.9'), bat_profile: 2, 'bat_capacity[2]': 4500 };

  expect(getActivePack(values).capacityMah).toBe(4500);
});

test('a warning voltage below the empty voltage is out of order', () => {
  expect(hasAscendingLevels({ min: 3.6, warning: 3.5, full: 4.1, max: 4.3 })).toBe(false);
});
