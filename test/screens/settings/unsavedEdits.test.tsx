import { act } from '@testing-library/react-native';
import {
  connectToBoard,
  getSlider,
  moveSlider,
  openSettingsPage,
  renderConnectedApp,
} from '../../support/openSettingsPage';
import { pressControl, waitForText } from '../../support/renderApp';
import { savePage } from '../../support/settingsPageSteps';

const ROLL_SPEED = 'Roll speed at full stick';

test('unsaved edits survive a dropped link, and can be saved after the reconnect', async () => {
  const { simulator } = await renderConnectedApp();
  await openSettingsPage('Rates');
  await moveSlider(ROLL_SPEED, 42);

  act(() => simulator.dropConnection());
  await waitForText(/^Reconnecting/);
  await savePage();

  expect(simulator.getStoredValue('roll_srate', 0)).toBe(42);
});

test('unsaved edits survive a restart of the app', async () => {
  const { restartApp } = await renderConnectedApp();
  await openSettingsPage('Rates');
  await moveSlider(ROLL_SPEED, 42);

  await restartApp();
  await connectToBoard();
  await pressControl('Rates');

  await waitForText('1 change');
  expect(getSlider(ROLL_SPEED)).toHaveAccessibilityValue({ text: '420 °/s' });
});
