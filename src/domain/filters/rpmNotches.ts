import { range } from 'es-toolkit';
import { isApiVersionAtLeast, type ApiVersion } from '../apiVersion';
import { getNumber, type SettingKey, type SettingValues } from '../settings/settingValues';

export const NOTCH_AXES = ['roll', 'pitch', 'yaw'] as const;
export const NOTCH_INDEXES = range(16);
export const PRESET_KEY = 'gyro_rpm_notch_preset';
export const CUSTOM_PRESET = 0;

export type NotchAxis = (typeof NOTCH_AXES)[number];

/** In wire units: `q` in 0.1 and `centre` in 0.01 %. Source 0 is an unused notch. */
export interface RpmNotch {
  readonly source: number;
  readonly q: number;
  readonly centre: number;
}

export interface Drivetrain {
  readonly headSpeedRpm: number;
  /** Motor turns per main rotor turn. */
  readonly mainRatio: number | undefined;
  /** Tail rotor turns per main rotor turn; undefined for a motorised tail. */
  readonly tailRatio: number | undefined;
}

type PresetNotch = readonly [source: number, q: number, centre?: number];
type Preset = Readonly<Record<NotchAxis, readonly PresetNotch[]>>;

/** A rotor's harmonics count up from the source id of its motor. */
export const MAIN_MOTOR_SOURCE = 10;
export const TAIL_MOTOR_SOURCE = 20;
const CENTRE_UNITS_PER_RATIO = 10000;

function definePreset(cyclic: readonly PresetNotch[], yaw: readonly PresetNotch[]): Preset {
  return { roll: cyclic, pitch: cyclic, yaw };
}

const LOW: PresetNotch[] = [
  [11, 80],
  [12, 40],
  [21, 50],
];
const MEDIUM_CYCLIC: PresetNotch[] = [
  [11, 80],
  [12, 30],
  [13, 80],
  [14, 60],
  [21, 60],
  [22, 50],
];
const MEDIUM_YAW: PresetNotch[] = [
  [11, 80],
  [12, 40],
  [13, 80],
  [14, 80],
  [21, 60],
  [22, 50],
];
const MOTOR: PresetNotch = [10, 80];
const HIGH_PITCH_12_8: PresetNotch[] = [
  [11, 60],
  [12, 30],
  [12, 30, -66],
  [12, 30, 66],
  [13, 80],
  [14, 60],
  [15, 80],
  [16, 80],
  [21, 60],
  MOTOR,
];

/** Low, medium and high. */
const PRESETS_12_8: readonly Preset[] = [
  definePreset(LOW, LOW),
  definePreset(MEDIUM_CYCLIC, MEDIUM_YAW),
  {
    roll: [...HIGH_PITCH_12_8.slice(0, -1), [22, 50], MOTOR],
    pitch: HIGH_PITCH_12_8,
    yaw: [[11, 80], [12, 40], [13, 80], [14, 80], [21, 60], [22, 40], MOTOR],
  },
];

const PRESETS_12_9: readonly Preset[] = [
  definePreset(
    [
      [11, 80],
      [12, 40],
      [14, 60],
      [21, 50],
    ],
    LOW,
  ),
  definePreset([...MEDIUM_CYCLIC, MOTOR], [...MEDIUM_YAW, MOTOR]),
  definePreset(
    [
      [11, 50],
      [12, 30, -33],
      [12, 30, 33],
      [13, 80],
      [14, 50],
      [15, 80],
      [16, 80],
      [21, 60],
      [22, 50],
      MOTOR,
    ],
    [[11, 80], [12, 40], [13, 80], [14, 80], [21, 50], [22, 40], MOTOR],
  ),
];

export function isNotchTableKey(key: SettingKey): boolean {
  return /^gyro_rpm_notch_(source|center|q)_/.test(key);
}

export function getNotchKeys(axis: NotchAxis, index: number): Record<keyof RpmNotch, SettingKey> {
  return {
    source: `gyro_rpm_notch_source_${axis}[${index}]`,
    q: `gyro_rpm_notch_q_${axis}[${index}]`,
    centre: `gyro_rpm_notch_center_${axis}[${index}]`,
  };
}

export function getNotchValues(axis: NotchAxis, index: number, notch: RpmNotch): SettingValues {
  const keys = getNotchKeys(axis, index);
  return { [keys.source]: notch.source, [keys.q]: notch.q, [keys.centre]: notch.centre };
}

export function listPresetNotches(
  preset: number,
  axis: NotchAxis,
  apiVersion: ApiVersion,
): RpmNotch[] {
  const presets = isApiVersionAtLeast(apiVersion, '12.9') ? PRESETS_12_9 : PRESETS_12_8;
  const notches = presets[preset - 1]?.[axis] ?? [];
  return notches.map(([source, q, centre = 0]) => ({ source, q, centre }));
}

/** Returns an axis's notches by index, as they are once `values` are saved: a preset overwrites. */
export function listNotches(
  values: SettingValues,
  axis: NotchAxis,
  apiVersion: ApiVersion,
): RpmNotch[] {
  const preset = getNumber(values, PRESET_KEY) ?? CUSTOM_PRESET;
  if (preset !== CUSTOM_PRESET) return listPresetNotches(preset, axis, apiVersion);
  return NOTCH_INDEXES.map((index) => {
    const keys = getNotchKeys(axis, index);
    const getCell = (column: keyof RpmNotch) => getNumber(values, keys[column]) ?? 0;
    return { source: getCell('source'), q: getCell('q'), centre: getCell('centre') };
  });
}

/** Returns the source's turns per main rotor turn, if the drivetrain fixes them. */
function getSourceRatio(source: number, { mainRatio, tailRatio }: Drivetrain): number | undefined {
  // The firmware leaves out the motor notch of a direct drive.
  if (source === MAIN_MOTOR_SOURCE) return mainRatio === 1 ? undefined : mainRatio;
  if (source > TAIL_MOTOR_SOURCE) return tailRatio && tailRatio * (source - TAIL_MOTOR_SOURCE);
  const isMainHarmonic = source > MAIN_MOTOR_SOURCE && source < TAIL_MOTOR_SOURCE;
  return isMainHarmonic ? source - MAIN_MOTOR_SOURCE : undefined;
}

export function computeNotchHz(notch: RpmNotch, drivetrain: Drivetrain): number | undefined {
  const ratio = getSourceRatio(notch.source, drivetrain);
  if (ratio === undefined || notch.q === 0) return undefined;
  return (drivetrain.headSpeedRpm / 60) * ratio * (1 + notch.centre / CENTRE_UNITS_PER_RATIO);
}
