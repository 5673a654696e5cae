import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { card: 8, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  iconSmall: 18,
  icon: 24,
  iconLarge: 40,
} as const;

export const opacities = { disabled: 0.45, tint: 0.18 } as const;

export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  bold: 'IBMPlexSans_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 52, lineHeight: 62 },
  tabTitle: { fontFamily: fontFamilies.bold, fontSize: 38, lineHeight: 48 },
  title: { fontFamily: fontFamilies.bold, fontSize: 25, lineHeight: 32 },
  section: { fontFamily: fontFamilies.bold, fontSize: 19, lineHeight: 25 },
  value: {
    fontFamily: fontFamilies.bold,
    fontSize: 19,
    lineHeight: 25,
    fontVariant: ['tabular-nums'],
  },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  axis: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
