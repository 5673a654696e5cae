import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ModelChangeRows } from '../../components/flights/ModelChangeRows';
import { ListRow } from '../../components/ListRow';
import { NoticeCard } from '../../components/NoticeCard';
import { Section } from '../../components/Section';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { useRecordingChanges } from '../../state/logs/useRecordingChanges';
import { useWriteLock } from '../../state/useWorkspace';
import { FlashCard } from './FlashCard';

export function RecordingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('blackBox.recording.section')}>
      <RecordingFixOffer />
      <ListRow
        icon="record-circle-outline"
        title={t('blackBox.recording.settings')}
        subtitle={t('blackBox.recording.settingsDetail')}
        onPress={() => navigation.navigate('SettingsPage', { pageId: 'blackbox' })}
      />
      <FlashCard />
    </Section>
  );
}

function RecordingFixOffer() {
  const { t } = useTranslation();
  const changes = useRecordingChanges();
  const isLocked = useWriteLock() !== null;
  const { saveWithPrompts, isSaving } = useSaveFlow();
  if (changes.length === 0) return null;

  return (
    <NoticeCard
      icon="alert-outline"
      color="warning"
      title={t('blackBox.recording.problemTitle')}
      message={t('blackBox.recording.problemMessage')}
    >
      <ModelChangeRows changes={changes} />
      <Button
        label={t('blackBox.recording.fix')}
        isBusy={isSaving}
        isDisabled={isLocked}
        onPress={() => void saveWithPrompts({ changes, source: 'save' })}
      />
    </NoticeCard>
  );
}
