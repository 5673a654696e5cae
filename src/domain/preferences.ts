import { z } from 'zod';

export const THEME_MODES = ['system', 'dark', 'light'] as const;
export const ACCENT_NAMES = ['orange', 'blue', 'green', 'violet', 'pink'] as const;

export type ThemeMode = (typeof THEME_MODES)[number];
export type AccentName = (typeof ACCENT_NAMES)[number];

export const preferencesSchema = z.object({
  themeMode: z.enum(THEME_MODES).default('system'),
  accentName: z.enum(ACCENT_NAMES).default('orange'),
  isHapticsEnabled: z.boolean().default(true),
});

export type Preferences = z.infer<typeof preferencesSchema>;
