import { isEqual } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { HoldTarget } from '../../domain/bench/holdTarget';
import { Button } from '../Button';
import { useBenchHold } from './useBenchHold';

interface HoldButtonsProps {
  readonly target: HoldTarget;
  /** Replaces "Hold". */
  readonly holdLabel?: string;
  /** Release stays available. */
  readonly isHoldDisabled?: boolean;
}

/** Hold and Release, for a `Toolbar` or a wrapping `Row`. The hold ends when they unmount. */
export function HoldButtons({ target, holdLabel, isHoldDisabled = false }: HoldButtonsProps) {
  const { t } = useTranslation();
  const hold = useBenchHold();
  const isTargetHeld = isEqual(hold.target, target);

  return (
    <>
      <Button
        isFlexible
        variant={isTargetHeld ? 'secondary' : 'primary'}
        label={holdLabel ?? t('bench.hold')}
        isBusy={hold.status === 'sending'}
        isDisabled={isHoldDisabled || !hold.canHold}
        onPress={() => void hold.startHold(target)}
      />
      <Button
        isFlexible
        variant={isTargetHeld ? 'primary' : 'secondary'}
        icon="hand-back-right-outline"
        label={t('bench.release')}
        isBusy={hold.status === 'releasing'}
        isDisabled={!hold.canRelease}
        onPress={() => void hold.releaseHold()}
      />
    </>
  );
}
