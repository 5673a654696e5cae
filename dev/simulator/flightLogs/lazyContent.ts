import { concatBytes } from '@noble/hashes/utils.js';
import { sumBy } from 'es-toolkit';

import type { FlashContent } from '../controller/dataflash';

/** Content of equally sized blocks, each created when it is read. */
export function createBlockContent(
  blockCount: number,
  blockBytes: number,
  createBlock: (blockIndex: number) => Uint8Array,
): FlashContent {
  return {
    usedBytes: blockCount * blockBytes,
    readRange(address, length) {
      const firstIndex = Math.floor(address / blockBytes);
      const endIndex = Math.min(Math.ceil((address + length) / blockBytes), blockCount);
      const bytes = new Uint8Array((endIndex - firstIndex) * blockBytes);
      for (let index = firstIndex; index < endIndex; index++) {
        bytes.set(createBlock(index), (index - firstIndex) * blockBytes);
      }
      const start = address - firstIndex * blockBytes;
      return bytes.subarray(start, start + length);
    },
  };
}

export function joinContents(contents: readonly FlashContent[]): FlashContent {
  return {
    usedBytes: sumBy(contents, ({ usedBytes }) => usedBytes),
    readRange(address, length) {
      const parts: Uint8Array[] = [];
      let contentAddress = 0;
      for (const content of contents) {
        const start = Math.max(address - contentAddress, 0);
        const end = Math.min(address + length - contentAddress, content.usedBytes);
        if (start < end) parts.push(content.readRange(start, end - start));
        contentAddress += content.usedBytes;
      }
      return concatBytes(...parts);
    },
  };
}
