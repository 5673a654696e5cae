import { getS8, getU8 } from '../bytes';
import { Msp } from '../messageIds';
import { Feature, RECORD_SIZES, type Configuration } from './configuration';

export const ARM_MODE_ID = 0;
export const RESCUE_MODE_ID = 53;
export const FAILSAFE_MODE_ID = 27;
export const THROTTLE_CHANNEL_INDEX = 4;
const FIRST_AUX_CHANNEL_INDEX = 5;

const AND_LOGIC = 1;
const TELEMETRY_MODE_ID = 20;
const GOVERNOR_MODE_IDS = [55, 56, 57];

/** Decodes the signed step at `offset` to a pulse in µs. */
export function getStepUs(record: Uint8Array, offset: number): number {
  return 1500 + 5 * getS8(record, offset);
}

/** `offset` addresses a start step followed by an end step. */
export function isPulseInRange(pulseUs: number, record: Uint8Array, offset: number): boolean {
  return pulseUs >= getStepUs(record, offset) && pulseUs < getStepUs(record, offset + 1);
}

export function getAuxPulseUs(channels: readonly number[], auxIndex: number): number {
  return channels[FIRST_AUX_CHANNEL_INDEX + auxIndex] ?? 0;
}

/** The modes in the order of the status mask. The list follows the stored features. */
export function getAvailableModeIds(configuration: Configuration): number[] {
  return [
    ...[0, 1, 2, 47, 53, 27, 36, 45, 13, 52, 19],
    ...(configuration.hasFeature(Feature.telemetry) ? [TELEMETRY_MODE_ID] : []),
    ...[26, 31, 51],
    ...(configuration.isAtLeast('12.9') ? GOVERNOR_MODE_IDS : []),
  ];
}

/** `channels` are in mapped order. Linked modes are not simulated. */
export function isModeSwitchOn(
  configuration: Configuration,
  channels: readonly number[],
  modeId: number,
): boolean {
  const extras = configuration.getPayload(Msp.modeRangesExtra);
  const conditions = configuration
    .getTable(Msp.modeRanges, RECORD_SIZES.modeRange)
    .flatMap((row, index) => {
      if (row[0] !== modeId || getS8(row, 2) >= getS8(row, 3)) return [];
      const isAnd = extras[index * RECORD_SIZES.modeRangeExtra + 1] === AND_LOGIC;
      return { isAnd, isMet: isPulseInRange(getAuxPulseUs(channels, getU8(row, 1)), row, 2) };
    });
  const andConditions = conditions.filter(({ isAnd }) => isAnd);
  return (
    conditions.some(({ isAnd, isMet }) => !isAnd && isMet) ||
    (andConditions.length > 0 && andConditions.every(({ isMet }) => isMet))
  );
}
