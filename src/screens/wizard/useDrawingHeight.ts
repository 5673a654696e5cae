import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 760;

/** On a short phone a smaller drawing keeps the question's controls in view. */
export function useDrawingHeight(): number {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? 170 : 124;
}
