import type { ApiVersion } from '../../../src/domain/apiVersion';
import type { BankKind } from '../../../src/domain/settings/settingValues';
import { getU16, getU8 } from '../bytes';
import type { Airframe } from '../helicopter/airframe';
import { Msp } from '../messageIds';
import { RECORD_SIZES, type Configuration } from './configuration';
import { correctBeforeStore } from './corrections';
import { correctGovernorConfig, correctGovernorProfile } from './governorCorrections';
import { THROTTLE_CHANNEL_INDEX } from './modes';

export const MIXER_OVERRIDE_OFF = 2501;
export const SERVO_OVERRIDE_OFF = 2001;

const MIXER_INPUT_COUNT = 29;
const STOPPED_THROTTLE_US = 885;
const FailsafeMode = { hold: 1, set: 2 } as const;

/** 12.7 has the layouts of 12.8. 12.11 is invented: 12.10 with longer profile replies. */
export type ReportedApiVersion = ApiVersion | '12.7' | '12.11';

export interface FirmwareIdentity {
  readonly apiVersion: ReportedApiVersion;
  /** `RTFL` for Rotorflight. */
  readonly variant: string;
  /** 24 hexadecimal digits, as the CLI prints `mcu_id`. */
  readonly uid: string;
}

/** What a restart resets. */
export interface RuntimeState {
  isArmed: boolean;
  isArmingBlocked: boolean;
  /** Set when the arm switch is on while arming is disabled; only switching off clears it. */
  isArmSwitchLatched: boolean;
  isCalibrating: boolean;
  isCliOpen: boolean;
  /** RAM is stored without a request after the next disarming. */
  isStorePending: boolean;
  /** In mapped order: roll, pitch, yaw, collective, throttle, AUX1… */
  channels: readonly number[];
  /** The value that each adjustment slot applied last. */
  readonly adjustmentValues: Map<number, number>;
  readonly mixerOverrides: number[];
  readonly servoOverrides: number[];
  /** Only a test sets these, in the role of another tool. */
  readonly motorOverrides: number[];
}

export interface ControllerState {
  readonly identity: FirmwareIdentity;
  readonly airframe: Airframe;
  ram: Configuration;
  flash: Configuration;
  /** The settings at boot, for those that take effect only after a restart. */
  booted: Configuration;
  runtime: RuntimeState;
  /** In receiver order; null without a signal. */
  receiverChannels: readonly number[] | null;
}

function createRuntimeState(configuration: Configuration): RuntimeState {
  const servoSlotCount = configuration.getTable(Msp.servoConfigs, RECORD_SIZES.servo).length;
  return {
    isArmed: false,
    isArmingBlocked: false,
    isArmSwitchLatched: false,
    isCalibrating: false,
    isCliOpen: false,
    isStorePending: false,
    channels: Array<number>(configuration.channelCount).fill(1500),
    adjustmentValues: new Map(),
    mixerOverrides: [0, ...Array<number>(MIXER_INPUT_COUNT - 1).fill(MIXER_OVERRIDE_OFF)],
    motorOverrides: [0, 0, 0, 0],
    servoOverrides: Array<number>(servoSlotCount).fill(SERVO_OVERRIDE_OFF),
  };
}

/** Returns the parts of the state that booting from `flash` replaces. */
export function bootFromFlash(
  flash: Configuration,
): Pick<ControllerState, 'ram' | 'booted' | 'runtime'> {
  flash.channelCount = flash.hasCrsfReceiver() ? 16 : 18;
  const ram = flash.clone();
  correctGovernorConfig(ram);
  correctGovernorProfile(ram, ram);
  return { ram, booted: ram.clone(), runtime: createRuntimeState(ram) };
}

/** Stores all of RAM, the selected banks included, and makes the adjustments apply again. */
export function storeConfiguration(state: ControllerState): void {
  correctBeforeStore(state.ram);
  state.flash = state.ram.clone();
  state.runtime.isStorePending = false;
  state.runtime.adjustmentValues.clear();
}

/** An index beyond the bank count selects bank 0. */
export function selectBank(state: ControllerState, kind: BankKind, bank: number): void {
  state.ram.selectBank(kind, bank < state.ram.board.bankCounts[kind] ? bank : 0);
  if (kind === 'pid') correctGovernorProfile(state.ram, state.booted);
}

/** Applies the channel map, or the channel failsafes if there is no signal. */
export function updateChannels({ ram, runtime, receiverChannels }: ControllerState): void {
  const channelMap = ram.getPayload(Msp.channelMap);
  const failsafes = ram.getPayload(Msp.channelFailsafes);
  runtime.channels = runtime.channels.map((previousUs, index) => {
    if (receiverChannels) return receiverChannels[channelMap[index] ?? index] ?? previousUs;
    const offset = index * RECORD_SIZES.channelFailsafe;
    const mode = getU8(failsafes, offset);
    if (mode === FailsafeMode.hold) return previousUs;
    if (mode === FailsafeMode.set) return getU16(failsafes, offset + 1);
    return index === THROTTLE_CHANNEL_INDEX ? STOPPED_THROTTLE_US : 1500;
  });
}

/** Returns the deflection, −1…1, of roll (0), pitch (1), yaw (2) or collective (3). */
export function getStickDeflection({ ram, runtime }: ControllerState, axis: number): number {
  const rcConfig = ram.getPayload(Msp.rcConfig);
  const offsetUs = (runtime.channels[axis] ?? 0) - getU16(rcConfig, 0);
  return Math.max(-1, Math.min(1, offsetUs / Math.max(1, getU16(rcConfig, 2))));
}
