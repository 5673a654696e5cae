import { Msp } from '../../dev/simulator/messageIds';
import { enableFastTelemetry } from '../../src/state/controller/fastTelemetry';
import { calibrateLevel } from '../../src/state/controller/levelCalibration';
import { eraseControllerLogs } from '../../src/state/logs/logActions';
import { getMonitors, isWritable, type PilotContext } from './pilotContext';
import { Invariant } from './violation';

async function calibrateAccelerometer(context: PilotContext): Promise<void> {
  if (!isWritable(context)) return;
  const monitor = getMonitors(context).controller;
  monitor.pressedCommandIds.add(Msp.calibrateAccelerometer);
  await calibrateLevel(context.openModel);
}

async function eraseFlash(context: PilotContext): Promise<void> {
  if (!isWritable(context)) return;
  const monitor = getMonitors(context).controller;
  monitor.pressedCommandIds.add(Msp.dataflashErase);
  await eraseControllerLogs(context.openModel);
  if (monitor.controller.dataflash.usedBytes === 0) return;
  context.environment.reportViolation(Invariant.verifiedIsStored, 'Erased, but logs remain');
}

/** The screen offers the switch only where the board can make it. */
async function switchTelemetrySpeed(context: PilotContext): Promise<void> {
  const { environment, openModel } = context;
  const { linkType, transmitter } = openModel.session.store.getState().device;
  const isOffered = linkType === 'crsfStandard' && openModel.model.apiVersion !== '12.8';
  if (!isWritable(context) || !isOffered || transmitter === 'on') return;
  const { flash } = getMonitors(context).controller;
  await enableFastTelemetry(openModel);
  if (flash.values.crsf_telemetry_link_ratio === 1) return;
  environment.reportViolation(Invariant.verifiedIsStored, 'Switched, but the speed is standard');
}

/** The actions that change the controller without a save, by kind. */
export const COMMAND_ACTIONS = { calibrateAccelerometer, eraseFlash, switchTelemetrySpeed };
