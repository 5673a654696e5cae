import { uniqBy } from 'es-toolkit';
import { getSettingDef } from '../../domain/settings/catalog';
import {
  diffValues,
  formatAddressId,
  parseAddressId,
  type SettingChange,
  type SettingValues,
} from '../../domain/settings/settingValues';
import { listPassesBefore } from '../../domain/wizard/progress';
import { WizardError, type WizardContext } from '../../domain/wizard/wizardContext';
import type { OpenModel } from '../openModel';
import { isFullyVerified, runSaveFlow } from '../edits/saveFlow';
import { refreshValues } from '../controller/refreshValues';
import { getProgress, getWizardContext, readController, updateProgress } from './wizardStore';

type ValueSource = (context: WizardContext) => SettingValues;

/** Reads the affected settings afresh, so that the changes are relative to the controller. */
async function readChanges(openModel: OpenModel, getValues: ValueSource) {
  const { unconfirmedChanges } = getProgress(openModel);
  const addresses = Object.keys(getValues(getWizardContext(openModel))).map(parseAddressId);
  if (addresses.length + unconfirmedChanges.length === 0) return [];
  await refreshValues(openModel, [...addresses, ...unconfirmedChanges]);

  const context = getWizardContext(openModel);
  const newValues = getValues(context);
  const missingId = Object.keys(newValues).find((addressId) => !(addressId in context.values));
  if (missingId !== undefined) {
    throw new WizardError('wizardValueMissing', `The controller lacks address=${missingId}`);
  }
  // A value that reads back after an interrupted save may still lack its store or its restart.
  const repeatedChanges = unconfirmedChanges.filter(
    (change) => context.values[formatAddressId(change)] === change.newValue,
  );
  return uniqBy([...diffValues(context.values, newValues), ...repeatedChanges], formatAddressId);
}

function affectsFlight({ key }: SettingChange): boolean {
  return key !== 'name';
}

/** Resolves with true once the controller has stored the values and restarted if they need it. */
export async function saveWizardValues(
  openModel: OpenModel,
  getValues: ValueSource,
): Promise<boolean> {
  const changes = await readChanges(openModel, getValues);
  if (changes.length === 0) return true;

  const progress = getProgress(openModel);
  const { passedIds, unconfirmedChanges, questionId } = progress;
  await updateProgress(openModel, {
    unconfirmedChanges: changes,
    passedIds: changes.some(affectsFlight) ? listPassesBefore(progress, questionId) : passedIds,
  });

  const request = { changes, source: 'wizard', shouldRestart: true } as const;
  // The next question is the feedback for a verified save.
  const result = await runSaveFlow(openModel, request, () => undefined);
  if (result === null) {
    await updateProgress(openModel, { passedIds, unconfirmedChanges });
    return false;
  }
  if (!isFullyVerified(result) || result.needsRestart) return false;

  await updateProgress(openModel, { unconfirmedChanges: [] });
  // The firmware can correct other values when it restarts.
  const { apiVersion } = openModel.model;
  const hasRestarted = changes.some(({ key }) => getSettingDef(apiVersion, key).needsRestart);
  if (hasRestarted) await readController(openModel);
  return true;
}
