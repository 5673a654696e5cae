import { eraseControllerLogs } from '../../src/state/logs/logActions';
import { connectWithFlash, createShortLog, FLASH_READ_ID, joinLogs } from './logFixtures';

const [first, second, third] = [
  createShortLog(5, 10),
  createShortLog(6, 20),
  createShortLog(7, 30),
];

function describeLogs(logs) {
  return logs.map(({ flightNumber, durationMs }) => [flightNumber, Math.round(durationMs / 1000)]);
}

test('lists the flights newest first, numbered from the oldest', async () => {
  const { searchLogs } = await connectWithFlash(joinLogs(first, second, third));

  expect(describeLogs(await searchLogs())).toEqual([
    [3, 30],
    [2, 20],
    [1, 10],
  ]);
});

test('keeps the number of a flight that a rolling erase has moved', async () => {
  const { searchLogs, flyAndLand } = await connectWithFlash(joinLogs(first, second));
  await searchLogs();

  await flyAndLand(joinLogs(second, third));

  expect(describeLogs(await searchLogs())).toEqual([
    [3, 30],
    [2, 20],
  ]);
});

test('does not read the flights that are older than a known one', async () => {
  const { searchLogs, flyAndLand, simulator } = await connectWithFlash(joinLogs(first, second));
  await searchLogs();
  await flyAndLand(joinLogs(first, second, third));
  simulator.clearLogs();

  const logs = await searchLogs();

  const addresses = simulator
    .listRequests(FLASH_READ_ID)
    .map(({ msp }) => Buffer.from(msp.payload).readUInt32LE());
  expect(logs).toHaveLength(3);
  expect(Math.min(...addresses)).toBeGreaterThan(first.length / 2);
});

test('an erase empties the flash and keeps only the downloaded flights', async () => {
  const model = await connectWithFlash(joinLogs(first, second));
  const [, olderLog] = await model.searchLogs();
  model.startDownload(olderLog);
  await model.waitForDownloadEnd();

  await model.runUntilSettled(eraseControllerLogs(model.openModel));

  expect(describeLogs(await model.searchLogs())).toEqual([[1, 10]]);
  expect(model.getState().flashSummary.usedBytes).toBe(0);
});
