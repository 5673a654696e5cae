import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Calibration } from '../../components/hold/Calibration';
import { ModelScreen } from '../../components/ModelScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Toolbar } from '../../components/Toolbar';
import { CALIBRATION_KINDS, type CalibrationKind } from '../../domain/bench/calibration';
import { hasTailServo } from '../../domain/bench/holdTarget';
import type { ScreenProps } from '../../navigation/routes';
import { useSavedValues } from '../../state/edits/edits';
import { BenchScreenGate } from './BenchScreenGate';

export function CalibrationScreen({ navigation }: ScreenProps<'Calibration'>) {
  const { t } = useTranslation();
  const values = useSavedValues();
  const [kind, setKind] = useState<CalibrationKind>('collective');
  const [isCalibrated, setIsCalibrated] = useState(false);
  const kinds = CALIBRATION_KINDS.filter((value) => value !== 'tail' || hasTailServo(values));
  const nextKind = kinds[kinds.indexOf(kind) + 1];
  const getKindLabel = (value: CalibrationKind) => t(`bench.calibration.kinds.${value}`);

  function selectKind(newKind: CalibrationKind) {
    if (newKind !== kind) setIsCalibrated(false);
    setKind(newKind);
  }

  const toolbar = isCalibrated && (
    <Toolbar>
      {nextKind ? (
        <Button
          isFlexible
          label={t('bench.calibration.next', { kind: getKindLabel(nextKind) })}
          trailingIcon="chevron-right"
          onPress={() => selectKind(nextKind)}
        />
      ) : (
        <Button
          isFlexible
          label={t('bench.calibration.done')}
          onPress={() => navigation.goBack()}
        />
      )}
    </Toolbar>
  );

  return (
    <ModelScreen
      title={t('bench.calibration.title')}
      backLabel={t('common.back')}
      toolbar={toolbar}
    >
      <BenchScreenGate introduction={t('bench.calibration.introduction')}>
        <SegmentedControl
          label={t('bench.calibration.kind')}
          options={kinds.map((value) => ({ value, label: getKindLabel(value) }))}
          value={kind}
          onChange={selectKind}
        />
        <Calibration kind={kind} source="calibration" onCalibratedChange={setIsCalibrated} />
      </BenchScreenGate>
    </ModelScreen>
  );
}
