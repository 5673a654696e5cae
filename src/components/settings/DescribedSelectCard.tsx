import type { ReactNode } from 'react';
import { getOptionName } from '../../domain/settings/valueConversion';
import { Text } from '../Text';
import { SettingCard } from './SettingCard';
import { SettingSelect } from './SettingSelect';
import type { Setting } from './useSetting';
import { useSettingsEditor } from './useSettingsEditor';

interface DescribedSelectCardProps {
  readonly setting: Setting;
  /** By the firmware's name of each option. */
  readonly descriptions: Partial<Record<string, string>>;
  readonly children?: ReactNode;
}

/** The row of an enum setting that says what each option does. */
export function DescribedSelectCard({ setting, descriptions, children }: DescribedSelectCardProps) {
  const { isReadOnly } = useSettingsEditor();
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
      {children}
    </SettingCard>
  );
}
