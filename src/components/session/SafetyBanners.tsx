import { without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { SafetyWarning } from '../../domain/safetyRecord';
import type { OpenModel } from '../../state/openModel';
import { useWriteLock } from '../../state/useWorkspace';
import { Banner } from '../Banner';
import type { ButtonAction } from '../Button';
import { showErrorToast } from '../toast';

interface SafetyBannersProps {
  readonly openModel: OpenModel;
  readonly bannerStyle: StyleProp<ViewStyle>;
}

export function SafetyBanners({ openModel, bannerStyle }: SafetyBannersProps) {
  const { t } = useTranslation();
  const warnings = useStore(openModel.store, (state) => state.safetyWarnings);
  const hasInterruptedSave = useStore(openModel.store, (state) => state.interruptedSave !== null);
  const isLocked = useWriteLock() !== null;
  const link = openModel.session?.link;

  function getAction(warning: SafetyWarning): ButtonAction | undefined {
    // The link clears these two itself, once the controller confirms.
    if (warning === 'overrideUnreleased' || warning === 'armingBlocked') return undefined;
    if (!link || isLocked) return undefined;
    return {
      label: t('session.dismissWarning'),
      onPress: () => void link.safety.dismissWarning(warning).catch(showErrorToast),
    };
  }

  // `InterruptedSaveBanner` gives this warning, with its details, until the pilot dismisses it.
  const shownWarnings = hasInterruptedSave ? without(warnings, 'unstoredWrites') : warnings;
  return shownWarnings.map((warning) => (
    <Banner
      key={warning}
      tone={warning === 'armingBlocked' ? 'warning' : 'danger'}
      title={t(`safetyWarnings.${warning}.title`)}
      message={t(`safetyWarnings.${warning}.advice`)}
      action={getAction(warning)}
      style={bannerStyle}
    />
  ));
}
