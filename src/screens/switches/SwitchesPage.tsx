import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useLivePolling } from '../../components/live/useLivePolling';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { SettingsPageParameters } from '../../navigation/routes';
import { radioInputSource } from '../../state/controller/liveData';
import { ModesEditor } from './ModesEditor';

const EDITORS = { modes: ModesEditor };

export function SwitchesPage(parameters: SettingsPageParameters) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useLivePolling(radioInputSource);
  return (
    <SettingsPage {...parameters}>
      <SettingGroups editors={EDITORS} />
      <ListRow
        icon="layers-outline"
        title={t('adjustments.bankSwitch.label')}
        subtitle={t('switches.bankSwitchHint')}
        onPress={() => navigation.navigate('SettingsPage', { pageId: 'adjustments' })}
      />
    </SettingsPage>
  );
}
