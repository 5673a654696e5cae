import { concatBytes } from '@noble/hashes/utils.js';

import { createLogBytes } from '../../../../test/support/flightLogs';
import { createCachedSource } from './cachedSource';
import { findPreviousLog, type FlashLog } from './logFinder';

const CHUNK_BYTES = 512;

const createLog = (durationS: number, startTimeUs = 5_000_000) =>
  createLogBytes({ headspeed: (timeS) => 1800 + timeS }, { durationS, startTimeUs });

async function listLogs(...parts: Uint8Array[]) {
  const image = concatBytes(...parts);
  let readByteCount = 0;
  const flash = createCachedSource(image.length, async (offset) => {
    readByteCount += CHUNK_BYTES;
    return image.subarray(offset, offset + CHUNK_BYTES);
  });
  const logs: FlashLog[] = [];
  let log = await findPreviousLog(flash, image.length);
  for (; log; log = await findPreviousLog(flash, log.flashRange.start)) logs.push(log);
  return { logs, readByteCount, starts: logs.map(({ flashRange }) => flashRange.start) };
}

test('lists logs newest first, with their durations', async () => {
  const { logs } = await listLogs(createLog(60), createLog(3), createLog(200));

  expect(logs.map(({ durationMs }) => Math.round(durationMs / 1000))).toEqual([200, 3, 60]);
});

test('reads a small part of a long log', async () => {
  const { readByteCount } = await listLogs(createLog(300));

  expect(readByteCount).toBeLessThan(20_000);
});

test('finds a log of a few frames', async () => {
  const olderLog = createLog(20);

  expect((await listLogs(olderLog, createLog(0.03))).starts).toEqual([olderLog.length, 0]);
});

test('finds the start of a log that was paused for most of its time', async () => {
  const olderLog = createLog(30, 9_000_000);
  const longLog = createLog(200);
  const pausedLog = concatBytes(longLog.subarray(0, 20_000), longLog.subarray(-20_000));

  expect((await listLogs(olderLog, pausedLog)).starts).toEqual([olderLog.length, 0]);
});

test('skips the oldest log when an erase has taken its header', async () => {
  const headerlessLog = createLog(100).subarray(131_072);

  const { starts, readByteCount } = await listLogs(headerlessLog, createLog(20));

  expect(starts).toEqual([headerlessLog.length]);
  expect(readByteCount).toBeLessThan(40_000);
});

test('skips a log whose header is cut off', async () => {
  expect((await listLogs(createLog(20), createLog(20).subarray(0, 150))).starts).toEqual([0]);
});

test('keeps the identity of a log that an erase has moved', async () => {
  const before = await listLogs(createLog(20, 9_000_000), createLog(10));
  const after = await listLogs(createLog(10));

  expect(after.logs[0].identity).toBe(before.logs[0].identity);
});

test('finds no log in an empty flash', async () => {
  expect((await listLogs()).logs).toEqual([]);
});
