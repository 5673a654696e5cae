import { clamp } from 'es-toolkit';

import { getS16 } from '../bytes';
import type { Configuration } from '../controller/configuration';
import { Msp } from '../messageIds';
import type { Airframe, AxisValues } from './airframe';

/** The firmware's frame: x points forward, y left and z up. */
type Vector = readonly [number, number, number];

const RADIANS_PER_DEGREE = Math.PI / 180;

function rotatePlane(first: number, second: number, degrees: number): [number, number] {
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return [first * cosine - second * sine, first * sine + second * cosine];
}

function rotateAboutX([x, y, z]: Vector, degrees: number): Vector {
  return [x, ...rotatePlane(y, z, degrees)];
}

function rotateAboutY([x, y, z]: Vector, degrees: number): Vector {
  const [rotatedZ, rotatedX] = rotatePlane(z, x, degrees);
  return [rotatedX, y, rotatedZ];
}

function rotateAboutZ([x, y, z]: Vector, degrees: number): Vector {
  return [...rotatePlane(x, y, degrees), z];
}

function convertBoardToModel(vector: Vector, { roll, pitch, yaw }: AxisValues): Vector {
  return rotateAboutZ(rotateAboutY(rotateAboutX(vector, -roll), -pitch), -yaw);
}

function convertModelToBoard(vector: Vector, { roll, pitch, yaw }: AxisValues): Vector {
  return rotateAboutX(rotateAboutY(rotateAboutZ(vector, yaw), pitch), roll);
}

/** Returns the airframe's motion as the controller senses it, given its board alignment. */
export function senseMotion(
  airframe: Airframe,
  configuration: Configuration,
): { attitude: AxisValues; rates: AxisValues; up: Vector } {
  const payload = configuration.getPayload(Msp.boardAlignment);
  const alignment = {
    roll: getS16(payload, 0),
    pitch: getS16(payload, 2),
    yaw: getS16(payload, 4),
  };
  const senseVector = (vector: Vector) =>
    convertBoardToModel(convertModelToBoard(vector, airframe.boardRotation), alignment);

  const { attitude, rotationRates } = airframe;
  const up = senseVector(rotateAboutX(rotateAboutY([0, 0, 1], -attitude.pitch), -attitude.roll));
  const gyro = senseVector([rotationRates.roll, rotationRates.pitch, -rotationRates.yaw]);
  return {
    up,
    attitude: {
      roll: Math.atan2(up[1], up[2]) / RADIANS_PER_DEGREE,
      pitch: Math.asin(clamp(-up[0], -1, 1)) / RADIANS_PER_DEGREE,
      // The heading is measured about gravity, so the mounting does not change its direction.
      yaw: attitude.yaw,
    },
    rates: { roll: gyro[0], pitch: gyro[1], yaw: -gyro[2] },
  };
}
