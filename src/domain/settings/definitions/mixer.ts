import { range } from 'es-toolkit';

import { MIXER_INPUT_NAMES, MIXER_RULE_COUNT } from '../identifiers/mixer';
import { BUS_SERVO_COUNT, MAX_PWM_SERVO_COUNT } from '../identifiers/servos';
import { defineRows, defineSettings, type SettingSpec } from './settingSpec';

const MOTOR_COUNT = 4;

/** `resolveSettingDef` gives a motor-driven tail its own scale. */
const BLADE_PITCH_SCALES: Partial<Record<string, number>> = {
  SR: 0.012,
  SP: 0.012,
  SY: 0.024,
  SC: 0.012,
};

function listInputColumns(inputName: string): SettingSpec[] {
  const rate = { key: 'rate', min: -10000, max: 10000, scale: 0.1, unit: '%' };
  const limit = { min: -2500, max: 2500, scale: 0.1, unit: '%' };
  const bladePitchScale = BLADE_PITCH_SCALES[inputName];
  if (bladePitchScale === undefined) {
    return [
      { ...rate, defaultValue: 1000 },
      { ...limit, key: 'min', defaultValue: inputName === 'ST' ? 0 : -1000 },
      { ...limit, key: 'max', defaultValue: 1000 },
    ];
  }
  return [
    { ...rate, defaultValue: 250 },
    { ...limit, key: 'min', scale: bladePitchScale, unit: '°', defaultValue: -1250 },
    { ...limit, key: 'max', scale: bladePitchScale, unit: '°', defaultValue: 1250 },
  ];
}

/** The bus servos precede the motors, so a motor's wire value differs between versions. */
function listOutputNames(servoCount: number): string[] {
  return [
    '-',
    ...range(servoCount).map((index) => `S${index + 1}`),
    ...range(MOTOR_COUNT).map((index) => `M${index + 1}`),
  ];
}

const RULE_COLUMNS: SettingSpec[] = [
  { key: 'operation', options: ['-', 'set', 'add', 'mul'] },
  { key: 'input', options: MIXER_INPUT_NAMES },
  {
    key: 'output',
    options: listOutputNames(MAX_PWM_SERVO_COUNT),
    revisions: { '12.9': { options: listOutputNames(MAX_PWM_SERVO_COUNT + BUS_SERVO_COUNT) } },
  },
  { key: 'weight', min: -10000, max: 10000, scale: 0.1, unit: '%' },
  { key: 'offset', min: -2500, max: 2500, scale: 0.1, unit: '%' },
];

export const MIXER_SETTINGS: SettingSpec[] = [
  { key: 'main_rotor_dir', options: ['CW', 'CCW'], defaultValue: 'CW', needsRestart: true },
  {
    key: 'tail_rotor_mode',
    options: ['VARIABLE', 'MOTORIZED', 'BIDIRECTIONAL'],
    defaultValue: 'VARIABLE',
    needsRestart: true,
    hazard: 'motor',
  },
  { key: 'tail_motor_idle', max: 250, scale: 0.1, unit: '%', hazard: 'motor' },
  { key: 'tail_center_trim', min: -1000, max: 1000, scale: 0.024, unit: '°' },
  {
    key: 'swash_type',
    options: ['NONE', 'PASSTHROUGH', 'CP120', 'CP135', 'CP140', 'FP90L', 'FP90V'],
    defaultValue: 'CP120',
    needsRestart: true,
  },
  { key: 'swash_ring', max: 100, unit: '%', defaultValue: 100 },
  { key: 'swash_phase', min: -1800, max: 1800, scale: 0.1, unit: '°' },
  { key: 'swash_pitch_limit', max: 3000, scale: 0.012, unit: '°' },
  { key: 'swash_roll_trim', min: -1000, max: 1000, scale: 0.1, unit: '%' },
  { key: 'swash_pitch_trim', min: -1000, max: 1000, scale: 0.1, unit: '%' },
  { key: 'swash_collective_trim', min: -1000, max: 1000, scale: 0.1, unit: '%' },
  { key: 'swash_tta_precomp', max: 250 },
  { key: 'swash_geo_correction', min: -125, max: 125, scale: 0.2, unit: '%' },
  { key: 'collective_tilt_correction_pos', min: -100, max: 100, unit: '%' },
  { key: 'collective_tilt_correction_neg', min: -100, max: 100, unit: '%', defaultValue: 10 },
  ...defineRows('mixer_input', MIXER_INPUT_NAMES.slice(1), listInputColumns),
  // Up to 12.9 the firmware maps a rule's saturation only at boot.
  ...defineSettings(
    { needsRestart: true },
    defineRows('mixer_rule', range(MIXER_RULE_COUNT), () => RULE_COLUMNS),
  ),
];
