import { pickBy } from 'es-toolkit';
import { RATE_PROFILE_KEYS } from '../../rates/rateProfile';
import { getDefaultValues } from '../../settings/catalog';
import { toCliShape, type CliConfiguration, type CliSection } from '../../settings/cliShape';
import { FEATURE_BITS } from '../../settings/identifiers/features';
import { parseAddressId, type AddressId, type SettingValues } from '../../settings/settingValues';
import { isPartialBackup, type BackupContent, type CliSettings } from '../backup';
import { getRowId } from '../settingRows';
import { formatCliHeader } from './cliScript';
import { CLI_TABLES } from './cliTables';
import { getImpliedCliSettings, getImpliedValues } from './diffDefaults';
import { GAPS_COMMENT, IMPLIED_DEFAULTS_COMMENT } from './parseCliText';
import { toCliConfiguration } from './toCliConfiguration';

/** Values that only make sense together, and so are printed together. */
function getPrintUnitId(addressId: AddressId): string {
  const { key, bank } = parseAddressId(addressId);
  return `${RATE_PROFILE_KEYS.includes(key) ? 'rates' : getRowId(key)}@${bank ?? ''}`;
}

function omitImpliedValues(content: BackupContent): BackupContent {
  const impliedValues = getImpliedValues(content.apiVersion);
  const impliedCliSettings = getImpliedCliSettings(content.apiVersion);
  const printedUnitIds = new Set(
    Object.keys(content.values)
      .filter((addressId) => content.values[addressId] !== impliedValues[addressId])
      .map(getPrintUnitId),
  );
  return {
    ...content,
    values: pickBy(content.values, (_value, addressId) =>
      printedUnitIds.has(getPrintUnitId(addressId)),
    ) as SettingValues,
    cliSettings: pickBy(
      content.cliSettings,
      (text, addressId) => text !== impliedCliSettings[addressId],
    ) as CliSettings,
  };
}

function formatSection(title: string, lines: readonly string[]): string[] {
  return lines.length === 0 ? [] : [`# ${title}`, ...lines, ''];
}

function formatSetCommands(section: CliSection): string[] {
  return Object.entries(section)
    .filter(([name]) => !name.startsWith('feature.'))
    .map(([name, value]) => `set ${name} = ${String(value)}`);
}

function formatFeatures(values: SettingValues): string[] {
  const listFeatures = (value: number) =>
    Object.keys(FEATURE_BITS).filter((name) => values[`feature.${name}`] === value);
  return formatSection('feature', [
    ...listFeatures(0).map((name) => `feature -${name}`),
    ...listFeatures(1).map((name) => `feature ${name}`),
  ]);
}

/** Of an unused adjustment only the function is read; its other columns print as defaults. */
function formatTables(cli: CliConfiguration, defaults: CliConfiguration): string[] {
  return CLI_TABLES.flatMap(({ name, command, columns }) => {
    const rows = Object.entries(cli[name]).map(([rowId, row]) => {
      const cells = columns.flatMap(
        (column) => row[column] ?? defaults[name][rowId]?.[column] ?? [],
      );
      return [command, rowId, ...cells].join(' ');
    });
    return formatSection(command, rows);
  });
}

function formatBanks(command: string, sections: readonly CliSection[], activeBank: number) {
  return [
    ...sections.flatMap((section, bank) => [
      `${command} ${bank}`,
      '',
      ...formatSection(`${command} ${bank}`, formatSetCommands(section)),
    ]),
    ...formatSection(`restore original ${command} selection`, [`${command} ${activeBank}`]),
  ];
}

/**
 * `defaults nosave` would erase whatever the backup lacks, such as pins and calibration. A diff
 * with gaps therefore states its meaning in a comment instead.
 */
function formatPreamble({ gaps, boardName, controllerUid }: BackupContent, isDiff: boolean) {
  const canReset = gaps.every((gap) => gap === 'boardDefaults');
  return [
    ...(gaps.length > 0 ? [`${GAPS_COMMENT} ${gaps.join(' ')}`, ''] : []),
    ...formatSection('start the command batch', ['batch start']),
    ...(isDiff ? [canReset ? 'defaults nosave' : IMPLIED_DEFAULTS_COMMENT, ''] : []),
    // The firmware halts on a board_name that differs from its own, so it is only a comment.
    ...(boardName === null ? [] : [`# board: ${boardName}`]),
    ...(controllerUid === null ? [] : [`mcu_id ${controllerUid}`, '']),
  ];
}

/** A diff implies defaults for all that it omits, which a partial backup cannot vouch for. */
export function canFormatDiff(content: Pick<BackupContent, 'gaps'>): boolean {
  return !isPartialBackup(content);
}

/** Returns text that the firmware's CLI and `parseCliText` both accept. */
export function formatCliText(content: BackupContent, command: 'diff' | 'dump'): string {
  const isDiff = command === 'diff';
  if (isDiff && !canFormatDiff(content)) {
    throw new Error(`Cannot format a diff of a backup with gaps=${content.gaps.join()}`);
  }
  const printed = isDiff ? omitImpliedValues(content) : content;
  const cli = toCliConfiguration(printed);
  const defaults = toCliShape(getDefaultValues(content.apiVersion), content.apiVersion);

  return [
    `# ${command} all`,
    '',
    ...formatSection('version', [formatCliHeader(content.firmwareVersion)]),
    ...formatPreamble(content, isDiff),
    ...formatSection('pins, beeper and lights', printed.cliCommands),
    ...formatFeatures(printed.values),
    ...formatTables(cli, defaults),
    ...formatSection('map', cli.map === '' ? [] : [`map ${cli.map}`]),
    ...formatSection('master', formatSetCommands(cli.master)),
    ...formatBanks('profile', cli.profiles, cli.active_profile),
    ...formatBanks('rateprofile', cli.rate_profiles, cli.active_rate_profile),
    ...formatSection('save configuration', ['save']),
  ].join('\n');
}
