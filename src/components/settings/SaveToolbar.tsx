import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAddressId, type SettingKey } from '../../domain/settings/settingValues';
import { listEdits, useSavedValues } from '../../state/edits/edits';
import { removeEdits } from '../../state/edits/editsStore';
import type { ValuesRefresh } from '../../state/controller/useValuesRefresh';
import { useOpenModel, useWriteLock } from '../../state/useWorkspace';
import { radii, sizes } from '../../theme/tokens';
import { useIsCompact } from '../../theme/useIsCompact';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Toolbar } from '../Toolbar';
import { Touchable } from '../Touchable';
import { ChangeList } from './ChangeList';
import { usePageEdits } from './usePageEdits';
import { useSaveFlow } from './useSaveFlow';

const IDLE_STATUSES = {
  confirmed: 'noChanges',
  reading: 'reading',
  cached: 'notConfirmed',
  failed: 'notConfirmed',
} as const;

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
  const [isListVisible, setIsListVisible] = useState(false);

  const listPageEdits = () =>
    listEdits(editsStore.getState()).filter(({ key }) => settingKeys.includes(key));
  const saveIcon = writeLock === null ? 'check' : 'lock';
  const status = progress?.stage ?? (editCount === 0 ? IDLE_STATUSES[refreshStatus] : undefined);

  return (
    <Toolbar status={status && t(`settingsPage.toolbar.${status}`)}>
      {!status && (
        <Touchable
          accessibilityHint={t('settingsPage.toolbar.showChanges')}
          onPress={() => setIsListVisible(true)}
          style={styles.changeCount}
        >
          <Text variant="bodyStrong" color="accent">
            {t('settingsPage.toolbar.changeCount', { count: editCount })}
          </Text>
        </Touchable>
      )}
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
  return <ChangeList changes={edits} apiVersion={apiVersion} values={useSavedValues()} />;
}

const styles = StyleSheet.create({
  changeCount: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.card,
  },
});
