import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { PromptDialog } from '../../components/PromptDialog';
import { Stack } from '../../components/Stack';
import { SwitchRow } from '../../components/SwitchRow';
import { showErrorToast } from '../../components/toast';
import { MAX_NOTE_LENGTH } from '../../domain/blackbox/flightNote';
import type { StoredLog } from '../../domain/blackbox/storedLog';
import { getFlightTitle } from '../../i18n/flightText';
import { recordFlightNote, useFlightNote } from '../../state/logs/flightNotes';
import { useOpenModel } from '../../state/useWorkspace';

export function FlightNoteRows({ log }: { readonly log: StoredLog }) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const note = useFlightNote(log.id);
  const [isEditing, setIsEditing] = useState(false);

  function markFlight(isGood: boolean) {
    recordFlightNote(openModel, log.id, { ...note, isGood }).catch(showErrorToast);
  }

  async function saveText(text: string) {
    await recordFlightNote(openModel, log.id, { ...note, text });
    setIsEditing(false);
  }

  return (
    <Stack>
      <SwitchRow
        icon={note.isGood ? 'star' : 'star-outline'}
        title={t('flightTune.markGood')}
        subtitle={t('flightTune.markGoodHint')}
        isOn={note.isGood}
        onChange={markFlight}
      />
      <ListRow
        icon="note-edit-outline"
        title={t(note.text ? 'flightTune.note.edit' : 'flightTune.note.add')}
        subtitle={note.text || t('flightTune.note.addHint')}
        onPress={() => setIsEditing(true)}
      />
      <PromptDialog
        isVisible={isEditing}
        isOptional
        isMultiline
        title={t('flightTune.note.title', { title: getFlightTitle(log) })}
        label={t('flightTune.note.label')}
        hint={t('flightTune.note.addHint')}
        initialValue={note.text}
        maxLength={MAX_NOTE_LENGTH}
        onSubmit={saveText}
        onCancel={() => setIsEditing(false)}
      />
    </Stack>
  );
}
