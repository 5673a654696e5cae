import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { showErrorToast } from '../../components/toast';
import type { BackupSummary } from '../../domain/backup/backup';
import { canFormatDiff } from '../../domain/backup/cli/formatCliText';
import { getBackupTitle } from '../../i18n/backupText';
import type { ExportFormat } from '../../operations/backup/backupFiles';
import { shareBackup } from '../../state/backup/backupActions';
import { useServices } from '../../state/useAppState';
import { useOpenModel } from '../../state/useWorkspace';

const FORMATS = [
  { format: 'json', icon: 'file-outline' },
  { format: 'diff', icon: 'file-compare' },
  { format: 'dump', icon: 'file-document-outline' },
] as const;

interface ExportSheetProps {
  readonly backup: BackupSummary;
  readonly onClose: () => void;
}

export function ExportSheet({ backup, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const openModel = useOpenModel();

  function exportAs(format: ExportFormat) {
    onClose();
    shareBackup(services, openModel, { backupId: backup.id, format }).catch(showErrorToast);
  }

  return (
    <Sheet
      isVisible
      title={t('backups.export')}
      subtitle={getBackupTitle(backup)}
      onClose={onClose}
    >
      <Stack>
        {FORMATS.map(({ format, icon }) => {
          const isDisabled = format === 'diff' && !canFormatDiff(backup);
          return (
            <ListRow
              key={format}
              aria-label={t(`backups.formats.${format}.title`)}
              icon={icon}
              title={t(`backups.formats.${format}.title`)}
              subtitle={t(isDisabled ? 'backups.diffNeedsWhole' : `backups.formats.${format}.hint`)}
              trailing={null}
              isDisabled={isDisabled}
              onPress={() => exportAs(format)}
            />
          );
        })}
      </Stack>
    </Sheet>
  );
}
