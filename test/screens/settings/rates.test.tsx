import { screen } from '@testing-library/react-native';
import { getProfileValues } from '../../../src/domain/rates/rateProfile';
import { actualProfile, rotorflightProfile } from '../../fixtures/rateProfiles';
import { moveSlider, openSettingsPage, renderConnectedApp } from '../../support/openSettingsPage';
import { advanceTime, pressControl, waitUntil } from '../../support/renderApp';
import { savePage } from '../../support/settingsPageSteps';

test('scenario 4: changing the type previews and rewrites all four axes', async () => {
  const values = getProfileValues(rotorflightProfile, 0);
  const { simulator } = await renderConnectedApp({ values });
  await openSettingsPage('Rates');

  await pressControl('Rates type');
  await pressControl('Actual', 'radio');
  expect(screen.getByLabelText(/^Roll: from 250 °\/s to 250 °\/s/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Collective: from 12.5° to 12.5°/)).toBeOnTheScreen();
  await pressControl('Convert');
  await savePage();

  expect(simulator.getStoredValues()).toMatchObject({
    'rates_type@0': 4,
    'roll_srate@0': 25,
    'pitch_srate@0': 25,
    'yaw_srate@0': 40,
    'collective_srate@0': 50,
    'collective_rc_rate@0': 50,
  });
});

test.each(['12.8', '12.9', '12.11'])(
  'scenario 12: an easy slider changes only its own values on API %s',
  async (apiVersion) => {
    const values = getProfileValues(actualProfile, 0);
    const { simulator } = await renderConnectedApp({ apiVersion, values });
    const oldValues = simulator.getStoredValues();
    const getTrailingBytes = () => [
      ...simulator.controller.state.flash.getPayload(111, 0).slice(-3),
    ];
    const oldTrailingBytes = getTrailingBytes();
    await openSettingsPage('Rates');
    await pressControl('Easy tuning', 'radio');

    await moveSlider('Pirouette speed', 600);
    await savePage();

    expect(simulator.getStoredValues()).toEqual({
      ...oldValues,
      'yaw_srate@0': 60,
      'yaw_rc_rate@0': 30,
    });
    expect(getTrailingBytes()).toEqual(oldTrailingBytes);
  },
);

test('returning an easy slider leaves no edit', async () => {
  await renderConnectedApp({ values: getProfileValues(actualProfile, 0) });
  await openSettingsPage('Rates');
  await pressControl('Easy tuning', 'radio');

  await moveSlider('Flip and roll speed', 130);
  await moveSlider('Flip and roll speed', 360);

  expect(screen.getByText('No changes')).toBeOnTheScreen();
});

test('a marker on the roll curve follows the aileron stick', async () => {
  const { simulator } = await renderConnectedApp({ isTransmitterOn: true });
  await openSettingsPage('Rates');
  const getMarkerX = () => screen.getByTestId('roll-stick').props.cx;
  const centreX = await waitUntil(getMarkerX);

  simulator.updateTransmitter({ roll: 1 });
  await advanceTime(2000);

  expect(getMarkerX()).not.toBe(centreX);
});

test('polar mode marks the roll curve as unused', async () => {
  await renderConnectedApp({ values: { 'cyclic_polar@0': 1 } });

  await openSettingsPage('Rates');

  expect(screen.getByText(/^Roll follows the pitch curve/)).toBeOnTheScreen();
});
