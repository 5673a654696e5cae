import { screen, within } from '@testing-library/react-native';
import { openSettingsPage, renderConnectedApp, typeValue } from '../support/openSettingsPage';
import { pressControl, waitForText } from '../support/renderApp';
import { waitForHighlightedRow } from '../support/searchFor';

const RESCUE_OFF_IN_BANK_3 = { 'rescue_mode@2': 0 };
const READ_TIMEOUT_MS = 120_000;

async function connectAndWaitFor(text, simulatorOptions = {}) {
  const app = await renderConnectedApp(simulatorOptions);
  await waitForText(text, READ_TIMEOUT_MS);
  return app;
}

async function saveOvertravel() {
  const app = await connectAndWaitFor('Setup check: no findings');
  await openSettingsPage('Servos & Swash');
  await pressControl('Servo 4', 'radio');
  await typeValue('Servo 4 high end stop', '700');
  await pressControl('Save');
  await waitForText('Servo 4 would be driven into its stop');
  return app;
}

test.each(['12.8', '12.9'])(
  'connecting finds nothing on the demo helicopter (API %s)',
  async (apiVersion) => {
    await renderConnectedApp({ apiVersion });

    expect(await waitForText('Setup check: no findings', READ_TIMEOUT_MS)).toBeOnTheScreen();
  },
);

test('the card says that the check is running until the settings have been read', async () => {
  await renderConnectedApp();

  expect(await waitForText('Setup check: running')).toBeOnTheScreen();
});

test('an empty controller is offered the wizard', async () => {
  await renderConnectedApp({ isControllerEmpty: true });
  await pressControl(/^Setup check: \d+ things/);

  await pressControl(/A new helicopter\?/);

  expect(await waitForText('Is the helicopter safe to work on?')).toBeOnTheScreen();
});

test('a finding opens the row that fixes it, in its bank', async () => {
  await connectAndWaitFor('Rescue does nothing in bank 3', { values: RESCUE_OFF_IN_BANK_3 });
  await pressControl(/^Setup check: 1 thing to look at/);

  await pressControl('Stop: Rescue does nothing in bank 3');

  expect(within(await waitForHighlightedRow()).getByText(/rescue mode/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Bank 3/, checked: true })).toBeOnTheScreen();
});

test('with the transmitter on, other banks are not checked until the pilot asks', async () => {
  await renderConnectedApp({ values: RESCUE_OFF_IN_BANK_3, isTransmitterOn: true });
  await pressControl(/^Setup check: incomplete/);
  await waitForText('Not read yet: banks 2, 3', READ_TIMEOUT_MS);

  await pressControl('Check again');

  expect(await waitForText('Do not fly yet', READ_TIMEOUT_MS)).toBeOnTheScreen();
});

test('Review shows the findings, and leaves the live checks as not checked', async () => {
  await connectAndWaitFor('Rescue does nothing in bank 3', { values: RESCUE_OFF_IN_BANK_3 });
  await pressControl('Disconnect');
  await pressControl(/^Options for/);
  await pressControl('Review');

  await pressControl(/^Setup check: 1 thing to look at/);

  expect(screen.getByText('Do not fly yet')).toBeOnTheScreen();
  expect(screen.getAllByText('Needs a connection')).not.toEqual([]);
});

test('going back from the warning about a new "Stop" finding writes nothing', async () => {
  const { simulator } = await saveOvertravel();

  await pressControl('Go back');

  await waitForText('1 change');
  expect(simulator.getValue('servo.4.max')).toBe(350);
});

test('saving despite the warning puts the finding on Model home', async () => {
  await saveOvertravel();

  await pressControl('Save anyway');
  await waitForText('Saved and verified');
  await pressControl('Back');

  expect(screen.getByText('Setup check: 1 thing to look at')).toBeOnTheScreen();
});
