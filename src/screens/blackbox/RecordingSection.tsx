import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ChangeRows } from '../../components/settings/ChangeRows';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSavedValues } from '../../state/edits/edits';
import { useRecordingChanges } from '../../state/logs/useRecordingChanges';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { FlashCard } from './FlashCard';

const INITIAL_CHANGE_COUNT = 4;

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
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  const changes = useRecordingChanges();
  const isLocked = useWriteLock() !== null;
  const { saveWithPrompts, isSaving } = useSaveFlow();
  if (changes.length === 0) return null;

  return (
    <Card>
      <Row gap="md">
        <Icon name="alert-outline" color="warning" />
        <Stack isFlexible>
          <Text variant="label">{t('blackBox.recording.problemTitle')}</Text>
        </Stack>
      </Row>
      <Text color="textSecondary">{t('blackBox.recording.problemMessage')}</Text>
      <ChangeRows
        changes={changes}
        context={{ apiVersion, oldValues: values, newValues: values }}
        initialCount={INITIAL_CHANGE_COUNT}
      />
      <Button
        label={t('blackBox.recording.fix')}
        isBusy={isSaving}
        isDisabled={isLocked}
        onPress={() => void saveWithPrompts({ changes, source: 'save' })}
      />
    </Card>
  );
}
