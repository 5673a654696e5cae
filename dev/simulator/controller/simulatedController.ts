import { concatBytes } from '@noble/hashes/utils.js';

import type { Clock } from '../../../src/domain/clock';
import { EMPTY_BYTES, getU8 } from '../bytes';
import type { Airframe } from '../helicopter/airframe';
import { Msp } from '../messageIds';
import {
  getReplyPayload,
  type CliSession,
  type ControllerPort,
  type MspEndpoint,
  type MspReply,
} from '../mspEndpoint';
import { updateAdjustments } from './adjustments';
import { updateArming } from './arming';
import { createCliSession } from './cliSession';
import { COMMANDS } from './commands';
import { Feature, PortFunction, type Configuration } from './configuration';
import {
  bootFromFlash,
  storeConfiguration,
  updateChannels,
  type ControllerState,
  type FirmwareIdentity,
} from './controllerState';
import { Dataflash, type FlashContent } from './dataflash';
import { createFactoryConfiguration } from './factoryDefaults';
import { correctGovernorProfile } from './governorCorrections';
import { readLiveData } from './liveData';
import { readConfiguration } from './readConfiguration';
import { isConfigurationWrite, writeConfiguration } from './writeConfiguration';

const RESTART_DURATION_MS = 10_000;
const CALIBRATION_DURATION_MS = 1000;
const DEFERRED_STORE_DELAY_MS = 500;
const REQUEST_BUFFER_SIZE = 192;
const SERIAL_REPLY_BUFFER_SIZE = 4112;
const FLASH_BLACKBOX_DEVICE = 1;

export interface ControllerOptions {
  readonly clock: Clock;
  readonly identity: FirmwareIdentity;
  readonly configuration: Configuration;
  readonly airframe: Airframe;
  readonly createFlashContent?: () => FlashContent;
  readonly onArmedChange?: () => void;
}

/** A Rotorflight controller that reproduces the firmware's handling of MSP, hazards included. */
export class SimulatedController implements MspEndpoint {
  readonly state: ControllerState;
  readonly dataflash: Dataflash;
  /** Fault: the controller receives and answers nothing. */
  isSilent = false;
  /** Fault: `store` answers with an error and leaves the flash unchanged. */
  isStoreFailing = false;

  private readonly requestBuffer = new Uint8Array(REQUEST_BUFFER_SIZE);
  private restartEndTimeMs = 0;
  private wasArmed = false;
  private inputChannels: readonly number[] | null = null;

  constructor(private readonly options: ControllerOptions) {
    const { clock, identity, configuration, airframe } = options;
    this.dataflash = new Dataflash(clock, options.createFlashContent);
    this.state = {
      identity,
      airframe,
      flash: configuration,
      receiverChannels: null,
      ...bootFromFlash(configuration),
    };
    this.runPeriodicTasks();
  }

  handleRequest(id: number, payload: Uint8Array, port: ControllerPort): MspReply {
    if (!this.isRunning() || !this.isPortOpen(port)) return 'silence';
    // Without the telemetry feature, a request over CRSF takes effect but gets no reply.
    const canReply = port !== 'crsf' || this.state.booted.hasFeature(Feature.telemetry);
    this.requestBuffer.set(payload.subarray(0, REQUEST_BUFFER_SIZE));
    const reply = this.runRequest(id, payload, port);
    return canReply ? reply : 'silence';
  }

  openCli(): CliSession | null {
    if (!this.isRunning()) return null;
    this.state.runtime.isCliOpen = true;
    return createCliSession(this.state, (shouldSave) => {
      if (shouldSave && !this.isStoreFailing) storeConfiguration(this.state);
      this.restartFirmware();
    });
  }

  /** `channels` are pulses in µs, in receiver order; null is signal loss. */
  setReceiverChannels(channels: readonly number[] | null): void {
    this.inputChannels = channels;
    this.runPeriodicTasks();
  }

  /** Discards RAM, overrides and an arming block. No request is answered for `durationMs`. */
  restartFirmware(durationMs = RESTART_DURATION_MS): void {
    this.restartEndTimeMs = this.options.clock.getTimeMs() + durationMs;
    Object.assign(this.state, bootFromFlash(this.state.flash));
    // A model never arms at boot: the switch has to be off first.
    this.state.runtime.isArmSwitchLatched = true;
    this.runPeriodicTasks();
  }

  /** Call it after changing `state` from outside. */
  runPeriodicTasks(): void {
    const hasReceiver = this.isPortOpen('crsf') || this.state.booted.hasFeature(Feature.rxMsp);
    this.state.receiverChannels = hasReceiver ? this.inputChannels : null;
    updateChannels(this.state);
    updateAdjustments(this.state);
    updateArming(this.state);
    const { isArmed, isStorePending } = this.state.runtime;
    if (isArmed === this.wasArmed) return;
    this.wasArmed = isArmed;
    if (!isArmed && isStorePending) this.storeLater(DEFERRED_STORE_DELAY_MS);
    this.options.onArmedChange?.();
  }

  private isRunning(): boolean {
    return !this.isSilent && this.options.clock.getTimeMs() >= this.restartEndTimeMs;
  }

