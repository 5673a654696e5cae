import { pick, sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../../components/ChoiceList';
import { SelectField } from '../../components/settings/SelectField';
import type { Setting } from '../../components/settings/useSetting';
import { Text } from '../../components/Text';
import { splitFunctionMask } from '../../domain/radio/portEdits';
import { listSerialFunctions } from '../../domain/settings/identifiers/serialPorts';
import { PORT_PROBLEM_KEYS } from '../../domain/settings/portRules';
import { getOptionText } from '../../i18n/optionText';
import { getPortName } from '../../i18n/rowNames';
import { formatSettingValue } from '../../i18n/settingValueText';
import { findEditRefusal } from '../../state/edits/editRefusal';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';

const NO_FUNCTION = 0;

interface PortFunctionFieldsProps {
  readonly portId: number;
  /** The port's `function_mask`. */
  readonly setting: Setting;
}

/** A port's function, and a second one where the first can share. Refused choices say why. */
export function PortFunctionFields({ portId, setting }: PortFunctionFieldsProps) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const [firstFunction = NO_FUNCTION, secondFunction = NO_FUNCTION] = splitFunctionMask(
    Number(setting.value),
  );
  const functions = [
    { value: NO_FUNCTION, label: t('ports.noFunction') },
    ...listSerialFunctions(openModel.model.apiVersion).map(({ bit, name }) => ({
      value: 2 ** bit,
      label: getOptionText('portFunction', name),
    })),
  ];

  /** Lists the functions that can be added to `baseMask`, the refused ones last. */
  function listOptions(baseMask: number): Choice<number>[] {
    const options = functions
      .filter(({ value }) => (value & baseMask) === 0)
      .map((option): Choice<number> => {
        const refusal = findEditRefusal(openModel, { [setting.def.key]: baseMask | option.value });
        if (!refusal) return option;
        return { ...option, icon: 'lock', description: t(`ports.refusals.${refusal}`) };
      });
    return sortBy(options, [(option) => Number(option.description !== undefined)]);
  }

  // The refusals depend on the edits of the other ports, so those must cause a render.
  useEditedValues((values) => pick(values, PORT_PROBLEM_KEYS));
  const firstOptions = listOptions(NO_FUNCTION);
  const secondOptions = listOptions(firstFunction).filter(
    ({ value, description }) => description === undefined || value === secondFunction,
  );
  const canShare =
    firstFunction !== NO_FUNCTION && secondOptions.some(({ value }) => value !== NO_FUNCTION);
  const isFixed = firstOptions.every(
    ({ value, description }) => value === firstFunction || description !== undefined,
  );

  return (
    <>
      {isFixed ? (
        <Text variant="button">
          {functions.find(({ value }) => value === firstFunction)?.label}
        </Text>
      ) : (
        <SelectField
          isLabelHidden
          label={t('ports.function', { port: getPortName(portId) })}
          options={firstOptions}
          value={firstFunction}
          oldValueText={setting.edit && formatSettingValue(setting.def, setting.savedValue)}
          placeholder={setting.valueText}
          isDisabled={setting.isLocked}
          onChange={(value) => value !== firstFunction && setting.setValue(value)}
        />
      )}
      {(canShare || secondFunction !== NO_FUNCTION) && (
        <SelectField
          label={t('ports.sharedWith', { port: getPortName(portId) })}
          options={secondOptions}
          value={secondFunction}
          placeholder={setting.valueText}
          isDisabled={setting.isLocked}
          onChange={(value) => setting.setValue(firstFunction | value)}
        />
      )}
    </>
  );
}
