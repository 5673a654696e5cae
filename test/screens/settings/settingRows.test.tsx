import { screen } from '@testing-library/react-native';
import {
  getSlider,
  moveSlider,
  openSettingsPage,
  renderConnectedApp,
  typeValue,
} from '../../support/openSettingsPage';
import { pressControl } from '../../support/renderApp';
import { dragSliderToEnd, savePage } from '../../support/settingsPageSteps';

const ROLL_SPEED = 'Roll speed at full stick';
const ROLL_P_GAIN = 'Roll firmness';
const MSP_SET_RC_TUNING = 204;

test('a horizontal drag changes the value', async () => {
  await renderConnectedApp();
  await openSettingsPage('PIDs');

  await dragSliderToEnd(ROLL_P_GAIN);

  expect(getSlider(ROLL_P_GAIN)).toHaveAccessibilityValue({ text: '200' });
});

test('dragging a slider renders only its row and the chart again', async () => {
  await renderConnectedApp();
  await openSettingsPage('Rates');
  await moveSlider(ROLL_SPEED, 30);
  // React gives an element a new props object each time that its parent renders.
  const listControls = () => [
    ...screen.getAllByRole('adjustable'),
    ...screen.getAllByRole('radio'),
    screen.getByRole('button', { name: 'Save' }),
    screen.getByLabelText(/^Stick curves/),
  ];
  const earlierProps = listControls().map(({ props }) => props);

  await moveSlider(ROLL_SPEED, 31);

  const renderedControls = listControls().filter(({ props }) => !earlierProps.includes(props));
  expect(renderedControls.map(({ props }) => props['aria-label'])).toEqual([
    ROLL_SPEED,
    expect.stringContaining('Roll 310 °/s'),
  ]);
});

test('typed entry accepts a decimal comma', async () => {
  await renderConnectedApp();
  await openSettingsPage('Rates');

  await typeValue('Blade pitch at full stick', '11,5');

  expect(getSlider('Blade pitch at full stick')).toHaveAccessibilityValue({ text: /^11\.50?°$/ });
});

test('typed entry beyond the limits names them and makes no edit', async () => {
  await renderConnectedApp();
  await openSettingsPage('PIDs');

  await typeValue(ROLL_P_GAIN, '5000');

  expect(screen.getByText('Enter a number from 0 to 1000.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Modified')).not.toBeOnTheScreen();
});

test('scenario 10: rescue collective stops at a raw 1000', async () => {
  const { simulator } = await renderConnectedApp();
  await openSettingsPage('Rescue');

  await moveSlider('Strength of the first pull', 10_000);
  await savePage();

  expect(simulator.getStoredValue('rescue_pull_up_collective', 0)).toBe(1000);
});

async function saveRefusedRollSpeed() {
  const { simulator } = await renderConnectedApp();
  await openSettingsPage('Rates');
  await moveSlider(ROLL_SPEED, 42);
  simulator.injectFault({ kind: 'refuseOutOfRange' }, MSP_SET_RC_TUNING);
  await pressControl('Save');
  await pressControl('Done');
}

test('a refused value stays on its row with both values', async () => {
  await saveRefusedRollSpeed();

  expect(screen.getByText(/^Not accepted: you asked for 420 °\/s, .* 220 °\/s$/)).toBeOnTheScreen();
});

test('the toolbar counts a refused value and lists it with both values', async () => {
  await saveRefusedRollSpeed();

  await pressControl('1 not accepted');

  expect(screen.getByText('You asked for 420 °/s')).toBeOnTheScreen();
  expect(screen.getByText('It holds 220 °/s')).toBeOnTheScreen();
});
