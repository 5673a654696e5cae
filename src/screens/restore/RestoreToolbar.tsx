import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { showErrorToast } from '../../components/toast';
import { Toolbar } from '../../components/Toolbar';
import {
  countCliChanges,
  listPlannedChanges,
  type RestorePlan,
} from '../../domain/backup/restore/planRestore';
import { dismissUnfinishedRestore } from '../../state/backup/backupActions';
import { useOpenModel } from '../../state/useWorkspace';

interface RestoreToolbarProps {
  /** Without the groups that the pilot left out. */
  readonly plan: RestorePlan;
  readonly hasDifferences: boolean;
  readonly isRecovery: boolean;
  readonly isDisabled: boolean;
  readonly onConfirm: () => void;
  readonly onLeave: () => void;
}

export function RestoreToolbar({
  plan,
  hasDifferences,
  isRecovery,
  isDisabled,
  onConfirm,
  onLeave,
}: RestoreToolbarProps) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const [isConfirming, setIsConfirming] = useState(false);
  const count = listPlannedChanges(plan).length + countCliChanges(plan);

  function leaveWithoutChanges() {
    // A recovery that finds no difference is complete.
    if (isRecovery) dismissUnfinishedRestore(openModel).catch(showErrorToast);
    onLeave();
  }

  function confirmRestore() {
    setIsConfirming(false);
    onConfirm();
  }

  if (!hasDifferences) {
    return (
      <Toolbar>
        <Button label={t('restore.result.done')} isFlexible onPress={leaveWithoutChanges} />
      </Toolbar>
    );
  }
  return (
    <Toolbar status={t('backups.changeCount', { count })}>
      <Button
        label={t('restore.title')}
        trailingIcon="backup-restore"
        isDisabled={isDisabled || count === 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming && !isDisabled}
        title={t('restore.confirm.title', { count })}
        message={t(isRecovery ? 'restore.confirm.recoveryMessage' : 'restore.confirm.message')}
        confirmLabel={t('restore.confirm.action')}
        onConfirm={confirmRestore}
        onCancel={() => setIsConfirming(false)}
      />
    </Toolbar>
  );
}
