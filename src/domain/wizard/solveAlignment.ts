import { maxBy, sumBy } from 'es-toolkit';
import {
  computeBoardAxes,
  DIRECTION_VECTORS,
  DIRECTIONS,
  SQUARE_ALIGNMENTS,
  type BoardAlignment,
  type Direction,
  type Vector,
} from '../radio/boardMounting';

/** A direction as the controller sensed it, and the direction that it really was. */
interface SensedDirection {
  readonly sensed: Vector;
  readonly actual: Direction;
}

const BOARD_AXES = ['arrow', 'left', 'top'] as const;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Rounds away floating-point noise, so that of equally good alignments the first is chosen. */
const SCORE_RESOLUTION = 1e6;

function computeDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getNearestDirection(vector: Vector): Direction {
  return maxBy(DIRECTIONS, (direction) => computeDotProduct(vector, DIRECTION_VECTORS[direction]));
}

/** Returns the direction of the sky in the model's frame. Positive is roll right and nose down. */
export function getUpVector(attitudeDegrees: { roll: number; pitch: number }): Vector {
  const roll = attitudeDegrees.roll * RADIANS_PER_DEGREE;
  const pitch = attitudeDegrees.pitch * RADIANS_PER_DEGREE;
  return [-Math.sin(pitch), Math.cos(pitch) * Math.sin(roll), Math.cos(pitch) * Math.cos(roll)];
}

/** Returns the square alignment under which the directions sensed with `current` would be right. */
export function solveAlignment(
  current: BoardAlignment,
  directions: readonly SensedDirection[],
): BoardAlignment {
  const currentAxes = computeBoardAxes(current);

  // Compares the two directions along the board's own axes, which no alignment changes.
  function getScore(candidate: BoardAlignment): number {
    const candidateAxes = computeBoardAxes(candidate);
    const agreement = sumBy(directions, ({ sensed, actual }) =>
      sumBy(
        BOARD_AXES,
        (axis) =>
          computeDotProduct(sensed, currentAxes[axis]) *
          computeDotProduct(DIRECTION_VECTORS[actual], candidateAxes[axis]),
      ),
    );
    return Math.round(agreement * SCORE_RESOLUTION);
  }
  return maxBy(SQUARE_ALIGNMENTS, getScore) ?? current;
}
