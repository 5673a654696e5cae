import { createFakeLink, type FakeLinkOptions } from '../../dev/fakeLink';
import { VirtualClock } from '../../dev/fakes/virtualClock';

interface ConnectOptions extends Omit<FakeLinkOptions, 'clock'> {
  readonly clock?: VirtualClock;
  /** Off by default, so that the request log holds only what the test causes. */
  readonly isPollingEnabled?: boolean;
}

/**
 * Connects the real link to a simulated helicopter, on modelled time, and clears the logs.
 * Time passes only inside `runUntilSettled` and `clock.advanceBy`, so wrap each call: `await runUntilSettled(link.…)`.
 */
export async function connectFakeLink(options: ConnectOptions = {}) {
  const { clock = new VirtualClock(), isPollingEnabled = false } = options;
  const fakeLink = createFakeLink({ ...options, clock });
  const runUntilSettled = <Result>(promise: Promise<Result>) => clock.runUntilSettled(promise);
  const connection = await runUntilSettled(fakeLink.link.connect(fakeLink.deviceId));
  fakeLink.link.setPollingEnabled(isPollingEnabled);
  fakeLink.simulator.clearLogs();
  return { ...fakeLink, clock, runUntilSettled, connection };
}
