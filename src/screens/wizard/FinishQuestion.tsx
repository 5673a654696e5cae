import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Checklist, type ChecklistStatus } from '../../components/Checklist';
import { FindingList } from '../../components/FindingList';
import { ArmingBlockers } from '../../components/live/ArmingBlockers';
import { Section } from '../../components/Section';
import type { OpenModel } from '../../state/openModel';
import {
  FINISH_STAGES,
  finishWizard,
  type FinishStage,
  type Obstacles,
} from '../../state/wizard/finishWizard';
import { QuestionFrame } from './QuestionFrame';
import { useWizard, type QuestionProps } from './useWizard';

export function FinishQuestion(props: QuestionProps) {
  const { t } = useTranslation();
  const { startAction, isBusy } = useWizard();
  const [stage, setStage] = useState<FinishStage | null>(null);
  const [obstacles, setObstacles] = useState<Obstacles | null>(null);
  const stageIndex = stage ? FINISH_STAGES.indexOf(stage) : -1;

  function getStageStatus(index: number): ChecklistStatus {
    if (index === stageIndex) return isBusy ? 'active' : 'failed';
    return index < stageIndex ? 'done' : 'pending';
  }

  async function runFinalCheck(openModel: OpenModel) {
    setObstacles(null);
    setObstacles(await finishWizard(openModel, setStage));
  }

  return (
    <QuestionFrame
      {...props}
      status="done"
      nextLabel={t('wizard.finish.run')}
      onNext={() => startAction(runFinalCheck)}
    >
      <Checklist
        items={FINISH_STAGES.map((id, index) => ({
          label: t(`wizard.finish.stages.${id}`),
          status: getStageStatus(index),
        }))}
      />
      {obstacles && <ObstacleList {...obstacles} />}
    </QuestionFrame>
  );
}

function ObstacleList({ stops, armingFlags }: Obstacles) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="danger"
        title={t('wizard.finish.notReady')}
        message={t('wizard.finish.notReadyHint')}
      />
      {stops.length > 0 && <FindingList findings={stops} />}
      {armingFlags.length > 0 && (
        <Section title={t('wizard.finish.willNotArm')}>
          <ArmingBlockers flags={armingFlags} />
        </Section>
      )}
    </>
  );
}
