import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 760;

/** On a short phone a smaller drawing keeps the controls below it in view. */
export function useDrawingHeight(): number {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT ? 170 : 124;
}
