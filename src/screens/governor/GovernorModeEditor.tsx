import { useTranslation } from 'react-i18next';
import { SettingCard } from '../../components/settings/SettingCard';
import type { GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingRow } from '../../components/settings/SettingRow';
import { SettingSelect } from '../../components/settings/SettingSelect';
import { useSetting } from '../../components/settings/useSetting';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Text } from '../../components/Text';
import { getOptionName } from '../../domain/settings/valueConversion';

const MODE_KEY = 'gov_mode';

export function GovernorModeEditor({ group }: GroupEditorProps) {
  return group.rows.map(({ key }) =>
    key === MODE_KEY ? <ModeCard key={key} /> : <SettingRow key={key} settingKey={key} />,
  );
}

/** The modes of the model's firmware version, each with what it does. */
function ModeCard() {
  const { t } = useTranslation();
  const setting = useSetting(MODE_KEY);
  const { isReadOnly } = useSettingsEditor();
  if (!setting) return null;

  const descriptions: Partial<Record<string, string>> = t('governor.modes', {
    returnObjects: true,
  });

  return (
    <SettingCard setting={setting}>
      {isReadOnly ? (
        <Text variant="button">{setting.valueText}</Text>
      ) : (
        <SettingSelect isLabelHidden setting={setting} optionDescriptions={descriptions} />
      )}
      <Text variant="caption" color="textSecondary">
        {descriptions[getOptionName(setting.def, setting.value) ?? '']}
      </Text>
    </SettingCard>
  );
}
