import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

/** A read-only row of a card, below a divider. A screen reader reads it as one element. */
export function DividedRow({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View accessible style={[styles.row, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
}));
