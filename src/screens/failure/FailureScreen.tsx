import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorState } from '../../components/StateViews';
import { CodedError } from '../../domain/codedError';
import { describeError } from '../../i18n/describeError';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

interface FailureScreenProps {
  readonly error: unknown;
  readonly onRetry: () => void;
}

/** Shown when the app cannot start. */
export function FailureScreen({ error, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  const message = error instanceof CodedError ? describeError(error) : t('failure.start.message');
  return (
    <FailurePage>
      <ErrorState title={t('failure.start.title')} message={message} onRetry={onRetry} />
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
