import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listChangesAwaitingRestart } from '../../state/edits/saveFlow';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { spacing } from '../../theme/tokens';
import { Banner } from '../Banner';
import { useSaveFlow } from './useSaveFlow';

/** Offers the restart that the pilot postponed. It sits above the toolbar, always in view. */
export function RestartBanner() {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const isLocked = useWriteLock() !== null;
  const { offerRestart, isSaving } = useSaveFlow();
  if (isLocked || isSaving || listChangesAwaitingRestart(openModel).length === 0) return null;

  return (
    <Banner
      icon="restart"
      message={t('saveFlow.restartPending')}
      action={{ label: t('saveFlow.restart'), onPress: offerRestart }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
