import { pressControl } from '../../support/renderApp';
import { renderSettingsPage, savePage } from '../../support/settingsPageSteps';

test('Telemetry stores a sensor that is chosen by name', async () => {
  const { simulator } = await renderSettingsPage('Telemetry');

  await pressControl('Choose readings');
  await pressControl('Heartbeat', 'checkbox');
  await pressControl('Close');
  await savePage();

  expect(simulator.getStoredValue('telemetry_sensors[14]', null)).toBe(1);
});
