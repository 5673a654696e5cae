import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeLink } from '../../dev/fakeLink';
import { systemClock } from '../../src/domain/clock';
import { advanceTime, pressControl, renderApp, waitForText, waitUntil } from '../support/renderApp';

const EMPTY_MESSAGE = 'No models yet — connect hardware or try a demo.';

async function renderWithHelicopter(options = {}, serviceOverrides = {}) {
  jest.useFakeTimers();
  const hardware = createFakeLink({ clock: systemClock, ...options });
  await renderApp({ hardware, ...serviceOverrides });
  return hardware;
}

async function renderWithSavedModel() {
  const hardware = await renderWithHelicopter();
  await pressControl('Connect to Red-700');
  await pressControl('Disconnect');
  await waitUntil(() => screen.getByRole('button', { name: 'Connect to Red-700' }));
  return hardware;
}

describe('front screen', () => {
  test.each([
    ['off', 'Bluetooth is off'],
    ['denied', 'Bluetooth permission needed'],
    ['blocked', 'Bluetooth is blocked for Swashlink'],
  ] as const)('offers the system settings while Bluetooth is %s', async (state, title) => {
    const openSystemSettings = jest.fn();
    const { transport } = await renderWithHelicopter({}, { openSystemSettings });

    act(() => transport.setState(state));
    await pressControl('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('lists an unknown board as a new device', async () => {
    await renderWithHelicopter();

    await waitForText('Red-700');

    expect(screen.getByRole('button', { name: 'Connect to Red-700' })).toHaveTextContent(
      /New device/,
    );
  });

  test('lists a known board with its role', async () => {
    await renderWithSavedModel();

    expect(screen.getByRole('button', { name: 'Connect to Red-700' })).toHaveTextContent(
      /Receiver/,
    );
  });

  test('says when a nearby model was backed up', async () => {
    await renderWithHelicopter();
    await pressControl('Connect to Red-700');
    await waitForText('Backed up today');

    await pressControl('Disconnect');

    expect(await waitForText('Firmware 2.3 · backed up today')).toBeOnTheScreen();
  });

  test('connects to a saved model that is nearby', async () => {
    await renderWithSavedModel();

    await pressControl('Red 700');

    expect(await waitForText('Disarmed')).toBeOnTheScreen();
  });

  test('opens a saved model that is out of range in Review', async () => {
    const { simulator } = await renderWithSavedModel();
    simulator.setInRange(false);
    await waitForText('Firmware 2.3 · last seen today');

    await pressControl('Red 700');

    expect(await waitForText('Review — read-only')).toBeOnTheScreen();
  });

  test('renames a saved model', async () => {
    await renderWithSavedModel();
    await pressControl('Options for Red 700');
    await pressControl('Rename');

    fireEvent.changeText(screen.getByLabelText('Model name'), 'Sunday’s 700');
    await pressControl('Save');

    expect(await waitForText('Sunday’s 700')).toBeOnTheScreen();
  });

  test('deletes a saved model after confirmation', async () => {
    await renderWithSavedModel();
    await pressControl('Options for Red 700');
    await pressControl('Delete');

    await pressControl('Delete');

    expect(await waitForText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test('keeps a saved model when the deletion is declined', async () => {
    await renderWithSavedModel();
    await pressControl('Options for Red 700');
    await pressControl('Delete');

    await pressControl('Keep it');

    expect(screen.getByRole('button', { name: 'Red 700' })).toBeOnTheScreen();
  });

  test('warns about a bench hold that a drop left on a saved model', async () => {
    const { link, simulator } = await renderWithHelicopter();
    await pressControl('Connect to Red-700');
    await waitForText('Disarmed');
    await Promise.all([link.hold(5), advanceTime(10_000)]);
    act(() => simulator.setInRange(false));
    await waitForText(/A bench hold may still be set/);

    await pressControl('Disconnect');

    expect(await waitForText('Check Red 700 before you fly')).toBeOnTheScreen();
  });

  test('saves no model for a demo', async () => {
    await renderWithHelicopter();
    await pressControl('DEMOS');
    await pressControl('Receiver demo');

    await pressControl('Exit demo');

    expect(await waitForText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});

describe('Connect', () => {
  test.each([
    [{ apiVersion: '12.7' }, 'Firmware 2.2 or later required'],
    [{ variant: 'BTFL' }, 'This flight controller does not run Rotorflight.'],
  ])('refuses a controller with %j', async (options, reason) => {
    await renderWithHelicopter(options);

    await pressControl('Connect to Red-700');

    expect(await waitForText(reason)).toBeOnTheScreen();
  });

  test('connects on Retry once an unreachable board is back', async () => {
    const { simulator } = await renderWithHelicopter();
    await waitForText('Red-700');
    simulator.setInRange(false);
    await pressControl('Connect to Red-700');
    await waitForText(/The receiver did not answer/);

    simulator.setInRange(true);
    await pressControl('Retry');

    expect(await waitForText('Disarmed')).toBeOnTheScreen();
  });

  test('stays on the front screen after Cancel', async () => {
    await renderWithHelicopter();
    await pressControl('Connect to Red-700');

    await pressControl('Cancel');
    await advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'DEMOS' })).toBeOnTheScreen();
  });

  test('connects to the board alone when the controller is silent', async () => {
    const { simulator } = await renderWithHelicopter();
    simulator.controller.isSilent = true;
    await pressControl('Connect to Red-700');
    await waitUntil(() => screen.getByText('Could not connect'), 60_000);

    await pressControl(/Connect to the board only/);

    expect(await waitForText(/Connected to the board only/)).toBeOnTheScreen();
  });
});
