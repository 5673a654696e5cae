import { createByteSource } from '../byteSource';
import { readFirmwareImage } from './firmwareImage';

const IMAGE_BYTES = 300_000;

/** One segment of 0x049000 bytes, which starts with the application descriptor. */
function createImage(text = ''): Uint8Array {
  const bytes = new Uint8Array(IMAGE_BYTES);
  bytes.set([0xe9, 1]);
  bytes.set([0x00, 0x90, 0x04, 0x00, 0x32, 0x54, 0xcd, 0xab], 28);
  bytes.set(Buffer.from(text), 5000);
  return bytes;
}

const readImage = (bytes: Uint8Array) =>
  readFirmwareImage({ name: 'firmware.bin', ...createByteSource(bytes) });

test('finds the version among other strings with its prefix', async () => {
  const image = await readImage(createImage('RXV2-\0RXV2-SIM\0RXV2-0.9.933-dongle-banks\0'));

  expect(image.version).toBe('RXV2-0.9.933-dongle-banks');
});

test('reports no version for an image of another product', async () => {
  expect((await readImage(createImage())).version).toBeNull();
});

test.each([
  ['the magic byte', 0],
  ['a segment', 1],
  ['the application descriptor', 32],
])('rejects a file without %s', async (_part, offset) => {
  const bytes = createImage().fill(0, offset, offset + 1);

  await expect(readImage(bytes)).rejects.toMatchObject({ code: 'firmwareNotImage' });
});

test('rejects an image that ends inside a segment', async () => {
  const bytes = createImage().subarray(0, 280_000);

  await expect(readImage(bytes)).rejects.toMatchObject({ code: 'firmwareTruncated' });
});

test.each([0, 15_104, 4 * 1024 * 1024 + 1])('rejects %i bytes unread', async (sizeBytes) => {
  const readRange = jest.fn();

  const reading = readFirmwareImage({ name: 'firmware.bin', sizeBytes, readRange });

  await expect(reading).rejects.toMatchObject({ code: 'firmwareWrongSize' });
  expect(readRange).not.toHaveBeenCalled();
});
