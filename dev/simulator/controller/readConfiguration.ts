import { getU8 } from '../bytes';
import { Msp } from '../messageIds';
import { RECORD_SIZES, type Configuration } from './configuration';

type Reader = (configuration: Configuration, request: Uint8Array) => Uint8Array | undefined;

const RPM_NOTCH_AXIS_COUNT = 3;

/** Indexed reads exist from 12.9. */
function createRecordReader(readId: number, recordSize: number): Reader {
  return (configuration, request) => {
    if (!configuration.isAtLeast('12.9') || request.length !== 1) return undefined;
    return configuration.getTable(readId, recordSize)[getU8(request, 0)]?.slice();
  };
}

/** The replies that are not a stored payload as it is. */
const DERIVED_READERS: Readonly<Record<number, Reader>> = {
  [Msp.servoConfigByIndex]: createRecordReader(Msp.servoConfigs, RECORD_SIZES.servo),
  [Msp.adjustmentByIndex]: createRecordReader(Msp.adjustments, RECORD_SIZES.adjustment),
  [Msp.mixerInputByIndex]: createRecordReader(Msp.mixerInputs, RECORD_SIZES.mixerInput),
  [Msp.adjustmentFunctions]: (configuration) => {
    if (!configuration.isAtLeast('12.9')) return undefined;
    const slots = configuration.getTable(Msp.adjustments, RECORD_SIZES.adjustment);
    return Uint8Array.from(slots, (slot) => getU8(slot, 0));
  },
  [Msp.servoConfigs]: (configuration) => {
    const servos = configuration.getServoRecords();
    return Uint8Array.of(servos.length, ...servos.flatMap((servo) => [...servo]));
  },
  [Msp.modeRangesExtra]: (configuration) => {
    const table = configuration.getPayload(Msp.modeRangesExtra);
    return Uint8Array.of(table.length / RECORD_SIZES.modeRangeExtra, ...table);
  },
  [Msp.channelFailsafes]: (configuration) => {
    const size = configuration.channelCount * RECORD_SIZES.channelFailsafe;
    return configuration.getPayload(Msp.channelFailsafes).slice(0, size);
  },
  [Msp.rpmNotches]: (configuration, request) => {
    const axis = getU8(request, 0);
    if (request.length !== 1 || axis >= RPM_NOTCH_AXIS_COUNT) return undefined;
    return configuration.getPayload(Msp.rpmNotches, axis).slice();
  },
  [Msp.motorConfig]: (configuration) => {
    const reply = configuration.getPayload(Msp.motorConfig).slice();
    reply.set([configuration.board.motorCount, getU8(reply, 13)], 6);
    return reply;
  },
  [Msp.advancedConfig]: (configuration) => {
    const motor = configuration.getPayload(Msp.motorConfig);
    const stored = configuration.getPayload(Msp.advancedConfig);
    return Uint8Array.of(...stored.subarray(0, 2), getU8(motor, 12), ...motor.subarray(9, 12));
  },
};

/** Returns undefined for an id that is no configuration read, and for an invalid index. */
export function readConfiguration(
  configuration: Configuration,
  readId: number,
  request: Uint8Array,
): Uint8Array | undefined {
  const reader = DERIVED_READERS[readId];
  if (reader) return reader(configuration, request);
  return configuration.hasPayload(readId) ? configuration.getPayload(readId).slice() : undefined;
}
