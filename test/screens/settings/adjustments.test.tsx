import { act, screen } from '@testing-library/react-native';
import { openSettingsPage, renderConnectedApp } from '../../support/openSettingsPage';
import { pressControl, waitForText } from '../../support/renderApp';
import { isRequestFor, renderSettingsPage, savePage } from '../../support/settingsPageSteps';

const MSP_ADJUSTMENT_RANGES = 52;
const MSP_GET_ADJUSTMENT_RANGE = 156;

test('opening the page reads only the two slots in use', async () => {
  const { simulator } = await renderSettingsPage('Adjustments');

  const slotReads = simulator.listRequests(MSP_GET_ADJUSTMENT_RANGE);

  expect(slotReads.map(({ msp }) => msp.payload[0])).toEqual([0, 1]);
});

test('scenario 13: editing over the receiver never reads the whole table, and keeps the telemetry', async () => {
  const { simulator } = await renderConnectedApp();
  await waitForText('Backed up today', 60_000);
  await openSettingsPage('Adjustments');
  await pressControl('Add an adjustment');
  await pressControl('Roll firmness', 'radio');
  await pressControl('Increase Channel');
  await pressControl('Use this switch');
  await savePage();

  await act(async () => simulator.powerCycle());

  expect(simulator.listRequests(isRequestFor(MSP_ADJUSTMENT_RANGES))).toEqual([]);
  expect(simulator.getValues()).toMatchObject({
    'adjfunc.2.function': 18,
    'telemetry_sensors[0]': 3,
    'telemetry_sensors[13]': 99,
    crsf_telemetry_link_rate: 1000,
  });
});

test('choosing the channel of the arm switch shows a warning', async () => {
  await renderSettingsPage('Adjustments');
  await pressControl('Add an adjustment');
  await pressControl('Tail firmness', 'radio');

  await pressControl('Increase Channel');

  expect(screen.getByText('AUX 1 already controls: Arm')).toBeOnTheScreen();
});

test('returning to the saved kind of adjustment leaves no edit', async () => {
  await renderSettingsPage('Adjustments');
  await pressControl('The bank switch in detail');

  await pressControl('In steps', 'radio');
  await pressControl('By knob', 'radio');

  expect(screen.getByText('No changes')).toBeOnTheScreen();
});
