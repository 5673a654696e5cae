import { useTranslation } from 'react-i18next';
import { Text } from '../Text';
import type { CliChange } from '../../domain/backup/restore/planCliRestore';
import { formatAddressId } from '../../domain/settings/settingValues';

interface CliChangeRowsProps {
  readonly changes?: readonly CliChange[];
  readonly commands: readonly string[];
}

/** These settings have no labels, so they appear as the firmware names them. */
export function CliChangeRows({ changes = [], commands }: CliChangeRowsProps) {
  const { t } = useTranslation();
  const formatName = ({ key, bank }: CliChange) =>
    bank === null ? key : t('backups.pageAndBank', { page: key, bank: bank + 1 });

  return (
    <>
      {changes.map((change) => (
        <Text key={formatAddressId(change)} color="textSecondary">
          <Text>{formatName(change)}</Text>
          {`\n${change.oldValue} → `}
          <Text variant="bodyStrong">{change.newValue}</Text>
        </Text>
      ))}
      {commands.length > 0 && <Text>{commands.join('\n')}</Text>}
    </>
  );
}
