import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { HoldSafetyGate } from '../../components/hold/HoldSafetyGate';
import { HoldStatus } from '../../components/hold/HoldStatus';
import { useHoldState } from '../../components/hold/useBenchHold';
import { BladeDrawing } from '../../components/illustrations/BladeDrawing';
import { EmptyState } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { useWriteLock } from '../../state/useWorkspace';

interface BenchScreenGateProps {
  readonly introduction: string;
  readonly children: ReactNode;
}

/** The body of a screen that moves servos: it appears only while disarmed and confirmed safe. */
export function BenchScreenGate({ introduction, children }: BenchScreenGateProps) {
  const { t } = useTranslation();
  const writeLock = useWriteLock();
  const { isSafetyConfirmed, lastEnd } = useHoldState();

  if (writeLock === 'armed' || writeLock === 'review' || writeLock === 'disconnected') {
    const reason = writeLock === 'armed' ? 'armed' : 'disconnected';
    return (
      <EmptyState
        icon={reason === 'armed' ? 'lock' : 'bluetooth-off'}
        color="textSecondary"
        title={t(`bench.locked.${reason}.title`)}
        message={t(`bench.locked.${reason}.message`)}
      >
        {lastEnd && <HoldStatus />}
      </EmptyState>
    );
  }

  return (
    <>
      {!isSafetyConfirmed && (
        <Card>
          <BladeDrawing degrees={0} isActive={false} height={180} />
          {lastEnd ? <HoldStatus /> : <Text color="textSecondary">{introduction}</Text>}
        </Card>
      )}
      <HoldSafetyGate>{children}</HoldSafetyGate>
    </>
  );
}
