import { areBanksUnconfirmed } from '../domain/safetyRecord';
import { MSP } from '../msp/commandIds';
import type { ControllerSession } from './controllerSession';
import { hasArmingFlag, verifyDisarmed } from './controllerSession';
import { isLinkError } from './linkError';

function sendArmingDisabled({ msp }: ControllerSession, isDisabled: boolean): Promise<void> {
  return msp.sendWrite({ id: MSP.SET_ARMING_DISABLED, payload: Uint8Array.of(Number(isDisabled)) });
}

/**
 * The same request disarms an armed model. It is therefore sent only on a pilot's action, directly
 * after a status that reports disarmed, and never repeated.
 */
export async function blockArming(session: ControllerSession): Promise<void> {
  const { safety } = session;
  const wasBlocked = safety.record.isArmingBlocked;
  if (wasBlocked && hasArmingFlag(session, 'MSP')) return;

  await safety.recordIntent({ isArmingBlocked: true });
  try {
    await verifyDisarmed(session);
    await sendArmingDisabled(session, true);
  } catch (error) {
    if (isLinkError(error, 'armed')) await safety.recordOutcome({ isArmingBlocked: wasBlocked });
    throw error;
  }
}

/** Clears the app's own block, once the banks and overrides are confirmed restored. */
export async function unblockArming(session: ControllerSession): Promise<void> {
  const { msp, safety } = session;
  const { isArmingBlocked, isOverrideHeld } = safety.record;
  if (!isArmingBlocked) return;

  await verifyDisarmed(session);
  const isRestored = !isOverrideHeld && !areBanksUnconfirmed(safety.record);
  if (isRestored && hasArmingFlag(session, 'MSP')) {
    await sendArmingDisabled(session, false);
    await msp.readPlainStatus();
  }
  if (!hasArmingFlag(session, 'MSP')) await safety.recordOutcome({ isArmingBlocked: false });
}
