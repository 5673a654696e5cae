import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { useSettingsEditor } from '../../components/settings/useSettingsEditor';
import { STICK_ADDRESSES } from '../../domain/settings/stickDeflection';
import type { SettingsPageParameters } from '../../navigation/routes';
import { AXIS_EDITORS } from './AxisRows';
import { CurvesCard } from './CurvesCard';
import { EasyTuningPanel } from './EasyTuningPanel';

const TUNING_MODES = ['easy', 'every'] as const;

export function RatesPage(parameters: SettingsPageParameters) {
  const { t } = useTranslation();
  const { isReadOnly } = useSettingsEditor();
  const [mode, setMode] = useState<(typeof TUNING_MODES)[number]>('every');

  return (
    <SettingsPage {...parameters} extraAddresses={STICK_ADDRESSES}>
      <CurvesCard />
      {!isReadOnly && (
        <SegmentedControl
          label={t('ratesPage.modes.label')}
          options={TUNING_MODES.map((value) => ({ value, label: t(`ratesPage.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {mode === 'easy' && !isReadOnly ? (
        <EasyTuningPanel />
      ) : (
        <SettingGroups editors={AXIS_EDITORS} isGroupShown={(groupId) => groupId !== 'ratesType'} />
      )}
    </SettingsPage>
  );
}
