import { ChangeRows } from '../../components/settings/ChangeRows';
import type { SettingChange } from '../../domain/settings/settingValues';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel } from '../../state/useWorkspace';

/** No tuning step changes a unit, so the saved values describe both sides. */
export function TrialChanges({ changes }: { readonly changes: readonly SettingChange[] }) {
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  return (
    <ChangeRows
      changes={changes}
      context={{ apiVersion, oldValues: values, newValues: values }}
      initialCount={changes.length}
    />
  );
}
