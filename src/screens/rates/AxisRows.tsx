import { useTranslation } from 'react-i18next';
import { SettingRow } from '../../components/settings/SettingRow';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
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

export const AXIS_EDITORS = {
  rollRates: () => <AxisRows axis="roll" />,
  pitchRates: () => <AxisRows axis="pitch" />,
  yawRates: () => <AxisRows axis="yaw" />,
  collectiveRates: () => <AxisRows axis="collective" />,
};
