import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FindingList } from '../../components/FindingList';
import { ModelScreen } from '../../components/ModelScreen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { SymptomReport } from '../../domain/tuning/tuningTrial';
import type { ScreenProps } from '../../navigation/routes';
import { useSetupReport } from '../../state/controller/setupCheck';
import { useActiveBank } from '../../state/useWorkspace';
import { FollowUp } from './FollowUp';
import { ProposalSection } from './ProposalSection';
import { ProposalToolbar } from './ProposalToolbar';
import { SymptomQuestions } from './SymptomQuestions';
import { useOpenTrial } from './useOpenTrial';
import { useProposal } from './useProposal';

export function SymptomScreen({ route }: ScreenProps<'Symptom'>) {
  // "One more step" can lead from this screen to itself, with another report.
  return <SymptomForm key={JSON.stringify(route.params)} {...route.params} />;
}

function SymptomForm({ symptomId, answers = {}, bank }: ScreenProps<'Symptom'>['route']['params']) {
  const { t } = useTranslation();
  const activeBank = useActiveBank('pid');
  const [report, setReport] = useState<SymptomReport>({
    symptomId,
    answers,
    bank: bank ?? activeBank ?? 0,
  });
  const proposalState = useProposal(report);
  const openTrial = useOpenTrial();
  const { findings } = useSetupReport();

  return (
    <ModelScreen
      title={t('tuning.shortTitle')}
      backLabel={t('common.back')}
      toolbar={openTrial ? undefined : <ProposalToolbar state={proposalState} bank={report.bank} />}
    >
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {t(`symptoms.${symptomId}.title`)}
        </Text>
        <Text color="textSecondary">{t(`symptoms.${symptomId}.description`)}</Text>
      </Stack>
      {openTrial && <FollowUp key={openTrial.id} trial={openTrial} />}
      <Section title={t('tuning.checkFirst')}>
        <Banner icon="wrench-outline" message={t(`symptoms.${symptomId}.mechanics`)} />
        <FindingList findings={findings} />
      </Section>
      {!openTrial && (
        <>
          <SymptomQuestions
            report={report}
            isDisabled={proposalState.isBusy}
            onChange={setReport}
          />
          <ProposalSection state={proposalState} />
        </>
      )}
    </ModelScreen>
  );
}
