import { screen } from '@testing-library/react-native';
import { typeValue } from '../../support/openSettingsPage';
import { pressControl } from '../../support/renderApp';
import { renderSettingsPage, savePage } from '../../support/settingsPageSteps';

test('editing another pack does not select it', async () => {
  const { simulator } = await renderSettingsPage('Battery');
  await pressControl('Pack 3', 'radio');
  await typeValue('Pack 3 size', '4200');

  await savePage();

  expect(simulator.getStoredValues()).toMatchObject({ 'bat_capacity[2]': 4200, bat_profile: 0 });
});

test('saves the pack in use', async () => {
  const { simulator } = await renderSettingsPage('Battery');
  await pressControl('Pack 3', 'radio');
  await pressControl('Use pack 3');

  await savePage();

  expect(simulator.getStoredValue('bat_profile')).toBe(2);
});

test('has no saved packs on 2.2', async () => {
  await renderSettingsPage('Battery', { apiVersion: '12.8' });

  expect(screen.queryByText('Saved packs')).toBeNull();
});
