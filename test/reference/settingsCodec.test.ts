import { bytesToHex } from '@noble/hashes/utils.js';
import { cloneDeep, range } from 'es-toolkit';
import { set, unset } from 'es-toolkit/compat';

import { API_VERSIONS, type ApiVersion } from '../../src/domain/apiVersion';
import { getCatalog } from '../../src/domain/settings/catalog';
import { fromCliShape, toCliShape } from '../../src/domain/settings/cliShape';
import { parseAddressId } from '../../src/domain/settings/settingValues';
import { getRecordIndex } from '../../src/msp/recordIndex';
import { formatRequestKey, type MspContext } from '../../src/msp/requests';
import { decodeReplies, encodeWrites, planReads } from '../../src/msp/settingsCodec';
import {
  getReachableCli,
  listReadResults,
  readFirmwareFile,
  RECORDED_CONFIGURATIONS,
} from './reachableSettings';

const SELECT_SETTING_ID = 210;
const SERVO_TABLE_WRITE_ID = 212;
const SINGLE_SERVO_WRITE_ID = 124;
const UNSUPPORTED_TRANSCRIPTS = ['set_flight_stats', 'set_smartfuel_config'];
const ODD_TRANSCRIPTS = ['set_serial_config', 'set_rxfail_config'];

const layouts = readFirmwareFile('layouts.json');
const recordings = Object.fromEntries(
  API_VERSIONS.map((apiVersion) => [apiVersion, readFirmwareFile(`api-${apiVersion}.json`)]),
);

/** Decodes only the replies to the requests that the codec itself plans. */
function decodeConfiguration(configuration, context: MspContext) {
  const reads = planReads([...getCatalog(context.apiVersion).keys()], context);
  const requestKeys = new Set(reads.map(formatRequestKey));
  const valuesByBank = range(6).map((bank) => {
    const results = listReadResults(configuration, bank).filter(({ request }) =>
      requestKeys.has(formatRequestKey(request)),
    );
    return decodeReplies(results, context, { pid: bank, rate: bank });
  });
  return Object.assign({}, ...valuesByBank);
}

/** The values that the firmware's CLI printed after the transcript, for one bank. */
function getFinalValues(configuration, transcript, apiVersion: ApiVersion, bank: number) {
  const cli = cloneDeep(configuration.cli);
  for (const [path, value] of Object.entries(transcript.cli_changes)) {
    if (value === null) unset(cli, path);
    else set(cli, path, value);
  }
  return Object.entries(fromCliShape(cli, apiVersion).values)
    .map(([addressId, value]) => ({ ...parseAddressId(addressId), value }))
    .filter((entry) => entry.bank === null || entry.bank === bank);
}

describe.each(RECORDED_CONFIGURATIONS)('API %s, %s configuration', (apiVersion, name) => {
  const configuration = recordings[apiVersion].configurations[name];
  const expectedCli = getReachableCli(configuration, apiVersion);

  test('decodes to the CLI values on USB', () => {
    const values = decodeConfiguration(configuration, {
      apiVersion,
      linkType: 'usb',
      servoCount: 8,
    });

    expect(toCliShape(values, apiVersion)).toEqual(expectedCli);
  });

  test('decodes to the CLI values on a receiver link, where 12.8 lacks the adjustments', () => {
    const context = { apiVersion, linkType: 'crsfFast', servoCount: 8 } as const;

    expect(toCliShape(decodeConfiguration(configuration, context), apiVersion)).toEqual(
      apiVersion === '12.8' ? { ...expectedCli, adjfunc: {} } : expectedCli,
    );
  });

  test('converts the CLI values to the decoded wire values', () => {
    const { values, skippedKeys } = fromCliShape(expectedCli, apiVersion);

    expect(skippedKeys).toEqual([]);
    expect(
      decodeConfiguration(configuration, { apiVersion, linkType: 'usb', servoCount: 8 }),
    ).toMatchObject(values);
  });
});

