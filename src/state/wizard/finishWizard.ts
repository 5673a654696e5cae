import { waitForDuration } from '../../domain/clock';
import {
  listArmingDisableFlags,
  type ArmingDisableFlag,
} from '../../domain/settings/identifiers/armingDisableFlags';
import { checkSetup, isStop, type Finding } from '../../domain/setupCheck/checkSetup';
import { getDeclaredServoTypes } from '../../domain/wizard/helicopter';
import { restartAndVerify } from '../../operations/applyChanges/restartAndVerify';
import { getOperationContext, type OpenModel } from '../openModel';
import { getSetupCheckStore, getSetupInput, refreshSetupCheck } from '../controller/setupCheck';
import { runWizardAction, takeBackup } from './wizardActions';
import { getWizardContext, updateProgress } from './wizardStore';

export const FINISH_STAGES = ['restart', 'setupCheck', 'backup'] as const;

export type FinishStage = (typeof FINISH_STAGES)[number];

/** The reasons why the helicopter is not ready to fly. */
export interface FlightBlockers {
  readonly stops: readonly Finding[];
  readonly armingFlags: readonly ArmingDisableFlag[];
}

/** These clear by themselves within seconds of a restart. */
const STARTUP_FLAGS: readonly ArmingDisableFlag[] = ['BOOT_GRACE_TIME', 'CALIBRATING'];
const STARTUP_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 1000;

async function readSettledArmingFlags(openModel: OpenModel): Promise<ArmingDisableFlag[]> {
  const { link, clock, model } = getOperationContext(openModel);
  const deadlineMs = clock.getTimeMs() + STARTUP_TIMEOUT_MS;
  for (;;) {
    const { armingDisableFlags } = await link.readStatus();
    const flags = listArmingDisableFlags(armingDisableFlags, model.apiVersion);
    const isStarting = flags.some((flag) => STARTUP_FLAGS.includes(flag));
    if (!isStarting || clock.getTimeMs() >= deadlineMs) return flags;
    await waitForDuration(clock, POLL_INTERVAL_MS);
  }
}

async function readBlockers(openModel: OpenModel): Promise<FlightBlockers> {
  const armingFlags = await readSettledArmingFlags(openModel);
  await refreshSetupCheck(openModel);
  const { readError } = getSetupCheckStore(openModel).getState();
  if (readError instanceof Error) throw readError;

  const declaredServoTypes = getDeclaredServoTypes(getWizardContext(openModel));
  const { findings } = checkSetup({ ...getSetupInput(openModel), declaredServoTypes });
  return { stops: findings.filter(isStop), armingFlags };
}

/**
 * Restarts the controller, which ends every override and leaves only what is stored, then checks
 * and backs up that. Resolves with the blockers if there are any, and otherwise with null.
 */
export function finishWizard(
  openModel: OpenModel,
  onStage: (stage: FinishStage) => void,
): Promise<FlightBlockers | null> {
  return runWizardAction(openModel, async () => {
    onStage('restart');
    const { error } = await restartAndVerify(getOperationContext(openModel), []);
    if (error) throw error;

    onStage('setupCheck');
    const blockers = await readBlockers(openModel);
    if (blockers.stops.length + blockers.armingFlags.length > 0) return blockers;

    onStage('backup');
    if (await takeBackup(openModel)) await updateProgress(openModel, { isComplete: true });
    return null;
  });
}
