import { format } from 'date-fns';
import type { SharedFile } from '../../services';
import type { AppState } from '../appState';

/** Describes the open session's link, or else the phone's. Null before the first request. */
export function createDiagnosticsFile({ services, workspaceStore }: AppState): SharedFile | null {
  const { session, openModel } = workspaceStore.getState();
  const entries = (session ?? services.hardware).link.getDiagnostics();
  if (entries.length === 0) return null;

  const device = session?.store.getState().device;
  const report = {
    appVersion: services.appVersion,
    phoneModelName: services.phoneModelName,
    isDemo: session?.isDemo ?? false,
    role: device?.role,
    linkType: device?.linkType,
    boardFirmwareVersion: device?.firmwareVersion,
    controllerApiVersion: openModel?.model.apiVersion,
    requests: entries.map(({ timeMs, ...entry }) => ({
      time: new Date(timeMs).toISOString(),
      ...entry,
    })),
  };
  return {
    name: `swashlink-diagnostics-${format(services.clock.getTimeMs(), 'yyyy-MM-dd-HHmm')}.json`,
    mimeType: 'application/json',
    bytes: new TextEncoder().encode(JSON.stringify(report, null, 2)),
  };
}
