import { mapValues, sumBy } from 'es-toolkit';

import { getNoise } from '../../../../dev/simulator/flightLogs/noise';
import { createFlight, skipYield } from '../../../../test/support/flightLogs';
import { diagnoseVibration } from './diagnosis';
import { computeSpectra } from './spectrum';

const FREQ_SENSOR = 2 ** 28;
const DYN_NOTCH = 2 ** 29;
const RPM_FILTER = 2 ** 30;

const DEFAULT_HEADER = {
  'Firmware revision': 'Rotorflight 4.6.0',
  features: FREQ_SENSOR + RPM_FILTER,
  gyro_lpf1_type: 1,
  gyro_lpf1_static_hz: 100,
  gyro_notch_hz: '0,0',
  gyro_notch_cutoff: '0,0',
  dyn_notch_count: 6,
  dyn_notch_q: 25,
  dyn_notch_min_hz: 20,
  dyn_notch_max_hz: 240,
  gyro_rpm_notch_preset: 2,
  gyro_rpm_notch_min_hz: 20,
  gyro_rpm_notch_source_roll: '11,12,13,14,21,22,10',
};
const GEAR_RATIOS = {
  'main_rotor_gear_ratio[0]': 12,
  'main_rotor_gear_ratio[1]': 105,
  'tail_rotor_gear_ratio[0]': 10,
  'tail_rotor_gear_ratio[1]': 46,
};

type Line = [frequencyHz: number, rawDps: number, filteredDps: number];

/** At 1800 rpm: main rotor once and twice per revolution, and the tail rotor. */
const FILTERED_LINES: Line[] = [
  [30, 10, 0],
  [60, 15, 0],
  [138, 6, 0],
];

async function diagnoseTestFlight({
  lines = FILTERED_LINES,
  header = {},
  controllerValues = {},
  getHeadSpeed = (_timeS: number) => 1800,
  noiseDps = 1,
  sampleRateHz = 1000,
  durationS = 12,
}) {
  const createGyro = (amplitudeIndex: 1 | 2) => (timeS: number) =>
    noiseDps * getNoise(Math.round(timeS * 1000), 0) +
    sumBy(lines, (line) => line[amplitudeIndex] * Math.sin(2 * Math.PI * line[0] * timeS));
  const flight = await createFlight(
    { headspeed: getHeadSpeed, 'gyroRAW[0]': createGyro(1), 'gyroADC[0]': createGyro(2) },
    { sampleRateHz, durationS, headerLines: mapValues({ ...DEFAULT_HEADER, ...header }, String) },
  );
  const spectra = await computeSpectra(flight, skipYield);
  return diagnoseVibration(flight, spectra, { ...GEAR_RATIOS, ...controllerValues });
}

const addLine = (line: Line) => [...FILTERED_LINES, line];
const flyTwoHeadSpeeds = { durationS: 24, getHeadSpeed: (timeS) => (timeS < 13 ? 1800 : 2100) };

describe('peaks', () => {
  test('measures the frequency and both amplitudes of a line', async () => {
    const [peak] = (await diagnoseTestFlight({ lines: [[60, 20, 5]] })).peaks;

    expect(peak.frequencyHz).toBeCloseTo(60, 1);
    expect(peak.amplitudeDps).toBeCloseTo(20, 0);
    expect(peak.filteredAmplitudeDps).toBeCloseTo(5, 0);
  });

  test('names main rotor, tail rotor and motor lines', async () => {
    const { peaks } = await diagnoseTestFlight({ lines: addLine([262.5, 3, 0]) });

    expect(peaks.slice(0, 4).map(({ source }) => source)).toEqual([
      'main',
      'main',
      'tail',
      'motor',
    ]);
  });

  test('names a line above half the log rate as an alias', async () => {
    const [peak] = (await diagnoseTestFlight({ lines: [[276, 10, 0]], sampleRateHz: 500 })).peaks;

    expect(peak.frequencyHz).toBeCloseTo(224, 0);
    expect(peak.lines[0]).toMatchObject({ part: 'tail', harmonic: 2, isAlias: true });
  });
});

