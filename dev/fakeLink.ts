import type { Clock } from '../src/domain/clock';
import type { DeviceRole } from '../src/domain/hardware';
import { ReceiverLink } from '../src/link/receiverLink';
import type { Demo, Hardware, SimulationControls } from '../src/services';
import { createTrainerBackup } from './simulator/createTrainerBackup';
import { TRAINER_380 } from './simulator/helicopter/trainer380';
import { createSimulatedFetch } from './simulator/simulatedFetch';
import { SimulatedHelicopter } from './simulator/simulatedHelicopter';
import { SimulatedTransport } from './simulator/simulatedTransport';
import { createSimulationControls } from './simulator/simulationControls';
import { Simulator } from './simulator/simulator';
import type { SimulatorOptions } from './simulator/simulatorOptions';

/** Brings a demo's first vibration verdict from a minute down to about ten seconds. */
const DEMO_FLASH_READ_SPEEDUP = 6;

export interface FakeLinkOptions extends SimulatorOptions {
  readonly clock: Clock;
  /** More helicopters in range, on the same clock. */
  readonly otherHelicopters?: readonly SimulatedHelicopter[];
}

export interface FakeLink extends Demo {
  readonly simulator: Simulator;
  readonly transport: SimulatedTransport;
  readonly controls: SimulationControls;
}

function createHardware(
  clock: Clock,
  helicopters: readonly SimulatedHelicopter[],
): Hardware & { transport: SimulatedTransport } {
  const receivers = helicopters.map(({ receiver }) => receiver);
  const transport = new SimulatedTransport(clock, receivers);
  const controlsByDeviceId = new Map(
    helicopters.map((helicopter) => [
      helicopter.receiver.deviceId,
      createSimulationControls(helicopter),
    ]),
  );
  return {
    transport,
    link: new ReceiverLink({ transport, clock }),
    fetch: createSimulatedFetch(clock, () => transport.lastConnectedReceiver),
    getSimulationControls: (deviceId) => controlsByDeviceId.get(deviceId) ?? null,
  };
}

/** Returns the app's real link, not yet connected, with a simulated helicopter in range. */
export function createFakeLink(options: FakeLinkOptions): FakeLink {
  const { clock, otherHelicopters = [] } = options;
  const simulator = new Simulator(clock, options);
  return {
    ...createHardware(clock, [simulator, ...otherHelicopters]),
    deviceId: simulator.receiver.deviceId,
    createOtherBackup: () => createTrainerBackup(clock),
    simulator,
    controls: createSimulationControls(simulator),
  };
}

export function createDemo(role: DeviceRole, clock: Clock): Demo {
  const helicopter = new SimulatedHelicopter(clock, { role });
  helicopter.receiver.board.controller.flashReadSpeedup = DEMO_FLASH_READ_SPEEDUP;
  return {
    ...createHardware(clock, [helicopter]),
    deviceId: helicopter.receiver.deviceId,
    createOtherBackup: () => createTrainerBackup(clock),
  };
}

/** The preview's surroundings: a receiver on 2.3 and, further away, a dongle on 2.2. */
export function createSimulatedHardware(clock: Clock): Hardware {
  const red700 = new SimulatedHelicopter(clock);
  const trainer380 = new SimulatedHelicopter(clock, {
    helicopter: TRAINER_380,
    apiVersion: '12.8',
    linkType: 'uart',
  });
  trainer380.receiver.rssiDbm = -69;
  return createHardware(clock, [red700, trainer380]);
}
