import { isEqual } from 'es-toolkit';

import type { AirframeReadings, SimulationControls, SimulationState } from '../../src/services';
import { getServoPulsesUs } from './controller/mixer';
import { GESTURES } from './gestures';
import { getBladeAngles, getServoArmAngles } from './helicopter/airframe';
import { BANK_SWITCH_POSITION_COUNT } from './helicopter/transmitter';
import { createSampleFirmware } from './receiver/sampleFirmware';
import type { SimulatedHelicopter } from './simulatedHelicopter';

function readState(helicopter: SimulatedHelicopter): SimulationState {
  const { transmitter, controller, setup, isInRange } = helicopter;
  return {
    isArmSwitchOn: transmitter.isArmSwitchOn,
    bankSwitchPosition: transmitter.bankSwitchPosition,
    bankSwitchPositionCount: BANK_SWITCH_POSITION_COUNT,
    isTransmitterOn: transmitter.isOn,
    isInRange,
    apiVersion: controller.state.ram.apiVersion,
    isControllerEmpty: setup.isControllerEmpty,
  };
}

function applyState(helicopter: SimulatedHelicopter, changes: Partial<SimulationState>): void {
  const previous = readState(helicopter);
  const next = { ...previous, ...changes };
  const { isArmSwitchOn, bankSwitchPosition, apiVersion, isControllerEmpty } = next;

  if (apiVersion !== previous.apiVersion || isControllerEmpty !== previous.isControllerEmpty) {
    helicopter.replaceController({ apiVersion, isControllerEmpty });
  }
  // A switch has no effect while the transmitter is off, so moving one turns the transmitter on.
  const hasSwitchMoved =
    (isArmSwitchOn && !previous.isArmSwitchOn) ||
    bankSwitchPosition !== previous.bankSwitchPosition;
  const isOn = changes.isTransmitterOn ?? (previous.isTransmitterOn || hasSwitchMoved);
  helicopter.updateTransmitter({ isOn, isArmSwitchOn: isOn && isArmSwitchOn, bankSwitchPosition });
  helicopter.setInRange(next.isInRange);
}

function readAirframe({ airframe, controller }: SimulatedHelicopter): AirframeReadings {
  const pulsesUs = getServoPulsesUs(controller.state);
  return {
    bladeDegrees: getBladeAngles(airframe, pulsesUs),
    armDegrees: getServoArmAngles(airframe, pulsesUs),
    servoCentresUs: airframe.servos.map(({ centreUs }) => centreUs),
  };
}

export function createSimulationControls(helicopter: SimulatedHelicopter): SimulationControls {
  let state = readState(helicopter);
  return {
    getState() {
      const currentState = readState(helicopter);
      if (!isEqual(currentState, state)) state = currentState;
      return state;
    },
    updateState: (changes) => applyState(helicopter, changes),
    createSampleFirmware: () => createSampleFirmware(helicopter.receiver.board.firmwareVersion),
    performGesture: (gesture) => GESTURES[gesture](helicopter),
    readAirframe: () => readAirframe(helicopter),
    subscribe(listener) {
      helicopter.events.on('change', listener);
      return () => helicopter.events.off('change', listener);
    },
  };
}
