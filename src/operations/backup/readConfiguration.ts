import { pickBy } from 'es-toolkit';
import { type BackupContent, type BackupGap, createModelContent } from '../../domain/backup/backup';
import { isBusServoKey } from '../../domain/backup/settingRows';
import type { SettingValues } from '../../domain/settings/settingValues';
import type { FcLink } from '../../link/fcLink';
import type { ReadOptions } from '../../link/settingCalls';
import { loadSettingValues } from '../../storage/settingValueRepository';
import type { OperationContext } from '../operationContext';
import { readCliDump, runInCli } from './cliSession';
import { recordExternalChanges } from './recordExternalChanges';

export interface ConfigurationReadOptions extends ReadOptions {
  /** USB only. Restarts the controller. */
  readonly includesCli?: boolean;
}

/** The share of the progress that the MSP read takes when the CLI and a restart follow it. */
const MSP_PROGRESS_SHARE = 0.3;

/** A long read yields to the pilot, so a save can overtake it. The later value is the true one. */
async function mergeNewerValues(context: OperationContext, values: SettingValues, sinceMs: number) {
  const stored = await loadSettingValues(context.database, context.model.id);
  const nowMs = Math.round(context.clock.getTimeMs());
  const newerValues = pickBy(stored.values, (_value, addressId) => {
    const readTimeMs = stored.readTimesMs[addressId] ?? 0;
    // A time in the future means that the phone's clock has been set back since.
    return addressId in values && readTimeMs > sinceMs && readTimeMs <= nowMs;
  }) as SettingValues;
  return { ...values, ...newerValues };
}

async function addCliContent(link: FcLink, content: BackupContent): Promise<BackupContent> {
  const dump = await runInCli(link, { shouldSave: false }, () => readCliDump(link));
  // The MSP read omits bus servos that have no port.
  const busServoValues = pickBy(dump.values, (_value, addressId) =>
    isBusServoKey(addressId),
  ) as SettingValues;
  return {
    ...content,
    gaps: content.gaps.filter((gap) => gap !== 'cliSettings'),
    values: { ...busServoValues, ...content.values },
    cliSettings: dump.cliSettings,
    cliCommands: dump.cliCommands,
    boardName: dump.boardName,
    activeBanks: dump.activeBanks,
  };
}

/** Reads all that the link reaches, shows it, and records what was changed outside the app. */
export async function readConfiguration(
  context: OperationContext,
  { includesCli = false, onProgress, ...options }: ConfigurationReadOptions,
): Promise<BackupContent> {
  const { link, model } = context;
  const startMs = Math.round(context.clock.getTimeMs());
  const progressShare = includesCli ? MSP_PROGRESS_SHARE : 1;
  const snapshot = await link.readAllSettings({
    ...options,
    onProgress: (fraction) => onProgress?.(fraction * progressShare),
  });
  const values = await mergeNewerValues(context, snapshot.values, startMs);
  await context.recordValues(values);
  await recordExternalChanges(context, values, startMs);

  const gaps: BackupGap[] = [];
  if (!snapshot.hasAllBanks) gaps.push('otherBanks');
  if (!('adjfunc.0.function' in values)) gaps.push('adjustments');
  const content = createModelContent(model, values, gaps);
  return includesCli ? addCliContent(link, content) : content;
}
