import { useState } from 'react';
import { Calibration } from '../../components/hold/Calibration';
import { useHoldState } from '../../components/hold/useBenchHold';
import type { CalibrationKind } from '../../domain/bench/calibration';
import { DemoGauge } from './DemoBench';
import { QuestionFrame } from './QuestionFrame';
import type { QuestionProps } from './useWizard';

export function CalibrationQuestion({
  kind,
  ...props
}: QuestionProps & { readonly kind: CalibrationKind }) {
  const [isCalibrated, setIsCalibrated] = useState(false);
  const isHolding = useHoldState().status === 'holding';
  return (
    <QuestionFrame {...props} status={isCalibrated ? 'done' : 'open'}>
      <Calibration kind={kind} source="wizard" onCalibrated={() => setIsCalibrated(true)} />
      {isHolding && <DemoGauge part={kind === 'tail' ? 'tail' : 'swash'} />}
    </QuestionFrame>
  );
}
