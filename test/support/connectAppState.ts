import { createFakeLink } from '../../dev/fakeLink';
import { VirtualClock } from '../../dev/fakes/virtualClock';
import { createAppState } from '../../src/state/appState';
import { getBackupStore } from '../../src/state/backup/backupStore';
import { connectWorkspace } from '../../src/state/session/workspace';
import { createTestServices } from './createTestServices';

/** The app's state without screens, connected to a simulated helicopter on modelled time. */
export async function connectAppState({ waitsForBackup = true, ...simulatorOptions } = {}) {
  const clock = new VirtualClock();
  const runUntilSettled = (promise) => clock.runUntilSettled(promise);
  const hardware = createFakeLink({ ...simulatorOptions, clock });
  const { services, phone } = createTestServices({ clock, hardware });

  const app = await createAppState(services);
  await runUntilSettled(connectWorkspace(app, { kind: 'device', deviceId: hardware.deviceId }));

  const { session, openModel } = app.workspaceStore.getState();
  if (openModel && waitsForBackup) {
    await clock.advanceUntil(() => getBackupStore(openModel).getState().activity === null);
  }
  return { ...hardware, app, session, openModel, phone, clock, runUntilSettled };
}
