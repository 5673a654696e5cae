import { utf8ToBytes } from '@noble/hashes/utils';

import { VirtualClock } from '../../fakes/virtualClock';
import { createSimulatedFetch } from '../simulatedFetch';
import { SimulatedTransport } from '../simulatedTransport';
import { Simulator } from '../simulator';
import type { SimulatorOptions } from '../simulatorOptions';

const PID_GAINS_HEX = '4D006400000064003200640028006400500078000A00000000000000000032003200';
const UPLOAD_URL = 'http://192.168.4.1/api/firmware/upload';
const FIRMWARE_IMAGE = Uint8Array.of(0xe9, ...utf8ToBytes('RXV2-1.2.3'), 0);

/** Speaks the protocol by hand, so that these tests do not depend on the app's link. */
async function connectClient(options?: SimulatorOptions) {
  const clock = new VirtualClock();
  const simulator = new Simulator(clock, options);
  const transport = new SimulatedTransport(clock, [simulator.receiver]);
  const notifications: Buffer[] = [];
  const onDisconnect = jest.fn();
  const connection = await clock.runUntilSettled(
    transport.connect(simulator.receiver.deviceId, {
      onNotification: (bytes) => notifications.push(Buffer.from(bytes)),
      onDisconnect,
    }),
  );
  const writeFrame = (frame: string | Uint8Array) =>
    connection.write(typeof frame === 'string' ? utf8ToBytes(frame) : frame, 'withResponse');
  const sendRequest = (requestLine: string) =>
    writeFrame(`Q${requestLine.length + 2}|${requestLine}\n\n`);

  const getResponse = async (requestLine: string) => {
    notifications.length = 0;
    const startTimeMs = clock.getTimeMs();
    const getHeader = () => String(notifications[0]).split('|');
    const getBody = () => Buffer.concat(notifications.slice(1));
    await sendRequest(requestLine);
    await clock.advanceUntil(() => getBody().length === Number(getHeader()[2]));
    const status = Number(getHeader()[0].slice(1));
    return { status, body: String(getBody()), durationMs: clock.getTimeMs() - startTimeMs };
  };
  const requestJson = async (requestLine: string) =>
    JSON.parse((await getResponse(requestLine)).body);
  const requestMsp = (query: string) => getResponse(`GET /api/msp?${query}`);
  const fetch = createSimulatedFetch(clock, () => simulator.receiver);
  const uploadImage = () =>
    clock.runUntilSettled(fetch(UPLOAD_URL, { method: 'POST', body: FIRMWARE_IMAGE }));
  return {
    clock,
    simulator,
    notifications,
    onDisconnect,
    write: writeFrame,
    send: sendRequest,
    request: getResponse,
    requestJson,
    requestMsp,
    upload: uploadImage,
  };
}

describe('framing', () => {
  test('answers the example request of the protocol', async () => {
    const { clock, write, notifications } = await connectClient();

    await write('Q29|GET /api/msp?fn=1\nX-Req: 17\n\n');
    await clock.advanceBy(100);

    expect(notifications.map(String)).toEqual(['R200|text/plain|6|#17\n', '000C09']);
  });

  test('joins continuation writes', async () => {
    const { clock, write, notifications } = await connectClient();

    await write('Q11|GET /');
    await write('+ping\n\n');
    await clock.advanceBy(100);

    expect(notifications.map(String)).toEqual(['R200|text/plain|2|\n', 'ok']);
  });

  test('splits a body into chunks of the MTU minus 3', async () => {
    const { request, notifications } = await connectClient({ mtu: 103 });

    await request('GET /api/state.json');

    expect(Math.max(...notifications.map(({ length }) => length))).toBe(100);
  });

  test('answers neither of two overlapping requests', async () => {
    const { clock, send, notifications } = await connectClient();

    await send('GET /api/msp?fn=1');
    await send('GET /ping');
    await clock.advanceBy(20_000);

    expect(notifications).toEqual([]);
  });

  test('streams channel frames until 60 s after the request', async () => {
    const { clock, request, notifications } = await connectClient({ isTransmitterOn: true });
    await request('GET /api/channels.stream?on=1&ms=200');

    await clock.advanceBy(90_000);

    const frames = notifications.map(String).filter((text) => /^S\|1500,1500,988,/.test(text));
    expect(frames).toHaveLength(300);
  });
});

