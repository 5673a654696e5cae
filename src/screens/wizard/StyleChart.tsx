import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { RatesChart } from '../../components/charts/RatesChart';
import { useLivePolling } from '../../components/live/useLivePolling';
import { STICK_ADDRESSES } from '../../domain/settings/stickDeflection';
import { getAnswer } from '../../domain/wizard/field';
import { createStyleProfile, listFlyableBanks } from '../../domain/wizard/questions/ratesQuestions';
import { radioInputSource } from '../../state/controller/liveData';
import { useValuesRefresh } from '../../state/controller/useValuesRefresh';
import type { QuestionProps } from './useWizard';

/** The first bank's curves, and dashed those of the last bank with another style. Dots follow the sticks. */
export function StyleChart({ context }: QuestionProps) {
  const { t } = useTranslation();
  useValuesRefresh(STICK_ADDRESSES);
  useLivePolling(radioInputSource);
  const [firstBank = 0, ...otherBanks] = listFlyableBanks(context, 'rate');
  const getStyle = (bank: number) => getAnswer(context, 'flyingStyle', bank);
  const otherBank = otherBanks.filter((bank) => getStyle(bank) !== getStyle(firstBank)).at(-1);
  const referenceProps = otherBank !== undefined && {
    referenceProfile: createStyleProfile(context, otherBank),
    referenceLabel: t('wizard.fields.labels.flyingStyle', { bankNumber: otherBank + 1 }),
  };
  return (
    <Card>
      <RatesChart
        hasStickMarkers
        profile={createStyleProfile(context, firstBank)}
        {...referenceProps}
      />
    </Card>
  );
}
