import { isEqual, pick } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Calibration } from '../../components/hold/Calibration';
import { showErrorToast } from '../../components/toast';
import type { CalibrationKind } from '../../domain/bench/calibration';
import { BENCH_KEYS } from '../../domain/bench/holdTarget';
import { useOpenModel } from '../../state/useWorkspace';
import { returnToQuestion } from '../../state/wizard/wizardActions';
import { QuestionFrame } from './QuestionFrame';
import type { QuestionProps } from './useWizard';

export function CalibrationQuestion({
  kind,
  ...props
}: QuestionProps & { readonly kind: CalibrationKind }) {
  const [isCalibrated, setIsCalibrated] = useState(false);
  const openModel = useOpenModel();
  const questionId = props.question.id;
  const mixerValues = pick(props.context.values, BENCH_KEYS);
  const [initialMixerValues] = useState(mixerValues);
  const hasMixerChanged = !isEqual(mixerValues, initialMixerValues);

  // The calibration saves by itself, and a new rate moves the limits that later questions check.
  useEffect(() => {
    if (hasMixerChanged) returnToQuestion(openModel, questionId).catch(showErrorToast);
  }, [hasMixerChanged, openModel, questionId]);

  return (
    <QuestionFrame {...props} isDone={isCalibrated}>
      <Calibration kind={kind} source="wizard" onCalibratedChange={setIsCalibrated} />
    </QuestionFrame>
  );
}
