import { hexToBytes } from '@noble/hashes/utils.js';
import { range } from 'es-toolkit';

import { encode32, getU32, hasBit } from '../bytes';
import { Msp } from '../messageIds';
import {
  Feature,
  PortFunction,
  RECORD_SIZES,
  USB_PORT_ID,
  type Configuration,
} from './configuration';

const MAX_MSP_PORT_COUNT = 3;
const FUNCTIONS_SHARED_WITH_RECEIVER = 0b10_0001_0100;
const FUNCTIONS_SHARED_WITH_MSP = 0b10_1011_1100;
const CASTLE_PROTOCOL = 9;
const MSP_GPS_PROVIDER = 2;

/** Only the first enabled one stays enabled. */
const RECEIVER_FEATURES = [
  Feature.rxPpm,
  Feature.rxMsp,
  Feature.rxSerial,
  Feature.rxSpi,
  Feature.rxParallelPwm,
];

function isPortValid(port: Uint8Array): boolean {
  const mask = getU32(port, 1);
  const hasMsp = hasBit(mask, PortFunction.msp);
  if (port[0] === USB_PORT_ID && !hasMsp) return false;
  const functionCount = range(32).filter((bit) => hasBit(mask, bit)).length;
  if (functionCount !== 2) return functionCount < 2;
  if (hasMsp) return (mask & FUNCTIONS_SHARED_WITH_MSP) !== 0;
  return hasBit(mask, PortFunction.receiver) && (mask & FUNCTIONS_SHARED_WITH_RECEIVER) !== 0;
}

/** One invalid port resets all of them. */
export function correctSerialPorts(configuration: Configuration): void {
  const ports = configuration.getTable(Msp.serialPorts, RECORD_SIZES.serialPort);
  const mspPortCount = ports.filter((port) => hasBit(getU32(port, 1), PortFunction.msp)).length;
  if (ports.every(isPortValid) && mspPortCount >= 1 && mspPortCount <= MAX_MSP_PORT_COUNT) return;
  configuration.setPayload(Msp.serialPorts, hexToBytes(configuration.board.defaultSerialPortsHex));
}

export function correctFeatures(configuration: Configuration): void {
  const hasGpsSource =
    configuration.hasPortFunction(PortFunction.gps) ||
    configuration.getPayload(Msp.gpsConfig)[0] === MSP_GPS_PROVIDER;
  const hasEscSource =
    configuration.hasPortFunction(PortFunction.escSensor) ||
    configuration.getPayload(Msp.motorConfig)[9] === CASTLE_PROTOCOL;
  const disabledBits = [
    ...RECEIVER_FEATURES.filter((bit) => configuration.hasFeature(bit)).slice(1),
    ...(hasGpsSource ? [] : [Feature.gps]),
    ...(hasEscSource ? [] : [Feature.escSensor]),
  ];
  const features = configuration.getPayload(Msp.features);
  const mask = disabledBits.reduce((bits, bit) => bits & ~(1 << bit), getU32(features, 0));
  features.set(encode32(mask));
}
