import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CALIBRATION_AXES,
  CALIBRATION_TOLERANCE_DEGREES,
  computeCalibration,
  listCalibrationDegrees,
  type CalibrationKind,
  type CalibrationResult,
  type GaugeReading,
} from '../../domain/bench/calibration';
import { createAxisTarget } from '../../domain/bench/holdTarget';
import type { ChangeSource } from '../../domain/history';
import { describeError } from '../../i18n/describeError';
import { formatDegrees } from '../../i18n/formatDegrees';
import { useSavedValues } from '../../state/edits/edits';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { BladeDrawing } from '../illustrations/BladeDrawing';
import { TailDrawing } from '../illustrations/TailDrawing';
import { Row, Stack } from '../Stack';
import { ErrorState, LoadingState } from '../StateViews';
import { Text } from '../Text';
import { CalibrationProposal } from './CalibrationProposal';
import { GaugeReadingForm } from './GaugeReadingForm';
import { HoldButtons } from './HoldButtons';
import { HoldSafetyGate } from './HoldSafetyGate';
import { HoldStatus } from './HoldStatus';
import { useBenchValues } from './useBenchValues';

const DRAWING_HEIGHT = 150;

interface CalibrationProps {
  readonly kind: CalibrationKind;
  /** The source of the history entries. */
  readonly source: ChangeSource;
  /** Called when the gauge agrees with the commanded angles. */
  readonly onCalibrated?: () => void;
}

/** Holds, asks for the gauge's readings and saves a correction, until the angles agree. */
export function Calibration(props: CalibrationProps) {
  const { t } = useTranslation();
  const { refresh } = useBenchValues();

  return (
    <HoldSafetyGate>
      {refresh.status === 'reading' && <LoadingState message={t('bench.calibration.loading')} />}
      {refresh.status === 'failed' && (
        <ErrorState message={describeError(refresh.error)} onRetry={refresh.retry} />
      )}
      {refresh.status === 'confirmed' && <CalibrationRounds key={props.kind} {...props} />}
    </HoldSafetyGate>
  );
}

function CalibrationRounds({ kind, source, onCalibrated }: CalibrationProps) {
  const { t } = useTranslation();
  const values = useSavedValues();
  const [readings, setReadings] = useState<readonly GaugeReading[]>([]);
  const [result, setResult] = useState<CalibrationResult | null>(null);
  const anglesDegrees = listCalibrationDegrees(kind, values);
  const commandedDegrees = anglesDegrees[readings.length];

  function addReading(reading: GaugeReading) {
    const newReadings = [...readings, reading];
    setReadings(newReadings);
    if (newReadings.length < anglesDegrees.length) return;
    const newResult = computeCalibration(kind, newReadings, values);
    setResult(newResult);
    if (newResult.status === 'calibrated') onCalibrated?.();
  }

  function startRound() {
    setReadings([]);
    setResult(null);
  }

  return (
    <Stack gap="md">
      {readings.length > 0 && <ReadingTable readings={readings} />}
      {commandedDegrees !== undefined && (
        <Measurement
          key={readings.length}
          kind={kind}
          commandedDegrees={commandedDegrees}
          onSubmit={(measuredDegrees) => addReading({ commandedDegrees, measuredDegrees })}
        />
      )}
      {result?.status === 'adjustable' && (
        <CalibrationProposal changes={result.changes} source={source} onSaved={startRound} />
      )}
      {result && result.status !== 'adjustable' && (
        <Banner
          tone={result.status === 'calibrated' ? 'success' : 'warning'}
          title={t(`bench.calibration.results.${result.status}.title`)}
          message={t(`bench.calibration.results.${result.status}.message`, {
            tolerance: CALIBRATION_TOLERANCE_DEGREES,
          })}
        />
      )}
      {readings.length > 0 && (
        <Button variant="text" label={t('bench.calibration.measureAgain')} onPress={startRound} />
      )}
    </Stack>
  );
}

interface MeasurementProps {
  readonly kind: CalibrationKind;
  readonly commandedDegrees: number;
  readonly onSubmit: (measuredDegrees: number) => void;
}

/** Unmounting ends the hold, so a saved correction never moves the blades by itself. */
function Measurement({ kind, commandedDegrees, onSubmit }: MeasurementProps) {
  const { t } = useTranslation();
  const target = createAxisTarget(CALIBRATION_AXES[kind], commandedDegrees);
  const Drawing = kind === 'tail' ? TailDrawing : BladeDrawing;
  const angle = formatDegrees(commandedDegrees, 0);

  return (
    <>
      <Text color="textSecondary">{t(`bench.calibration.instructions.${kind}`)}</Text>
      <Card>
        <Drawing degrees={commandedDegrees} height={DRAWING_HEIGHT} />
        <HoldStatus />
        <Row isWrapping>
          <HoldButtons target={target} holdLabel={t('bench.holdAt', { angle })} />
        </Row>
      </Card>
      <GaugeReadingForm target={target} angleText={angle} onSubmit={onSubmit} />
    </>
  );
}

function ReadingTable({ readings }: { readonly readings: readonly GaugeReading[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      {readings.map(({ commandedDegrees, measuredDegrees }) => (
        <Row key={commandedDegrees} accessible justify="space-between" isWrapping>
          <Text color="textSecondary">
            {t('bench.calibration.commanded', { angle: formatDegrees(commandedDegrees) })}
          </Text>
          <Text variant="label">
            {t('bench.calibration.measured', { angle: formatDegrees(measuredDegrees) })}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
