import { screen } from '@testing-library/react-native';
import { getSlider, typeValue } from '../../support/openSettingsPage';
import { pressControl, waitUntil } from '../../support/renderApp';
import { dragSliderToEnd, renderSettingsPage, savePage } from '../../support/settingsPageSteps';

const HEAD_SPEED = 'Rotor speed at full throttle';
const MSP_SELECT_SETTING = 210;

test('selects no other bank when it opens', async () => {
  const { simulator } = await renderSettingsPage('Governor', { isTransmitterOn: true });

  expect(screen.getByLabelText('Bank 3: not read')).toBeOnTheScreen();
  expect(simulator.listRequests(MSP_SELECT_SETTING)).toEqual([]);
});

test('marks a head speed as last read until all banks are read again', async () => {
  const { simulator } = await renderSettingsPage('Governor');
  simulator.setValue('gov_headspeed', 2, 2050);
  expect(screen.getByLabelText('Bank 3: 2,000 rpm, as last read')).toBeOnTheScreen();

  await pressControl('Read all banks');

  expect(await waitUntil(() => screen.getByLabelText('Bank 3: 2,050 rpm'))).toBeOnTheScreen();
});

test.each([
  ['12.8', /^Governor \(mode 1\)/, /^Nitro governor/],
  ['12.9', /^Nitro governor/, /^Governor \(mode 1\)/],
])('offers the modes of API version %s', async (apiVersion, ownMode, foreignMode) => {
  await renderSettingsPage('Governor', { apiVersion });

  await pressControl('What holds rotor speed');

  expect(screen.getByRole('radio', { name: ownMode })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: foreignMode })).toBeNull();
});

test('saves a mirrored bypass curve', async () => {
  const { simulator } = await renderSettingsPage('Governor');
  await pressControl('Bypass throttle curve');
  await pressControl('Point 2', 'radio');
  await typeValue('Bypass throttle, point 2', '80');
  await pressControl('Mirror side');

  await savePage();

  expect(simulator.getStoredValue('gov_bypass_throttle[7]')).toBe(160);
});

test('a full drag raises the head speed by at most a quarter', async () => {
  await renderSettingsPage('Governor', { values: { 'gov_headspeed@0': 1600 } });

  await dragSliderToEnd(HEAD_SPEED);

  expect(getSlider(HEAD_SPEED)).toHaveAccessibilityValue({ text: '2,000 rpm' });
});
