import { getRecordingChanges } from './recordingSettings';

const usableValues = { blackbox_mode: 2, blackbox_rate_denom: 2, blackbox_log_gyro_raw: 1 };

test('changes nothing when the next log will be usable', () => {
  expect(getRecordingChanges(usableValues, 1990)).toEqual([]);
});

test.each([
  ['blackbox_rate_denom', 8, 2],
  ['blackbox_mode', 1, 2],
  ['blackbox_log_gyro_raw', 0, 1],
])('changes %s from %d to %d', (key, oldValue, newValue) => {
  const changes = getRecordingChanges({ ...usableValues, [key]: oldValue }, 1990);

  expect(changes).toEqual([{ key, bank: null, oldValue, newValue }]);
});
