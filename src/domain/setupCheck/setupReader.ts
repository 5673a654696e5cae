import { isApiVersionAtLeast } from '../apiVersion';
import { getCatalog, getSettingDef } from '../settings/catalog';
import {
  listArmingDisableFlags,
  type ArmingDisableFlag,
} from '../settings/identifiers/armingDisableFlags';
import { getNumber, type SettingKey } from '../settings/settingValues';
import { getOptionName } from '../settings/valueConversion';
import type { MissingData, SetupInput } from './setupRule';

export class MissingDataError extends Error {
  constructor(readonly missingData: MissingData) {
    super(`A setup rule lacks data of kind=${missingData}`);
  }
}

/** Returns the value, or ends the rule's evaluation as "not checked". */
export function requireData<Value>(value: Value | undefined, missingData: MissingData): Value {
  if (value === undefined) throw new MissingDataError(missingData);
  return value;
}

/** A rule's view of the input. No method returns a default for a value that has not been read. */
export class SetupReader {
  constructor(
    readonly input: SetupInput,
    /** The bank of the per-bank settings. */
    readonly bank: number,
  ) {}

  get isVersion22(): boolean {
    return !isApiVersionAtLeast(this.input.apiVersion, '12.9');
  }

  getNumber(key: SettingKey): number {
    const isPerBank = Boolean(getCatalog(this.input.apiVersion).get(key)?.bankKind);
    return requireData(getNumber(this.input.values, key, isPerBank ? this.bank : null), 'values');
  }

  isOn(key: SettingKey): boolean {
    return this.getNumber(key) !== 0;
  }

  hasOption(key: SettingKey, ...optionNames: readonly string[]): boolean {
    const name = getOptionName(getSettingDef(this.input.apiVersion, key), this.getNumber(key));
    return optionNames.includes(requireData(name, 'unreported'));
  }

  hasArmingFlag(flag: ArmingDisableFlag): boolean {
    const { armingDisableFlags } = requireData(this.input.status, 'connection');
    return listArmingDisableFlags(armingDisableFlags, this.input.apiVersion).includes(flag);
  }
}
