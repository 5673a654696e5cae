import { readFileSync } from 'node:fs';

import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { difference, mapValues, sum } from 'es-toolkit';
import fc from 'fast-check';

import expected from '../../../../test/fixtures/blackbox/hover.expected.json';
import {
  createLogBytes,
  listFrames,
  openLog,
  skipYield,
} from '../../../../test/support/flightLogs';
import { decodeFlight } from '../decodeFlight';
import { computeFieldStatistics } from './fieldStatistics';
import { START_LINE } from './logFormat';

const hoverBytes = readFileSync('test/fixtures/blackbox/hover.bbl');
const [I, P, G, H] = utf8ToBytes('IPGH');
/** Iteration 0, time 100, and three fields at 0. */
const INTRA_FRAME = [I, 0, 100, 0, 0, 0];

/** A log of three fields, whose inter frames hold plain values in `encoding`. */
function openTestLog(encoding: number, frameBytes: number[], extraLines: string[] = []) {
  const lines = [
    'Data version:2',
    'Field I name:loopIteration,time,a,b,c',
    'Field I predictor:0,0,0,0,0',
    'Field I encoding:1,1,0,0,0',
    'Field P predictor:6,1,0,0,0',
    `Field P encoding:9,9,${encoding},${encoding},${encoding}`,
    ...extraLines,
  ];
  const header = utf8ToBytes(START_LINE + lines.map((line) => `H ${line}\n`).join(''));
  return openLog(concatBytes(header, Uint8Array.from(frameBytes)));
}

test('decodes every field of a firmware log as the official decoder does', async () => {
  const statistics = await computeFieldStatistics(await openLog(hoverBytes), skipYield);

  expect(mapValues(statistics, (field) => field.sum)).toEqual(expected.fieldSums);
});

test('decodes the needed columns while skipping the others', async () => {
  const { mainFrameCount, columns } = await decodeFlight(await openLog(hoverBytes), skipYield);

  expect(mainFrameCount).toBe(expected.mainFrameCount);
  expect(sum([...columns.rollRawGyro])).toBe(expected.fieldSums['gyroRAW[0]']);
  expect(sum([...columns.motorOutput])).toBe(expected.fieldSums['motor[0]']);
});

test.each([
  ['2-bit triple', 7, [0b00_01_11_10], '1,-1,-2'],
  ['4-bit triple', 7, [0x47, 0x8f], '7,-8,-1'],
  ['6-bit triple', 7, [0x9f, 0x20, 0x01], '31,-32,1'],
  [
    'triple of 1, 2 and 3 bytes',
    7,
    [0b11_10_01_00, 0xff, 0x00, 0x01, 0, 0, 0x80],
    '-1,256,-8388608',
  ],
  ['masked group', 6, [0b101, 3, 0xd8, 0x04], '-2,0,300'],
])('decodes a %s', async (_name, encoding, bytes, expectedValues) => {
  const frames = await listFrames(await openTestLog(encoding, [...INTRA_FRAME, P, ...bytes]));

  expect(frames[1]).toBe(`1,100,${expectedValues}`);
});

test('keeps its history across GPS frames', async () => {
  const gpsLines = ['Field H encoding:0,0', 'Field G encoding:1,0,0'];
  const gpsFrames = [H, 0x81, 0x01, 0x49, G, 5, 0x50, 0x50];

  const log = await openTestLog(0, [...INTRA_FRAME, ...gpsFrames, P, 2, 4, 6], gpsLines);

  expect(await listFrames(log)).toEqual(['0,100,0,0,0', '1,100,1,2,3']);
});

test('measures the duration across a wrap of the 32-bit clock', async () => {
  const bytes = createLogBytes({ headspeed: () => 2000 }, { startTimeUs: 2 ** 32 - 3_000_000 });

  const flight = await decodeFlight(await openLog(bytes), skipYield);

  expect(flight).toMatchObject({ mainFrameCount: 8000, durationUs: 15_998_000, gapIndexes: [] });
});

test('resumes at the next intra frame after erased bytes', async () => {
  const intactFrames = await listFrames(await openLog(hoverBytes));

  const frames = await listFrames(
    await openLog(Uint8Array.from(hoverBytes).fill(0xff, 9000, 11_000)),
  );

  expect(difference(frames, intactFrames)).toEqual([]);
  expect(frames.at(-1)).toBe(intactFrames.at(-1));
});

test('decodes only true frames from any byte range', async () => {
  const log = await openLog(hoverBytes);
  const intactFrames = await listFrames(log);

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 6000, max: 20_000 }), async (start) => {
      const ranges = [
        { start: 0, end: 4200 },
        { start, end: start + 2000 },
      ];
      const frames = await listFrames({ ...log, ranges });

      expect(difference(frames, intactFrames)).toEqual([]);
      expect(frames.length).toBeGreaterThan(8);
    }),
  );
});

test('recovers after a gap of minutes', async () => {
  const log = await openLog(createLogBytes({ headspeed: () => 2000 }, { durationS: 160 }));
  const { sizeBytes } = log.source;
  const ranges = [
    { start: 0, end: 2000 },
    { start: sizeBytes - 2000, end: sizeBytes },
  ];

  const flight = await decodeFlight({ ...log, ranges }, skipYield);

  expect(flight).toMatchObject({ durationUs: 159_998_000, isComplete: false });
});

test('returns ascending times for any bytes after a header', async () => {
  const frameByte = fc.oneof(fc.constantFrom(...utf8ToBytes('IPSE'), 0, 0xff), fc.nat(255));

  await fc.assert(
    fc.asyncProperty(fc.array(frameByte, { maxLength: 3000, size: 'max' }), async (bytes) => {
      const log = await openLog(concatBytes(hoverBytes.subarray(0, 5000), Uint8Array.from(bytes)));
      const { timesUs } = await decodeFlight(log, skipYield);

      expect(timesUs).toEqual(timesUs.slice().sort());
    }),
  );
});

test('stops early in megabytes of false markers', async () => {
  const falseFrames = new Uint8Array(8_000_000).map((_, index) => (index % 101 < 20 ? P : 1));
  const log = await openLog(concatBytes(hoverBytes, falseFrames));

  const flight = await decodeFlight(log, skipYield);

  expect(flight.isComplete).toBe(false);
  expect(flight.corruptFrameCount).toBeLessThan(50_000);
});

test('holds every frame of a log whose frames have the smallest possible size', async () => {
  const interFrames = Array(500).fill([P, 0]).flat();

  const log = await openTestLog(7, [...INTRA_FRAME, ...interFrames]);

  expect((await decodeFlight(log, skipYield)).timesUs).toHaveLength(501);
});

test('treats a sensor that reads 0 throughout as absent', async () => {
  const bytes = createLogBytes({ headspeed: () => 0, Vbat: () => 0, EscV: () => 2400 });

  const { columns } = await decodeFlight(await openLog(bytes), skipYield);

  expect(columns.headSpeed).toBeUndefined();
  expect(columns.batteryVoltage[0]).toBe(2400);
});
