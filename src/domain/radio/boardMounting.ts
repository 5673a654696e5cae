import { isEqual } from 'es-toolkit';
import { getNumber, type SettingValues } from '../settings/settingValues';

/** In the model's frame: x points forwards, y left and z up. */
export type Vector = readonly [x: number, y: number, z: number];

/** In degrees. */
export type BoardAlignment = Readonly<Record<'roll' | 'pitch' | 'yaw', number>>;

export const ALIGNMENT_KEYS = ['align_board_roll', 'align_board_pitch', 'align_board_yaw'];

export const DIRECTIONS = ['forward', 'right', 'backward', 'left', 'up', 'down'] as const;

export type Direction = (typeof DIRECTIONS)[number];

export interface BoardMounting {
  readonly arrow: Direction;
  readonly top: Direction;
}

export const DIRECTION_VECTORS: Readonly<Record<Direction, Vector>> = {
  forward: [1, 0, 0],
  right: [0, -1, 0],
  backward: [-1, 0, 0],
  left: [0, 1, 0],
  up: [0, 0, 1],
  down: [0, 0, -1],
};

const RIGHT_ANGLES = [0, 90, 180, 270];

/** Ordered so that a mounting gets the conventional angles: no pitch if possible. */
export const SQUARE_ALIGNMENTS: readonly BoardAlignment[] = [0, 90, 270].flatMap((pitch) =>
  RIGHT_ANGLES.flatMap((roll) => RIGHT_ANGLES.map((yaw) => ({ roll, pitch, yaw }))),
);

const PARALLEL_TOLERANCE = 1e-6;

export function getBoardAlignment(values: SettingValues): BoardAlignment | undefined {
  const [roll, pitch, yaw] = ALIGNMENT_KEYS.map((key) => getNumber(values, key));
  if (roll === undefined || pitch === undefined || yaw === undefined) return undefined;
  return { roll, pitch, yaw };
}

export function getAlignmentValues({ roll, pitch, yaw }: BoardAlignment): SettingValues {
  return { align_board_roll: roll, align_board_pitch: pitch, align_board_yaw: yaw };
}

function computeSineAndCosine(degrees: number): [number, number] {
  const radians = (degrees * Math.PI) / 180;
  return [Math.sin(radians), Math.cos(radians)];
}

/** Returns where the board's arrow, left edge and top face point. */
export function computeBoardAxes(
  alignment: BoardAlignment,
): Readonly<Record<'arrow' | 'left' | 'top', Vector>> {
  const [sinRoll, cosRoll] = computeSineAndCosine(alignment.roll);
  const [sinPitch, cosPitch] = computeSineAndCosine(alignment.pitch);
  const [sinYaw, cosYaw] = computeSineAndCosine(alignment.yaw);
  return {
    arrow: [cosYaw * cosPitch, -sinYaw * cosPitch, sinPitch],
    left: [
      sinYaw * cosRoll + cosYaw * sinRoll * sinPitch,
      cosYaw * cosRoll - sinYaw * sinRoll * sinPitch,
      -sinRoll * cosPitch,
    ],
    top: [
      sinYaw * sinRoll - cosYaw * cosRoll * sinPitch,
      cosYaw * sinRoll + sinYaw * cosRoll * sinPitch,
      cosRoll * cosPitch,
    ],
  };
}

function findDirection([x, y, z]: Vector): Direction | undefined {
  return DIRECTIONS.find((direction) => {
    const [unitX, unitY, unitZ] = DIRECTION_VECTORS[direction];
    return x * unitX + y * unitY + z * unitZ > 1 - PARALLEL_TOLERANCE;
  });
}

/** Returns undefined for a board that is not square to the frame. */
export function findMounting(alignment: BoardAlignment): BoardMounting | undefined {
  const axes = computeBoardAxes(alignment);
  const arrow = findDirection(axes.arrow);
  const top = findDirection(axes.top);
  return arrow && top && { arrow, top };
}

/** Returns undefined unless `arrow` and `top` are perpendicular. */
export function findAlignment(mounting: BoardMounting): BoardAlignment | undefined {
  return SQUARE_ALIGNMENTS.find((alignment) => isEqual(findMounting(alignment), mounting));
}

/** Returns the directions that the top can face when the arrow points to `arrow`. */
export function listTopDirections(arrow: Direction): Direction[] {
  const candidates: Direction[] = ['up', 'down', 'left', 'right', 'forward', 'backward'];
  return candidates.filter((top) => findAlignment({ arrow, top }));
}
