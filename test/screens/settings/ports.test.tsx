import { screen } from '@testing-library/react-native';
import { pressControl } from '../../support/renderApp';
import { renderSettingsPage } from '../../support/settingsPageSteps';

test("the app's own port is marked and cannot be changed", async () => {
  await renderSettingsPage('Ports');

  expect(screen.getByText('The app’s link')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'UART 1 function' })).toBeNull();
});

test('a second receiver port is refused with the reason when it is chosen', async () => {
  await renderSettingsPage('Ports');

  await pressControl('UART 3 function');
  await pressControl('Receiver', 'radio');

  expect(screen.getByText(/^A second receiver port could take over/)).toBeOnTheScreen();
  expect(screen.getByText('No changes')).toBeOnTheScreen();
});

test('USB offers no choice of its function', async () => {
  await renderSettingsPage('Ports');

  expect(screen.getByText('Configurator link (MSP)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'USB function' })).toBeNull();
});
