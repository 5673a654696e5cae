import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Checklist } from '../../components/Checklist';
import type { RuleId, UncheckedRule } from '../../domain/setupCheck/checkSetup';
import { formatBanks } from '../../i18n/findingText';

export function UncheckedRules({ rules }: { readonly rules: readonly UncheckedRule[] }) {
  const { t } = useTranslation();
  const items = rules.map(({ ruleId, missingData, banks }) => {
    const reason = t(`setupCheck.missingData.${missingData}`);
    return {
      label: t(`setupCheck.rules.${ruleId}.name`),
      detail:
        banks.length > 0
          ? t('setupCheck.missingInBanks', { reason, banks: formatBanks(banks) })
          : reason,
      status: 'pending' as const,
    };
  });
  return (
    <Card>
      <Checklist items={items} />
    </Card>
  );
}

export function PassedRules({ ruleIds }: { readonly ruleIds: readonly RuleId[] }) {
  const { t } = useTranslation();
  const items = ruleIds.map((ruleId) => ({
    label: t(`setupCheck.rules.${ruleId}.name`),
    status: 'done' as const,
  }));
  return <Checklist items={items} />;
}
