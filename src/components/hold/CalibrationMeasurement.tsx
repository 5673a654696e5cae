import { useTranslation } from 'react-i18next';
import { CALIBRATION_AXES, type CalibrationKind } from '../../domain/bench/calibration';
import { createAxisTarget } from '../../domain/bench/holdTarget';
import { formatDegrees } from '../../i18n/formatDegrees';
import { Card } from '../Card';
import { BladeDrawing } from '../illustrations/BladeDrawing';
import { TailDrawing } from '../illustrations/TailDrawing';
import { useDrawingHeight } from '../illustrations/useDrawingHeight';
import { Row } from '../Stack';
import { Text } from '../Text';
import { DemoGauge } from './DemoGauge';
import { GaugeReadingForm } from './GaugeReadingForm';
import { HoldButtons } from './HoldButtons';
import { HoldStatus } from './HoldStatus';
import { useIsHeld } from './useBenchHold';

interface CalibrationMeasurementProps {
  readonly kind: CalibrationKind;
  readonly title: string;
  readonly commandedDegrees: number;
  readonly onSubmit: (measuredDegrees: number) => void;
}

/** Unmounting ends the hold, so a saved correction never moves the blades by itself. */
export function CalibrationMeasurement(props: CalibrationMeasurementProps) {
  const { kind, title, commandedDegrees, onSubmit } = props;
  const { t } = useTranslation();
  const target = createAxisTarget(CALIBRATION_AXES[kind], commandedDegrees);
  const isHeld = useIsHeld(target);
  const drawingHeight = useDrawingHeight();
  const Drawing = kind === 'tail' ? TailDrawing : BladeDrawing;
  const angle = formatDegrees(commandedDegrees, 0);

  return (
    <>
      <Text color="textSecondary">{t(`bench.calibration.instructions.${kind}`)}</Text>
      <Card>
        <Row justify="space-between" isWrapping>
          <Text variant="label">{title}</Text>
          <HoldStatus />
        </Row>
        <Drawing degrees={commandedDegrees} isActive={isHeld} height={drawingHeight} />
      </Card>
      <Row isWrapping>
        <HoldButtons target={target} holdLabel={t('bench.holdAt', { angle })} />
      </Row>
      {isHeld && <DemoGauge part={CALIBRATION_AXES[kind]} />}
      <GaugeReadingForm target={target} angleText={angle} onSubmit={onSubmit} />
    </>
  );
}
