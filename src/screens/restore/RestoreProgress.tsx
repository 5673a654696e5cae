import { useTranslation } from 'react-i18next';
import { ActivityProgress } from '../../components/backup/ActivityProgress';
import { Checklist, type ChecklistItem } from '../../components/Checklist';

interface RestoreProgressProps {
  readonly stepName: 'reading' | 'writing' | 'restarting';
  readonly onCancel: () => void;
}

/** Only the read can be cancelled. */
export function RestoreProgress({ stepName, onCancel }: RestoreProgressProps) {
  const { t } = useTranslation();
  const isReading = stepName === 'reading';
  const stages: ChecklistItem[] = [
    { label: t('restore.stages.read'), status: isReading ? 'active' : 'done' },
    { label: t('restore.stages.choose'), status: isReading ? 'pending' : 'done' },
    { label: t('restore.stages.write'), status: isReading ? 'pending' : 'active' },
  ];

  return (
    <>
      <ActivityProgress
        title={t(`restore.${stepName}`)}
        detail={t(isReading ? 'restore.readingDetail' : 'restore.writingDetail')}
        onCancel={isReading ? onCancel : undefined}
      />
      <Checklist items={stages} />
    </>
  );
}
