import { Circle } from 'react-native-svg';
import { RATE_AXES, type RateAxis } from '../../domain/rates/rateProfile';
import { computeStickDeflection } from '../../domain/settings/stickDeflection';
import { useChannelPulse } from '../../state/controller/useLiveData';
import { useSavedValues } from '../../state/edits/edits';
import { useTheme } from '../../theme/theme';

const RADIUS = 6;

interface StickMarkerProps {
  readonly axis: RateAxis;
  /** Maps a deflection in 0…1 to the coordinates of the enclosing SVG. */
  readonly getPoint: (deflection: number) => readonly [number, number];
}

/** A dot that follows a stick. The screen must poll `radioInputSource` and read `STICK_ADDRESSES`. */
export function StickMarker({ axis, getPoint }: StickMarkerProps) {
  const { colors } = useTheme();
  const values = useSavedValues();
  // The channels after the channel map have the order of `RATE_AXES`.
  const pulseUs = useChannelPulse(RATE_AXES.indexOf(axis));
  const deflection = pulseUs === null ? undefined : computeStickDeflection(values, axis, pulseUs);
  if (deflection === undefined) return null;

  const [cx, cy] = getPoint(deflection);
  return (
    <Circle
      testID={`${axis}-stick`}
      cx={cx}
      cy={cy}
      r={RADIUS}
      fill={colors[axis]}
      stroke={colors.card}
      strokeWidth={2}
    />
  );
}
