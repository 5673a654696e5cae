import { range } from 'es-toolkit';

import { getU16, getU8 } from '../bytes';
import { Msp } from '../messageIds';
import type { ControllerPort } from '../mspEndpoint';
import { isTelemetryUsable } from './controllerClient';
import { createTextResponse } from './messages';
import type { MspCall } from './mspCall';

export const ARMED_RESPONSE = createTextResponse(409, 'ARMED - the flight controller is armed');
export const OUT_OF_RANGE_RESPONSE = createTextResponse(
  409,
  'refused: this would set the controls to a value that cannot fly',
);
export const CONTROLLER_TIMEOUT_RESPONSE = createTextResponse(
  504,
  'flight controller did not respond',
);

const IDS_THAT_NEED_A_PAYLOAD = new Set([
  11, 13, 15, 33, 35, 37, 39, 41, 43, 45, 47, 49, 51, 53, 55, 57, 60, 62, 65, 67, 74, 76, 78, 81,
  83, 85, 89, 91, 93, 95, 97, 99, 124, 135, 136, 143, 145, 147, 149, 151, 153, 155, 159, 171, 173,
  176, 181, 183, 185, 186, 191, 193, 195, 196, 200, 201, 202, 204, 210, 211, 212, 213, 214, 215,
  216, 218, 219, 220, 221, 222, 223, 225, 226, 227, 228, 239, 244, 245, 246, 248, 249,
]);

/** A dongle forwards these only after a recent "disarmed" report. */
export const IDS_THAT_NEED_A_STATUS = new Set([
  11, 33, 35, 37, 39, 41, 43, 45, 51, 53, 57, 62, 65, 67, 68, 74, 76, 78, 81, 93, 95, 97, 143, 147,
  149, 155, 171, 173, 202, 204, 212, 216, 218, 220, 222, 239, 250,
]);

const MIN_PAYLOAD_SIZES: Readonly<Record<number, number>> = {
  [Msp.setPidGains]: 24,
  [Msp.setRates]: 25,
  [Msp.setPidProfile]: 33,
  [Msp.setGovernorProfile]: 13,
  [Msp.setRescueProfile]: 28,
  [Msp.setMixerConfig]: 19,
};

function areGainsUnflyable(payload: Uint8Array): boolean {
  const gains = range(0, payload.length - 1, 2).map((offset) => getU16(payload, offset));
  const isAxisUncontrolled = (axis: number) =>
    [0, 1, 3].every((term) => gains[4 * axis + term] === 0);
  return gains.slice(0, 17).some((gain) => gain > 1000) || range(3).some(isAxisUncontrolled);
}

function areRatesUnflyable(payload: Uint8Array): boolean {
  const ratesType = getU8(payload, 0);
  return [1, 7, 13].some((offset) => {
    const [isRateZero, isSuperRateZero] = [payload[offset] === 0, payload[offset + 2] === 0];
    if (ratesType === 4) return isRateZero && isSuperRateZero;
    if (ratesType === 5) return isRateZero || isSuperRateZero;
    return ratesType !== 0 && isRateZero;
  });
}

function isUnflyable({ id, payload }: MspCall): boolean {
  if (id === Msp.setPidGains) return areGainsUnflyable(payload);
  if (id === Msp.setRates) return areRatesUnflyable(payload);
  if (id !== Msp.setGovernorProfile) return false;
  const headSpeed = getU16(payload, 0);
  return headSpeed < 100 || headSpeed > 50_000 || getU8(payload, 12) < 10;
}

/** Returns the text of the 409 for an id that this wire must not carry. */
export function findWireRefusal({ id }: MspCall, port: ControllerPort | null): string | undefined {
  if (port === 'usb') return undefined;
  if (id === Msp.adjustments) return 'refused: Rotorflight 4.6 cannot send this without USB';
  if (id === Msp.factoryReset) return 'refused: factory reset needs USB';
  return port === null ? 'needs the USB cable' : undefined;
}

/** Returns the text of the 409 for an id that the board never forwards like this. */
export function findIdRefusal({ id, payload }: MspCall): string | undefined {
  if (id === Msp.setMotor) return 'refused: motor test';
  const lacksPayload = payload.length === 0 && IDS_THAT_NEED_A_PAYLOAD.has(id);
  return lacksPayload ? 'refused: that is a write without data' : undefined;
}

/** Returns the text of the 409 for a payload that the board considers harmful. */
export function findPayloadRefusal(call: MspCall): string | undefined {
  const { id, payload } = call;
  if (payload.length < (MIN_PAYLOAD_SIZES[id] ?? 0)) {
    return 'refused: this block is shorter than the flight controller expects';
  }
  if (isUnflyable(call)) return OUT_OF_RANGE_RESPONSE.body;
  const isEmptyTelemetry = id === Msp.setTelemetryConfig && !isTelemetryUsable(payload);
  return isEmptyTelemetry ? 'refused: that telemetry setup is empty' : undefined;
}
