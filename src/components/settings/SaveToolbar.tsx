import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingEdit } from '../../domain/settings/pendingEdit';
import { formatAddressId, type SettingKey } from '../../domain/settings/settingValues';
import { listEdits, useSavedValues } from '../../state/edits/edits';
import { removeEdits } from '../../state/edits/editsStore';
import type { ValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { useIsCompact } from '../../theme/useIsCompact';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Toolbar } from '../Toolbar';
import { ChangeList } from './ChangeList';
import { UnverifiedChanges } from './UnverifiedChanges';
import { usePageEdits } from './usePageEdits';
import { useSaveFlow } from './useSaveFlow';

const IDLE_STATUSES = {
  confirmed: 'noChanges',
  reading: 'reading',
  cached: 'notConfirmed',
  failed: 'notConfirmed',
} as const;

const isMismatch = ({ state }: PendingEdit) => state === 'mismatch';

interface SaveToolbarProps {
  /** The settings whose edits, in any bank, are counted, saved and discarded. */
  readonly settingKeys: readonly SettingKey[];
  readonly refreshStatus: ValuesRefresh['status'];
}

export function SaveToolbar({ settingKeys, refreshStatus }: SaveToolbarProps) {
  const { t } = useTranslation();
  const { editsStore } = useOpenModel();
  const writeLock = useWriteLock();
  const isCompact = useIsCompact();
  const { saveWithPrompts, isSaving, progress } = useSaveFlow();
  const editCount = usePageEdits(settingKeys, (edits) => edits.length);
  const mismatchCount = usePageEdits(settingKeys, (edits) => edits.filter(isMismatch).length);
  const [isListVisible, setIsListVisible] = useState(false);

  const listPageEdits = () =>
    listEdits(editsStore.getState()).filter(({ key }) => settingKeys.includes(key));
  const saveIcon = writeLock === null ? 'check' : 'lock';
  const status = progress?.stage ?? (editCount === 0 ? IDLE_STATUSES[refreshStatus] : undefined);

  function getStatusProps() {
    if (status) return { status: t(`settingsPage.toolbar.${status}`) };
    return {
      status:
        mismatchCount > 0
          ? t('settingsPage.toolbar.mismatchCount', { count: mismatchCount })
          : t('settingsPage.toolbar.changeCount', { count: editCount }),
      statusAction: {
        hint: t('settingsPage.toolbar.showChanges'),
        onPress: () => setIsListVisible(true),
      },
    };
  }

  return (
    <Toolbar {...getStatusProps()}>
      {!progress && (
        <Button
          variant="secondary"
          label={t('common.discard')}
          isDisabled={editCount === 0 || isSaving}
          onPress={() => removeEdits(editsStore, listPageEdits().map(formatAddressId))}
        />
      )}
      <Button
        label={t('common.save')}
        trailingIcon={isCompact ? undefined : saveIcon}
        isBusy={progress !== null}
        isDisabled={editCount === 0 || writeLock !== null}
        onPress={() => void saveWithPrompts({ changes: listPageEdits(), source: 'save' })}
      />
      <Sheet
        isVisible={isListVisible}
        title={t('settingsPage.toolbar.unsavedChanges')}
        onClose={() => setIsListVisible(false)}
      >
        <EditList settingKeys={settingKeys} />
      </Sheet>
    </Toolbar>
  );
}

function EditList({ settingKeys }: Pick<SaveToolbarProps, 'settingKeys'>) {
  const { apiVersion } = useOpenModel().model;
  const edits = usePageEdits(settingKeys, (pageEdits) => pageEdits);
  const values = useSavedValues();
  const [mismatches, otherEdits] = partition(edits, isMismatch);
  const changeResults = mismatches.map((edit) => ({
    change: edit,
    state: 'mismatch' as const,
    actualValue: edit.actualValue,
  }));
  return (
    <>
      {otherEdits.length > 0 && (
        <ChangeList changes={otherEdits} apiVersion={apiVersion} values={values} />
      )}
      <UnverifiedChanges changeResults={changeResults} otherChanges={[]} />
    </>
  );
}
