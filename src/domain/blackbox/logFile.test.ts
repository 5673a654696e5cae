import { concatBytes } from '@noble/hashes/utils.js';

import { createLogBytes, openLog, openLogs, skipYield } from '../../../test/support/flightLogs';
import { openLogFile } from './logFile';
import { computeLogIdentity } from './logIdentity';

const firstLog = createLogBytes({ headspeed: () => 1800 });
const secondLog = createLogBytes({ headspeed: () => 1800 }, { startTimeUs: 90_000_000 });

test('finds each log of a file', async () => {
  const logs = await openLogs(concatBytes(firstLog, secondLog));

  expect(logs.map(({ fileRange }) => fileRange.start)).toEqual([0, firstLog.length]);
});

test('skips frames whose header has been erased', async () => {
  const logs = await openLogs(concatBytes(firstLog.subarray(4096), secondLog));

  expect(logs.map(({ fileRange }) => fileRange.start)).toEqual([firstLog.length - 4096]);
});

test('refuses a large file that is no log after one read', async () => {
  const readRange = jest.fn(async (_offset, length) => new Uint8Array(length).fill(0x48));

  const opening = openLogFile({ sizeBytes: 200_000_000, readRange }, skipYield);

  await expect(opening).rejects.toMatchObject({ code: 'notALog' });
  expect(readRange).toHaveBeenCalledTimes(1);
});

test('refuses an empty file', async () => {
  await expect(openLogs(new Uint8Array())).rejects.toMatchObject({ code: 'notALog' });
});

test('refuses a file over 256 MB without reading it', async () => {
  const opening = openLogFile({ sizeBytes: 256 * 2 ** 20 + 1, readRange: jest.fn() }, skipYield);

  await expect(opening).rejects.toMatchObject({ code: 'logTooLarge' });
});

test('refuses a log whose header is cut off', async () => {
  await expect(openLogs(firstLog.subarray(0, 150))).rejects.toMatchObject({
    code: 'logUnreadable',
  });
});

test('gives logs with equal headers different identities', async () => {
  const firstIdentity = await computeLogIdentity(await openLog(firstLog));

  expect(await computeLogIdentity(await openLog(secondLog))).not.toBe(firstIdentity);
});

test('reads no start time from a controller whose clock was not set', async () => {
  const headerLines = { 'Log start datetime': '0000-01-01T00:00:00.000+00:00' };

  const { header } = await openLog(createLogBytes({}, { headerLines }));

  expect(header.startTimeMs).toBeNull();
});
