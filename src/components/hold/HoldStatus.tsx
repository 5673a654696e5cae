import { useTranslation } from 'react-i18next';
import { i18n } from '../../i18n/i18n';
import type { HoldState } from '../../state/benchHold';
import type { ColorName } from '../../theme/colors';
import { Dot } from '../Dot';
import { Row } from '../Stack';
import { Text } from '../Text';
import { useHoldState } from './useBenchHold';

function describeState({ status, lastEnd }: HoldState): { text: string; color: ColorName } {
  if (status !== 'idle') return { text: i18n.t(`bench.status.${status}`), color: 'accent' };
  if (!lastEnd) return { text: i18n.t('bench.status.idle'), color: 'textSecondary' };
  if (!lastEnd.isConfirmed) return { text: i18n.t('bench.status.unconfirmed'), color: 'danger' };
  return { text: i18n.t(`bench.released.${lastEnd.reason}`), color: 'textSecondary' };
}

interface HoldStatusProps {
  /** The angle being held, where the screen shows another one. */
  readonly heldAngleText?: string;
}

/** One line that says whether a hold is running, or how the last one ended. */
export function HoldStatus({ heldAngleText }: HoldStatusProps) {
  const { t } = useTranslation();
  const state = useHoldState();
  const { text, color } = describeState(state);
  const isHolding = state.status === 'holding';

  return (
    <Row gap="xs" justify="center">
      {isHolding && <Dot color="accent" />}
      <Text aria-live="polite" variant="bodyStrong" color={color} align="center">
        {isHolding && heldAngleText ? t('bench.status.holdingAt', { angle: heldAngleText }) : text}
      </Text>
    </Row>
  );
}
