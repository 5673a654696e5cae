import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ChoiceList, type Choice } from '../../components/ChoiceList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getKeyboardType } from '../../components/settings/NumberDialog';
import { SelectField } from '../../components/settings/SelectField';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { getSettingDef } from '../../domain/settings/catalog';
import { CONFIRMED, parseAnswer, type Field } from '../../domain/wizard/field';
import { toOptionValue, type WizardContext } from '../../domain/wizard/wizardContext';
import { i18n } from '../../i18n/i18n';
import { getPortName } from '../../i18n/rowNames';
import { getOptionLabel } from '../../i18n/settingValueText';

interface ControlProps {
  readonly label: string;
  readonly value: string;
  readonly isDisabled: boolean;
  readonly onChange: (value: string) => void;
}

interface FieldControlProps extends Omit<ControlProps, 'label'> {
  readonly field: Field;
  readonly context: WizardContext;
}

type TypedField = Extract<Field, { kind: 'text' | 'number' }>;

export function FieldControl({ field, context, ...props }: FieldControlProps) {
  const { t } = useTranslation();
  const label = t(`wizard.fields.labels.${field.id}`, { bankNumber: (field.bank ?? 0) + 1 });
  const controlProps = { ...props, label };

  switch (field.kind) {
    case 'confirmation':
      return (
        <CheckboxRow
          title={label}
          isChecked={props.value === CONFIRMED}
          isDisabled={props.isDisabled}
          onChange={(isChecked) => props.onChange(isChecked ? CONFIRMED : '')}
        />
      );
    case 'text':
    case 'number':
      return <TypedControl {...controlProps} field={field} />;
    case 'choice': {
      const options = field.options.map((value) => ({
        value,
        label: t(`wizard.fields.choices.${value}.label`),
        description: t(`wizard.fields.choices.${value}.hint`),
      }));
      return <ChoiceList<string> {...controlProps} options={options} />;
    }
    case 'segments': {
      const options = field.options.map((value) => {
        const optionLabel = t(`wizard.fields.segments.${value}`);
        return { value, label: optionLabel, accessibilityLabel: `${label}: ${optionLabel}` };
      });
      return (
        <Stack gap="xs">
          <Text aria-hidden variant="captionStrong" color="textSecondary">
            {label}
          </Text>
          <SegmentedControl<string> {...controlProps} options={options} maxColumnCount={3} />
        </Stack>
      );
    }
    case 'setting': {
      const def = getSettingDef(context.apiVersion, field.key);
      const options = field.options.map((value) => ({
        value,
        label: getOptionLabel(def, toOptionValue(context, field.key, value)),
      }));
      return <PickerControl {...controlProps} options={options} />;
    }
    case 'port': {
      const options = field.options.map((value) => ({ value, label: getPortName(Number(value)) }));
      return <PickerControl {...controlProps} options={options} />;
    }
  }
}

function describeRule(field: TypedField): string {
  if (field.kind === 'text')
    return i18n.t('wizard.fields.plainText', { maxLength: field.maxLength });
  const { min, max, decimalCount } = field;
  return i18n.t(`wizard.fields.${decimalCount > 0 ? 'decimalNumber' : 'wholeNumber'}`, {
    min,
    max,
  });
}

function TypedControl({ field, ...props }: ControlProps & { readonly field: TypedField }) {
  const { t } = useTranslation();
  const { label, value, isDisabled, onChange } = props;
  const rule = value !== '' && parseAnswer(field, value) === null ? describeRule(field) : null;
  // The first digits of a valid number are below the minimum, which is no error yet.
  const isIncomplete = field.kind === 'number' && /^\d+$/.test(value) && Number(value) < field.min;
  const example =
    field.kind === 'number' && field.example
      ? t('wizard.fields.example', { example: field.example, unit: field.unit })
      : undefined;

  return (
    <TextField
      {...(field.kind === 'number' && { suffix: field.unit, keyboardType: getKeyboardType(field) })}
      label={label}
      hint={rule ?? example}
      error={isIncomplete ? null : rule}
      autoCorrect={false}
      returnKeyType="done"
      editable={!isDisabled}
      value={value}
      onChangeText={onChange}
    />
  );
}

function PickerControl(props: ControlProps & { readonly options: readonly Choice<string>[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SelectField {...props} placeholder={t('wizard.fields.choose')} />
    </Card>
  );
}
