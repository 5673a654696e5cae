import { toCliShape, type CliConfiguration, type CliTable } from '../../settings/cliShape';
import type { CliValue } from '../../settings/cliValue';
import { parseAddressId } from '../../settings/settingValues';
import type { BackupContent } from '../backup';
import { findCliOnlyScope } from './cliOnlyDefaults';
import { isTextSetting } from './cliTables';

export interface WholeCliConfiguration extends CliConfiguration {
  readonly auxname?: CliTable;
  readonly active_profile: number;
  readonly active_rate_profile: number;
}

function parseCliSetting(name: string, text: string): CliValue | CliValue[] {
  if (isTextSetting(name) || !/^-?\d+(,-?\d+)*$/.test(text)) return text;
  return text.includes(',') ? text.split(',').map(Number) : Number(text);
}

function listChannelNames(cliCommands: readonly string[]) {
  return cliCommands.flatMap((command) => {
    const [, channel, name] = /^auxname (\d+) (.*)$/.exec(command) ?? [];
    return channel === undefined || name === undefined ? [] : [[channel, { name }] as const];
  });
}

/** Joins the values that MSP reaches with those that only the CLI reaches. */
export function toCliConfiguration(content: BackupContent): WholeCliConfiguration {
  const cli = toCliShape(content.values, content.apiVersion);
  for (const [addressId, text] of Object.entries(content.cliSettings)) {
    const { key, bank } = parseAddressId(addressId);
    const isRateSetting = findCliOnlyScope(key, content.apiVersion) === 'rate';
    const sections = isRateSetting ? cli.rate_profiles : cli.profiles;
    const section = bank === null ? cli.master : (sections[bank] ??= {});
    section[key] = parseCliSetting(key, text);
  }
  const channelNames = listChannelNames(content.cliCommands);
  return {
    ...cli,
    ...(channelNames.length > 0 && { auxname: Object.fromEntries(channelNames) }),
    active_profile: content.activeBanks.pid,
    active_rate_profile: content.activeBanks.rate,
  };
}
