import { isApiVersionAtLeast, type ApiVersion } from '../apiVersion';
import { RATE_PROFILE_KEYS, RATES_TYPE_KEY } from '../rates/rateProfile';
import { getNumber, type SettingChange, type SettingValues } from '../settings/settingValues';

/** Where the changes of a restore come from. */
export interface RestoreOrigin {
  readonly apiVersion: ApiVersion;
  readonly values: SettingValues;
  readonly isOtherController: boolean;
}

interface RestoreInput {
  readonly origin: RestoreOrigin;
  readonly apiVersion: ApiVersion;
}

interface RestoreRule {
  readonly id: string;
  readonly isUnsafe: (change: SettingChange, input: RestoreInput) => boolean;
}

const MECHANICAL_KEY = /^(servo\.|mixer_|swash_|align_board_|acc_trim_|main_rotor_dir|tail_center)/;

function isUpgradeFrom22({ origin, apiVersion }: RestoreInput): boolean {
  return !isApiVersionAtLeast(origin.apiVersion, '12.9') && isApiVersionAtLeast(apiVersion, '12.9');
}

/** "Stop" findings that follow from the origin of values, which the values themselves do not show. */
export const RESTORE_RULES = [
  {
    id: 'restoredRatesType',
    isUnsafe: ({ key, bank }, input) =>
      isUpgradeFrom22(input) &&
      RATE_PROFILE_KEYS.includes(key) &&
      getNumber(input.origin.values, RATES_TYPE_KEY, bank) === undefined,
  },
  {
    id: 'restoredGovernor',
    isUnsafe: ({ key }, input) => isUpgradeFrom22(input) && key.startsWith('gov_'),
  },
  {
    id: 'restoredMechanics',
    isUnsafe: ({ key }, { origin }) => origin.isOtherController && MECHANICAL_KEY.test(key),
  },
] as const satisfies readonly RestoreRule[];
