import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../state/useAppState';
import type { ColorName } from '../../theme/colors';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { useLatestCallback } from '../useLatestCallback';

const REPEAT_INTERVAL_MS = 90;

interface StepperProps {
  /** The name of the value, for the buttons' accessible names. */
  readonly label: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly step: number;
  readonly isDisabled: boolean;
  readonly onValueChange: (value: number) => void;
  /** Shown between the buttons: a slider, or the value. */
  readonly children: ReactNode;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step,
  isDisabled,
  onValueChange,
  children,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <StepButton
        icon="minus"
        label={t('settingsPage.row.decrease', { label })}
        isDisabled={isDisabled || value <= min}
        onStep={() => onValueChange(Math.max(value - step, min))}
      />
      <Stack isFlexible>{children}</Stack>
      <StepButton
        icon="plus"
        label={t('settingsPage.row.increase', { label })}
        isDisabled={isDisabled || value >= max}
        onStep={() => onValueChange(Math.min(value + step, max))}
      />
    </Row>
  );
}

interface StepButtonProps {
  readonly icon: 'minus' | 'plus';
  readonly label: string;
  readonly isDisabled: boolean;
  readonly fill?: ColorName;
  readonly size?: number;
  readonly onStep: () => void;
}

/** Repeats while it is held: each step renders a new `onStep`, which schedules the next. */
export function StepButton({ onStep, ...props }: StepButtonProps) {
  const { clock } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && props.isDisabled) setIsHeld(false);
  const handlePress = useLatestCallback(onStep);
  const startRepeating = useCallback(() => setIsHeld(true), []);
  const stopRepeating = useCallback(() => setIsHeld(false), []);

  useEffect(
    () => (isHeld ? clock.setTimer(onStep, REPEAT_INTERVAL_MS) : undefined),
    [clock, isHeld, onStep],
  );

  return (
    <IconButton
      fill="page"
      onPress={handlePress}
      onLongPress={startRepeating}
      onPressOut={stopRepeating}
      {...props}
    />
  );
}
