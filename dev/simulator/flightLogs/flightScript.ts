import { sumBy } from 'es-toolkit';

import { EVENT } from '../../../src/domain/blackbox/decoder/logFormat';
import { AXES, type Axis } from '../../../src/domain/blackbox/flight';
import { HEADER_FEATURE_BITS, HEADER_KEYS } from '../../../src/domain/blackbox/headerSettings';
import { getNumber, type SettingValues } from '../../../src/domain/settings/settingValues';
import { type AxisDynamics, createAxisMotion } from './axisMotion';
import { getNoise, getSmoothNoise } from './noise';
import {
  getPowerState,
  type PowerScript,
  SPOOL_DOWN_DURATION_S,
  SPOOL_UP_END_S,
  SPOOL_UP_START_S,
} from './powerSystem';
import type { LogEvent, LogScript } from './syntheticLog';
import { createVibration } from './vibration';

/** Simulated flights use the first PID and rate banks. */
export const FLOWN_BANK = 0;
const TAKE_OFF_S = SPOOL_UP_END_S + 2;
const RESCUE_DURATION_S = 2;
const BASE_HEADING_DEGREES = 150;
const DRIFT_DEGREES = { roll: 4, pitch: 5, yaw: 70 };
const GOVERNOR_STATE = { spoolUp: 2, active: 4, throttleHold: 5 };

const FIELD_NAMES = [
  ...AXES.flatMap((_, index) =>
    ['setpoint', 'attitude', 'gyroRAW', 'gyroADC'].map((name) => `${name}[${index}]`),
  ),
  ...['rcCommand[4]', 'Vbat', 'govTarget', 'headspeed', 'motor[0]'],
];

export interface FlightOptions extends Omit<PowerScript, 'headSpeedRpm'> {
  /** The settings that the model flies with. */
  readonly values: SettingValues;
  readonly firmwareVersion: string;
  readonly startDateTime: string;
  readonly sampleRateHz: number;
  readonly dynamics: Readonly<Record<Axis, AxisDynamics>>;
  readonly rescueTimesS: readonly number[];
}

function getHeaderLines({ values, firmwareVersion, startDateTime }: FlightOptions) {
  const getFlownValue = (key: string) =>
    getNumber(values, key) ?? getNumber(values, key, FLOWN_BANK);
  const settingLines = Object.entries(HEADER_KEYS)
    .map(([name, keys]) => [name, keys.map(getFlownValue)] as const)
    .filter(([, numbers]) => !numbers.includes(undefined))
    .map(([name, numbers]) => [name, numbers.join(',')] as const);
  const features = sumBy(Object.entries(HEADER_FEATURE_BITS), ([key, bit]) =>
    getFlownValue(key) ? 2 ** bit : 0,
  );
  return {
    'Firmware revision': `Rotorflight ${firmwareVersion} (demo) SITL`,
    'Log start datetime': startDateTime,
    'Craft name': String(values.name ?? ''),
    features: String(features),
    ...Object.fromEntries(settingLines),
  };
}

function listEvents({ rescueTimesS }: FlightOptions, landingS: number): LogEvent[] {
  return [
    { timeS: SPOOL_UP_START_S, type: EVENT.governorState, value: GOVERNOR_STATE.spoolUp },
    { timeS: SPOOL_UP_END_S, type: EVENT.governorState, value: GOVERNOR_STATE.active },
    { timeS: TAKE_OFF_S, type: EVENT.airborne, value: 1 },
    ...rescueTimesS.flatMap((timeS) => [
      { timeS, type: EVENT.rescueState, value: 1 },
      { timeS: timeS + RESCUE_DURATION_S, type: EVENT.rescueState, value: 0 },
    ]),
    { timeS: landingS, type: EVENT.airborne, value: 0 },
    { timeS: landingS + 1, type: EVENT.governorState, value: GOVERNOR_STATE.throttleHold },
  ];
}

/** Returns the generator of one axis's setpoint, attitude, raw gyro and filtered gyro. */
function createAxisFields(options: FlightOptions, axis: Axis, rpm: number, airborneS: number) {
  const seed = options.seed + AXES.indexOf(axis);
  const getMotion = createAxisMotion(options.dynamics[axis], airborneS, seed);
  const getVibration = createVibration(options.values, axis, rpm);
  return (timeS: number, vibrationScale: number) => {
    const { setpointDps, rateDps, angleDegrees } = getMotion(timeS - TAKE_OFF_S);
    const { rawDps, filteredDps } = getVibration(timeS);
    const noiseDps = 2 * getNoise(Math.round(timeS * options.sampleRateHz), seed);
    const driftS = Math.min(Math.max(timeS - TAKE_OFF_S, 0), airborneS);
    const driftScale = Math.sin((Math.PI * driftS) / airborneS) * getSmoothNoise(driftS / 6, seed);
    const degrees = angleDegrees + DRIFT_DEGREES[axis] * driftScale;
    return [
      setpointDps,
      10 * (axis === 'yaw' ? (BASE_HEADING_DEGREES + degrees + 360) % 360 : degrees),
      rateDps + vibrationScale * (rawDps + noiseDps),
      rateDps + vibrationScale * (filteredDps + noiseDps / 3),
    ];
  };
}

/** Spools up, flies manoeuvres on every axis with one hard climb, lands and spools down. */
export function createFlightScript(options: FlightOptions): LogScript {
  const headSpeedRpm = getNumber(options.values, 'gov_headspeed', FLOWN_BANK) ?? 0;
  const powerScript = { ...options, headSpeedRpm };
  const landingS = options.durationS - SPOOL_DOWN_DURATION_S - 1.1;
  const axes = AXES.map((axis) =>
    createAxisFields(options, axis, headSpeedRpm, landingS - TAKE_OFF_S),
  );

  const getFrame = (timeS: number) => {
    const power = getPowerState(powerScript, timeS);
    const vibrationScale = (power.headSpeedRpm / headSpeedRpm) ** 2;
    return [
      ...axes.flatMap((getFields) => getFields(timeS, vibrationScale)),
      power.targetRpm > 0 ? 1000 : 0,
      100 * power.volts,
      power.targetRpm,
      power.headSpeedRpm,
      1000 * power.motorOutput,
    ].map(Math.round);
  };
  return {
    sampleRateHz: options.sampleRateHz,
    durationS: options.durationS,
    startTimeUs: 20_000_000 + 1_000_000 * options.seed,
    headerLines: getHeaderLines(options),
    fieldNames: FIELD_NAMES,
    getFrame,
    events: listEvents(options, landingS),
  };
}
