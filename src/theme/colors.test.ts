import { ACCENT_NAMES } from '../domain/preferences';
import { applyOpacity, getColors, type ColorName } from './colors';

const SURFACES: ColorName[] = ['page', 'card', 'toolbar'];
const FILLS: ColorName[] = ['accent', 'success', 'warning', 'danger', 'outline'];
const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
  'roll',
  'pitch',
  'yaw',
  'collective',
];

/** Relative luminance as defined by WCAG 2.2. */
function getLuminance(color: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const themes = (['dark', 'light'] as const).flatMap((scheme) =>
  ACCENT_NAMES.map((accent) => ({ scheme, accent })),
);

describe.each(themes)('$scheme theme with the $accent accent', ({ scheme, accent }) => {
  const colors = getColors(scheme, accent);

  function findPairsBelow(ratio: number, foregrounds: ColorName[], backgrounds: ColorName[]) {
    return foregrounds.flatMap((foreground) =>
      backgrounds
        .filter((background) => getContrastRatio(colors[foreground], colors[background]) < ratio)
        .map((background) => `${foreground} on ${background}`),
    );
  }

  test('text has a contrast of 4.5 on every surface', () => {
    expect(findPairsBelow(4.5, TEXT_COLORS, SURFACES)).toEqual([]);
  });

  test('text has a contrast of 4.5 on every fill', () => {
    expect(findPairsBelow(4.5, ['onAccent'], FILLS)).toEqual([]);
  });

  test('an input border has a contrast of 3 on every surface', () => {
    expect(findPairsBelow(3, ['outline'], SURFACES)).toEqual([]);
  });
});

test('applyOpacity appends a two-digit alpha channel', () => {
  expect(applyOpacity('#ff8a3d', 0.02)).toBe('#ff8a3d05');
});
