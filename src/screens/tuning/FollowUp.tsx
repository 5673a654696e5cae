import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UndoButton } from '../../components/backup/UndoButton';
import { Card } from '../../components/Card';
import { ModelChangeRows } from '../../components/flights/ModelChangeRows';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatAddressId } from '../../domain/settings/settingValues';
import type { TuningTrial } from '../../domain/tuning/tuningTrial';
import { formatMoment } from '../../i18n/formatMoment';
import { useSavedValues } from '../../state/edits/edits';
import { useTuningState } from '../../state/tuningTrials';
import { useOpenModel, useSessionState } from '../../state/useWorkspace';
import { FLIGHT_RESULTS, FollowUpActions, type FlightResult } from './FollowUpActions';
import { useOpenTrial } from './useOpenTrial';
import { useTrialUndo } from './useTrialUndo';

/** Flying ends the connection, so a step can have been flown only in a later one. */
function useHasReconnected(): boolean {
  const { appliedConnectionCount } = useTuningState();
  return useSessionState(
    (state) => state !== null && state.connectionCount !== appliedConnectionCount,
  );
}

/** Asks on Model home about the step that was applied before this connection. */
export function FollowUpCard() {
  const openTrial = useOpenTrial();
  const hasReconnected = useHasReconnected();
  return openTrial && hasReconnected ? <FollowUp key={openTrial.id} trial={openTrial} /> : null;
}

export function FollowUp({ trial }: { readonly trial: TuningTrial }) {
  const { t } = useTranslation();
  const { clock } = useOpenModel();
  const hasReconnected = useHasReconnected();
  const [result, setResult] = useState<FlightResult | null>(null);
  const undoProps = useTrialUndo(trial);
  const { isSaving } = useSaveFlow();
  const values = useSavedValues();
  const hasChangedSince = trial.changes.some(
    (change) => values[formatAddressId(change)] !== change.newValue,
  );
  const context = t('tuning.followUp.context', {
    symptom: t(`symptoms.${trial.symptomId}.title`),
    moment: formatMoment(trial.createdAtMs, clock.getTimeMs()),
  });

  return (
    <Card>
      <Row>
        <Stack gap="xs" isFlexible>
          <Text role="heading" variant="section">
            {t(hasReconnected ? 'tuning.followUp.question' : 'tuning.followUp.waiting')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {context}
          </Text>
        </Stack>
        {!hasReconnected && !result && <UndoButton accessibilityHint={context} {...undoProps} />}
      </Row>
      <ModelChangeRows changes={trial.changes} />
      {hasChangedSince && !isSaving && (
        <Text color="warning">{t('tuning.followUp.changedSince')}</Text>
      )}
      {!hasReconnected && <Text color="textSecondary">{t('tuning.followUp.waitingMessage')}</Text>}
      <SegmentedControl
        isOnCard
        label={t('tuning.followUp.question')}
        options={FLIGHT_RESULTS.map((value) => ({
          value,
          label: t(`tuning.followUp.results.${value}`),
        }))}
        value={result}
        onChange={setResult}
      />
      {result && <FollowUpActions trial={trial} result={result} />}
    </Card>
  );
}
