import { clamp } from 'es-toolkit';

import type { ApiVersion } from '../../../src/domain/apiVersion';
import { getRecords, getU16, getU8, set16 } from '../bytes';
import { Msp } from '../messageIds';
import { RECORD_SIZES, type Configuration } from './configuration';
import { correctServos } from './corrections';
import { correctGyroFilters, correctRpmNotches } from './filterCorrections';

/** A request in the firmware's input buffer, where the bytes of earlier requests follow it. */
export interface BufferedRequest {
  readonly buffer: Uint8Array;
  readonly length: number;
}

/** Returns false where the firmware answers with an error. */
type Writer = (configuration: Configuration, request: BufferedRequest) => boolean;

interface PayloadWriteOptions {
  /** The firmware reads this many bytes even from a shorter request. The default is all. */
  readonly mandatorySize?: number;
  /** Leading bytes of the reply that the request lacks. */
  readonly skippedSize?: number;
  /** Offsets that a write does not change. */
  readonly reservedOffsets?: { readonly '12.8': number[]; readonly later: number[] };
  readonly correct?: (configuration: Configuration, writtenSize: number) => void;
}

const MAX_NAME_SIZE = 16;
const MAX_MODE_ID = 57;
const BATTERY_PROFILE_COUNT = 6;

/** The leading battery fields that repeat the active entry of a trailing array. */
const BATTERY_ARRAYS = [
  { leadingOffset: 0, arrayOffset: 15, size: 2 },
  { leadingOffset: 2, arrayOffset: 27, size: 1 },
  { leadingOffset: 5, arrayOffset: 33, size: 2 },
  { leadingOffset: 7, arrayOffset: 45, size: 2 },
  { leadingOffset: 9, arrayOffset: 57, size: 2 },
  { leadingOffset: 11, arrayOffset: 69, size: 2 },
];

/** An array that the request included wins over the leading field. */
function synchroniseBatteryFields(configuration: Configuration, writtenSize = Infinity): void {
  if (!configuration.isAtLeast('12.9')) return;
  const battery = configuration.getPayload(Msp.batteryConfig);
  const profileIndex = getU8(configuration.getPayload(Msp.batteryProfile), 0);
  for (const { leadingOffset, arrayOffset, size } of BATTERY_ARRAYS) {
    if (arrayOffset + size * BATTERY_PROFILE_COUNT > battery.length) return;
    const entryOffset = arrayOffset + size * profileIndex;
    if (writtenSize > arrayOffset)
      battery.copyWithin(leadingOffset, entryOffset, entryOffset + size);
    else battery.copyWithin(entryOffset, leadingOffset, leadingOffset + size);
  }
}

function correctMasterGains(configuration: Configuration): void {
  if (!configuration.isAtLeast('12.10')) return;
  const profile = configuration.getPayload(Msp.pidProfile);
  for (const offset of [44, 45]) profile[offset] = clamp(getU8(profile, offset), 25, 200);
}

function createPayloadWriter(readId: number, options: PayloadWriteOptions = {}): Writer {
  return (configuration, { buffer, length }) => {
    if (!configuration.hasPayload(readId)) return false;
    const target = configuration.getPayload(readId).subarray(options.skippedSize ?? 0);
    const reserved = options.reservedOffsets?.[configuration.isAtLeast('12.9') ? 'later' : '12.8'];
    const size = Math.min(Math.max(length, options.mandatorySize ?? Infinity), target.length);
    buffer.subarray(0, size).forEach((byte, offset) => {
      if (!reserved?.includes(offset)) target[offset] = byte;
    });
    options.correct?.(configuration, size);
    return true;
  };
}

/** Writes the bytes after the request's index byte to that record. */
function writeRecord(records: readonly Uint8Array[], { buffer }: BufferedRequest): boolean {
  const record = records[getU8(buffer, 0)];
  record?.set(buffer.subarray(1, 1 + record.length));
  return record !== undefined;
}

function createRecordWriter(readId: number, recordSize: number): Writer {
  return (configuration, request) =>
    writeRecord(configuration.getTable(readId, recordSize), request);
}

function createServoWriter(
  firstVersion: ApiVersion,
  getTargets: (configuration: Configuration) => Uint8Array[],
): Writer {
  return (configuration, request) => {
    const targets = getTargets(configuration);
    const isValid =
      configuration.isAtLeast(firstVersion) && request.length === 1 + (targets[0]?.length ?? 0);
    if (!isValid || !writeRecord(targets, request)) return false;
    correctServos(configuration);
    return true;
  };
}

