import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import type { TuningTrial } from '../../domain/tuning/tuningTrial';
import { finishTrial } from '../../state/tuningTrials';
import { useOpenModel } from '../../state/useWorkspace';
import { useTrialUndo } from './useTrialUndo';

export const FLIGHT_RESULTS = ['better', 'same', 'worse'] as const;
export type FlightResult = (typeof FLIGHT_RESULTS)[number];

/** The recommended action comes first. */
const ACTIONS_BY_RESULT = {
  better: ['keep', 'oneMoreStep', 'undo'],
  same: ['oneMoreStep', 'undo', 'keep'],
  worse: ['undo', 'keep'],
} as const;

interface FollowUpActionsProps {
  readonly trial: TuningTrial;
  readonly result: FlightResult;
}

export function FollowUpActions({ trial, result }: FollowUpActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openModel = useOpenModel();
  const { isSaving } = useSaveFlow();
  const undoProps = useTrialUndo(trial);
  const { symptomId, answers, bank } = trial;

  const getKeepProps = (onKept: () => void) => ({
    isDisabled: isSaving,
    onPress: () => void finishTrial(openModel, trial, 'kept').then(onKept, showErrorToast),
  });
  const buttonProps = {
    keep: getKeepProps(() => showToast(t('tuning.followUp.kept'))),
    oneMoreStep: getKeepProps(() => navigation.navigate('Symptom', { symptomId, answers, bank })),
    undo: undoProps,
  };

  return (
    <>
      <Text>{t(`tuning.followUp.advice.${result}`)}</Text>
      <Row isWrapping>
        {ACTIONS_BY_RESULT[result].map((actionId, index) => (
          <Button
            key={actionId}
            isFlexible
            style={index === 0 && styles.recommended}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={t(`tuning.followUp.${actionId}`)}
            {...buttonProps[actionId]}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ recommended: { width: '100%' } });
