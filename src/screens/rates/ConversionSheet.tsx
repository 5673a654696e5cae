import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { RatesChart } from '../../components/charts/RatesChart';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { computeMaxDifference, convertEditedRates } from '../../domain/rates/convertRates';
import { computeAxisOutput } from '../../domain/rates/rateCurve';
import {
  RATE_AXES,
  type RateAxis,
  type RateProfile,
  type RatesType,
} from '../../domain/rates/rateProfile';
import { getOptionText } from '../../i18n/optionText';
import { formatAxisOutput } from '../../i18n/rateText';
import { useOpenModel } from '../../state/useWorkspace';
import type { RateProfiles } from './useRateProfiles';

/** A difference above this fraction of the full-stick value gets a warning. */
const MAX_CLOSE_MATCH_FRACTION = 0.05;

interface ConversionSheetProps {
  readonly profiles: RateProfiles;
  readonly targetType: RatesType;
  readonly onClose: () => void;
}

/** Previews the curves in another rates type; confirming makes them the page's edits. */
export function ConversionSheet({ profiles, targetType, onClose }: ConversionSheetProps) {
  const { t } = useTranslation();
  const { apiVersion } = useOpenModel().model;
  const { saved, edited, isLocked, setProfile } = profiles;
  const converted = useMemo(
    () => convertEditedRates({ saved, edited }, targetType, apiVersion),
    [saved, edited, targetType, apiVersion],
  );
  const isPoorMatch = RATE_AXES.some(
    (axis) =>
      computeMaxDifference(edited, converted, axis) >
      MAX_CLOSE_MATCH_FRACTION * computeAxisOutput(edited, axis, 1),
  );

  function confirmConversion() {
    setProfile(converted);
    onClose();
  }

  return (
    <Sheet
      isVisible
      title={t('ratesPage.conversion.title', { type: getOptionText('ratesType', targetType) })}
      subtitle={t('ratesPage.conversion.subtitle')}
      onClose={onClose}
      footer={
        <>
          <Button isFlexible variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            isFlexible
            label={t('ratesPage.conversion.confirm')}
            isDisabled={isLocked}
            onPress={confirmConversion}
          />
        </>
      }
    >
      {isPoorMatch && <Banner tone="warning" message={t('ratesPage.conversion.poorMatch')} />}
      <Card>
        <RatesChart
          profile={converted}
          referenceProfile={edited}
          referenceLabel={t('ratesPage.conversion.before')}
        />
      </Card>
      <Card>
        <Row aria-hidden>
          {(['axis', 'fullStick', 'difference'] as const).map((column) => (
            <Text key={column} variant="caption" color="textSecondary" style={styles[column]}>
              {t(`ratesPage.conversion.${column}`)}
            </Text>
          ))}
        </Row>
        {RATE_AXES.map((axis) => (
          <AxisDifference key={axis} axis={axis} source={edited} converted={converted} />
        ))}
      </Card>
    </Sheet>
  );
}

interface AxisDifferenceProps {
  readonly axis: RateAxis;
  readonly source: RateProfile;
  readonly converted: RateProfile;
}

function AxisDifference({ axis, source, converted }: AxisDifferenceProps) {
  const { t } = useTranslation();
  const texts = {
    axis: t(`ratesPage.axes.${axis}`),
    oldText: formatAxisOutput(axis, computeAxisOutput(source, axis, 1)),
    newText: formatAxisOutput(axis, computeAxisOutput(converted, axis, 1)),
    difference: formatAxisOutput(axis, computeMaxDifference(source, converted, axis)),
  };
  return (
    <Row accessible aria-label={t('ratesPage.conversion.row', texts)}>
      <Text variant="bodyStrong" style={styles.axis}>
        {texts.axis}
      </Text>
      <Text style={styles.fullStick}>
        {texts.oldText === texts.newText ? texts.newText : `${texts.oldText} → ${texts.newText}`}
      </Text>
      <Text variant="bodyStrong" style={styles.difference}>
        {texts.difference}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  axis: { flex: 3 },
  fullStick: { flex: 4 },
  difference: { flex: 3, textAlign: 'right' },
});
