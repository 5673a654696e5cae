import { memoize } from 'es-toolkit';

import { createFlashContent } from '../../dev/simulator/controller/dataflash';
import type { HelicopterDefinition } from '../../dev/simulator/helicopter/helicopterDefinition';
import { RED_700 } from '../../dev/simulator/helicopter/red700';
import { TRAINER_380 } from '../../dev/simulator/helicopter/trainer380';
import { Simulator } from '../../dev/simulator/simulator';
import type { Clock } from '../../src/domain/clock';
import { createLogBytes } from '../support/flightLogs';
import type { Setup } from './scenario';

const UNKNOWN_HELICOPTER = { ...TRAINER_380, controllerUid: '00ff00ff00ff00ff00ff00ff' };
const DONGLE_STATUS_INTERVAL_MS = 250;
const SBUS_OUTPUT_FUNCTION = 2 ** 18;

/** A short log that differs between helicopters. */
const createLog = memoize((helicopter: HelicopterDefinition) => {
  const frequency = Number.parseInt(helicopter.controllerUid.slice(-3), 16);
  const signals = { 'gyroADC[0]': (timeS: number) => 50 * Math.sin(frequency * timeS) };
  return createLogBytes(signals, { durationS: 1, headerLines: { 'Craft name': `${frequency}` } });
});

function getControllerSetup(setup: Setup, helicopter: HelicopterDefinition) {
  const hasBusServos = setup.hasBusServos && setup.apiVersion !== '12.8';
  return {
    helicopter,
    createFlashContent: () => createFlashContent(createLog(helicopter)),
    values: {
      // The handover throttle can then raise it.
      'gov_max_throttle@1': 40,
      ...(setup.lacksBankSwitch && { 'adjfunc.0.function': 0, 'adjfunc.1.function': 0 }),
      ...(hasBusServos && { 'serial.3.function_mask': SBUS_OUTPUT_FUNCTION }),
    },
  };
}

function createSimulator(clock: Clock, setup: Setup, helicopter: HelicopterDefinition): Simulator {
  const { apiVersion, wiring, isTransmitterOn, bankSwitchPosition } = setup;
  const simulator = new Simulator(clock, {
    ...getControllerSetup(setup, helicopter),
    ...wiring,
    apiVersion,
    isTransmitterOn,
    bankSwitchPosition,
  });
  if (setup.lacksBankGuard) simulator.receiver.board.firmwareVersion = 'RXV2-0.9.931';
  if (wiring.role === 'dongle') simulator.armDetectionDelayMs = DONGLE_STATUS_INTERVAL_MS;
  return simulator;
}

/** The pilot's two helicopters, each with its own board. */
export function createSimulators(clock: Clock, setup: Setup): Simulator[] {
  return [RED_700, TRAINER_380].map((helicopter) => createSimulator(clock, setup, helicopter));
}

/** Returns a third controller for the simulator's board, without connecting it. */
export function createSpareController(simulator: Simulator, setup: Setup) {
  return simulator.createController({
    ...simulator.setup,
    ...getControllerSetup(setup, UNKNOWN_HELICOPTER),
  });
}
