import { waitForDuration } from '../../src/domain/clock';
import { getFirmwareUpdate } from '../../src/state/firmware/firmwareUpdate';
import { getWriteLock } from '../../src/state/session/sessionState';
import { closeWorkspace, connectWorkspace } from '../../src/state/session/workspace';
import type { Environment } from './environment';
import { Invariant } from './violation';

const RECONNECT_WAIT_MS = 20_000;
const RECONNECT_CHECK_INTERVAL_MS = 250;
const UPDATE_WAIT_MS = 45_000;
const FIRMWARE_IMAGE = {
  version: 'RXV2-0.9.940',
  bytes: Buffer.from('\xe9 RXV2-0.9.940 '.padEnd(35_000), 'latin1'),
};
const RATES_TYPES = { betaflight: 1, actual: 4 };

function leaveModel(environment: Environment): void {
  environment.endHoldPress();
  environment.forgetUnstorableEdits();
}

export async function connectModel(environment: Environment): Promise<void> {
  const { phone, simulator } = environment;
  if (!phone.app) return;
  leaveModel(environment);
  await connectWorkspace(phone.app, { kind: 'device', deviceId: simulator.receiver.deviceId });
}

export async function disconnectModel(environment: Environment): Promise<void> {
  leaveModel(environment);
  if (environment.phone.app) await closeWorkspace(environment.phone.app);
}

function switchModel(environment: Environment): Promise<void> {
  environment.simulator = environment.simulators.find((other) => other !== environment.simulator);
  return connectModel(environment);
}

/** Disarms, opens the app and gets a connection: by waiting for the app, or else by a new connect. */
export async function prepareSession(environment: Environment): Promise<void> {
  const { clock, simulator } = environment;
  if (simulator.transmitter.isArmSwitchOn) environment.applyEvent({ kind: 'disarm' });
  environment.phone.setForeground(true);
  const session = environment.openModel?.session;
  if (session?.store.getState().connectionState === 'disconnected') session.reconnect();
  const isLocked = () => !session || getWriteLock(session.store.getState()) !== null;
  const deadlineMs = clock.getTimeMs() + RECONNECT_WAIT_MS;
  const mayReconnect = () => session?.store.getState().connectionState !== 'disconnected';
  while (session && isLocked() && mayReconnect() && clock.getTimeMs() < deadlineMs) {
    await waitForDuration(clock, RECONNECT_CHECK_INTERVAL_MS);
  }
  if (isLocked()) await connectModel(environment);
}

/** The pilot cycles the power, as the warnings ask, and then presses "I have done this". */
async function followWarnings(environment: Environment): Promise<void> {
  const { openModel } = environment;
  if (openModel?.model.controllerUid !== environment.getMonitors().controller.uid) return;
  const warnings = openModel.store.getState().safetyWarnings;
  if (warnings.length === 0) return;
  environment.scheduleFaults([]);
  environment.applyEvent({ kind: 'powerCycle' });
  await prepareSession(environment);
  for (const warning of ['wrongBankWritten', 'bankUnconfirmed', 'unstoredWrites'] as const) {
    const { session, store } = environment.openModel ?? {};
    if (store?.getState().safetyWarnings.includes(warning))
      await session.link.safety.dismissWarning(warning);
  }
}

/** Another tool, such as a transmitter script, changes a bank's rates type. */
async function changeElsewhere(environment: Environment, { bank }): Promise<void> {
  const { simulator } = environment;
  const { controller } = environment.getMonitors();
  const isActual = simulator.getValue('rates_type', bank) === RATES_TYPES.actual;
  controller.observeChanges('firmware');
  simulator.setValue('rates_type', bank, isActual ? RATES_TYPES.betaflight : RATES_TYPES.actual);
  controller.observeChanges('otherTool');
  controller.writtenChanges.delete(`rates_type@${bank}`);
}

/** The update waits for WiFi or a connection until the pilot cancels it. */
async function updateFirmware(environment: Environment, { hasUploadRoute }): Promise<void> {
  const { phone, openModel, simulator } = environment;
  if (!openModel?.session) return;
  simulator.receiver.updater.hasUploadRoute = hasUploadRoute;
  const update = getFirmwareUpdate(phone.app, openModel.session);
  update.store.setState({ image: FIRMWARE_IMAGE });
  update.confirmTransmitterOff(!simulator.transmitter.isOn);
  const cancelTimer = openModel.clock.setTimer(() => update.cancelUpdate(), UPDATE_WAIT_MS);
  await update.startUpdate().finally(cancelTimer);

  const { result } = update.store.getState();
  const { firmwareVersion } = simulator.receiver.board;
  if (result?.outcome === 'updated' && firmwareVersion !== FIRMWARE_IMAGE.version) {
    environment.reportViolation(
      Invariant.verifiedIsStored,
      `Updated, but the board runs ${firmwareVersion}`,
    );
  }
}

/** The actions that need no open model, by kind. */
export const SESSION_ACTIONS = {
  disconnect: disconnectModel,
  switchModel,
  followWarnings,
  changeElsewhere,
  updateFirmware,
  event: async (environment: Environment, { event }) => environment.applyEvent(event),
};
