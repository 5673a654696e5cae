import { range } from 'es-toolkit';
import { API_VERSIONS } from '../../src/domain/apiVersion';
import { createAxisTarget } from '../../src/domain/bench/holdTarget';
import { assertReadAllowed, assertWriteAllowed } from '../../src/link/mspGuard';
import { createReadRequest } from '../../src/msp/requests';
import { getBenchHold } from '../../src/state/controller/benchHold';
import { connectAppState } from '../support/connectAppState';
import { connectFakeLink } from '../support/connectFakeLink';

/** MSP_SET_MOTOR_OVERRIDE, MSP_SET_RAW_RC, MSP_SET_MOTOR and MSP_SET_PASSTHROUGH. */
const MOTOR_MESSAGE_IDS = [195, 200, 214, 245];
const SET_MIXER_OVERRIDE = 191;
const THROTTLE_INPUT = 5;
const MOTORISED_TAIL = 1;
const FORBIDDEN = expect.objectContaining({ code: 'forbiddenRequest' });

describe.each(API_VERSIONS)('API version %s', (apiVersion) => {
  test.each(['crsfStandard', 'crsfFast', 'uart', 'usb'])(
    'scenario 5: no message that drives a motor can be sent over %s',
    (linkType) => {
      const context = { apiVersion, linkType, servoCount: 4 };

      for (const id of MOTOR_MESSAGE_IDS) {
        expect(() => assertWriteAllowed({ id, payload: new Uint8Array(3) }, context)).toThrow(
          FORBIDDEN,
        );
        expect(() => assertReadAllowed(createReadRequest(id, 0), context)).toThrow(FORBIDDEN);
      }
    },
  );

  test('scenario 5: a hold never overrides the throttle input', async () => {
    const { link, simulator, runUntilSettled } = await connectFakeLink({ apiVersion });

    for (const degrees of range(-15, 16, 15)) await runUntilSettled(link.hold(degrees));

    const inputs = simulator.listRequests(SET_MIXER_OVERRIDE).map(({ msp }) => msp.payload[0]);
    expect(inputs).not.toHaveLength(0);
    expect(inputs).not.toContain(THROTTLE_INPUT);
  });

  test('scenario 5: a tail hold is refused when a motor drives the tail', async () => {
    const { app, openModel, simulator, runUntilSettled } = await connectAppState({
      apiVersion,
      values: { tail_rotor_mode: MOTORISED_TAIL },
    });
    const benchHold = getBenchHold(openModel);
    benchHold.confirmSafety();

    const hold = runUntilSettled(benchHold.startHold(app, createAxisTarget('tail', 20)));

    await expect(hold).rejects.toMatchObject({ code: 'holdMotorTail' });
    expect(simulator.listRequests(SET_MIXER_OVERRIDE)).toEqual([]);
  });

  test.each(['motor 1 1500', 'dshotprog 1 20', 'escprog bl 1', 'mixer override ST 500'])(
    'scenario 5: the CLI command "%s" is refused',
    async (command) => {
      const { link, runUntilSettled } = await connectFakeLink({
        apiVersion,
        role: 'dongle',
        linkType: 'usb',
      });

      await expect(runUntilSettled(link.cli.runCliCommand(command))).rejects.toEqual(FORBIDDEN);
    },
  );
});
