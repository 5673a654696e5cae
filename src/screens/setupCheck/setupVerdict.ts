import type { IconName } from '../../components/Icon';
import { isStop, type SetupReport } from '../../domain/setupCheck/checkSetup';
import { useBackupState } from '../../state/backup/backupStore';
import type { ColorName } from '../../theme/colors';

export type SetupVerdict = 'stop' | 'warn' | 'reading' | 'unread' | 'clear';

export const VERDICT_SYMBOLS: Record<SetupVerdict, { icon: IconName; color: ColorName }> = {
  stop: { icon: 'alert-octagon', color: 'danger' },
  warn: { icon: 'clipboard-alert-outline', color: 'warning' },
  reading: { icon: 'clipboard-search-outline', color: 'textSecondary' },
  unread: { icon: 'clipboard-clock-outline', color: 'textSecondary' },
  clear: { icon: 'clipboard-check-outline', color: 'success' },
};

export function useSetupVerdict({ findings, uncheckedRules }: SetupReport): SetupVerdict {
  // The values come from the backup's read, which follows every connect.
  const isReading = useBackupState((state) => state.activity !== null);
  if (findings.some(isStop)) return 'stop';
  if (findings.length > 0) return 'warn';
  if (!uncheckedRules.some(({ missingData }) => missingData === 'values')) return 'clear';
  return isReading ? 'reading' : 'unread';
}
