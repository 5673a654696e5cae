import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RuleId, UncheckedRule } from '../../domain/setupCheck/checkSetup';
import { formatBanks } from '../../i18n/findingText';
import { sizes } from '../../theme/tokens';

export function UncheckedRules({ rules }: { readonly rules: readonly UncheckedRule[] }) {
  const { t } = useTranslation();

  function describeReason({ missingData, banks }: UncheckedRule): string {
    const reason = t(`setupCheck.missingData.${missingData}`);
    if (banks.length === 0) return reason;
    return t('setupCheck.missingInBanks', { reason, banks: formatBanks(banks) });
  }

  return (
    <Card>
      <Stack gap="lg">
        {rules.map((rule) => (
          <Row key={rule.ruleId} accessible gap="md">
            <Icon name="help-rhombus-outline" color="textSecondary" />
            <Stack gap="xs" isFlexible>
              <Text variant="bodyStrong">{t(`setupCheck.rules.${rule.ruleId}.name`)}</Text>
              <Text variant="caption" color="textSecondary">
                {describeReason(rule)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

export function PassedRules({ ruleIds }: { readonly ruleIds: readonly RuleId[] }) {
  const { t } = useTranslation();
  return ruleIds.map((ruleId) => (
    <Row key={ruleId} gap="md">
      <Icon name="check" color="success" size={sizes.iconSmall} />
      <Stack isFlexible>
        <Text>{t(`setupCheck.rules.${ruleId}.name`)}</Text>
      </Stack>
    </Row>
  ));
}
