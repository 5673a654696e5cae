import { bytesToHex } from '@noble/hashes/utils.js';
import { planReadsForWrite } from '../msp/settingsCodec';
import { decodeAuxChannels, hasSwitchMoved } from './bankSelection';
import { getReply } from './batchedReads';
import { readVerified, type ControllerSession } from './controllerSession';
import { FIXED_READS } from './fixedReads';

/**
 * Examines a bank write that no read-back has followed. If the switch moved just before it, the
 * payload is in the bank that is active now, or a dongle has selected the intended bank again.
 */
export async function checkInterruptedWrite(session: ControllerSession): Promise<void> {
  const { msp, safety } = session;
  const write = safety.record.uncheckedWrite;
  if (write === null) return;

  const reads = planReadsForWrite(write.keys, msp.context);
  const results = await readVerified(session, [...reads, FIXED_READS.channels]);
  const activeBank = msp.status.activeBanks[write.bankKind];
  const isInOtherBank =
    activeBank !== write.bank &&
    activeBank !== write.pilotBank &&
    reads.some((read) => bytesToHex(getReply(results, read)) === write.payloadHex);

  const hasMoved = hasSwitchMoved(write.auxChannelsUs ?? [], decodeAuxChannels(results));
  if (hasMoved && activeBank === write.bank) {
    await safety.recordDongleSelection(msp.status.activeBanks);
  }
  await safety.recordOutcome({
    uncheckedWrite: null,
    hasWrongBankWrite: safety.record.hasWrongBankWrite || isInOtherBank,
  });
}