describe('timing', () => {
  test('state.json has about 4.4 kB and takes about 230 ms', async () => {
    const { request } = await connectClient();

    const { body, durationMs } = await request('GET /api/state.json');

    expect(body.length).toBeCloseTo(4400, -3);
    expect(durationMs).toBeCloseTo(230, -2);
  });

  test.each([
    ['crsfStandard', 656],
    ['crsfFast', 64],
    ['uart', 62],
    ['usb', 66],
  ] as const)('reading 34 bytes over %s takes %i ms', async (linkType, expectedMs) => {
    const { requestMsp } = await connectClient({ linkType });

    expect((await requestMsp('fn=112')).durationMs).toBeCloseTo(expectedMs, -1);
  });
});

describe('refusals', () => {
  test.each([
    ['data=00', 400, 'missing fn'],
    ['fn=202&data=0', 400, 'data length odd'],
    ['fn=52', 409, 'refused: Rotorflight 4.6 cannot'],
    ['fn=308', 409, 'refused: Rotorflight 4.6 cannot'],
    ['fn=208', 409, 'refused: factory reset'],
    ['fn=214&data=00', 409, 'refused: motor test'],
    ['fn=202', 409, 'refused: that is a write'],
    ['fn=202&data=00', 409, 'refused: this block is shorter'],
    [`fn=202&data=${'00'.repeat(34)}`, 409, 'refused: this would set the'],
    [`fn=74&data=${'00'.repeat(52)}`, 409, 'refused: that telemetry setup'],
    [`fn=202&walk=1&data=${PID_GAINS_HEX}`, 503, 'not written:'],
    ['fn=9', 502, 'flight controller rejected fn'],
  ])('%s is refused with %i "%s"', async (query, status, prefix) => {
    const { requestMsp } = await connectClient();

    const response = await requestMsp(query);

    expect([response.status, response.body.slice(0, prefix.length)]).toEqual([status, prefix]);
  });

  test('a receiver does not store a controller without telemetry sensors', async () => {
    const { requestMsp } = await connectClient({ isControllerEmpty: true });

    expect((await requestMsp('fn=250')).body).toMatch(/^not saved:/);
  });

  test('a controller that has never answered is reported as absent', async () => {
    const { simulator, requestMsp } = await connectClient();
    simulator.controller.isSilent = true;

    expect((await requestMsp('fn=1')).body).toMatch(/^No flight controller is answering/);
  });

  test('MSP is refused while the CLI is open', async () => {
    const { request, requestMsp } = await connectClient({ role: 'dongle' });
    await request('GET /api/cli?cmd=');

    expect((await requestMsp('fn=1')).body).toBe('refused: the command line is open');
  });
});

describe('arming', () => {
  test('refuses reads while armed', async () => {
    const { simulator, requestMsp } = await connectClient();

    simulator.arm();

    expect((await requestMsp('fn=101')).body).toMatch(/^ARMED - the flight controller/);
  });

  test('turns Bluetooth off within a second', async () => {
    const { clock, simulator, onDisconnect } = await connectClient();

    simulator.arm();
    await clock.advanceBy(1000);

    expect(onDisconnect).toHaveBeenCalledTimes(1);
    expect(simulator.receiver.isAdvertising()).toBe(false);
  });

  test('advertises again half a second after disarming', async () => {
    const { clock, simulator } = await connectClient();
    simulator.arm();
    await clock.advanceBy(1000);

    simulator.disarm();
    await clock.advanceBy(500);

    expect(simulator.receiver.isAdvertising()).toBe(true);
  });
});

