import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { formatAddressId, invertChange } from '../../domain/settings/settingValues';
import type { TuningTrial } from '../../domain/tuning/tuningTrial';
import { formatMoment } from '../../i18n/formatMoment';
import { useSavedValues } from '../../state/edits/edits';
import { isFullyVerified } from '../../state/edits/saveFlow';
import { findOpenTrial, finishTrial, useTuningState } from '../../state/tuningTrials';
import { useOpenModel, useSessionState, useWriteLock } from '../../state/useWorkspace';
import { TrialChanges } from './TrialChanges';

const FLIGHT_RESULTS = ['better', 'same', 'worse'] as const;
type FlightResult = (typeof FLIGHT_RESULTS)[number];

/** The recommended action comes first. */
const ACTIONS_BY_RESULT = {
  better: ['keep', 'oneMoreStep', 'undo'],
  same: ['oneMoreStep', 'undo', 'keep'],
  worse: ['undo', 'keep'],
} as const;

/** Flying ends the connection, so a step can have been flown only in a later one. */
function useHasReconnected(): boolean {
  const { appliedConnectionCount } = useTuningState();
  return useSessionState(
    (state) => state !== null && state.connectionCount !== appliedConnectionCount,
  );
}

/** Asks on Model home about the step that was applied before this connection. */
export function FollowUpCard() {
  const openTrial = findOpenTrial(useTuningState());
  const hasReconnected = useHasReconnected();
  return openTrial && hasReconnected ? <FollowUp key={openTrial.id} trial={openTrial} /> : null;
}

export function FollowUp({ trial }: { readonly trial: TuningTrial }) {
  const { t } = useTranslation();
  const { clock } = useOpenModel();
  const hasReconnected = useHasReconnected();
  const [result, setResult] = useState<FlightResult | null>(null);

  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="section">
          {t(hasReconnected ? 'tuning.followUp.question' : 'tuning.followUp.waiting')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('tuning.followUp.context', {
            symptom: t(`symptoms.${trial.symptomId}.title`),
            moment: formatMoment(trial.createdAtMs, clock.getTimeMs()),
          })}
        </Text>
      </Stack>
      <TrialChanges changes={trial.changes} />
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

interface FollowUpActionsProps {
  readonly trial: TuningTrial;
  readonly result: FlightResult;
}

function FollowUpActions({ trial, result }: FollowUpActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openModel = useOpenModel();
  const values = useSavedValues();
  const { saveWithPrompts, isSaving, progress } = useSaveFlow();
  const isLocked = useWriteLock() !== null;
  const { symptomId, answers, bank, changes } = trial;
  const hasChangedSince = changes.some(
    (change) => values[formatAddressId(change)] !== change.newValue,
  );

  const actions = {
    keep: () => finishTrial(openModel, trial, 'kept'),
    async oneMoreStep() {
      await finishTrial(openModel, trial, 'kept');
      navigation.navigate('Symptom', { symptomId, answers, bank });
    },
    async undo() {
      const request = { changes: changes.map(invertChange), source: 'undo' } as const;
      const outcome = await saveWithPrompts(request, t('tuning.followUp.undone'));
      if (outcome && isFullyVerified(outcome)) await finishTrial(openModel, trial, 'undone');
    },
  };

  return (
    <>
      <Text>{t(`tuning.followUp.advice.${result}`)}</Text>
      {hasChangedSince && !isSaving && (
        <Text color="warning">{t('tuning.followUp.changedSince')}</Text>
      )}
      <Row isWrapping>
        {ACTIONS_BY_RESULT[result].map((actionId, index) => (
          <Button
            key={actionId}
            isFlexible
            style={index === 0 && styles.recommended}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={t(`tuning.followUp.${actionId}`)}
            isBusy={actionId === 'undo' && progress !== null}
            isDisabled={actionId === 'undo' ? isLocked : isSaving}
            onPress={() => void actions[actionId]().catch(showErrorToast)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ recommended: { width: '100%' } });
