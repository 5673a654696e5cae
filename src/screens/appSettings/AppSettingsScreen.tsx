import { useTranslation } from 'react-i18next';
import { ModelScreen } from '../../components/ModelScreen';
import { Screen } from '../../components/Screen';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { DataSection } from './DataSection';
import { SupportSection } from './SupportSection';

export function AppSettingsTab() {
  const { t } = useTranslation();
  return (
    <ModelScreen variant="tab" title={t('appSettings.title')}>
      <AppearanceSection />
      <DataSection />
      <SupportSection hasHelpLink={false} />
      <AboutSection />
    </ModelScreen>
  );
}

/** The same settings from the front screen, which has no Help tab. */
export function AppSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('appSettings.title')} backLabel={t('connect.backLabel')}>
      <AppearanceSection />
      <DataSection />
      <SupportSection hasHelpLink />
      <AboutSection />
    </Screen>
  );
}
