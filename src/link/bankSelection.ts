import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import type { BankSelection } from '../domain/safetyRecord';
import { CONTROL_CHANNEL_COUNT } from '../domain/settings/identifiers/channels';
import type { BankKind, BankPair } from '../domain/settings/settingValues';
import { MSP } from '../msp/commandIds';
import { decodeChannels } from '../msp/liveData';
import type { ReadResult } from '../msp/requests';
import { getReply } from './batchedReads';
import type { ControllerSession } from './controllerSession';
import { hasArmingFlag, readVerified } from './controllerSession';
import { FIXED_READS } from './fixedReads';
import { LinkError } from './linkError';
import type { BankGuard } from './mspClient';

export const BANK_KINDS: readonly BankKind[] = ['pid', 'rate'];

const RATE_BANK_FLAG = 0x80;
/** Above a channel's jitter, and far below the step between two switch positions. */
const SWITCH_MOVEMENT_US = 25;

const banksSchema = z.object({ tx: z.boolean() });

interface SwitchState {
  readonly activeBanks: BankPair;
  readonly auxChannelsUs: readonly number[];
}

/** A dongle cannot hear the transmitter, so the latest status must report a lost signal. */
export async function isTransmitterKnownOff(session: ControllerSession): Promise<boolean> {
  if (session.board.device.role === 'dongle') {
    return hasArmingFlag(session, 'RX_FAILSAFE') && !hasArmingFlag(session, 'BOXFAILSAFE');
  }
  const { tx: isTransmitterOn } = await session.board.readJson('/api/banks.json', banksSchema);
  return !isTransmitterOn;
}

export function decodeAuxChannels(results: readonly ReadResult[]): number[] {
  return decodeChannels(getReply(results, FIXED_READS.channels)).slice(CONTROL_CHANNEL_COUNT);
}

export async function readSwitchState(session: ControllerSession): Promise<SwitchState> {
  const results = await readVerified(session, [FIXED_READS.channels]);
  return { activeBanks: session.msp.status.activeBanks, auxChannelsUs: decodeAuxChannels(results) };
}

/** Sends one select request for each kind of bank that differs. */
export async function sendBankSelection(
  { msp }: ControllerSession,
  currentBanks: BankPair,
  targetBanks: BankPair,
  bankGuard: BankGuard,
): Promise<void> {
  for (const kind of BANK_KINDS) {
    if (currentBanks[kind] === targetBanks[kind]) continue;
    const payload = Uint8Array.of(targetBanks[kind] + (kind === 'rate' ? RATE_BANK_FLAG : 0));
    await msp.sendWrite({ id: MSP.SELECT_SETTING, payload }, { bankGuard });
  }
}

export function hasSwitchMoved(earlierUs: readonly number[], laterUs: readonly number[]): boolean {
  return earlierUs.some(
    (pulseUs, index) => Math.abs(pulseUs - (laterUs[index] ?? 0)) > SWITCH_MOVEMENT_US,
  );
}

/** A bank that the app did not select was chosen by the switch or a restart, and stays. */
function getReturnBanks(selection: BankSelection, activeBanks: BankPair): BankPair {
  const getReturnBank = (kind: BankKind) =>
    selection.possibleBanks.some((banks) => banks[kind] === activeBanks[kind])
      ? selection.pilotBanks[kind]
      : activeBanks[kind];
  return { pid: getReturnBank('pid'), rate: getReturnBank('rate') };
}

/** Ends the recorded selection, if there is one. The record stays unless a status confirms it. */
export async function returnToPilotBanks(
  session: ControllerSession,
  bankGuard: BankGuard,
): Promise<void> {
  const { safety } = session;
  const selection = safety.record.bankSelection;
  if (selection === null) return;

  const stateBefore = await readSwitchState(session);
  const returnBanks = getReturnBanks(selection, stateBefore.activeBanks);
  await sendBankSelection(session, stateBefore.activeBanks, returnBanks, bankGuard);
  const stateAfter = await readSwitchState(session);

  const hasMoved = [stateBefore, stateAfter].some(({ auxChannelsUs }) =>
    hasSwitchMoved(selection.auxChannelsUs, auxChannelsUs),
  );
  if (hasMoved) {
    await safety.recordOutcome({ bankSelection: null, unconfirmedBanks: stateAfter.activeBanks });
  } else if (isEqual(stateAfter.activeBanks, returnBanks)) {
    await safety.recordOutcome({ bankSelection: null });
  } else {
    throw new LinkError('bankChanged', `The return to ${JSON.stringify(returnBanks)} failed`);
  }
}

/** Ends a selection that a failure or an earlier connection left behind. */
export async function recoverBankSelection(session: ControllerSession): Promise<void> {
  const selection = session.safety.record.bankSelection;
  if (selection === null) return;

  // Without `homeBanks` an idle receiver, and with `isWalk` a dongle, would later restore the banks
  // that are selected now.
  const isIdleReceiver =
    session.board.device.role === 'receiver' && (await isTransmitterKnownOff(session));
  await returnToPilotBanks(
    session,
    isIdleReceiver ? { isWalk: true, homeBanks: selection.pilotBanks } : { isWalk: false },
  );
}
