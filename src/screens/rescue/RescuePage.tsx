import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RescueTimeline } from '../../components/charts/RescueTimeline';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { useSetting } from '../../components/settings/useSetting';
import type { SettingsPageParameters } from '../../navigation/routes';

const OFF_MODE = 0;

export function RescuePage(parameters: SettingsPageParameters) {
  return (
    <SettingsPage {...parameters}>
      <SettingGroups isGroupShown={(groupId) => groupId === 'rescueMode'} />
      <RescueOverview />
      <SettingGroups isGroupShown={(groupId) => groupId !== 'rescueMode'} />
    </SettingsPage>
  );
}

function RescueOverview() {
  const { t } = useTranslation();
  const { bank } = useSettingsPage();
  const isOff = useSetting('rescue_mode')?.value === OFF_MODE;
  if (!isOff) return <RescueTimeline bank={bank} />;
  return (
    <Banner
      tone="warning"
      title={t('rescuePage.off.title', { number: bank + 1 })}
      message={t('rescuePage.off.message')}
    />
  );
}
