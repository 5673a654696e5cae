import type { ChangeContext } from '../../i18n/describeChange';
import { useSavedValues } from '../../state/edits/edits';
import { useOpenModel } from '../../state/useWorkspace';

/** For changes that alter no unit, so that the saved values describe both sides. */
export function useChangeContext(): ChangeContext {
  const { apiVersion } = useOpenModel().model;
  const values = useSavedValues();
  return { apiVersion, oldValues: values, newValues: values };
}
