import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeLink } from '../../dev/fakeLink';
import { systemClock } from '../../src/domain/clock';
import { advanceTime, pressControl, renderApp, waitForText, waitUntil } from './renderApp';

/** Renders the app, connects to a simulated Red 700 and waits for Model home. */
export async function renderConnectedApp(simulatorOptions = {}) {
  jest.useFakeTimers();
  const hardware = createFakeLink({ ...simulatorOptions, clock: systemClock });
  const app = await renderApp({ hardware });
  await connectToBoard();
  return { ...app, simulator: hardware.simulator };
}

export async function connectToBoard() {
  await pressControl(/^Connect to /);
  await waitUntil(() => screen.getByRole('tab', { name: 'Home' }));
}

/** Opens a page from Model home and waits until the controller has confirmed its values. */
export async function openSettingsPage(title: string) {
  await pressControl(title);
  await waitForText('No changes');
}

export function getSlider(label: string) {
  return screen.getByRole('adjustable', { name: label });
}

/** `value` is in wire units for a setting, and in display units for an easy tuning slider. */
export async function moveSlider(label: string, value: number) {
  fireEvent(getSlider(label), 'valueChange', value);
  await advanceTime(0);
}

export async function typeValue(label: string, text: string) {
  await pressControl(`Edit ${label}`);
  fireEvent.changeText(screen.getByLabelText('New value'), text);
  await pressControl('Set');
}

export function getSelectedBank() {
  return screen.getByRole('radio', { name: /^Bank \d/, checked: true });
}
