import { connectRawClient } from '../../../test/support/connectRawClient';

describe('framing', () => {
  test('answers the example request of the protocol', async () => {
    const { clock, writeFrame, notifications } = await connectRawClient();

    await writeFrame('Q29|GET /api/msp?fn=1\nX-Req: 17\n\n');
    await clock.advanceBy(100);

    expect(notifications.map(String)).toEqual(['R200|text/plain|6|#17\n', '000C09']);
  });

  test('joins continuation writes', async () => {
    const { clock, writeFrame, notifications } = await connectRawClient();

    await writeFrame('Q11|GET /');
    await writeFrame('+ping\n\n');
    await clock.advanceBy(100);

    expect(notifications.map(String)).toEqual(['R200|text/plain|2|\n', 'ok']);
  });

  test('splits a body into chunks of the MTU minus 3', async () => {
    const { getResponse, notifications } = await connectRawClient({ mtu: 103 });

    await getResponse('GET /api/state.json');

    expect(Math.max(...notifications.map(({ length }) => length))).toBe(100);
  });

  test('answers neither of two overlapping requests', async () => {
    const { clock, sendRequest, notifications } = await connectRawClient();

    await sendRequest('GET /api/msp?fn=1');
    await sendRequest('GET /ping');
    await clock.advanceBy(20_000);

    expect(notifications).toEqual([]);
  });

  test('streams channel frames until 60 s after the request', async () => {
    const { clock, getResponse, notifications } = await connectRawClient({ isTransmitterOn: true });
    await getResponse('GET /api/channels.stream?on=1&ms=200');

    await clock.advanceBy(90_000);

    const frames = notifications.map(String).filter((text) => /^S\|1500,1500,988,/.test(text));
    expect(frames).toHaveLength(300);
  });
});

describe('timing', () => {
  test('state.json has about 4.4 kB and takes about 230 ms', async () => {
    const { getResponse } = await connectRawClient();

    const { body, durationMs } = await getResponse('GET /api/state.json');

    expect(body.length).toBeCloseTo(4400, -3);
    expect(durationMs).toBeCloseTo(230, -2);
  });

  test.each([
    ['crsfStandard', 656],
    ['crsfFast', 64],
    ['uart', 62],
    ['usb', 66],
  ] as const)('reading 34 bytes over %s takes %i ms', async (linkType, expectedMs) => {
    const { requestMsp } = await connectRawClient({ linkType });

    expect((await requestMsp('fn=112')).durationMs).toBeCloseTo(expectedMs, -1);
  });
});

describe('arming', () => {
  test('refuses reads while armed', async () => {
    const { simulator, requestMsp } = await connectRawClient();

    simulator.arm();

    expect((await requestMsp('fn=101')).body).toMatch(/^ARMED - the flight controller/);
  });

  test('turns Bluetooth off within a second', async () => {
    const { clock, simulator, onDisconnect } = await connectRawClient();

    simulator.arm();
    await clock.advanceBy(1000);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(simulator.receiver.isAdvertising()).toBe(false);
  });

  test('advertises again half a second after disarming', async () => {
    const { clock, simulator } = await connectRawClient();
    simulator.arm();
    await clock.advanceBy(1000);

    simulator.disarm();
    await clock.advanceBy(500);

    expect(simulator.receiver.isAdvertising()).toBe(true);
  });
});

describe('other routes', () => {
  test('switches the telemetry speed', async () => {
    const { getResponse, requestJson } = await connectRawClient({ linkType: 'crsfStandard' });

    await getResponse('POST /api/fc/telemetry/speed?mode=fast');

    expect((await requestJson('GET /api/state.json')).fcinfo.telem_speed_live).toBe('fast');
  });

  test('wakes a controller whose telemetry feature is off', async () => {
    const { clock, getResponse, requestMsp } = await connectRawClient({
      values: { 'feature.TELEMETRY': 0 },
    });

    await getResponse('POST /api/fc/wake');
    await clock.advanceBy(10_000);

    expect((await requestMsp('fn=1')).body).toBe('000C09');
  });

  test('stores a CLI-only setting on leaving the CLI with save', async () => {
    const { simulator, getResponse } = await connectRawClient({ role: 'dongle' });
    await getResponse('GET /api/cli?cmd=profile+2');
    await getResponse('GET /api/cli?cmd=set+gov_p_limit+%3D+33');

    await getResponse('POST /api/cli/leave?save=1');

    expect(simulator.getStoredCliSettings()['gov_p_limit@2']).toBe('33');
  });

  test('dump all prints the CLI-only settings', async () => {
    const { getResponse } = await connectRawClient({ role: 'dongle' });

    expect((await getResponse('GET /api/cli?cmd=dump+all')).body).toContain(
      'set wiggle_strength = 50',
    );
  });
});
