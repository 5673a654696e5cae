import { findPortRefusal, type PortRefusal } from '../../domain/radio/portEdits';
import type { SettingValues } from '../../domain/settings/settingValues';
import type { OpenModel } from '../openModel';
import { getDisplayedValues } from './useEditedValues';

/** Returns why the write path would refuse `newValues`, so that an editor can say so at once. */
export function findEditRefusal(
  openModel: OpenModel,
  newValues: SettingValues,
): PortRefusal | null {
  const linkType = openModel.session?.store.getState().device.linkType ?? null;
  const savedValues = openModel.valuesStore.getState().values;
  return findPortRefusal(
    { savedValues, values: getDisplayedValues(openModel), linkType },
    newValues,
  );
}
