import {
  createFlight,
  createLogBytes,
  openLog,
  skipYield,
} from '../../../../test/support/flightLogs';
import { decodeFlight } from '../decodeFlight';
import { buildTraces, getTraceSegments, getTraceValue } from './traces';

const WHOLE_FLIGHT = { startMs: 0, endMs: 16_000, maxPointCount: 300 };

async function createTraces(signals) {
  return buildTraces(await createFlight(signals), skipYield);
}

test.each([20, 300, 3000])(
  'keeps a dip of one frame visible at %d points',
  async (maxPointCount) => {
    const traces = await createTraces({ headspeed: (timeS) => (timeS === 7 ? 1500 : 2000) });

    const [points] = getTraceSegments(traces, 'headRpm', { ...WHOLE_FLIGHT, maxPointCount });

    expect(points.filter(({ minimum }) => minimum === 1500)).toHaveLength(1);
  },
);

test('returns between half and all of the requested points', async () => {
  const traces = await createTraces({ headspeed: () => 2000 });

  const [points] = getTraceSegments(traces, 'headRpm', { ...WHOLE_FLIGHT, endMs: 10_000 });

  expect(points.length).toBeGreaterThanOrEqual(150);
  expect(points.length).toBeLessThanOrEqual(300);
});

test('breaks the line where the heading wraps', async () => {
  const traces = await createTraces({ 'attitude[2]': (timeS) => (3000 + 100 * timeS) % 3600 });

  const segments = getTraceSegments(traces, 'yaw', WHOLE_FLIGHT);

  expect(segments).toHaveLength(2);
  expect(segments.flat().filter(({ minimum, maximum }) => maximum - minimum > 2)).toEqual([]);
});

test('breaks the line where frames are lost', async () => {
  const log = await openLog(createLogBytes({ headspeed: () => 2000 }).fill(0xff, 30_000, 33_000));
  const traces = await buildTraces(await decodeFlight(log, skipYield), skipYield);

  expect(getTraceSegments(traces, 'headRpm', WHOLE_FLIGHT)).toHaveLength(2);
});

test('joins the points of a partial download', async () => {
  const log = await openLog(createLogBytes({ headspeed: () => 2000 }));
  const ranges = [0, 30_000, 60_000].map((start) => ({ start, end: start + 1000 }));
  const traces = await buildTraces(await decodeFlight({ ...log, ranges }, skipYield), skipYield);

  expect(getTraceSegments(traces, 'headRpm', WHOLE_FLIGHT)).toHaveLength(1);
});

test('has no trace for a channel that was not recorded', async () => {
  const traces = await createTraces({ headspeed: () => 2000 });

  expect(Object.keys(traces.channels)).toEqual(['headRpm']);
});

test('leaves zero readings out of the battery trace', async () => {
  const traces = await createTraces({ Vbat: (timeS) => (timeS < 1 ? 0 : 2450) });

  expect(traces.channels.batteryV.range).toEqual({ minimum: 24.5, maximum: 24.5 });
});

test('reads the value under the cursor in display units', async () => {
  const flight = await createFlight({ 'motor[0]': (timeS) => 50 * timeS });

  expect(getTraceValue(flight, 'govPct', 10_000)).toBe(50);
});
