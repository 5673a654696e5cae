import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { createControllerLink } from '../dev/fakes/controllerLink';
import { VirtualClock } from '../dev/fakes/virtualClock';
import { RecordedController } from '../dev/simulator/controller/recordedController';
import { listAddresses } from '../src/domain/settings/catalog';
import { toCliShape } from '../src/domain/settings/cliShape';
import type { FcLink } from '../src/link/fcLink';

const readSchema = z.object({
  id: z.number(),
  request: z.hex().optional(),
  profile: z.number().optional(),
  reply: z.hex(),
});

const recordingSchema = z.object({
  configurations: z.record(z.string(), z.object({ reads: z.array(readSchema) })),
});

async function loadReads(filePath: string, configurationName: string) {
  const { configurations } = recordingSchema.parse(JSON.parse(await readFile(filePath, 'utf8')));
  const configuration = configurations[configurationName];
  if (!configuration) {
    const names = Object.keys(configurations).join(', ');
    throw new Error(`CONFIGURATION=${configurationName} is not one of: ${names}`);
  }
  return configuration.reads;
}

async function readConfiguration(link: FcLink, deviceId: string) {
  const { controller } = await link.connect(deviceId);
  if (!controller) throw new Error('The recording does not identify a flight controller');
  const { apiVersion } = controller.identity;
  const { activeBanks, bankCounts } = controller.status;
  const values = await link.readSettings(listAddresses(apiVersion, bankCounts));
  await link.disconnect();
  return {
    ...toCliShape(values, apiVersion),
    active_profile: activeBanks.pid,
    active_rate_profile: activeBanks.rate,
  };
}

async function inspectRecording(filePath?: string, configurationName?: string): Promise<void> {
  if (filePath === undefined || configurationName === undefined) {
    throw new Error('Usage: npm run inspect:recording -- FILE CONFIGURATION');
  }
  const clock = new VirtualClock();
  const controller = new RecordedController(await loadReads(filePath, configurationName));
  const { link, deviceId } = createControllerLink(clock, controller);
  const configuration = await clock.runUntilSettled(readConfiguration(link, deviceId));
  console.log(JSON.stringify(configuration, null, 2));
}

inspectRecording(process.argv[2], process.argv[3]).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
