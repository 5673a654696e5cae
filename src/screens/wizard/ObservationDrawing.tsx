import { useTranslation } from 'react-i18next';
import { SwashplateDrawing } from '../../components/illustrations/SwashplateDrawing';
import { useDrawingHeight } from '../../components/illustrations/useDrawingHeight';
import { Text } from '../../components/Text';
import { createAxisTarget, type HoldTarget } from '../../domain/bench/holdTarget';
import type { Gesture } from '../../domain/wizard/checks/liveCheck';
import { getAnswer } from '../../domain/wizard/field';
import type { ObservationTask } from '../../domain/wizard/question';
import { TargetDrawing } from './TargetDrawing';
import type { QuestionProps } from './useWizard';

/** The expected response of the mechanics to each gesture. */
const EXPECTED_RESPONSES: Partial<Record<Gesture, HoldTarget>> = {
  rollStick: createAxisTarget('roll', 10),
  yawStick: createAxisTarget('tail', -20),
  noseDown: createAxisTarget('pitch', -10),
  rollRight: createAxisTarget('roll', -10),
  noseRight: createAxisTarget('tail', 20),
};

export function getExpectedTarget({ cause }: ObservationTask): HoldTarget | undefined {
  if ('target' in cause) return cause.target;
  return cause.gestures.map((gesture) => EXPECTED_RESPONSES[gesture]).find(Boolean);
}

export function ObservationDrawing({
  task,
  context,
}: QuestionProps & { readonly task: ObservationTask }) {
  const { t } = useTranslation();
  const height = useDrawingHeight();
  const target = getExpectedTarget(task);
  if (!target) return null;
  if (target.kind === 'servo') {
    const swashType = getAnswer(context, 'swashLayout') ?? 'CP120';
    return (
      <SwashplateDrawing
        swashType={swashType}
        highlightedServos={[target.servoNumber]}
        height={height}
      />
    );
  }
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('wizard.observation.expected')}
      </Text>
      <TargetDrawing target={target} />
    </>
  );
}
