import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowLayout } from '../../domain/settings/pages/groupLayout';
import { findSettingLocation } from '../../domain/settings/pages/settingLocation';
import type { SettingKey } from '../../domain/settings/settingValues';
import { clampValue } from '../../domain/settings/valueConversion';
import { formatSettingValue } from '../../i18n/settingValueText';
import { isEditable } from '../../state/openModel';
import { useOpenModel } from '../../state/useWorkspace';
import { PromptDialog } from '../PromptDialog';
import { Switch } from '../Switch';
import { Text } from '../Text';
import { NumberRow } from './NumberRow';
import { SelectButton } from './SelectButton';
import { SettingCard } from './SettingCard';
import { SettingSelect } from './SettingSelect';
import { useSetting, type Setting } from './useSetting';
import { ValueReadout } from './ValueReadout';

interface SettingRowProps {
  readonly settingKey: SettingKey;
  /** Needed for a per-bank setting outside a settings page, or in a sheet. */
  readonly bank?: number;
  /** In wire units. Defaults to the range in the page layout. */
  readonly sliderRange?: RowLayout['sliderRange'];
}

interface RowProps {
  readonly setting: Setting;
}

/** The control for any one setting. Renders nothing if the controller lacks the setting. */
export const SettingRow = memo(function SettingRow({
  settingKey,
  bank,
  sliderRange = findSettingLocation(settingKey)?.row.sliderRange,
}: SettingRowProps) {
  const setting = useSetting(settingKey, bank);
  const isReadOnly = !isEditable(useOpenModel());
  if (!setting) return null;
  if (isReadOnly) return <ReadOnlyRow setting={setting} />;

  switch (setting.def.type) {
    case 'number': {
      // A slider keeps its widened range, which other units make meaningless.
      const { scale, unit } = setting.def;
      return <NumberRow key={`${scale} ${unit}`} setting={setting} sliderRange={sliderRange} />;
    }
    case 'enum':
      return (
        <SettingCard setting={setting}>
          <SettingSelect isLabelHidden setting={setting} />
        </SettingCard>
      );
    case 'bool':
      return <BoolRow setting={setting} />;
    case 'text':
      return <TextRow setting={setting} />;
  }
});

function getOldValueText({ edit, savedDef, savedValue }: Setting): string | undefined {
  return edit && formatSettingValue(savedDef, savedValue);
}

function ReadOnlyRow({ setting }: RowProps) {
  const { def, text, valueText } = setting;
  if (def.type === 'enum' || def.type === 'text') {
    return (
      <SettingCard setting={setting}>
        <Text variant="button">{valueText}</Text>
      </SettingCard>
    );
  }
  const readout = <ValueReadout label={text.label} valueText={valueText} />;
  return <SettingCard setting={setting} accessory={readout} />;
}

function BoolRow({ setting }: RowProps) {
  const oldValueText = getOldValueText(setting);
  const toggle = (
    <Switch
      label={setting.text.label}
      isOn={setting.value !== 0}
      isDisabled={setting.isLocked}
      onChange={(isOn) => setting.setValue(isOn ? 1 : 0)}
    />
  );
  return (
    <SettingCard setting={setting} accessory={toggle}>
      {oldValueText !== undefined && (
        <Text color="textSecondary">
          {oldValueText} → <Text variant="button">{setting.valueText}</Text>
        </Text>
      )}
    </SettingCard>
  );
}

function TextRow({ setting }: RowProps) {
  const { t } = useTranslation();
  const { def, text, isLocked } = setting;
  const [isTyping, setIsTyping] = useState(false);

  function validateText(value: string) {
    const isValid = clampValue(def, value) === value;
    return isValid ? null : t('settingsPage.entry.invalidText', { maxLength: def.max });
  }

  function submitText(value: string) {
    setIsTyping(false);
    setting.setValue(value);
  }

  return (
    <SettingCard setting={setting}>
      <SelectButton
        icon="pencil-outline"
        label={t('settingsPage.row.edit', { label: text.label })}
        valueText={setting.valueText}
        oldValueText={getOldValueText(setting)}
        isDisabled={isLocked}
        onPress={() => setIsTyping(true)}
      />
      <PromptDialog
        isVisible={isTyping && !isLocked}
        title={text.label}
        label={t('settingsPage.entry.value')}
        initialValue={String(setting.value)}
        maxLength={def.max}
        submitLabel={t('settingsPage.entry.submit')}
        validate={validateText}
        onSubmit={submitText}
        onCancel={() => setIsTyping(false)}
      />
    </SettingCard>
  );
}
