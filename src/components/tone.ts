import type { ColorName } from '../theme/colors';
import type { IconName } from './Icon';

export type Tone = 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, ColorName> = {
  info: 'accent',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
};

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-octagon',
};
