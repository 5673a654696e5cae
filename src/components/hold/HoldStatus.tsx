import { isEqual } from 'es-toolkit';
import { BLADE_AXES, getTargetDegrees, type HoldTarget } from '../../domain/bench/holdTarget';
import { formatDegrees } from '../../i18n/formatDegrees';
import { i18n } from '../../i18n/i18n';
import type { HoldState } from '../../state/controller/benchHold';
import type { ColorName } from '../../theme/colors';
import { Dot } from '../Dot';
import { Row } from '../Stack';
import { Text } from '../Text';
import { useHoldState } from './useBenchHold';

function describeTarget(target: HoldTarget): string {
  if (target.kind === 'servo') {
    const angle = formatDegrees(target.degrees, 0);
    return i18n.t('bench.held.servo', { number: target.servoNumber, angle });
  }
  const axis =
    target.kind === 'tail'
      ? 'tail'
      : (BLADE_AXES.find((candidate) => getTargetDegrees(target, candidate)) ?? 'collective');
  const angle = formatDegrees(getTargetDegrees(target, axis) ?? 0);
  return i18n.t(`bench.held.${axis}`, { angle });
}

function describeState(
  { status, target, lastEnd }: HoldState,
  shownTarget: HoldTarget | undefined,
): { text: string; color: ColorName } {
  if (status === 'holding' && target && shownTarget && !isEqual(target, shownTarget)) {
    return { text: describeTarget(target), color: 'accent' };
  }
  if (status !== 'idle') return { text: i18n.t(`bench.status.${status}`), color: 'accent' };
  if (!lastEnd) return { text: i18n.t('bench.status.idle'), color: 'textSecondary' };
  if (!lastEnd.isConfirmed) return { text: i18n.t('bench.status.unconfirmed'), color: 'danger' };
  return { text: i18n.t(`bench.released.${lastEnd.reason}`), color: 'textSecondary' };
}

interface HoldStatusProps {
  /** The target on screen. If another one is being held, the line names that one. */
  readonly shownTarget?: HoldTarget;
}

/** One line that says whether a hold is running, or how the last one ended. */
export function HoldStatus({ shownTarget }: HoldStatusProps) {
  const state = useHoldState();
  const { text, color } = describeState(state, shownTarget);
  return (
    <Row gap="xs" justify="center">
      {state.status === 'holding' && <Dot color="accent" />}
      <Text aria-live="polite" variant="bodyStrong" color={color} align="center">
        {text}
      </Text>
    </Row>
  );
}
