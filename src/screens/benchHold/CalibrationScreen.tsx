import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calibration } from '../../components/hold/Calibration';
import { ModelScreen } from '../../components/ModelScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CALIBRATION_KINDS, type CalibrationKind } from '../../domain/bench/calibration';
import { hasTailServo } from '../../domain/bench/holdTarget';
import { useSavedValues } from '../../state/edits/edits';
import { BenchScreenGate } from './BenchScreenGate';

export function CalibrationScreen() {
  const { t } = useTranslation();
  const values = useSavedValues();
  const [kind, setKind] = useState<CalibrationKind>('collective');
  const kinds = CALIBRATION_KINDS.filter((value) => value !== 'tail' || hasTailServo(values));

  return (
    <ModelScreen title={t('bench.calibration.title')} backLabel={t('common.back')}>
      <BenchScreenGate introduction={t('bench.calibration.introduction')}>
        <SegmentedControl
          label={t('bench.calibration.kind')}
          options={kinds.map((value) => ({ value, label: t(`bench.calibration.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        <Calibration kind={kind} source="calibration" />
      </BenchScreenGate>
    </ModelScreen>
  );
}
