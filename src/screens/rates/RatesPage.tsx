import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SettingGroups } from '../../components/settings/SettingGroups';
import { SettingsPage } from '../../components/settings/SettingsPage';
import type { SettingsPageParameters } from '../../navigation/routes';
import { useOpenModel } from '../../state/useWorkspace';
import { AXIS_EDITORS } from './AxisRows';
import { CurvesCard } from './CurvesCard';
import { EasyTuningPanel } from './EasyTuningPanel';

const TUNING_MODES = ['easy', 'every'] as const;

export function RatesPage(parameters: SettingsPageParameters) {
  const { t } = useTranslation();
  const isReview = useOpenModel().session === null;
  const [mode, setMode] = useState<(typeof TUNING_MODES)[number]>('every');

  return (
    <SettingsPage {...parameters}>
      <CurvesCard />
      {!isReview && (
        <SegmentedControl
          label={t('ratesPage.modes.label')}
          options={TUNING_MODES.map((value) => ({ value, label: t(`ratesPage.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {mode === 'easy' ? (
        <EasyTuningPanel />
      ) : (
        <SettingGroups editors={AXIS_EDITORS} isGroupShown={(groupId) => groupId !== 'ratesType'} />
      )}
    </SettingsPage>
  );
}
