import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow, RenameRow } from '../../components/ActionRows';
import { BackupContents } from '../../components/backup/BackupContents';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { PromptDialog } from '../../components/PromptDialog';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { showErrorToast, showToast } from '../../components/toast';
import { MAX_BACKUP_NAME_LENGTH, type BackupSummary } from '../../domain/backup/backup';
import { formatBackupDetails, getBackupTitle } from '../../i18n/backupText';
import { formatMoment } from '../../i18n/formatMoment';
import { removeBackup, renameBackup } from '../../state/backup/backupActions';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { ExportSheet } from './ExportSheet';

interface BackupSheetProps {
  readonly backup: BackupSummary;
  readonly onClose: () => void;
}

/** What one backup holds, and all that the pilot can do with it. */
export function BackupSheet({ backup, onClose }: BackupSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openModel = useOpenModel();
  const isLocked = useWriteLock() !== null;
  const [overlay, setOverlay] = useState<'actions' | 'export' | 'rename' | 'delete'>('actions');
  const title = getBackupTitle(backup);
  const nowMs = openModel.clock.getTimeMs();
  const backupId = backup.id;

  function openRestore() {
    onClose();
    navigation.navigate('Restore', { source: { kind: 'backup', backupId } });
  }

  function openComparison() {
    onClose();
    navigation.navigate('Comparison', { backupId });
  }

  async function submitName(name: string) {
    await renameBackup(openModel, backupId, name);
    onClose();
  }

  function confirmDeletion() {
    onClose();
    removeBackup(openModel, backupId).then(() => showToast(t('backups.deleted')), showErrorToast);
  }

  return (
    <>
      <Sheet
        isVisible={overlay === 'actions'}
        title={title}
        subtitle={formatBackupDetails(backup, nowMs)}
        onClose={onClose}
      >
        <BackupContents backup={backup} />
        <Stack>
          <ListRow
            aria-label={t('backups.restore')}
            icon="backup-restore"
            title={t('backups.restore')}
            subtitle={t(isLocked ? 'backups.restoreLocked' : 'backups.restoreHint')}
            isDisabled={isLocked}
            onPress={openRestore}
          />
          <ListRow icon="compare-horizontal" title={t('compare.title')} onPress={openComparison} />
          <ListRow
            icon="export-variant"
            title={t('backups.export')}
            onPress={() => setOverlay('export')}
          />
          <RenameRow onPress={() => setOverlay('rename')} />
          <DeleteRow onPress={() => setOverlay('delete')} />
        </Stack>
      </Sheet>
      {overlay === 'export' && <ExportSheet backup={backup} onClose={onClose} />}
      <PromptDialog
        isVisible={overlay === 'rename'}
        title={t('backups.renameTitle')}
        label={t('backups.nameLabel')}
        initialValue={title}
        maxLength={MAX_BACKUP_NAME_LENGTH}
        onSubmit={submitName}
        onCancel={onClose}
      />
      <ConfirmDialog
        isVisible={overlay === 'delete'}
        isDestructive
        title={t('backups.deleteTitle', { name: title })}
        message={t('backups.deleteMessage', { moment: formatMoment(backup.createdAtMs, nowMs) })}
        confirmLabel={t('common.delete')}
        cancelLabel={t('backups.keep')}
        onConfirm={confirmDeletion}
        onCancel={onClose}
      />
    </>
  );
}
