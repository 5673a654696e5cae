import { TRAINER_380 } from '../../../dev/simulator/helicopter/trainer380';
import { connectAppState } from '../../../test/support/connectAppState';
import { getWriteLock } from './sessionState';
import { refreshValues } from '../controller/refreshValues';
import { closeWorkspace, connectWorkspace } from './workspace';

const getSession = (app) => app.workspaceStore.getState().session;
const getErrorCode = (promise) => promise.catch((error) => error.code);

test('a cancelled connect does not end the connection that follows it', async () => {
  const { app, deviceId, clock, runUntilSettled, simulator } = await connectAppState();
  const abortController = new AbortController();
  const target = { kind: 'device', deviceId } as const;
  const errorCode = getErrorCode(connectWorkspace(app, target, { signal: abortController.signal }));
  await clock.advanceBy(400);

  abortController.abort();
  await runUntilSettled(connectWorkspace(app, target));
  await clock.advanceBy(5000);

  expect(await errorCode).toBe('cancelled');
  expect(simulator.receiver.isConnected()).toBe(true);
});

test('closing the workspace cancels a connect that is under way', async () => {
  const { app, deviceId, clock, simulator } = await connectAppState();
  void getErrorCode(connectWorkspace(app, { kind: 'device', deviceId }));
  await clock.advanceBy(400);

  await closeWorkspace(app);
  await clock.advanceBy(5000);

  expect(getSession(app)).toBeNull();
  expect(simulator.receiver.isConnected()).toBe(false);
});

test('a connect that ends in the background leaves writes locked', async () => {
  const { app, deviceId, phone, runUntilSettled } = await connectAppState();
  const connecting = connectWorkspace(app, { kind: 'device', deviceId });

  phone.setForeground(false);
  await runUntilSettled(connecting);

  expect(getWriteLock(getSession(app).store.getState())).toBe('armedStateUnknown');
});

test('a session that follows one closed in the background sees arming', async () => {
  const { app, deviceId, phone, runUntilSettled, clock, simulator } = await connectAppState();
  phone.setForeground(false);
  await runUntilSettled(closeWorkspace(app));
  phone.setForeground(true);
  await runUntilSettled(connectWorkspace(app, { kind: 'device', deviceId }));
  await clock.advanceBy(10_000);

  simulator.arm();
  await clock.advanceBy(800);

  expect(getSession(app).store.getState().armedState).toBe('armed');
});

test('leaving a demo closes its database', async () => {
  const { app, runUntilSettled } = await connectAppState();
  await runUntilSettled(connectWorkspace(app, { kind: 'demo', role: 'receiver' }));
  const { database } = app.workspaceStore.getState().openModel;

  await runUntilSettled(closeWorkspace(app));

  await expect(database.queryRows('SELECT 1')).rejects.toBeDefined();
});

test("another helicopter at the same address does not clear the model's warnings", async () => {
  const { openModel, link, runUntilSettled, simulator, clock } = await connectAppState();
  await runUntilSettled(link.hold(5));

  simulator.replaceController({ helicopter: TRAINER_380 });
  await clock.advanceBy(10_000);

  expect(openModel.store.getState().safetyWarnings).toEqual(['overrideUnreleased']);
});

test("a dongle that was moved to another helicopter does not deliver that one's values", async () => {
  const { openModel, phone, runUntilSettled, simulator, clock } = await connectAppState({
    role: 'dongle',
  });
  phone.setForeground(false);
  await clock.advanceBy(5000);
  simulator.controller = simulator.createController({
    ...simulator.setup,
    helicopter: TRAINER_380,
  });

  const reading = runUntilSettled(refreshValues(openModel, [{ key: 'gov_headspeed', bank: 0 }]));

  await expect(reading).rejects.toMatchObject({ code: 'wrongController' });
});

test('a closed session leaves no listener on the link, which would retain its model', async () => {
  const { app, link, deviceId, runUntilSettled } = await connectAppState();
  const listeners = new Set();
  const subscribe = link.subscribe.bind(link);
  link.subscribe = (event, listener) => {
    const unsubscribe = subscribe(event, listener);
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  };
  await runUntilSettled(connectWorkspace(app, { kind: 'device', deviceId }));

  await runUntilSettled(closeWorkspace(app));

  expect(listeners.size).toBe(0);
});

test('the saved models reload once closing has released a hold', async () => {
  const { app, link, simulator, runUntilSettled } = await connectAppState();
  await runUntilSettled(link.hold(5));
  const overrideStates = [];
  app.savedModelsStore.subscribe(() => overrideStates.push(simulator.hasOverride()));

  await runUntilSettled(closeWorkspace(app));

  expect(overrideStates).toEqual([false]);
});
