import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { formatDegrees } from '../../i18n/formatDegrees';
import { useTheme } from '../../theme/theme';
import { AngleDial, type AngleDrawingProps, type DialScale } from './AngleDial';

const HOLD_SCALE: DialScale = {
  maxDegrees: 15,
  tickDegrees: 1,
  labelDegrees: 5,
  sweepDegrees: 33,
  overhang: 60,
};

/** Travel limits can lie beyond what a hold reaches. */
const TRAVEL_SCALE: DialScale = { ...HOLD_SCALE, maxDegrees: 20, tickDegrees: 2, labelDegrees: 10 };

const AIRFOIL_PATH = 'M-56 0C0 -9 55 -17 88 -16C108 -15 118 -8 118 0S108 15 88 16C55 17 0 9 -56 0Z';

/** A main blade's section, seen from its tip, with the leading edge at the right. */
export function BladeDrawing(props: AngleDrawingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <AngleDial
      {...props}
      label={t('drawings.blade', { angle: formatDegrees(props.degrees) })}
      scale={props.travel ? TRAVEL_SCALE : HOLD_SCALE}
      movingPart={<Path d={AIRFOIL_PATH} fill={colors.text} />}
    />
  );
}
