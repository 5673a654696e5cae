import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Unsubscribe } from '../domain/clock';
import type { SystemSettingsPage } from '../services';

const HAPTIC_TYPES = { tap: 'impactMedium', success: 'notificationSuccess' } as const;

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
};

/** iOS lets an app open only its own page of the settings. */
export function openSystemSettings(page: SystemSettingsPage): void {
  if (Platform.OS === 'android' && page !== 'app') {
    Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]).catch(() => Linking.openSettings());
  } else {
    void Linking.openSettings();
  }
}

export function triggerHaptic(kind: keyof typeof HAPTIC_TYPES): void {
  trigger(HAPTIC_TYPES[kind]);
}

/** Both calls reject on Android while the app has no activity, and then have nothing to do. */
export function keepScreenAwake(): Unsubscribe {
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(noop);
  return () => void deactivateKeepAwake(tag).catch(noop);
}

/** iOS reports `inactive` for a system prompt or the app switcher; the app still runs then. */
export function observeForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'inactive') listener(status === 'active');
  });
  return () => subscription.remove();
}
