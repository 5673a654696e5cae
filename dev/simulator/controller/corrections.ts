import { clamp, range } from 'es-toolkit';

import { getS16, getU16, getU8, set16 } from '../bytes';
import { Msp } from '../messageIds';
import {
  FIRST_BUS_SERVO_INDEX,
  GYRO_RATE_HZ,
  RECORD_SIZES,
  type Configuration,
} from './configuration';
import { correctGyroFilters, correctRpmNotches } from './filterCorrections';
import { ARM_MODE_ID } from './modes';
import { correctFeatures, correctSerialPorts } from './portCorrections';

/** The limits of rate, expo and super rate, by `rates_type`. */
const RATE_LIMITS_12_8 = [
  [0, 0, 0],
  [255, 100, 100],
  [200, 100, 255],
  [255, 100, 99],
  [200, 100, 200],
  [255, 100, 200],
];
const RATE_LIMITS_12_9 = [
  [0, 0, 0],
  [255, 100, 90],
  [200, 100, 255],
  [255, 100, 90],
  [200, 100, 200],
  [255, 100, 200],
  [200, 100, 100],
];

/** Collective, at offset 19, is never clamped. */
const CLAMPED_RATE_AXIS_OFFSETS = [1, 7, 13];
const MOTOR_OFFSETS = { dshotTelemetry: 8, protocol: 9, rate: 10, unsynchronised: 12 } as const;
const DSHOT_PROTOCOLS = [5, 6, 7, 8];
/** The highest output rate of the protocols that must run unsynchronised: PWM and Castle. */
const MAX_MOTOR_RATES_HZ: Readonly<Record<number, number>> = { 0: 480, 9: 100 };
const MIN_PID_RATE_HZ = 800;
const MIN_CYCLIC_TRAVEL = 500;

function correctRates(configuration: Configuration): void {
  const limitsByType = configuration.isAtLeast('12.9') ? RATE_LIMITS_12_9 : RATE_LIMITS_12_8;
  for (const bank of range(configuration.board.bankCounts.rate)) {
    const rates = configuration.getPayload(Msp.rates, bank);
    for (const axisOffset of CLAMPED_RATE_AXIS_OFFSETS) {
      limitsByType[getU8(rates, 0)]?.forEach((limit, index) => {
        rates[axisOffset + index] = Math.min(getU8(rates, axisOffset + index), limit);
      });
    }
  }
}

function correctMotor(configuration: Configuration): void {
  const motor = configuration.getPayload(Msp.motorConfig);
  const { dshotTelemetry, protocol, rate, unsynchronised } = MOTOR_OFFSETS;
  const maxRateHz = MAX_MOTOR_RATES_HZ[getU8(motor, protocol)];
  if (maxRateHz !== undefined) {
    motor[unsynchronised] = 1;
    set16(motor, rate, Math.min(getU16(motor, rate), maxRateHz));
  }
  const isDshot = DSHOT_PROTOCOLS.includes(getU8(motor, protocol));
  motor[isDshot ? unsynchronised : dshotTelemetry] = 0;
}

function correctPidRate(configuration: Configuration): void {
  const advanced = configuration.getPayload(Msp.advancedConfig);
  advanced[1] = clamp(getU8(advanced, 1), 1, GYRO_RATE_HZ / MIN_PID_RATE_HZ);
}

function correctThrottleRange(configuration: Configuration): void {
  const rcConfig = configuration.getPayload(Msp.rcConfig);
  const [minUs, maxUs] = [getU16(rcConfig, 6), getU16(rcConfig, 8)];
  if (minUs > 0 && maxUs > 0) set16(rcConfig, 8, Math.max(maxUs, minUs + 10));
}

function correctCellVoltages(configuration: Configuration): void {
  const battery = configuration.getPayload(Msp.batteryConfig);
  if (getU16(battery, 5) < getU16(battery, 7)) return;
  set16(battery, 5, 330);
  set16(battery, 7, 430);
}

/** A linked ARM range is removed with all other ARM ranges, and later rows move up. */
function correctModeRanges(configuration: Configuration): void {
  const ranges = configuration.getTable(Msp.modeRanges, RECORD_SIZES.modeRange);
  const extras = configuration.getTable(Msp.modeRangesExtra, RECORD_SIZES.modeRangeExtra);
  if (!extras.some((extra) => extra[0] === ARM_MODE_ID && extra[2] !== 0)) return;
  for (const [readId, rows] of [
    [Msp.modeRanges, ranges],
    [Msp.modeRangesExtra, extras],
  ] as const) {
    const keptBytes = rows.filter((row) => row[0] !== ARM_MODE_ID).flatMap((row) => [...row]);
    configuration.getPayload(readId).fill(0).set(keptBytes);
  }
}

function correctMixer(configuration: Configuration): void {
  for (const rule of configuration.getTable(Msp.mixerRules, RECORD_SIZES.mixerRule)) {
    if (rule[0] === 0) rule.fill(0);
    set16(rule, 3, clamp(getS16(rule, 3), -2500, 2500));
    set16(rule, 5, clamp(getS16(rule, 5), -10_000, 10_000));
  }
  const mixer = configuration.getPayload(Msp.mixerConfig);
  const collective = configuration.getPayload(Msp.mixerInputs).subarray(24);
  const collectiveLimit = Math.max(
    Math.abs(getS16(collective, 2)),
    Math.abs(getS16(collective, 4)),
  );
  const totalLimit = getU16(mixer, 9);
  if (totalLimit > 0) set16(mixer, 9, Math.max(totalLimit, collectiveLimit + MIN_CYCLIC_TRAVEL));
}

/** From 12.9; 12.8 stores anything. */
export function correctServos(configuration: Configuration): void {
  if (!configuration.isAtLeast('12.9')) return;
  configuration.getTable(Msp.servoConfigs, RECORD_SIZES.servo).forEach((servo, index) => {
    const [minUs, maxUs] = index < FIRST_BUS_SERVO_INDEX ? [50, 2500] : [1000, 2000];
    const centreUs = clamp(getU16(servo, 0), minUs, maxUs);
    set16(servo, 0, centreUs);
    set16(servo, 2, clamp(getS16(servo, 2), Math.max(-1000, minUs - centreUs), 0));
    set16(servo, 4, clamp(getS16(servo, 4), 0, Math.min(1000, maxUs - centreUs)));
  });
}

/** The validation that precedes each store to flash. */
export function correctBeforeStore(configuration: Configuration): void {
  correctSerialPorts(configuration);
  correctFeatures(configuration);
  correctMotor(configuration);
  correctPidRate(configuration);
  correctGyroFilters(configuration);
  correctRpmNotches(configuration);
  correctThrottleRange(configuration);
  correctModeRanges(configuration);
  correctRates(configuration);
  correctCellVoltages(configuration);
  correctServos(configuration);
  correctMixer(configuration);
}
