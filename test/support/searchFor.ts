import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, waitUntil } from './renderApp';

/** Opens Search from the current screen and types `query`. */
export async function searchFor(query: string) {
  await pressControl('Search');
  fireEvent.changeText(await waitUntil(() => screen.getByLabelText('Search settings')), query);
  await advanceTime(0);
}

export function waitForHighlightedRow() {
  return waitUntil(() => screen.getByTestId('highlighted-setting'));
}
