import { useStore } from 'zustand';
import type { Preferences } from '../../domain/preferences';
import type { Services } from '../../services';
import { savePreferences } from '../../storage/preferenceRepository';
import type { AppState } from '../appState';
import { useAppState } from '../useAppState';

export function usePreferences(): Preferences {
  return useStore(useAppState().preferencesStore);
}

export async function updatePreferences(
  app: AppState,
  changes: Partial<Preferences>,
): Promise<void> {
  await savePreferences(app.storage.database, changes);
  app.preferencesStore.setState(changes);
}

/** Returns a function that gives haptic feedback, unless the user has switched it off. */
export function useHaptics(): Services['triggerHaptic'] {
  const { preferencesStore, services } = useAppState();
  return (kind) => {
    if (preferencesStore.getState().isHapticsEnabled) services.triggerHaptic(kind);
  };
}
