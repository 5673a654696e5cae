import { waitForDuration } from '../domain/clock';
import { MSP } from '../msp/commandIds';
import type { ControllerSession } from './controllerSession';
import { assertSafeToStore, hasArmingFlag, verifyDisarmed } from './controllerSession';
import { LinkError } from './linkError';

const POLL_INTERVAL_MS = 500;
/** The calibration flag can appear late, so an early status proves nothing. */
const CALIBRATION_DURATION_MS = 3000;
const CALIBRATION_TIMEOUT_MS = 15_000;

export async function calibrateAccelerometer(session: ControllerSession): Promise<void> {
  const { clock, msp } = session;
  assertSafeToStore(session);
  await verifyDisarmed(session);
  await msp.sendWrite({ id: MSP.ACC_CALIBRATION, payload: new Uint8Array() });

  const startTimeMs = clock.getTimeMs();
  await waitForDuration(clock, CALIBRATION_DURATION_MS);
  while (clock.getTimeMs() - startTimeMs < CALIBRATION_TIMEOUT_MS) {
    await verifyDisarmed(session);
    if (!hasArmingFlag(session, 'CALIBRATING') && !hasArmingFlag(session, 'ACC_CALIBRATION'))
      return;
    await waitForDuration(clock, POLL_INTERVAL_MS);
  }
  throw new LinkError('calibrationFailed', `Not done within timeoutMs=${CALIBRATION_TIMEOUT_MS}`);
}

/**
 * A calibration whose operation failed still ends with a store, which makes the selected banks the
 * boot banks. A flag that lasts longer than that belongs to the gyro, which stores nothing.
 */
export async function waitForCalibrationStore(session: ControllerSession): Promise<void> {
  const { clock, msp } = session;
  const deadlineMs = clock.getTimeMs() + CALIBRATION_DURATION_MS;
  while (hasArmingFlag(session, 'CALIBRATING') && clock.getTimeMs() < deadlineMs) {
    await waitForDuration(clock, POLL_INTERVAL_MS);
    await msp.readPlainStatus();
  }
}
