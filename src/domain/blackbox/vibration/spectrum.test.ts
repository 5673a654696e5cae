import { createFlight, skipYield } from '../../../../test/support/flightLogs';
import { computeSpectra } from './spectrum';

test('reports the speed of a tail motor above 32,767 rpm', async () => {
  const signals = { headspeed: () => 5000, tailspeed: () => 40_000, 'gyroRAW[0]': () => 0 };

  const [spectrum] = await computeSpectra(await createFlight(signals), skipYield);

  expect(spectrum.tailSpeedRpm).toBe(40_000);
});
