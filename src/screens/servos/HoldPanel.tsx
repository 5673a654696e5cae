import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HoldButtons } from '../../components/hold/HoldButtons';
import { HoldSafetyGate } from '../../components/hold/HoldSafetyGate';
import { HoldStatus } from '../../components/hold/HoldStatus';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { HoldTarget } from '../../domain/bench/holdTarget';
import { useWriteLock } from '../../state/useWorkspace';

interface HoldPanelProps {
  readonly target: HoldTarget;
  readonly openLabel: string;
  readonly note: string;
  /** Controls that change `target`. */
  readonly children?: ReactNode;
}

/** A button that opens the controls of a hold. Renders nothing in Review. */
export function HoldPanel({ target, openLabel, note, children }: HoldPanelProps) {
  const writeLock = useWriteLock();
  const [isOpen, setIsOpen] = useState(false);
  if (writeLock === 'review') return null;

  if (!isOpen) {
    return (
      <Button
        variant="secondary"
        icon="hand-back-right-outline"
        label={openLabel}
        isDisabled={writeLock !== null}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <HoldSafetyGate>
      <Card>
        {children}
        <HoldStatus shownTarget={target} />
        <Row isWrapping>
          <HoldButtons target={target} />
        </Row>
        <Text variant="caption" color="textSecondary" align="center">
          {note}
        </Text>
      </Card>
    </HoldSafetyGate>
  );
}
