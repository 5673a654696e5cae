import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingCard } from '../../components/settings/SettingCard';
import type { GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSetting } from '../../components/settings/useSetting';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Text } from '../../components/Text';
import {
  CUSTOM_PRESET,
  getNotchKeys,
  NOTCH_AXES,
  NOTCH_INDEXES,
  PRESET_KEY,
} from '../../domain/filters/rpmNotches';
import { getOptionName } from '../../domain/settings/valueConversion';
import { getOptionLabel } from '../../i18n/settingValueText';
import { useSavedValues } from '../../state/edits/edits';

const NOTCH_KEYS = NOTCH_AXES.flatMap((axis) =>
  NOTCH_INDEXES.flatMap((index) => Object.values(getNotchKeys(axis, index))),
);

export function RpmFilterEditor({ group }: GroupEditorProps) {
  return group.rows.map(({ key }) =>
    key === PRESET_KEY ? <PresetCard key={key} /> : <SettingRow key={key} settingKey={key} />,
  );
}

function PresetCard() {
  const { t } = useTranslation();
  const setting = useSetting(PRESET_KEY);
  const savedValues = useSavedValues();
  const { editValues, isReadOnly } = useSettingsEditor();
  if (!setting) return null;

  const { def, value, savedValue } = setting;
  const descriptions: Partial<Record<string, string>> = t('filters.presets', {
    returnObjects: true,
  });
  const overwritesNotches = savedValue === CUSTOM_PRESET && value !== CUSTOM_PRESET;

  function selectPreset(preset: number) {
    // Under a preset the firmware discards written notches, so their edits could never verify.
    const revertedNotches = preset === CUSTOM_PRESET ? {} : pick(savedValues, NOTCH_KEYS);
    editValues({ ...revertedNotches, [PRESET_KEY]: preset });
  }

  return (
    <SettingCard setting={setting}>
      {isReadOnly ? (
        <Text variant="button">{setting.valueText}</Text>
      ) : (
        <SegmentedControl
          isOnCard
          label={setting.text.label}
          options={def.options.map((option) => ({
            value: option.value,
            label: getOptionLabel(def, option.value),
          }))}
          value={Number(value)}
          isDisabled={setting.isLocked}
          onChange={selectPreset}
        />
      )}
      {setting.edit && (
        <Text color="textSecondary">
          {getOptionLabel(def, Number(savedValue))} →{' '}
          <Text variant="button">{setting.valueText}</Text>
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {descriptions[getOptionName(def, value) ?? '']}
        {!isReadOnly && !overwritesNotches && ` ${t('filters.overwriteNote')}`}
      </Text>
      {overwritesNotches && (
        <Text role="alert" variant="captionStrong" color="warning">
          {t('filters.overwriteWarning')}
        </Text>
      )}
    </SettingCard>
  );
}
