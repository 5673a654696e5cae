import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  readonly isVisible: boolean;
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
  /** Rendered in a portal, outside the screen's navigation context, and only while visible. */
  readonly children: ReactNode;
}

/** A bottom sheet that is as tall as its content, scrolls beyond that, and avoids the keyboard. */
export function Sheet({ isVisible, ...props }: SheetProps) {
  if (!isVisible) return null;
  return (
    <Portal>
      <OpenSheet {...props} />
    </Portal>
  );
}

function OpenSheet({ title, subtitle, onClose, children }: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAndroidBackButton(onClose);

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      behavior="padding"
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.container}>
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={insets.top + spacing.xl}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              <Row>
                <View style={styles.container}>
                  <Text role="heading" variant="section">
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="caption" color="textSecondary">
                      {subtitle}
                    </Text>
                  )}
                </View>
                <IconButton icon="close" label={t('common.close')} fill="card" onPress={onClose} />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function useAndroidBackButton(onPress: () => void) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  container: { flex: 1 },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    // Cards must stand out from the sheet, and the light toolbar has the colour of a card.
    backgroundColor: scheme === 'dark' ? colors.toolbar : colors.page,
  },
  handle: { width: 36, backgroundColor: colors.outline },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
