import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { showErrorToast } from '../../components/toast';
import type { Model } from '../../domain/model';
import { getSafetyWarnings, type SafetyWarning } from '../../domain/safetyRecord';
import { useAppState } from '../../state/useAppState';
import { createSafetyRecordRepository } from '../../storage/safetyRecordRepository';

/** The most dangerous thing that an earlier connection may have left on the model's controller. */
export function SavedModelWarning({ model }: { readonly model: Model }) {
  const { t } = useTranslation();
  const { database } = useAppState().storage;
  const [warning, setWarning] = useState<SafetyWarning>();

  useFocusEffect(
    useCallback(() => {
      createSafetyRecordRepository(database)
        .loadRecord(model.controllerUid)
        .then((record) => setWarning(getSafetyWarnings(record)[0]), showErrorToast);
    }, [database, model]),
  );

  if (!warning) return null;
  return (
    <Banner
      tone={warning === 'armingBlocked' ? 'warning' : 'danger'}
      title={t('front.models.warningTitle', { name: model.name })}
      message={`${t(`safetyWarnings.${warning}.title`)}. ${t(`safetyWarnings.${warning}.advice`)}`}
    />
  );
}
