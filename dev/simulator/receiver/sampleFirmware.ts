import { createByteSource, type NamedByteSource } from '../../../src/domain/byteSource';
import { ESP32_IMAGE } from '../../../src/domain/firmware/firmwareImage';

const SAMPLE_BYTES = 1_200_000;
const CHECKSUM_BYTES = 16;
const VERSION_OFFSET = 48;

/** Returns an image of one segment that holds only `version`. A real board rejects its checksum. */
export function createSampleImage(version: string, sizeBytes = SAMPLE_BYTES): Uint8Array {
  const { headerBytes, segmentHeaderBytes, segmentLengthOffset } = ESP32_IMAGE;
  const bytes = new Uint8Array(sizeBytes);
  const view = new DataView(bytes.buffer);
  const segmentBytes = sizeBytes - headerBytes - segmentHeaderBytes - CHECKSUM_BYTES;
  view.setUint8(0, ESP32_IMAGE.magic);
  view.setUint8(ESP32_IMAGE.segmentCountOffset, 1);
  view.setUint32(headerBytes + segmentLengthOffset, segmentBytes, true);
  view.setUint32(ESP32_IMAGE.descriptorOffset, ESP32_IMAGE.descriptorMagic, true);
  bytes.set(new TextEncoder().encode(version), VERSION_OFFSET);
  return bytes;
}

export function getNextPatchVersion(version: string): string {
  return version.replace(/(\d+)(-[\w-]+)?$/, (_, patch) => String(Number(patch) + 1));
}

export function createSampleFirmware(currentVersion: string): NamedByteSource {
  const image = createSampleImage(getNextPatchVersion(currentVersion));
  return { name: 'sample-firmware.bin', ...createByteSource(image) };
}
