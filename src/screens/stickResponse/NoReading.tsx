import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/StateViews';
import type { NoReadingReason } from '../../domain/blackbox/response/stickResponse';
import { isWhollyDownloaded, type StoredLog } from '../../domain/blackbox/storedLog';
import { getPageTitle } from '../../i18n/settingText';

interface NoReadingProps {
  readonly log: StoredLog;
  readonly reason: NoReadingReason;
}

export function NoReading({ log, reason }: NoReadingProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The reason that a part of a log gives need not hold for the rest.
  const cause = isWhollyDownloaded(log) ? reason : 'notDownloaded';
  const recordingAction = {
    label: t('stickResponse.openPage', { page: getPageTitle('blackbox') }),
    onPress: () => navigation.navigate('SettingsPage', { pageId: 'blackbox' }),
  };

  return (
    <Card>
      <EmptyState
        icon="chart-bell-curve-cumulative"
        title={t(`stickResponse.noReading.${cause}.title`)}
        message={t(`stickResponse.noReading.${cause}.message`)}
        action={cause === 'notRecorded' || cause === 'logRate' ? recordingAction : undefined}
      />
    </Card>
  );
}
