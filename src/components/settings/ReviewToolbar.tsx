import { useTranslation } from 'react-i18next';
import type { SettingAddress, SettingKey } from '../../domain/settings/settingValues';
import { formatMoment } from '../../i18n/formatMoment';
import {
  discardPreparedChanges,
  finishPreparing,
  startPreparing,
} from '../../state/edits/prepareChanges';
import { useAppState } from '../../state/useAppState';
import { useOldestReadTime } from '../../state/controller/useOldestReadTime';
import { useOpenModel } from '../../state/useWorkspace';
import { Button } from '../Button';
import { showToast } from '../toast';
import { Toolbar } from '../Toolbar';
import { usePageEdits } from './usePageEdits';

/** The toolbar of a settings page in Review, with the age of the values at `addresses`. */
export function ReviewToolbar({ addresses }: { readonly addresses: readonly SettingAddress[] }) {
  const { t } = useTranslation();
  const app = useAppState();
  const { clock } = useOpenModel();
  const readTimeMs = useOldestReadTime(addresses);
  if (readTimeMs === null) return null;

  return (
    <Toolbar status={t('prepare.readAt', { moment: formatMoment(readTimeMs, clock.getTimeMs()) })}>
      <Button variant="secondary" label={t('prepare.start')} onPress={() => startPreparing(app)} />
    </Toolbar>
  );
}

/** The toolbar of a settings page while changes are being prepared. It has no Save. */
export function PrepareToolbar({ settingKeys }: { readonly settingKeys: readonly SettingKey[] }) {
  const { t } = useTranslation();
  const app = useAppState();
  const openModel = useOpenModel();
  const edits = usePageEdits(settingKeys, (pageEdits) => pageEdits);
  const status =
    edits.length > 0
      ? t('settingsPage.toolbar.changeCount', { count: edits.length })
      : t('settingsPage.toolbar.noChanges');

  function returnToReview() {
    const { changes, storageError } = openModel.preparedStore.getState();
    if (storageError) showToast(t('prepare.storageFailed'), 'danger');
    else if (changes.length > 0) showToast(t('prepare.kept', { count: changes.length }));
    finishPreparing(app);
  }

  return (
    <Toolbar status={status}>
      <Button
        variant="secondary"
        label={t('common.discard')}
        isDisabled={edits.length === 0}
        onPress={() => discardPreparedChanges(openModel, edits)}
      />
      <Button label={t('prepare.finish')} onPress={returnToReview} />
    </Toolbar>
  );
}
