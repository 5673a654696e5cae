import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Attitude } from '../../msp/liveData';
import { useTheme } from '../../theme/theme';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

/** A smaller tilt reads as level. */
const LEVEL_TOLERANCE_DEGREES = 1;
const MAX_DIAL_SIZE = 140;

type Axis = keyof Attitude;

/** Each silhouette is drawn so that a positive angle turns it clockwise. */
const SILHOUETTES: Record<Axis, { body: string; frame: string; rotor: string }> = {
  roll: {
    body: 'M0 -14C9 -14 11 -2 10 6C9 12 5 13 0 13C-5 13 -9 12 -10 6C-11 -2 -9 -14 0 -14Z',
    frame: 'M0 -14V-23M-6 12Q-13 15 -15 22M6 12Q13 15 15 22',
    rotor: 'M-37 -22H37M5 -9V9',
  },
  pitch: {
    body: 'M36 9C31 -2 19 -11 6 -11C0 -11 -3 -8 -4 -4L2 12H30Q37 12 36 9ZM-35 -3L-41 -14H-38L-32 -3L-38 11H-41Z',
    frame: 'M-2 -3H-35M8 -11V-21M6 12L3 19M21 12L24 19M-3 19H30Q34 19 35 16',
    rotor: 'M-23 -21H39',
  },
  yaw: {
    body: 'M0 -35C6 -31 9 -18 8 -6C8 1 5 5 0 5C-5 5 -8 1 -8 -6C-9 -18 -6 -31 0 -35ZM-8 27H8L6 31H-6Z',
    frame: 'M0 5V39M-13 -21V4M13 -21V4',
    rotor: 'M-30 3L30 -19M5 32V44',
  },
};

/** The helicopter from behind, from its right side and from above. Null draws it at rest, in grey. */
export function AttitudeDrawing({ attitude }: { readonly attitude: Attitude | null }) {
  return (
    <Row align="flex-start">
      <AttitudeDial axis="roll" degrees={attitude?.roll ?? null} />
      <AttitudeDial axis="pitch" degrees={attitude?.pitch ?? null} />
      <AttitudeDial axis="yaw" degrees={attitude?.yaw ?? null} />
    </Row>
  );
}

function getTiltKey(axis: Axis, degrees: number | null) {
  if (axis === 'yaw' || degrees === null) return `radio.attitude.axes.${axis}` as const;
  if (Math.abs(degrees) < LEVEL_TOLERANCE_DEGREES) return 'radio.attitude.level';
  return `radio.attitude.${axis}.${degrees > 0 ? 'positive' : 'negative'}` as const;
}

function AttitudeDial({ axis, degrees }: { readonly axis: Axis; readonly degrees: number | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { body, frame, rotor } = SILHOUETTES[axis];
  const angleText =
    degrees === null ? t('radio.noValue') : `${Math.abs(degrees).toFixed(axis === 'yaw' ? 0 : 1)}°`;
  const tiltText = t(getTiltKey(axis, degrees));
  const viewText = t(`radio.attitude.views.${axis}`);

  return (
    <Stack
      accessible
      role="img"
      aria-label={`${viewText}: ${tiltText} ${angleText}`}
      isFlexible
      align="center"
      gap="xs"
    >
      <Text variant="caption" color="textSecondary" align="center">
        {viewText}
      </Text>
      <DialFace hasHorizon={axis !== 'yaw'}>
        <G transform={`rotate(${degrees ?? 0})`} strokeLinecap="round" strokeLinejoin="round">
          <Path d={frame} stroke={colors.textSecondary} strokeWidth={2.5} fill="none" />
          <Path d={body} fill={degrees === null ? colors.outline : colors[axis]} />
          <Path
            d={rotor}
            stroke={degrees === null ? colors.outline : colors.text}
            strokeWidth={2.5}
          />
        </G>
      </DialFace>
      <View>
        <Text variant="value" align="center">
          {angleText}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {tiltText}
        </Text>
      </View>
    </Stack>
  );
}

interface DialFaceProps {
  readonly hasHorizon: boolean;
  readonly children: ReactNode;
}

function DialFace({ hasHorizon, children }: DialFaceProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.dial}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        <Circle r={49} fill={colors.page} />
        {hasHorizon && <Path d="M-49 0A49 49 0 0 0 49 0Z" fill={colors.divider} />}
        <Circle r={49} fill="none" stroke={colors.divider} />
        <Path d="M0 -49V-44M0 49V44M-49 0H-44M49 0H44" stroke={colors.outline} strokeWidth={1.5} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: '100%', maxWidth: MAX_DIAL_SIZE, aspectRatio: 1 },
});
