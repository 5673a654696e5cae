import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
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
      <OpenSheet {...props} />
    </Portal>
  );
}

function OpenSheet({ title, subtitle, onClose, footer, children }: Omit<SheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.lg + (footer ? footerHeight : insets.bottom);
  useAndroidBackButton(onClose);
  // An earlier toast would cover the last rows.
  useEffect(hideToast, []);

  const toolbar = footer && (
    <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <Toolbar>{footer}</Toolbar>
    </View>
  );

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      behavior="padding"
      style={StyleSheet.absoluteFill}
    >
      <View style={styles.container}>
        <FooterContext value={toolbar}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={insets.top + spacing.xl}
            backdropComponent={Backdrop}
            footerComponent={footer ? Footer : undefined}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={onClose}
          >
            <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
              <View style={styles.header}>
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
                  <IconButton
                    icon="close"
                    label={t('common.close')}
                    fill="card"
                    onPress={onClose}
                  />
                </Row>
              </View>
              <View style={[styles.content, { paddingBottom }]}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </FooterContext>
      </View>
    </KeyboardAvoidingView>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/** The library's background and handle are adjustable controls without a value or an action. */
function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

function Footer(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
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

const useStyles = createThemedStyles(({ colors, scheme }) => {
  // Cards must stand out from the sheet, and the light toolbar has the colour of a card.
  const backgroundColor = scheme === 'dark' ? colors.toolbar : colors.page;
  return {
    container: { flex: 1 },
    background: {
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      pointerEvents: 'none',
      backgroundColor,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: spacing.xs,
      marginVertical: spacing.sm + 2,
      borderRadius: radii.pill,
      backgroundColor: colors.outline,
    },
    header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, backgroundColor },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  };
});
