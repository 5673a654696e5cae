import { range } from 'es-toolkit';

import { API_VERSIONS, type ApiVersion, isApiVersionAtLeast } from '../../apiVersion';
import { filterByVersion, type VersionRange } from '../../versionRange';
import { getSettingLocation } from '../pages/settingLocation';
import type { SettingDef, SettingOption } from '../settingDef';
import type { SettingKey, SettingValue } from '../settingValues';

/** Names in wire order, or a function that lists options with their own values. */
type OptionSource = readonly string[] | ((apiVersion: ApiVersion) => readonly SettingOption[]);

type SharedProperties = Partial<Pick<SettingDef, 'bankKind' | 'needsRestart' | 'hazard'>>;

/** An absent property is 0 for `min`, `offset` and `defaultValue`, and 1 for `step` and `scale`. */
interface SpecProperties
  extends
    SharedProperties,
    Partial<Pick<SettingDef, 'min' | 'max' | 'step' | 'scale' | 'offset' | 'unit'>> {
  /** Without it the setting is an `enum` if it has options, and otherwise a `number`. */
  readonly type?: 'bool' | 'text';
  readonly options?: OptionSource;
  /** An option can be given by name. An array gives each element, and the rest are 0. */
  readonly defaultValue?: SettingValue | readonly number[];
  /** Declares `key[0]` to `key[length - 1]`. */
  readonly length?: number;
}

/** The compact form of a `SettingDef` for all API versions. */
export interface SettingSpec extends SpecProperties, VersionRange {
  readonly key: SettingKey;
  /** What changes in a version, and stays so in later ones. */
  readonly revisions?: Partial<Record<ApiVersion, SpecProperties>>;
}

const BOOL_RANGE = { min: 0, max: 1 };
const MAX_DECIMAL_COUNT = 2;

/** Gives each setting the shared properties that it does not state itself. */
export function defineSettings(
  shared: SharedProperties & VersionRange,
  specs: readonly SettingSpec[],
): SettingSpec[] {
  return specs.map((spec) => ({ ...shared, ...spec }));
}

/** Declares `table.row.column` for each row. */
export function defineRows<RowId extends string | number>(
  tableName: string,
  rowIds: readonly RowId[],
  listColumns: (rowId: RowId) => readonly SettingSpec[],
): SettingSpec[] {
  return rowIds.flatMap((rowId) =>
    listColumns(rowId).map((column) => ({ ...column, key: `${tableName}.${rowId}.${column.key}` })),
  );
}

export function expandSpecs(specs: readonly SettingSpec[], apiVersion: ApiVersion): SettingDef[] {
  return filterByVersion(specs, apiVersion)
    .map((spec) => applyRevisions(spec, apiVersion))
    .flatMap((spec) => {
      const options = listOptions(spec.options, apiVersion);
      if (spec.length === undefined) return [createDef(spec, options, 0)];
      return range(spec.length).map((index) =>
        createDef({ ...spec, key: `${spec.key}[${index}]` }, options, index),
      );
    });
}

/** Returns the number of decimals that shows a change of one wire unit. */
export function countDecimals(scale: number): number {
  const [, fraction = ''] = String(scale).split('.');
  return Math.min(fraction.length, MAX_DECIMAL_COUNT);
}

function applyRevisions(spec: SettingSpec, apiVersion: ApiVersion): SettingSpec {
  return API_VERSIONS.filter((version) => isApiVersionAtLeast(apiVersion, version)).reduce(
    (revisedSpec, version) => ({ ...revisedSpec, ...spec.revisions?.[version] }),
    spec,
  );
}

function listOptions(source: OptionSource = [], apiVersion: ApiVersion): readonly SettingOption[] {
  return typeof source === 'function'
    ? source(apiVersion)
    : source.map((name, value) => ({ value, name }));
}

function createDef(
  spec: SettingSpec,
  options: readonly SettingOption[],
  index: number,
): SettingDef {
  const { key, scale = 1 } = spec;
  return {
    key,
    page: getSettingLocation(key).pageId,
    bankKind: spec.bankKind ?? null,
    type: spec.type ?? (options.length > 0 ? 'enum' : 'number'),
    ...getRange(spec, options),
    step: spec.step ?? 1,
    options,
    scale,
    offset: spec.offset ?? 0,
    decimalCount: countDecimals(scale),
    unit: spec.unit ?? '',
    defaultValue: getDefaultValue(spec, options, index),
    needsRestart: spec.needsRestart ?? false,
    hazard: spec.hazard ?? null,
  };
}

function getRange(spec: SettingSpec, options: readonly SettingOption[]) {
  if (spec.type === 'bool') return BOOL_RANGE;
  if (options.length > 0) {
    const values = options.map((option) => option.value);
    return { min: Math.min(...values), max: Math.max(...values) };
  }
  if (spec.max === undefined) throw new Error(`key=${spec.key} has neither max nor options`);
  return { min: spec.min ?? 0, max: spec.max };
}

function getDefaultValue(
  { defaultValue = 0 }: SettingSpec,
  options: readonly SettingOption[],
  index: number,
): SettingValue {
  if (typeof defaultValue === 'object') return defaultValue[index] ?? 0;
  return options.find((option) => option.name === defaultValue)?.value ?? defaultValue;
}
