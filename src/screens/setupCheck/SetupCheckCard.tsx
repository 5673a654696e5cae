import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { getFindingText } from '../../i18n/findingText';
import { useSetupReport } from '../../state/controller/setupCheck';
import { getSetupVerdict, VERDICT_SYMBOLS } from './setupVerdict';

/** The number of findings, and the most serious one, for Model home. */
export function SetupCheckCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useSetupReport();
  const verdict = getSetupVerdict(report);
  const { findings, passedRuleIds, uncheckedRules } = report;
  const [firstFinding] = findings;
  const counts = { passedCount: passedRuleIds.length, uncheckedCount: uncheckedRules.length };

  return (
    <ListRow
      icon={VERDICT_SYMBOLS[verdict].icon}
      iconColor={VERDICT_SYMBOLS[verdict].color}
      title={
        verdict === 'clear' || verdict === 'unread'
          ? t(`setupCheck.card.${verdict}`)
          : t('setupCheck.card.findings', { count: findings.length })
      }
      subtitle={
        firstFinding ? getFindingText(firstFinding).title : t('setupCheck.card.counts', counts)
      }
      onPress={() => navigation.navigate('SetupCheck')}
    />
  );
}
