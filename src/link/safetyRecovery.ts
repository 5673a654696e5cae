import { isEqual } from 'es-toolkit';
import type { SafetyRecord } from '../domain/safetyRecord';
import { unblockArming } from './armingBlock';
import { followBankSwitch, recoverBankSelection } from './bankSelection';
import type { ControllerSession } from './controllerSession';
import type { SafetyCalls } from './hardwareCalls';
import { releaseOverrides } from './overrideControl';
import { checkInterruptedWrite } from './uncheckedWrite';

type DismissibleWarning = Parameters<SafetyCalls['dismissWarning']>[0];

const DISMISSALS: Record<DismissibleWarning, Partial<SafetyRecord>> = {
  bankUnconfirmed: { unconfirmedBanks: null },
  unstoredWrites: { hasUnstoredWrites: false },
  wrongBankWritten: { hasWrongBankWrite: false },
};

/** Undoes what the safety record lists and no running hold accounts for. Sends nothing otherwise. */
export async function restoreSafeState(session: ControllerSession): Promise<void> {
  const { safety } = session;
  await safety.storeRecord();
  if (safety.record.isOverrideHeld && !safety.isHoldRunning) await releaseOverrides(session);
  await recoverBankSelection(session);
  await checkInterruptedWrite(session);
  await followBankSwitch(session);
  if (!safety.isHoldRunning) await unblockArming(session);
}

/** A bank change that the app did not cause shows that the switch is in control again. */
export async function confirmBanksIfSwitchMoved(session: ControllerSession): Promise<void> {
  const { msp, safety } = session;
  const { unconfirmedBanks, bankSelection } = safety.record;
  if (unconfirmedBanks === null || bankSelection !== null) return;
  if (isEqual(msp.status.activeBanks, unconfirmedBanks)) return;
  await dismissWarning(session, 'bankUnconfirmed');
}

export async function dismissWarning(
  session: ControllerSession,
  warning: DismissibleWarning,
): Promise<void> {
  await session.safety.recordOutcome(DISMISSALS[warning]);
  await restoreSafeState(session);
}
