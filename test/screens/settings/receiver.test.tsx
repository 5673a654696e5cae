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

test('switching the automatic throttle range on and off again leaves no edit', async () => {
  const values = { rc_min_throttle: 1100, rc_max_throttle: 1900 };
  await renderSettingsPage('Receiver', { values });

  await pressControl('Automatic throttle range', 'switch');
  await pressControl('Automatic throttle range', 'switch');

  expect(screen.getByText('No changes')).toBeOnTheScreen();
});
