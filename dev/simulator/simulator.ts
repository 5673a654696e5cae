import type { CliSettings } from '../../src/domain/backup/backup';
import type { Clock, Unsubscribe } from '../../src/domain/clock';
import {
  formatAddressId,
  type BankPair,
  type SettingKey,
  type SettingValue,
  type SettingValues,
} from '../../src/domain/settings/settingValues';
import { hasOverride } from './controller/arming';
import { readCliSettings, writeCliSetting } from './controller/cliSession';
import type { Configuration } from './controller/configuration';
import { getServoPulsesUs } from './controller/mixer';
import { readAllValues, readBankValues, writeValues } from './controller/settingAccess';
import { isConfigurationWrite } from './controller/writeConfiguration';
import { getBladeAngles, getServoArmAngles, type BladeAngles } from './helicopter/airframe';
import type { RequestFault } from './receiver/faults';
import type { LoggedRequest, RequestHook } from './receiver/requestHooks';
import { SimulatedHelicopter, type ControllerExchange } from './simulatedHelicopter';
import type { SimulatorOptions } from './simulatorOptions';

/** An MSP id, a path, or a predicate. */
type RequestMatcher = number | string | ((request: LoggedRequest) => boolean);

function isMatch(request: LoggedRequest, matcher: RequestMatcher): boolean {
  if (typeof matcher === 'function') return matcher(request);
  return matcher === request.msp?.id || matcher === request.path;
}

function readValue(configuration: Configuration, key: SettingKey, bank: number | null) {
  const value = readBankValues(configuration, [key], bank ?? 0)[formatAddressId({ key, bank })];
  if (value === undefined)
    throw new Error(`The controller has no key=${key} with bank=${bank ?? 'null'}`);
  return value;
}

/** A simulated helicopter with the means to inspect it and to inject faults. */
export class Simulator extends SimulatedHelicopter {
  /** Every request that the client sent. */
  readonly requests: LoggedRequest[] = [];
  /** Every request that reached the controller, the board's own included. */
  readonly exchanges: ControllerExchange[] = [];

  constructor(clock: Clock, options?: SimulatorOptions) {
    super(clock, options);
    this.events.on('exchange', (exchange) => this.exchanges.push(exchange));
    this.onRequest((request) => {
      this.requests.push(request);
      return undefined;
    });
  }

  /** The value in RAM, which is the one that flies. */
  getValue(key: SettingKey, bank: number | null = null): SettingValue {
    return readValue(this.controller.state.ram, key, bank);
  }

  /** The value in flash, which survives a power cycle. */
  getStoredValue(key: SettingKey, bank: number | null = null): SettingValue {
    return readValue(this.controller.state.flash, key, bank);
  }

  getValues(): SettingValues {
    return readAllValues(this.controller.state.ram);
  }

  getStoredValues(): SettingValues {
    return readAllValues(this.controller.state.flash);
  }

  setValue(key: SettingKey, bank: number | null, value: SettingValue): void {
    this.setValues({ [formatAddressId({ key, bank })]: value });
  }

  /** Changes RAM and flash, as if another tool had saved the values and restarted. */
  setValues(values: SettingValues): void {
    const { ram, flash, booted } = this.controller.state;
    [ram, flash, booted].forEach((configuration) => writeValues(configuration, values));
    this.controller.runPeriodicTasks();
  }

  getStoredCliSettings(): CliSettings {
    return readCliSettings(this.controller.state.flash);
  }

  setCliSetting(name: string, bank: number | null, value: string): void {
    const { ram, flash } = this.controller.state;
    if (![ram, flash].every((configuration) => writeCliSetting(configuration, name, bank, value))) {
      throw new Error(`name=${name} is no CLI-only setting`);
    }
  }

  getActiveBanks(): BankPair {
    return this.controller.state.ram.activeBanks;
  }

  /** The banks that the controller boots on. */
  getStoredBanks(): BankPair {
    return this.controller.state.flash.activeBanks;
  }

  isArmed(): boolean {
    return this.controller.state.runtime.isArmed;
  }

  isArmingBlocked(): boolean {
    return this.controller.state.runtime.isArmingBlocked;
  }

  hasOverride(): boolean {
    return hasOverride(this.controller.state.runtime);
  }

  getBladeAngles(): BladeAngles {
    return getBladeAngles(this.airframe, getServoPulsesUs(this.controller.state));
  }

  getServoArmAngles(): number[] {
    return getServoArmAngles(this.airframe, getServoPulsesUs(this.controller.state));
  }

  listRequests(matcher: RequestMatcher): LoggedRequest[] {
    return this.requests.filter((request) => isMatch(request, matcher));
  }

  /** Returns the setting writes that reached the controller. */
  listWrites(): ControllerExchange[] {
    return this.exchanges.filter(({ id }) => isConfigurationWrite(id));
  }

  clearLogs(): void {
    this.requests.length = 0;
    this.exchanges.length = 0;
  }

  /** Turns the transmitter and its arm switch on. The controller can still refuse to arm. */
  arm(): void {
    this.updateTransmitter({ isOn: true, isArmSwitchOn: true });
  }

  disarm(): void {
    this.updateTransmitter({ isArmSwitchOn: false });
  }

  /** Also turns the transmitter on. */
  moveBankSwitch(bankSwitchPosition: number): void {
    this.updateTransmitter({ isOn: true, bankSwitchPosition });
  }

  setTransmitterOn(isOn: boolean): void {
    this.updateTransmitter({ isOn });
  }

  /** The board stays in range, so the app can reconnect. */
  dropConnection(): void {
    this.receiver.dropConnection();
  }

  /** Runs `hook` before the board handles each request. */
  onRequest(hook: RequestHook): Unsubscribe {
    return this.receiver.addRequestHook(hook);
  }

  /** Runs `hook` once, before the board handles the next matching request. */
  onNextRequest(matcher: RequestMatcher, hook: RequestHook): void {
    const unsubscribe = this.onRequest((request) => {
      if (!isMatch(request, matcher)) return undefined;
      unsubscribe();
      return hook(request);
    });
  }

  /** Applies the fault to the next matching request. */
  injectFault(fault: RequestFault, matcher: RequestMatcher = () => true): void {
    this.onNextRequest(matcher, () => fault);
  }

  /** The next `requestCount` requests are answered; then the connection drops. */
  dropAfterRequestCount(requestCount: number): void {
    let remainingCount = requestCount;
    this.injectFault({ kind: 'dropAfterReply' }, () => --remainingCount <= 0);
  }

  /** Calls `arm` as soon as `writeCount` more setting writes have reached the controller. */
  armAfterWriteCount(writeCount: number): void {
    let remainingCount = writeCount;
    const countWrite = ({ id }: ControllerExchange) => {
      if (!isConfigurationWrite(id) || --remainingCount > 0) return;
      this.events.off('exchange', countWrite);
      this.arm();
    };
    this.events.on('exchange', countWrite);
  }
}
