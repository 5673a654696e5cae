import type { ComponentType } from 'react';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { PageId } from '../../domain/settings/settingDef';
import type { ScreenProps, SettingsPageParameters } from '../../navigation/routes';
import { RatesPage } from '../rates/RatesPage';
import { ServosPage } from '../servos/ServosPage';
import { TravelPage } from '../travel/TravelPage';

/** A page that is not listed here uses the template with plain rows. */
const PAGE_COMPONENTS: Partial<Record<PageId, ComponentType<SettingsPageParameters>>> = {
  rates: RatesPage,
  servos: ServosPage,
  travel: TravelPage,
};

export function SettingsPageScreen({ route }: ScreenProps<'SettingsPage'>) {
  const { pageId, settingKey, bank } = route.params;
  const Page = PAGE_COMPONENTS[pageId] ?? SettingsPage;
  // New parameters, as after a search, open the page afresh.
  return <Page key={[pageId, settingKey, bank].join()} {...route.params} />;
}
