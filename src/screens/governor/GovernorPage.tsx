import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { isHeadSpeedGoverned } from '../../domain/power/governor';
import type { SettingsPageParameters } from '../../navigation/routes';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { useOpenModel } from '../../state/useWorkspace';
import { BypassCurveEditor } from './BypassCurveEditor';
import { GovernorModeEditor } from './GovernorModeEditor';
import { HeadSpeedCard } from './HeadSpeedCard';

const EDITORS = { governorMode: GovernorModeEditor, bypassCurve: BypassCurveEditor };

export function GovernorPage(parameters: SettingsPageParameters) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const isGoverned = useEditedValues((values) => isHeadSpeedGoverned(values, apiVersion));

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
      <SettingGroups editors={EDITORS} />
    </SettingsPage>
  );
}
