import {
  DIRECTION_VECTORS,
  getAlignmentValues,
  type BoardAlignment,
  type Direction,
} from '../../radio/boardMounting';
import { getNearestDirection, getUpVector, solveAlignment } from '../solveAlignment';
import { createGestureStage, passWhen } from './liveCheck';
import type { LiveCheck, LiveSample, StageInput, Verdict } from './liveCheck';

const MIN_TILT_DEGREES = 20;
const MIN_TURN_DEGREES = 30;

/** Returns the side that the controller senses as lowered, or null while it is about level. */
function findLowSide({ attitudeDegrees }: LiveSample): Direction | null {
  const [x, y, z] = getUpVector(attitudeDegrees);
  const isTilted = z < Math.cos((MIN_TILT_DEGREES * Math.PI) / 180);
  return isTilted ? getNearestDirection([-x, -y, 0]) : null;
}

function evaluateUpright(alignment: BoardAlignment, { sample }: StageInput): Verdict {
  if (findLowSide(sample) === null) return 'passed';
  const sensed = getUpVector(sample.attitudeDegrees);
  if (getNearestDirection(sensed) === 'up') return { failureId: 'notUpright' };
  const solution = solveAlignment(alignment, [{ sensed, actual: 'up' }]);
  return { failureId: 'notUpright', correction: getAlignmentValues(solution) };
}

function evaluateNoseDown(alignment: BoardAlignment, { sample }: StageInput): Verdict {
  const lowSide = findLowSide(sample);
  if (lowSide === null || lowSide === 'forward') return passWhen(lowSide !== null);
  const solution = solveAlignment(alignment, [
    { sensed: DIRECTION_VECTORS.up, actual: 'up' },
    { sensed: DIRECTION_VECTORS[lowSide], actual: 'forward' },
  ]);
  return { failureId: 'wrongTilt', correction: getAlignmentValues(solution) };
}

/** The nose can still be down from the stage before, so only the opposite side fails. */
function evaluateRollRight({ sample }: StageInput): Verdict {
  const lowSide = findLowSide(sample);
  return lowSide === 'left' ? { failureId: 'oppositeMove' } : passWhen(lowSide === 'right');
}

function evaluateNoseRight({ sample, recording }: StageInput): Verdict {
  const [firstSample = sample] = recording;
  const difference = sample.attitudeDegrees.yaw - firstSample.attitudeDegrees.yaw;
  const turnDegrees = ((difference + 540) % 360) - 180;
  if (turnDegrees <= -MIN_TURN_DEGREES) return { failureId: 'oppositeMove' };
  return passWhen(turnDegrees >= MIN_TURN_DEGREES);
}

export function createTiltCheck(alignment: BoardAlignment): LiveCheck {
  return {
    stages: [
      {
        id: 'upright',
        needsConfirmation: true,
        evaluate: (input) => evaluateUpright(alignment, input),
      },
      createGestureStage('noseDown', (input) => evaluateNoseDown(alignment, input)),
      createGestureStage('rollRight', evaluateRollRight),
      createGestureStage('noseRight', evaluateNoseRight),
    ],
  };
}
