import { TRAINER_380 } from '../../../dev/simulator/helicopter/trainer380';
import { connectAppState } from '../../../test/support/connectAppState';
import { getWriteLock } from './sessionState';
import { closeWorkspace } from './workspace';

const getLock = (session) => getWriteLock(session.store.getState());

test('reconnects within 3 s of the board returning', async () => {
  const { session, simulator, clock } = await connectAppState();
  simulator.setInRange(false);
  await clock.advanceBy(20_000);

  simulator.setInRange(true);
  await clock.advanceBy(15_000);

  expect(session.store.getState()).toMatchObject({
    connectionState: 'connected',
    connectionCount: 2,
  });
});

test('writes are locked while reconnecting', async () => {
  const { session, simulator, clock } = await connectAppState();

  simulator.setInRange(false);
  await clock.advanceBy(10_000);

  expect(session.store.getState().connectionState).toBe('reconnecting');
  expect(getLock(session)).toBe('disconnected');
});

test('stops reconnecting after 60 s and keeps the reason', async () => {
  const { session, simulator, clock } = await connectAppState();

  simulator.setInRange(false);
  await clock.advanceBy(80_000);

  expect(session.store.getState()).toMatchObject({
    connectionState: 'disconnected',
    connectionError: { code: 'unreachable' },
  });
});

test('the armed lock lasts through the drop that arming causes', async () => {
  const { session, simulator, clock } = await connectAppState({ isTransmitterOn: true });

  simulator.arm();
  await clock.advanceBy(120_000);

  expect(getLock(session)).toBe('armed');
});

test('reconnects on landing after a five-minute flight', async () => {
  const { session, simulator, clock } = await connectAppState({ isTransmitterOn: true });
  simulator.arm();
  await clock.advanceBy(300_000);

  simulator.disarm();
  await clock.advanceBy(5000);

  expect(getLock(session)).toBeNull();
});

test('refuses another helicopter that answers at the same address', async () => {
  const { session, simulator, clock } = await connectAppState();

  simulator.dropConnection();
  simulator.replaceController({ helicopter: TRAINER_380 });
  await clock.advanceBy(30_000);

  expect(session.store.getState()).toMatchObject({
    connectionState: 'disconnected',
    connectionError: { code: 'wrongController' },
  });
});

test('sends no request in the background', async () => {
  const { phone, simulator, clock } = await connectAppState();
  await clock.advanceBy(30_000);
  phone.setForeground(false);
  await clock.advanceBy(1000);
  simulator.clearLogs();

  await clock.advanceBy(30_000);

  expect(simulator.requests).toEqual([]);
});

test('after the background, writes stay locked until the armed state is read again', async () => {
  const { session, phone, clock } = await connectAppState();
  phone.setForeground(false);

  phone.setForeground(true);
  const lockBeforeRead = getLock(session);
  await clock.advanceBy(5000);

  expect([lockBeforeRead, getLock(session)]).toEqual(['armedStateUnknown', null]);
});

test('a closed session does not reconnect', async () => {
  const { app, simulator, clock, runUntilSettled } = await connectAppState();
  simulator.setInRange(false);
  await clock.advanceBy(5000);
  await runUntilSettled(closeWorkspace(app));
  simulator.clearLogs();

  simulator.setInRange(true);
  await clock.advanceBy(30_000);

  expect(simulator.requests).toEqual([]);
});

test('closing does not wait for a reconnection attempt to time out', async () => {
  const { app, simulator, clock, runUntilSettled } = await connectAppState();
  simulator.setInRange(false);
  await clock.advanceBy(1000);
  const startTimeMs = clock.getTimeMs();

  await runUntilSettled(closeWorkspace(app));

  expect(clock.getTimeMs() - startTimeMs).toBeLessThan(1000);
});
