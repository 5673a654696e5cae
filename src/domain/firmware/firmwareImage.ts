import type { NamedByteSource } from '../byteSource';
import { FirmwareError } from './firmwareError';

/** A board's firmware is about 1.5 MB, and a board refuses more than 4 MiB. */
const MIN_IMAGE_BYTES = 256 * 1024;
const MAX_IMAGE_BYTES = 4 * 1024 * 1024;

/** The layout of an ESP-IDF application image. Integers are little-endian. */
export const ESP32_IMAGE = {
  magic: 0xe9,
  segmentCountOffset: 1,
  maxSegmentCount: 16,
  headerBytes: 24,
  segmentHeaderBytes: 8,
  segmentLengthOffset: 4,
  /** The first word of the first segment. A bootloader or a whole-flash image lacks it. */
  descriptorOffset: 32,
  descriptorMagic: 0xabcd5432,
} as const;

const VERSION_PATTERN = /^RXV2-\d+\.\d+\.\d+(-[\w.-]+)?/;
const VERSION_FIRST_BYTE = 'R'.charCodeAt(0);
const MAX_VERSION_BYTES = 64;

export interface FirmwareImage {
  readonly fileName: string;
  readonly bytes: Uint8Array<ArrayBuffer>;
  /** Null if the image names no board version, and so may be another product's. */
  readonly version: string | null;
}

function isApplicationImage(view: DataView): boolean {
  const segmentCount = view.getUint8(ESP32_IMAGE.segmentCountOffset);
  return (
    view.getUint8(0) === ESP32_IMAGE.magic &&
    segmentCount >= 1 &&
    segmentCount <= ESP32_IMAGE.maxSegmentCount &&
    view.getUint32(ESP32_IMAGE.descriptorOffset, true) === ESP32_IMAGE.descriptorMagic
  );
}

/** A checksum follows the last segment, so a whole image is longer than its segments. */
function hasAllSegments(view: DataView): boolean {
  const { headerBytes, segmentCountOffset, segmentHeaderBytes, segmentLengthOffset } = ESP32_IMAGE;
  let offset: number = headerBytes;
  for (let index = 0; index < view.getUint8(segmentCountOffset); index++) {
    if (offset + segmentHeaderBytes > view.byteLength) return false;
    offset += segmentHeaderBytes + view.getUint32(offset + segmentLengthOffset, true);
  }
  return offset < view.byteLength;
}

function findVersion(bytes: Uint8Array): string | null {
  let offset = bytes.indexOf(VERSION_FIRST_BYTE);
  while (offset !== -1) {
    const text = String.fromCharCode(...bytes.subarray(offset, offset + MAX_VERSION_BYTES));
    const match = VERSION_PATTERN.exec(text);
    if (match) return match[0];
    offset = bytes.indexOf(VERSION_FIRST_BYTE, offset + 1);
  }
  return null;
}

/** Rejects a file that is not a whole ESP32 application image. The board verifies the checksum. */
export async function readFirmwareImage(file: NamedByteSource): Promise<FirmwareImage> {
  const { name, sizeBytes } = file;
  if (sizeBytes < MIN_IMAGE_BYTES || sizeBytes > MAX_IMAGE_BYTES) {
    throw new FirmwareError(
      'firmwareWrongSize',
      `sizeBytes=${sizeBytes} is outside ${MIN_IMAGE_BYTES} to ${MAX_IMAGE_BYTES}`,
    );
  }
  const bytes = new Uint8Array(await file.readRange(0, sizeBytes));
  const view = new DataView(bytes.buffer);
  if (!isApplicationImage(view)) {
    throw new FirmwareError('firmwareNotImage', `File name=${name} has no ESP32 image header`);
  }
  if (!hasAllSegments(view)) {
    throw new FirmwareError('firmwareTruncated', `A segment ends after sizeBytes=${sizeBytes}`);
  }
  return { fileName: name, bytes, version: findVersion(bytes) };
}
