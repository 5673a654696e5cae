import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { STEP_IDS, type StepId } from '../../domain/wizard/question';
import { goBackToStep } from '../../state/wizard/wizardActions';
import { ResetDialog } from './ResetDialog';
import { useWizard } from './useWizard';

/** Opens the list of steps, which leads back to the current one's start or to an earlier one. */
export function StepsButton({ stepNumber }: { readonly stepNumber: number }) {
  const { t } = useTranslation();
  const { startAction, isDisabled } = useWizard();
  const [overlay, setOverlay] = useState<'steps' | 'reset' | null>(null);

  function selectStep(stepId: StepId) {
    setOverlay(null);
    startAction((openModel) => goBackToStep(openModel, stepId));
  }

  return (
    <>
      <IconButton
        icon="format-list-numbered"
        label={t('wizard.stepList.title')}
        color="textSecondary"
        isDisabled={isDisabled}
        onPress={() => setOverlay('steps')}
      />
      <Sheet
        isVisible={overlay === 'steps' && !isDisabled}
        title={t('wizard.stepList.title')}
        subtitle={t('wizard.stepList.subtitle')}
        footer={
          <Button
            isFlexible
            variant="danger"
            label={t('wizard.reset.open')}
            onPress={() => setOverlay('reset')}
          />
        }
        onClose={() => setOverlay(null)}
      >
        <Stack gap="xs">
          {STEP_IDS.map((stepId, index) => (
            <StepRow
              key={stepId}
              title={t('wizard.stepList.step', {
                stepNumber: index + 1,
                step: t(`wizard.steps.${stepId}`),
              })}
              offset={index + 1 - stepNumber}
              onPress={() => selectStep(stepId)}
            />
          ))}
        </Stack>
      </Sheet>
      <ResetDialog isVisible={overlay === 'reset'} onClose={() => setOverlay(null)} />
    </>
  );
}

interface StepRowProps {
  readonly title: string;
  /** From the current step: negative for a completed one. */
  readonly offset: number;
  readonly onPress: () => void;
}

function StepRow({ offset, ...rowProps }: StepRowProps) {
  const { t } = useTranslation();
  if (offset < 0) return <ListRow {...rowProps} icon="check-circle" iconColor="success" />;
  if (offset === 0) {
    return <ListRow {...rowProps} icon="circle-slice-4" value={t('wizard.stepList.current')} />;
  }
  return (
    <ListRow {...rowProps} isDisabled icon="circle-outline" iconColor="outline" trailing={null} />
  );
}
