import { COMMON_TABLES, createActualRates, getElectricSettings } from './commonSettings';
import type { HelicopterDefinition } from './helicopterDefinition';

const CYCLIC_SERVO = { min: -700, max: 700, rneg: 500, rpos: 500, rate: 333 };
const NARROW_BAND_SERVO = { min: -350, max: 350, rneg: 250, rpos: 250, rate: 333 };
const SERVO_FLAGS = { geometry: 2, reversedGeometry: 3 };

const SHARED_PROFILE = {
  roll_d_gain: 15,
  pitch_d_gain: 38,
  yaw_i_gain: 160,
  yaw_d_gain: 20,
  yaw_f_gain: 10,
  gov_f_gain: 15,
  rescue_mode: 'CLIMB',
  rescue_flip: 'ON',
};

/** The gains fall as the head speed rises. The switch reaches the first three banks. */
const PROFILES = [
  { gov_headspeed: 1550, roll_p_gain: 60, pitch_p_gain: 110, yaw_p_gain: 110 },
  { gov_headspeed: 1800, roll_p_gain: 55, pitch_p_gain: 100, yaw_p_gain: 100 },
  { gov_headspeed: 2000, roll_p_gain: 50, pitch_p_gain: 90, yaw_p_gain: 90 },
  { gov_headspeed: 1400, roll_p_gain: 65, pitch_p_gain: 115, yaw_p_gain: 120 },
  { gov_headspeed: 1900, roll_p_gain: 52, pitch_p_gain: 95, yaw_p_gain: 95 },
  { gov_headspeed: 2100, roll_p_gain: 48, pitch_p_gain: 85, yaw_p_gain: 85 },
];

/** A 700-size sport helicopter on 12 cells, set up and calibrated. */
export const RED_700: HelicopterDefinition = {
  boardName: 'Red-700',
  macAddress: '348518AA0700',
  controllerUid: '003a00285133500e37323700',
  airframe: {
    boardRotation: { roll: 0, pitch: 0, yaw: 180 },
    servos: [
      { direction: 1, centreUs: 1512, throwUs: 500 },
      { direction: -1, centreUs: 1528, throwUs: 500 },
      { direction: -1, centreUs: 1523, throwUs: 500 },
      { direction: 1, centreUs: 760, throwUs: 250 },
    ],
    linkageRatios: {
      collective: 1000 / 940,
      roll: 1000 / 540,
      pitch: 1000 / 540,
      tail: -1000 / 820,
    },
    cellCount: 12,
  },
  getSettings: (apiVersion) => ({
    ...COMMON_TABLES,
    master: {
      ...getElectricSettings(apiVersion, 5000),
      name: 'Red 700',
      align_board_yaw: 180,
      main_rotor_gear_ratio: [12, 110],
      tail_rotor_gear_ratio: [22, 104],
      swash_pitch_limit: 1917,
      gov_spoolup_time: 120,
    },
    servo: {
      1: { ...CYCLIC_SERVO, mid: 1512, flags: SERVO_FLAGS.geometry },
      2: { ...CYCLIC_SERVO, mid: 1528, flags: SERVO_FLAGS.reversedGeometry },
      3: { ...CYCLIC_SERVO, mid: 1523, flags: SERVO_FLAGS.reversedGeometry },
      4: { ...NARROW_BAND_SERVO, mid: 760, flags: SERVO_FLAGS.geometry },
    },
    mixer_input: {
      SR: { min: -1042, max: 1042, rate: 540 },
      SP: { min: -1042, max: 1042, rate: 540 },
      SY: { min: -1083, max: 1250, rate: -820 },
      SC: { min: -1250, max: 1250, rate: 940 },
    },
    profiles: PROFILES.map((profile) => ({ ...SHARED_PROFILE, ...profile })),
    rate_profiles: [
      createActualRates([14, 22, 20], [20, 36, 25], 11),
      createActualRates([17, 26, 20], [24, 42, 25], 12),
      createActualRates([20, 30, 15], [28, 48, 20], 13),
      createActualRates([10, 18, 30], [15, 27, 30], 10),
      createActualRates([19, 28, 20], [26, 45, 25], 12.5),
      createActualRates([24, 34, 10], [32, 54, 15], 13.5),
    ],
  }),
};
