import { readFileSync } from 'node:fs';

import { hexToBytes } from '@noble/hashes/utils.js';
import { pickBy } from 'es-toolkit';

import { API_VERSIONS, type ApiVersion } from '../../src/domain/apiVersion';
import type { ReadResult } from '../../src/msp/requests';
import { getReferencePath } from './referenceFiles';

const CHANNEL_FAILSAFE_ROW_HEX_LENGTH = 6;

export const RECORDED_CONFIGURATIONS = API_VERSIONS.flatMap((apiVersion) =>
  ['defaults', 'randomized', 'realistic'].map((name) => [apiVersion, name] as const),
);

export function readFirmwareFile(fileName: string) {
  return JSON.parse(readFileSync(getReferencePath('firmware', fileName), 'utf8'));
}

/** The firmware's settings that MSP v1 reaches, without the flight counters. */
export function readReachableSettings(apiVersion: ApiVersion) {
  return pickBy(
    readFirmwareFile('settings.json')[apiVersion],
    ({ msp }) => msp !== null && msp !== 'MSP_FLIGHT_STATS' && !msp.startsWith('MSP2_'),
  );
}

/** The part of a configuration's CLI dump that its MSP replies hold. */
export function getReachableCli(configuration, apiVersion: ApiVersion) {
  const { auxname, active_profile, active_rate_profile, ...cli } = configuration.cli;
  const settings = readReachableSettings(apiVersion);
  const pickReachable = (section) => pickBy(section, (_, name) => name in settings);
  const channelCount =
    configuration.reads.find(({ name }) => name === 'MSP_RXFAIL_CONFIG').reply.length /
    CHANNEL_FAILSAFE_ROW_HEX_LENGTH;
  return {
    ...cli,
    master: pickReachable(cli.master),
    profiles: cli.profiles.map(pickReachable),
    rate_profiles: cli.rate_profiles.map(pickReachable),
    rxfail: pickBy(cli.rxfail, (_, index) => Number(index) < channelCount),
  };
}

/** The recorded replies to the global messages and to those of one bank. */
export function listReadResults(configuration, bank: number): ReadResult[] {
  return configuration.reads
    .filter(({ profile }) => profile === undefined || profile === bank)
    .map(({ id, request = '', reply }) => ({
      request: { id, payload: hexToBytes(request) },
      reply: hexToBytes(reply),
    }));
}
