import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { resetWizard } from '../../state/wizard/wizardActions';
import { useWizard } from './useWizard';

export function ResetButton() {
  const { t } = useTranslation();
  const { startAction, isDisabled } = useWizard();
  const [isAsking, setIsAsking] = useState(false);

  function confirmReset() {
    setIsAsking(false);
    startAction(resetWizard);
  }

  return (
    <>
      <IconButton
        icon="restart"
        label={t('wizard.reset.open')}
        color="textSecondary"
        isDisabled={isDisabled}
        onPress={() => setIsAsking(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isAsking}
        title={t('wizard.reset.title')}
        message={t('wizard.reset.message')}
        confirmLabel={t('wizard.reset.open')}
        cancelLabel={t('wizard.reset.cancel')}
        onConfirm={confirmReset}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
