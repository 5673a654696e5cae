import {
  connectForUpdate,
  createFirmwareFile,
  createUnchangedResult,
  isTransferRunning,
  NEW_VERSION,
  OLD_VERSION,
} from './firmwareFixtures';

const BEGIN_PATH = '/api/bleota/begin';

describe('the WiFi upload', () => {
  test('posts the raw file once to the address that the board reports', async () => {
    const { update, runUntilSettled, board, listUploads, getState } =
      await connectForUpdate('wifi');
    board.wifiMode = 'joined';

    await runUntilSettled(Promise.all([update.startUpdate(), update.startUpdate()]));

    const uploads = listUploads();
    expect(uploads.map(([url]) => url)).toEqual(['http://192.168.1.57/api/firmware/upload']);
    expect(uploads[0][1].body).toBe(getState().image.bytes);
  });

  test('keeps the previous firmware after a drop midway', async () => {
    const { runUpdate, updater, board } = await connectForUpdate('wifi');
    updater.dropsNextUpload = true;

    const { result } = await runUpdate();

    expect(result).toEqual(createUnchangedResult('firmwareInterrupted'));
    expect(board.firmwareVersion).toBe(OLD_VERSION);
  });

  test('reports success when only the response is lost', async () => {
    const { runUpdate, updater } = await connectForUpdate('wifi');
    const receiveUpload = updater.receiveUpload.bind(updater);
    updater.receiveUpload = (image) => void receiveUpload(image);

    expect((await runUpdate()).result).toEqual({ outcome: 'updated', version: NEW_VERSION });
  });

  test('names the network to join while the phone cannot reach the board', async () => {
    const { startUpdateUntil, getState, fetchSpy } = await connectForUpdate('wifi');
    fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

    await startUpdateUntil(({ stage }) => stage !== 'checking');

    expect(getState().progress).toEqual({ stage: 'joiningWifi', networkName: 'Red-700' });
  });

  test('sends no image to another board at the same address', async () => {
    const { update, clock, fetchSpy, listUploads, simulator } = await connectForUpdate('wifi');
    const request = { method: 'GET', path: '/api/state.json', parameters: {} };
    const state = JSON.parse((await simulator.receiver.runRoute(request)).body);
    state.rf.board_mac = '348518FFFFFF';
    fetchSpy.mockImplementation(async () => Response.json(state));

    void update.startUpdate();
    await clock.advanceBy(30_000);

    expect(fetchSpy).toHaveBeenCalled();
    expect(listUploads()).toEqual([]);
  });

  test('makes no request to an address that is not private', async () => {
    const { runUpdate, session, link, fetchSpy } = await connectForUpdate('wifi');
    const wifi = { networkName: 'Red-700', address: '203.0.113.5' };
    const { device } = session.store.getState();
    jest.spyOn(link, 'readDeviceStatus').mockResolvedValue({ ...device, wifi });

    const { refusal } = await runUpdate();

    expect(refusal.code).toBe('firmwareAddressNotPrivate');
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('accepts the installed version again', async () => {
    const { runUpdate, update } = await connectForUpdate('wifi');
    await update.chooseFile(async () => createFirmwareFile(OLD_VERSION));

    expect((await runUpdate()).result).toEqual({ outcome: 'updated', version: OLD_VERSION });
  });

  test('reports a board that restarts with its previous version', async () => {
    const { runUpdate, updater } = await connectForUpdate('wifi');
    updater.bootInstalledImage = () => undefined;

    expect((await runUpdate()).result).toEqual(createUnchangedResult('firmwareNotStarted'));
  });
});

describe('the Bluetooth push', () => {
  test('delivers every byte without using the network', async () => {
    const { startUpdateUntil, updater, getState, fetchSpy } = await connectForUpdate('bluetooth');
    const { bytes } = getState().image;
    bytes.forEach((_, index) => (bytes[index] ||= index % 251));

    await startUpdateUntil(() => updater.installedImage !== null);

    expect(Buffer.compare(updater.installedImage, bytes)).toBe(0);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('resumes the same transfer after a drop midway', async () => {
    const { runUpdate, updater, simulator } = await connectForUpdate('bluetooth');
    updater.dropAfterPushedBytes = 100_000;

    const { result } = await runUpdate();

    expect(result).toEqual({ outcome: 'updated', version: NEW_VERSION });
    expect(simulator.listRequests(BEGIN_PATH)).toHaveLength(1);
  });

  test('begins again after a drop that outlasts the transfer', async () => {
    const { startUpdateUntil, finishUpdate, simulator, clock } =
      await connectForUpdate('bluetooth');
    await startUpdateUntil(isTransferRunning);
    simulator.setInRange(false);
    await clock.advanceBy(35_000);

    simulator.setInRange(true);

    expect((await finishUpdate()).result).toEqual({ outcome: 'updated', version: NEW_VERSION });
    expect(simulator.listRequests(BEGIN_PATH)).toHaveLength(2);
  });

  test('does not continue a transfer of another image', async () => {
    const { runUpdate, link, runUntilSettled } = await connectForUpdate('bluetooth');
    const otherFile = createFirmwareFile('RXV2-0.0.1');
    await runUntilSettled(link.firmware.beginPush(otherFile.sizeBytes));
    await runUntilSettled(link.firmware.sendPushData(0, await otherFile.readRange(0, 60_000)));

    expect((await runUpdate()).result).toEqual({ outcome: 'updated', version: NEW_VERSION });
  });

  test('reports success when the answer to the last request is lost', async () => {
    const { runUpdate, simulator } = await connectForUpdate('bluetooth');
    simulator.injectFault({ kind: 'dropBeforeReply' }, '/api/bleota/end');

    expect((await runUpdate()).result).toEqual({ outcome: 'updated', version: NEW_VERSION });
  });

  test('stops when the board takes no chunks', async () => {
    const { runUpdate, updater } = await connectForUpdate('bluetooth');
    updater.receiveChunk = () => undefined;

    expect((await runUpdate()).result).toEqual(createUnchangedResult('firmwareInterrupted'));
  });
});
