import { screen } from '@testing-library/react-native';
import { pressControl } from '../../support/renderApp';
import { renderSettingsPage, savePage } from '../../support/settingsPageSteps';

test('choosing an occupied channel stores a swap', async () => {
  const { simulator } = await renderSettingsPage('Receiver');

  await pressControl('Aileron channel');
  await pressControl('Channel 2', 'radio');
  await savePage();

  expect(simulator.getStoredValues()).toMatchObject({ 'map.A': 1, 'map.E': 0 });
});

test('holding the throttle on signal loss shows a warning', async () => {
  await renderSettingsPage('Receiver');

  await pressControl('Throttle on signal loss');
  await pressControl('Hold last', 'radio');

  expect(screen.getByText(/^The motor would keep running/)).toBeOnTheScreen();
});
