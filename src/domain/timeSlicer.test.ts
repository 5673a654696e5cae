import { createTimeSlicer } from './timeSlicer';

function createManualClock() {
  const clock = {
    timeMs: 0,
    getTimeMs: () => clock.timeMs,
    setTimer: jest.fn((callback: () => void) => {
      callback();
      return () => {};
    }),
  };
  return clock;
}

test('yields once per 8 ms of work', async () => {
  const clock = createManualClock();
  const yieldIfDue = createTimeSlicer(clock);

  for (clock.timeMs = 1; clock.timeMs <= 24; clock.timeMs++) await yieldIfDue();

  expect(clock.setTimer).toHaveBeenCalledTimes(3);
});

test('rejects after its signal aborts', async () => {
  const yieldIfDue = createTimeSlicer(createManualClock(), AbortSignal.abort());

  await expect(yieldIfDue()).rejects.toThrow('aborted');
});
