import { useTranslation } from 'react-i18next';
import { getBenchHold } from '../../state/controller/benchHold';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { Banner } from '../Banner';
import { showErrorToast, showToast } from '../toast';
import { useHoldState } from './useBenchHold';

/** Reports an override that was already set when the app connected. */
export function OverrideBanner() {
  const { t } = useTranslation();
  const benchHold = getBenchHold(useOpenModel());
  const { hasForeignOverride, hasReleasedLeftover } = useHoldState();
  const isLocked = useWriteLock() !== null;

  function releaseOverride() {
    benchHold
      .releaseForeignOverride()
      .then(() => showToast(t('bench.foreign.released')), showErrorToast);
  }

  if (hasForeignOverride) {
    return (
      <Banner
        tone="danger"
        title={t('bench.foreign.title')}
        message={t('bench.foreign.message')}
        action={isLocked ? undefined : { label: t('bench.release'), onPress: releaseOverride }}
      />
    );
  }
  if (!hasReleasedLeftover) return null;
  return (
    <Banner
      tone="success"
      title={t('bench.leftover.title')}
      message={t('bench.leftover.message')}
      action={{ label: t('common.close'), onPress: () => benchHold.dismissLeftoverNotice() }}
    />
  );
}