/** Encodes the values that the CLI printed after the transcript, over the replies from before it. */
function encodeTranscript(transcript, apiVersion: ApiVersion, writeId: number) {
  const context = { apiVersion, linkType: 'usb', servoCount: 8 } as const;
  const configuration = recordings[apiVersion].configurations[transcript.start];
  const selection = transcript.steps.find(({ id }) => id === SELECT_SETTING_ID);
  const bank = selection ? parseInt(selection.request, 16) & 0x7f : 0;
  const entries = getFinalValues(configuration, transcript, apiVersion, bank)
    .filter(({ key }) => getRecordIndex(context).writeRecordByKey.get(key).write.id === writeId)
    .map(({ key, value }) => [key, value]);
  return encodeWrites(Object.fromEntries(entries), listReadResults(configuration, bank), context);
}

function listWriteSteps(transcript) {
  return transcript.steps.filter(({ name }) => name?.startsWith('MSP_SET_'));
}

/** The recordings hold 0 in a byte that the firmware ignores; the app sends what it read. */
function clearIgnoredBytes(payload: Uint8Array, writeId: number, apiVersion: ApiVersion) {
  const layout = Object.values(layouts[apiVersion]).find(({ write }) => write?.id === writeId);
  const ignoredField = layout?.write.fields?.find(({ name }) => name === 'ignored');
  return payload.map((byte, offset) => (offset === ignoredField?.offset ? 0 : byte));
}

describe.each(API_VERSIONS)('writes on API %s', (apiVersion) => {
  const { configurations, transcripts } = recordings[apiVersion];
  const findTranscript = (name: string) => transcripts.find((entry) => entry.name === name);
  const plainTranscripts = transcripts.filter(
    ({ name }) =>
      name.startsWith('set_') && ![...UNSUPPORTED_TRANSCRIPTS, ...ODD_TRANSCRIPTS].includes(name),
  );

  test.each(plainTranscripts)('$name encodes to the recorded requests', (transcript) => {
    const steps = listWriteSteps(transcript);
    // From 12.9 the app sends a PWM servo's payload under the id whose index never shifts.
    const usesSingleServoId = steps[0].id === SERVO_TABLE_WRITE_ID && apiVersion !== '12.8';
    const writeId = usesSingleServoId ? SINGLE_SERVO_WRITE_ID : steps[0].id;

    const payloads = encodeTranscript(transcript, apiVersion, writeId).map(({ payload }) =>
      bytesToHex(clearIgnoredBytes(payload, writeId, apiVersion)),
    );

    expect(payloads).toEqual(expect.arrayContaining(steps.map(({ request }) => request)));
  });

  test('set_serial_config encodes to the recorded request, one port at a time', () => {
    const transcript = findTranscript('set_serial_config');
    const [step] = listWriteSteps(transcript);

    const writes = encodeTranscript(transcript, apiVersion, step.id);

    expect(writes.map(({ payload }) => bytesToHex(payload)).join('')).toBe(step.request);
  });

  test('set_rxfail_config encodes to the recorded requests', () => {
    const transcript = findTranscript('set_rxfail_config');
    const steps = listWriteSteps(transcript);
    const channelIndexes = steps.map(({ request }) => parseInt(request.slice(0, 2), 16));
    const finalValues = getFinalValues(configurations[transcript.start], transcript, apiVersion, 0);
    // The CLI prints a pulse only in set mode; the recorded requests hold 1500 µs otherwise.
    const entries = channelIndexes.flatMap((index) => [
      [`rxfail.${index}.value`, 1500],
      ...finalValues
        .filter(({ key }) => key.startsWith(`rxfail.${index}.`))
        .map(({ key, value }) => [key, value]),
    ]);

    // Only the default configuration's reply has all 18 channels.
    const writes = encodeWrites(
      Object.fromEntries(entries),
      listReadResults(configurations.defaults, 0),
      { apiVersion, linkType: 'usb', servoCount: 8 },
    );

    expect(writes.map(({ payload }) => bytesToHex(payload))).toEqual(
      steps.map(({ request }) => request),
    );
  });
});
