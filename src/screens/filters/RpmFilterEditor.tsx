import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { DescribedSelectCard } from '../../components/settings/DescribedSelectCard';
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
import type { SettingValue } from '../../domain/settings/settingValues';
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
  const { editValues } = useSettingsEditor();
  if (!setting) return null;
  const overwritesNotches = setting.savedValue === CUSTOM_PRESET && setting.value !== CUSTOM_PRESET;

  function selectPreset(preset: SettingValue) {
    // Under a preset the firmware discards written notches, so their edits could never verify.
    const revertedNotches = preset === CUSTOM_PRESET ? {} : pick(savedValues, NOTCH_KEYS);
    editValues({ ...revertedNotches, [PRESET_KEY]: preset });
  }

  return (
    <DescribedSelectCard
      setting={{ ...setting, setValue: selectPreset }}
      descriptions={t('filters.presets', { returnObjects: true })}
    >
      {overwritesNotches && (
        <Text role="alert" variant="captionStrong" color="warning">
          {t('filters.overwriteWarning')}
        </Text>
      )}
    </DescribedSelectCard>
  );
}
