import { createFakeLink } from '../../dev/fakeLink';
import { VirtualClock } from '../../dev/fakes/virtualClock';
import { connectObservedLink, HARDWARE_SETUPS, MSP_IDS } from './linkFixtures';

function createUnconnectedLink(options = {}) {
  const clock = new VirtualClock();
  const fakeLink = createFakeLink({ ...options, clock });
  const runUntilSettled = (promise) => clock.runUntilSettled(promise);
  return {
    ...fakeLink,
    clock,
    runUntilSettled,
    connectLink: () => runUntilSettled(fakeLink.link.connect(fakeLink.deviceId)),
  };
}

describe('connect', () => {
  test.each(HARDWARE_SETUPS)(
    'identifies $apiVersion on $linkType in at most 3 requests',
    async (setup) => {
      const { connectLink, simulator } = createUnconnectedLink(setup);

      const { device, controller } = await connectLink();

      expect(device.linkType).toBe(setup.linkType);
      expect(controller.identity).toMatchObject({
        apiVersion: setup.apiVersion,
        uid: simulator.setup.helicopter.controllerUid,
      });
      expect(simulator.requests.length).toBeLessThanOrEqual(3);
    },
  );

  test.each([
    [{ apiVersion: '12.7' }, 'firmwareTooOld'],
    [{ variant: 'BTFL' }, 'notRotorflight'],
  ])('refuses %j with %s', async (options, code) => {
    await expect(createUnconnectedLink(options).connectLink()).rejects.toMatchObject({ code });
  });

  test('refuses a board that echoes no request id as too old', async () => {
    const { connectLink, simulator } = createUnconnectedLink();
    simulator.receiver.board.firmwareVersion = 'RXV2-0.9.745';

    await expect(connectLink()).rejects.toMatchObject({ code: 'boardTooOld' });
  });

  test('reports a board that is out of range as unreachable', async () => {
    const { connectLink, simulator } = createUnconnectedLink();
    simulator.setInRange(false);

    await expect(connectLink()).rejects.toMatchObject({ code: 'unreachable' });
  });

  test.each(HARDWARE_SETUPS)('reports a silent $apiVersion on $linkType', async (setup) => {
    const { connectLink, simulator } = createUnconnectedLink(setup);
    simulator.controller.isSilent = true;

    await expect(connectLink()).rejects.toMatchObject({ code: 'controllerSilent' });
  });

  test('reaches the board alone when the controller is silent', async () => {
    const { link, deviceId, runUntilSettled, simulator } = createUnconnectedLink();
    simulator.controller.isSilent = true;

    expect(await runUntilSettled(link.connectBoard(deviceId))).toMatchObject({ role: 'receiver' });
  });

  test('succeeds after waking a controller whose telemetry feature is off', async () => {
    const { link, deviceId, runUntilSettled, connectLink } = createUnconnectedLink({
      values: { 'feature.TELEMETRY': 0 },
    });
    await expect(connectLink()).rejects.toMatchObject({ code: 'controllerSilent' });

    await runUntilSettled(link.wakeController(deviceId));

    expect((await connectLink()).controller).not.toBeNull();
  });

  test('sends no MSP to the simulator interface', async () => {
    const { connectLink, clock, simulator } = createUnconnectedLink({ role: 'simInterface' });

    const { controller } = await connectLink();
    await clock.advanceBy(5000);

    expect(controller).toBeNull();
    expect(simulator.listRequests('/api/msp')).toEqual([]);
  });

  test('reports an override that another tool left', async () => {
    const { connectLink, simulator } = createUnconnectedLink();
    simulator.controller.state.runtime.mixerOverrides[4] = 417;

    const { controller } = await connectLink();

    expect(controller.overrides).toEqual({
      mixer: { collective: 417 },
      servos: {},
      isAnyActive: true,
    });
  });
});

