import type { ControllerStatus } from '../domain/hardware';
import { MSP } from './commandIds';
import { ReplyReader } from './replyReader';

export const STATUS_REPLY_SIZE = 30;

export function decodeStatus(reply: Uint8Array): ControllerStatus {
  const reader = new ReplyReader(MSP.STATUS, reply);
  reader.skipBytes(6); // Cycle times and sensor mask
  const activeModeMask = reader.readInteger('uint32');
  reader.skipBytes(7); // Load, reserved bytes and the number of arming-disable bits
  const armingDisableFlags = reader.readInteger('uint32');
  reader.skipBytes(2); // Reboot flag and configuration state
  const pidBank = reader.readInteger('uint8');
  const pidBankCount = reader.readInteger('uint8');
  const rateBank = reader.readInteger('uint8');
  const rateBankCount = reader.readInteger('uint8');
  return {
    // The first mode is always ARM.
    isArmed: (activeModeMask & 1) === 1,
    armingDisableFlags,
    activeBanks: { pid: pidBank, rate: rateBank },
    bankCounts: { pid: pidBankCount, rate: rateBankCount },
    motorCount: reader.readInteger('uint8'),
    servoCount: reader.readInteger('uint8'),
  };
}
