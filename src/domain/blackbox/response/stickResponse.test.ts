import { range } from 'es-toolkit';

import { getNoise, getSmoothNoise } from '../../../../dev/simulator/flightLogs/noise';
import { createFlight, skipYield } from '../../../../test/support/flightLogs';
import { EVENT } from '../decoder/logFormat';
import { analyzeStickResponse } from './stickResponse';

const DURATION_S = 40;
const SUBSTEP_COUNT = 20;

const moveSharply = (timeMs: number) => 150 * getNoise(Math.floor(timeMs / 370), 1);
const moveSmoothly = (timeMs: number) =>
  120 * getSmoothNoise(timeMs / 400, 2) + 40 * getSmoothNoise(timeMs / 70, 3);

/** Returns the output of a second-order system, once per millisecond. */
function simulateSystem(
  getInput: (timeMs: number) => number,
  frequencyHz: number,
  damping: number,
) {
  const omega = 2 * Math.PI * frequencyHz;
  const stepS = 0.001 / SUBSTEP_COUNT;
  let rate = 0;
  let acceleration = 0;
  return range(1000 * DURATION_S + 100).map((timeMs) => {
    const output = rate;
    const input = getInput(timeMs);
    for (let substep = 0; substep < SUBSTEP_COUNT; substep++) {
      acceleration += (omega ** 2 * (input - rate) - 2 * damping * omega * acceleration) * stepS;
      rate += acceleration * stepS;
    }
    return output;
  });
}

async function analyzeSystem({
  getStick = moveSharply,
  frequencyHz = 6,
  damping = 0.6,
  script = {},
}) {
  const rates = simulateSystem(getStick, frequencyHz, damping);
  const toMs = (timeS: number) => Math.round(timeS * 1000);
  const signals = {
    'setpoint[0]': (timeS) => getStick(toMs(timeS)),
    'gyroADC[0]': (timeS) => rates[toMs(timeS)] + 15 * getNoise(toMs(timeS), 9),
  };
  const flight = await createFlight(signals, {
    sampleRateHz: 1000,
    durationS: DURATION_S,
    ...script,
  });
  return analyzeStickResponse(flight, 'roll', skipYield);
}

describe.each([
  ['sharp', moveSharply, 1000],
  ['smooth', moveSmoothly, 500],
])('with %s stick movement', (_name, getStick, sampleRateHz) => {
  test.each([
    [8, 0.3, 'overshoots'],
    [6, 0.6, 'good'],
    [4, 0.5, 'good'],
    [2.5, 0.9, 'slow'],
  ])('recovers a system of %d Hz with damping %d', async (frequencyHz, damping, reading) => {
    const trueDelayMs = simulateSystem(() => 1, frequencyHz, damping).findIndex((y) => y >= 0.5);
    const trueOvershoot = 100 * Math.exp((-Math.PI * damping) / Math.sqrt(1 - damping ** 2));

    const response = await analyzeSystem({
      getStick,
      frequencyHz,
      damping,
      script: { sampleRateHz },
    });

    expect(Math.abs(response.step.delayMs - trueDelayMs)).toBeLessThanOrEqual(5);
    expect(Math.abs(response.step.overshootPercent - trueOvershoot)).toBeLessThanOrEqual(5);
    expect(response.reading).toBe(reading);
  });
});

test('reports a pure delay as lag, with no tracking error', async () => {
  const flight = await createFlight({
    'setpoint[0]': (timeS) => moveSmoothly(1000 * timeS),
    'gyroADC[0]': (timeS) => moveSmoothly(1000 * timeS - 30),
  });

  const response = await analyzeStickResponse(flight, 'roll', skipYield);

  expect(response).toMatchObject({ lagMs: 30, trackingErrorPercent: expect.closeTo(0, 0) });
});

test('gives no reading for a still stick', async () => {
  const response = await analyzeSystem({ getStick: (timeMs) => moveSharply(timeMs) / 20 });

  expect(response).toEqual({ reading: 'tooLittleData', reason: 'stickMovement' });
});

test('gives no reading for a flight in self-levelling mode', async () => {
  const events = [{ timeS: 0, type: EVENT.flightMode, value: 0b11 }];

  expect((await analyzeSystem({ script: { events } })).reading).toBe('tooLittleData');
});

test('gives no reading when the model does not follow the stick', async () => {
  const flight = await createFlight({
    'setpoint[0]': (timeS) => moveSmoothly(1000 * timeS),
    'gyroADC[0]': () => 0,
  });

  const response = await analyzeStickResponse(flight, 'roll', skipYield);

  expect(response).toEqual({ reading: 'tooLittleData', reason: 'unclearResponse' });
});