describe('timeouts', () => {
  test('a call fails about 3 s after its request', async () => {
    const { link, runUntilSettled, clock, simulator } = await connectObservedLink();
    simulator.injectFault({ kind: 'lostReply' });
    const startTimeMs = clock.getTimeMs();

    await expect(runUntilSettled(link.readStatus())).rejects.toMatchObject({ code: 'timeout' });

    expect(clock.getTimeMs() - startTimeMs).toBeGreaterThanOrEqual(3000);
    expect(clock.getTimeMs() - startTimeMs).toBeLessThan(3200);
  });

  test.each([
    { kind: 'lateReply', delayMs: 5000 },
    { kind: 'staleReply' },
    { kind: 'cutOffReply' },
  ])('scenario 14: after a $kind, the next page gets its own values', async (fault) => {
    const { link, runUntilSettled, simulator } = await connectObservedLink();
    simulator.injectFault(fault);
    await expect(runUntilSettled(link.readSetting('roll_srate', 0))).rejects.toMatchObject({
      code: 'timeout',
    });

    const value = await runUntilSettled(link.readSetting('roll_p_gain', 0));

    expect(value).toBe(simulator.getValue('roll_p_gain', 0));
    expect(simulator.receiver.overlapCount).toBe(0);
  });

  test('after a 504, a request with another id completes before the same id is sent', async () => {
    const { link, runUntilSettled, simulator } = await connectObservedLink();
    simulator.injectFault({ kind: 'controllerTimeout' });
    await runUntilSettled(link.readStatus()).catch(() => undefined);

    await runUntilSettled(link.readStatus());

    expect(simulator.requests.map(({ msp }) => msp.id)).toEqual([101, 1, 101]);
  });

  test('a link that stays slow is dropped, so that the app reconnects', async () => {
    const { clock, simulator, events } = await connectObservedLink({ isPollingEnabled: true });
    simulator.receiver.responseDelayMs = 5000;

    await clock.advanceBy(15_000);

    expect(events.disconnected).toHaveLength(1);
  });
});

describe('polling', () => {
  test.each(HARDWARE_SETUPS)(
    'reports the bank switch with $apiVersion on $linkType',
    async (setup) => {
      const { clock, simulator, events } = await connectObservedLink({
        ...setup,
        isPollingEnabled: true,
      });

      simulator.moveBankSwitch(2);
      await clock.advanceBy(3000);

      expect(events.bank).toEqual([{ pid: 2, rate: 2 }]);
    },
  );

  test('reports arming before the board turns Bluetooth off', async () => {
    const { clock, simulator, events } = await connectObservedLink({ isPollingEnabled: true });

    simulator.arm();
    await clock.advanceBy(2000);

    expect(events.armed).toEqual([true]);
    expect(events.disconnected).toHaveLength(1);
  });

  test('ends the connection when another controller answers on it', async () => {
    const { clock, simulator, events } = await connectObservedLink({ isPollingEnabled: true });

    simulator.controller.state.identity.uid = '0123456789abcdef01234567';
    await clock.advanceBy(4000);

    expect(events.disconnected).toHaveLength(1);
  });

  test('stops at a disconnect, without an event', async () => {
    const { link, runUntilSettled, clock, simulator, events } = await connectObservedLink({
      isPollingEnabled: true,
    });

    await runUntilSettled(link.disconnect());
    await clock.advanceBy(5000);

    expect(simulator.requests).toEqual([]);
    expect(events.disconnected).toEqual([]);
  });
});

describe('a pause of the controller traffic', () => {
  test('stops a background read and the polling', async () => {
    const { link, runUntilSettled, clock, simulator } = await connectObservedLink({
      isPollingEnabled: true,
    });
    const reading = link.readAllSettings({ priority: 'background' }).catch((error) => error);
    await clock.advanceUntil(() => simulator.listRequests(MSP_IDS.selectBank).length > 0);

    await runUntilSettled(link.pauseControllerTraffic());
    simulator.clearLogs();
    await clock.advanceBy(10_000);

    expect(simulator.requests).toEqual([]);
    expect(await reading).toMatchObject({ code: 'trafficPaused' });
  });

  test('ends with the returned function', async () => {
    const { link, runUntilSettled } = await connectObservedLink();
    const resumeTraffic = await runUntilSettled(link.pauseControllerTraffic());

    resumeTraffic();

    expect(await runUntilSettled(link.readStatus())).toMatchObject({ isArmed: false });
  });
});

test('the diagnostics hold the latest request and its response', async () => {
  const { link, runUntilSettled } = await connectObservedLink();

  await runUntilSettled(link.readStatus());

  expect(link.getDiagnostics().at(-1)).toMatchObject({
    request: 'GET /api/msp?fn=101',
    response: expect.stringMatching(/^200 [0-9A-F]{60}$/),
  });
});
