import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorState } from '../../components/StateViews';
import { describeError } from '../../i18n/describeError';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

interface FailureScreenProps {
  readonly error: unknown;
  readonly onRetry: () => void;
}

/** Shown when the app cannot start. */
export function FailureScreen({ error, onRetry }: FailureScreenProps) {
  return (
    <FailurePage>
      <ErrorState message={describeError(error)} onRetry={onRetry} />
    </FailurePage>
  );
}

/** Replaces the whole app, so it uses neither navigation nor state. */
export function FailurePage({ children }: { readonly children: ReactNode }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
}));
