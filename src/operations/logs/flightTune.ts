import { mapValues, omitBy } from 'es-toolkit';
import type { ApiVersion } from '../../domain/apiVersion';
import { omitDerivedValues } from '../../domain/backup/restore/planRestore';
import type { LogHeader } from '../../domain/blackbox/decoder/logHeader';
import {
  findClosestBanks,
  getHeaderSettings,
  getHeaderTune,
} from '../../domain/blackbox/headerSettings';
import type { Model } from '../../domain/model';
import { getSettingDef } from '../../domain/settings/catalog';
import { resolveSettingDef } from '../../domain/settings/resolveSettingDef';
import {
  type BankPair,
  diffValues,
  getNumber,
  parseAddressId,
  type SettingValues,
} from '../../domain/settings/settingValues';
import { clampValue } from '../../domain/settings/valueConversion';
import { formatRelease } from '../../domain/firmwareRelease';

type TuneModel = Pick<Model, 'apiVersion' | 'firmwareVersion' | 'bankCounts'>;

const API_VERSIONS_BY_RELEASE: Partial<Record<string, ApiVersion>> = {
  '2.2': '12.8',
  '2.3': '12.9',
};

export type TuneRefusal = 'unknownFirmware' | 'otherFirmware' | 'noSettings';

/** Returns a release such as `2.3`; null unless the header states a Rotorflight version. */
export function getLogRelease({ lines, firmwareVersion }: LogHeader): string | null {
  if (!firmwareVersion || !lines['Firmware revision']?.startsWith('Rotorflight')) return null;
  const [major = 0, minor = 0] = firmwareVersion.split('.').map(Number);
  return formatRelease({ major, minor });
}

/** `values` in the result give the changes their units. Their banks are guesses. */
export function compareFlightSettings(
  oldHeader: LogHeader,
  newHeader: LogHeader,
  model: TuneModel,
  savedValues: SettingValues,
) {
  const apiVersion = API_VERSIONS_BY_RELEASE[getLogRelease(newHeader) ?? ''] ?? model.apiVersion;
  const banks = findClosestBanks(newHeader, savedValues, apiVersion, model.bankCounts);
  const readSettings = (header: LogHeader) =>
    omitDerivedValues(getHeaderSettings(header, { apiVersion, banks }));
  const newValues = readSettings(newHeader);
  return {
    apiVersion,
    changes: diffValues(readSettings(oldHeader), newValues),
    values: { ...savedValues, ...newValues },
  };
}

/** Gains, rates and filter presets change their meaning between releases. */
export function findTuneRefusal(header: LogHeader, model: TuneModel): TuneRefusal | null {
  const release = getLogRelease(header);
  if (release === null) return 'unknownFirmware';
  if (release !== model.firmwareVersion) return 'otherFirmware';
  const tune = getHeaderTune(header, { apiVersion: model.apiVersion, banks: { pid: 0, rate: 0 } });
  return Object.keys(tune).length === 0 ? 'noSettings' : null;
}

/**
 * Returns the values to restore into `banks`. A header lacks the collective rates, which another
 * `rates_type` would reinterpret, so rates are included only if the bank has the header's type.
 */
export function planTuneRestore(
  header: LogHeader,
  apiVersion: ApiVersion,
  banks: BankPair,
  savedValues: SettingValues,
): { values: SettingValues; includesRates: boolean } {
  const tune = getHeaderTune(header, { apiVersion, banks });
  const getDef = (addressId: string) => getSettingDef(apiVersion, parseAddressId(addressId).key);
  const isRate = (addressId: string) => getDef(addressId).bankKind === 'rate';

  const ratesType = getNumber(tune, 'rates_type', banks.rate);
  if (ratesType === undefined || ratesType !== getNumber(savedValues, 'rates_type', banks.rate)) {
    const values = omitBy(tune, (_value, addressId) => isRate(addressId)) as SettingValues;
    return { values, includesRates: false };
  }
  // A restore checks the catalog's limits, but not the narrower ones of a rates type.
  const values = mapValues(tune, (value, addressId) =>
    isRate(addressId)
      ? clampValue(resolveSettingDef(getDef(addressId), tune, banks.rate, apiVersion), value)
      : value,
  );
  return { values, includesRates: true };
}
