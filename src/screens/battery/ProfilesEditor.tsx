import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { SettingAnchor } from '../../components/settings/SettingAnchor';
import type { GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { usePageEdits } from '../../components/settings/usePageEdits';
import { useSetting } from '../../components/settings/useSetting';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { parseTableKey } from '../../domain/settings/pages/keyPattern';
import type { SettingKey } from '../../domain/settings/settingValues';

const PROFILE_KEY = 'bat_profile';

function getProfileIndex(key: SettingKey = ''): number | undefined {
  const rowId = parseTableKey(key)?.rowId;
  return rowId === undefined ? undefined : Number(rowId);
}

/** Shows one battery profile at a time. Looking at a profile does not select it. */
export function ProfilesEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const { isReadOnly } = useSettingsEditor();
  const profile = useSetting(PROFILE_KEY);
  const keys = group.rows.map(({ key }) => key);
  const editedIndexes = usePageEdits(keys, (edits) => edits.map(({ key }) => getProfileIndex(key)));
  const [chosenIndex, setChosenIndex] = useState(
    getProfileIndex(keys.find((key) => key === targetKey)),
  );
  if (!profile) return null;

  const activeIndex = Number(profile.value);
  const shownIndex = chosenIndex ?? activeIndex;

  function createSegment(index: number): Segment<number> {
    const number = index + 1;
    return {
      value: index,
      label: editedIndexes.includes(index) && index !== shownIndex ? `${number}•` : String(number),
      accessibilityLabel: t(`battery.profiles.${index === activeIndex ? 'activeName' : 'name'}`, {
        number,
      }),
      trailingIcon: index === activeIndex ? 'check' : undefined,
    };
  }

  return (
    <>
      <SettingAnchor settingKeys={[PROFILE_KEY]}>
        <SegmentedControl
          label={t('battery.profiles.label')}
          options={range(profile.def.max + 1).map(createSegment)}
          value={shownIndex}
          onChange={setChosenIndex}
        />
      </SettingAnchor>
      {keys
        .filter((key) => getProfileIndex(key) === shownIndex)
        .map((key) => (
          <SettingRow key={key} settingKey={key} />
        ))}
      {!isReadOnly && shownIndex !== activeIndex && (
        <Button
          variant="secondary"
          icon="check"
          label={t('battery.profiles.use', { number: shownIndex + 1 })}
          isDisabled={profile.isLocked}
          onPress={() => profile.setValue(shownIndex)}
        />
      )}
    </>
  );
}
