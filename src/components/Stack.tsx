import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  readonly gap?: keyof typeof spacing;
  readonly align?: ViewStyle['alignItems'];
  readonly justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  readonly isFlexible?: boolean;
}

/** A column with a gap from the spacing scale. */
export function Stack({ gap = 'sm', align, justify, isFlexible, style, ...props }: StackProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && { flex: 1 }, style]} {...props} />;
}

interface RowProps extends StackProps {
  readonly isWrapping?: boolean;
}

/** A row with a gap from the spacing scale. */
export function Row({ align = 'center', isWrapping, style, ...props }: RowProps) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' };
  return <Stack align={align} style={[layout, style]} {...props} />;
}
