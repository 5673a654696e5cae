import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { SettingsPageParameters } from '../../navigation/routes';
import { FilterChartCard } from './FilterChartCard';
import { NotchEditor } from './NotchEditor';
import { RpmFilterEditor } from './RpmFilterEditor';
import { useDrivetrainAddresses } from './useDrivetrain';

const EDITORS = { rpmFilter: RpmFilterEditor, rpmNotches: NotchEditor };

export function FiltersPage(parameters: SettingsPageParameters) {
  return (
    <SettingsPage {...parameters} extraAddresses={useDrivetrainAddresses()}>
      <FilterChartCard />
      <SettingGroups editors={EDITORS} />
    </SettingsPage>
  );
}
