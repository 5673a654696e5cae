import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { Card } from '../../components/Card';
import { AttitudeCard } from '../../components/live/AttitudeCard';
import { BoardDrawing } from '../../components/live/BoardDrawing';
import { LevelCalibrationButton } from '../../components/live/LevelCalibrationButton';
import { MountingPicker } from '../../components/live/MountingPicker';
import { useLivePolling } from '../../components/live/useLivePolling';
import { Section } from '../../components/Section';
import {
  GroupRows,
  SettingGroups,
  type GroupEditorProps,
} from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { usePageEdits } from '../../components/settings/usePageEdits';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { Dot } from '../../components/Dot';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  ALIGNMENT_KEYS,
  getAlignmentValues,
  getBoardAlignment,
} from '../../domain/radio/boardMounting';
import type { SettingsPageParameters } from '../../navigation/routes';
import { liveStatusSource } from '../../state/controller/liveData';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';

const EDITORS = { boardMounting: MountingEditor };

export function OrientationPage(parameters: SettingsPageParameters) {
  const { t } = useTranslation();
  const { session } = useOpenModel();
  useLivePolling(liveStatusSource);

  return (
    <SettingsPage {...parameters} title={t('home.tileTitles.orientation')}>
      <SettingGroups editors={EDITORS} isGroupShown={(id) => id === 'boardMounting'} />
      {session && (
        <Section title={t('orientation.check')} description={t('orientation.checkDescription')}>
          <AttitudeCard />
          <LevelCalibrationButton />
        </Section>
      )}
      <SettingGroups isGroupShown={(id) => id !== 'boardMounting'} />
    </SettingsPage>
  );
}

function MountingEditor({ group }: GroupEditorProps) {
  const { t } = useTranslation();
  const { targetKey } = useSettingsPage();
  const { editValues, isLocked } = useSettingsEditor();
  const alignment = useEditedValues(getBoardAlignment);
  const isModified = usePageEdits(ALIGNMENT_KEYS, (edits) => edits.length > 0);
  if (!alignment) return null;

  return (
    <>
      <Card>
        <BoardDrawing alignment={alignment} />
        <MountingPicker
          alignment={alignment}
          isDisabled={isLocked}
          onChange={(newAlignment) => editValues(getAlignmentValues(newAlignment))}
        />
        {isModified && (
          <Row>
            <Dot label={t('settingsPage.row.modified')} />
            <Stack isFlexible>
              <Text variant="caption" color="textSecondary">
                {t('orientation.pending')}
              </Text>
            </Stack>
          </Row>
        )}
      </Card>
      <Accordion
        title={t('orientation.angles')}
        subtitle={t('orientation.angleSummary', alignment)}
        isInitiallyExpanded={ALIGNMENT_KEYS.some((key) => key === targetKey)}
      >
        <GroupRows group={group} />
      </Accordion>
    </>
  );
}
