import { openSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { waitForDuration } from '../../src/domain/clock';
import { CodedError } from '../../src/domain/codedError';
import { getSafetyWarnings } from '../../src/domain/safetyRecord';
import { getBackupStore } from '../../src/state/backup/backupStore';
import { getBenchHold } from '../../src/state/controller/benchHold';
import { listEdits } from '../../src/state/edits/edits';
import { getLogStore } from '../../src/state/logs/logStore';
import { getSaveFlowStore } from '../../src/state/edits/saveFlow';
import { getWriteLock } from '../../src/state/session/sessionState';
import { createSafetyRecordRepository } from '../../src/storage/safetyRecordRepository';
import { COMMAND_ACTIONS } from './commandActions';
import { Environment } from './environment';
import { PILOT_ACTIONS } from './pilotActions';
import { prepareAndWrite } from './preparedActions';
import type { Action, Scenario, Step } from './scenario';
import { prepareSession, SESSION_ACTIONS } from './sessionActions';
import { DiskError } from './simulatedPhone';
import { Invariant } from './violation';

/** A restore on standard CRSF takes about five minutes. */
const OPERATION_TIMEOUT_MS = 20 * 60_000;
/** Enough for a release or a cleanup on the slowest link. */
const CLEANUP_TIMEOUT_MS = 60_000;

const MODEL_ACTIONS = { ...PILOT_ACTIONS, ...COMMAND_ACTIONS, prepareAndWrite };

/** Resolves when `task` ends or the app is killed. Only an expected failure may end it early. */
function runPilotTask(environment: Environment, task: () => Promise<void>): Promise<void> {
  const kill = new Promise<void>((resolve) => environment.phone.events.once('kill', resolve));
  const completion = task().catch((error) => {
    environment.writeTrace(`error ${error.message}`);
    if (error instanceof CodedError || error instanceof DiskError) return;
    environment.reportViolation(Invariant.termination, `Unexpected error: ${error.stack}`);
  });
  return Promise.race([completion, kill]);
}

function runAction(environment: Environment, action: Action): Promise<void> {
  const { openModel, phone } = environment;
  environment.writeTrace(`action ${JSON.stringify(action)}`);
  return runPilotTask(environment, async () => {
    if (action.kind !== 'event' && !phone.isInForeground) return;
    if (action.kind in SESSION_ACTIONS) return SESSION_ACTIONS[action.kind](environment, action);
    if (openModel)
      await MODEL_ACTIONS[action.kind]({ environment, app: phone.app, openModel }, action);
  });
}

async function runActions(environment: Environment, { action, concurrent }: Step): Promise<void> {
  const firstAction = runAction(environment, action);
  if (concurrent) {
    await waitForDuration(environment.clock, concurrent.delayMs);
    await runAction(environment, concurrent.action);
  }
  await firstAction;
}

/** Names what the screen shows as in progress. A transfer waits while writes are locked. */
function findActivity({ openModel, simulator }: Environment): string | undefined {
  if (!openModel) return undefined;
  const { download, searchStatus } = getLogStore(openModel).getState();
  const isLocked = getWriteLock(openModel.session.store.getState()) !== null;
  const { connectionState } = openModel.session.store.getState();
  const isRunningByName = {
    recovery: connectionState === 'reconnecting' && simulator.receiver.isConnected(),
    backup: getBackupStore(openModel).getState().activity !== null,
    save: getSaveFlowStore(openModel).getState().isRunning,
    edit: listEdits(openModel.editsStore.getState()).some(({ state }) => state === 'writing'),
    hold: ['sending', 'releasing'].includes(getBenchHold(openModel).store.getState().status),
    log: !isLocked && (download !== null || searchStatus === 'running'),
  };
  return Object.keys(isRunningByName).find((name) => isRunningByName[name]);
}

async function waitUntil(
  environment: Environment,
  findObstacle: () => string | undefined,
  timeoutMs = OPERATION_TIMEOUT_MS,
): Promise<void> {
  const { clock } = environment;
  const deadlineMs = clock.getTimeMs() + timeoutMs;
  const cancelTimer = clock.setTimer(() => undefined, timeoutMs);
  await clock.advanceUntil(
    () => !findObstacle() || environment.violation !== null || clock.getTimeMs() >= deadlineMs,
  );
  cancelTimer();
  const obstacle = findObstacle();
  if (obstacle) environment.reportViolation(Invariant.termination, `The ${obstacle} did not end`);
  if (environment.violation) throw environment.violation;
}

async function waitForTask(environment: Environment, task: Promise<void>): Promise<void> {
  let isRunning = true;
  void task.then(() => (isRunning = false));
  await waitUntil(environment, () => (isRunning ? 'action' : undefined));
}

/** A model that is not open shows its stored warnings on the front screen. */
async function getShownWarnings({ openModel, phone }: Environment, uid: string) {
  if (openModel?.model.controllerUid === uid) return openModel.store.getState().safetyWarnings;
  return getSafetyWarnings(await createSafetyRecordRepository(phone.disk).loadRecord(uid));
}

async function checkInvariants(environment: Environment): Promise<void> {
  await waitUntil(environment, () => findActivity(environment));
  const { openModel } = environment;
  // A hold that the app no longer shows needs a new press.
  if (!openModel || getBenchHold(openModel).store.getState().status !== 'holding') {
    environment.endHoldPress();
  }
  for (const [uid, { controller, storage }] of environment.monitors) {
    controller.observeChanges('firmware');
    controller.setRequestedChanges([]);
    controller.checkState(await getShownWarnings(environment, uid));
    await storage.checkState(openModel?.model.controllerUid === uid ? openModel : null);
  }
  if (environment.violation) throw environment.violation;
}

async function runStep(environment: Environment, step: Step): Promise<void> {
  if (step.isPrepared) {
    await waitForTask(
      environment,
      runPilotTask(environment, () => prepareSession(environment)),
    );
  }
  environment.scheduleFaults(step.faults);
  await waitForTask(environment, runActions(environment, step));
  await environment.clock.advanceBy(step.pauseMs);
  await checkInvariants(environment);
  environment.scheduleFaults([]);
}

/** Once the faults stop, the app must connect again and leave no override behind. */
async function checkRecovery(environment: Environment): Promise<void> {
  const { controller } = environment.getMonitors();
  const { openModel, simulator } = environment;
  const hasLeftover = () => simulator.hasOverride() && !controller.isHoldPressed;
  if (!hasLeftover() || openModel?.model.controllerUid !== controller.uid) return;
  await waitForTask(
    environment,
    runPilotTask(environment, () => prepareSession(environment)),
  );
  await environment.clock.advanceBy(CLEANUP_TIMEOUT_MS);
  if (hasLeftover())
    environment.reportViolation(Invariant.noUnpressedOverride, 'A leftover hold stayed');
  await checkInvariants(environment);
}

/** Rejects with a `ViolationError` at the first violation. `writeTrace` receives every event. */
export async function runScenario(
  { setup, steps }: Scenario,
  writeTrace?: (text: string) => void,
): Promise<void> {
  const disk = await openSqlJsConnection();
  const environment: Environment = new Environment(setup, disk, (text) =>
    writeTrace?.(`${String(environment.clock.getTimeMs() % 1e6).padStart(7)} ${text}`),
  );
  const reportRejection = (error: Error) =>
    environment.reportViolation(Invariant.termination, `Unhandled rejection: ${error.stack}`);
  process.on('unhandledRejection', reportRejection);
  try {
    await environment.phone.startApp();
    for (const [index, step] of steps.entries()) {
      await runStep(environment, { ...step, isPrepared: step.isPrepared || index === 0 });
    }
    await checkRecovery(environment);
  } finally {
    environment.phone.stopApp();
    await environment.clock.advanceBy(0);
    process.off('unhandledRejection', reportRejection);
    await disk.closeDatabase();
  }
}
