import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { RatesChart } from '../../components/charts/RatesChart';
import { Text } from '../../components/Text';
import { computeAxisOutput } from '../../domain/rates/rateCurve';
import { RATE_AXES, type RateProfile } from '../../domain/rates/rateProfile';
import { getOptionText } from '../../i18n/optionText';
import { formatAxisOutput } from '../../i18n/rateText';
import { getPageTitle } from '../../i18n/settingText';
import { TableHeading, TableRow, type ColumnNames } from './ComparisonTable';

const STICK_POSITIONS = [
  { id: 'full', stick: 1 },
  { id: 'half', stick: 0.5 },
] as const;

interface RateComparisonProps {
  readonly names: ColumnNames;
  /** Undefined if the rates type or one of its numbers is missing. */
  readonly ownProfile: RateProfile | undefined;
  readonly otherProfile: RateProfile | undefined;
}

/** One bank's curves in one chart, and their values side by side. */
export function RateComparison({ names, ownProfile, otherProfile }: RateComparisonProps) {
  const { t } = useTranslation();
  const getTexts = (format: (profile: RateProfile) => string) => ({
    ownText: ownProfile && format(ownProfile),
    otherText: otherProfile && format(otherProfile),
  });

  return (
    <>
      <Card>
        {ownProfile ? (
          <RatesChart
            profile={ownProfile}
            referenceProfile={otherProfile}
            referenceLabel={names.otherName}
          />
        ) : (
          <Text color="textSecondary">{t('compare.noCurves')}</Text>
        )}
      </Card>
      <Card>
        <TableHeading title={getPageTitle('rates')} names={names} />
        <TableRow
          label={t('compare.ratesType')}
          names={names}
          {...getTexts(({ type }) => getOptionText('ratesType', type))}
        />
        {RATE_AXES.flatMap((axis) =>
          STICK_POSITIONS.map(({ id, stick }) => (
            <TableRow
              key={`${axis} ${id}`}
              label={t(`ratesPage.axes.${axis}`)}
              detail={t(`compare.sticks.${id}`)}
              names={names}
              {...getTexts((profile) =>
                formatAxisOutput(axis, computeAxisOutput(profile, axis, stick)),
              )}
            />
          )),
        )}
      </Card>
    </>
  );
}
