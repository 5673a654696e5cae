import { range } from 'es-toolkit';
import { createFlashContent } from '../../dev/simulator/controller/dataflash';
import { connectObservedLink, HARDWARE_SETUPS, MSP_IDS } from './linkFixtures';

const FLASH_BYTES = Uint8Array.from({ length: 4096 }, (_value, index) => index % 3);
const FLASH_OPTIONS = { createFlashContent: () => createFlashContent(FLASH_BYTES) };

describe.each(HARDWARE_SETUPS)('$apiVersion on $linkType', (setup) => {
  test('a restart resolves when the controller answers again', async () => {
    const { link, runUntilSettled, clock, events } = await connectObservedLink(setup);
    const startTimeMs = clock.getTimeMs();

    await runUntilSettled(link.controller.restartController());

    expect(clock.getTimeMs() - startTimeMs).toBeGreaterThanOrEqual(10_000);
    expect(events.disconnected).toEqual([]);
  });

  test('the live status takes one request', async () => {
    const { link, runUntilSettled, simulator } = await connectObservedLink(setup);

    const { battery, channelsUs } = await runUntilSettled(link.controller.readLiveStatus());

    expect(battery.voltageVolts).toBeGreaterThan(0);
    expect(channelsUs).toHaveLength(16);
    expect(simulator.requests).toHaveLength(1);
  });

  test.each([false, true])('reads the flash with allowCompression=%s', async (allowCompression) => {
    const { link, runUntilSettled } = await connectObservedLink({ ...setup, ...FLASH_OPTIONS });

    const bytes = await runUntilSettled(link.flash.readFlash(100, 4096, { allowCompression }));

    expect(bytes.length).toBeGreaterThanOrEqual(304);
    expect(bytes).toEqual(FLASH_BYTES.subarray(100, 100 + bytes.length));
  });
});

test('a restart is not sent to an armed model', async () => {
  const { link, runUntilSettled, simulator } = await connectObservedLink();
  simulator.arm();

  await expect(runUntilSettled(link.controller.restartController())).rejects.toMatchObject({
    code: 'armed',
  });

  expect(simulator.listRequests(MSP_IDS.reboot)).toEqual([]);
});

test('a refused flash read reports arming', async () => {
  const { link, runUntilSettled, simulator, events } = await connectObservedLink(FLASH_OPTIONS);
  simulator.arm();

  await expect(runUntilSettled(link.flash.readFlash(0, 256))).rejects.toMatchObject({
    code: 'armed',
  });

  expect(events.armed).toEqual([true]);
});

test('an erase resolves when the flash is empty', async () => {
  const { link, runUntilSettled } = await connectObservedLink(FLASH_OPTIONS);

  await runUntilSettled(link.flash.eraseFlash());

  expect(await runUntilSettled(link.flash.readFlashSummary())).toMatchObject({
    usedBytes: 0,
    isReady: true,
  });
});

test('an erase is refused at once while the controller logs to an SD card', async () => {
  const { link, runUntilSettled } = await connectObservedLink({ values: { blackbox_device: 2 } });

  await expect(runUntilSettled(link.flash.eraseFlash())).rejects.toMatchObject({
    code: 'flashNotSelected',
  });
});

test('a calibration whose reply is lost does not store another bank as the boot bank', async () => {
  const { link, runUntilSettled, clock, simulator } = await connectObservedLink();
  simulator.injectFault({ kind: 'controllerTimeout' }, MSP_IDS.calibrateAccelerometer);
  await runUntilSettled(link.controller.calibrateAccelerometer()).catch(() => undefined);

  await runUntilSettled(link.readSettings(range(6).map((bank) => ({ key: 'roll_p_gain', bank }))));
  await clock.advanceBy(5000);

  expect(simulator.getStoredBanks()).toEqual({ pid: 0, rate: 0 });
});

test('a calibration clears the arming flag of an uncalibrated accelerometer', async () => {
  const { link, runUntilSettled } = await connectObservedLink({ isControllerEmpty: true });

  await runUntilSettled(link.controller.calibrateAccelerometer());

  expect((await runUntilSettled(link.readStatus())).armingDisableFlags & (1 << 23)).toBe(0);
});

test('the telemetry speed switch makes the link fast', async () => {
  const { link, runUntilSettled } = await connectObservedLink({ linkType: 'crsfStandard' });

  await runUntilSettled(link.board.setTelemetrySpeed('fast'));

  expect(link.getMspContext().linkType).toBe('crsfFast');
});

test('reads the 16 channels of the simulator interface', async () => {
  const { link, runUntilSettled } = await connectObservedLink({ role: 'simInterface' });

  expect((await runUntilSettled(link.board.readBoardChannels())).channelsUs).toHaveLength(16);
});

describe('CLI', () => {
  test('sends no MSP while it is open', async () => {
    const { link, runUntilSettled, clock, simulator } = await connectObservedLink({
      linkType: 'usb',
      isPollingEnabled: true,
    });
    await runUntilSettled(link.cli.runCliCommand('diff all'));
    simulator.clearLogs();

    await clock.advanceBy(20_000);

    expect(simulator.requests).toEqual([]);
  });

  test('MSP works again after leaving', async () => {
    const { link, runUntilSettled } = await connectObservedLink({ linkType: 'usb' });
    await runUntilSettled(link.cli.runCliCommand('diff all'));

    await runUntilSettled(link.cli.leaveCli({ shouldSave: false }));

    expect(await runUntilSettled(link.readStatus())).toMatchObject({ isArmed: false });
  });

  test.each(['motor 1 1200', 'defaults', 'flash_erase', 'get x\nmotor 1 1200'])(
    'does not send %j',
    async (command) => {
      const { link, runUntilSettled, simulator } = await connectObservedLink({ linkType: 'usb' });

      await expect(runUntilSettled(link.cli.runCliCommand(command))).rejects.toMatchObject({
        code: 'forbiddenRequest',
      });

      expect(simulator.requests).toEqual([]);
    },
  );
});

describe('firmware routes', () => {
  test.each([true, false])('the probe reports hasUploadRoute=%s', async (hasUploadRoute) => {
    const { link, runUntilSettled, simulator } = await connectObservedLink();
    simulator.receiver.updater.hasUploadRoute = hasUploadRoute;

    expect(await runUntilSettled(link.firmware.probeUploadRoute())).toBe(hasUploadRoute);
  });

  test('pushed data arrives at its offset', async () => {
    const { link, runUntilSettled } = await connectObservedLink();
    await runUntilSettled(link.firmware.beginPush(5000));

    await runUntilSettled(link.firmware.sendPushData(0, new Uint8Array(1000).fill(0xe9)));
    await runUntilSettled(link.firmware.sendPushData(1000, new Uint8Array(700)));

    expect(await runUntilSettled(link.firmware.readPushStatus())).toMatchObject({
      receivedBytes: 1700,
    });
  });

  test('a push is refused while the transmitter is on', async () => {
    const { link, runUntilSettled } = await connectObservedLink({ isTransmitterOn: true });

    await expect(runUntilSettled(link.firmware.beginPush(5000))).rejects.toMatchObject({
      code: 'transmitterOn',
    });
  });
});
