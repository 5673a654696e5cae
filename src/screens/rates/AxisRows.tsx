import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { useSetting } from '../../components/settings/useSetting';
import { Text } from '../../components/Text';
import { getRateKey, getRateProfile, type RateAxis } from '../../domain/rates/rateProfile';
import { getRateSliderRange } from '../../domain/rates/rateSliderRange';
import { useEditedValues } from '../../state/edits/useEditedValues';

/** The three numbers of one axis, starting with the one that sets its full-stick rate. */
function AxisRows({ axis }: { readonly axis: RateAxis }) {
  const { t } = useTranslation();
  const { bank } = useSettingsPage();
  const type = useEditedValues((values) => getRateProfile(values, bank)?.type);
  if (type === 'NONE') return <Text color="textSecondary">{t('ratesPage.type.nothingToSet')}</Text>;

  const parameters =
    type === 'ACTUAL' || type === 'QUICK'
      ? (['superRate', 'rcRate', 'expo'] as const)
      : (['rcRate', 'superRate', 'expo'] as const);
  return parameters.map((parameter) => (
    <SettingRow
      key={[parameter, bank, type].join()}
      settingKey={getRateKey(axis, parameter)}
      sliderRange={type && getRateSliderRange(type, axis, parameter)}
    />
  ));
}

function RollRows() {
  const { t } = useTranslation();
  const polarSetting = useSetting('cyclic_polar');
  return (
    <>
      {polarSetting?.value === 1 && (
        <Banner
          tone="warning"
          message={t('ratesPage.rollUnused', { label: polarSetting.text.label })}
        />
      )}
      <AxisRows axis="roll" />
    </>
  );
}

export const AXIS_EDITORS = {
  rollRates: RollRows,
  pitchRates: () => <AxisRows axis="pitch" />,
  yawRates: () => <AxisRows axis="yaw" />,
  collectiveRates: () => <AxisRows axis="collective" />,
};
