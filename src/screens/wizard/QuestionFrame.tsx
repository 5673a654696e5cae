import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ActivityProgress } from '../../components/backup/ActivityProgress';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ModelScreen } from '../../components/ModelScreen';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { Toolbar } from '../../components/Toolbar';
import { findPreviousQuestion } from '../../domain/wizard/sequence';
import { useBackupState } from '../../state/backup/backupStore';
import { useOpenModel } from '../../state/useWorkspace';
import {
  completeQuestion,
  goToPreviousQuestion,
  revokePass,
} from '../../state/wizard/wizardActions';
import { getWizardStore } from '../../state/wizard/wizardStore';
import { StepBar } from './StepBar';
import { StepsButton } from './StepsButton';
import { useWizard, type QuestionProps } from './useWizard';

interface QuestionFrameProps extends QuestionProps {
  /** Enables Next. A task that has passed before enables it too. */
  readonly isDone: boolean;
  /** Revokes an earlier pass of the task. */
  readonly hasFailed?: boolean;
  readonly drawing?: ReactNode;
  /** Stays in view above Back and Next: why the question is blocked, or what to press first. */
  readonly footer?: ReactNode;
  readonly nextLabel?: string;
  /** Replaces completing the question without values. */
  readonly onNext?: () => void;
  readonly children?: ReactNode;
}

/** The step bar, the question, its drawing and explanation, and Back and Next. */
export function QuestionFrame(props: QuestionFrameProps) {
  const { question, context, isDone, hasFailed, drawing, footer, nextLabel, onNext, children } =
    props;
  const { t } = useTranslation();
  const { startAction, isBusy, isDisabled } = useWizard();
  const { progress: saveProgress } = useSaveFlow();
  const openModel = useOpenModel();
  const hasPassedBefore = useStore(
    getWizardStore(openModel),
    ({ progress }) => !isDone && progress?.passedIds.includes(question.id) === true,
  );
  const { name, stepId, stepNumber, servoNumber = 0 } = question;
  const isFirst = findPreviousQuestion(context, question.id) === undefined;
  const busyLabel = saveProgress && t(`wizard.busy.${saveProgress.stage}`);

  useEffect(() => {
    if (hasFailed) revokePass(openModel).catch(showErrorToast);
  }, [hasFailed, openModel]);

  const toolbar = (
    <Toolbar>
      {footer && <Stack style={styles.footer}>{footer}</Stack>}
      {!isFirst && (
        <Button
          isFlexible
          variant="secondary"
          label={t('wizard.back')}
          aria-label={t('wizard.previous')}
          isDisabled={isDisabled}
          onPress={() => startAction(goToPreviousQuestion)}
        />
      )}
      <Button
        isFlexible
        label={busyLabel ?? nextLabel ?? t('wizard.next')}
        trailingIcon={isBusy || nextLabel ? undefined : 'chevron-right'}
        isBusy={isBusy}
        isDisabled={!isBusy && (isDisabled || (!isDone && !hasPassedBefore))}
        onPress={onNext ?? (() => startAction(completeQuestion))}
      />
    </Toolbar>
  );

  return (
    <ModelScreen
      title={t('wizard.title')}
      pinned={
        <>
          <StepBar question={question} context={context} />
          <BackupProgress />
        </>
      }
      toolbar={toolbar}
    >
      <Row align="flex-start">
        <Stack gap="xs" isFlexible>
          <Text variant="caption" color="textSecondary">
            {t('wizard.position', { stepNumber, step: t(`wizard.steps.${stepId}`) })}
          </Text>
          <Text role="heading" variant="section">
            {t(`wizard.questions.${name}.title`, { servoNumber })}
          </Text>
        </Stack>
        {!isFirst && <StepsButton stepNumber={stepNumber} />}
      </Row>
      {hasPassedBefore && <Banner tone="success" message={t('wizard.alreadyPassed')} />}
      {drawing && <Card>{drawing}</Card>}
      <Text color="textSecondary">{t(`wizard.questions.${name}.body`)}</Text>
      {children}
    </ModelScreen>
  );
}

function BackupProgress() {
  const { t } = useTranslation();
  const activity = useBackupState((state) => state.activity);
  if (activity?.kind !== 'manual') return null;
  return (
    <ActivityProgress
      title={t('wizard.backup.title')}
      detail={t('wizard.backup.detail')}
      onCancel={() => activity.abortController.abort()}
    />
  );
}

const styles = StyleSheet.create({ footer: { width: '100%' } });
