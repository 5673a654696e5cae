import { use, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { RatesChart } from '../../components/charts/RatesChart';
import { Dot } from '../../components/Dot';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useIsTransmitterOff } from '../../components/live/useIsTransmitterOff';
import { useLivePolling } from '../../components/live/useLivePolling';
import { PickerSheet } from '../../components/settings/PickerSheet';
import { SettingAnchor } from '../../components/settings/SettingAnchor';
import { SettingLabel } from '../../components/settings/SettingLabel';
import { UnconfirmedValuesContext } from '../../components/settings/settingsPageContext';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { computeMaxDifference } from '../../domain/rates/convertRates';
import { mapAxes, RATES_TYPE_KEY, type RatesType } from '../../domain/rates/rateProfile';
import { getOptionText } from '../../i18n/optionText';
import { formatAxisOutput } from '../../i18n/rateText';
import { radioInputSource } from '../../state/controller/liveData';
import { radii, sizes, spacing } from '../../theme/tokens';
import { ConversionSheet } from './ConversionSheet';
import { RatesHelpSheet } from './RatesHelpSheet';
import { useRateProfiles, type RateProfiles } from './useRateProfiles';
import { useRatesTypes } from './useRatesTypes';

interface ProfilesProps {
  readonly profiles: RateProfiles;
}

/** The rates type and the chart. */
export function CurvesCard() {
  const { t } = useTranslation();
  const profiles = useRateProfiles();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  if (!profiles) {
    return (
      <Banner title={t('ratesPage.type.unknown')} message={t('ratesPage.type.unknownMessage')} />
    );
  }

  const { saved, edited } = profiles;
  return (
    <SettingAnchor settingKeys={[RATES_TYPE_KEY]}>
      <Card>
        <Row justify="space-between" style={styles.heading}>
          <TypeSelector profiles={profiles} />
          <IconButton
            icon="help-circle-outline"
            color="textSecondary"
            label={t('ratesPage.type.help')}
            onPress={() => setIsHelpVisible(true)}
          />
        </Row>
        <LiveChart profiles={profiles} />
        {edited.type !== saved.type && <ConversionNote profiles={profiles} />}
      </Card>
      {isHelpVisible && (
        <RatesHelpSheet currentType={edited.type} onClose={() => setIsHelpVisible(false)} />
      )}
    </SettingAnchor>
  );
}

/** During a drag the slider's row renders first, and the chart follows as the phone has time. */
function LiveChart({ profiles: { saved, edited } }: ProfilesProps) {
  // The page's own read goes first, and a transmitter that is off has no sticks to show.
  const isUnconfirmed = use(UnconfirmedValuesContext);
  const isTransmitterOff = useIsTransmitterOff();
  useLivePolling(radioInputSource, !isUnconfirmed && !isTransmitterOff);

  return (
    <RatesChart
      hasStickMarkers
      profile={useDeferredValue(edited)}
      referenceProfile={useDeferredValue(saved)}
    />
  );
}

function TypeSelector({ profiles }: ProfilesProps) {
  const { t } = useTranslation();
  const types = useRatesTypes();
  const [isPicking, setIsPicking] = useState(false);
  const [targetType, setTargetType] = useState<RatesType | null>(null);
  const { saved, edited, isLocked } = profiles;
  const typeName = getOptionText('ratesType', edited.type);

  return (
    <>
      <Touchable
        aria-label={t('ratesPage.type.label')}
        aria-valuetext={typeName}
        isDisabled={isLocked}
        onPress={() => setIsPicking(true)}
        style={styles.selector}
      >
        {edited.type !== saved.type && <Dot label={t('settingsPage.row.modified')} />}
        <SettingLabel label={typeName} term={t('ratesPage.type.term')} />
        {!isLocked && <Icon name="menu-down" />}
      </Touchable>
      <PickerSheet
        isVisible={isPicking && !isLocked}
        title={t('ratesPage.type.label')}
        subtitle={t('ratesPage.type.choose')}
        options={types.map((value) => ({ value, label: getOptionText('ratesType', value) }))}
        value={edited.type}
        onChange={(type) => setTargetType(type === edited.type ? null : type)}
        onClose={() => setIsPicking(false)}
      />
      {targetType && (
        <ConversionSheet
          profiles={profiles}
          targetType={targetType}
          onClose={() => setTargetType(null)}
        />
      )}
    </>
  );
}

function ConversionNote({ profiles: { saved, edited } }: ProfilesProps) {
  const { t } = useTranslation();
  const { roll, pitch, yaw, collective } = mapAxes((axis) =>
    computeMaxDifference(saved, edited, axis),
  );
  return (
    <Text variant="caption" color="textSecondary">
      {t('ratesPage.type.converted', {
        type: getOptionText('ratesType', saved.type),
        rate: formatAxisOutput('roll', Math.max(roll, pitch, yaw)),
        pitch: formatAxisOutput('collective', collective),
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding.
  heading: { margin: -spacing.sm },
  selector: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
  },
});
