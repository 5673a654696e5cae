import { countBytes } from '../../src/domain/blackbox/byteRanges';
import { getFlightData } from '../../src/state/logs/flightData';
import { getLogTransfers } from '../../src/state/logs/logTransfers';
import { refreshValues } from '../../src/state/controller/refreshValues';
import { connectWorkspace } from '../../src/state/session/workspace';
import { connectWithFlash, createShortLog, FLASH_READ_ID, joinLogs } from './logFixtures';

const SELECT_BANK_ID = 210;
const olderBytes = createShortLog(5, 10);
const logBytes = createShortLog(6, 40);

async function downloadHalfOfLog(simulatorOptions = {}) {
  const model = await connectWithFlash(joinLogs(olderBytes, logBytes), simulatorOptions);
  const [log] = await model.searchLogs();
  model.startDownload(log);
  await model.waitForProgress(0.3);
  return { ...model, log };
}

async function expectWholeLog({ waitForDownloadEnd, readLogFile, getState, log }) {
  await waitForDownloadEnd();
  expect(getState().downloadFailure).toBeNull();
  expect(Buffer.from(await readLogFile(log)).equals(logBytes)).toBe(true);
}

test('a whole download equals the log on the flash', async () => {
  await expectWholeLog(await downloadHalfOfLog());
});

test('the first download gives a verdict from less than half of the log', async () => {
  const model = await connectWithFlash(null);
  const [log] = await model.searchLogs();

  model.startDownload(log, 'overview');
  await model.waitForDownloadEnd();

  const data = getFlightData(model.openModel, log.id);
  const { spectra, isReadyForVerdict } = await model.runUntilSettled(data.loadVibration());
  expect(isReadyForVerdict).toBe(true);
  expect(spectra[0].segmentCount).toBeGreaterThanOrEqual(20);
  expect(countBytes(data.log.downloadedRanges)).toBeLessThan(log.sizeBytes / 2);
});

test('a lost reply does not end the download', async () => {
  const model = await downloadHalfOfLog();

  model.simulator.injectFault({ kind: 'lostReply' }, FLASH_READ_ID);

  await expectWholeLog(model);
});

test('continues by itself after a drop', async () => {
  const model = await downloadHalfOfLog();

  model.simulator.dropConnection();

  await expectWholeLog(model);
});

test('continues at the new address after a flight has moved the log', async () => {
  const model = await downloadHalfOfLog();

  await model.flyAndLand(joinLogs(logBytes, createShortLog(7, 5)));

  await expectWholeLog(model);
});

test('keeps its bytes and says so when a flight has erased the log', async () => {
  const model = await downloadHalfOfLog();

  await model.flyAndLand(createShortLog(7, 60));
  await model.waitForDownloadEnd();

  const { logs, downloadFailure } = model.getState();
  expect(downloadFailure.error.code).toBe('logNotOnController');
  expect(logs.find(({ id }) => id === model.log.id).downloadedRanges).not.toEqual([]);
});

test('a new session resumes from the stored ranges', async () => {
  const model = await downloadHalfOfLog();
  await model.runUntilSettled(
    connectWorkspace(model.app, { kind: 'device', deviceId: model.deviceId }),
  );
  const [log] = await model.searchLogs();

  model.startDownload(log);
  await model.waitForProgress(0);

  expect(model.getState().download.progress.fraction).toBeGreaterThanOrEqual(0.3);
  await expectWholeLog(model);
});

test('Cancel stops the reads and lets the screen sleep', async () => {
  const { openModel, clock, simulator, phone } = await downloadHalfOfLog();

  getLogTransfers(openModel).cancelDownload();
  await clock.advanceBy(500);
  simulator.clearLogs();
  await clock.advanceBy(5000);

  expect(simulator.listRequests(FLASH_READ_ID)).toEqual([]);
  expect(phone.awakeRequestCount).toBe(0);
});

test('a page reads its values within a second during a download', async () => {
  const { openModel, clock, runUntilSettled } = await downloadHalfOfLog({ linkType: 'crsfFast' });
  const startTimeMs = clock.getTimeMs();

  await runUntilSettled(refreshValues(openModel, [{ key: 'roll_p_gain', bank: 0 }]));

  expect(clock.getTimeMs() - startTimeMs).toBeLessThan(1000);
});

test.each([true, false])(
  'scenario 2: a drop on a viewed bank during a download returns to bank 1, with isTransmitterOn=%s',
  async (isTransmitterOn) => {
    const model = await downloadHalfOfLog({ linkType: 'crsfFast', isTransmitterOn });
    const { openModel, simulator, runUntilSettled } = model;
    simulator.injectFault({ kind: 'dropAfterReply' }, SELECT_BANK_ID);

    const viewing = runUntilSettled(refreshValues(openModel, [{ key: 'roll_p_gain', bank: 3 }]));
    await expect(viewing).rejects.toMatchObject({ code: 'disconnected' });
    await expectWholeLog(model);

    expect(simulator.getActiveBanks()).toEqual({ pid: 0, rate: 0 });
    expect(simulator.isArmingBlocked()).toBe(false);
  },
);
