import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { SettingsPageParameters } from '../../navigation/routes';
import { useOpenModel } from '../../state/useWorkspace';

/** The settings that belong to no other page, and the identity of the controller. */
export function OtherPage(parameters: SettingsPageParameters) {
  const { t } = useTranslation();
  const { firmwareVersion, bankCounts, controllerUid } = useOpenModel().model;

  return (
    <SettingsPage {...parameters}>
      <SettingGroups />
      <Section title={t('otherPage.controller')}>
        <ListRow accessible icon="chip" title={t('otherPage.firmware')} value={firmwareVersion} />
        <ListRow
          accessible
          icon="layers-outline"
          title={t('otherPage.banks')}
          value={t('otherPage.bankCounts', bankCounts)}
        />
        <ListRow
          accessible
          icon="identifier"
          title={t('otherPage.serialNumber')}
          subtitle={controllerUid}
        />
      </Section>
    </SettingsPage>
  );
}
