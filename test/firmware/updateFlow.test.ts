import { getWriteLock } from '../../src/state/session/sessionState';
import { closeWorkspace, connectWorkspace } from '../../src/state/session/workspace';
import { getFirmwareUpdate } from '../../src/state/firmware/firmwareUpdate';
import {
  connectForUpdate,
  createFirmwareFile,
  createUnchangedResult,
  isTransferRunning,
  NEW_VERSION,
  OLD_VERSION,
} from './firmwareFixtures';

const UPDATED = { outcome: 'updated', version: NEW_VERSION };

describe.each(['wifi', 'bluetooth'] as const)('over %s', (route) => {
  test.each(['receiver', 'dongle', 'simInterface'])('updates a %s', async (role) => {
    const { update, runUpdate, board } = await connectForUpdate(route, { role });
    update.confirmTransmitterOff(role === 'simInterface');

    const { result } = await runUpdate();

    expect(result).toEqual(UPDATED);
    expect(board.firmwareVersion).toBe(NEW_VERSION);
  });

  test('updates a board whose controller is silent', async () => {
    const { app, simulator, deviceId, runUntilSettled } = await connectForUpdate(route);
    simulator.controller.isSilent = true;
    await runUntilSettled(connectWorkspace(app, { kind: 'board', deviceId }));
    const update = getFirmwareUpdate(app, app.workspaceStore.getState().session);
    await update.chooseFile(async () => createFirmwareFile());

    await runUntilSettled(update.startUpdate());

    expect(update.store.getState().result).toEqual(UPDATED);
  });

  test('unlocks the session again afterwards', async () => {
    const { runUpdate, session, clock } = await connectForUpdate(route);

    await runUpdate();
    await clock.advanceBy(5000);

    expect(getWriteLock(session.store.getState())).toBeNull();
    expect(session.store.getState().device.firmwareVersion).toBe(NEW_VERSION);
  });

  test('keeps the previous firmware when the board rejects the image', async () => {
    const { runUpdate, updater, board } = await connectForUpdate(route);
    updater.rejectsImage = true;

    const { result } = await runUpdate();

    expect(result).toEqual(createUnchangedResult('firmwareRejected'));
    expect(board.firmwareVersion).toBe(OLD_VERSION);
  });

  test('keeps the previous firmware when the board goes out of range midway', async () => {
    const { startUpdateUntil, finishUpdate, simulator, board } = await connectForUpdate(route);
    await startUpdateUntil(isTransferRunning);

    simulator.setInRange(false);

    expect((await finishUpdate()).result).toEqual(createUnchangedResult('firmwareInterrupted'));
    expect(board.firmwareVersion).toBe(OLD_VERSION);
  });

  test('installs nothing when the transmitter is switched on midway', async () => {
    const { startUpdateUntil, finishUpdate, simulator, updater } = await connectForUpdate(route);
    await startUpdateUntil(isTransferRunning);

    simulator.setTransmitterOn(true);

    expect((await finishUpdate()).result).toEqual(createUnchangedResult('firmwareTransmitterOn'));
    expect(updater.installedImage).toBeNull();
  });

  test('installs nothing when it is cancelled midway', async () => {
    const { startUpdateUntil, finishUpdate, update, updater } = await connectForUpdate(route);
    await startUpdateUntil(isTransferRunning);

    update.cancelUpdate();

    expect((await finishUpdate()).result).toEqual(createUnchangedResult('firmwareCancelled'));
    expect(updater.installedImage).toBeNull();
    expect(updater.isTransferActive()).toBe(false);
  });

  test('sends nothing to the controller, even with a backup running', async () => {
    const options = { waitsForBackup: false, linkType: 'crsfStandard' };
    const { startUpdateUntil, simulator, clock, getState } = await connectForUpdate(route, options);
    await startUpdateUntil(({ stage }) => stage === 'uploading' || stage === 'pushing');
    simulator.clearLogs();

    await clock.advanceUntil(() => getState().progress.stage === 'confirming');

    expect(simulator.listRequests((request) => request.msp)).toEqual([]);
  });

  test('keeps the screen awake until it ends', async () => {
    const { startUpdateUntil, finishUpdate, phone } = await connectForUpdate(route);

    await startUpdateUntil(isTransferRunning);
    const requestCountMidway = phone.awakeRequestCount;
    await finishUpdate();

    expect([requestCountMidway, phone.awakeRequestCount]).toEqual([1, 0]);
  });

  test('waits for the WiFi and then starts by itself', async () => {
    const { startUpdateUntil, finishUpdate, board, clock } = await connectForUpdate(route);
    board.wifiMode = 'off';
    await startUpdateUntil(({ stage }) => stage === 'waitingForWifi');
    await clock.advanceBy(120_000);
    const versionWhileWaiting = board.firmwareVersion;

    board.wifiMode = 'accessPoint';

    expect((await finishUpdate()).result).toEqual(UPDATED);
    expect(versionWhileWaiting).toBe(OLD_VERSION);
  });

  test('is unconfirmed when the board does not return from its restart', async () => {
    const { startUpdateUntil, finishUpdate, simulator } = await connectForUpdate(route);
    await startUpdateUntil(({ stage }) => stage === 'restarting');

    simulator.setInRange(false);

    expect((await finishUpdate()).result).toEqual({ outcome: 'unconfirmed' });
  });

  test('leaves no connection open when the workspace closes midway', async () => {
    const { startUpdateUntil, finishUpdate, app, runUntilSettled, simulator } =
      await connectForUpdate(route);
    await startUpdateUntil(isTransferRunning);

    await runUntilSettled(closeWorkspace(app));
    await finishUpdate();

    expect(simulator.receiver.isConnected()).toBe(false);
  });
});

