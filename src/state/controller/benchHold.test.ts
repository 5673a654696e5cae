import { connectAppState } from '../../../test/support/connectAppState';
import { createAxisTarget } from '../../domain/bench/holdTarget';
import { getBenchHold } from './benchHold';
import { connectWorkspace, openReview } from '../session/workspace';

const STATUS = 101;
const SET_MIXER_OVERRIDE = 191;
const COLLECTIVE_INPUT = 4;
const TEN_DEGREES = createAxisTarget('collective', 10);
const SERVO_TARGET = { kind: 'servo', servoNumber: 2, degrees: 20 };

async function connectBench(options) {
  const bench = await connectAppState(options);
  const benchHold = getBenchHold(bench.openModel);
  benchHold.confirmSafety();
  return {
    ...bench,
    benchHold,
    getState: benchHold.store.getState,
    startHold: (target) => bench.runUntilSettled(benchHold.startHold(bench.app, target)),
    waitUntilIdle: () =>
      bench.clock.advanceUntil(() => benchHold.store.getState().status === 'idle'),
    waitUntilConnected: () =>
      bench.clock.advanceUntil(
        () => bench.session.store.getState().connectionState === 'connected',
      ),
  };
}

/** Arms the controller although a hold blocks arming. Returns a function that disarms it. */
function injectArmedStatus({ controller }) {
  function defineArmedState(descriptor) {
    Object.defineProperty(controller.state.runtime, 'isArmed', descriptor);
    controller.runPeriodicTasks();
  }
  defineArmedState({ get: () => true, set: () => undefined });
  return () => defineArmedState({ value: false, writable: true });
}

describe.each(['12.8', '12.9'])('a hold on API %s', (apiVersion) => {
  async function startTenDegreeHold() {
    const bench = await connectBench({ apiVersion });
    await bench.startHold(TEN_DEGREES);
    return bench;
  }

  test('sets the blades to the angle and keeps the screen awake', async () => {
    const { simulator, phone, getState } = await startTenDegreeHold();

    expect(simulator.getBladeAngles().collective).toBeCloseTo(10, 0);
    expect(getState().status).toBe('holding');
    expect(phone.awakeRequestCount).toBe(1);
  });

  test('ends on Release, lets the model arm and the screen sleep', async () => {
    const { simulator, phone, runUntilSettled, benchHold } = await startTenDegreeHold();

    await runUntilSettled(benchHold.releaseHold());

    expect(simulator.hasOverride()).toBe(false);
    expect(simulator.isArmingBlocked()).toBe(false);
    expect(phone.awakeRequestCount).toBe(0);
  });

  test('ends on the arm switch, without the model arming', async () => {
    const { simulator, getState, waitUntilIdle } = await startTenDegreeHold();

    simulator.arm();
    await waitUntilIdle();

    expect(getState().lastEnd).toEqual({ reason: 'automatic', isConfirmed: true });
    expect(simulator.hasOverride()).toBe(false);
    expect(simulator.isArmed()).toBe(false);
  });

  test('ends on an injected armed status', async () => {
    const { simulator, phone, getState, waitUntilIdle } = await startTenDegreeHold();

    injectArmedStatus(simulator);
    await waitUntilIdle();

    expect(getState().target).toBeNull();
    expect(phone.awakeRequestCount).toBe(0);
  });

  test('does not resume after an injected armed status has passed', async () => {
    const { simulator, clock } = await startTenDegreeHold();
    const endArmedStatus = injectArmedStatus(simulator);
    await clock.advanceBy(5000);

    endArmedStatus();
    await clock.advanceBy(15_000);

    expect(simulator.hasOverride()).toBe(false);
  });

  test('ends when the board refuses a status request as armed', async () => {
    const { simulator, clock, getState } = await startTenDegreeHold();

    simulator.injectFault({ kind: 'refuseArmed' }, STATUS);
    await clock.advanceBy(10_000);

    expect(getState().status).toBe('idle');
    expect(simulator.hasOverride()).toBe(false);
  });

  test('ends when the app goes to the background', async () => {
    const { simulator, phone, getState, waitUntilIdle } = await startTenDegreeHold();

    phone.setForeground(false);
    await waitUntilIdle();

    expect(getState().lastEnd).toEqual({ reason: 'background', isConfirmed: true });
    expect(simulator.hasOverride()).toBe(false);
  });

  test('ends on a disconnect as unconfirmed, with a warning', async () => {
    const { simulator, openModel, getState, waitUntilIdle } = await startTenDegreeHold();

    simulator.setInRange(false);
    await waitUntilIdle();

    expect(getState()).toMatchObject({ isSafetyConfirmed: false, lastEnd: { isConfirmed: false } });
    expect(openModel.store.getState().safetyWarnings).toContain('overrideUnreleased');
  });

  test('is released on reconnecting after a drop', async () => {
    const { simulator, getState, waitUntilIdle, waitUntilConnected } = await startTenDegreeHold();

    simulator.dropConnection();
    await waitUntilIdle();
    await waitUntilConnected();

    expect(simulator.hasOverride()).toBe(false);
    expect(getState().lastEnd.isConfirmed).toBe(true);
  });

  test('scenario 6: a hold that outlives the app is shown, then found and released', async () => {
    const { app, simulator, openModel, deviceId, runUntilSettled, waitUntilIdle } =
      await startTenDegreeHold();
    simulator.setInRange(false);
    await waitUntilIdle();

    await runUntilSettled(openReview(app, openModel.model));
    const reviewedModel = app.workspaceStore.getState().openModel;
    expect(reviewedModel.store.getState().safetyWarnings).toContain('overrideUnreleased');
    expect(simulator.hasOverride()).toBe(true);

    simulator.setInRange(true);
    await runUntilSettled(connectWorkspace(app, { kind: 'device', deviceId }));
    const reconnectedModel = app.workspaceStore.getState().openModel;
    expect(getBenchHold(reconnectedModel).store.getState().hasReleasedLeftover).toBe(true);
    expect(reconnectedModel.store.getState().safetyWarnings).toEqual([]);
    expect(simulator.hasOverride()).toBe(false);
  });

  test('scenario 6: a release that does not arrive is not reported as one', async () => {
    const { simulator, runUntilSettled, benchHold, getState } = await startTenDegreeHold();
    simulator.injectFault({ kind: 'lostRequest' }, SET_MIXER_OVERRIDE);

    await runUntilSettled(benchHold.releaseHold());

    expect(getState().lastEnd).toEqual({ reason: 'request', isConfirmed: false });
  });
});

