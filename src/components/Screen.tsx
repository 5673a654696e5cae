import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** The session's banners, directly below the header. */
  readonly banners?: ReactNode;
  /** Stays between the header and the body: a bank selector or a search field. */
  readonly pinned?: ReactNode;
  /** A `Toolbar`. */
  readonly toolbar?: ReactNode;
  /** False for a body that scrolls itself, such as a list with `screenContentStyle`. */
  readonly isScrollable?: boolean;
  readonly scrollRef?: Ref<ScrollView>;
  readonly children: ReactNode;
}

export function Screen({
  banners,
  pinned,
  toolbar,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: toolbar || hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={[styles.fill, safeArea]}>
        <ScreenHeader {...headerProps} />
        {banners}
        {pinned && <View style={styles.pinned}>{pinned}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {toolbar}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The margins and gaps of a screen's body; the `contentContainerStyle` of a list body. */
export const screenContentStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.xl,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
