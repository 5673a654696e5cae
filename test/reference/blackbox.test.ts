import { readdirSync, readFileSync } from 'node:fs';

import { concatBytes } from '@noble/hashes/utils.js';
import { difference } from 'es-toolkit';

import { decodeFlight } from '../../src/domain/blackbox/decodeFlight';
import { computeFieldStatistics } from '../../src/domain/blackbox/decoder/fieldStatistics';
import { findPreviousLog } from '../../src/domain/blackbox/download/logFinder';
import { AXES } from '../../src/domain/blackbox/flight';
import { diagnoseVibration } from '../../src/domain/blackbox/vibration/diagnosis';
import { computeSpectra } from '../../src/domain/blackbox/vibration/spectrum';
import { createByteSource } from '../../src/domain/byteSource';
import { listFrames, openLogs, skipYield } from '../support/flightLogs';
import { getReferencePath } from './referenceFiles';

const MIN_COMPARED_AMPLITUDE_DPS = 2;

const names = readdirSync(getReferencePath('blackbox'))
  .filter((fileName) => fileName.endsWith('.bbl'))
  .map((fileName) => fileName.replace('.bbl', ''));

const readLogBytes = (name: string) => readFileSync(getReferencePath('blackbox', `${name}.bbl`));
const readExpected = (name: string) =>
  JSON.parse(readFileSync(getReferencePath('blackbox', `${name}.expected.json`), 'utf8'));

async function decodeFlights(name: string) {
  const logs = await openLogs(readLogBytes(name));
  return Promise.all(logs.map((log) => decodeFlight(log, skipYield)));
}

test.each(names.filter((name) => !readExpected(name).derivation))(
  '%s has the frames and field statistics of the official decoder',
  async (name) => {
    const logs = await openLogs(readLogBytes(name));

    const results = await Promise.all(
      logs.map(async (log) => {
        const { mainFrameCount, durationUs } = await decodeFlight(log, skipYield);
        const fieldStatistics = await computeFieldStatistics(log, skipYield);
        return { mainFrameCount, durationUs, fieldStatistics };
      }),
    );

    expect(readExpected(name).logs).toMatchObject(results);
  },
);

test.each(names)('%s has the expected peaks, within one bin and 10 %%', async (name) => {
  for (const [index, flight] of (await decodeFlights(name)).entries()) {
    const expected = readExpected(name).logs[index].spectrum;
    const [spectrum] = await computeSpectra(flight, skipYield, { shouldIncludeGround: true });
    expect(spectrum?.segmentCount).toBe(expected?.segmentCount);

    for (const axis of expected ? AXES : []) {
      for (const { frequencyHz, amplitudeDps } of expected.peaks[axis]) {
        if (amplitudeDps < MIN_COMPARED_AMPLITUDE_DPS) continue;
        const peak = spectrum.axes[axis].peaks.find(
          (candidate) => Math.abs(candidate.frequencyHz - frequencyHz) <= spectrum.binWidthHz,
        );
        expect(Math.abs(peak.amplitudeDps / amplitudeDps - 1)).toBeLessThanOrEqual(0.1);
      }
    }
  }
});

test.each([
  ['sim-rpm-filter-off', ['enableRpmFilter']],
  ['sim-rpm-filter-on', ['noChange']],
  ['sim-three-logs', ['noChange', 'insufficientData', 'noChange']],
  ['sim-benchmark-5min', ['noChange']],
])('%s leads to %j', async (name, expectedKinds) => {
  const { motorToMainRatio, configuredTailToMainRatio } = readExpected(name).simulation;
  const gearRatios = {
    'main_rotor_gear_ratio[0]': 100,
    'main_rotor_gear_ratio[1]': 100 * motorToMainRatio,
    'tail_rotor_gear_ratio[0]': 100,
    'tail_rotor_gear_ratio[1]': 100 * configuredTailToMainRatio,
  };

  const kinds = [];
  for (const flight of await decodeFlights(name)) {
    const spectra = await computeSpectra(flight, skipYield);
    kinds.push(diagnoseVibration(flight, spectra, gearRatios).verdict.kind);
  }

  expect(kinds).toEqual(expectedKinds);
});

test('accepts only frames of the undamaged log from the damaged one', async () => {
  const listFileFrames = async (name: string) =>
    Promise.all((await openLogs(readLogBytes(name))).map(listFrames));
  const intactLogs = await listFileFrames('sim-three-logs');

  const damagedLogs = await listFileFrames('sim-damaged');

  expect(damagedLogs.map(({ length }) => length)).toEqual([1415, 13_659]);
  expect(difference(damagedLogs.flat(), intactLogs.flat())).toEqual([]);
});

test('finds every log of a flash image by backward search', async () => {
  const expectedStarts = [];
  let image: Uint8Array = new Uint8Array();
  for (const name of names) {
    expectedStarts.push(...readExpected(name).logs.map((log) => image.length + log.startOffset));
    image = concatBytes(image, readLogBytes(name));
  }
  const flash = createByteSource(image);

  const starts = [];
  let log = await findPreviousLog(flash, image.length);
  for (; log; log = await findPreviousLog(flash, log.flashRange.start)) {
    starts.unshift(log.flashRange.start);
  }

  expect(starts).toEqual(expectedStarts);
});
