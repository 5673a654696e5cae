import type { SettingChange } from '../../domain/settings/settingValues';
import { ChangeRows } from '../settings/ChangeRows';
import { useChangeContext } from './useChangeContext';

const INITIAL_ROW_COUNT = 4;

/** `ChangeRows` for a few changes to the open model that alter no unit. */
export function ModelChangeRows({ changes }: { readonly changes: readonly SettingChange[] }) {
  return (
    <ChangeRows changes={changes} context={useChangeContext()} initialCount={INITIAL_ROW_COUNT} />
  );
}
