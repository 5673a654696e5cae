import { EventEmitter } from 'eventemitter3';
import { omitBy } from 'es-toolkit';

import type { Clock } from '../../src/domain/clock';
import type { LinkType } from '../../src/domain/hardware';
import type { BankPair } from '../../src/domain/settings/settingValues';
import { readAllValues, writeValues } from './controller/settingAccess';
import { SimulatedController } from './controller/simulatedController';
import { createInitialFlash } from './flightLogs/initialFlash';
import { createAirframe, type Airframe } from './helicopter/airframe';
import { createConfiguration } from './helicopter/createConfiguration';
import {
  animateSticks,
  getChannelPulses,
  RESTING_CONTROLS,
  type TransmitterControls,
} from './helicopter/transmitter';
import type { ControllerPort, MspReply } from './mspEndpoint';
import { SimulatedReceiver } from './receiver/simulatedReceiver';
import {
  DEFAULT_CONTROLLER_SETUP,
  resolveWiring,
  type ControllerSetup,
  type SimulatorOptions,
} from './simulatorOptions';

const INITIAL_TRANSMITTER_OFF_MS = 60_000;

/** A request that reached the controller, from the client or from the board itself. */
export interface ControllerExchange {
  readonly id: number;
  readonly payload: Uint8Array;
  readonly reply: MspReply;
  /** The controller's state when the request arrived. */
  readonly wasArmed: boolean;
  readonly activeBanks: BankPair;
  readonly controllerUid: string;
}

interface HelicopterEvents {
  exchange: (exchange: ControllerExchange) => void;
  /** The transmitter, the range or the controller changed. */
  change: () => void;
}

/** Wires a transmitter, a Bluetooth board, a flight controller and an airframe together. */
export class SimulatedHelicopter {
  readonly events = new EventEmitter<HelicopterEvents>();
  readonly receiver: SimulatedReceiver;
  readonly airframe: Airframe;
  controller: SimulatedController;
  setup: ControllerSetup;
  transmitter: TransmitterControls = RESTING_CONTROLS;
  isInRange = true;
  /** Fault: the board notices arming this much later, as a dongle does between its status reads. */
  armDetectionDelayMs = 0;

  private readonly linkType: LinkType;

  constructor(
    readonly clock: Clock,
    options: SimulatorOptions = {},
  ) {
    const { role, linkType, port } = resolveWiring(options);
    this.linkType = linkType;
    this.setup = {
      ...DEFAULT_CONTROLLER_SETUP,
      ...omitBy(options, (value) => value === undefined),
    };
    const { helicopter } = this.setup;
    this.airframe = createAirframe({ ...helicopter.airframe, ...options.airframe });
    this.controller = this.createController();
    this.receiver = new SimulatedReceiver({
      clock,
      role,
      port,
      name: role === 'simInterface' ? 'Sim-Interface' : helicopter.boardName,
      macAddress: helicopter.macAddress,
      mtu: options.mtu,
      onRestart: () => this.sendChannelsToController(),
      getTransmitterChannels: () => this.getTransmitterChannels(),
      controller: {
        handleRequest: (...request) => this.forwardRequest(...request),
        openCli: () => this.controller.openCli(),
      },
    });
    this.initialiseTransmitter(options);
  }

  updateTransmitter(changes: Partial<TransmitterControls>): void {
    const wasOn = this.transmitter.isOn;
    this.transmitter = { ...this.transmitter, ...changes };
    const { isOn, isArmSwitchOn } = this.transmitter;
    if (isOn !== wasOn) this.receiver.noteTransmitterChange(isOn);
    this.receiver.board.isArmSwitchOn = isArmSwitchOn;
    this.sendChannelsToController();
    this.events.emit('change');
  }

  /** Leaving the range drops the connection. */
  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    this.receiver.setInRange(isInRange);
    this.events.emit('change');
  }

  /** Unplugs the battery and plugs it in again. Both boards are back at once. */
  powerCycle(): void {
    this.receiver.restartBoard(0);
    this.controller.setReceiverChannels(null);
    this.controller.restartFirmware(0);
    this.sendChannelsToController();
    this.reportArmedState();
  }

  /** Puts another controller behind the same Bluetooth address, with a power cycle. */
  replaceController(changes: Partial<ControllerSetup>): void {
    this.setup = { ...this.setup, ...changes };
    Object.assign(this.airframe, changes.helicopter && createAirframe(changes.helicopter.airframe));
    this.controller = this.createController();
    this.powerCycle();
    this.events.emit('change');
  }

  /** The controller reaches the board once it is assigned to `controller`. */
  createController(setup = this.setup): SimulatedController {
    const { clock, airframe, linkType } = this;
    const { helicopter, apiVersion, variant, motorCount, bankCounts } = setup;
    const configuration = createConfiguration({
      definition: helicopter,
      isEmpty: setup.isControllerEmpty,
      apiVersion,
      linkType,
      motorCount,
      bankCounts,
    });
    writeValues(configuration, setup.values);
    return new SimulatedController({
      clock,
      airframe,
      configuration,
      identity: { apiVersion, variant, uid: helicopter.controllerUid },
      createFlashContent: () =>
        createInitialFlash(setup, readAllValues(configuration), airframe.cellCount),
      onArmedChange: () => this.handleArmedChange(),
    });
  }

  private initialiseTransmitter({ isTransmitterOn, bankSwitchPosition }: SimulatorOptions): void {
    const { board } = this.receiver;
    const isOn = isTransmitterOn ?? board.role === 'simInterface';
    if (bankSwitchPosition !== undefined)
      this.updateTransmitter({ isOn: true, bankSwitchPosition });
    this.updateTransmitter({ isOn });
    if (board.transmitterOffTimeMs !== null)
      board.transmitterOffTimeMs -= INITIAL_TRANSMITTER_OFF_MS;
  }

  private getTransmitterChannels(): number[] | null {
    if (!this.transmitter.isOn) return null;
    const isAnimated = this.receiver.board.role === 'simInterface';
    return getChannelPulses(
      isAnimated ? animateSticks(this.transmitter, this.clock.getTimeMs()) : this.transmitter,
    );
  }

  /** Until it first hears a transmitter, a receiver sends centred sticks and low switches. */
  private sendChannelsToController(): void {
    const { role, transmitterOffTimeMs } = this.receiver.board;
    const { channelOrder } = this.transmitter;
    const sendsDefaults = role === 'receiver' && transmitterOffTimeMs === null;
    const idleChannels = sendsDefaults
      ? getChannelPulses({ ...RESTING_CONTROLS, channelOrder })
      : null;
    this.controller.setReceiverChannels(this.getTransmitterChannels() ?? idleChannels);
  }

  private handleArmedChange(): void {
    if (this.armDetectionDelayMs === 0) this.reportArmedState();
    else this.clock.setTimer(() => this.reportArmedState(), this.armDetectionDelayMs);
  }

  private reportArmedState(): void {
    const isWired = this.receiver.board.controller.port !== null;
    this.receiver.setArmed(isWired && this.controller.state.runtime.isArmed);
  }

  private forwardRequest(id: number, payload: Uint8Array, port: ControllerPort): MspReply {
    const { runtime, ram, identity } = this.controller.state;
    const stateBefore = {
      wasArmed: runtime.isArmed,
      activeBanks: ram.activeBanks,
      controllerUid: identity.uid,
    };
    const reply = this.controller.handleRequest(id, payload, port);
    this.events.emit('exchange', { id, payload, reply, ...stateBefore });
    return reply;
  }
}
