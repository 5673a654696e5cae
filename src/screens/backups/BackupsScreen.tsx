import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupRow } from '../../components/backup/BackupRow';
import { useBackupImport } from '../../components/backup/useBackupImport';
import { ImportListScreen } from '../../components/lists/ImportListScreen';
import { PagedListView } from '../../components/lists/PagedListView';
import { EmptyState } from '../../components/StateViews';
import type { BackupSummary } from '../../domain/backup/backup';
import { getBackupTitle } from '../../i18n/backupText';
import { useBackups } from '../../state/backup/backupQueries';
import { BackupNotices } from './BackupNotices';
import { BackupSheet } from './BackupSheet';
import { BackUpNowButton } from './BackUpNowButton';

export function BackupsScreen() {
  const { t } = useTranslation();
  const backups = useBackups();
  const [selectedBackup, setSelectedBackup] = useState<BackupSummary | null>(null);
  const fileImport = useBackupImport(setSelectedBackup);

  function describeOrigin({ kind, modelName }: BackupSummary) {
    return kind === 'imported' && modelName ? t('backups.from', { name: modelName }) : undefined;
  }

  return (
    <ImportListScreen
      title={t('backups.title')}
      fileImport={fileImport}
      action={<BackUpNowButton />}
    >
      <PagedListView
        list={backups}
        loadingMessage={t('backups.loading')}
        header={<BackupNotices />}
        emptyState={
          <EmptyState
            icon="content-save-outline"
            title={t('backups.empty.title')}
            message={t('backups.empty.message')}
          />
        }
        renderItem={({ item: backup }) => (
          <BackupRow
            backup={backup}
            title={getBackupTitle(backup)}
            description={describeOrigin(backup)}
            onPress={() => setSelectedBackup(backup)}
          />
        )}
      />
      {selectedBackup && (
        <BackupSheet backup={selectedBackup} onClose={() => setSelectedBackup(null)} />
      )}
    </ImportListScreen>
  );
}
