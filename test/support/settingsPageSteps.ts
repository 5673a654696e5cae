import { act } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openSettingsPage, renderConnectedApp } from './openSettingsPage';
import { advanceTime, pressControl, waitForText } from './renderApp';

const MSP_MULTIPLE_MSP = 230;

/** Matches a request for `mspId`, alone or in a batch. */
export function isRequestFor(mspId: number) {
  return ({ msp }) =>
    msp?.id === mspId || (msp?.id === MSP_MULTIPLE_MSP && msp.payload.includes(mspId));
}

/** The backup's requests would otherwise be counted, or receive a fault meant for the page. */
export function waitForAutomaticBackup() {
  return advanceTime(60_000);
}

/** Connects and opens a page. The simulator's logs start with the page's first request. */
export async function renderSettingsPage(title: string, simulatorOptions = {}) {
  const app = await renderConnectedApp(simulatorOptions);
  await waitForAutomaticBackup();
  app.simulator.clearLogs();
  await openSettingsPage(title);
  return app;
}

export async function savePage() {
  await pressControl('Save');
  await waitForText('Saved and verified');
}

export async function dragSliderToEnd(label: string) {
  const events = [{ translationX: 0 }, { translationX: 0 }, { translationX: 1000 }];
  act(() => fireGestureHandler(getByGestureTestId(label), events));
  await advanceTime(0);
}
