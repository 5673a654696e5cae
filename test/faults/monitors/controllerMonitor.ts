import { isEqual } from 'es-toolkit';

import type { SimulatedController } from '../../../dev/simulator/controller/simulatedController';
import { hasOverride } from '../../../dev/simulator/controller/arming';
import { Msp } from '../../../dev/simulator/messageIds';
import type { SafetyWarning } from '../../../src/domain/safetyRecord';
import {
  formatAddressId,
  type BankPair,
  type SettingChange,
} from '../../../src/domain/settings/settingValues';
import type { ApplyResult } from '../../../src/operations/applyChanges/applyResult';
import { Invariant, type ReportViolation } from '../violation';
import { ConfigurationSnapshot } from './configurationSnapshot';

/** The settings that the firmware changes by itself when the scenarios' settings are written. */
const CORRECTED_KEY_PATTERN =
  /^(gyro_rpm_notch_\w+\[|swash_pitch_limit|gyro_lpf1_static_hz|gov_m(ax|in)_throttle)/;
const BANK_SWITCH_CHANNEL_INDEX = 6;
/** Each needs its own press, on this helicopter. */
const SINGLE_USE_COMMAND_IDS: number[] = [Msp.dataflashErase, Msp.calibrateAccelerometer];

/** What caused the changes that `observeChanges` finds. */
export type ChangeCause = 'write' | 'writeAcrossSwitchMove' | 'firmware' | 'otherTool';

/** The model of one flight controller: what the pilot asked for, and what really happened. */
export class ControllerMonitor {
  readonly uid: string;
  readonly ram: ConfigurationSnapshot;
  readonly flash: ConfigurationSnapshot;
  /** The changes of the running action, by address. */
  requestedChanges = new Map<string, SettingChange>();
  /** The latest change that the app made to each address. */
  readonly writtenChanges = new Map<string, SettingChange>();
  /** From a press of Hold until whatever must end the hold. */
  isHoldPressed = false;

  /** The ids of `SINGLE_USE_COMMAND_IDS` that the pilot has asked for, and that have not arrived. */
  readonly pressedCommandIds = new Set<number>();

  private readonly laterValues = new Set<string>();
  private readonly unreportedCorrections = new Set<string>();
  private readonly actionCorrections = new Map<string, SettingChange>();
  private readonly pilotBankHistory: BankPair[] = [];
  /** The firmware stores by itself on disarming, which the app cannot prevent. */
  private readonly disarmBanks: BankPair[] = [];
  /** The board and the app can still return to these, until a signal lets the switch decide. */
  private banksBeforeRestart: BankPair | null = null;
  private isDisarmStoreDue = false;
  private hasInterruptedSave = false;
  private hasWrongBankWrite = false;
  private runtime: unknown;
  private storedConfiguration: unknown;

  constructor(
    readonly controller: SimulatedController,
    private readonly hasBankSwitch: boolean,
    private readonly reportViolation: ReportViolation,
  ) {
    const { identity, ram, flash } = controller.state;
    this.uid = identity.uid;
    this.ram = new ConfigurationSnapshot(ram);
    this.flash = new ConfigurationSnapshot(flash);
    this.runtime = controller.state.runtime;
    this.storedConfiguration = flash;
    this.pilotBankHistory.push(flash.activeBanks, ram.activeBanks);
    this.observeChanges('firmware');
  }

  hasHeldValue(addressId: string, value: number | string): boolean {
    return (
      this.ram.initialValues[addressId] === value || this.laterValues.has(`${addressId}=${value}`)
    );
  }

  checkCommand(id: number): void {
    if (!SINGLE_USE_COMMAND_IDS.includes(id) || this.pressedCommandIds.delete(id)) return;
    this.reportChange(`sent id=${id} without a press`);
  }

  observeChanges(cause: ChangeCause): void {
    const { ram, flash, runtime } = this.controller.state;
    const hasRestarted = runtime !== this.runtime;
    this.runtime = runtime;
    this.observePilotBanks(hasRestarted);
    if (hasRestarted) this.hasWrongBankWrite = false;
    this.isDisarmStoreDue = (this.isDisarmStoreDue || runtime.isArmed) && runtime.isStorePending;
    if (this.isDisarmStoreDue) this.disarmBanks.push(ram.activeBanks);

    this.flash.updateSnapshot(flash);
    const { changes, reservedBytes } = this.ram.updateSnapshot(ram);
    if (reservedBytes.length > 0) this.reportChange(`changed reserved ${reservedBytes.join()}`);
    for (const change of changes) {
      const addressId = formatAddressId(change);
      this.laterValues.add(`${addressId}=${change.newValue}`);
      const isReload = hasRestarted && change.newValue === this.flash.values[addressId];
      if (!isReload && cause !== 'otherTool') this.checkChange(change, cause);
    }
  }

  /** `changes` are what the pilot asks for now; none once the action has ended. */
  setRequestedChanges(changes: readonly SettingChange[]): void {
    this.actionCorrections.clear();
    this.requestedChanges = new Map(changes.map((change) => [formatAddressId(change), change]));
  }

  /** `result` is null if the app was killed or the action failed without one. */
  checkResult(result: ApplyResult | null): void {
    if (result?.error !== null) this.hasInterruptedSave = true;
    if (!result) return;
    for (const change of result.otherChanges)
      this.unreportedCorrections.delete(formatAddressId(change));
    for (const { change, state } of result.changeResults) {
      const addressId = formatAddressId(change);
      const storedValue = this.flash.values[addressId];
      this.unreportedCorrections.delete(addressId);
      if (state !== 'verified' || storedValue === change.newValue) continue;
      const description = `${addressId}=${change.newValue} is verified, but flash holds ${storedValue}`;
      this.reportViolation(Invariant.verifiedIsStored, description);
    }
  }

  /** Call it while no operation runs. `warnings` are those that the pilot sees. */
  checkState(warnings: readonly SafetyWarning[]): void {
    const { ram, flash, runtime } = this.controller.state;
    const requireWarning = (invariant: number, fact: string, ...expected: SafetyWarning[]) => {
      if (expected.some((warning) => warnings.includes(warning))) return;
      this.reportViolation(
        invariant,
        `${fact} on uid=${this.uid} with warnings=[${warnings.join()}]`,
      );
    };
    const pilotBanks = this.pilotBankHistory.at(-1);
    if (![pilotBanks, this.banksBeforeRestart].some((banks) => isEqual(ram.activeBanks, banks))) {
      const fact = `activeBanks=${JSON.stringify(ram.activeBanks)}, pilotBanks=${JSON.stringify(pilotBanks)}`;
      requireWarning(Invariant.pilotBanks, fact, 'bankUnconfirmed');
    }
    if (!this.hasPilotUsedBanks(flash.activeBanks)) {
      const fact = `bootBanks=${JSON.stringify(flash.activeBanks)}`;
      requireWarning(Invariant.pilotBanks, fact, 'bankUnconfirmed');
    }
    if (hasOverride(runtime) && !this.isHoldPressed) {
      requireWarning(Invariant.noUnpressedOverride, 'An override is set', 'overrideUnreleased');
    }
    if (runtime.isArmingBlocked && !this.isHoldPressed) {
      requireWarning(Invariant.pilotBanks, 'Arming is blocked', 'armingBlocked');
    }
    if (this.hasWrongBankWrite) {
      const fact = 'A write reached another bank';
      requireWarning(Invariant.onlyRequestedChanges, fact, 'wrongBankWritten', 'unstoredWrites');
    }
    const unstoredId = [...this.writtenChanges].find(
      ([addressId, { newValue }]) =>
        this.ram.values[addressId] === newValue && this.flash.values[addressId] !== newValue,
    )?.[0];
    if (unstoredId)
      requireWarning(Invariant.noDataLoss, `${unstoredId} is unstored`, 'unstoredWrites');
    if (this.unreportedCorrections.size > 0 && !this.hasInterruptedSave) {
      this.reportChange(
        `did not report the correction of ${[...this.unreportedCorrections].join()}`,
      );
    }
  }

  private hasPilotUsedBanks({ pid, rate }: BankPair): boolean {
    const usedBanks = [...this.pilotBankHistory, ...this.disarmBanks];
    return (
      usedBanks.some((banks) => banks.pid === pid) && usedBanks.some((banks) => banks.rate === rate)
    );
  }

  /**
   * With a signal the switch decides. Without one the banks stay, until a restart or a store makes
   * the switch apply again as soon as the signal returns.
   */
  private observePilotBanks(hasRestarted: boolean): void {
    const { flash, runtime, receiverChannels } = this.controller.state;
    const hasStored =
      flash !== this.storedConfiguration && this.hasPilotUsedBanks(flash.activeBanks);
    this.storedConfiguration = flash;
    const isReset = hasRestarted || (hasStored && this.hasBankSwitch);
    let banks = isReset ? flash.activeBanks : this.pilotBankHistory.at(-1);
    if (hasRestarted) this.banksBeforeRestart ??= this.pilotBankHistory.at(-1);
    if (this.hasBankSwitch && receiverChannels) {
      this.banksBeforeRestart = null;
      const position = Math.round((runtime.channels[BANK_SWITCH_CHANNEL_INDEX] - 1000) / 500);
      banks = { pid: position, rate: position };
    }
    if (!isEqual(banks, this.pilotBankHistory.at(-1))) this.pilotBankHistory.push(banks);
  }

  private checkChange(change: SettingChange, cause: ChangeCause): void {
    const addressId = formatAddressId(change);
    const isRequested = this.requestedChanges.get(addressId)?.newValue === change.newValue;
    if (isRequested && cause !== 'firmware') {
      // An undo goes back to the value before the firmware's correction in the same save.
      const { oldValue } = this.actionCorrections.get(addressId) ?? change;
      this.writtenChanges.set(addressId, { ...change, oldValue });
    } else if (cause === 'writeAcrossSwitchMove' && change.bank !== null) {
      this.hasWrongBankWrite = true;
    } else if (CORRECTED_KEY_PATTERN.test(change.key)) {
      this.unreportedCorrections.add(addressId);
      if (this.requestedChanges.size > 0) this.actionCorrections.set(addressId, change);
    } else {
      this.reportChange(`changed ${addressId} from ${change.oldValue} to ${change.newValue}`);
    }
  }

  private reportChange(description: string): void {
    this.reportViolation(
      Invariant.onlyRequestedChanges,
      `The app ${description} on uid=${this.uid}`,
    );
  }
}
