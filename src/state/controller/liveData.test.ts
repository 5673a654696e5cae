import { VirtualClock } from '../../../dev/fakes/virtualClock';
import { connectAppState } from '../../../test/support/connectAppState';
import { LiveFeed, radioInputSource } from './liveData';
import { isFullyVerified } from '../edits/saveFlow';
import { saveChanges } from '../edits/saveChanges';

test('reads nothing after the last subscriber has left', async () => {
  const clock = new VirtualClock();
  const readValue = jest.fn().mockResolvedValue(1);
  const stopPolling = new LiveFeed(readValue).startPolling(clock);
  await clock.advanceBy(1000);

  stopPolling();
  readValue.mockClear();
  await clock.advanceBy(5000);

  expect(readValue).not.toHaveBeenCalled();
});

test('two subscribers share one request at a time', () => {
  const clock = new VirtualClock();
  const readValue = jest.fn().mockResolvedValue(1);
  const feed = new LiveFeed(readValue);

  feed.startPolling(clock);
  feed.startPolling(clock);

  expect(readValue).toHaveBeenCalledTimes(1);
});

test('a failed reading discards the previous value', async () => {
  const clock = new VirtualClock();
  const error = new Error('Read failed');
  const feed = new LiveFeed(jest.fn().mockResolvedValueOnce(1).mockRejectedValue(error));

  feed.startPolling(clock);
  await clock.advanceBy(500);

  expect(feed.store.getState()).toEqual({ status: 'failed', value: null, error });
});

test.each([true, false])('hasSignal is %s, like the transmitter', async (isTransmitterOn) => {
  const { session, clock } = await connectAppState({ isTransmitterOn });
  const feed = radioInputSource(session.link);

  feed.startPolling(clock);
  await clock.advanceBy(3000);

  expect(feed.store.getState().value.hasSignal).toBe(isTransmitterOn);
});

test('a save on the slowest link completes while a feed polls', async () => {
  const { session, openModel, clock, runUntilSettled } = await connectAppState({
    linkType: 'crsfStandard',
  });
  radioInputSource(session.link).startPolling(clock);
  const changes = [{ key: 'aux.0.range_start', bank: null, oldValue: 40, newValue: 50 }];

  const result = await runUntilSettled(saveChanges(openModel, { changes, source: 'save' }));

  expect(isFullyVerified(result)).toBe(true);
});
