import { useTranslation } from 'react-i18next';
import { ActivityProgress } from '../../components/backup/ActivityProgress';
import { UnfinishedRestoreCard } from '../../components/backup/UnfinishedRestoreCard';
import { Banner } from '../../components/Banner';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { describeError } from '../../i18n/describeError';
import { getBackupStore, useBackupState } from '../../state/backup/backupStore';
import { useOpenModel } from '../../state/useWorkspace';

/** What stands above the list: an unfinished restore, a running backup or a failed one. */
export function BackupNotices() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const store = getBackupStore(openModel);
  const activityKind = useBackupState((state) => state.activity?.kind);
  const failure = useBackupState((state) => state.failure);

  return (
    <Stack gap="md">
      <UnfinishedRestoreCard />
      {activityKind === 'manual' && (
        <ActivityProgress
          title={t('backups.progress.manual')}
          detail={t('backups.progress.detail')}
          onCancel={() => store.getState().activity?.abortController.abort()}
        />
      )}
      {activityKind === 'automatic' && (
        <ActivityProgress
          title={t('backups.progress.automatic')}
          detail={t('backups.progress.automaticDetail')}
        />
      )}
      {failure && (
        <Banner
          tone="warning"
          title={t('backups.failed')}
          message={describeError(failure.error)}
          action={{ label: t('common.close'), onPress: () => store.setState({ failure: null }) }}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t(openModel.model.isDemo ? 'backups.demo' : 'backups.schedule')}
      </Text>
    </Stack>
  );
}
