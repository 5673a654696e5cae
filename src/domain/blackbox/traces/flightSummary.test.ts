import {
  createFlight,
  createLogBytes,
  openLog,
  type Signals,
  skipYield,
} from '../../../../test/support/flightLogs';
import { decodeFlight } from '../decodeFlight';
import { EVENT } from '../decoder/logFormat';
import { summarizeFlight } from './flightSummary';

const SCRIPT = { durationS: 32 };

/** `during` from 20 to 20.5 s, and `otherwise` for the rest of the flight. */
const createPulse = (otherwise: number, during: number) => (timeS: number) =>
  timeS >= 20 && timeS < 20.5 ? during : otherwise;

const DROOP: Signals = {
  govTarget: () => 2000,
  headspeed: createPulse(2000, 1880),
  'motor[0]': createPulse(650, 850),
};

async function summarizeSignals(signals: Signals, events = []) {
  return summarizeFlight(await createFlight(signals, { ...SCRIPT, events }), skipYield);
}

test('reports the size, time and recovery of the worst droop', async () => {
  expect((await summarizeSignals(DROOP)).extremes.worstDroop).toEqual({
    timeMs: 20_000,
    percent: 6,
    lowestRpm: 1880,
    recoveryMs: 500,
    cause: 'tuning',
  });
});

test('attributes a droop at full motor output to a lack of power', async () => {
  const { extremes } = await summarizeSignals({ ...DROOP, 'motor[0]': createPulse(650, 1000) });

  expect(extremes.worstDroop.cause).toBe('power');
});

test('measures the time at full motor output', async () => {
  const { extremes } = await summarizeSignals({ ...DROOP, 'motor[0]': createPulse(650, 1000) });

  expect(extremes.throttle).toEqual({ reservePercent: 0, timeAtLimitMs: 500 });
});

test('estimates the target when the log lacks it', async () => {
  const { extremes } = await summarizeSignals({ headspeed: DROOP.headspeed });

  expect(extremes.worstDroop.percent).toBeCloseTo(6, 0);
});

test.each([true, false])(
  'sees no droop in a change of bank (logged target: %s)',
  async (isLogged) => {
    const headspeed = (timeS) => 1700 + 300 * Math.min(Math.max(timeS - 15, 0), 1);
    const govTarget = (timeS) => (isLogged ? (timeS < 15 ? 1700 : 2000) : 0);

    expect((await summarizeSignals({ headspeed, govTarget })).extremes.worstDroop).toBeNull();
  },
);

test('sees no droop in an autorotation', async () => {
  const { extremes } = await summarizeSignals({ ...DROOP, 'motor[0]': createPulse(650, 0) });

  expect(extremes.worstDroop).toBeNull();
});

test('measures how closely the head speed holds', async () => {
  const headspeed = (timeS) => 2000 + 16 * Math.sin(timeS);

  const { headSpeedHold } = await summarizeSignals({ ...DROOP, headspeed });

  expect(headSpeedHold).toEqual({ targetRpm: 2000, deviationPercent: expect.closeTo(0.8, 1) });
});

test('reports the battery sag, not the collapse at power-off', async () => {
  const Vbat = (timeS) => (timeS > 31 ? 500 : createPulse(2400, 2200)(timeS));

  const { extremes } = await summarizeSignals({ Vbat });

  expect(extremes.batterySag).toEqual({ lowestVolts: 22, timeMs: 20_000, sagVolts: 2 });
});

test('counts a rescue once through all its phases', async () => {
  const events = [1, 3, 4, 0].map((value, i) => ({
    timeS: 10 + i,
    type: EVENT.rescueState,
    value,
  }));

  expect((await summarizeSignals(DROOP, events)).extremes.rescueTimesMs).toEqual([
    expect.closeTo(10_000, -2),
  ]);
});

test('claims no extremes for a partial download', async () => {
  const log = await openLog(createLogBytes(DROOP, SCRIPT));
  const flight = await decodeFlight({ ...log, ranges: [{ start: 0, end: 150_000 }] }, skipYield);

  expect((await summarizeFlight(flight, skipYield)).extremes).toBeNull();
});
