import { RATES_TYPE_KEY, RATES_TYPES, type RatesType } from '../../domain/rates/rateProfile';
import { getSettingDef } from '../../domain/settings/catalog';
import { useOpenModel } from '../../state/useWorkspace';

/** The rates types of the model's firmware, newest first. */
export function useRatesTypes(): RatesType[] {
  const { options } = getSettingDef(useOpenModel().model.apiVersion, RATES_TYPE_KEY);
  return options.flatMap(({ value }) => RATES_TYPES[value] ?? []).reverse();
}
