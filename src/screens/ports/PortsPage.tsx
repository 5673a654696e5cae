import { useTranslation } from 'react-i18next';
import { SettingGroups, type GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { Text } from '../../components/Text';
import { getPortKey, PORT_RULE_ADDRESSES } from '../../domain/radio/portEdits';
import { SERIAL_PORT_IDS } from '../../domain/settings/identifiers/serialPorts';
import type { SettingsPageParameters } from '../../navigation/routes';
import { PortCard } from './PortCard';

const EDITORS = { ports: PortsEditor };

export function PortsPage(parameters: SettingsPageParameters) {
  return (
    <SettingsPage {...parameters} extraAddresses={PORT_RULE_ADDRESSES}>
      <SettingGroups editors={EDITORS} />
    </SettingsPage>
  );
}

function PortsEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const portIds = SERIAL_PORT_IDS.filter((portId) =>
    group.rows.some(({ key }) => key === getPortKey(portId, 'function_mask')),
  );
  return (
    <>
      <Text color="textSecondary">{t('ports.description')}</Text>
      {portIds.map((portId) => (
        <PortCard key={portId} portId={portId} />
      ))}
    </>
  );
}
