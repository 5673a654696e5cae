import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../components/settings/PickerSheet';
import { SelectButton } from '../../components/settings/SelectButton';
import { SettingCard } from '../../components/settings/SettingCard';
import type { GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSetting } from '../../components/settings/useSetting';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Text } from '../../components/Text';
import { formatSettingValue, getOptionLabel } from '../../i18n/settingValueText';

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
  const [isPicking, setIsPicking] = useState(false);
  if (!setting) return null;

  const { def, text, isLocked } = setting;
  const descriptions: Partial<Record<string, string>> = t('governor.modes', {
    returnObjects: true,
  });
  const options = def.options.map(({ value, name }) => ({
    value,
    label: getOptionLabel(def, value),
    description: descriptions[name],
  }));

  return (
    <SettingCard setting={setting}>
      {isReadOnly ? (
        <Text variant="button">{setting.valueText}</Text>
      ) : (
        <SelectButton
          label={text.label}
          valueText={setting.valueText}
          oldValueText={setting.edit && formatSettingValue(def, setting.savedValue)}
          isDisabled={isLocked}
          onPress={() => setIsPicking(true)}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {options.find(({ value }) => value === setting.value)?.description}
      </Text>
      <PickerSheet
        isVisible={isPicking && !isLocked}
        title={text.label}
        subtitle={text.term}
        options={options}
        value={Number(setting.value)}
        onChange={setting.setValue}
        onClose={() => setIsPicking(false)}
      />
    </SettingCard>
  );
}
