import { memoize, range } from 'es-toolkit';

import { API_VERSIONS, type ApiVersion } from '../apiVersion';
import { BATTERY_SETTINGS } from './definitions/battery';
import { BLACKBOX_SETTINGS } from './definitions/blackbox';
import { FILTER_SETTINGS } from './definitions/filters';
import { GOVERNOR_SETTINGS } from './definitions/governor';
import { MIXER_SETTINGS } from './definitions/mixer';
import { MOTOR_SETTINGS } from './definitions/motor';
import { PID_SETTINGS } from './definitions/pids';
import { PORT_SETTINGS } from './definitions/ports';
import { RATE_SETTINGS } from './definitions/rates';
import { RECEIVER_SETTINGS } from './definitions/receiver';
import { RESCUE_SETTINGS } from './definitions/rescue';
import { SENSOR_SETTINGS } from './definitions/sensors';
import { SERVO_SETTINGS } from './definitions/servos';
import { expandSpecs } from './definitions/settingSpec';
import { SWITCH_SETTINGS } from './definitions/switches';
import { SYSTEM_SETTINGS } from './definitions/system';
import type { SettingDef } from './settingDef';
import {
  type BankPair,
  formatAddressId,
  MAX_BANK_COUNT,
  type SettingAddress,
  type SettingKey,
  type SettingValues,
} from './settingValues';

const SETTING_SPECS = [
  ...RATE_SETTINGS,
  ...PID_SETTINGS,
  ...GOVERNOR_SETTINGS,
  ...RESCUE_SETTINGS,
  ...FILTER_SETTINGS,
  ...MIXER_SETTINGS,
  ...SERVO_SETTINGS,
  ...MOTOR_SETTINGS,
  ...BATTERY_SETTINGS,
  ...RECEIVER_SETTINGS,
  ...SWITCH_SETTINGS,
  ...PORT_SETTINGS,
  ...SENSOR_SETTINGS,
  ...BLACKBOX_SETTINGS,
  ...SYSTEM_SETTINGS,
];

const MAX_BANK_COUNTS: BankPair = { pid: MAX_BANK_COUNT, rate: MAX_BANK_COUNT };

/** Returns every setting that MSP reaches. A board can lack some servos, ports and channels. */
export const getCatalog: (apiVersion: ApiVersion) => ReadonlyMap<SettingKey, SettingDef> = memoize(
  (apiVersion: ApiVersion) =>
    new Map(expandSpecs(SETTING_SPECS, apiVersion).map((def) => [def.key, def])),
);

/** For a key that the version is known to have; otherwise look it up in `getCatalog`. */
export function getSettingDef(apiVersion: ApiVersion, key: SettingKey): SettingDef {
  const def = getCatalog(apiVersion).get(key);
  if (!def) throw new Error(`The catalog of apiVersion=${apiVersion} has no key=${key}`);
  return def;
}

/** Returns undefined for a key that no version has. */
export function getMinimumApiVersion(key: SettingKey): ApiVersion | undefined {
  return API_VERSIONS.find((apiVersion) => getCatalog(apiVersion).has(key));
}

/** Returns one address for each global setting, and one for each bank of the others. */
export function listAddresses(
  apiVersion: ApiVersion,
  bankCounts: BankPair,
  filter: (def: SettingDef) => boolean = () => true,
): SettingAddress[] {
  return [...getCatalog(apiVersion).values()]
    .filter(filter)
    .flatMap(({ key, bankKind }): SettingAddress[] =>
      bankKind === null
        ? [{ key, bank: null }]
        : range(bankCounts[bankKind]).map((bank) => ({ key, bank })),
    );
}

/** Returns the firmware's generic defaults. A board adds its own ports, meters and alignment. */
export function getDefaultValues(apiVersion: ApiVersion): SettingValues {
  const entries = listAddresses(apiVersion, MAX_BANK_COUNTS).map(
    (address) =>
      [formatAddressId(address), getSettingDef(apiVersion, address.key).defaultValue] as const,
  );
  return Object.fromEntries(entries);
}
