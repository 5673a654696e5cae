import type { AppState } from '../../src/state/appState';
import { getModelWriteLock, type OpenModel } from '../../src/state/openModel';
import type { Environment } from './environment';

/** What an action on the open model works with. */
export interface PilotContext {
  readonly environment: Environment;
  readonly app: AppState;
  readonly openModel: OpenModel;
}

export function getMonitors({ environment, openModel }: PilotContext) {
  return environment.monitors.get(openModel.model.controllerUid);
}

/** The screens disable their controls while this is false. */
export function isWritable({ environment, openModel }: PilotContext): boolean {
  return environment.openModel === openModel && getModelWriteLock(openModel) === null;
}
