import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SwitchChoice } from '../../domain/radio/channelRange';
import { Button } from '../Button';
import { useSettingsEditor } from '../settings/useSettingsEditor';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import type { RangeBand } from './RangeBar';
import { SwitchFinder } from './SwitchFinder';

interface SwitchFormProps {
  readonly prompt: string;
  readonly initialValue?: SwitchChoice;
  /** Replaces the choice of a position, where the whole channel is used. */
  readonly bands?: readonly RangeBand[];
  /** Shown above the confirm button. */
  readonly children?: ReactNode;
  readonly onConfirm: (choice: SwitchChoice) => void;
  /** Also called after a confirmation. */
  readonly onClose: () => void;
}

interface SwitchSheetProps extends SwitchFormProps {
  readonly isVisible: boolean;
  readonly title: string;
}

export function SwitchSheet({ isVisible, title, ...formProps }: SwitchSheetProps) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={formProps.onClose}>
      <SwitchForm {...formProps} />
    </Sheet>
  );
}

function SwitchForm({
  prompt,
  initialValue,
  bands,
  children,
  onConfirm,
  onClose,
}: SwitchFormProps) {
  const { t } = useTranslation();
  const { isLocked } = useSettingsEditor();
  const [choice, setChoice] = useState(initialValue ?? null);

  function confirmChoice() {
    onClose();
    if (choice) onConfirm(choice);
  }

  return (
    <>
      <Text>{prompt}</Text>
      <SwitchFinder value={choice} bands={bands} onChange={setChoice} />
      {children}
      <Button
        label={t('radio.finder.confirm')}
        trailingIcon={isLocked ? 'lock' : 'check'}
        isDisabled={!choice || isLocked}
        onPress={confirmChoice}
      />
    </>
  );
}
