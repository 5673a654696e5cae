import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Accordion } from '../../components/Accordion';
import { DeleteRow } from '../../components/ActionRows';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { PointList } from '../../components/PointList';
import { Section } from '../../components/Section';
import { showErrorToast, showToast } from '../../components/toast';
import { formatByteCount } from '../../i18n/flightText';
import { useStoredData } from '../../state/useStoredData';
import { deleteAllData, measureStorage } from '../../state/phone/phoneData';
import { useIsWriting } from '../../state/edits/useIsWriting';
import { useAppState } from '../../state/useAppState';

export function DataSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('appSettings.data.title')}>
      <StorageRow />
      <Accordion variant="card" icon="shield-lock-outline" title={t('appSettings.privacy.title')}>
        <PointList points={t('appSettings.privacy.points', { returnObjects: true })} />
      </Accordion>
      <DeleteAllDataRow />
    </Section>
  );
}

function StorageRow() {
  const { t } = useTranslation();
  const app = useAppState();
  const loadUsage = useCallback(() => measureStorage(app), [app]);
  // A tab stays mounted, so it measures again each time it is shown.
  const { data: usage, failure } = useStoredData(loadUsage, String(useIsFocused()));
  const parts =
    usage &&
    t('appSettings.data.storageParts', {
      database: formatByteCount(usage.databaseBytes),
      files: formatByteCount(usage.fileBytes),
    });

  return (
    <ListRow
      accessible
      icon="database-outline"
      title={t('appSettings.data.storage')}
      subtitle={failure ? t('appSettings.data.storageUnknown') : parts}
      value={usage && formatByteCount(usage.databaseBytes + usage.fileBytes)}
    />
  );
}

function DeleteAllDataRow() {
  const { t } = useTranslation();
  const app = useAppState();
  const navigation = useNavigation();
  const isWriting = useIsWriting();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteData() {
    setIsConfirming(false);
    deleteAllData(app).then(() => showToast(t('appSettings.data.deleted')), showErrorToast);
    navigation.dispatch(StackActions.popTo('Front'));
  }

  return (
    <>
      <DeleteRow
        title={t('appSettings.data.delete')}
        isDisabled={isWriting}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('appSettings.data.deleteTitle')}
        message={t('appSettings.data.deleteMessage')}
        confirmLabel={t('appSettings.data.deleteConfirm')}
        cancelLabel={t('appSettings.data.keep')}
        onConfirm={deleteData}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
