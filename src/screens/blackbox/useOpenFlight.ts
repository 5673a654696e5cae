import { useNavigation } from '@react-navigation/native';
import type { FlightRouteName } from '../../components/flights/FlightLinks';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { useOverviewDownload } from '../../state/logs/useOverviewDownload';

/** Opening a flight starts its first download, unless that would take impractically long. */
export function useOpenFlight() {
  const navigation = useNavigation();
  const startOverviewDownload = useOverviewDownload();

  return (log: StoredLog, routeName: FlightRouteName) => {
    // A tune needs only the header, which every listed flight has.
    if (routeName !== 'FlightTune') startOverviewDownload(log);
    navigation.navigate(routeName, { logId: log.id });
  };
}
