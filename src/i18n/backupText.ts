import { upperFirst } from 'es-toolkit';
import type { BackupSummary } from '../domain/backup/backup';
import type { ChangeGroup } from '../domain/backup/changeGroups';
import { formatMoment } from './formatMoment';
import { i18n } from './i18n';
import { getPageTitle } from './settingText';

export function getBackupTitle({ name, kind }: BackupSummary): string {
  return name || i18n.t(`backups.kinds.${kind}`);
}

export function formatBackupDetails(backup: BackupSummary, nowMs: number): string {
  const moment = upperFirst(formatMoment(backup.createdAtMs, nowMs));
  return i18n.t('backups.details', { moment, version: backup.firmwareVersion });
}

export function getGroupHeading({ pageId, bank }: ChangeGroup): string {
  const page = getPageTitle(pageId);
  return bank === null ? page : i18n.t('backups.pageAndBank', { page, bank: bank + 1 });
}
