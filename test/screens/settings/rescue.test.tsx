import { screen } from '@testing-library/react-native';
import { moveSlider } from '../../support/openSettingsPage';
import { renderSettingsPage } from '../../support/settingsPageSteps';

test('the timeline follows an edit', async () => {
  await renderSettingsPage('Rescue');

  await moveSlider('How long rescue climbs', 25);

  expect(screen.getByText('5.4° for 2.5 s')).toBeOnTheScreen();
});
