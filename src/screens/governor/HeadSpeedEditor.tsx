import type { GroupEditorProps } from '../../components/settings/SettingGroups';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { useSavedValue } from '../../state/edits/edits';
import { HEAD_SPEED_KEY } from './HeadSpeedCard';

/** A slider over every helicopter's speeds would overspeed a large rotor with a short drag. */
const SLIDER_SPAN_FRACTION = 0.25;

export function HeadSpeedEditor({ group }: GroupEditorProps) {
  const { bank } = useSettingsPage();
  const savedRpm = Number(useSavedValue({ key: HEAD_SPEED_KEY, bank }));
  const spanRpm = Math.round(savedRpm * SLIDER_SPAN_FRACTION);
  const sliderRange = [savedRpm - spanRpm, savedRpm + spanRpm] as const;

  return group.rows.map(({ key }) => (
    <SettingRow
      key={`${key} ${bank}`}
      settingKey={key}
      sliderRange={key === HEAD_SPEED_KEY && spanRpm > 0 ? sliderRange : undefined}
    />
  ));
}
