import { COMMON_TABLES, createActualRates, getElectricSettings } from './commonSettings';
import type { HelicopterDefinition } from './helicopterDefinition';

const SERVO = { mid: 1520, min: -700, max: 700, rneg: 500, rpos: 500, rate: 200, flags: 2 };
const HEAD_SPEEDS = [2400, 2700, 3000, 2400, 2700, 3000];

/** A 380-size helicopter on 6 cells, with a beginner's rates. */
export const TRAINER_380: HelicopterDefinition = {
  boardName: 'Trainer-380',
  macAddress: '348518AA0380',
  controllerUid: '0041001f3233510d38330380',
  airframe: {
    servos: Array.from({ length: 4 }, () => ({ direction: 1, centreUs: 1520, throwUs: 500 })),
    linkageRatios: {
      collective: 1000 / 780,
      roll: 1000 / 460,
      pitch: 1000 / 460,
      tail: 1000 / 650,
    },
  },
  getSettings: (apiVersion) => ({
    ...COMMON_TABLES,
    master: {
      ...getElectricSettings(apiVersion, 1800),
      name: 'Trainer 380',
      main_rotor_gear_ratio: [21, 120],
      tail_rotor_gear_ratio: [20, 90],
      swash_pitch_limit: 1750,
    },
    servo: { 1: SERVO, 2: SERVO, 3: SERVO, 4: SERVO },
    mixer_input: {
      SR: { min: -917, max: 917, rate: 460 },
      SP: { min: -917, max: 917, rate: 460 },
      SY: { min: -1000, max: 1167, rate: 650 },
      SC: { min: -1083, max: 1083, rate: 780 },
    },
    profiles: HEAD_SPEEDS.map((headSpeed) => ({
      gov_headspeed: headSpeed,
      pitch_p_gain: 70,
      yaw_p_gain: 70,
      rescue_mode: 'CLIMB',
    })),
    rate_profiles: [
      createActualRates([8, 15, 35], [12, 24, 35], 9),
      createActualRates([10, 18, 30], [15, 27, 30], 10),
      createActualRates([13, 22, 25], [18, 33, 30], 11),
      createActualRates([8, 15, 35], [12, 24, 35], 9),
      createActualRates([10, 18, 30], [15, 27, 30], 10),
      createActualRates([13, 22, 25], [18, 33, 30], 11),
    ],
  }),
};
