import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { spacing } from '../theme/tokens';

const CARD_CONTENT_INSET = 2 * (spacing.lg + spacing.md);

/** Measures a view. Until the first layout, the width is that of a full-width card's content. */
export function useLayoutWidth() {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    // A screen that is covered by another can report a width of 0.
    if (nativeEvent.layout.width > 0) setMeasuredWidth(nativeEvent.layout.width);
  }

  return { width: measuredWidth ?? windowWidth - CARD_CONTENT_INSET, onLayout };
}
