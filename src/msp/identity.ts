import { MSP } from './commandIds';
import { ReplyReader } from './replyReader';

export const ROTORFLIGHT_VARIANT = 'RTFL';

export interface FirmwareVersion {
  readonly major: number;
  readonly minor: number;
  readonly patch: number;
}

export function decodeApiVersion(reply: Uint8Array): { major: number; minor: number } {
  const reader = new ReplyReader(MSP.API_VERSION, reply);
  reader.skipBytes(1); // Protocol version
  return { major: reader.readInteger('uint8'), minor: reader.readInteger('uint8') };
}

export function decodeVariant(reply: Uint8Array): string {
  return new ReplyReader(MSP.FC_VARIANT, reply).readText(4);
}

export function decodeFirmwareVersion(reply: Uint8Array): FirmwareVersion {
  const reader = new ReplyReader(MSP.FC_VERSION, reply);
  return {
    major: reader.readInteger('uint8'),
    minor: reader.readInteger('uint8'),
    patch: reader.readInteger('uint8'),
  };
}

export function decodeGyroRateHz(boardInfoReply: Uint8Array): number {
  const reader = new ReplyReader(MSP.BOARD_INFO, boardInfoReply);
  reader.skipBytes(8); // Board identifier, revision, type and capabilities
  reader.skipSizedText(); // Target
  reader.skipSizedText(); // Board name
  reader.skipSizedText(); // Board design
  reader.skipSizedText(); // Manufacturer
  reader.skipBytes(34); // Signature, MCU type and configuration state
  return reader.readInteger('uint16');
}

export function decodeName(reply: Uint8Array): string {
  return new ReplyReader(MSP.NAME, reply).readText(reply.length);
}

/** Returns 24 hexadecimal digits, as the CLI prints `mcu_id`. */
export function decodeUid(reply: Uint8Array): string {
  const reader = new ReplyReader(MSP.UID, reply);
  const readWord = () => reader.readInteger('uint32').toString(16).padStart(8, '0');
  return readWord() + readWord() + readWord();
}
