import { open } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { mapValues } from 'es-toolkit';

import { decodeFlight } from '../src/domain/blackbox/decodeFlight';
import { computeFieldStatistics } from '../src/domain/blackbox/decoder/fieldStatistics';
import { type FileLog, openLogFile } from '../src/domain/blackbox/logFile';
import { createTimeSlicer } from '../src/domain/timeSlicer';
import { diagnoseVibration } from '../src/domain/blackbox/vibration/diagnosis';
import { computeSpectra, type Spectrum } from '../src/domain/blackbox/vibration/spectrum';
import type { ByteSource } from '../src/domain/byteSource';
import { systemClock } from '../src/domain/clock';
import type { SettingValues } from '../src/domain/settings/settingValues';

const USAGE = 'Usage: npm run inspect:log -- FILE [--motor-ratio NUMBER] [--tail-ratio NUMBER]';
const LISTED_PEAK_COUNT = 5;

const yieldIfDue = createTimeSlicer(systemClock);

/** `text` is the part's revolutions per revolution of the main rotor. */
function parseGearRatio(key: string, text: string | undefined): SettingValues {
  if (text === undefined) return {};
  const ratio = Number(text);
  if (!(ratio > 0)) throw new Error(`Gear ratio "${text}" is not a positive number`);
  return { [`${key}[0]`]: 1, [`${key}[1]`]: ratio };
}

function formatSpectrum({ sampleRateHz, fftSize, segmentCount, headSpeedRpm, axes }: Spectrum) {
  return {
    sourceField: axes.roll.raw ? 'gyroRAW' : 'gyroADC',
    sampleRateHz,
    fftSize,
    segmentCount,
    headspeedRpm: headSpeedRpm,
    peaks: mapValues(axes, ({ peaks }) =>
      peaks.slice(0, LISTED_PEAK_COUNT).map((peak) => ({
        frequencyHz: peak.frequencyHz,
        order: headSpeedRpm && (peak.frequencyHz * 60) / headSpeedRpm,
        amplitudeDps: peak.amplitudeDps,
        filteredAmplitudeDps: peak.filteredAmplitudeDps,
      })),
    ),
  };
}

async function inspectLog(log: FileLog, gearRatios: SettingValues) {
  const flight = await decodeFlight(log, yieldIfDue);
  const diagnosis = diagnoseVibration(flight, await computeSpectra(flight, yieldIfDue), gearRatios);
  // Other tools do not use the airborne events, so the comparable spectrum ignores them too.
  const [spectrum] = await computeSpectra(flight, yieldIfDue, { shouldIncludeGround: true });
  return {
    startOffset: log.fileRange.start,
    endOffset: log.fileRange.end,
    fieldNames: log.header.fieldNames,
    mainFrameCount: flight.mainFrameCount,
    corruptFrameCount: flight.corruptFrameCount,
    durationUs: flight.durationUs,
    fieldStatistics: await computeFieldStatistics(log, yieldIfDue),
    spectrum: spectrum ? formatSpectrum(spectrum) : null,
    diagnosisRuleNumber: diagnosis.ruleNumber,
    verdict: diagnosis.verdict,
  };
}

async function inspectFile(file: ByteSource, gearRatios: SettingValues) {
  const logs = [];
  for (const [index, log] of (await openLogFile(file, yieldIfDue)).entries()) {
    logs.push({ index, ...(await inspectLog(log, gearRatios)) });
  }
  return { sizeBytes: file.sizeBytes, logCount: logs.length, logs };
}

async function inspectLogFile() {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'motor-ratio': { type: 'string' }, 'tail-ratio': { type: 'string' } },
  });
  const [path] = positionals;
  if (!path) throw new Error(USAGE);
  const gearRatios = {
    ...parseGearRatio('main_rotor_gear_ratio', options['motor-ratio']),
    ...parseGearRatio('tail_rotor_gear_ratio', options['tail-ratio']),
  };

  const handle = await open(path);
  try {
    const file: ByteSource = {
      sizeBytes: (await handle.stat()).size,
      readRange: async (offset, length) =>
        (await handle.read(new Uint8Array(length), 0, length, offset)).buffer,
    };
    console.log(JSON.stringify(await inspectFile(file, gearRatios), null, 2));
  } finally {
    await handle.close();
  }
}

inspectLogFile().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
