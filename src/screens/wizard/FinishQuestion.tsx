import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Checklist } from '../../components/Checklist';
import { getStepStatus } from '../../components/checklistStatus';
import { FindingList } from '../../components/FindingList';
import { ArmingBlockers } from '../../components/live/ArmingBlockers';
import { Section } from '../../components/Section';
import type { OpenModel } from '../../state/openModel';
import {
  FINISH_STAGES,
  finishWizard,
  type FinishStage,
  type FlightBlockers,
} from '../../state/wizard/finishWizard';
import { QuestionFrame } from './QuestionFrame';
import { useWizard, type QuestionProps } from './useWizard';

export function FinishQuestion(props: QuestionProps) {
  const { t } = useTranslation();
  const { startAction, isBusy } = useWizard();
  const [stage, setStage] = useState<FinishStage | null>(null);
  const [blockers, setBlockers] = useState<FlightBlockers | null>(null);
  const stageIndex = stage ? FINISH_STAGES.indexOf(stage) : -1;

  async function runFinalCheck(openModel: OpenModel) {
    setBlockers(null);
    setBlockers(await finishWizard(openModel, setStage));
  }

  return (
    <QuestionFrame
      {...props}
      isDone
      footer={
        blockers && (
          <Banner
            tone="danger"
            title={t('wizard.finish.notReady')}
            message={t('wizard.finish.notReadyHint')}
          />
        )
      }
      nextLabel={t(`wizard.finish.${blockers ? 'runAgain' : 'run'}`)}
      onNext={() => startAction(runFinalCheck)}
    >
      {blockers ? (
        <BlockerList {...blockers} />
      ) : (
        <Checklist
          items={FINISH_STAGES.map((id, index) => ({
            label: t(`wizard.finish.stages.${id}`),
            status: getStepStatus(index, stageIndex, !isBusy),
          }))}
        />
      )}
    </QuestionFrame>
  );
}

function BlockerList({ stops, armingFlags }: FlightBlockers) {
  const { t } = useTranslation();
  return (
    <>
      {stops.length > 0 && <FindingList findings={stops} />}
      {armingFlags.length > 0 && (
        <Section title={t('wizard.finish.willNotArm')}>
          <ArmingBlockers flags={armingFlags} />
        </Section>
      )}
    </>
  );
}
