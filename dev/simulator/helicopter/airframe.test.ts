import { connectFakeLink } from '../../../test/support/connectFakeLink';
import { VirtualClock } from '../../fakes/virtualClock';
import { EMPTY_BYTES, getS16 } from '../bytes';
import { Msp } from '../messageIds';
import { Simulator } from '../simulator';
import type { SimulatorOptions } from '../simulatorOptions';
import { TRAINER_380 } from './trainer380';

function readAttitude(options: SimulatorOptions) {
  const { controller } = new Simulator(new VirtualClock(), options);
  const reply = controller.handleRequest(Msp.attitude, EMPTY_BYTES, 'usb') as Uint8Array;
  return { roll: getS16(reply, 0) / 10, pitch: getS16(reply, 2) / 10 };
}

const NOSE_DOWN = { roll: 0, pitch: 20, yaw: 0 };

test('a board that matches its alignment settings reports the true attitude', () => {
  const attitude = { roll: 10, pitch: 20, yaw: 0 };

  expect(readAttitude({ airframe: { attitude } })).toEqual({ roll: 10, pitch: 20 });
});

test('an unaligned board whose arrow points right reports nose down as roll left', () => {
  const airframe = { attitude: NOSE_DOWN, boardRotation: { roll: 0, pitch: 0, yaw: 90 } };

  expect(readAttitude({ airframe, values: { align_board_yaw: 0 } })).toEqual({
    roll: -20,
    pitch: 0,
  });
});

test.each([
  ['Red 700', {}],
  ['Trainer 380', { helicopter: TRAINER_380, apiVersion: '12.8' }],
] as const)('the blades of %s take the held angle', async (_name, options) => {
  const { link, simulator, runUntilSettled } = await connectFakeLink(options);

  await runUntilSettled(link.hold(10));

  expect(simulator.getBladeAngles().collective).toBeCloseTo(10, 1);
  expect(simulator.getBladeAngles().roll).toBeCloseTo(0, 1);
});

test('a servo that runs backwards tilts the swashplate with collective', async () => {
  const { link, simulator, runUntilSettled } = await connectFakeLink({
    values: { 'servo.2.flags': 2 },
  });

  await runUntilSettled(link.hold(10));

  expect(simulator.getBladeAngles().roll).toBeLessThan(-5);
});

test('the swashplate and the tail oppose a rotation', () => {
  const rotationRates = { roll: 50, pitch: 50, yaw: 50 };

  const angles = new Simulator(new VirtualClock(), {
    airframe: { rotationRates },
  }).getBladeAngles();

  expect([angles.roll, angles.pitch, angles.tail].map(Math.sign)).toEqual([-1, -1, 1]);
});
