import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSessionState } from '../../state/useWorkspace';
import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { DemoControlsSheet } from './DemoControlsSheet';
import { useSimulationControls } from './useSimulationControls';

const STATE_ICONS = {
  connected: { name: 'bluetooth-connect', color: 'success' },
  reconnecting: { name: 'bluetooth-transfer', color: 'warning' },
  disconnected: { name: 'bluetooth-off', color: 'danger' },
  review: { name: 'eye-outline', color: 'textSecondary' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

/** The connection icon of a header. For simulated hardware it opens the demo controls. */
export function ConnectionIndicator() {
  const { t } = useTranslation();
  const state = useSessionState((sessionState) => sessionState?.connectionState ?? 'review');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const controls = useSimulationControls();

  if (!controls) {
    return (
      <View accessible role="img" aria-label={t(`session.states.${state}`)} style={styles.icon}>
        <Icon {...STATE_ICONS[state]} size={sizes.iconSmall} />
      </View>
    );
  }
  return (
    <>
      <IconButton
        icon="gamepad-variant-outline"
        label={t('demo.controls.title')}
        color={STATE_ICONS[state].color}
        onPress={() => setIsSheetVisible(true)}
      />
      <DemoControlsSheet
        isVisible={isSheetVisible}
        controls={controls}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ icon: { paddingHorizontal: spacing.xs } });