describe('a hold is refused without a request', () => {
  test('before the safety confirmation', async () => {
    const { app, openModel, simulator, runUntilSettled } = await connectAppState();

    const hold = runUntilSettled(getBenchHold(openModel).startHold(app, TEN_DEGREES));

    await expect(hold).rejects.toMatchObject({ code: 'holdUnconfirmedSafety' });
    expect(simulator.listRequests(SET_MIXER_OVERRIDE)).toEqual([]);
  });

  test('beyond 15°', async () => {
    const { simulator, startHold } = await connectBench();

    const hold = startHold(createAxisTarget('collective', 15.1));

    await expect(hold).rejects.toMatchObject({ code: 'outOfRange' });
    expect(simulator.listRequests(SET_MIXER_OVERRIDE)).toEqual([]);
  });
});

test('a double tap writes each of the three swashplate inputs once', async () => {
  const { app, simulator, runUntilSettled, benchHold } = await connectBench();

  await runUntilSettled(
    Promise.all([benchHold.startHold(app, TEN_DEGREES), benchHold.startHold(app, TEN_DEGREES)]),
  );

  expect(simulator.listRequests(SET_MIXER_OVERRIDE)).toHaveLength(3);
});

test('a servo hold turns that arm to the angle', async () => {
  const { simulator, startHold } = await connectBench({ values: { 'servo.2.flags': 1 } });

  await startHold(SERVO_TARGET);

  expect(simulator.getServoArmAngles()[1]).toBeCloseTo(20);
});

test('a swashplate hold first releases a held servo, which would bypass the mixer', async () => {
  const { simulator, startHold } = await connectBench();
  await startHold(SERVO_TARGET);

  await startHold(TEN_DEGREES);

  expect(simulator.getBladeAngles().roll).toBeCloseTo(0, 0);
});

test('a release while the next hold is being prepared leaves nothing held', async () => {
  const { app, simulator, runUntilSettled, benchHold, startHold } = await connectBench();
  await startHold(SERVO_TARGET);

  await runUntilSettled(
    Promise.all([benchHold.startHold(app, TEN_DEGREES), benchHold.releaseHold()]),
  );

  expect(simulator.hasOverride()).toBe(false);
});

describe('an override that another tool set', () => {
  async function connectWithForeignOverride() {
    const bench = await connectBench();
    bench.simulator.controller.state.runtime.mixerOverrides[COLLECTIVE_INPUT] = 500;
    bench.simulator.dropConnection();
    await bench.clock.advanceUntil(() => bench.session.store.getState().connectionCount === 2);
    return bench;
  }

  test('is shown, and not released without a press', async () => {
    const { simulator, getState } = await connectWithForeignOverride();

    expect(getState()).toMatchObject({ hasForeignOverride: true, hasReleasedLeftover: false });
    expect(simulator.hasOverride()).toBe(true);
  });

  test('ends on Release', async () => {
    const { simulator, runUntilSettled, benchHold, getState } = await connectWithForeignOverride();

    await runUntilSettled(benchHold.releaseForeignOverride());

    expect(getState().hasForeignOverride).toBe(false);
    expect(simulator.hasOverride()).toBe(false);
  });
});
