import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SwitchChoice } from '../../domain/radio/channelRange';
import { Button } from '../Button';
import { useSettingsEditor } from '../settings/useSettingsEditor';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ChannelUseWarning } from './ChannelUseWarning';
import type { RangeBand } from './RangeBar';
import { SwitchFinder } from './SwitchFinder';

interface SwitchSheetProps {
  readonly title: string;
  readonly prompt: string;
  readonly initialValue?: SwitchChoice;
  /** Replaces the choice of a position, where the whole channel is used. */
  readonly bands?: readonly RangeBand[];
  /** Shown below the finder. */
  readonly children?: ReactNode;
  readonly onConfirm: (choice: SwitchChoice) => void;
  /** Also called after a confirmation. */
  readonly onClose: () => void;
}

/** Open while it is mounted, so that each opening starts from `initialValue`. */
export function SwitchSheet({
  title,
  prompt,
  initialValue,
  bands,
  children,
  onConfirm,
  onClose,
}: SwitchSheetProps) {
  const { t } = useTranslation();
  const { isLocked } = useSettingsEditor();
  const [choice, setChoice] = useState(initialValue ?? null);

  function confirmChoice() {
    onClose();
    if (choice) onConfirm(choice);
  }

  return (
    <Sheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button
          isFlexible
          label={t('radio.finder.confirm')}
          trailingIcon={isLocked ? 'lock' : 'check'}
          isDisabled={!choice || isLocked}
          onPress={confirmChoice}
        />
      }
    >
      <Text>{prompt}</Text>
      <SwitchFinder value={choice} bands={bands} onChange={setChoice} />
      {choice && choice.auxChannel !== initialValue?.auxChannel && (
        <ChannelUseWarning auxChannel={choice.auxChannel} />
      )}
      {children}
    </Sheet>
  );
}
