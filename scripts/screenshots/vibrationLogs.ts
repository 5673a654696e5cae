import { sumBy } from 'es-toolkit';
import { getLatestFlightOptions } from '../../dev/simulator/flightLogs/demoFlash';
import { createFlightScript } from '../../dev/simulator/flightLogs/flightScript';
import { getNoise } from '../../dev/simulator/flightLogs/noise';
import { createSyntheticLog } from '../../dev/simulator/flightLogs/syntheticLog';
import { getDemoModel, readContent } from './flightSteps';

const SAMPLE_RATE_HZ = 1000;
const DURATION_S = 64;
const AXIS_INDEXES = [0, 1, 2];

interface VibrationLine {
  readonly getFrequencyHz: (rotorHz: number) => number;
  readonly rawDps: number;
  readonly filteredDps: number;
}

const createRotorLine = (order: number, rawDps: number, filteredDps = 0): VibrationLine => ({
  getFrequencyHz: (rotorHz) => order * rotorHz,
  rawDps,
  filteredDps,
});

const DEMO_TAIL_ORDER = 104 / 22;
const MAIN_LINES = [createRotorLine(1, 9), createRotorLine(2, 17)];
const ROTOR_LINES = [...MAIN_LINES, createRotorLine(DEMO_TAIL_ORDER, 6)];
const FRAME_LINE = { getFrequencyHz: () => 173, rawDps: 14, filteredDps: 8 };

/** A hover of the demo's helicopter, for an equal time at each of `headSpeedsRpm`. */
function createHoverFile(lines: readonly VibrationLine[], headSpeedsRpm = [1550]): Buffer {
  const options = { ...getLatestFlightOptions(getDemoModel()), durationS: DURATION_S };
  const log = createSyntheticLog({
    ...createFlightScript({ ...options, sampleRateHz: SAMPLE_RATE_HZ }),
    fieldNames: [
      'headspeed',
      ...AXIS_INDEXES.flatMap((index) => [`gyroRAW[${index}]`, `gyroADC[${index}]`]),
    ],
    getFrame(timeS) {
      const rpm = headSpeedsRpm[Math.floor((timeS / DURATION_S) * headSpeedsRpm.length)] ?? 0;
      const getWave = (line: VibrationLine) =>
        Math.sin(2 * Math.PI * line.getFrequencyHz(rpm / 60) * timeS);
      const noiseDps = getNoise(Math.round(timeS * SAMPLE_RATE_HZ), 1);
      const rawDps = sumBy(lines, (line) => line.rawDps * getWave(line)) + 2 * noiseDps;
      const filteredDps = sumBy(lines, (line) => line.filteredDps * getWave(line)) + noiseDps;
      return [rpm, ...AXIS_INDEXES.flatMap(() => [rawDps, filteredDps])].map(Math.round);
    },
  });
  return readContent(log);
}

/** One log for each verdict that the demo's own flights do not give. */
export const VERDICT_LOGS = {
  'no-change': () => createHoverFile(ROTOR_LINES),
  mechanical: () => createHoverFile([...ROTOR_LINES, createRotorLine(1, 55)]),
  'gear-ratios': () => createHoverFile([...MAIN_LINES, createRotorLine(DEMO_TAIL_ORDER, 12, 8)]),
  'unassigned-peak': () => createHoverFile([...ROTOR_LINES, FRAME_LINE]),
  'frame-resonance': () => createHoverFile([...ROTOR_LINES, FRAME_LINE], [1550, 1900]),
};
