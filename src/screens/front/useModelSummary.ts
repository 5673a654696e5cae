import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Model } from '../../domain/model';
import { formatDay } from '../../i18n/formatMoment';
import { useAppState } from '../../state/useAppState';
import { useStoredData } from '../../state/useStoredData';
import { findLatestWholeBackup } from '../../storage/backupRepository';

/** The firmware version, with the latest backup of a nearby model or else the last connection. */
export function useModelSummary(model: Model, isNearby: boolean): string {
  const { t } = useTranslation();
  const { database, clock } = useAppState().storage;
  const { id, firmwareVersion: version } = model;
  const loadBackup = useCallback(
    async () => (isNearby ? findLatestWholeBackup(database, id) : undefined),
    [database, id, isNearby],
  );
  // The front screen stays mounted during a session, so it loads again each time it is shown.
  const { data: backup } = useStoredData(loadBackup, String(useIsFocused()));
  const getDay = (timeMs: number) => formatDay(timeMs, clock.getTimeMs());

  if (!isNearby) return t('front.models.lastSeen', { version, day: getDay(model.lastConnectedMs) });
  if (!backup) return t('front.models.nearby', { version });
  return t('front.models.backedUp', { version, day: getDay(backup.createdAtMs) });
}
