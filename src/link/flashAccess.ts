import { decodeHuffman } from '../domain/blackbox/huffman';
import { waitForDuration } from '../domain/clock';
import { MSP } from '../msp/commandIds';
import type { FlashSummary } from '../msp/logStorage';
import { decodeFlashChunk, decodeFlashSummary, encodeFlashRead } from '../msp/logStorage';
import type { ControllerSession, OperationRunner } from './controllerSession';
import { readVerifiedValues } from './controllerSession';
import { FIXED_READS } from './fixedReads';
import type { FlashCalls } from './hardwareCalls';
import { LinkError } from './linkError';
import { MAX_REPLY_BYTES } from './mspGuard';

/** The address, the length and the compression flag precede the data. */
const CHUNK_HEADER_BYTES = 7;
/** Compressed data starts with its decoded length, which the requested size does not include. */
const DECODED_LENGTH_BYTES = 2;
/** The value of `blackbox_device` for SPIFLASH. */
const FLASH_DEVICE = 1;
const ERASE_POLL_INTERVAL_MS = 1000;
/** A large NOR flash needs minutes for a whole erase. */
const ERASE_TIMEOUT_MS = 300_000;

async function readFlashSummary({ msp }: ControllerSession): Promise<FlashSummary> {
  return decodeFlashSummary(await msp.sendRead(FIXED_READS.flashSummary));
}

async function readFlashChunk(
  session: ControllerSession,
  address: number,
  maxReplyBytes: number,
  allowCompression: boolean,
): Promise<Uint8Array> {
  const { msp } = session;
  const headerBytes = CHUNK_HEADER_BYTES + (allowCompression ? DECODED_LENGTH_BYTES : 0);
  const size = Math.min(maxReplyBytes, MAX_REPLY_BYTES[msp.context.linkType] - headerBytes);
  const request = encodeFlashRead({ address, size, allowCompression });
  const expectedSize = headerBytes + size;
  const chunk = decodeFlashChunk(
    await msp.sendRead({ ...request, expectedSize, isBatchable: false }),
  );
  if (chunk.address !== address) {
    throw new LinkError('invalidResponse', `Read address=${chunk.address}, expected ${address}`);
  }
  if (!chunk.isCompressed) return chunk.data;

  // The firmware returns no data when its first block does not compress into `size`.
  const bytes = decodeHuffman(chunk.data);
  return bytes.length > 0 || !allowCompression
    ? bytes
    : readFlashChunk(session, address, maxReplyBytes, false);
}

async function eraseFlash(runner: OperationRunner): Promise<void> {
  const clock = await runner.runOperation('pilot', async (session) => {
    const { blackbox_device: device } = await readVerifiedValues(session, ['blackbox_device']);
    session.msp.assertDisarmed();
    // The firmware would acknowledge the request and erase nothing.
    if (device !== FLASH_DEVICE) {
      throw new LinkError('flashNotSelected', `No erase with blackbox_device=${String(device)}`);
    }
    await session.msp.sendWrite({ id: MSP.DATAFLASH_ERASE, payload: new Uint8Array() });
    return session.clock;
  });
  const startTimeMs = clock.getTimeMs();
  while (clock.getTimeMs() - startTimeMs < ERASE_TIMEOUT_MS) {
    await waitForDuration(clock, ERASE_POLL_INTERVAL_MS);
    const { isReady, usedBytes } = await runner.runOperation('background', readFlashSummary);
    if (isReady && usedBytes === 0) return;
  }
  throw new LinkError('timeout', `The flash is not empty after timeoutMs=${ERASE_TIMEOUT_MS}`);
}

export function createFlashCalls(runner: OperationRunner): FlashCalls {
  return {
    readFlashSummary: () => runner.runOperation('pilot', readFlashSummary),
    readFlash: (address, maxReplyBytes, options = {}) =>
      runner.runOperation(options.priority ?? 'background', (session) =>
        readFlashChunk(session, address, maxReplyBytes, options.allowCompression ?? false),
      ),
    eraseFlash: () => eraseFlash(runner),
  };
}
