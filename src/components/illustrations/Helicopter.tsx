import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import { opacities } from '../../theme/tokens';

const CANOPY_OUTLINE =
  'M38 99C45 82 74 60 108 53C124 50 142 50 155 54C165 57 170 64 171 73' +
  'C166 78 160 88 156 101C155 104 152 106 148 106H84C66 106 50 104 40 102Q37 101 38 99Z';

interface HelicopterProps {
  readonly height?: number;
  /** False draws the helicopter in grey with its rotors stopped. */
  readonly isActive?: boolean;
  readonly hasBlades?: boolean;
}

/** A pod-and-boom helicopter from the left side. Decorative. */
export function Helicopter({ height = 130, isActive = true, hasBlades = true }: HelicopterProps) {
  const { colors } = useTheme();
  const paintColor = isActive ? colors.accent : colors.outline;
  const rotorProps = { paintColor, hasBlades, isSpinning: isActive && hasBlades };
  return (
    <View aria-hidden style={{ height }}>
      <Svg width="100%" height={height} viewBox="0 0 340 134">
        <Ellipse cx={150} cy={129} rx={104} ry={3.5} fill={colors.divider} opacity={0.6} />
        <Tail {...rotorProps} />
        <Frame />
        <MainRotor {...rotorProps} />
        <Canopy paintColor={paintColor} />
      </Svg>
    </View>
  );
}

interface RotorProps {
  readonly paintColor: string;
  readonly hasBlades: boolean;
  readonly isSpinning: boolean;
}

function MainRotor({ paintColor, hasBlades, isSpinning }: RotorProps) {
  const { colors } = useTheme();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {isSpinning && (
        <Ellipse cx={138} cy={19} rx={136} ry={9} fill={paintColor} opacity={opacities.tint} />
      )}
      <Path d="M138 20V54" stroke={colors.textSecondary} strokeWidth={3.5} />
      <Path
        d="M130 22L131.5 37M146 22L144.5 37M128 41V52M148 41V53"
        stroke={colors.outline}
        strokeWidth={1.4}
      />
      <Rect
        transform="translate(129 35)"
        width={18}
        height={3}
        rx={1.5}
        fill={colors.textSecondary}
      />
      <Rect transform="translate(125 38.5)" width={26} height={3.5} rx={1.75} fill={paintColor} />
      {hasBlades && (
        <>
          <Path d="M120 17.5L8 16Q3 17 8 18.6L108 21.4L120 20.5Z" fill={colors.text} />
          <Path d="M156 17.5L268 16Q273 17 268 18.6L168 21.4L156 20.5Z" fill={colors.text} />
          <Path
            d="M16 16.1L26 16.2V19.1L16 18.8ZM260 16.1L250 16.2V19.1L260 18.8Z"
            fill={paintColor}
          />
        </>
      )}
      <Rect
        transform="translate(117 15.8)"
        width={42}
        height={6.4}
        rx={3.2}
        fill={colors.textSecondary}
      />
      <Rect transform="translate(132 13.5)" width={12} height={11} rx={3} fill={colors.text} />
      <Path d="M133 11H143" stroke={paintColor} strokeWidth={2.5} />
    </G>
  );
}

function Tail({ paintColor, hasBlades, isSpinning }: RotorProps) {
  const { colors } = useTheme();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {isSpinning && <Circle cx={310} cy={68} r={27} fill={paintColor} opacity={opacities.tint} />}
      <Path d="M168 99L250 72" stroke={colors.outline} strokeWidth={1.6} />
      <Path d="M165 67L308 65.5V70.5L165 75Z" fill={colors.textSecondary} />
      <Rect transform="translate(246 64.5)" width={7} height={9.5} rx={2} fill={paintColor} />
      <Path
        d="M301 68L316 40Q318 37 322 38L316 68L323 104Q319 106 316 102Z"
        fill={paintColor}
        stroke={paintColor}
      />
      {hasBlades && (
        <Path d="M309 69L293 51Q293 48 296 48L311 67L327 85Q327 88 324 88Z" fill={colors.text} />
      )}
      <Circle cx={310} cy={68} r={3.6} fill={colors.text} />
      <Circle cx={310} cy={68} r={1.4} fill={paintColor} />
    </G>
  );
}

function Frame() {
  const { colors } = useTheme();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M108 104Q101 110 98 124M156 104Q163 110 166 124"
        stroke={colors.textSecondary}
        strokeWidth={3.2}
        fill="none"
      />
      <Path d="M68 117Q72 125 84 125H184" stroke={colors.text} strokeWidth={3.2} fill="none" />
      <Path d="M145 62H180Q184 62 184 66V76L171 102Q169 106 165 106H145Z" fill={colors.outline} />
      <Path d="M166 83H174L167 98H161Z" fill={colors.page} />
    </G>
  );
}

/** The canopy is painted, so its window and stripe keep their colours in both themes. */
function Canopy({ paintColor }: { readonly paintColor: string }) {
  const { colors, scheme } = useTheme();
  const clipId = useId();
  const [darkColor, lightColor] =
    scheme === 'dark' ? [colors.page, colors.text] : [colors.text, colors.card];
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={CANOPY_OUTLINE} />
        </ClipPath>
      </Defs>
      <Path d={CANOPY_OUTLINE} fill={paintColor} />
      <G clipPath={`url(#${clipId})`}>
        <Path d="M30 100C80 104 130 98 175 80V110H30Z" fill={darkColor} opacity={0.2} />
        <Path d="M56 97C98 93 138 82 172 60V71C140 89 100 98 56 97Z" fill={lightColor} />
        <Path d="M104 99C128 96 148 89 168 78V82C148 93 128 98 104 99Z" fill={darkColor} />
      </G>
      <Path
        d="M63 81C76 69 95 60 116 57C123 56 129 56 133 57C122 71 94 80 63 81Z"
        fill={darkColor}
      />
      <Path
        d="M82 72C91 66 102 62 114 60"
        stroke={lightColor}
        strokeWidth={1.6}
        strokeLinecap="round"
        opacity={0.5}
        fill="none"
      />
      <Circle cx={150} cy={62} r={2} fill={darkColor} />
    </G>
  );
}