describe('preconditions', () => {
  test.each(['receiver', 'dongle'])('a %s refuses while the transmitter is on', async (role) => {
    const options = { role, isTransmitterOn: true };
    const { runUpdate, update, fetchSpy } = await connectForUpdate('wifi', options);
    update.confirmTransmitterOff(true);

    const { refusal } = await runUpdate();

    expect(refusal.code).toBe('firmwareTransmitterOn');
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('a board that cannot tell needs the pilot to confirm the transmitter', async () => {
    const { runUpdate } = await connectForUpdate('wifi', { role: 'simInterface' });

    expect((await runUpdate()).refusal.code).toBe('firmwareTransmitterUnconfirmed');
  });

  test('an armed model is refused', async () => {
    const { runUpdate, simulator } = await connectForUpdate('wifi');
    simulator.arm();

    expect((await runUpdate()).refusal.code).toBe('firmwareArmed');
  });

  test('a transmitter that is switched on during the wait for WiFi is refused', async () => {
    const { startUpdateUntil, finishUpdate, board, simulator } = await connectForUpdate('wifi');
    board.wifiMode = 'off';
    await startUpdateUntil(({ stage }) => stage === 'waitingForWifi');

    simulator.setTransmitterOn(true);

    expect((await finishUpdate()).refusal.code).toBe('firmwareTransmitterOn');
  });

  test('the wait for WiFi continues through a restart of the board', async () => {
    const { startUpdateUntil, finishUpdate, board, simulator } = await connectForUpdate('wifi');
    board.wifiMode = 'off';
    await startUpdateUntil(({ stage }) => stage === 'waitingForWifi');

    simulator.receiver.restartBoard();
    board.wifiMode = 'accessPoint';

    expect((await finishUpdate()).result).toEqual(UPDATED);
  });

  test('cancelling the wait reports neither a refusal nor a result', async () => {
    const { startUpdateUntil, finishUpdate, board, update } = await connectForUpdate('wifi');
    board.wifiMode = 'off';
    await startUpdateUntil(({ stage }) => stage === 'waitingForWifi');

    update.cancelUpdate();

    expect(await finishUpdate()).toMatchObject({ refusal: null, result: null });
  });
});
