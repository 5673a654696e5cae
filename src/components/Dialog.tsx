import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { Text } from './Text';

interface DialogProps {
  readonly title: string;
  /** False ignores a press on the backdrop, which protects typed text. */
  readonly isBackdropDismissable?: boolean;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** The centred frame of `ConfirmDialog` and `PromptDialog`. */
export function Dialog({ title, isBackdropDismissable = true, onDismiss, children }: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.container}>
          <Modal
            visible
            dismissable={isBackdropDismissable}
            dismissableBackButton
            overlayAccessibilityLabel={t('controls.dismiss')}
            contentContainerStyle={styles.dialog}
            onDismiss={onDismiss}
          >
            <ScrollView
              role="dialog"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="section" align="center">
                {title}
              </Text>
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
