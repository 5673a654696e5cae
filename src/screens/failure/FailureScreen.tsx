import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorState } from '../../components/StateViews';
import { describeError } from '../../i18n/describeError';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

interface FailureScreenProps {
  readonly error: unknown;
  readonly onRetry: () => void;
}

/** Replaces the whole app, so it uses neither navigation nor state. */
export function FailureScreen({ error, onRetry }: FailureScreenProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ErrorState message={describeError(error)} onRetry={onRetry} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.page },
}));
