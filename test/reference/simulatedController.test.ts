import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { cloneDeep } from 'es-toolkit';
import { get, set, unset } from 'es-toolkit/compat';

import type { Configuration } from '../../dev/simulator/controller/configuration';
import { readConfiguration } from '../../dev/simulator/controller/readConfiguration';
import type { RecordedRead } from '../../dev/simulator/controller/recordedController';
import { readAllValues } from '../../dev/simulator/controller/settingAccess';
import { API_VERSIONS } from '../../src/domain/apiVersion';
import { toCliShape } from '../../src/domain/settings/cliShape';
import {
  createTranscriptController,
  loadRecordedConfiguration,
  replayTranscript,
  type Transcript,
} from '../support/replayTranscript';
import { readFirmwareFile } from './reachableSettings';

interface Recording {
  configurations: Record<string, { reads: RecordedRead[] }>;
  transcripts: (Transcript & { cli_changes: Record<string, unknown> })[];
}

function readRecording(apiVersion: string): Recording {
  return readFirmwareFile(`api-${apiVersion}.json`);
}

function getCliShape(configuration: Configuration) {
  const { apiVersion, activeBanks } = configuration;
  return {
    ...toCliShape(readAllValues(configuration), apiVersion),
    active_profile: activeBanks.pid,
    active_rate_profile: activeBanks.rate,
  };
}

/** Leaves out what MSP does not reach: CLI-only settings and the failsafes of unused channels. */
function applyCliChanges(shape: object, changes: Record<string, unknown>): object {
  const changedShape = cloneDeep(shape);
  for (const [path, value] of Object.entries(changes)) {
    const readPath = path.startsWith('rxfail.') ? path.split('.').slice(0, 2) : path;
    const isUnreachable = !path.startsWith('mixer_rule.') && get(shape, readPath) === undefined;
    if (value === null) unset(changedShape, path);
    else if (!isUnreachable) set(changedShape, path, value);
  }
  return changedShape;
}

test.each(API_VERSIONS)('the factory settings of %s give the recorded replies', (apiVersion) => {
  const configuration = loadRecordedConfiguration(apiVersion, []);
  const { reads } = readRecording(apiVersion).configurations.defaults;

  const replies = reads.flatMap(({ id, request = '', reply }) => {
    const simulated = readConfiguration(configuration, id, hexToBytes(request));
    return simulated ? [{ id, request, recorded: reply, simulated: bytesToHex(simulated) }] : [];
  });

  expect(replies.length).toBeGreaterThan(60);
  expect(replies.filter(({ recorded, simulated }) => recorded !== simulated)).toEqual([]);
});

describe.each(['12.8', '12.9'] as const)('transcripts of %s', (apiVersion) => {
  const { configurations, transcripts } = readRecording(apiVersion);

  const createSimulation = ({ start, setup_cli }: Transcript) =>
    createTranscriptController(apiVersion, configurations[start].reads, setup_cli);

  test.each(transcripts)('$name gives the recorded replies', async (transcript) => {
    const { actual, expected } = await replayTranscript(createSimulation(transcript), transcript);

    expect(actual).toEqual(expected);
  });

  // The host build's overflow hit other memory; the simulator corrupts what a real board does.
  const uncorruptedTranscripts = transcripts.filter(
    ({ name }) => name !== 'telemetry_link_adjustment_ranges',
  );

  test.each(uncorruptedTranscripts)('$name ends with the recorded settings', async (transcript) => {
    const simulation = createSimulation(transcript);
    const initialShape = getCliShape(simulation.controller.state.ram);

    await replayTranscript(simulation, transcript);

    expect(getCliShape(simulation.controller.state.ram)).toEqual(
      applyCliChanges(initialShape, transcript.cli_changes),
    );
  });
});
