import { act, screen } from '@testing-library/react-native';
import { advanceTime, pressControl, waitForText } from '../../support/renderApp';
import { isRequestFor, renderSettingsPage, savePage } from '../../support/settingsPageSteps';

const MSP_RC = 105;

test.each(['12.8', '12.9'])('on %s the moved switch becomes a new row', async (apiVersion) => {
  const { simulator } = await renderSettingsPage('Switches', { apiVersion, isTransmitterOn: true });
  await pressControl('Add a switch');
  await pressControl('Beeper', 'radio');
  await advanceTime(1000);

  simulator.updateTransmitter({ channelOverrides: { 8: 1500 } });
  await waitForText('AUX 4');
  await pressControl('Use this switch');
  await savePage();

  expect(simulator.getStoredValues()).toMatchObject({
    'aux.2.mode_id': 13,
    'aux.2.aux_channel': 3,
    'aux.2.range_start': -40,
    'aux.2.range_end': 40,
  });
});

test('a removed switch is stored as an unused row', async () => {
  const { simulator } = await renderSettingsPage('Switches');

  await pressControl('Remove Rescue');
  await savePage();

  expect(simulator.getStoredValues()).toMatchObject({
    'aux.1.range_start': 0,
    'aux.1.range_end': 0,
  });
});

test('the channels are not read in the background', async () => {
  const { simulator, phone } = await renderSettingsPage('Switches');
  expect(simulator.listRequests(isRequestFor(MSP_RC))).not.toEqual([]);

  act(() => phone.setForeground(false));
  await advanceTime(2000);
  simulator.clearLogs();
  await advanceTime(5000);

  expect(simulator.listRequests(isRequestFor(MSP_RC))).toEqual([]);
});

test('the channels are not read while another screen covers the page', async () => {
  const { simulator } = await renderSettingsPage('Switches');

  await pressControl('Search');
  await advanceTime(2000);
  simulator.clearLogs();
  await advanceTime(5000);

  expect(simulator.listRequests(isRequestFor(MSP_RC))).toEqual([]);
});

test('choosing a switch again starts from the present one', async () => {
  await renderSettingsPage('Switches');
  await pressControl('Choose switch for Rescue');

  await pressControl('Middle', 'radio');
  await pressControl('Use this switch');

  expect(screen.getByText('AUX 3 · middle position')).toBeOnTheScreen();
});