describe('banks', () => {
  test('restores the bank 5 s after the last request, even without a client', async () => {
    const { clock, simulator, requestMsp } = await connectClient();
    await requestMsp('fn=210&data=03');
    simulator.dropConnection();

    await clock.advanceBy(4900);
    expect(simulator.getActiveBanks().pid).toBe(3);
    await clock.advanceBy(100);
    expect(simulator.getActiveBanks().pid).toBe(0);
  });

  test('does not restore the bank while the transmitter is on', async () => {
    const { clock, simulator, requestMsp } = await connectClient({ isTransmitterOn: true });
    await requestMsp('fn=210&data=03');

    await clock.advanceBy(60_000);

    expect(simulator.getActiveBanks().pid).toBe(3);
  });

  test('refuses a guarded write after the bank switch has moved', async () => {
    const { simulator, requestMsp } = await connectClient({ isTransmitterOn: true });
    await requestMsp('fn=101');
    simulator.moveBankSwitch(1);

    expect((await requestMsp(`fn=202&walk=1&data=${PID_GAINS_HEX}`)).status).toBe(503);
  });

  test('lets an unguarded write reach the bank that the switch has moved to', async () => {
    const { simulator, requestMsp } = await connectClient({ isTransmitterOn: true });
    await requestMsp('fn=101');
    simulator.moveBankSwitch(1);

    await requestMsp(`fn=202&data=${PID_GAINS_HEX}`);

    expect(simulator.getValue('roll_p_gain', 1)).toBe(77);
  });

  test('banks.json follows the switch', async () => {
    const { simulator, requestJson } = await connectClient();

    simulator.moveBankSwitch(2);

    expect(await requestJson('GET /api/banks.json')).toMatchObject({
      fc_pid: 2,
      fc_rate: 2,
      tx: true,
    });
  });
});

describe('other routes', () => {
  test('switches the telemetry speed', async () => {
    const { request, requestJson } = await connectClient({ linkType: 'crsfStandard' });

    await request('POST /api/fc/telemetry/speed?mode=fast');

    expect((await requestJson('GET /api/state.json')).fcinfo.telem_speed_live).toBe('fast');
  });

  test('wakes a controller whose telemetry feature is off', async () => {
    const { clock, request, requestMsp } = await connectClient({
      values: { 'feature.TELEMETRY': 0 },
    });

    await request('POST /api/fc/wake');
    await clock.advanceBy(10_000);

    expect((await requestMsp('fn=1')).body).toBe('000C09');
  });

  test('stores a CLI-only setting on leaving the CLI with save', async () => {
    const { simulator, request } = await connectClient({ role: 'dongle' });
    await request('GET /api/cli?cmd=profile+2');
    await request('GET /api/cli?cmd=set+gov_p_limit+%3D+33');

    await request('POST /api/cli/leave?save=1');

    expect(simulator.getStoredCliSettings()['gov_p_limit@2']).toBe('33');
  });

  test('dump all prints the CLI-only settings', async () => {
    const { request } = await connectClient({ role: 'dongle' });

    expect((await request('GET /api/cli?cmd=dump+all')).body).toContain('set wiggle_strength = 50');
  });
});

describe('firmware update', () => {
  test('boots an image that was pushed over Bluetooth', async () => {
    const { clock, simulator, request, write } = await connectClient();
    await request(`POST /api/bleota/begin?type=fw&size=${FIRMWARE_IMAGE.length}`);
    await clock.runUntilSettled(write(Uint8Array.of(0xa5, 0, 0, 0, 0, ...FIRMWARE_IMAGE)));
    await request('POST /api/bleota/end');

    await request('POST /api/bleota/reboot');
    await clock.advanceBy(5000);

    expect(simulator.receiver.board.firmwareVersion).toBe('RXV2-1.2.3');
  });

  test('boots an image that was uploaded over WiFi', async () => {
    const { clock, simulator, upload } = await connectClient();

    await upload();
    await clock.advanceBy(5000);

    expect(simulator.receiver.board.firmwareVersion).toBe('RXV2-1.2.3');
  });

  test('keeps the previous firmware after a dropped upload', async () => {
    const { simulator, upload } = await connectClient();
    simulator.receiver.updater.dropsNextUpload = true;

    await expect(upload()).rejects.toThrow('Network request failed');
    simulator.powerCycle();

    expect(simulator.receiver.board.firmwareVersion).toBe('RXV2-0.9.933');
  });

  test('refuses an upload while the transmitter is on', async () => {
    const { upload } = await connectClient({ isTransmitterOn: true });

    expect(await (await upload()).text()).toBe('turn the transmitter off first');
  });
});
