/** Random access to bytes that can be too large to hold in memory. */
export interface ByteSource {
  readonly sizeBytes: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export interface NamedByteSource extends ByteSource {
  readonly name: string;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readRange: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
  };
}
