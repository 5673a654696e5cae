import { round } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SettingHeading } from '../../components/settings/SettingHeading';
import { widenRange } from '../../components/settings/sliderRange';
import { Stepper } from '../../components/settings/Stepper';
import { ValueReadout } from '../../components/settings/ValueReadout';
import { ValueSlider } from '../../components/settings/ValueSlider';
import { getEasySliderRange, type EasySlider } from '../../domain/rates/easyTuning';
import type { RatesType } from '../../domain/rates/rateProfile';
import { getSettingDef } from '../../domain/settings/catalog';
import { toDisplayValue } from '../../domain/settings/valueConversion';
import { formatAxisOutput } from '../../i18n/rateText';
import { useSavedValue } from '../../state/edits/edits';
import { useOpenModel } from '../../state/useWorkspace';

const COLLECTIVE_LIMIT_KEY = 'mixer_input.SC.max';

interface EasySliderCardProps {
  readonly slider: EasySlider;
  readonly type: RatesType;
  readonly position: number;
  readonly savedPosition: number;
  readonly isDisabled: boolean;
  readonly onMove: (slider: EasySlider, position: number) => void;
}

/** The mixer's collective limit in degrees, if it has been read. */
function useCollectiveLimit(): number | undefined {
  const def = getSettingDef(useOpenModel().model.apiVersion, COLLECTIVE_LIMIT_KEY);
  const wireValue = useSavedValue({ key: COLLECTIVE_LIMIT_KEY, bank: null });
  return typeof wireValue === 'number' ? toDisplayValue(def, wireValue) : undefined;
}

export const EasySliderCard = memo(function EasySliderCard({
  slider,
  type,
  position,
  savedPosition,
  isDisabled,
  onMove,
}: EasySliderCardProps) {
  const { t } = useTranslation();
  const text = t(`ratesPage.easy.${slider}`, { returnObjects: true });
  const { step, ...pilotRange } = getEasySliderRange(type, slider, useCollectiveLimit());
  const range = widenRange(pilotRange, position, savedPosition);
  const isModified = position !== savedPosition;
  const controlProps = {
    label: text.label,
    value: position,
    step,
    isDisabled,
    onValueChange: (value: number) => onMove(slider, value),
  };

  function formatPosition(value: number): string {
    if (slider === 'calmness') return t('ratesPage.easy.percent', { value });
    if (slider === 'bladePitch') return t('ratesPage.bladePitch', { value: round(value, 2) });
    return formatAxisOutput('roll', value);
  }

  return (
    <Card>
      <SettingHeading {...text} isModified={isModified}>
        <ValueReadout
          label={text.label}
          valueText={formatPosition(position)}
          oldValueText={isModified ? String(round(savedPosition, 2)) : undefined}
        />
      </SettingHeading>
      <Stepper {...controlProps} {...range}>
        <ValueSlider
          {...controlProps}
          valueText={formatPosition(position)}
          savedValue={savedPosition}
          range={range}
          lowEnd={text.lowEnd}
          highEnd={text.highEnd}
        />
      </Stepper>
    </Card>
  );
});
