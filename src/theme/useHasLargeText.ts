import { useWindowDimensions } from 'react-native';

const MAX_NORMAL_FONT_SCALE = 1.3;

/** True when the text is so enlarged that even short labels need a line of their own. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_NORMAL_FONT_SCALE;
}
