import { isConfigurationWrite } from '../../dev/simulator/controller/writeConfiguration';
import type { SimulatedController } from '../../dev/simulator/controller/simulatedController';
import { VirtualClock } from '../../dev/fakes/virtualClock';
import { Msp } from '../../dev/simulator/messageIds';
import type { RequestFault } from '../../dev/simulator/receiver/faults';
import type { LoggedRequest } from '../../dev/simulator/receiver/requestHooks';
import type { ControllerExchange } from '../../dev/simulator/simulatedHelicopter';
import { SimulatedTransport } from '../../dev/simulator/simulatedTransport';
import type { Simulator } from '../../dev/simulator/simulator';
import type { OpenModel } from '../../src/state/openModel';
import type { SqlConnection } from '../../src/storage/database';
import { createSimulators, createSpareController } from './helicopters';
import { ControllerMonitor, type ChangeCause } from './monitors/controllerMonitor';
import {
  isCommand,
  isOverrideStart,
  RequestMonitor,
  TELEMETRY_SPEED_PATH,
} from './monitors/requestMonitor';
import { StorageMonitor } from './monitors/storageMonitor';
import type { ExternalEvent, ScheduledFault, Setup } from './scenario';
import { SimulatedPhone } from './simulatedPhone';
import { Invariant, ViolationError } from './violation';

/** Moving a dongle's cable to another helicopter leaves the controller silent for this long. */
const CABLE_CHANGE_MS = 4000;

/** The phone, the helicopters and their monitors, with the faults of the current step. */
export class Environment {
  readonly clock = new VirtualClock();
  readonly simulators: Simulator[];
  readonly phone: SimulatedPhone;
  readonly monitors = new Map<string, { controller: ControllerMonitor; storage: StorageMonitor }>();
  /** The helicopter that the pilot is working on. */
  simulator: Simulator;
  violation: ViolationError | null = null;
  /** The app may start an override only while this is above 0. */
  runningHoldCount = 0;

  private faults: readonly ScheduledFault[] = [];
  private counts = { request: 0, command: 0, exchange: 0, diskWrite: 0 };
  private spareController: SimulatedController | null = null;
  /** Whether the banks were changed from outside since the latest status that the controller sent. */
  private hasSwitchMovedSinceStatus = false;

  constructor(
    readonly setup: Setup,
    disk: SqlConnection,
    readonly writeTrace: (text: string) => void,
  ) {
    this.simulators = createSimulators(this.clock, setup);
    this.simulator = this.simulators[0];
    const receivers = this.simulators.map(({ receiver }) => receiver);
    this.phone = new SimulatedPhone(
      this.clock,
      new SimulatedTransport(this.clock, receivers),
      disk,
    );
    this.phone.events.on('diskWrite', () => this.triggerFaults('diskWrite'));
    for (const simulator of this.simulators) this.observeSimulator(simulator);
  }

  /** Null in Review, where the pilot stays only within one action. */
  get openModel(): OpenModel | null {
    const openModel = this.phone.app?.workspaceStore.getState().openModel;
    return openModel?.session ? openModel : null;
  }

  readonly reportViolation = (invariant: number, description: string): void => {
    this.writeTrace(`VIOLATION ${description}`);
    this.violation ??= new ViolationError(invariant, description);
  };

  /** Monitoring starts when the app first talks to a controller. */
  getMonitors(controller = this.simulator.controller) {
    const { uid } = controller.state.identity;
    if (!this.monitors.has(uid)) {
      const monitor = new ControllerMonitor(
        controller,
        !this.setup.lacksBankSwitch,
        this.reportViolation,
      );
      const storage = new StorageMonitor(monitor, this.phone, this.reportViolation);
      this.monitors.set(uid, { controller: monitor, storage });
    }
    return this.monitors.get(uid);
  }

  scheduleFaults(faults: readonly ScheduledFault[]): void {
    this.faults = faults;
    this.counts = { request: 0, command: 0, exchange: 0, diskWrite: 0 };
    this.phone.failingWriteCount = 0;
  }

  applyEvent(event: ExternalEvent): void {
    const { simulator, phone } = this;
    const banksBefore = simulator.getActiveBanks();
    this.writeTrace(`event ${JSON.stringify(event)}`);
    this.getMonitors().controller.observeChanges('firmware');
    const handlers = {
      arm: () => simulator.arm(),
      disarm: () => simulator.disarm(),
      moveBankSwitch: ({ position }) => simulator.moveBankSwitch(position),
      switchTransmitter: ({ isOn }) => simulator.setTransmitterOn(isOn),
      powerCycle: () => simulator.powerCycle(),
      restartController: () => simulator.controller.restartFirmware(),
      replaceHelicopter: () => this.replaceHelicopter(),
      enterBackground: () => phone.setForeground(false),
      enterForeground: () => phone.setForeground(true),
      killApp: () => this.killApp(),
      failDiskWrites: ({ writeCount }) => (phone.failingWriteCount = writeCount),
    };
    handlers[event.kind](event);
    if (['enterBackground', 'killApp'].includes(event.kind)) this.endHoldPress();
    this.getMonitors().controller.observeChanges('firmware');
    const { pid, rate } = simulator.getActiveBanks();
    this.hasSwitchMovedSinceStatus ||= pid !== banksBefore.pid || rate !== banksBefore.rate;
  }

