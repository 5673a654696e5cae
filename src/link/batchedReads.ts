import { isEqual, partition, sortBy } from 'es-toolkit';
import { getErrorCode } from '../domain/codedError';
import type { ControllerStatus, LinkType } from '../domain/hardware';
import { MSP } from '../msp/commandIds';
import type { ReadRequest, ReadResult } from '../msp/requests';
import { FIXED_READS } from './fixedReads';
import { isLinkError, LinkError } from './linkError';
import type { MspClient } from './mspClient';
import { getBatchReplyBytes, MAX_REPLY_BYTES } from './mspGuard';

const BATCH_FAILURE_CODES = ['rejected', 'invalidResponse', 'malformedReply'];

export interface StatusReadResults {
  /** Without the messages that the controller does not know. */
  readonly results: readonly ReadResult[];
  /** Identifies the banks that the results belong to. */
  readonly status: ControllerStatus;
}

/** Returns the reply to `read`; empty if the controller does not know the message. */
export function getReply(results: readonly ReadResult[], read: ReadRequest): Uint8Array {
  return results.find(({ request }) => request === read)?.reply ?? new Uint8Array();
}

/** Packs batchable reads, largest first, into batches that leave room for the status. */
export function planBatches(reads: readonly ReadRequest[], linkType: LinkType): ReadRequest[][] {
  const batches: ReadRequest[][] = [];
  for (const read of sortBy(reads, [({ expectedSize }) => -expectedSize])) {
    const batchWithRoom = batches.find(
      (batch) =>
        getBatchReplyBytes([FIXED_READS.status, ...batch, read]) <= MAX_REPLY_BYTES[linkType],
    );
    if (batchWithRoom) batchWithRoom.push(read);
    else batches.push([read]);
  }
  return batches;
}

/** Reads the messages and, last of all, a status. Fails if the banks change in between. */
export async function readWithStatus(
  msp: MspClient,
  reads: readonly ReadRequest[],
): Promise<StatusReadResults> {
  const [batchableReads, singleReads] = partition(reads, (read) => read.isBatchable);
  const results: ReadResult[] = [];
  for (const read of singleReads) results.push({ request: read, reply: await msp.sendRead(read) });

  const [firstBatch = [], ...otherBatches] = planBatches(batchableReads, msp.context.linkType);
  results.push(...(await readBatch(msp, firstBatch)));
  const firstStatus = msp.status;
  for (const batch of otherBatches) {
    results.push(...(await readBatch(msp, batch)));
    assertSameBanks(firstStatus, msp.status);
  }
  return { results: results.filter(isKnownMessage), status: msp.status };
}

/** Returns null if the controller rejects the batch or its reply is malformed. */
export async function tryBatch(
  msp: MspClient,
  reads: readonly ReadRequest[],
): Promise<ReadResult[] | null> {
  try {
    const replies = await msp.sendBatch(reads);
    return reads.flatMap((request, index) => {
      const reply = replies[index];
      return reply === undefined ? [] : [{ request, reply }];
    });
  } catch (error) {
    if (BATCH_FAILURE_CODES.includes(getErrorCode(error) ?? '')) return null;
    throw error;
  }
}

/** A message that the controller rejects gives an empty reply, as it does in a batch. */
export async function readSingly(
  msp: MspClient,
  reads: readonly ReadRequest[],
): Promise<ReadResult[]> {
  const results: ReadResult[] = [];
  for (const request of reads) {
    const reply = await msp.sendRead(request).catch((error: unknown) => {
      if (isLinkError(error, 'rejected')) return new Uint8Array();
      throw error;
    });
    results.push({ request, reply });
  }
  return results;
}

async function readBatch(msp: MspClient, reads: readonly ReadRequest[]): Promise<ReadResult[]> {
  const [statusResult, ...results] = (await tryBatch(msp, [FIXED_READS.status, ...reads])) ?? [];
  const missingReads = reads.slice(results.length);
  if (statusResult !== undefined && missingReads.length === 0) return results;

  // The plain status stops the board from selecting an earlier bank before a single read.
  const batchStatus = statusResult === undefined ? null : msp.status;
  const statusBefore = await msp.readPlainStatus();
  const singleResults = await readSingly(msp, missingReads);
  assertSameBanks(batchStatus ?? statusBefore, statusBefore);
  assertSameBanks(statusBefore, await msp.readPlainStatus());
  return [...results, ...singleResults];
}

function assertSameBanks(earlierStatus: ControllerStatus, laterStatus: ControllerStatus): void {
  if (!isEqual(earlierStatus.activeBanks, laterStatus.activeBanks)) {
    throw new LinkError('bankChanged', 'The active banks changed between two reads');
  }
}

/** Only the name can be empty. */
function isKnownMessage({ request, reply }: ReadResult): boolean {
  return reply.length > 0 || request.id === MSP.NAME;
}
