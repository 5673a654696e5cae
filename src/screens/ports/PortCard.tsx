import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Dot } from '../../components/Dot';
import { SettingAnchor } from '../../components/settings/SettingAnchor';
import { SettingSelect } from '../../components/settings/SettingSelect';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { usePageEdits } from '../../components/settings/usePageEdits';
import { useSetting } from '../../components/settings/useSetting';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { BAUD_COLUMNS, getPortKey, listBaudColumns } from '../../domain/radio/portEdits';
import { USB_PORT_ID } from '../../domain/settings/identifiers/serialPorts';
import { listLinkPortIds } from '../../domain/settings/portRules';
import { getPortName } from '../../i18n/rowNames';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel, useSessionState } from '../../state/useWorkspace';
import { PortFunctionFields } from './PortFunctionFields';

export function PortCard({ portId }: { readonly portId: number }) {
  const { t } = useTranslation();
  const { model } = useOpenModel();
  const { isReadOnly } = useSettingsEditor();
  const linkType = useSessionState((state) => state?.device.linkType ?? null);
  const { targetKey } = useSettingsPage();
  const savedValues = useSavedValues();
  const settingKeys = ['function_mask', ...BAUD_COLUMNS].map((column) =>
    getPortKey(portId, column),
  );
  const isModified = usePageEdits(settingKeys, (edits) => edits.length > 0);
  const setting = useSetting(getPortKey(portId, 'function_mask'));
  if (!setting) return null;

  const linkPortIds = linkType ? listLinkPortIds(savedValues, linkType) : [];
  const isLinkPort = linkPortIds.includes(portId);
  // USB ignores its speeds. Search can still ask for any of them.
  const usedColumns =
    portId === USB_PORT_ID ? [] : listBaudColumns(Number(setting.value), model.apiVersion);
  const baudColumns = BAUD_COLUMNS.filter(
    (column) => usedColumns.includes(column) || getPortKey(portId, column) === targetKey,
  );
  const linkCertainty = linkPortIds.length === 1 ? 'certain' : 'possible';

  return (
    <SettingAnchor settingKeys={settingKeys}>
      <Card>
        <Row justify="space-between" isWrapping>
          <Row>
            {isModified && <Dot label={t('settingsPage.row.modified')} />}
            <Text variant="label">{getPortName(portId)}</Text>
          </Row>
          {isLinkPort && (
            <Chip isOnCard icon="lock" color="success" label={t(`ports.link.${linkCertainty}`)} />
          )}
        </Row>
        {isLinkPort || isReadOnly ? (
          <Text variant="button">{setting.valueText}</Text>
        ) : (
          <PortFunctionFields portId={portId} setting={setting} />
        )}
        {baudColumns.map((column) => (
          <BaudField
            key={column}
            portId={portId}
            column={column}
            isFixed={isLinkPort && column === 'msp_baud'}
          />
        ))}
        {isLinkPort && (
          <Text variant="caption" color="textSecondary">
            {t('ports.refusals.linkPort')}
          </Text>
        )}
      </Card>
    </SettingAnchor>
  );
}

interface BaudFieldProps {
  readonly portId: number;
  readonly column: (typeof BAUD_COLUMNS)[number];
  readonly isFixed: boolean;
}

function BaudField({ portId, column, isFixed }: BaudFieldProps) {
  const setting = useSetting(getPortKey(portId, column));
  if (!setting) return null;
  return <SettingSelect setting={setting} isDisabled={isFixed} />;
}
