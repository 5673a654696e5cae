import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { isHeadSpeedGoverned } from '../../domain/power/governor';
import type { GroupId } from '../../domain/settings/pages/pageLayouts';
import type { SettingsPageParameters } from '../../navigation/routes';
import { useSavedValues } from '../../state/edits/edits';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { BypassCurveEditor } from './BypassCurveEditor';
import { GovernorModeEditor } from './GovernorModeEditor';
import { HeadSpeedCard } from './HeadSpeedCard';
import { HeadSpeedEditor } from './HeadSpeedEditor';

const EDITORS = {
  headSpeed: HeadSpeedEditor,
  governorMode: GovernorModeEditor,
  bypassCurve: BypassCurveEditor,
};

export function GovernorPage(parameters: SettingsPageParameters) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const isGoverned = useEditedValues((values) => isHeadSpeedGoverned(values, apiVersion));
  // The order follows the saved mode, so that the group does not move while the pilot edits it.
  const isSavedGoverned = isHeadSpeedGoverned(useSavedValues(), apiVersion);
  const isShownFirst = (groupId: GroupId) =>
    groupId === (isSavedGoverned ? 'headSpeed' : 'governorMode');

  return (
    <SettingsPage {...parameters}>
      {isGoverned ? (
        <HeadSpeedCard />
      ) : (
        <Banner
          title={t('governor.notGoverned.title')}
          message={t('governor.notGoverned.message')}
        />
      )}
      <SettingGroups editors={EDITORS} isGroupShown={isShownFirst} />
      <SettingGroups editors={EDITORS} isGroupShown={(groupId) => !isShownFirst(groupId)} />
    </SettingsPage>
  );
}
