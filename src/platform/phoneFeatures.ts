import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Unsubscribe } from '../domain/clock';

const HAPTIC_TYPES = { tap: 'impactMedium', success: 'notificationSuccess' } as const;

export function triggerHaptic(kind: keyof typeof HAPTIC_TYPES): void {
  trigger(HAPTIC_TYPES[kind]);
}

export function keepScreenAwake(): Unsubscribe {
  const tag = randomUUID();
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}

/** iOS reports `inactive` for a system prompt or the app switcher; the app still runs then. */
export function observeForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'inactive') listener(status === 'active');
  });
  return () => subscription.remove();
}
