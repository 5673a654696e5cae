import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissUnfinishedRestore } from '../../state/backup/backupActions';
import { useHasUnfinishedRestore } from '../../state/backup/backupQueries';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { NoticeCard } from '../NoticeCard';
import { Row } from '../Stack';
import { showErrorToast } from '../toast';

/** Offers the ways out of an interrupted restore. Renders nothing if there is none. */
export function UnfinishedRestoreCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openModel = useOpenModel();
  const isLocked = useWriteLock() !== null;
  const hasUnfinishedRestore = useHasUnfinishedRestore();
  const [choice, setChoice] = useState<'finish' | 'rollBack' | 'dismiss' | null>(null);
  if (!hasUnfinishedRestore) return null;

  function confirmChoice() {
    setChoice(null);
    if (choice === 'dismiss') dismissUnfinishedRestore(openModel).catch(showErrorToast);
    else if (choice) navigation.navigate('Restore', { source: { kind: choice } });
  }

  return (
    <NoticeCard
      icon="alert-octagon"
      color="danger"
      title={t('backups.unfinished.title')}
      message={t('backups.unfinished.message')}
    >
      <Row isWrapping>
        {(['rollBack', 'finish'] as const).map((kind) => (
          <Button
            key={kind}
            variant={kind === 'rollBack' ? 'primary' : 'secondary'}
            label={t(`backups.unfinished.${kind}`)}
            isFlexible
            isDisabled={isLocked}
            onPress={() => setChoice(kind)}
          />
        ))}
      </Row>
      <Button
        variant="danger"
        label={t('backups.unfinished.dismiss')}
        onPress={() => setChoice('dismiss')}
      />
      <ConfirmDialog
        isVisible={choice === 'finish' || choice === 'rollBack'}
        title={t('backups.unfinished.restartTitle')}
        message={t('backups.unfinished.restartMessage')}
        confirmLabel={t('backups.unfinished.restartConfirm')}
        onConfirm={confirmChoice}
        onCancel={() => setChoice(null)}
      />
      <ConfirmDialog
        isVisible={choice === 'dismiss'}
        isDestructive
        title={t('backups.unfinished.dismissTitle')}
        message={t('backups.unfinished.dismissMessage')}
        confirmLabel={t('backups.unfinished.dismiss')}
        onConfirm={confirmChoice}
        onCancel={() => setChoice(null)}
      />
    </NoticeCard>
  );
}
