import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../components/Stack';
import { STEP_IDS } from '../../domain/wizard/question';
import { listAskedQuestions } from '../../domain/wizard/sequence';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import type { QuestionProps } from './useWizard';

/** One bar per step. The current step's bar fills as its questions are answered. */
export function StepBar({ question, context }: QuestionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepQuestions = listAskedQuestions(context).filter(
    ({ stepId }) => stepId === question.stepId,
  );
  const stepFraction = (stepQuestions.indexOf(question) + 1) / stepQuestions.length;

  function getFraction(stepNumber: number): number {
    if (stepNumber === question.stepNumber) return stepFraction;
    return stepNumber < question.stepNumber ? 1 : 0;
  }

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('wizard.title')}
      aria-valuemin={1}
      aria-valuemax={STEP_IDS.length}
      aria-valuenow={question.stepNumber}
      aria-valuetext={t('wizard.position', {
        stepNumber: question.stepNumber,
        step: t(`wizard.steps.${question.stepId}`),
      })}
      gap="xs"
    >
      {STEP_IDS.map((stepId, index) => (
        <View key={stepId} style={styles.track}>
          <View style={[styles.fill, { width: `${100 * getFraction(index + 1)}%` }]} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flex: 1,
    height: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  fill: { flex: 1, backgroundColor: colors.accent },
}));
