import type { Message } from './message';
import { adjustmentsMessage } from './messages/adjustments';
import { batteryConfigMessage, batteryProfileMessage } from './messages/battery';
import { blackboxConfigMessage, debugConfigMessage } from './messages/blackbox';
import { filterConfigMessage, rpmNotchesMessage } from './messages/filters';
import { governorConfigMessage, governorProfileMessage } from './messages/governor';
import { currentMetersMessage, voltageMetersMessage } from './messages/meters';
import { mixerConfigMessage, mixerInputsMessage, mixerRulesMessage } from './messages/mixer';
import { modeRangesMessage } from './messages/modes';
import { escSensorMessage, motorConfigMessage } from './messages/motor';
import { nameMessage } from './messages/name';
import { pidGainsMessage, pidProfileMessage } from './messages/pids';
import { featuresMessage, serialPortsMessage } from './messages/ports';
import { rateProfileMessage } from './messages/rates';
import {
  channelFailsafeMessage,
  channelMapMessage,
  failsafeConfigMessage,
  rcConfigMessage,
  rssiConfigMessage,
  rxConfigMessage,
  telemetryConfigMessage,
} from './messages/receiver';
import { rescueProfileMessage } from './messages/rescue';
import {
  accTrimMessage,
  boardAlignmentMessage,
  gpsConfigMessage,
  sensorAlignmentMessage,
  sensorConfigMessage,
} from './messages/sensors';
import { busServoSourcesMessage, sbusOutputsMessage, servosMessage } from './messages/servos';
import {
  advancedConfigMessage,
  armingConfigMessage,
  beeperConfigMessage,
  pilotConfigMessage,
} from './messages/system';

/** Every configuration message. The firmware checks some writes against earlier ones. */
export const MESSAGES_IN_WRITE_ORDER: readonly Message[] = [
  // A feature needs its port.
  serialPortsMessage,
  featuresMessage,

  // The loop rate limits the filter frequencies, and the RPM preset decides whether notches hold.
  advancedConfigMessage,
  filterConfigMessage,
  rpmNotchesMessage,

  // The governor's mode and handover throttle limit its profile.
  governorConfigMessage,
  governorProfileMessage,

  nameMessage,
  armingConfigMessage,
  beeperConfigMessage,
  pilotConfigMessage,
  boardAlignmentMessage,
  sensorAlignmentMessage,
  sensorConfigMessage,
  accTrimMessage,
  gpsConfigMessage,
  rxConfigMessage,
  channelMapMessage,
  rcConfigMessage,
  rssiConfigMessage,
  failsafeConfigMessage,
  channelFailsafeMessage,
  telemetryConfigMessage,
  modeRangesMessage,
  adjustmentsMessage,
  motorConfigMessage,
  escSensorMessage,
  batteryConfigMessage,
  batteryProfileMessage,
  voltageMetersMessage,
  currentMetersMessage,
  mixerConfigMessage,
  mixerInputsMessage,
  mixerRulesMessage,
  servosMessage,
  sbusOutputsMessage,
  busServoSourcesMessage,
  blackboxConfigMessage,
  debugConfigMessage,
  rateProfileMessage,
  pidGainsMessage,
  pidProfileMessage,
  rescueProfileMessage,
];
