import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HoldSafetyGate } from '../../components/hold/HoldSafetyGate';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { Adjustment, AdjustmentId } from '../../domain/wizard/adjustment';
import { AdjustmentStepper } from './AdjustmentStepper';
import { HoldControls } from './HoldControls';
import { QuestionFrame } from './QuestionFrame';
import { TargetDrawing } from './TargetDrawing';
import { useHeldTargets } from './useHeldTargets';
import { useWizard, type QuestionProps } from './useWizard';

const LEVEL_VIEWS: Partial<Record<AdjustmentId, 'rear' | 'side'>> = {
  sideways: 'rear',
  lengthways: 'side',
};

interface AdjustmentQuestionProps extends QuestionProps {
  readonly adjustments: readonly Adjustment[];
}

/** Done once every position has been held. A changed limit is a new position. */
export function AdjustmentQuestion({ adjustments, ...props }: AdjustmentQuestionProps) {
  const { t } = useTranslation();
  const { isDisabled } = useWizard();
  const { wasHeld } = useHeldTargets();
  const [selectedId, setSelectedId] = useState<AdjustmentId | null>(null);
  const adjustment = adjustments.find(({ id }) => id === selectedId) ?? adjustments[0];
  const isDone = adjustments.every(({ target }) => wasHeld(target));
  if (!adjustment) return null;

  const hasSeveralTargets = adjustments.some(({ target }) => !isEqual(target, adjustment.target));
  const options = adjustments.map(({ id, target }) => ({
    value: id,
    label: t(`wizard.adjustment.names.${id}`),
    trailingIcon: hasSeveralTargets && wasHeld(target) ? ('check' as const) : undefined,
  }));
  return (
    <QuestionFrame
      {...props}
      isDone={isDone}
      drawing={<TargetDrawing target={adjustment.target} levelView={LEVEL_VIEWS[adjustment.id]} />}
    >
      <HoldSafetyGate>
        {options.length > 1 && (
          <SegmentedControl
            label={t('wizard.adjustment.label')}
            options={options}
            maxColumnCount={3}
            value={adjustment.id}
            isDisabled={isDisabled}
            onChange={setSelectedId}
          />
        )}
        <HoldControls target={adjustment.target} />
        <AdjustmentStepper adjustment={adjustment} context={props.context} />
        {!isDone && hasSeveralTargets && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('wizard.adjustment.holdEach')}
          </Text>
        )}
      </HoldSafetyGate>
    </QuestionFrame>
  );
}