/** A meter's record is its size, id and type, then the values. An unknown id is ignored. */
function createMeterWriter(readId: number, recordSize: number): Writer {
  return (configuration, { buffer }) => {
    const meters = getRecords(configuration.getPayload(readId).subarray(1), recordSize);
    meters.find((meter) => meter[1] === buffer[0])?.set(buffer.subarray(1, recordSize - 2), 3);
    return true;
  };
}

const writeName: Writer = (configuration, { buffer, length }) => {
  const bytes = buffer.subarray(0, Math.min(length, MAX_NAME_SIZE));
  // The firmware keeps a C string.
  configuration.setPayload(
    Msp.name,
    bytes.includes(0) ? bytes.subarray(0, bytes.indexOf(0)) : bytes,
  );
  return true;
};

const writeModeRange: Writer = (configuration, request) => {
  const { buffer, length } = request;
  const ranges = configuration.getTable(Msp.modeRanges, RECORD_SIZES.modeRange);
  const extras = configuration.getTable(Msp.modeRangesExtra, RECORD_SIZES.modeRangeExtra);
  if (getU8(buffer, 1) > MAX_MODE_ID || !writeRecord(ranges, request)) return false;
  extras[getU8(buffer, 0)]?.set([getU8(buffer, 1), ...(length > 5 ? buffer.subarray(5, 7) : [])]);
  return true;
};

const writeChannelFailsafe: Writer = (configuration, { buffer }) => {
  const channels = configuration.getTable(Msp.channelFailsafes, RECORD_SIZES.channelFailsafe);
  const channel = channels[getU8(buffer, 0)];
  if (!channel) return false;
  channel[0] = getU8(buffer, 1);
  set16(channel, 1, Math.floor(clamp(getU16(buffer, 2), 875, 2125) / 5) * 5);
  return true;
};

const writeSerialPorts: Writer = (configuration, { buffer, length }) => {
  if (length % RECORD_SIZES.serialPort !== 0) return false;
  const ports = configuration.getTable(Msp.serialPorts, RECORD_SIZES.serialPort);
  return getRecords(buffer.subarray(0, length), RECORD_SIZES.serialPort).every((record) => {
    const port = ports.find(([identifier]) => identifier === record[0]);
    port?.set(record);
    return port !== undefined;
  });
};

const writeRpmNotches: Writer = (configuration, request) => {
  const axes = [0, 1, 2].map((axis) => configuration.getPayload(Msp.rpmNotches, axis));
  if (request.length !== 65 || !writeRecord(axes, request)) return false;
  correctRpmNotches(configuration);
  return true;
};

/** The request lacks the reply's motor count, at offset 6. */
const writeMotorConfig: Writer = (configuration, { buffer }) => {
  const motor = configuration.getPayload(Msp.motorConfig);
  motor.set(buffer.subarray(0, 6));
  motor.set(buffer.subarray(7, 28), 8);
  return true;
};

const writeBatteryProfile: Writer = (configuration, { buffer }) => {
  if (!configuration.isAtLeast('12.9') || getU8(buffer, 0) >= BATTERY_PROFILE_COUNT) return false;
  configuration.setPayload(Msp.batteryProfile, buffer.subarray(0, 1));
  synchroniseBatteryFields(configuration);
  return true;
};

const writeBusServoSource: Writer = (configuration, request) =>
  configuration.isAtLeast('12.9') &&
  writeRecord(configuration.getTable(Msp.busServoConfig, 1), request);

