import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** True on a narrow phone or with enlarged text, where side-by-side layouts must stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
