import { mapValues, omit, omitBy, range, union } from 'es-toolkit';

import type { ApiVersion } from '../apiVersion';
import { usesBusServos } from './busServos';
import { getCatalog } from './catalog';
import { type CliValue, formatCliValue, parseCliValue } from './cliValue';
import { CHANNEL_MAP_LETTERS } from './identifiers/channels';
import { FEATURE_BITS } from './identifiers/features';
import { MIXER_RULE_COUNT } from './identifiers/mixer';
import { BUS_SERVO_NUMBERS } from './identifiers/servos';
import {
  type AddressId,
  formatAddressId,
  getNumber,
  parseAddressId,
  type SettingAddress,
  type SettingValue,
  type SettingValues,
} from './settingValues';

/** Setting name to number, label, text or array. */
export type CliSection = Record<string, CliValue | CliValue[]>;

/** Row id to column name to value. */
export type CliTable = Record<string, Record<string, CliValue>>;

const TABLE_NAMES = [
  'servo',
  'mixer_input',
  'mixer_rule',
  'aux',
  'adjfunc',
  'rxfail',
  'serial',
] as const;

type TableName = (typeof TABLE_NAMES)[number];

/** A configuration as the firmware's `dump all` states it. */
export interface CliConfiguration extends Record<TableName, CliTable> {
  master: CliSection;
  profiles: CliSection[];
  rate_profiles: CliSection[];
  /** The enabled features. */
  features: string[];
  /** The channel letters in the receiver's order. */
  map: string;
}

export interface CliImport {
  readonly values: SettingValues;
  /** Keys that the version does not reach over MSP, or whose value it cannot hold. */
  readonly skippedKeys: readonly string[];
}

type CliEntry = SettingAddress & { readonly value: CliValue };

const ARRAY_KEY_PATTERN = /^(.+)\[(\d+)\]$/;
const BUS_SERVO_ROW_IDS = BUS_SERVO_NUMBERS.map(String);
const UNUSED_MIXER_RULE = { operation: '-', input: '-', output: '-', weight: 0, offset: 0 };

/** Leaves out addresses that the version lacks, and the unused rows that the CLI does not print. */
export function toCliShape(values: SettingValues, apiVersion: ApiVersion): CliConfiguration {
  const cli = createEmptyConfiguration();
  for (const [addressId, value] of Object.entries(values)) {
    const { key, bank } = parseAddressId(addressId);
    const def = getCatalog(apiVersion).get(key);
    if (!def) continue;
    const [prefix, rowId, column] = key.split('.');
    const tableName = TABLE_NAMES.find((name) => name === prefix);
    if (tableName && rowId !== undefined && column !== undefined) {
      (cli[tableName][rowId] ??= {})[column] = formatCliValue(def, value);
    } else if (rowId === undefined) {
      const sections = def.bankKind === 'rate' ? cli.rate_profiles : cli.profiles;
      const section = bank === null ? cli.master : (sections[bank] ??= {});
      setSectionValue(section, key, formatCliValue(def, value));
    }
  }
  return {
    ...cli,
    servo: usesBusServos(values, apiVersion) ? cli.servo : omit(cli.servo, BUS_SERVO_ROW_IDS),
    mixer_rule: omitUnusedRules(cli.mixer_rule),
    rxfail: omitUnusedFailsafePulses(cli.rxfail),
    features: Object.keys(FEATURE_BITS).filter((name) => values[`feature.${name}`] === 1),
    map: formatChannelMap(values),
  };
}

/**
 * Values are not clamped. `features` and `mixer_rule` list only what is in use, so where they are
 * given, every other feature is off and every other rule is unused.
 */
export function fromCliShape(cli: Partial<CliConfiguration>, apiVersion: ApiVersion): CliImport {
  const values: Record<AddressId, SettingValue> = {};
  const skippedKeys = new Set<string>();
  for (const entry of listCliEntries(cli)) {
    const def = getCatalog(apiVersion).get(entry.key);
    const isInScope = (def?.bankKind === null) === (entry.bank === null);
    const value = def && isInScope ? parseCliValue(def, entry.value) : undefined;
    if (value === undefined) skippedKeys.add(entry.key);
    else values[formatAddressId(entry)] = value;
  }
  return { values, skippedKeys: [...skippedKeys] };
}

function createEmptyConfiguration(): CliConfiguration {
  return {
    master: {},
    profiles: [],
    rate_profiles: [],
    features: [],
    map: '',
    servo: {},
    mixer_input: {},
    mixer_rule: {},
    aux: {},
    adjfunc: {},
    rxfail: {},
    serial: {},
  };
}

function setSectionValue(section: CliSection, key: string, value: CliValue): void {
  const [, arrayName, index] = ARRAY_KEY_PATTERN.exec(key) ?? [];
  if (arrayName === undefined) {
    section[key] = value;
    return;
  }
  const elements = (section[arrayName] ??= []);
  if (Array.isArray(elements)) elements[Number(index)] = value;
}

function omitUnusedRules(table: CliTable): CliTable {
  return omitBy(table, (row) => row.operation === UNUSED_MIXER_RULE.operation) as CliTable;
}

function omitUnusedFailsafePulses(table: CliTable): CliTable {
  return mapValues(table, (row) => (row.mode === 's' ? row : omit(row, ['value'])));
}

function formatChannelMap(values: SettingValues): string {
  const letters: string[] = [];
  for (const letter of CHANNEL_MAP_LETTERS) {
    const channelIndex = getNumber(values, `map.${letter}`);
    if (channelIndex !== undefined) letters[channelIndex] = letter;
  }
  return letters.join('');
}

function listCliEntries(cli: Partial<CliConfiguration>): CliEntry[] {
  const tables = { ...cli, mixer_rule: cli.mixer_rule && addUnusedRules(cli.mixer_rule) };
  return [
    ...listSectionEntries(cli.master ?? {}, null),
    ...(cli.profiles ?? []).flatMap(listSectionEntries),
    ...(cli.rate_profiles ?? []).flatMap(listSectionEntries),
    ...TABLE_NAMES.flatMap((name) => listTableEntries(name, tables[name] ?? {})),
    ...(cli.features ? listFeatureEntries(cli.features) : []),
    ...listChannelMapEntries(cli.map ?? ''),
  ];
}

function addUnusedRules(table: CliTable): CliTable {
  const unusedRows = range(MIXER_RULE_COUNT).map((index) => [index, UNUSED_MIXER_RULE] as const);
  return { ...Object.fromEntries(unusedRows), ...table };
}

function listSectionEntries(section: CliSection, bank: number | null): CliEntry[] {
  return Object.entries(section).flatMap(([key, value]) =>
    Array.isArray(value)
      ? value.map((element, index) => ({ key: `${key}[${index}]`, bank, value: element }))
      : [{ key, bank, value }],
  );
}

function listTableEntries(tableName: TableName, table: CliTable): CliEntry[] {
  return Object.entries(table).flatMap(([rowId, row]) =>
    Object.entries(row).map(([column, value]) => ({
      key: `${tableName}.${rowId}.${column}`,
      bank: null,
      value,
    })),
  );
}

function listFeatureEntries(enabledNames: readonly string[]): CliEntry[] {
  return union(Object.keys(FEATURE_BITS), enabledNames).map((name) => ({
    key: `feature.${name}`,
    bank: null,
    value: enabledNames.includes(name) ? 'ON' : 'OFF',
  }));
}

function listChannelMapEntries(channelOrder: string): CliEntry[] {
  return channelOrder
    .toUpperCase()
    .split('')
    .map((letter, channelIndex) => ({ key: `map.${letter}`, bank: null, value: channelIndex }));
}
