/** The firmware compresses whole blocks of 256 bytes, and an uncompressed reply holds over 300. */
const MIN_USEFUL_BYTES = 512;

export type FlashReader = (address: number, allowCompression: boolean) => Promise<Uint8Array>;

/**
 * Reads compressed while that delivers more bytes per reply. After the n-th compressed reply in a
 * row that does not, n − 1 reads are uncompressed. Header text and noisy frames are such cases.
 */
export function withCompressionBackoff(readFlash: FlashReader) {
  let failureCount = 0;
  let pendingUncompressedCount = 0;
  return async (address: number): Promise<Uint8Array> => {
    if (pendingUncompressedCount > 0) {
      pendingUncompressedCount--;
      return readFlash(address, false);
    }
    const bytes = await readFlash(address, true);
    if (bytes.length >= MIN_USEFUL_BYTES) failureCount = 0;
    else pendingUncompressedCount = failureCount++;
    return bytes;
  };
}
