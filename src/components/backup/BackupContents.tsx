import { useTranslation } from 'react-i18next';
import { isPartialBackup, type BackupSummary } from '../../domain/backup/backup';
import { Banner } from '../Banner';

/** Says what a backup holds and what it lacks. */
export function BackupContents({ backup }: { readonly backup: Pick<BackupSummary, 'gaps'> }) {
  const { t } = useTranslation();
  if (backup.gaps.length === 0) {
    return <Banner tone="success" title={t('backups.contents.complete')} />;
  }
  const isPartial = isPartialBackup(backup);
  return (
    <Banner
      tone={isPartial ? 'warning' : 'info'}
      title={t(isPartial ? 'backups.contents.partial' : 'backups.contents.whole')}
      message={backup.gaps.map((gap) => t(`backups.gaps.${gap}`)).join(' ')}
    />
  );
}
