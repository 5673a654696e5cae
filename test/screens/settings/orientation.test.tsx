import { screen } from '@testing-library/react-native';
import { pressControl } from '../../support/renderApp';
import { renderSettingsPage } from '../../support/settingsPageSteps';

test('the picker turns a direction into the angles', async () => {
  await renderSettingsPage('Orientation');

  await pressControl('Arrow points');
  await pressControl('Right', 'radio');

  expect(screen.getByText('Roll 0° · pitch 0° · yaw 90°')).toBeOnTheScreen();
});
