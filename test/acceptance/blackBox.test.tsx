import { openImportedFlight, renderWithFlight } from '../logs/screenFixtures';
import { openSettingsPage } from '../support/openSettingsPage';
import { pressControl, waitForText } from '../support/renderApp';

const PRESET_KEY = 'gyro_rpm_notch_preset';
const TEST_TIMEOUT_MS = 120_000;

jest.setTimeout(TEST_TIMEOUT_MS);

async function applyAndUndo() {
  await pressControl('Apply');
  await waitForText('Applied and verified');
  await pressControl('Undo');
  await waitForText('Undone and verified');
}

test('acceptance check 6: Undo after Apply on a downloaded log returns the original values', async () => {
  const { simulator } = await renderWithFlight();
  const originalValues = simulator.getStoredValues();
  await pressControl('Black box');
  await pressControl('Latest flight');
  await waitForText('Suggested change', 60_000);

  await pressControl('Apply');
  await waitForText('Applied and verified');
  expect(simulator.getStoredValue(PRESET_KEY)).toBe(3);

  await pressControl('Undo');
  await waitForText('Undone and verified');
  expect(simulator.getStoredValues()).toEqual(originalValues);
});

test('scenario 16: first order and Q 2.5 return exactly after Apply and Undo', async () => {
  const values = { gyro_lpf1_type: 1, dyn_notch_q: 25, 'feature.DYN_NOTCH': 1 };
  const app = await renderWithFlight({ values });
  await openImportedFlight(app);

  await applyAndUndo();
  await pressControl('Back');
  await pressControl('Back');
  await openSettingsPage('Filters');

  expect(await waitForText('Gentle (first order)')).toBeOnTheScreen();
  expect(await waitForText('2.5')).toBeOnTheScreen();
  expect(app.simulator.getStoredValues()).toMatchObject(values);
});

test('Undo restores the custom notches that Apply overwrote', async () => {
  const values = { 'feature.RPM_FILTER': 0, [PRESET_KEY]: 0, 'gyro_rpm_notch_q_roll[0]': 37 };
  const app = await renderWithFlight({ values });
  const originalValues = app.simulator.getStoredValues();
  await openImportedFlight(app);
  await waitForText(/replaces your custom notches/);

  await pressControl('Apply');
  await pressControl('Done');
  await pressControl('Later');
  expect(app.simulator.getStoredValue('gyro_rpm_notch_q_roll[0]')).not.toBe(37);

  await pressControl('Undo');
  await waitForText('Undone and verified');
  expect(app.simulator.getStoredValues()).toEqual(originalValues);
});
