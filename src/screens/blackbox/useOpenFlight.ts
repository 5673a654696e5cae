import { useNavigation } from '@react-navigation/native';
import { isDownloadPractical } from '../../domain/blackbox/download/downloadTime';
import { getNextDownload } from '../../domain/blackbox/download/nextDownload';
import { isOnController, type StoredLog } from '../../domain/blackbox/storedLog';
import { startLogDownload } from '../../state/logs/logActions';
import { getLogStore } from '../../state/logs/logStore';
import { useServices } from '../../state/useAppState';
import { useOpenModel, useSessionState } from '../../state/useWorkspace';

export type FlightRouteName = 'Vibration' | 'Traces';

/** Opening a flight starts its first download, unless that would take impractically long. */
export function useOpenFlight() {
  const navigation = useNavigation();
  const services = useServices();
  const openModel = useOpenModel();
  const linkType = useSessionState((state) => state?.device.linkType ?? null);

  function shouldStartDownload(log: StoredLog): boolean {
    const isRunning = getLogStore(openModel).getState().download?.logId === log.id;
    if (isRunning || linkType === null || !isOnController(log)) return false;
    const nextDownload = getNextDownload(log);
    return (
      nextDownload?.goal === 'overview' && isDownloadPractical(nextDownload.byteCount, linkType)
    );
  }

  return (log: StoredLog, routeName: FlightRouteName) => {
    if (shouldStartDownload(log)) startLogDownload(services, openModel, log.id, 'overview');
    navigation.navigate(routeName, { logId: log.id });
  };
}
