import type { LinkType } from '../domain/hardware';
import { MSP } from '../msp/commandIds';
import { getRecordIndex } from '../msp/recordIndex';
import type { MspContext, MspRequest, ReadRequest } from '../msp/requests';
import { FIXED_READS } from './fixedReads';
import { LinkError } from './linkError';

/** On CRSF a longer reply overwrites the controller's memory. On USB the board truncates it. */
export const MAX_REPLY_BYTES: Record<LinkType, number> = {
  crsfStandard: 320,
  crsfFast: 320,
  uart: 320,
  usb: 640,
};

/** The controller's CRSF frame queue is the smallest limit of all links. */
const MAX_REQUEST_BYTES = 120;

const FIXED_READ_IDS: readonly number[] = [
  ...Object.values(FIXED_READS).map((read) => read.id),
  MSP.DATAFLASH_READ,
];

const COMMAND_IDS: readonly number[] = [
  MSP.ACC_CALIBRATION,
  MSP.DATAFLASH_ERASE,
  MSP.EEPROM_WRITE,
  MSP.REBOOT,
  MSP.SELECT_SETTING,
  MSP.SET_ARMING_DISABLED,
  MSP.SET_MIXER_OVERRIDE,
  MSP.SET_SERVO_OVERRIDE,
];

function createForbiddenError(id: number, reason: string): LinkError {
  return new LinkError('forbiddenRequest', `MSP id=${id} is forbidden: ${reason}`);
}

function isSettingReadId(id: number, context: MspContext): boolean {
  return getRecordIndex(context).records.some(({ reads }) => reads.some((read) => read.id === id));
}

function assertReplyFits(id: number, replyBytes: number, linkType: LinkType): void {
  if (replyBytes > MAX_REPLY_BYTES[linkType]) {
    throw createForbiddenError(id, `replyBytes=${replyBytes} overflows linkType=${linkType}`);
  }
}

export function assertReadAllowed({ id, expectedSize }: ReadRequest, context: MspContext): void {
  if (!FIXED_READ_IDS.includes(id) && !isSettingReadId(id, context)) {
    throw createForbiddenError(id, 'it is not on the read allowlist');
  }
  assertReplyFits(id, expectedSize, context.linkType);
}

/** Each entry has a length byte, and the controller keeps one byte of its buffer free. */
export function getBatchReplyBytes(reads: readonly ReadRequest[]): number {
  return reads.reduce((byteCount, read) => byteCount + 1 + read.expectedSize, 1);
}

/** The board does not check the ids inside a batch, and the controller runs commands in one. */
export function assertBatchAllowed(reads: readonly ReadRequest[], context: MspContext): void {
  for (const read of reads) {
    assertReadAllowed(read, context);
    if (!read.isBatchable) throw createForbiddenError(read.id, 'it cannot be batched');
  }
  assertReplyFits(MSP.MULTIPLE_MSP, getBatchReplyBytes(reads), context.linkType);
}

export function assertWriteAllowed({ id, payload }: MspRequest, context: MspContext): void {
  const isSettingWrite = getRecordIndex(context).records.some(({ write }) => write?.id === id);
  if (!isSettingWrite && !COMMAND_IDS.includes(id)) {
    throw createForbiddenError(id, 'it is not on the write allowlist');
  }
  if (payload.length > MAX_REQUEST_BYTES) {
    throw createForbiddenError(id, `payloadBytes=${payload.length} exceeds ${MAX_REQUEST_BYTES}`);
  }
}
