import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path } from 'react-native-svg';
import { formatDegrees } from '../../i18n/formatDegrees';
import { useTheme } from '../../theme/theme';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { AngleDial, type AngleDrawingProps, type DialScale } from './AngleDial';

const SCALE: DialScale = {
  maxDegrees: 45,
  tickDegrees: 5,
  labelDegrees: 15,
  sweepDegrees: 45,
  overhang: 150,
};

const AIRFOIL_PATH = 'M-50 0C0 -9 45 -17 74 -16C92 -15 102 -8 102 0S92 15 74 16C45 17 0 9 -50 0Z';

/** A tail blade at the end of the boom, from above. A positive angle turns the nose left. */
export function TailDrawing(props: AngleDrawingProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const boom = (
    <>
      <Line x1={-140} stroke={colors.divider} strokeWidth={20} strokeLinecap="round" />
      <Circle r={28} fill={colors.divider} />
    </>
  );

  return (
    <View>
      <AngleDial
        {...props}
        label={t('drawings.tail', { angle: formatDegrees(props.degrees) })}
        scale={SCALE}
        fixedPart={boom}
        movingPart={<Path d={AIRFOIL_PATH} fill={colors.text} />}
      />
      <Stack aria-hidden justify="space-between" style={StyleSheet.absoluteFill}>
        <Text variant="caption" color="textSecondary">
          {t('drawings.tailPositive')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('drawings.tailNegative')}
        </Text>
      </Stack>
    </View>
  );
}
