import type { Finding } from '../domain/setupCheck/checkSetup';
import { i18n } from './i18n';

/** Returns `bank 3` or `banks 1, 3` for 0-based banks. */
export function formatBanks(banks: readonly number[]): string {
  const numbers = banks.map((bank) => bank + 1).join(i18n.t('settingWords.listSeparator'));
  return i18n.t('setupCheck.banks', { count: banks.length, numbers });
}

export function getFindingText({ ruleId, banks, servoNumber }: Finding) {
  const parameters = { banks: formatBanks(banks), servoNumber: servoNumber ?? '' };
  return {
    title: i18n.t(`setupCheck.rules.${ruleId}.title`, parameters),
    detail: i18n.t(`setupCheck.rules.${ruleId}.detail`, parameters),
  };
}
