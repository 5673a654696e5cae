import { isEqual } from 'es-toolkit';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSettingsPage } from '../../components/settings/settingsPageContext';
import { Stack } from '../../components/Stack';
import { useLatestCallback } from '../../components/useLatestCallback';
import { convertRates } from '../../domain/rates/convertRates';
import {
  EASY_SLIDERS,
  FLYING_STYLES,
  getEasyTuning,
  moveEasySlider,
  supportsEasyTuning,
  type EasySlider,
  type EasyTuning,
} from '../../domain/rates/easyTuning';
import type { RateProfile } from '../../domain/rates/rateProfile';
import { getOptionText } from '../../i18n/optionText';
import { useOpenModel } from '../../state/useWorkspace';
import { ConversionSheet } from './ConversionSheet';
import { EasySliderCard } from './EasySliderCard';
import { useRateProfiles, type RateProfiles } from './useRateProfiles';
import { useRatesTypes } from './useRatesTypes';

interface ProfilesProps {
  readonly profiles: RateProfiles;
}

export function EasyTuningPanel() {
  const { bank } = useSettingsPage();
  const profiles = useRateProfiles();
  if (!profiles) return null;
  if (!supportsEasyTuning(profiles.edited.type)) return <ConversionOffer profiles={profiles} />;
  return <EasySliders key={[bank, profiles.edited.type].join()} profiles={profiles} />;
}

function EasySliders({ profiles: { saved, edited, isLocked, setProfile } }: ProfilesProps) {
  const { apiVersion } = useOpenModel().model;
  const base = useMemo(
    () => convertRates(saved, edited.type, apiVersion),
    [saved, edited.type, apiVersion],
  );
  const [lastMove, setLastMove] = useState<{ base: RateProfile; tuning: EasyTuning } | null>(null);
  // Discard, Save or an edit elsewhere makes the remembered positions obsolete.
  const isLastMoveCurrent =
    lastMove && isEqual(lastMove.base, base) && isEqual(lastMove.tuning.profile, edited);
  const tuning = isLastMoveCurrent ? lastMove.tuning : getEasyTuning(base, edited);
  const savedPositions = getEasyTuning(base, base).positions;
  const { cyclicSpeed, yawSpeed } = tuning.positions;
  const currentStyle = FLYING_STYLES.find(
    (style) => style.cyclicSpeed === cyclicSpeed && style.yawSpeed === yawSpeed,
  );

  function applyTuning(nextTuning: EasyTuning) {
    setLastMove({ base, tuning: nextTuning });
    setProfile(nextTuning.profile);
  }

  const moveSlider = useLatestCallback((slider: EasySlider, position: number) => {
    applyTuning(moveEasySlider(base, tuning, slider, position));
  });

  const applyStyle = useLatestCallback((styleId: string) => {
    const style = FLYING_STYLES.find(({ id }) => id === styleId);
    if (!style) return;
    const withCyclicSpeed = moveEasySlider(base, tuning, 'cyclicSpeed', style.cyclicSpeed);
    applyTuning(moveEasySlider(base, withCyclicSpeed, 'yawSpeed', style.yawSpeed));
  });

  return (
    <Stack>
      <StyleSelector
        styleId={currentStyle?.id ?? null}
        isDisabled={isLocked}
        onChange={applyStyle}
      />
      {EASY_SLIDERS.map((slider) => (
        <EasySliderCard
          key={slider}
          slider={slider}
          type={edited.type}
          position={tuning.positions[slider]}
          savedPosition={savedPositions[slider]}
          isDisabled={isLocked}
          onMove={moveSlider}
        />
      ))}
    </Stack>
  );
}

interface StyleSelectorProps {
  readonly styleId: string | null;
  readonly isDisabled: boolean;
  readonly onChange: (styleId: string) => void;
}

const StyleSelector = memo(function StyleSelector({
  styleId,
  isDisabled,
  onChange,
}: StyleSelectorProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('ratesPage.easy.styles.label')}>
      <SegmentedControl
        label={t('ratesPage.easy.styles.label')}
        options={FLYING_STYLES.map(({ id }) => ({
          value: id,
          label: t(`ratesPage.easy.styles.${id}`),
        }))}
        value={styleId}
        isDisabled={isDisabled}
        onChange={onChange}
      />
    </Section>
  );
});

function ConversionOffer({ profiles }: ProfilesProps) {
  const { t } = useTranslation();
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  const targetType = useRatesTypes().find(supportsEasyTuning) ?? 'ACTUAL';
  const convertAction = {
    label: t('ratesPage.easy.convert', { type: getOptionText('ratesType', targetType) }),
    onPress: () => setIsPreviewVisible(true),
  };

  return (
    <>
      <Banner
        icon="tune-variant"
        title={t('ratesPage.easy.unsupported', {
          type: getOptionText('ratesType', profiles.edited.type),
        })}
        message={t('ratesPage.easy.unsupportedMessage')}
        action={profiles.isLocked ? undefined : convertAction}
      />
      {isPreviewVisible && (
        <ConversionSheet
          profiles={profiles}
          targetType={targetType}
          onClose={() => setIsPreviewVisible(false)}
        />
      )}
    </>
  );
}
