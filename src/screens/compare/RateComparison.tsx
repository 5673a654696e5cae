import { upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { RatesChart } from '../../components/charts/RatesChart';
import { ComparisonTable } from '../../components/lists/ComparisonTable';
import { Text } from '../../components/Text';
import { computeAxisOutput } from '../../domain/rates/rateCurve';
import { RATE_AXES, type RateProfile } from '../../domain/rates/rateProfile';
import { getOptionText } from '../../i18n/optionText';
import { formatAxisOutput } from '../../i18n/rateText';

const STICK_POSITIONS = [
  { id: 'full', stick: 1 },
  { id: 'half', stick: 0.5 },
] as const;

interface RateComparisonProps {
  readonly ownName: string;
  readonly otherName: string;
  /** Undefined if the rates type or one of its numbers is missing. */
  readonly ownProfile: RateProfile | undefined;
  readonly otherProfile: RateProfile | undefined;
}

/** One bank's curves in one chart, and their values side by side. */
export function RateComparison({
  ownName,
  otherName,
  ownProfile,
  otherProfile,
}: RateComparisonProps) {
  const { t } = useTranslation();
  const formatTexts = (format: (profile: RateProfile) => string) =>
    [ownProfile, otherProfile].map((profile) => (profile ? format(profile) : null));
  const typeRow = {
    label: t('compare.ratesType'),
    texts: formatTexts(({ type }) => getOptionText('ratesType', type)),
  };
  const listAxisRows = ({ id, stick }: (typeof STICK_POSITIONS)[number]) =>
    RATE_AXES.map((axis) => ({
      label: t(`ratesPage.axes.${axis}`),
      accessibilityLabel: `${t(`ratesPage.axes.${axis}`)} ${t(`compare.sticks.${id}`)}`,
      texts: formatTexts((profile) =>
        formatAxisOutput(axis, computeAxisOutput(profile, axis, stick)),
      ),
    }));

  return (
    <>
      <Card>
        {ownProfile ? (
          <RatesChart
            profile={ownProfile}
            referenceProfile={otherProfile}
            referenceLabel={otherName}
          />
        ) : (
          <Text color="textSecondary">{t('compare.noCurves')}</Text>
        )}
      </Card>
      {STICK_POSITIONS.map((position, index) => (
        <Card key={position.id}>
          <ComparisonTable
            title={upperFirst(t(`compare.sticks.${position.id}`))}
            columns={[{ name: ownName }, { name: otherName }]}
            rows={index === 0 ? [typeRow, ...listAxisRows(position)] : listAxisRows(position)}
          />
        </Card>
      ))}
    </>
  );
}
