import { useLivePolling } from '../../components/live/useLivePolling';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { SettingsPageParameters } from '../../navigation/routes';
import { radioInputSource } from '../../state/controller/liveData';
import { ModesEditor } from './ModesEditor';

const EDITORS = { modes: ModesEditor };

export function SwitchesPage(parameters: SettingsPageParameters) {
  useLivePolling(radioInputSource);
  return (
    <SettingsPage {...parameters}>
      <SettingGroups editors={EDITORS} />
    </SettingsPage>
  );
}
