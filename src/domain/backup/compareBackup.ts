import type { ApiVersion } from '../apiVersion';
import { RATE_PROFILE_KEYS } from '../rates/rateProfile';
import { diffValues, type SettingValues } from '../settings/settingValues';
import type { BackupContent } from './backup';
import { groupChanges, type ChangeGroup } from './changeGroups';
import { convertValues } from './restore/convertValues';

export interface Comparison {
  /** The other side's values, in the wire units of `apiVersion`. */
  readonly otherValues: SettingValues;
  /** `oldValue` is the model's and `newValue` the other side's. */
  readonly groups: readonly ChangeGroup[];
}

/** Omits the curves' own numbers: across rates types only the resulting curves are comparable. */
export function compareWithBackup(
  values: SettingValues,
  apiVersion: ApiVersion,
  other: BackupContent,
): Comparison {
  const otherValues = convertValues(other, apiVersion).values;
  const differences = diffValues(values, otherValues).filter(
    (difference) => !RATE_PROFILE_KEYS.includes(difference.key),
  );
  return { otherValues, groups: groupChanges(differences, apiVersion) };
}
