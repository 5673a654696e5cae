import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { ModelScreen } from '../../components/ModelScreen';
import { PointList } from '../../components/PointList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { useServices } from '../../state/useAppState';
import { HELP_TOPICS, type HelpSection, type HelpTopic } from './helpTopics';

const SECTIONS: readonly HelpSection[] = ['guide', 'troubleshooting'];

export function HelpTab() {
  const { t } = useTranslation();
  return (
    <ModelScreen variant="tab" title={t('help.title')}>
      <HelpContent />
    </ModelScreen>
  );
}

/** The same help before anything is connected. */
export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('help.title')} backLabel={t('common.back')}>
      <HelpContent />
    </Screen>
  );
}

function HelpContent() {
  const { t } = useTranslation();
  const [section, setSection] = useState<HelpSection>('guide');
  return (
    <>
      <SegmentedControl
        label={t('help.title')}
        options={SECTIONS.map((value) => ({ value, label: t(`help.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
      <Stack>
        {HELP_TOPICS[section].map((topic) => (
          <TopicCard key={topic.id} topic={topic} />
        ))}
      </Stack>
    </>
  );
}

function TopicCard({ topic: { id, icon, isNumbered } }: { readonly topic: HelpTopic }) {
  const { t } = useTranslation();
  const phone = useServices().phoneModelName ?? t('front.bluetooth.thisPhone');
  const { title, points } = t(`help.topics.${id}`, { returnObjects: true, phone });
  return (
    <Accordion variant="card" icon={icon} title={title}>
      <PointList points={points} isNumbered={isNumbered} />
    </Accordion>
  );
}
