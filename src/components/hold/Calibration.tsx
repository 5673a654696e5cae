import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CALIBRATION_TOLERANCE_DEGREES,
  computeCalibration,
  listCalibrationDegrees,
  type CalibrationKind,
  type CalibrationResult,
  type GaugeReading,
} from '../../domain/bench/calibration';
import type { ChangeSource } from '../../domain/history';
import { describeError } from '../../i18n/describeError';
import { useSavedValues } from '../../state/edits/edits';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { ErrorState, LoadingState } from '../StateViews';
import { CalibrationMeasurement } from './CalibrationMeasurement';
import { CalibrationProposal } from './CalibrationProposal';
import { HoldSafetyGate } from './HoldSafetyGate';
import { ReadingTable } from './ReadingTable';
import { useBenchValues } from './useBenchValues';

interface CalibrationProps {
  readonly kind: CalibrationKind;
  /** The source of the history entries. */
  readonly source: ChangeSource;
  /** Called with true when the gauge agrees, and with false when a new round starts. */
  readonly onCalibratedChange: (isCalibrated: boolean) => void;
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

function CalibrationRounds({ kind, source, onCalibratedChange }: CalibrationProps) {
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
    onCalibratedChange(newResult.status === 'calibrated');
  }

  function startRound() {
    setReadings([]);
    setResult(null);
    onCalibratedChange(false);
  }

  return (
    <Stack gap="md">
      {commandedDegrees !== undefined && (
        <CalibrationMeasurement
          key={readings.length}
          kind={kind}
          title={t('bench.calibration.readingNumber', {
            number: readings.length + 1,
            count: anglesDegrees.length,
          })}
          commandedDegrees={commandedDegrees}
          onSubmit={(measuredDegrees) => addReading({ commandedDegrees, measuredDegrees })}
        />
      )}
      {readings.length > 0 && <ReadingTable readings={readings} />}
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
