import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { DividedRow } from '../../components/lists/DividedRow';
import { SettingLabel } from '../../components/settings/SettingLabel';
import { Text } from '../../components/Text';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import type { BoundedChange } from '../../domain/blackbox/vibration/verdict';
import { getSettingDef } from '../../domain/settings/catalog';
import { getSettingText } from '../../i18n/settingText';
import { formatSettingValue } from '../../i18n/settingValueText';
import { useOpenModel } from '../../state/useWorkspace';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { opacities, spacing } from '../../theme/tokens';

const BAR_HEIGHT = 24;
const TRACK_WIDTH = 5;
const THUMB_RADIUS = 9;
/** The track extends this share of the shown range beyond each end. */
const MARGIN_RATIO = 0.3;

/** A proposed value as old → new, drawn within its limits. */
export function BoundedChangeRow({ change }: { readonly change: BoundedChange }) {
  const { t } = useTranslation();
  const def = getSettingDef(useOpenModel().model.apiVersion, change.key);
  const { label, term } = getSettingText(change.key);
  const formatValue = (value: number) => formatSettingValue(def, value);

  return (
    <DividedRow style={styles.row}>
      <SettingLabel label={label} term={term} />
      <Text color="textSecondary">
        {formatValue(change.oldValue)} → <Text variant="value">{formatValue(change.newValue)}</Text>
      </Text>
      {def.type !== 'bool' && (
        <>
          <LimitBar change={change} />
          <Text variant="caption" color="textSecondary" align="center">
            {t('vibration.suggestion.limits', {
              min: formatValue(change.limitMin),
              max: formatValue(change.limitMax),
            })}
          </Text>
        </>
      )}
    </DividedRow>
  );
}

function LimitBar({ change }: { readonly change: BoundedChange }) {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const { oldValue, newValue, limitMin, limitMax } = change;
  const lowest = Math.min(limitMin, oldValue);
  const highest = Math.max(limitMax, oldValue);
  const margin = MARGIN_RATIO * (highest - lowest);
  const x = scaleLinear([lowest - margin, highest + margin], [0, width]);
  const middle = BAR_HEIGHT / 2;
  const track = {
    y1: middle,
    y2: middle,
    strokeWidth: TRACK_WIDTH,
    strokeLinecap: 'round',
  } as const;

  return (
    <View aria-hidden onLayout={onLayout} style={{ height: BAR_HEIGHT }}>
      <Svg width={width} height={BAR_HEIGHT} style={{ position: 'absolute' }}>
        <Line {...track} x1={TRACK_WIDTH} x2={width - TRACK_WIDTH} stroke={colors.divider} />
        <Line
          {...track}
          x1={x(limitMin)}
          x2={x(limitMax)}
          stroke={applyOpacity(colors.accent, opacities.disabled)}
        />
        <Line
          x1={x(oldValue)}
          x2={x(oldValue)}
          y1={middle - THUMB_RADIUS}
          y2={middle + THUMB_RADIUS}
          stroke={colors.textSecondary}
          strokeWidth={2}
        />
        <Circle cx={x(newValue)} cy={middle} r={THUMB_RADIUS} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.xs } });
