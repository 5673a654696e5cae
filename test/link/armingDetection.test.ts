import { range } from 'es-toolkit';
import { createFlashContent } from '../../dev/simulator/controller/dataflash';
import { connectObservedLink, MSP_IDS } from './linkFixtures';

/** The shortest time for which a board keeps Bluetooth on after arming. */
const RADIO_OFF_DELAY_MS = 800;

function connectPollingLink() {
  return connectObservedLink({
    isPollingEnabled: true,
    createFlashContent: () => createFlashContent(),
  });
}

test('arming is reported before Bluetooth turns off, at any point of a polling cycle', async () => {
  const missedDelaysMs = [];

  for (const delayMs of range(0, 2600, 20)) {
    const { clock, simulator, events } = await connectPollingLink();
    await clock.advanceBy(delayMs);
    simulator.arm();
    await clock.advanceBy(RADIO_OFF_DELAY_MS);
    if (events.armed.length === 0) missedDelaysMs.push(delayMs);
  }

  expect(missedDelaysMs).toEqual([]);
});

test('arming is reported before Bluetooth turns off, just after a download', async () => {
  const { link, runUntilSettled, clock, simulator, events } = await connectPollingLink();
  while (simulator.listRequests(MSP_IDS.status).length === 0) {
    await runUntilSettled(link.flash.readFlash(0, 304));
  }

  simulator.arm();
  await clock.advanceBy(RADIO_OFF_DELAY_MS);

  expect(events.armed).toEqual([true]);
});
