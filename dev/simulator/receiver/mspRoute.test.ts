import { connectRawClient } from '../../../test/support/connectRawClient';

const PID_GAINS_HEX = '4D006400000064003200640028006400500078000A00000000000000000032003200';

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
    const { requestMsp } = await connectRawClient();

    const response = await requestMsp(query);

    expect([response.status, response.body.slice(0, prefix.length)]).toEqual([status, prefix]);
  });

  test('a receiver does not store a controller without telemetry sensors', async () => {
    const { requestMsp } = await connectRawClient({ isControllerEmpty: true });

    expect((await requestMsp('fn=250')).body).toMatch(/^not saved:/);
  });

  test('a controller that has never answered is reported as absent', async () => {
    const { simulator, requestMsp } = await connectRawClient();
    simulator.controller.isSilent = true;

    expect((await requestMsp('fn=1')).body).toMatch(/^No flight controller is answering/);
  });

  test('MSP is refused while the CLI is open', async () => {
    const { getResponse, requestMsp } = await connectRawClient({ role: 'dongle' });
    await getResponse('GET /api/cli?cmd=');

    expect((await requestMsp('fn=1')).body).toBe('refused: the command line is open');
  });
});

describe('banks', () => {
  test('restores the bank 5 s after the last request, even without a client', async () => {
    const { clock, simulator, requestMsp } = await connectRawClient();
    await requestMsp('fn=210&data=03');
    simulator.dropConnection();

    await clock.advanceBy(4900);
    expect(simulator.getActiveBanks().pid).toBe(3);
    await clock.advanceBy(100);
    expect(simulator.getActiveBanks().pid).toBe(0);
  });

  test('does not restore the bank while the transmitter is on', async () => {
    const { clock, simulator, requestMsp } = await connectRawClient({ isTransmitterOn: true });
    await requestMsp('fn=210&data=03');

    await clock.advanceBy(60_000);

    expect(simulator.getActiveBanks().pid).toBe(3);
  });

  test('refuses a guarded write after the bank switch has moved', async () => {
    const { simulator, requestMsp } = await connectRawClient({ isTransmitterOn: true });
    await requestMsp('fn=101');
    simulator.moveBankSwitch(1);

    expect((await requestMsp(`fn=202&walk=1&data=${PID_GAINS_HEX}`)).status).toBe(503);
  });

  test('lets an unguarded write reach the bank that the switch has moved to', async () => {
    const { simulator, requestMsp } = await connectRawClient({ isTransmitterOn: true });
    await requestMsp('fn=101');
    simulator.moveBankSwitch(1);

    await requestMsp(`fn=202&data=${PID_GAINS_HEX}`);

    expect(simulator.getValue('roll_p_gain', 1)).toBe(77);
  });

  test('banks.json follows the switch', async () => {
    const { simulator, requestJson } = await connectRawClient();

    simulator.moveBankSwitch(2);

    expect(await requestJson('GET /api/banks.json')).toMatchObject({
      fc_pid: 2,
      fc_rate: 2,
      tx: true,
    });
  });
});
