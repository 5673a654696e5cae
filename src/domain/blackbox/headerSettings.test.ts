import { readFileSync } from 'node:fs';

import { openLog } from '../../../test/support/flightLogs';
import { getDefaultValues } from '../settings/catalog';
import { findClosestBanks, getHeaderSettings, getHeaderTune } from './headerSettings';

const context = { apiVersion: '12.9', banks: { pid: 1, rate: 2 } } as const;

async function readHeader() {
  return (await openLog(readFileSync('test/fixtures/blackbox/hover.bbl'))).header;
}

test('addresses the settings of a header to the given banks', async () => {
  expect(getHeaderSettings(await readHeader(), context)).toMatchObject({
    'pitch_d_gain@1': 40,
    'yaw_ccw_stop_gain@1': 80,
    'yaw_rc_rate@2': 80,
    'gyro_rpm_notch_q_yaw[1]': 40,
    'feature.RPM_FILTER': 0,
    'mixer_input.SC.min': -1250,
  });
});

test('leaves out settings that the API version lacks', async () => {
  expect(Object.keys(getHeaderSettings(await readHeader(), context))).not.toContain(
    'yaw_master_gain@1',
  );
});

test('leaves motor and travel setup out of a tune', async () => {
  const keys = Object.keys(getHeaderTune(await readHeader(), context));

  expect(keys.filter((key) => /motor|throttle|mixer|GOVERNOR/.test(key))).toEqual([]);
});

test('finds the banks that match the header', async () => {
  const header = await readHeader();
  const defaults = getDefaultValues('12.9');
  const values = { ...defaults, 'roll_p_gain@0': 1, 'roll_expo@0': 1, 'roll_expo@1': 1 };

  const banks = findClosestBanks(header, values, '12.9', { pid: 6, rate: 6 });

  expect(banks).toEqual({ pid: 1, rate: 2 });
});
