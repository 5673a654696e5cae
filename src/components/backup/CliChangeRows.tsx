import { useTranslation } from 'react-i18next';
import type { CliChange } from '../../domain/backup/restore/planCliRestore';
import { formatAddressId } from '../../domain/settings/settingValues';
import { DividedRow } from '../lists/DividedRow';
import { SettingLabel } from '../settings/SettingLabel';
import { Row } from '../Stack';
import { Text } from '../Text';

interface CliChangeRowsProps {
  readonly changes: readonly CliChange[];
  readonly commands: readonly string[];
}

/** The catalog has no labels for these settings, so each row has the firmware's name. */
export function CliChangeRows({ changes, commands }: CliChangeRowsProps) {
  const { t } = useTranslation();
  return (
    <>
      {changes.map((change) => (
        <DividedRow key={formatAddressId(change)}>
          <SettingLabel label={change.key} term={t('restore.cli.term')} />
          <Row align="baseline" justify="space-between" isWrapping>
            <Text color="textSecondary">
              {change.oldValue} → <Text variant="button">{change.newValue}</Text>
            </Text>
            {change.bank !== null && (
              <Text variant="caption" color="textSecondary">
                {t('backups.bank', { bank: change.bank + 1 })}
              </Text>
            )}
          </Row>
        </DividedRow>
      ))}
      {commands.length > 0 && (
        <DividedRow>
          <Text variant="label">{t('restore.cli.commands')}</Text>
          <Text color="textSecondary">{commands.join('\n')}</Text>
        </DividedRow>
      )}
    </>
  );
}
