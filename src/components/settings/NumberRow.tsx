import { clamp } from 'es-toolkit';
import { useState } from 'react';
import type { RowLayout } from '../../domain/settings/pages/groupLayout';
import { findSettingLocation } from '../../domain/settings/pages/settingLocation';
import type { SettingDef } from '../../domain/settings/settingDef';
import { toDisplayValue, toWireValue } from '../../domain/settings/valueConversion';
import {
  findValueName,
  formatSettingNumber,
  formatSettingValue,
} from '../../i18n/settingValueText';
import { sizes } from '../../theme/tokens';
import { Row } from '../Stack';
import { NumberDialog } from './NumberDialog';
import { SettingCard } from './SettingCard';
import { Stepper } from './Stepper';
import type { Setting } from './useSetting';
import { ValueReadout } from './ValueReadout';
import { ValueSlider } from './ValueSlider';

interface NumberRowProps {
  readonly setting: Setting;
  readonly sliderRange: RowLayout['sliderRange'];
}

function getNumberField(def: SettingDef) {
  const limits = [toDisplayValue(def, def.min), toDisplayValue(def, def.max)];
  const { decimalCount, unit } = def;
  return { min: Math.min(...limits), max: Math.max(...limits), decimalCount, unit };
}

/** A stepper and typed entry, with a slider if the setting has words for its two ends. */
export function NumberRow({ setting, sliderRange }: NumberRowProps) {
  const { def, savedDef, text, valueText, edit, isLocked, setValue } = setting;
  const [isTyping, setIsTyping] = useState(false);
  const value = Number(setting.value);
  const savedValue = Number(setting.savedValue);
  const hasSameUnits = savedDef.scale === def.scale && savedDef.unit === def.unit;
  const isUnitOmitted =
    hasSameUnits && [value, savedValue].every((number) => !findValueName(def, number));
  const formatOldValue = isUnitOmitted ? formatSettingNumber : formatSettingValue;
  // An interrupted save leaves an edit whose value the controller already holds.
  const isValueChanged = value !== savedValue || !hasSameUnits;
  const [sliderMin, sliderMax] = sliderRange ?? [def.min, def.max];
  const hasSlider = text.lowEnd !== undefined;
  const step = findSettingLocation(def.key)?.row.stepperStep ?? def.step;
  const controlProps = { label: text.label, value, step, isDisabled: isLocked };

  function submitDisplayValue(displayValue: number) {
    setIsTyping(false);
    setValue(toWireValue(def, displayValue));
  }

  const readout = (
    <ValueReadout
      label={text.label}
      valueText={valueText}
      isInHeading={hasSlider}
      oldValueText={edit && isValueChanged ? formatOldValue(savedDef, savedValue) : undefined}
      onPress={isLocked ? undefined : () => setIsTyping(true)}
    />
  );

  return (
    <SettingCard setting={setting} trailing={hasSlider && readout}>
      <Stepper {...controlProps} min={def.min} max={def.max} onValueChange={setValue}>
        {hasSlider ? (
          <ValueSlider
            {...controlProps}
            valueText={valueText}
            savedValue={hasSameUnits ? savedValue : undefined}
            range={{
              min: clamp(sliderMin, def.min, def.max),
              max: clamp(sliderMax, def.min, def.max),
            }}
            lowEnd={text.lowEnd}
            highEnd={text.highEnd}
            onValueChange={setValue}
          />
        ) : (
          <Row justify="center" style={{ minHeight: sizes.touchTarget }}>
            {readout}
          </Row>
        )}
      </Stepper>
      <NumberDialog
        isVisible={isTyping && !isLocked}
        title={text.label}
        field={getNumberField(def)}
        value={toDisplayValue(def, value)}
        onSubmit={submitDisplayValue}
        onCancel={() => setIsTyping(false)}
      />
    </SettingCard>
  );
}
