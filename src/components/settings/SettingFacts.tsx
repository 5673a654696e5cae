import { useTranslation } from 'react-i18next';
import { getUnitKey } from '../../domain/settings/resolveSettingDef';
import type { SettingDef } from '../../domain/settings/settingDef';
import { formatSettingNumber, formatSettingValue } from '../../i18n/settingValueText';
import { Card } from '../Card';
import { Row } from '../Stack';
import { Text } from '../Text';

/** The limits, the default and the firmware's name of a setting, for its help sheet. */
export function SettingFacts({ def }: { readonly def: SettingDef }) {
  const { t } = useTranslation();
  // If another setting decides the unit, `defaultValue` holds only for that setting's default.
  const hasFixedDefault = getUnitKey(def.key) === undefined;
  return (
    <Card>
      {def.type === 'number' && (
        <Fact
          name={t('settingsPage.help.range')}
          value={t('settingsPage.entry.range', {
            min: formatSettingNumber(def, def.min),
            max: formatSettingValue(def, def.max),
          })}
        />
      )}
      {hasFixedDefault && (
        <Fact
          name={t('settingsPage.help.default')}
          value={formatSettingValue(def, def.defaultValue)}
        />
      )}
      <Fact name={t('settingsPage.help.cliName')} value={def.key} />
      {def.needsRestart && <Text color="textSecondary">{t('settingsPage.row.needsRestart')}</Text>}
    </Card>
  );
}

function Fact({ name, value }: { readonly name: string; readonly value: string }) {
  return (
    <Row isWrapping justify="space-between">
      <Text color="textSecondary">{name}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </Row>
  );
}
