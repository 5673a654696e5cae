import { EMPTY_CLI_CONTENT, type BackupContent } from '../../src/domain/backup/backup';
import type { Clock } from '../../src/domain/clock';
import { TRAINER_380 } from './helicopter/trainer380';
import { Simulator } from './simulator';

/** The backup of the second model that every demo holds. */
export function createTrainerBackup(clock: Clock): BackupContent {
  const apiVersion = '12.9';
  const values = new Simulator(clock, { helicopter: TRAINER_380, apiVersion }).getStoredValues();
  return {
    ...EMPTY_CLI_CONTENT,
    apiVersion,
    firmwareVersion: '2.3',
    controllerUid: TRAINER_380.controllerUid,
    modelName: String(values.name),
    gaps: ['cliSettings'],
    values,
  };
}
