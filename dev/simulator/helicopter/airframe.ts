/** Degrees or °/s. Positive is roll right, nose down and nose right. */
export interface AxisValues {
  readonly roll: number;
  readonly pitch: number;
  readonly yaw: number;
}

export interface ServoMechanics {
  /** 1 if a longer pulse pushes the swashplate up (tail: turns the nose left), else −1. */
  readonly direction: 1 | -1;
  /** The pulse at which the arm is square. */
  readonly centreUs: number;
  /** The pulse change that turns the arm by 50°. */
  readonly throwUs: number;
}

/** In degrees. Positive is climb, roll right, nose down and, for the tail, nose left. */
export interface BladeAngles {
  readonly collective: number;
  readonly roll: number;
  readonly pitch: number;
  readonly tail: number;
}

/** The mechanics around the controller: a 120° swashplate and a tail servo. */
export interface Airframe {
  /** How the board is mounted, as the `align_board_*` values that compensate for it. */
  boardRotation: AxisValues;
  attitude: AxisValues;
  rotationRates: AxisValues;
  /** Centreline, left, right and tail. */
  servos: readonly ServoMechanics[];
  /** The true angle per nominal angle at a mixer rate of 100 %. A negative ratio reverses it. */
  linkageRatios: BladeAngles;
  cellCount: number;
}

const SERVO_THROW_RADIANS = (50 * Math.PI) / 180;
const MAIN_DEGREES_PER_UNIT = 12;
const TAIL_DEGREES_PER_UNIT = 24;

/** Returns a level, motionless airframe that matches factory settings, with `changes` applied. */
export function createAirframe(changes: Partial<Airframe> = {}): Airframe {
  return {
    boardRotation: { roll: 0, pitch: 0, yaw: 0 },
    attitude: { roll: 0, pitch: 0, yaw: 0 },
    rotationRates: { roll: 0, pitch: 0, yaw: 0 },
    servos: Array<ServoMechanics>(4).fill({ direction: 1, centreUs: 1500, throwUs: 500 }),
    linkageRatios: { collective: 1, roll: 1, pitch: 1, tail: 1 },
    cellCount: 6,
    ...changes,
  };
}

/** Returns each arm's angle from square, in degrees; positive is up. */
export function getServoArmAngles(airframe: Airframe, pulsesUs: readonly number[]): number[] {
  return airframe.servos.map(
    ({ direction, centreUs, throwUs }, index) =>
      (50 * direction * ((pulsesUs[index] ?? centreUs) - centreUs)) / throwUs,
  );
}

/** Returns what a pitch gauge would read. A rotating arm lifts its link by the sine of its angle. */
export function getBladeAngles(airframe: Airframe, pulsesUs: readonly number[]): BladeAngles {
  const [centreline = 0, left = 0, right = 0, tail = 0] = getServoArmAngles(airframe, pulsesUs).map(
    (degrees) => Math.sin((degrees * Math.PI) / 180) / Math.sin(SERVO_THROW_RADIANS),
  );
  const ratios = airframe.linkageRatios;
  return {
    collective: (MAIN_DEGREES_PER_UNIT * ratios.collective * 2 * (centreline + left + right)) / 3,
    roll: (MAIN_DEGREES_PER_UNIT * ratios.roll * (left - right)) / Math.sqrt(3),
    pitch: (MAIN_DEGREES_PER_UNIT * ratios.pitch * (left + right - 2 * centreline)) / 3,
    tail: TAIL_DEGREES_PER_UNIT * ratios.tail * tail,
  };
}
