import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getBenchHold } from '../../state/controller/benchHold';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { useHoldState } from './useBenchHold';

/** Shows its children only after the safety confirmation of the current connection. */
export function HoldSafetyGate({ children }: { readonly children: ReactNode }) {
  const { t } = useTranslation();
  const benchHold = getBenchHold(useOpenModel());
  const isLocked = useWriteLock() !== null;
  if (useHoldState().isSafetyConfirmed) return children;

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Icon name="shield-alert-outline" color="warning" />
        <Stack gap="xs" isFlexible>
          <Text variant="label">{t('bench.safety.title')}</Text>
          <Text color="textSecondary">{t('bench.safety.message')}</Text>
        </Stack>
      </Row>
      <Button
        label={t('bench.safety.statement')}
        aria-label={t('bench.safety.confirm')}
        isDisabled={isLocked}
        onPress={() => benchHold.confirmSafety()}
      />
    </Card>
  );
}
