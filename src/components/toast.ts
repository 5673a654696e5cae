import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../i18n/describeError';
import type { Tone } from './tone';

const VISIBLE_DURATIONS_MS: Record<Tone, number> = {
  info: 3000,
  success: 3000,
  warning: 6000,
  danger: 6000,
};

export function showToast(message: string, tone: Tone = 'success'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBLE_DURATIONS_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'danger');
}
