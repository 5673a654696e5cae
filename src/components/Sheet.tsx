import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { hideToast } from './toast';
import { Toolbar } from './Toolbar';

/** A new `footerComponent` would mount again on each render, so its content comes from here. */
const FooterContext = createContext<ReactNode>(null);

interface SheetProps {
  readonly isVisible: boolean;
  readonly title: string;
  readonly subtitle?: string;
  readonly onClose: () => void;
  /** Buttons that stay in view below content that scrolls. */
  readonly footer?: ReactNode;
  /** Rendered in a portal, outside the screen's navigation context, and only while visible. */
  readonly children: ReactNode;
}

/** A bottom sheet that is as tall as its content, scrolls beyond that, and avoids the keyboard. */
export function Sheet({ isVisible, ...props }: SheetProps) {
  if (!isVisible) return null;
  return (
    <Portal>
      <FooterContext value={props.footer}>
        <OpenSheet {...props} />
      </FooterContext>
    </Portal>
  );
}

function OpenSheet({ title, subtitle, onClose, footer, children }: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  const paddingBottom = spacing.lg + (hasFooter ? 0 : insets.bottom);
  useAndroidBackButton(onClose);
  // An earlier toast would cover the last rows.
  useEffect(hideToast, []);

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
          footerComponent={hasFooter ? Footer : undefined}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView
            enableFooterMarginAdjustment={hasFooter}
            keyboardShouldPersistTaps="handled"
          >
            <View style={[styles.content, { paddingBottom }]}>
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

function Footer(props: BottomSheetFooterProps) {
  return (
    <BottomSheetFooter {...props}>
      <Toolbar>{use(FooterContext)}</Toolbar>
    </BottomSheetFooter>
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