describe('findings without a change', () => {
  test('needs no change when nothing passes', async () => {
    expect(await diagnoseTestFlight({})).toMatchObject({
      ruleNumber: 12,
      shouldCheckTracking: false,
    });
  });

  test.each([
    ['steadyFlight', { durationS: 10 }],
    ['headSpeed', { getHeadSpeed: () => 0 }],
    ['logRate', { sampleRateHz: 250, getHeadSpeed: () => 2000 }],
  ])('gives no verdict for lack of %s', async (reason, options) => {
    expect((await diagnoseTestFlight(options)).verdict).toEqual({
      kind: 'insufficientData',
      reason,
    });
  });

  test('proposes nothing when the filters have changed since the flight', async () => {
    const controllerValues = { gyro_lpf1_static_hz: 90 };

    const diagnosis = await diagnoseTestFlight({ lines: addLine([180, 8, 4]), controllerValues });

    expect(diagnosis.ruleNumber).toBe(2);
  });

  test('reports a large imbalance as mechanical, even when it is filtered out', async () => {
    expect((await diagnoseTestFlight({ lines: [[30, 55, 0]] })).verdict.kind).toBe('mechanical');
  });

  test('adds the tracking note for a moderate imbalance', async () => {
    const diagnosis = await diagnoseTestFlight({ lines: [[30, 30, 0]] });

    expect(diagnosis).toMatchObject({ ruleNumber: 12, shouldCheckTracking: true });
  });

  test.each<[string, Line[]]>([
    ['notchMissesLine', [[60, 15, 8]]],
    ['tailLineAbsent', [FILTERED_LINES[0], [163, 8, 5]]],
    [
      'mainOrdersShifted',
      [
        [35, 10, 9],
        [70, 15, 12],
      ],
    ],
  ])('asks to check the gear ratios on the evidence %s', async (evidence, lines) => {
    expect((await diagnoseTestFlight({ lines })).verdict).toMatchObject({
      kind: 'checkGearRatios',
      evidence,
    });
  });

  test('only names a peak that the dynamic notch already misses', async () => {
    const header = { features: FREQ_SENSOR + RPM_FILTER + DYN_NOTCH };

    expect((await diagnoseTestFlight({ lines: addLine([103, 8, 5]), header })).ruleNumber).toBe(11);
  });
});

describe('proposed changes', () => {
  test('enables the RPM filter at the medium preset', async () => {
    const header = { features: FREQ_SENSOR, gyro_rpm_notch_preset: 1 };

    const { verdict } = await diagnoseTestFlight({ lines: [[60, 15, 12]], header });

    expect(verdict.changes).toMatchObject([
      { key: 'feature.RPM_FILTER', oldValue: 0, newValue: 1 },
      { key: 'gyro_rpm_notch_preset', oldValue: 1, newValue: 2 },
    ]);
  });

  test('lowers the notch minimum to 80 % of the rotor frequency', async () => {
    const { verdict } = await diagnoseTestFlight({
      lines: [[22, 10, 6]],
      getHeadSpeed: () => 1320,
    });

    expect(verdict.changes).toMatchObject([
      { key: 'gyro_rpm_notch_min_hz', newValue: 17, limitMin: 10, limitMax: 20 },
    ]);
  });

  test('raises the preset to the lowest that covers the line', async () => {
    const header = { gyro_rpm_notch_preset: 1, gyro_rpm_notch_source_roll: '11,12,14,21' };

    const { verdict } = await diagnoseTestFlight({ lines: addLine([90, 8, 5]), header });

    expect(verdict.changes).toMatchObject([{ key: 'gyro_rpm_notch_preset', newValue: 2 }]);
  });

  test('places the free static notch on a frame resonance', async () => {
    const header = { gyro_notch_hz: '200,0', gyro_notch_cutoff: '170,0' };

    const { verdict } = await diagnoseTestFlight({
      ...flyTwoHeadSpeeds,
      lines: [[100, 8, 5]],
      header,
    });

    expect(verdict.changes).toMatchObject([
      { key: 'gyro_notch2_hz', newValue: 100, limitMin: 60, limitMax: 450 },
      { key: 'gyro_notch2_cutoff', newValue: 85, limitMin: 79, limitMax: 99 },
    ]);
  });

  test('enables two dynamic notches for an unassigned peak', async () => {
    const { verdict } = await diagnoseTestFlight({ lines: addLine([103, 8, 5]) });

    expect(verdict.changes).toMatchObject([
      { key: 'feature.DYN_NOTCH', newValue: 1 },
      { key: 'dyn_notch_count', newValue: 2, limitMin: 2, limitMax: 4 },
    ]);
  });

  test.each([
    [100, 90],
    [85, 80],
  ])('lowers a low-pass of %d Hz to %d Hz for broadband noise', async (oldValue, newValue) => {
    const { verdict } = await diagnoseTestFlight({
      noiseDps: 35,
      header: { gyro_lpf1_static_hz: oldValue },
    });

    expect(verdict.changes).toMatchObject([{ key: 'gyro_lpf1_static_hz', oldValue, newValue }]);
  });

  test.each([
    ['noFastRpmSource', { lines: [[60, 15, 12]], header: { features: 0 } }],
    ['customNotchTable', { lines: addLine([180, 8, 4]), header: { gyro_rpm_notch_preset: 0 } }],
    ['logRateTooLow', { ...flyTwoHeadSpeeds, lines: [[100, 8, 5]], sampleRateHz: 500 }],
    ['frequencyOutOfRange', { lines: addLine([330, 8, 5]) }],
    ['atLimit', { noiseDps: 35, header: { gyro_lpf1_static_hz: 80 } }],
  ])('withholds the change for the reason %s', async (withheldReason, options) => {
    expect((await diagnoseTestFlight(options)).verdict).toMatchObject({
      changes: [],
      withheldReason,
    });
  });
});
