import { useTranslation } from 'react-i18next';
import { MAX_MODEL_NAME_LENGTH } from '../domain/model';
import { renameModel } from '../state/phone/savedModels';
import { useAppState } from '../state/useAppState';
import { PromptDialog } from './PromptDialog';

interface RenameModelDialogProps {
  readonly isVisible: boolean;
  readonly modelId: string;
  readonly name: string;
  readonly onClose: () => void;
}

export function RenameModelDialog({ isVisible, modelId, name, onClose }: RenameModelDialogProps) {
  const { t } = useTranslation();
  const app = useAppState();

  async function submitName(newName: string) {
    await renameModel(app, modelId, newName);
    onClose();
  }

  return (
    <PromptDialog
      isVisible={isVisible}
      title={t('front.models.renameTitle')}
      label={t('front.models.nameLabel')}
      hint={t('front.models.nameHint')}
      initialValue={name}
      maxLength={MAX_MODEL_NAME_LENGTH}
      onSubmit={submitName}
      onCancel={onClose}
    />
  );
}