  endHoldPress(): void {
    for (const { controller } of this.monitors.values()) controller.isHoldPressed = false;
  }

  /** Edits that the page reports as not kept on the phone end with the page. */
  forgetUnstorableEdits(): void {
    const { openModel } = this;
    if (!openModel?.editsStore.getState().storageError) return;
    this.monitors.get(openModel.model.controllerUid).storage.expectedEdits.clear();
  }

  private killApp(): void {
    this.forgetUnstorableEdits();
    this.phone.killApp();
  }

  /** A dongle has its own power, so its connection outlasts the change. */
  private replaceHelicopter(): void {
    const [simulator] = this.simulators;
    if (simulator !== this.simulator || simulator.isArmed()) return;
    const previousController = simulator.controller;
    const previousMonitor = this.getMonitors().controller;
    simulator.controller = this.spareController ?? createSpareController(simulator, this.setup);
    this.spareController = previousController;
    previousController.setReceiverChannels(null);
    previousController.restartFirmware(0);
    previousMonitor.observeChanges('firmware');
    if (this.setup.wiring.role === 'receiver') return simulator.powerCycle();
    // A dongle gives up a pending bank return once its controller stays silent.
    simulator.receiver.bankGuard.clearBanks();
    simulator.controller.restartFirmware(CABLE_CHANGE_MS);
    simulator.updateTransmitter({});
  }

  private observeSimulator(simulator: Simulator): void {
    const requestMonitor = new RequestMonitor(simulator, this.reportViolation);
    simulator.onRequest((request) => {
      this.writeTrace(`request ${request.path} ${JSON.stringify(request.parameters)}`);
      this.getMonitors(simulator.controller);
      const fault = this.triggerRequestFaults(request);
      requestMonitor.checkRequest(request, fault);
      if (request.msp && isOverrideStart(request.msp) && this.runningHoldCount === 0) {
        this.reportViolation(Invariant.noUnpressedOverride, 'Sent an override without a press');
      }
      return fault;
    });
    simulator.events.on('exchange', (exchange) => {
      requestMonitor.checkExchange(exchange);
      this.observeExchange(simulator, exchange);
      this.triggerFaults('exchange');
    });
  }

  private observeExchange(simulator: Simulator, { id, payload, reply }: ControllerExchange): void {
    const { controller, storage } = this.getMonitors(simulator.controller);
    const isStatus = id === Msp.status || (id === Msp.batch && payload.includes(Msp.status));
    // A board without the bank guard does not act on the banks of its own status reads.
    const isCompared = !this.setup.lacksBankGuard || simulator.requests.at(-1)?.msp?.id === id;
    if (isStatus && isCompared) this.hasSwitchMovedSinceStatus = false;
    if (reply !== 'silence') controller.checkCommand(id);
    if (id === Msp.setTelemetryConfig && simulator.requests.at(-1).path === TELEMETRY_SPEED_PATH) {
      controller.observeChanges('otherTool');
    } else if (isConfigurationWrite(id)) {
      const cause: ChangeCause = this.hasSwitchMovedSinceStatus ? 'writeAcrossSwitchMove' : 'write';
      controller.observeChanges(cause);
      if (id === Msp.setRates) storage.checkRatesType();
    } else if (id === Msp.store || id === Msp.selectBank || id === Msp.reboot) {
      controller.observeChanges('firmware');
    }
  }

  private triggerRequestFaults(request: LoggedRequest): RequestFault | undefined {
    const faults = [
      ...this.triggerFaults('request'),
      ...(isCommand(request) ? this.triggerFaults('command') : []),
    ];
    // A board refuses a value only in a write of settings.
    const isPossible = ({ kind }: RequestFault) =>
      kind !== 'refuseOutOfRange' || isConfigurationWrite(request.msp?.id);
    const fault = faults.find(isPossible);
    if (fault) this.writeTrace(`fault ${JSON.stringify(fault)}`);
    return fault;
  }

  private triggerFaults(counter: ScheduledFault['trigger']['counter']): RequestFault[] {
    const index = this.counts[counter]++;
    const dueFaults = this.faults.filter(
      ({ trigger }) => trigger.counter === counter && trigger.index === index,
    );
    for (const { event } of dueFaults) if (event) this.applyEvent(event);
    return dueFaults.flatMap(({ fault }) => fault ?? []);
  }
}
