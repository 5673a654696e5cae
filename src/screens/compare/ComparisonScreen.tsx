import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ModelScreen } from '../../components/ModelScreen';
import { BankSelector } from '../../components/settings/BankSelector';
import { ErrorState, LoadingState } from '../../components/StateViews';
import { Toolbar } from '../../components/Toolbar';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { useBackup } from '../../state/backup/backupQueries';
import { useBankSelection } from '../../state/edits/useBankSelection';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { BankComparison } from './BankComparison';

export function ComparisonScreen({ route, navigation }: ScreenProps<'Comparison'>) {
  const { t } = useTranslation();
  const { backupId } = route.params;
  const { bankCounts, controllerUid } = useOpenModel().model;
  const isLocked = useWriteLock() !== null;
  const { data: backup, failure, retry } = useBackup(backupId);
  const { selectedBank, activeBank, selectBank } = useBankSelection('rate', { editedBank: null });

  const toolbar = backup && (
    <Toolbar>
      <Button
        isFlexible
        variant="secondary"
        icon={isLocked ? 'lock' : 'backup-restore'}
        label={t(backup.controllerUid === controllerUid ? 'compare.restore' : 'compare.borrow')}
        isDisabled={isLocked}
        onPress={() => navigation.navigate('Restore', { source: { kind: 'backup', backupId } })}
      />
    </Toolbar>
  );

  return (
    <ModelScreen
      title={t('compare.title')}
      backLabel={t('common.back')}
      isScrollable={false}
      pinned={
        <BankSelector
          bankCount={Math.max(bankCounts.pid, bankCounts.rate)}
          selectedBank={selectedBank}
          activeBank={activeBank}
          onChange={selectBank}
        />
      }
      toolbar={toolbar}
    >
      {failure && <ErrorState message={describeError(failure.error)} onRetry={retry} />}
      {!failure && !backup && <LoadingState message={t('backups.loading')} />}
      {backup && <BankComparison backup={backup} bank={selectedBank} />}
    </ModelScreen>
  );
}
