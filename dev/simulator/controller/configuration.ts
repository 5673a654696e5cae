import { cloneDeep } from 'es-toolkit';

import { isApiVersionAtLeast, type ApiVersion } from '../../../src/domain/apiVersion';
import type { BankKind, BankPair } from '../../../src/domain/settings/settingValues';
import { getRecords, getU16, getU32, hasBit } from '../bytes';
import { Msp } from '../messageIds';

export const PID_PROFILE_IDS: readonly number[] = [
  Msp.pidGains,
  Msp.pidProfile,
  Msp.rescueProfile,
  Msp.governorProfile,
];

export const RECORD_SIZES = {
  servo: 16,
  mixerInput: 6,
  mixerRule: 7,
  adjustment: 14,
  modeRange: 4,
  modeRangeExtra: 3,
  channelFailsafe: 3,
  serialPort: 9,
  rpmNotch: 4,
} as const;

/** Bit positions in the feature mask. */
export const Feature = {
  rxPpm: 0,
  rxSerial: 3,
  gps: 7,
  telemetry: 10,
  rxParallelPwm: 13,
  rxMsp: 14,
  rssiAdc: 15,
  rxSpi: 25,
  governor: 26,
  escSensor: 27,
  frequencySensor: 28,
  rpmFilter: 30,
} as const;

/** Bit positions in a serial port's function mask. */
export const PortFunction = {
  msp: 0,
  gps: 1,
  receiver: 6,
  escSensor: 10,
  sbusOutput: 18,
  fbusMaster: 19,
} as const;

export const USB_PORT_ID = 20;
export const FIRST_BUS_SERVO_INDEX = 8;
export const GYRO_RATE_HZ = 4000;
const BUS_SERVO_COUNT = 18;
const CRSF_PROVIDER = 9;

/** What the board's pins and memory decide. No MSP message changes it. */
export interface BoardLayout {
  readonly pwmServoCount: number;
  readonly motorCount: number;
  readonly bankCounts: BankPair;
  /** The reply to `serialPorts` after a reset. */
  readonly defaultSerialPortsHex: string;
}

/** CLI text by setting name, for each scope and bank. The global scope uses index 0. */
type CliValues = Record<BankKind | 'global', (Record<string, string> | undefined)[]>;

/** One copy of a controller's settings, as reply payloads by read id: its RAM or its flash. */
export class Configuration {
  activeBanks: BankPair = { pid: 0, rate: 0 };
  isAccelerometerCalibrated = false;
  /** Set at boot, by the receiver protocol. */
  channelCount = 18;
  /** The CLI-only settings that differ from their defaults. */
  cliValues: CliValues = { global: [], pid: [], rate: [] };

  /** `payloads` has one entry per bank for a profile, one per axis for the RPM notches, else one. */
  constructor(
    readonly apiVersion: ApiVersion,
    readonly board: BoardLayout,
    private readonly payloads: ReadonlyMap<number, Uint8Array[]>,
  ) {}

  hasPayload(readId: number): boolean {
    return this.payloads.has(readId);
  }

  /** Returns the stored bytes themselves, so that the caller can change them. */
  getPayload(readId: number, index = this.getActiveIndex(readId)): Uint8Array {
    const payload = this.payloads.get(readId)?.[index];
    if (!payload) throw new RangeError(`No payload for readId=${readId}, index=${index}`);
    return payload;
  }

  setPayload(readId: number, payload: Uint8Array, index = this.getActiveIndex(readId)): void {
    this.payloads.get(readId)?.splice(index, 1, payload.slice());
  }

  listPayloads(): { readId: number; index: number; payload: Uint8Array }[] {
    return [...this.payloads].flatMap(([readId, entries]) =>
      entries.map((payload, index) => ({ readId, index, payload })),
    );
  }

  /** Lengthens the payload in every bank, as a newer firmware does. */
  extendPayloads(readId: number, trailingBytes: readonly number[]): void {
    this.payloads.get(readId)?.forEach((payload, index) => {
      this.setPayload(readId, Uint8Array.of(...payload, ...trailingBytes), index);
    });
  }

  getTable(readId: number, recordSize: number): Uint8Array[] {
    return getRecords(this.getPayload(readId), recordSize);
  }

  selectBank(kind: BankKind, bank: number): void {
    this.activeBanks = { ...this.activeBanks, [kind]: bank };
  }

  isAtLeast(apiVersion: ApiVersion): boolean {
    return isApiVersionAtLeast(this.apiVersion, apiVersion);
  }

  hasFeature(bit: number): boolean {
    return hasBit(getU32(this.getPayload(Msp.features), 0), bit);
  }

  hasPortFunction(bit: number): boolean {
    const ports = this.getTable(Msp.serialPorts, RECORD_SIZES.serialPort);
    return ports.some((port) => port[0] !== USB_PORT_ID && hasBit(getU32(port, 1), bit));
  }

  hasCrsfReceiver(): boolean {
    return this.hasFeature(Feature.rxSerial) && this.getPayload(Msp.rxConfig)[0] === CRSF_PROVIDER;
  }

  /** The fitted PWM servos, followed by the bus servos if a port drives them. */
  getServoRecords(): Uint8Array[] {
    const records = this.getTable(Msp.servoConfigs, RECORD_SIZES.servo);
    const hasBusOutput =
      this.hasPortFunction(PortFunction.sbusOutput) ||
      this.hasPortFunction(PortFunction.fbusMaster);
    const busServoCount = hasBusOutput ? BUS_SERVO_COUNT : 0;
    return [
      ...records.slice(0, this.board.pwmServoCount),
      ...records.slice(FIRST_BUS_SERVO_INDEX, FIRST_BUS_SERVO_INDEX + busServoCount),
    ];
  }

  /** The throttle pulse, in µs, below which the model can arm. */
  getArmThrottleUs(): number {
    const rcConfig = this.getPayload(Msp.rcConfig);
    if (!this.isAtLeast('12.9')) return getU16(rcConfig, 4);
    return getU16(rcConfig, 6) || getU16(rcConfig, 0) - 0.9 * getU16(rcConfig, 2);
  }

  clone(): Configuration {
    const payloads = new Map<number, Uint8Array[]>();
    this.payloads.forEach((entries, readId) => {
      payloads.set(
        readId,
        entries.map((payload) => payload.slice()),
      );
    });
    const copy = new Configuration(this.apiVersion, this.board, payloads);
    copy.activeBanks = this.activeBanks;
    copy.isAccelerometerCalibrated = this.isAccelerometerCalibrated;
    copy.channelCount = this.channelCount;
    copy.cliValues = cloneDeep(this.cliValues);
    return copy;
  }

  private getActiveIndex(readId: number): number {
    if (readId === Msp.rates) return this.activeBanks.rate;
    return PID_PROFILE_IDS.includes(readId) ? this.activeBanks.pid : 0;
  }
}
