import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FindingList } from '../../components/FindingList';
import { ModelScreen } from '../../components/ModelScreen';
import { Section } from '../../components/Section';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { Toolbar } from '../../components/Toolbar';
import type { SymptomReport } from '../../domain/tuning/tuningTrial';
import type { ScreenProps } from '../../navigation/routes';
import { isFullyVerified } from '../../state/edits/saveFlow';
import { useSetupReport } from '../../state/controller/setupCheck';
import { findOpenTrial, startTrial, useTuningState } from '../../state/tuningTrials';
import { useActiveBank, useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { FollowUp } from './FollowUp';
import { ProposalSection } from './ProposalSection';
import { SymptomQuestions } from './SymptomQuestions';
import { useProposal } from './useProposal';

export function SymptomScreen({ route }: ScreenProps<'Symptom'>) {
  // "One more step" can lead from this screen to itself, with another report.
  return <SymptomForm key={JSON.stringify(route.params)} {...route.params} />;
}

function SymptomForm({ symptomId, answers = {}, bank }: ScreenProps<'Symptom'>['route']['params']) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const activeBank = useActiveBank('pid');
  const [report, setReport] = useState<SymptomReport>({
    symptomId,
    answers,
    bank: bank ?? activeBank ?? 0,
  });
  const proposalState = useProposal(report);
  const openTrial = findOpenTrial(useTuningState());
  const { findings } = useSetupReport();
  const { saveWithPrompts, isSaving, progress } = useSaveFlow();
  const isLocked = useWriteLock() !== null;

  const { proposal, refresh } = proposalState;
  const changes = proposal?.kind === 'change' ? proposal.changes : [];

  async function applyProposal() {
    const result = await saveWithPrompts({ changes, source: 'tuning' }, t('tuning.applied'));
    if (result && isFullyVerified(result)) await startTrial(openModel, report, changes);
  }

  const toolbar = (
    <Toolbar>
      <Button
        isFlexible
        label={t('tuning.apply')}
        trailingIcon={isLocked ? 'lock' : 'check'}
        isBusy={progress !== null}
        isDisabled={isLocked || changes.length === 0 || refresh.status !== 'confirmed'}
        onPress={() => void applyProposal().catch(showErrorToast)}
      />
    </Toolbar>
  );

  return (
    <ModelScreen
      title={t('tuning.shortTitle')}
      backLabel={t('common.back')}
      toolbar={openTrial ? undefined : toolbar}
    >
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {t(`symptoms.${symptomId}.title`)}
        </Text>
        <Text color="textSecondary">{t(`symptoms.${symptomId}.description`)}</Text>
      </Stack>
      <Section title={t('tuning.checkFirst')}>
        <Banner icon="wrench-outline" message={t(`symptoms.${symptomId}.mechanics`)} />
        <FindingList findings={findings} />
      </Section>
      {openTrial ? (
        <FollowUp key={openTrial.id} trial={openTrial} />
      ) : (
        <>
          <SymptomQuestions report={report} isDisabled={isSaving} onChange={setReport} />
          <ProposalSection {...proposalState} />
        </>
      )}
    </ModelScreen>
  );
}
