import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { getFindingText } from '../../i18n/findingText';
import { useSetupReport } from '../../state/controller/setupCheck';
import { useSetupVerdict, VERDICT_SYMBOLS } from './setupVerdict';

/** The number of findings, and the most serious one, for Model home. */
export function SetupCheckCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useSetupReport();
  const verdict = useSetupVerdict(report);
  const { findings, passedRuleIds, uncheckedRules } = report;
  const [firstFinding] = findings;
  const counts = { passedCount: passedRuleIds.length, uncheckedCount: uncheckedRules.length };
  const summary =
    verdict === 'reading' ? t('setupCheck.reading') : t('setupCheck.card.counts', counts);

  return (
    <ListRow
      icon={VERDICT_SYMBOLS[verdict].icon}
      iconColor={VERDICT_SYMBOLS[verdict].color}
      title={
        verdict === 'stop' || verdict === 'warn'
          ? t('setupCheck.card.findings', { count: findings.length })
          : t(`setupCheck.card.${verdict}`)
      }
      subtitle={firstFinding ? getFindingText(firstFinding).title : summary}
      onPress={() => navigation.navigate('SetupCheck')}
    />
  );
}
