import type { ComponentType } from 'react';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { PageId } from '../../domain/settings/settingDef';
import type { ScreenProps, SettingsPageParameters } from '../../navigation/routes';
import { AdjustmentsPage } from '../adjustments/AdjustmentsPage';
import { OrientationPage } from '../orientation/OrientationPage';
import { PortsPage } from '../ports/PortsPage';
import { BatteryPage } from '../battery/BatteryPage';
import { FiltersPage } from '../filters/FiltersPage';
import { GovernorPage } from '../governor/GovernorPage';
import { MotorPage } from '../motor/MotorPage';
import { OtherPage } from '../other/OtherPage';
import { RescuePage } from '../rescue/RescuePage';
import { RatesPage } from '../rates/RatesPage';
import { ReceiverPage } from '../receiver/ReceiverPage';
import { ServosPage } from '../servos/ServosPage';
import { SwitchesPage } from '../switches/SwitchesPage';
import { TelemetryPage } from '../telemetry/TelemetryPage';
import { TravelPage } from '../travel/TravelPage';

/** A page that is not listed here uses the template with plain rows. */
const PAGE_COMPONENTS: Partial<Record<PageId, ComponentType<SettingsPageParameters>>> = {
  rates: RatesPage,
  battery: BatteryPage,
  filters: FiltersPage,
  governor: GovernorPage,
  motor: MotorPage,
  other: OtherPage,
  rescue: RescuePage,
  adjustments: AdjustmentsPage,
  orientation: OrientationPage,
  ports: PortsPage,
  receiver: ReceiverPage,
  switches: SwitchesPage,
  telemetry: TelemetryPage,
  servos: ServosPage,
  travel: TravelPage,
};

export function SettingsPageScreen({ route }: ScreenProps<'SettingsPage'>) {
  const { pageId, settingKey, bank } = route.params;
  const Page = PAGE_COMPONENTS[pageId] ?? SettingsPage;
  // New parameters, as after a search, open the page afresh.
  return <Page key={[pageId, settingKey, bank].join()} {...route.params} />;
}
