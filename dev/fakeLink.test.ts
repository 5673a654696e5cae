import { connectFakeLink } from '../test/support/connectFakeLink';
import { createDemo, createSimulatedHardware } from './fakeLink';
import { VirtualClock } from './fakes/virtualClock';

test.each([
  ['receiver', 'crsfFast'],
  ['dongle', 'usb'],
  ['simInterface', null],
] as const)('the %s demo connects with linkType=%s', async (role, linkType) => {
  const clock = new VirtualClock();
  const { link, deviceId } = createDemo(role, clock);

  const { device } = await clock.runUntilSettled(link.connect(deviceId));

  expect(device).toMatchObject({ role, linkType, isArmed: false });
});

test('the preview has two boards nearby', async () => {
  const clock = new VirtualClock();
  const names = new Set<string>();

  createSimulatedHardware(clock).link.scan(({ name }) => names.add(name));
  await clock.advanceBy(2000);

  expect([...names]).toEqual(['Red-700', 'Trainer-380']);
});

describe('demo controls', () => {
  test.each(['12.8', '12.9'] as const)(
    'the arm switch arms the model on %s',
    async (apiVersion) => {
      const { controls, simulator } = await connectFakeLink({ apiVersion });

      controls.updateState({ isArmSwitchOn: true });

      expect(simulator.isArmed()).toBe(true);
    },
  );

  test('the bank switch selects both banks and turns the transmitter on', async () => {
    const { controls, simulator } = await connectFakeLink();

    controls.updateState({ bankSwitchPosition: 2 });

    expect(simulator.getActiveBanks()).toEqual({ pid: 2, rate: 2 });
    expect(controls.getState().isTransmitterOn).toBe(true);
  });

  test('another firmware version is reported after reconnecting', async () => {
    const { controls, link, deviceId, runUntilSettled } = await connectFakeLink();

    controls.updateState({ apiVersion: '12.8' });
    const { controller } = await runUntilSettled(link.connect(deviceId));

    expect(controller?.identity.firmwareVersion).toBe('2.2');
  });

  test('an empty controller has factory settings', async () => {
    const { controls, simulator } = await connectFakeLink();

    controls.updateState({ isControllerEmpty: true });

    expect(simulator.getValue('gov_headspeed', 0)).toBe(1000);
  });

  test('the state is the same object until it changes', async () => {
    const { controls } = await connectFakeLink();

    expect(controls.getState()).toBe(controls.getState());
  });
});
