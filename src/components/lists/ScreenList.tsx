import { FlatList, type FlatListProps } from 'react-native';
import { screenContentStyle } from '../Screen';

/** The default of 21 keeps over a hundred rows mounted, and each reload renders them all. */
const WINDOW_SCREEN_COUNT = 5;

/** The virtualised body of a screen that lists stored items. */
export function ScreenList<Item extends { readonly id: string }>(props: FlatListProps<Item>) {
  return (
    <FlatList
      contentContainerStyle={screenContentStyle}
      windowSize={WINDOW_SCREEN_COUNT}
      {...props}
    />
  );
}
