import type { Clock } from '../domain/clock';
import type { ControllerIdentity } from '../domain/hardware';
import type { ArmingDisableFlag } from '../domain/settings/identifiers/armingDisableFlags';
import { listArmingDisableFlags } from '../domain/settings/identifiers/armingDisableFlags';
import type { SettingKey, SettingValues } from '../domain/settings/settingValues';
import { decodeUid } from '../msp/identity';
import type { ReadRequest, ReadResult } from '../msp/requests';
import { decodeReplies, planReads } from '../msp/settingsCodec';
import { getReply, readWithStatus } from './batchedReads';
import type { BoardClient } from './boardClient';
import { FIXED_READS } from './fixedReads';
import type { Overrides } from './hardwareCalls';
import { LinkError } from './linkError';
import type { MspClient } from './mspClient';
import type { SafetyTracker } from './safetyTracker';
import type { RequestPriority } from './settingCalls';

/** One connected controller. It is used only while the operation lock is held. */
export interface ControllerSession {
  readonly clock: Clock;
  readonly board: BoardClient;
  readonly msp: MspClient;
  readonly identity: ControllerIdentity;
  readonly safety: SafetyTracker;
  readonly reportOverrides: (overrides: Overrides) => void;
}

/** Runs operations on the connected controller, one at a time. */
export interface OperationRunner {
  runOperation<Result>(
    priority: RequestPriority,
    operation: (session: ControllerSession) => Promise<Result>,
  ): Promise<Result>;
  /** A background operation ends early when this is true. */
  isPilotWaiting(): boolean;
}

export function hasArmingFlag({ msp }: ControllerSession, flag: ArmingDisableFlag): boolean {
  return listArmingDisableFlags(msp.status.armingDisableFlags, msp.apiVersion).includes(flag);
}

export function assertControllerUid(results: readonly ReadResult[], expectedUid: string): void {
  const uid = decodeUid(getReply(results, FIXED_READS.uid));
  if (uid !== expectedUid) {
    throw new LinkError('wrongController', `Read uid=${uid}, expectedUid=${expectedUid}`);
  }
}

/** Reads a fresh status, the UID and `reads`. Fails if another controller answers. */
export async function readVerified(
  session: ControllerSession,
  reads: readonly ReadRequest[] = [],
): Promise<readonly ReadResult[]> {
  const { results } = await readWithStatus(session.msp, [FIXED_READS.uid, ...reads]);
  assertControllerUid(results, session.identity.uid);
  session.msp.confirmUid();
  return results;
}

/** Like `readVerified`, for the messages that hold the settings of `keys`. */
export async function readVerifiedValues(
  session: ControllerSession,
  keys: readonly SettingKey[],
): Promise<SettingValues> {
  const { msp } = session;
  const results = await readVerified(session, planReads(keys, msp.context));
  return decodeReplies(results, msp.context, msp.status.activeBanks);
}

/** The precondition of every command: the expected controller reports disarmed. */
export async function verifyDisarmed(session: ControllerSession): Promise<void> {
  await readVerified(session);
  session.msp.assertDisarmed();
}

/** A store keeps everything in the controller's memory, and makes the active banks the boot banks. */
export function assertSafeToStore({ safety }: ControllerSession): void {
  if (safety.record.hasWrongBankWrite) {
    throw new LinkError('wrongBankWritten', 'A store would keep a write to the wrong bank');
  }
  if (safety.record.bankSelection !== null) {
    throw new LinkError('bankChanged', 'A store would keep the selected banks as the boot banks');
  }
}
