import type { IconName } from '../../components/Icon';
import { isStop, type SetupReport } from '../../domain/setupCheck/checkSetup';
import type { ColorName } from '../../theme/colors';

type SetupVerdict = 'stop' | 'warn' | 'unread' | 'clear';

export const VERDICT_SYMBOLS: Record<SetupVerdict, { icon: IconName; color: ColorName }> = {
  stop: { icon: 'alert-octagon', color: 'danger' },
  warn: { icon: 'clipboard-alert-outline', color: 'warning' },
  unread: { icon: 'clipboard-clock-outline', color: 'textSecondary' },
  clear: { icon: 'clipboard-check-outline', color: 'success' },
};

export function getSetupVerdict({ findings, uncheckedRules }: SetupReport): SetupVerdict {
  if (findings.some(isStop)) return 'stop';
  if (findings.length > 0) return 'warn';
  return uncheckedRules.some(({ missingData }) => missingData === 'values') ? 'unread' : 'clear';
}
