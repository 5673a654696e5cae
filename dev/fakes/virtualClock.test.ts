import { waitForDuration } from '../../src/domain/clock';
import { VirtualClock } from './virtualClock';

test('runs timers in the order of their due times', async () => {
  const clock = new VirtualClock(0);
  const timesMs: number[] = [];
  [30, 10, 20].forEach((delayMs) => clock.setTimer(() => timesMs.push(clock.getTimeMs()), delayMs));

  await clock.advanceBy(25);

  expect(timesMs).toEqual([10, 20]);
});

test('does not run a cancelled timer', async () => {
  const clock = new VirtualClock(0);
  const callback = jest.fn();
  const cancelTimer = clock.setTimer(callback, 10);

  cancelTimer();
  await clock.advanceBy(20);

  expect(callback).not.toHaveBeenCalled();
});

test('advances only as far as a promise needs', async () => {
  const clock = new VirtualClock(0);
  clock.setTimer(jest.fn(), 9000);

  await clock.runUntilSettled(waitForDuration(clock, 100).then(() => waitForDuration(clock, 50)));

  expect(clock.getTimeMs()).toBe(150);
});

test('rejects for a promise that never settles', async () => {
  const clock = new VirtualClock(0);

  await expect(clock.runUntilSettled(new Promise(jest.fn()), 1000)).rejects.toThrow(
    'timeoutMs=1000',
  );
});