  private isPortOpen(port: ControllerPort): boolean {
    const { booted } = this.state;
    if (port === 'uart') return booted.hasPortFunction(PortFunction.msp);
    if (port === 'usb') return true;
    return booted.hasPortFunction(PortFunction.receiver) && booted.hasCrsfReceiver();
  }

  private runRequest(id: number, payload: Uint8Array, port: ControllerPort): MspReply {
    const crsfBufferSize = this.state.ram.isAtLeast('12.10') ? 640 : 320;
    const bufferSize = port === 'crsf' ? crsfBufferSize : SERIAL_REPLY_BUFFER_SIZE;
    if (id === Msp.batch) return this.runBatch(payload, port, bufferSize);
    if (id === Msp.dataflashRead) return this.dataflash.readData(payload, bufferSize);
    if (id === Msp.dataflashSummary) return this.dataflash.readSummary();

    const reply = readLiveData(this.state, id) ?? readConfiguration(this.state.ram, id, payload);
    if (!reply) {
      const commandReply = this.runCommand(id, payload.length);
      this.runPeriodicTasks();
      return commandReply;
    }
    if (reply.length <= bufferSize) return reply;
    if (this.state.ram.isAtLeast('12.10')) return 'error';
    // The firmware has no bounds check, and the telemetry settings follow the buffer in memory.
    this.state.ram.getPayload(Msp.telemetryConfig).fill(0);
    return reply;
  }

  /** Commands run too. Entries that do not fit are dropped, and a length wraps at 256. */
  private runBatch(ids: Uint8Array, port: ControllerPort, bufferSize: number): MspReply {
    if (ids.length === 0) return 'error';
    const entries: Uint8Array[] = [];
    let freeBytes = bufferSize - 1;
    for (const id of ids) {
      const reply = getReplyPayload(this.runRequest(id, EMPTY_BYTES, port)) ?? EMPTY_BYTES;
      freeBytes -= reply.length + 1;
      if (freeBytes < 0) break;
      entries.push(Uint8Array.of(reply.length), reply);
    }
    return concatBytes(...entries);
  }

  private runCommand(id: number, requestLength: number): MspReply {
    const { ram, runtime } = this.state;
    switch (id) {
      case Msp.store:
        return this.handleStore();
      case Msp.reboot:
        return this.handleReboot(requestLength > 0 ? getU8(this.requestBuffer, 0) : 0);
      case Msp.factoryReset:
        if (runtime.isArmed) return Uint8Array.of(0);
        this.state.flash = createFactoryConfiguration(ram.apiVersion, ram.board);
        this.restartFirmware();
        return Uint8Array.of(1);
      case Msp.calibrateAccelerometer:
        if (!runtime.isArmed) this.calibrateAccelerometer();
        return EMPTY_BYTES;
      case Msp.dataflashErase:
        if (ram.getPayload(Msp.blackboxConfig)[1] === FLASH_BLACKBOX_DEVICE)
          this.dataflash.eraseContent();
        return EMPTY_BYTES;
      default:
        return this.handleWrite(id, requestLength) ? EMPTY_BYTES : 'error';
    }
  }

  private handleWrite(id: number, length: number): boolean {
    const { ram, booted, runtime } = this.state;
    if (!isConfigurationWrite(id)) return COMMANDS[id]?.(this.state, this.requestBuffer) ?? false;
    // The log is open while armed.
    if (id === Msp.setBlackboxConfig && runtime.isArmed) return true;
    const isAccepted = writeConfiguration(ram, id, { buffer: this.requestBuffer, length });
    if (id === Msp.setGovernorProfile) correctGovernorProfile(ram, booted);
    return isAccepted;
  }

  private handleStore(): MspReply {
    const { runtime } = this.state;
    if (runtime.isArmed) runtime.isStorePending = true;
    if (runtime.isArmed || this.isStoreFailing) return 'error';
    storeConfiguration(this.state);
    return EMPTY_BYTES;
  }

  private handleReboot(mode: number): MspReply {
    const isRefused = mode > 4 || (this.state.runtime.isArmed && this.state.ram.isAtLeast('12.10'));
    if (isRefused) return 'error';
    // Modes 1 to 4 enter a boot loader or USB storage, which only a power cycle leaves.
    this.restartFirmware(mode === 0 ? RESTART_DURATION_MS : Infinity);
    return 'silence';
  }

  private calibrateAccelerometer(): void {
    const { ram, runtime } = this.state;
    runtime.isCalibrating = true;
    this.storeLater(CALIBRATION_DURATION_MS, () => {
      runtime.isCalibrating = false;
      ram.isAccelerometerCalibrated = true;
    });
  }

  /** A store that no request asked for. A restart cancels it. */
  private storeLater(delayMs: number, prepare?: () => void): void {
    const { runtime } = this.state;
    this.options.clock.setTimer(() => {
      if (runtime !== this.state.runtime || runtime.isArmed) return;
      prepare?.();
      if (!this.isStoreFailing) storeConfiguration(this.state);
      this.runPeriodicTasks();
    }, delayMs);
  }
}
