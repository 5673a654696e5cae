import { screen } from '@testing-library/react-native';
import { pressControl, waitForText } from '../../support/renderApp';
import { renderSettingsPage, savePage } from '../../support/settingsPageSteps';

const PRESET_LABEL = 'Rotor vibration removal';
const CUSTOM_PRESET = { gyro_rpm_notch_preset: 0 };

test('saves a notch that is added after leaving a preset', async () => {
  const { simulator } = await renderSettingsPage('Filters');
  await pressControl('Rotor notches');
  await pressControl('Customise');
  await pressControl('Add a notch');

  await savePage();

  expect(simulator.getStoredValue('gyro_rpm_notch_source_roll[7]')).toBe(11);
});

test('warns that a preset overwrites the custom notches', async () => {
  await renderSettingsPage('Filters', { values: CUSTOM_PRESET });

  await pressControl(PRESET_LABEL);
  await pressControl('High', 'radio');

  expect(screen.getByText(/^Saving this preset overwrites your custom notches/)).toBeOnTheScreen();
});

test('choosing a preset drops the notch edits', async () => {
  await renderSettingsPage('Filters', { values: CUSTOM_PRESET });
  await pressControl('Rotor notches');
  await pressControl('Add a notch');

  await pressControl(PRESET_LABEL);
  await pressControl('High', 'radio');

  expect(screen.getByText('1 change')).toBeOnTheScreen();
});

test('locks the preset and the notches while armed', async () => {
  const { simulator } = await renderSettingsPage('Filters', { values: CUSTOM_PRESET });
  await pressControl('Rotor notches');

  simulator.arm();
  await waitForText('Model armed — disarm to edit');

  expect(screen.getByRole('button', { name: PRESET_LABEL })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add a notch' })).toBeDisabled();
});
