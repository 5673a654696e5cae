import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { SettingsPageParameters } from '../../navigation/routes';
import { PackCard } from './PackCard';
import { ProfilesEditor } from './ProfilesEditor';

const EDITORS = { batteryProfiles: ProfilesEditor };

export function BatteryPage(parameters: SettingsPageParameters) {
  return (
    <SettingsPage {...parameters}>
      <PackCard />
      <SettingGroups editors={EDITORS} />
    </SettingsPage>
  );
}
