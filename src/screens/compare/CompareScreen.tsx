import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { BackupRow } from '../../components/backup/BackupRow';
import { useBackupImport } from '../../components/backup/useBackupImport';
import { ImportListScreen } from '../../components/lists/ImportListScreen';
import { PagedListView } from '../../components/lists/PagedListView';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/StateViews';
import type { BackupSummary } from '../../domain/backup/backup';
import { getBackupTitle } from '../../i18n/backupText';
import type { ScreenProps } from '../../navigation/routes';
import { useForeignBackups } from '../../state/backup/backupQueries';
import { useOpenModel } from '../../state/useWorkspace';

/** Picks the backup or the file to compare with. */
export function CompareScreen({ navigation }: ScreenProps<'Compare'>) {
  const { t } = useTranslation();
  const name = useStore(useOpenModel().store, (state) => state.name);
  const backups = useForeignBackups();
  const openComparison = ({ id }: BackupSummary) =>
    navigation.navigate('Comparison', { backupId: id });
  const fileImport = useBackupImport(openComparison);

  return (
    <ImportListScreen title={t('compare.title')} fileImport={fileImport}>
      <PagedListView
        list={backups}
        loadingMessage={t('backups.loading')}
        header={
          backups.items?.length ? (
            <Section title={t('compare.choose', { name })} description={t('compare.chooseHint')} />
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="compare-horizontal"
            title={t('compare.empty.title')}
            message={t('compare.empty.message')}
          />
        }
        renderItem={({ item: backup }) => (
          <BackupRow
            backup={backup}
            icon={backup.kind === 'imported' ? undefined : 'helicopter'}
            title={backup.modelName || t('compare.unnamed')}
            description={getBackupTitle(backup)}
            onPress={() => openComparison(backup)}
          />
        )}
      />
    </ImportListScreen>
  );
}
