import { recoverAfterConnect } from '../../src/operations/applyChanges/recoverAfterConnect';
import { connectTestModel, HARDWARE_SETUPS, MSP_IDS } from './linkFixtures';

describe.each(HARDWARE_SETUPS)('$apiVersion on $linkType', (setup) => {
  test('a hold at 5° writes roll, pitch and collective once each', async () => {
    const { link, runUntilSettled, clock, simulator } = await connectTestModel({
      ...setup,
      isPollingEnabled: true,
    });

    await runUntilSettled(link.hold(5));
    await clock.advanceBy(10_000);

    const payloads = simulator
      .listRequests(MSP_IDS.setMixerOverride)
      .map(({ msp }) => [...msp.payload]);
    expect(payloads).toEqual([
      [1, 0, 0],
      [2, 0, 0],
      [4, 0xa1, 0x01],
    ]);
  });

  test('the arm switch ends a hold without the model arming', async () => {
    const { link, runUntilSettled, clock, simulator, events } = await connectTestModel({
      ...setup,
      isPollingEnabled: true,
    });
    await runUntilSettled(link.hold(5));

    simulator.arm();
    await clock.advanceBy(15_000);

    expect(simulator.hasOverride()).toBe(false);
    expect(simulator.isArmed()).toBe(false);
    expect(events.overrides.at(-1).isAnyActive).toBe(false);
  });

  test('scenario 6: a hold that a drop left behind is warned about, then released', async () => {
    const { link, runUntilSettled, context, simulator, reconnect, getWarnings } =
      await connectTestModel(setup);
    await runUntilSettled(link.hold(10));
    expect(getWarnings()).toEqual([]);

    simulator.dropConnection();
    await reconnect();
    expect(getWarnings()).toContain('overrideUnreleased');
    await runUntilSettled(recoverAfterConnect(context));

    expect(simulator.hasOverride()).toBe(false);
    expect(simulator.isArmingBlocked()).toBe(false);
    expect(getWarnings()).toEqual([]);
  });
});

test('a release that no read confirms rejects, and warns', async () => {
  const { link, runUntilSettled, simulator, getWarnings } = await connectTestModel();
  await runUntilSettled(link.hold(5));
  simulator.injectFault({ kind: 'lostRequest' }, MSP_IDS.setMixerOverride);

  await expect(runUntilSettled(link.release())).rejects.toMatchObject({ code: 'timeout' });

  expect(getWarnings()).toEqual(['overrideUnreleased']);
});

test('a hold that fails midway is released', async () => {
  const { link, runUntilSettled, simulator } = await connectTestModel();
  simulator.injectFault({ kind: 'controllerTimeout' }, MSP_IDS.setMixerOverride);

  await expect(runUntilSettled(link.hold(5))).rejects.toMatchObject({ code: 'timeout' });

  expect(simulator.hasOverride()).toBe(false);
});

test('disconnecting releases the hold', async () => {
  const { link, runUntilSettled, simulator } = await connectTestModel();
  await runUntilSettled(link.overrides.holdServo(2, 0));

  await runUntilSettled(link.disconnect());

  expect(simulator.hasOverride()).toBe(false);
});

test('recovery leaves the override of another tool alone', async () => {
  const { runUntilSettled, context, simulator } = await connectTestModel();
  simulator.controller.state.runtime.mixerOverrides[4] = 417;

  await runUntilSettled(recoverAfterConnect(context));

  expect(simulator.hasOverride()).toBe(true);
});

test('a tail hold uses 0.024° per count', async () => {
  const { link, runUntilSettled } = await connectTestModel();

  await runUntilSettled(link.overrides.holdTail(12));

  expect((await runUntilSettled(link.overrides.readOverrides())).mixer).toEqual({ yaw: 500 });
});

test.each([
  ['motorised', 1],
  ['bidirectional', 2],
])('refuses to hold a %s tail', async (_name, tailRotorMode) => {
  const { link, runUntilSettled, simulator } = await connectTestModel();
  simulator.setValue('tail_rotor_mode', null, tailRotorMode);

  await expect(runUntilSettled(link.overrides.holdTail(12))).rejects.toMatchObject({
    code: 'holdMotorTail',
  });

  expect(simulator.listRequests(MSP_IDS.setMixerOverride)).toEqual([]);
});

test.each([Number.NaN, 31, -31])('refuses to hold %d°', async (angleDegrees) => {
  const { link, runUntilSettled, simulator } = await connectTestModel();

  await expect(runUntilSettled(link.hold(angleDegrees))).rejects.toMatchObject({
    code: 'outOfRange',
  });

  expect(simulator.requests).toEqual([]);
});

test('a drop directly after the confirmation of a hold leaves a warning', async () => {
  const { link, runUntilSettled, simulator, getWarnings } = await connectTestModel();
  simulator.injectFault(
    { kind: 'dropAfterReply' },
    ({ msp }) => msp?.id === MSP_IDS.batch && simulator.getBladeAngles().collective > 4,
  );

  await runUntilSettled(link.hold(5));

  expect(getWarnings()).toEqual(['overrideUnreleased']);
});
