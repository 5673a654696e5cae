import { screen } from '@testing-library/react-native';
import { createFakeLink } from '../../dev/fakeLink';
import { systemClock } from '../../src/domain/clock';
import {
  getSelectedBank,
  getSlider,
  moveSlider,
  openSettingsPage,
  renderConnectedApp,
} from '../support/openSettingsPage';
import { pressControl, renderApp, waitForText, waitUntil } from '../support/renderApp';

const ROLL_SPEED = 'Roll speed at full stick';

test('acceptance check 2: a saved roll value reads back equal and its modified dot clears', async () => {
  jest.useFakeTimers();
  const demo = createFakeLink({ clock: systemClock, role: 'receiver' });
  const { phone } = await renderApp({ createDemo: () => demo });
  await pressControl('DEMOS');
  await pressControl('Receiver demo');
  await openSettingsPage('Rates');
  await moveSlider(ROLL_SPEED, 42);
  expect(screen.getByLabelText('Modified')).toBeOnTheScreen();

  await pressControl('Save');

  await waitForText('Saved and verified');
  expect(screen.queryByLabelText('Modified')).not.toBeOnTheScreen();
  expect(getSlider(ROLL_SPEED)).toHaveAccessibilityValue({ text: '420 °/s' });
  expect(demo.simulator.getStoredValue('roll_srate', 0)).toBe(42);
  expect(phone.haptics).toEqual(['success']);
});

test('acceptance check 3: an armed model disables the PID sliders and says why', async () => {
  const { simulator } = await renderConnectedApp();
  await openSettingsPage('PIDs');

  simulator.arm();
  await waitForText('Model armed — disarm to edit');
  await moveSlider('Roll firmness', 120);

  expect(getSlider('Roll firmness')).toBeDisabled();
  expect(getSlider('Roll firmness')).toHaveAccessibilityValue({ text: '60' });
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('acceptance check 4: the page follows the bank switch only after its edits are discarded', async () => {
  const { simulator } = await renderConnectedApp({ isTransmitterOn: true });
  await openSettingsPage('Rates');
  await moveSlider(ROLL_SPEED, 42);

  simulator.moveBankSwitch(2);
  await waitForText('Transmitter on bank 3 — save or discard to follow');
  expect(getSelectedBank()).toHaveAccessibleName(/^Bank 1/);

  await pressControl('Discard');

  await waitUntil(() =>
    expect(getSlider(ROLL_SPEED)).toHaveAccessibilityValue({ text: '300 °/s' }),
  );
  expect(getSelectedBank()).toHaveAccessibleName(/^Bank 3/);
  expect(screen.queryByText(/save or discard to follow/)).not.toBeOnTheScreen();
});
