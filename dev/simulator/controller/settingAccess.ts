import { groupBy, range } from 'es-toolkit';

import { getCatalog } from '../../../src/domain/settings/catalog';
import {
  parseAddressId,
  type SettingKey,
  type SettingValues,
} from '../../../src/domain/settings/settingValues';
import type { MspContext, MspRequest, ReadResult } from '../../../src/msp/requests';
import {
  decodeReplies,
  encodeWrites,
  planReads,
  planReadsForWrite,
} from '../../../src/msp/settingsCodec';
import type { Configuration } from './configuration';
import { readConfiguration } from './readConfiguration';
import { writeConfiguration } from './writeConfiguration';

// Settings by name, for tests, the demo helicopters and the CLI. MSP requests never pass through here.

function getContext(configuration: Configuration): MspContext {
  const servoCount = configuration.getServoRecords().length;
  return { apiVersion: configuration.apiVersion, linkType: 'usb', servoCount };
}

function readReplies(configuration: Configuration, requests: readonly MspRequest[]): ReadResult[] {
  return requests.flatMap((request) => {
    const reply = readConfiguration(configuration, request.id, request.payload);
    return reply ? [{ request, reply }] : [];
  });
}

/** A kind that has fewer banks stays on its last one. */
function runInBank<Result>(configuration: Configuration, bank: number, task: () => Result): Result {
  const { activeBanks, board } = configuration;
  const { pid, rate } = board.bankCounts;
  configuration.activeBanks = { pid: Math.min(bank, pid - 1), rate: Math.min(bank, rate - 1) };
  try {
    return task();
  } finally {
    configuration.activeBanks = activeBanks;
  }
}

/** Returns every value of the messages that hold `keys`. */
export function readBankValues(
  configuration: Configuration,
  keys: readonly SettingKey[],
  bank: number,
): SettingValues {
  const context = getContext(configuration);
  return runInBank(configuration, bank, () => {
    const results = readReplies(configuration, planReads(keys, context));
    return decodeReplies(results, context, configuration.activeBanks);
  });
}

export function readAllValues(configuration: Configuration): SettingValues {
  const defs = [...getCatalog(configuration.apiVersion).values()];
  const allKeys = defs.map(({ key }) => key);
  const bankedKeys = defs.filter(({ bankKind }) => bankKind !== null).map(({ key }) => key);
  const { pid, rate } = configuration.board.bankCounts;
  const entries = range(Math.max(pid, rate)).flatMap((bank) =>
    Object.entries(readBankValues(configuration, bank === 0 ? allKeys : bankedKeys, bank)),
  );
  return Object.fromEntries(entries);
}

export function writeValues(configuration: Configuration, values: SettingValues): void {
  const context = getContext(configuration);
  const settings = Object.entries(values).map(([id, value]) => ({ ...parseAddressId(id), value }));
  for (const [bank, group] of Object.entries(groupBy(settings, (setting) => setting.bank ?? 0))) {
    const newValues = Object.fromEntries(group.map(({ key, value }) => [key, value]));
    runInBank(configuration, Number(bank), () => {
      const reads = planReadsForWrite(Object.keys(newValues), context);
      for (const write of encodeWrites(newValues, readReplies(configuration, reads), context)) {
        const request = { buffer: write.payload, length: write.payload.length };
        if (!writeConfiguration(configuration, write.id, request)) {
          throw new Error(`The controller rejects id=${write.id} for keys=${write.keys.join()}`);
        }
      }
    });
  }
}
