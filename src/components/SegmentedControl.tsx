import { chunk } from 'es-toolkit';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  readonly value: Value;
  readonly label: string;
  /** Replaces `label` as the accessible name. */
  readonly accessibilityLabel?: string;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly Segment<Value>[];
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  readonly isDisabled?: boolean;
  /** Uses the page colour for unselected segments, to stand out from a card. */
  readonly isOnCard?: boolean;
  /** More options than this are spread evenly over several rows. */
  readonly maxColumnCount?: number;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  isOnCard = false,
  maxColumnCount = options.length,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedStyle = isDisabled ? styles.selectedDisabled : styles.selected;
  const unselectedColor = isDisabled ? 'textSecondary' : 'text';
  const rowCount = Math.ceil(options.length / maxColumnCount);
  const rows = rowCount > 1 ? chunk(options, Math.ceil(options.length / rowCount)) : [options];

  function renderSegment(option: Segment<Value>) {
    const isSelected = option.value === value;
    const color = isSelected ? 'onAccent' : unselectedColor;
    return (
      <Touchable
        key={option.value}
        role="radio"
        aria-label={option.accessibilityLabel ?? option.label}
        aria-checked={isSelected}
        isDisabled={isDisabled}
        onPress={() => onChange(option.value)}
        style={[styles.segment, isOnCard && styles.onCard, isSelected && selectedStyle]}
      >
        {option.icon && <Icon name={option.icon} color={color} size={sizes.iconSmall} />}
        <Text
          variant={isSelected ? 'button' : 'label'}
          color={color}
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {option.label}
        </Text>
        {option.trailingIcon && <Icon name={option.trailingIcon} color={color} size={14} />}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(renderSegment)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.xs + 2 },
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.page },
  selected: { backgroundColor: colors.accent },
  selectedDisabled: { backgroundColor: colors.outline },
  label: { flexShrink: 1 },
}));
