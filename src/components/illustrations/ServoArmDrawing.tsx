import { useTranslation } from 'react-i18next';
import { Circle, Path, Rect } from 'react-native-svg';
import { formatDegrees } from '../../i18n/formatDegrees';
import { useTheme } from '../../theme/theme';
import { AngleDial, type AngleDrawingProps, type DialScale } from './AngleDial';

const SCALE: DialScale = {
  maxDegrees: 80,
  tickDegrees: 10,
  labelDegrees: 40,
  sweepDegrees: 80,
  overhang: 260,
};

const ARM_PATH = 'M0 -32L146 -15A15 15 0 0 1 146 15L0 32A32 32 0 0 1 0 -32Z';
const HOLE_DISTANCES = [84, 114, 144];

/** A servo from its output side. At 0° the arm is square; a positive angle raises its link. */
export function ServoArmDrawing(props: AngleDrawingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const housing = (
    <>
      <Rect transform="translate(-255 -38)" width={350} height={76} rx={12} fill={colors.divider} />
      <Rect
        transform="translate(-220 -62)"
        width={280}
        height={124}
        rx={16}
        fill={colors.outline}
      />
      <Circle cx={-238} cy={-18} r={7} fill={colors.card} />
      <Circle cx={-238} cy={18} r={7} fill={colors.card} />
    </>
  );
  const arm = (
    <>
      <Path d={ARM_PATH} fill={colors.text} />
      {HOLE_DISTANCES.map((distance) => (
        <Circle key={distance} cx={distance} r={6} fill={colors.card} />
      ))}
    </>
  );

  return (
    <AngleDial
      {...props}
      label={t('drawings.servoArm', { angle: formatDegrees(props.degrees, 0) })}
      scale={SCALE}
      fixedPart={housing}
      movingPart={arm}
    />
  );
}
