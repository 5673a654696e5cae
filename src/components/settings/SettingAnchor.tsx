import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SettingKey } from '../../domain/settings/settingValues';
import { useServices } from '../../state/useAppState';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { useOptionalSettingsPage } from './settingsPageContext';

/** Lets the screen transition and the layout of an opened group finish first. */
const SCROLL_DELAY_MS = 300;

/** Tells the enclosing anchor whether an anchor inside it holds the target. */
const InnerTargetContext = createContext<((hasInnerTarget: boolean) => void) | null>(null);

interface SettingAnchorProps {
  readonly settingKeys: readonly SettingKey[];
  readonly children: ReactNode;
}

/** Is scrolled to and highlighted when it is the innermost anchor with the page's target setting. */
export function SettingAnchor({ settingKeys, children }: SettingAnchorProps) {
  const styles = useStyles();
  const { clock } = useServices();
  const { targetKey, scrollToView } = useOptionalSettingsPage() ?? {};
  const notifyOuterAnchor = use(InnerTargetContext);
  const [hasInnerTarget, setHasInnerTarget] = useState(false);
  const viewRef = useRef<View>(null);
  const hasTarget = targetKey !== undefined && settingKeys.includes(targetKey);
  const isHighlighted = hasTarget && !hasInnerTarget;

  useEffect(() => {
    if (hasTarget) notifyOuterAnchor?.(true);
  }, [hasTarget, notifyOuterAnchor]);

  useEffect(() => {
    if (!isHighlighted) return;
    return clock.setTimer(() => {
      if (viewRef.current) scrollToView?.(viewRef.current);
    }, SCROLL_DELAY_MS);
  }, [clock, isHighlighted, scrollToView]);

  return (
    <View
      ref={viewRef}
      testID={isHighlighted ? 'highlighted-setting' : undefined}
      style={styles.anchor}
    >
      <InnerTargetContext value={setHasInnerTarget}>{children}</InnerTargetContext>
      {isHighlighted && <View style={styles.highlight} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: { gap: spacing.sm },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
}));
