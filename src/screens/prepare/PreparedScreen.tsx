import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ModelScreen } from '../../components/ModelScreen';
import { useSaveFlow } from '../../components/settings/useSaveFlow';
import { EmptyState } from '../../components/StateViews';
import { Toolbar } from '../../components/Toolbar';
import {
  listRequiredAddresses,
  planPreparedChanges,
  type PreparedChange,
} from '../../domain/prepare/preparedChange';
import { describeError } from '../../i18n/describeError';
import type { ScreenProps } from '../../navigation/routes';
import { useSavedValues } from '../../state/edits/edits';
import { discardPreparedChanges, discardVerifiedChanges } from '../../state/edits/prepareChanges';
import { useValuesRefresh, type ValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { PlanSections } from './PlanSections';

/** The only place from which prepared changes reach the controller. */
export function PreparedScreen({ navigation }: ScreenProps<'Prepared'>) {
  const { t } = useTranslation();
  const openModel = useOpenModel();
  const { apiVersion } = openModel.model;
  const writeLock = useWriteLock();
  const { saveWithPrompts, isSaving, progress } = useSaveFlow();
  const changes = useStore(openModel.preparedStore, (state) => state.changes);
  const [addresses] = useState(() => listRequiredAddresses(changes, apiVersion));
  const [changesToDiscard, setChangesToDiscard] = useState<readonly PreparedChange[]>([]);
  const refresh = useValuesRefresh(addresses);
  const plan = planPreparedChanges(changes, useSavedValues(), apiVersion);
  const hasConflicts = plan.writableChanges.some(({ hasConflict }) => hasConflict);
  const canWrite =
    writeLock === null && refresh.status === 'confirmed' && plan.writableChanges.length > 0;

  function closeIfEmpty() {
    const isEmpty = openModel.preparedStore.getState().changes.length === 0;
    if (isEmpty && navigation.isFocused()) navigation.goBack();
  }

  async function writeChanges() {
    const result = await saveWithPrompts(
      {
        changes: plan.writableChanges.map(({ change }) => change),
        source: 'prepared',
        shouldRestart: true,
      },
      t('prepare.saved'),
    );
    if (result) discardVerifiedChanges(openModel, result);
    closeIfEmpty();
  }

  function confirmDiscard() {
    discardPreparedChanges(openModel, changesToDiscard);
    setChangesToDiscard([]);
    closeIfEmpty();
  }

  if (changes.length === 0) {
    return (
      <ModelScreen title={t('prepare.title')}>
        <EmptyState
          icon="playlist-edit"
          title={t('prepare.empty.title')}
          message={t('prepare.empty.message')}
        />
      </ModelScreen>
    );
  }

  const toolbar = (
    <Toolbar>
      <Button
        isFlexible
        variant="secondary"
        label={t('prepare.discardAll')}
        isDisabled={isSaving}
        onPress={() => setChangesToDiscard(changes)}
      />
      {writeLock !== 'review' && (
        <Button
          isFlexible
          label={hasConflicts ? t('prepare.saveAnyway') : t('prepare.save')}
          trailingIcon={writeLock === null ? undefined : 'lock'}
          isBusy={progress !== null}
          isDisabled={!canWrite}
          onPress={() => void writeChanges()}
        />
      )}
    </Toolbar>
  );

  return (
    <ModelScreen title={t('prepare.title')} toolbar={toolbar}>
      {writeLock === null && !isSaving && <ComparisonBanner refresh={refresh} />}
      <PlanSections
        plan={plan}
        allChanges={changes}
        isSaving={isSaving}
        onDiscard={setChangesToDiscard}
      />
      <ConfirmDialog
        isVisible={changesToDiscard.length > 0}
        isDestructive
        title={t('prepare.discardTitle', { count: changesToDiscard.length })}
        message={t('prepare.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={confirmDiscard}
        onCancel={() => setChangesToDiscard([])}
      />
    </ModelScreen>
  );
}

function ComparisonBanner({ refresh }: { readonly refresh: ValuesRefresh }) {
  const { t } = useTranslation();
  if (refresh.status === 'confirmed') return null;
  if (refresh.status === 'reading') return <Banner isBusy message={t('prepare.comparing')} />;
  return (
    <Banner
      tone="warning"
      title={t('prepare.notCompared')}
      message={refresh.error ? describeError(refresh.error) : t('prepare.notComparedMessage')}
      action={{ label: t('common.retry'), onPress: refresh.retry }}
    />
  );
}
