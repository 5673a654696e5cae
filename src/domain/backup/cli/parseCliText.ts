import { omitBy, pickBy } from 'es-toolkit';
import { API_VERSIONS, type ApiVersion } from '../../apiVersion';
import { getCatalog, getDefaultValues } from '../../settings/catalog';
import type { SettingValues } from '../../settings/settingValues';
import { BACKUP_GAPS, type BackupContent, type BackupGap } from '../backup';
import { isBusServoKey } from '../settingRows';
import { CliInterpreter } from './cliInterpreter';
import { readCliScript, type CliScript } from './cliScript';
import { getImpliedCliSettings, getImpliedLegacyValues, getImpliedValues } from './diffDefaults';

/** Swashlink's own comments. They keep an exported backup from passing for a whole one. */
export const GAPS_COMMENT = '# swashlink gaps:';
export const IMPLIED_DEFAULTS_COMMENT = '# swashlink: missing names have their default value';

function findComment({ lines }: CliScript, comment: string): string | undefined {
  return lines.map((line) => line.text.toLowerCase()).find((text) => text.startsWith(comment));
}

/** A few lines or an edited diff can end with `save` too, but a dump lists most global names. */
function isWholeDump({ kind, apiVersion }: CliScript, listedValues: SettingValues): boolean {
  if (kind !== 'all' || apiVersion === undefined) return false;
  const globalKeys = [...getCatalog(apiVersion).values()]
    .filter(({ key, bankKind }) => bankKind === null && /^\w+$/.test(key))
    .map(({ key }) => key);
  return globalKeys.filter((key) => key in listedValues).length > globalKeys.length / 2;
}

function listGaps(script: CliScript, listedValues: SettingValues, isDiff: boolean): BackupGap[] {
  const gapsComment = findComment(script, GAPS_COMMENT) ?? '';
  const isWhole = isDiff ? script.apiVersion !== undefined : isWholeDump(script, listedValues);
  return BACKUP_GAPS.filter(
    (gap) =>
      gapsComment.includes(gap.toLowerCase()) ||
      (gap === 'unlistedSettings' && !isWhole) ||
      (gap === 'boardDefaults' && isDiff && isWhole),
  );
}

/** A dump prints every value, except the mixer rules, failsafe pulses and bus servos not in use. */
function getUnusedValues(apiVersion: ApiVersion): SettingValues {
  return pickBy(
    getDefaultValues(apiVersion),
    (_value, addressId) =>
      /^(mixer_rule\.|rxfail\.\d+\.value$)/.test(addressId) || isBusServoKey(addressId),
  ) as SettingValues;
}

function getUnlistedValues(script: CliScript, isDiff: boolean, gaps: BackupGap[]): SettingValues {
  const { apiVersion } = script;
  if (apiVersion === undefined) return isDiff ? getImpliedLegacyValues() : {};
  if (isDiff) return getImpliedValues(apiVersion);
  return gaps.includes('unlistedSettings') ? {} : getUnusedValues(apiVersion);
}

/** Parses the text of `diff all`, `dump all` or a preset. */
export function parseCliText(text: string): BackupContent {
  const script = readCliScript(text);
  const apiVersion = script.apiVersion ?? API_VERSIONS[0];
  const interpreter = new CliInterpreter(apiVersion);
  for (const line of script.lines) interpreter.runLine(line);

  const isDiff =
    interpreter.hasResetToDefaults || findComment(script, IMPLIED_DEFAULTS_COMMENT) !== undefined;
  const gaps = listGaps(script, interpreter.values, isDiff);
  const unlistedValues = omitBy(
    getUnlistedValues(script, isDiff, gaps),
    (_value, addressId) =>
      addressId in interpreter.cliSettings ||
      (gaps.includes('adjustments') && addressId.startsWith('adjfunc.')),
  ) as SettingValues;
  const values = { ...unlistedValues, ...interpreter.values };
  const impliesCliSettings =
    gaps.includes('boardDefaults') && isDiff && !gaps.includes('cliSettings');

  return {
    apiVersion,
    firmwareVersion: script.firmwareVersion,
    controllerUid: interpreter.controllerUid,
    modelName: String(values.name ?? ''),
    boardName: interpreter.boardName,
    activeBanks: interpreter.activeBanks,
    gaps,
    values,
    cliSettings: {
      ...(impliesCliSettings && getImpliedCliSettings(apiVersion)),
      ...interpreter.cliSettings,
    },
    cliCommands: interpreter.cliCommands,
  };
}
