import { MSP } from './commandIds';
import { ReplyReader } from './replyReader';

/**
 * Returns the replies in the order of the requested ids. The firmware silently drops the first
 * entry that does not fit and all after it, and gives an empty entry for an unknown id.
 */
export function decodeBatchReply(reply: Uint8Array): Uint8Array[] {
  const reader = new ReplyReader(MSP.MULTIPLE_MSP, reply);
  const entries: Uint8Array[] = [];
  while (reader.remainingSize > 0) entries.push(reader.readBytes(reader.readInteger('uint8')));
  return entries;
}
