import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardTypeOptions } from 'react-native';
import { describeError } from '../i18n/describeError';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Stack';
import { TextField } from './TextField';

interface PromptFormProps {
  readonly label: string;
  readonly initialValue: string;
  readonly hint?: string;
  readonly suffix?: string;
  readonly maxLength?: number;
  readonly keyboardType?: KeyboardTypeOptions;
  readonly submitLabel?: string;
  /** Accepts empty input. */
  readonly isOptional?: boolean;
  /** Wraps long text. The return key still submits. */
  readonly isMultiline?: boolean;
  /** Returns the error text for the trimmed input, or null. */
  readonly validate?: (text: string) => string | null;
  /** Receives the trimmed input. A thrown error is shown beside the field, which keeps its text. */
  readonly onSubmit: (text: string) => void | Promise<void>;
  readonly onCancel: () => void;
}

interface PromptDialogProps extends PromptFormProps {
  readonly isVisible: boolean;
  readonly title: string;
}

export function PromptDialog({ isVisible, title, ...formProps }: PromptDialogProps) {
  if (!isVisible) return null;
  return (
    <Dialog title={title} isBackdropDismissable={false} onDismiss={formProps.onCancel}>
      <PromptForm {...formProps} />
    </Dialog>
  );
}

function PromptForm({
  initialValue,
  submitLabel,
  isOptional = false,
  isMultiline = false,
  validate,
  onSubmit,
  onCancel,
  ...fieldProps
}: PromptFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [errorText, setErrorText] = useState<string | null>(null);

  function changeText(nextText: string) {
    setText(nextText);
    setErrorText(null);
  }

  async function submitText() {
    const trimmedText = text.trim();
    const isMissing = trimmedText === '' && !isOptional;
    const validationError = isMissing ? t('controls.required') : validate?.(trimmedText);
    if (validationError) {
      setErrorText(validationError);
      return;
    }
    try {
      await onSubmit(trimmedText);
    } catch (error) {
      setErrorText(describeError(error));
    }
  }

  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus={!isMultiline}
        multiline={isMultiline}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={text}
        error={errorText}
        onChangeText={changeText}
        onSubmitEditing={() => void submitText()}
        {...fieldProps}
      />
      <Row isWrapping>
        <Button isFlexible variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button
          isFlexible
          label={submitLabel ?? t('common.save')}
          onPress={() => void submitText()}
        />
      </Row>
    </>
  );
}
