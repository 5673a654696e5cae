import { getNoise } from './noise';

const STEP_S = 0.001;
const STICK_TIME_CONSTANT_S = 0.025;
const PULSE_DURATION_S = 0.4;
const RETURN_START_S = 0.9;

/** A second-order system from the demanded to the actual rate. */
export interface AxisDynamics {
  readonly naturalFrequencyHz: number;
  readonly dampingRatio: number;
  readonly maxRateDps: number;
  /** The time from one manoeuvre to the next; at least 2 s, so that each has died away. */
  readonly periodS: number;
}

export interface AxisMotion {
  readonly setpointDps: number;
  readonly rateDps: number;
  readonly angleDegrees: number;
}

const NO_MOTION: AxisMotion = { setpointDps: 0, rateDps: 0, angleDegrees: 0 };

function getStickPosition(timeS: number): number {
  if (timeS < PULSE_DURATION_S) return 1;
  return timeS >= RETURN_START_S && timeS < RETURN_START_S + PULSE_DURATION_S ? -1 : 0;
}

/** The stick goes one way and then the other, so the model ends where it started. */
function simulateManeuver({ naturalFrequencyHz, dampingRatio, periodS }: AxisDynamics) {
  const omega = 2 * Math.PI * naturalFrequencyHz;
  const samples: AxisMotion[] = [];
  let { setpointDps, rateDps, angleDegrees } = NO_MOTION;
  let acceleration = 0;
  for (let timeS = 0; timeS < periodS; timeS += STEP_S) {
    setpointDps += ((getStickPosition(timeS) - setpointDps) * STEP_S) / STICK_TIME_CONSTANT_S;
    const jerk = omega * omega * (setpointDps - rateDps) - 2 * dampingRatio * omega * acceleration;
    acceleration += jerk * STEP_S;
    rateDps += acceleration * STEP_S;
    angleDegrees += rateDps * STEP_S;
    samples.push({ setpointDps, rateDps, angleDegrees });
  }
  return samples;
}

/** Returns the motion at any time of `durationS` of manoeuvres, each with a different size. */
export function createAxisMotion(dynamics: AxisDynamics, durationS: number, seed: number) {
  const samples = simulateManeuver(dynamics);
  const { periodS, maxRateDps } = dynamics;
  return (timeS: number): AxisMotion => {
    const maneuverIndex = Math.floor(timeS / periodS);
    if (timeS < 0 || (maneuverIndex + 1) * periodS > durationS) return NO_MOTION;
    const sample = samples[Math.round((timeS - maneuverIndex * periodS) / STEP_S)] ?? NO_MOTION;
    const scale = maxRateDps * getNoise(maneuverIndex, seed);
    return {
      setpointDps: scale * sample.setpointDps,
      rateDps: scale * sample.rateDps,
      angleDegrees: scale * sample.angleDegrees,
    };
  };
}
