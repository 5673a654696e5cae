import { formatSettingValue, getOptionLabel } from '../../i18n/settingValueText';
import { SelectField } from './SelectField';
import type { Setting } from './useSetting';

interface SettingSelectProps {
  readonly setting: Setting;
  readonly isLabelHidden?: boolean;
  readonly isDisabled?: boolean;
  /** By the firmware's name of each option. */
  readonly optionDescriptions?: Partial<Record<string, string>>;
}

/** Chooses among the options of an enum setting. */
export function SettingSelect({
  setting,
  isLabelHidden,
  isDisabled = false,
  optionDescriptions = {},
}: SettingSelectProps) {
  const { def, savedDef, text, edit } = setting;
  const options = def.options.map(({ value, name }) => ({
    value,
    label: getOptionLabel(def, value),
    description: optionDescriptions[name],
  }));

  return (
    <SelectField
      label={text.label}
      isLabelHidden={isLabelHidden}
      description={text.term}
      options={options}
      value={Number(setting.value)}
      placeholder={setting.valueText}
      oldValueText={edit && formatSettingValue(savedDef, setting.savedValue)}
      isDisabled={setting.isLocked || isDisabled}
      onChange={setting.setValue}
    />
  );
}
