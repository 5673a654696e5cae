import { decodeFlight } from '../../../src/domain/blackbox/decodeFlight';
import { getHeaderSettings } from '../../../src/domain/blackbox/headerSettings';
import { analyzeStickResponse } from '../../../src/domain/blackbox/response/stickResponse';
import { summarizeFlight } from '../../../src/domain/blackbox/traces/flightSummary';
import { diagnoseVibration } from '../../../src/domain/blackbox/vibration/diagnosis';
import { computeSpectra } from '../../../src/domain/blackbox/vibration/spectrum';
import { diffValues } from '../../../src/domain/settings/settingValues';
import { openLogs, readContent, skipYield } from '../../../test/support/flightLogs';
import { VirtualClock } from '../../fakes/virtualClock';
import { RED_700 } from '../helicopter/red700';
import { TRAINER_380 } from '../helicopter/trainer380';
import { Simulator } from '../simulator';
import { createDemoFlash } from './demoFlash';

describe.each([
  ['Red 700', RED_700, '12.9', '4.6.0'],
  ['Trainer 380', TRAINER_380, '12.8', '4.5.1'],
] as const)('%s', (_name, helicopter, apiVersion, firmwareVersion) => {
  const values = new Simulator(new VirtualClock(), { helicopter, apiVersion }).getStoredValues();
  const flash = createDemoFlash({ values, firmwareVersion, cellCount: 6 });
  const getSettings = ({ header }) =>
    getHeaderSettings(header, { apiVersion, banks: { pid: 0, rate: 0 } });
  let earlierFlight;
  let latestFlight;

  beforeAll(async () => {
    const logs = await openLogs(readContent(flash));
    [earlierFlight, latestFlight] = await Promise.all(
      logs.map((log) => decodeFlight(log, skipYield)),
    );
  });

  test('returns the same bytes for a part as for the whole flash', () => {
    expect(flash.readRange(3000, 5000)).toEqual(flash.readRange(0, 10_000).subarray(3000, 8000));
  });

  test('flew its latest flight with the stored settings', () => {
    expect(values).toMatchObject(getSettings(latestFlight));
  });

  test('has one tuning change between the flights', () => {
    const changes = diffValues(getSettings(earlierFlight), getSettings(latestFlight));

    expect(changes).toEqual([{ key: 'roll_f_gain', bank: 0, oldValue: 120, newValue: 100 }]);
  });

  test('shows that the change cured a roll overshoot', async () => {
    const before = await analyzeStickResponse(earlierFlight, 'roll', skipYield);
    const after = await analyzeStickResponse(latestFlight, 'roll', skipYield);

    expect([before.reading, after.reading]).toEqual(['overshoots', 'good']);
  });

  test('leads to a filter suggestion', async () => {
    const spectra = await computeSpectra(latestFlight, skipYield);

    const { verdict } = diagnoseVibration(latestFlight, spectra, values);

    expect(verdict.changes).toMatchObject([
      { key: 'gyro_rpm_notch_preset', oldValue: 2, newValue: 3 },
    ]);
  });

  test('droops in its hard climb', async () => {
    const { extremes } = await summarizeFlight(latestFlight, skipYield);

    expect(extremes.worstDroop.timeMs / 1000).toBeCloseTo(61, 0);
  });
});
