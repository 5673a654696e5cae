import { FastTelemetryOffer } from '../../components/flights/FastTelemetryOffer';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { SettingsPageParameters } from '../../navigation/routes';
import { SensorsEditor } from './SensorsEditor';

const EDITORS = { telemetrySensors: SensorsEditor };

export function TelemetryPage(parameters: SettingsPageParameters) {
  return (
    <SettingsPage {...parameters}>
      <FastTelemetryOffer />
      <SettingGroups editors={EDITORS} />
    </SettingsPage>
  );
}