const WRITERS: Readonly<Record<number, Writer>> = {
  [Msp.setRates]: createPayloadWriter(Msp.rates, { mandatorySize: 25 }),
  [Msp.setPidGains]: createPayloadWriter(Msp.pidGains, { mandatorySize: 24 }),
  [Msp.setPidProfile]: createPayloadWriter(Msp.pidProfile, {
    mandatorySize: 33,
    reservedOffsets: { '12.8': [0, 25, 26], later: [6, 25, 26] },
    correct: correctMasterGains,
  }),
  [Msp.setRescueProfile]: createPayloadWriter(Msp.rescueProfile, { mandatorySize: 28 }),
  [Msp.setGovernorProfile]: createPayloadWriter(Msp.governorProfile, { mandatorySize: 13 }),
  [Msp.setGovernorConfig]: createPayloadWriter(Msp.governorConfig, {
    mandatorySize: 24,
    reservedOffsets: { '12.8': [], later: [11, 12, 14, 15, 16, 17, 18, 24, 29, 30] },
  }),
  [Msp.setMixerConfig]: createPayloadWriter(Msp.mixerConfig, { mandatorySize: 19 }),
  [Msp.setMixerInput]: createRecordWriter(Msp.mixerInputs, RECORD_SIZES.mixerInput),
  [Msp.setMixerRule]: createRecordWriter(Msp.mixerRules, RECORD_SIZES.mixerRule),
  [Msp.setAdjustment]: createRecordWriter(Msp.adjustments, RECORD_SIZES.adjustment),
  [Msp.setServoConfig]: createServoWriter('12.8', (target) => target.getServoRecords()),
  [Msp.setServoConfigByIndex]: createServoWriter('12.9', (target) =>
    target.getTable(Msp.servoConfigs, RECORD_SIZES.servo),
  ),
  [Msp.setServoCentre]: createServoWriter('12.9', (target) =>
    target.getServoRecords().map((servo) => servo.subarray(0, 2)),
  ),
  [Msp.setFilterConfig]: createPayloadWriter(Msp.filterConfig, {
    mandatorySize: 25,
    correct: (configuration) => {
      correctGyroFilters(configuration);
      correctRpmNotches(configuration);
    },
  }),
  [Msp.setBatteryConfig]: createPayloadWriter(Msp.batteryConfig, {
    mandatorySize: 15,
    correct: synchroniseBatteryFields,
  }),
  [Msp.setName]: writeName,
  [Msp.setModeRange]: writeModeRange,
  [Msp.setChannelFailsafe]: writeChannelFailsafe,
  [Msp.setSerialPorts]: writeSerialPorts,
  [Msp.setRpmNotches]: writeRpmNotches,
  [Msp.setMotorConfig]: writeMotorConfig,
  [Msp.setBatteryProfile]: writeBatteryProfile,
  [Msp.setBusServoConfig]: writeBusServoSource,
  [Msp.setVoltageMeter]: createMeterWriter(Msp.voltageMeters, 8),
  [Msp.setCurrentMeter]: createMeterWriter(Msp.currentMeters, 7),
  [Msp.setDebugConfig]: createPayloadWriter(Msp.debugConfig, { skippedSize: 2 }),
  [Msp.setBlackboxConfig]: createPayloadWriter(Msp.blackboxConfig, { skippedSize: 1 }),
  [Msp.setAdvancedConfig]: createPayloadWriter(Msp.advancedConfig, {
    reservedOffsets: { '12.8': [0], later: [0] },
  }),
  [Msp.setPilotConfig]: createPayloadWriter(Msp.pilotConfig),
  [Msp.setFlightStats]: createPayloadWriter(Msp.flightStats),
  [Msp.setFeatures]: createPayloadWriter(Msp.features),
  [Msp.setBoardAlignment]: createPayloadWriter(Msp.boardAlignment),
  [Msp.setRxConfig]: createPayloadWriter(Msp.rxConfig),
  [Msp.setRssiConfig]: createPayloadWriter(Msp.rssiConfig),
  [Msp.setArmingConfig]: createPayloadWriter(Msp.armingConfig),
  [Msp.setChannelMap]: createPayloadWriter(Msp.channelMap),
  [Msp.setRcConfig]: createPayloadWriter(Msp.rcConfig),
  [Msp.setTelemetryConfig]: createPayloadWriter(Msp.telemetryConfig),
  [Msp.setFailsafeConfig]: createPayloadWriter(Msp.failsafeConfig),
  [Msp.setSensorConfig]: createPayloadWriter(Msp.sensorConfig),
  [Msp.setEscSensorConfig]: createPayloadWriter(Msp.escSensorConfig),
  [Msp.setSensorAlignment]: createPayloadWriter(Msp.sensorAlignment),
  [Msp.setGpsConfig]: createPayloadWriter(Msp.gpsConfig),
  [Msp.setAccelerometerTrim]: createPayloadWriter(Msp.accelerometerTrim),
  [Msp.setSmartFuelConfig]: createPayloadWriter(Msp.smartFuelConfig),
};

export function isConfigurationWrite(id: number): boolean {
  return id in WRITERS;
}

/** Returns false where the firmware answers with an error. */
export function writeConfiguration(
  configuration: Configuration,
  writeId: number,
  request: BufferedRequest,
): boolean {
  return WRITERS[writeId]?.(configuration, request) ?? false;
}
