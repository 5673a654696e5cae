import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { resetWizard } from '../../state/wizard/wizardActions';
import { useWizard } from './useWizard';

interface ResetDialogProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
}

export function ResetDialog({ isVisible, onClose }: ResetDialogProps) {
  const { t } = useTranslation();
  const { startAction } = useWizard();

  function confirmReset() {
    onClose();
    startAction(resetWizard);
  }

  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      title={t('wizard.reset.title')}
      message={t('wizard.reset.message')}
      confirmLabel={t('wizard.reset.open')}
      cancelLabel={t('wizard.reset.cancel')}
      onConfirm={confirmReset}
      onCancel={onClose}
    />
  );
}
