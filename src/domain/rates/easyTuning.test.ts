import fc from 'fast-check';
import { actualProfile, rotorflightProfile } from '../../../test/fixtures/rateProfiles';
import { EASY_SLIDERS, getEasySliderRange, getEasyTuning, moveEasySlider } from './easyTuning';
import type { EasySlider } from './easyTuning';
import type { RateProfile } from './rateProfile';

function applyMoves(base: RateProfile, ...moves: [EasySlider, number][]) {
  return moves.reduce(
    (tuning, [slider, position]) => moveEasySlider(base, tuning, slider, position),
    getEasyTuning(base, base),
  ).profile;
}

test('the sliders start at the full-stick values', () => {
  expect(getEasyTuning(rotorflightProfile, rotorflightProfile).positions).toEqual({
    cyclicSpeed: 250,
    yawSpeed: 400,
    calmness: 40,
    bladePitch: 12.5,
  });
});

test('cyclic speed keeps the centre ratio and the roll-to-pitch ratio of Actual rates', () => {
  expect(applyMoves(actualProfile, ['cyclicSpeed', 480]).axes).toEqual({
    ...actualProfile.axes,
    roll: { rcRate: 24, superRate: 48, expo: 20 },
    pitch: { rcRate: 23, superRate: 40, expo: 10 },
  });
});

test('yaw speed changes only the yaw rate of Rotorflight rates', () => {
  expect(applyMoves(rotorflightProfile, ['yawSpeed', 600]).axes).toEqual({
    ...rotorflightProfile.axes,
    yaw: { rcRate: 120, superRate: 12, expo: 50 },
  });
});

test('calmness changes only the centre rate of Actual rates', () => {
  const { yaw } = applyMoves(actualProfile, ['calmness', 60]).axes;

  expect(yaw).toEqual({ rcRate: 20, superRate: 50, expo: 0 });
});

test('calmness keeps the full-stick rate when the centre rate determines it', () => {
  const roll = { rcRate: 30, superRate: 20, expo: 0 };
  const base = { ...actualProfile, axes: { ...actualProfile.axes, roll } };

  expect(applyMoves(base, ['calmness', 50]).axes.roll).toEqual({
    rcRate: 15,
    superRate: 30,
    expo: 0,
  });
});

test('blade pitch sets both collective rates of Actual rates', () => {
  const { collective } = applyMoves(actualProfile, ['bladePitch', 13]).axes;

  expect(collective).toEqual({ rcRate: 52, superRate: 52, expo: 0 });
});

test('a speed change does not move the calmness slider', () => {
  const profile = applyMoves(actualProfile, ['cyclicSpeed', 130]);

  expect(getEasyTuning(actualProfile, profile).positions.calmness).toBe(50);
});

test.each([actualProfile, rotorflightProfile])(
  'returning every slider restores the $type values exactly',
  (base) => {
    const moveArbitrary = fc.constantFrom(...EASY_SLIDERS).chain((slider) => {
      const { min, max, step } = getEasySliderRange(base.type, slider);
      const stepCounts = fc.integer({ min: min / step, max: max / step });
      return stepCounts.map((stepCount): [EasySlider, number] => [slider, stepCount * step]);
    });
    const { positions } = getEasyTuning(base, base);
    const returnMoves = EASY_SLIDERS.map((slider): [EasySlider, number] => [
      slider,
      positions[slider],
    ]);

    fc.assert(
      fc.property(fc.array(moveArbitrary), (moves) => {
        expect(applyMoves(base, ...moves, ...returnMoves)).toEqual(base);
      }),
    );
  },
);
