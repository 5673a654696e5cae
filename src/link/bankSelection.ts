import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import type { BankSelection } from '../domain/safetyRecord';
import { CONTROL_CHANNEL_COUNT } from '../domain/settings/identifiers/channels';
import type { BankKind, BankPair } from '../domain/settings/settingValues';
import { MSP } from '../msp/commandIds';
import { decodeChannels } from '../msp/liveData';
import type { ReadResult } from '../msp/requests';
import { readBankSwitchMapping } from './bankSwitchReader';
import { getReply } from './batchedReads';
import { hasBankGuard } from './boardState';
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

/** A bank that the app did not select was chosen by the switch or a restart. */
function isSelectedByApp({ possibleBanks }: BankSelection, banks: BankPair, kind: BankKind) {
  return possibleBanks.some((possible) => possible[kind] === banks[kind]);
}

/** The pilot's earlier bank proves nothing, because the board returns to it by itself. */
function isSelectedBySwitch(selection: BankSelection, banks: BankPair): boolean {
  return BANK_KINDS.every(
    (kind) =>
      !isSelectedByApp(selection, banks, kind) && banks[kind] !== selection.pilotBanks[kind],
  );
}

function getReturnBanks(selection: BankSelection, activeBanks: BankPair): BankPair {
  const getReturnBank = (kind: BankKind) =>
    isSelectedByApp(selection, activeBanks, kind) ? selection.pilotBanks[kind] : activeBanks[kind];
  return { pid: getReturnBank('pid'), rate: getReturnBank('rate') };
}

/**
 * An idle receiver notes the active banks at its first select request, and returns to them later.
 * If the transmitter went off during a selection, or the board ignores `homeBanks`, those are the
 * app's own banks.
 */
async function readBoardReturnBanks(session: ControllerSession): Promise<BankPair | null> {
  const { board } = session;
  const isIdleReceiver = board.device.role === 'receiver' && (await isTransmitterKnownOff(session));
  return isIdleReceiver ? board.readReturnBanks() : null;
}

/**
 * Ends the recorded selection, if there is one. The record stays unless a status confirms it.
 * `knowsHomeBanks` says that the board has honoured `homeBanks` in every select request.
 */
export async function returnToPilotBanks(
  session: ControllerSession,
  bankGuard: BankGuard,
  knowsHomeBanks = false,
): Promise<void> {
  const { board, msp, safety } = session;
  const selection = safety.record.bankSelection;
  if (selection === null) return;

  const before = await readSwitchState(session);
  const returnBanks = getReturnBanks(selection, before.activeBanks);
  await sendBankSelection(session, before.activeBanks, returnBanks, bankGuard);
  const after = await readSwitchState(session);
  // Until a plain status replaces it, a dongle selects the app's last bank again before a store.
  if (!isEqual(before.activeBanks, selection.possibleBanks.at(-1))) await msp.readPlainStatus();

  const isSwitchInControl = isSelectedBySwitch(selection, before.activeBanks);
  const mayHaveOverriddenSwitch =
    !isSwitchInControl &&
    [before, after].some((state) => hasSwitchMoved(selection.auxChannelsUs, state.auxChannelsUs));
  if (!mayHaveOverriddenSwitch && !isSwitchInControl && !isEqual(after.activeBanks, returnBanks)) {
    throw new LinkError('bankChanged', `The return to ${JSON.stringify(returnBanks)} failed`);
  }

  const boardBanks = knowsHomeBanks ? null : await readBoardReturnBanks(session);
  if (boardBanks !== null && !isEqual(boardBanks, after.activeBanks)) {
    // Only a board with the bank guard can be told the right banks after its own return.
    if (hasBankGuard(board.device.firmwareVersion)) safety.awaitBoardReturn();
    const possibleBanks = [after.activeBanks, boardBanks];
    // If the board's banks are the pilot's, the active ones come from a restart of the controller.
    const pilotBanks = isEqual(boardBanks, selection.pilotBanks) ? boardBanks : returnBanks;
    await safety.recordOutcome({ bankSelection: { ...selection, pilotBanks, possibleBanks } });
  } else if (mayHaveOverriddenSwitch) {
    await safety.recordOutcome({ bankSelection: null, unconfirmedBanks: after.activeBanks });
  } else {
    await safety.recordOutcome({ bankSelection: null });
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

/** Resolves unconfirmed banks by selecting those that the switch shows, where the app can tell. */
export async function followBankSwitch(session: ControllerSession): Promise<void> {
  const { safety } = session;
  if (safety.record.unconfirmedBanks === null || safety.record.bankSelection !== null) return;
  const getSwitchBanks = await readBankSwitchMapping(session);
  if (getSwitchBanks === null) return;

  const { activeBanks, auxChannelsUs } = await readSwitchState(session);
  // Without a signal the channels hold their failsafe values.
  const switchBanks = hasArmingFlag(session, 'RX_FAILSAFE') ? null : getSwitchBanks(auxChannelsUs);
  if (switchBanks === null) return;
  const pilotBanks = { ...activeBanks, ...switchBanks };
  await safety.recordIntent({
    unconfirmedBanks: null,
    bankSelection: { pilotBanks, possibleBanks: [activeBanks, pilotBanks], auxChannelsUs },
  });
  await recoverBankSelection(session);
}
