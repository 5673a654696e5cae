import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { hasDrivenTail } from '../../domain/power/gearing';
import type { SettingsPageParameters } from '../../navigation/routes';
import { useEditedValues } from '../../state/edits/useEditedValues';
import { GearingEditor } from './GearingEditor';

const EDITORS = { gearing: GearingEditor };
const EXTRA_ADDRESSES = [{ key: 'tail_rotor_mode', bank: null }];
const TAIL_POLE_COUNT_KEY = 'motor_poles[1]';

export function MotorPage(parameters: SettingsPageParameters) {
  const { t } = useTranslation();
  const isTailDriven = useEditedValues(hasDrivenTail);

  return (
    <SettingsPage {...parameters} extraAddresses={EXTRA_ADDRESSES}>
      <SettingGroups editors={EDITORS} isGroupShown={(groupId) => groupId === 'gearing'} />
      <Banner icon="shield-check-outline" message={t('motor.neverRuns')} />
      <SettingGroups
        isGroupShown={(groupId) => groupId !== 'gearing'}
        isSettingShown={(key) => key !== TAIL_POLE_COUNT_KEY || !isTailDriven}
      />
    </SettingsPage>
  );
}
