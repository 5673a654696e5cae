import { screen } from '@testing-library/react-native';
import { createFakeLink } from '../../dev/fakeLink';
import { systemClock } from '../../src/domain/clock';
import { advanceTime, pressControl, renderApp, waitForText } from '../support/renderApp';
import { searchFor } from '../support/searchFor';

const QUESTION = 'Better, same or worse?';

async function connectModel() {
  await pressControl(/^Connect to /);
  await waitForText('Backed up today');
}

async function proposeTailWagStep() {
  jest.useFakeTimers();
  const hardware = createFakeLink({ clock: systemClock, values: { 'yaw_p_gain@0': 80 } });
  const app = await renderApp({ hardware });
  const originalValues = hardware.simulator.getStoredValues();
  await connectModel();
  await pressControl('Tune by symptom');
  await pressControl(/^Tail wags/);
  await pressControl('Fast', 'radio');
  return { ...app, simulator: hardware.simulator, originalValues };
}

async function applyTailWagStep() {
  const app = await proposeTailWagStep();
  await pressControl('Apply');
  await waitForText('Fly this change first');
  return app;
}

async function flyAndReconnect(simulator) {
  simulator.arm();
  await advanceTime(10_000);
  simulator.disarm();
  await waitForText(QUESTION);
}

test('Apply stores one step in the chosen bank and nothing else', async () => {
  const { simulator, originalValues } = await applyTailWagStep();

  expect(simulator.getStoredValues()).toEqual({ ...originalValues, 'yaw_p_gain@0': 72 });
});

test('Undo after a worse flight stores the original values', async () => {
  const { simulator, originalValues } = await applyTailWagStep();
  await flyAndReconnect(simulator);

  await pressControl('Worse', 'radio');
  await pressControl('Undo');
  await waitForText('Undone and verified');

  expect(simulator.getStoredValues()).toEqual(originalValues);
});

test('Undo takes a step back before it is flown', async () => {
  const { simulator, originalValues } = await applyTailWagStep();

  await pressControl('Undo');

  await waitForText('Undone and verified');
  expect(simulator.getStoredValues()).toEqual(originalValues);
});

test('a step that History has undone no longer waits for a flight', async () => {
  await applyTailWagStep();
  await pressControl('Back');
  await pressControl('Back');

  await pressControl('History', 'tab');
  await pressControl('Undo');
  await pressControl('Undo now');
  await waitForText('Undone and verified');
  await pressControl('Home', 'tab');

  expect(await waitForText('Say how it flew, get one change')).toBeOnTheScreen();
});

test('the toolbar names the change that Apply writes', async () => {
  await proposeTailWagStep();

  expect(await waitForText('Tail firmness · Bank 1')).toBeOnTheScreen();
});

test('one more step keeps the bound of the first', async () => {
  const { simulator } = await applyTailWagStep();
  await flyAndReconnect(simulator);

  await pressControl('Same', 'radio');
  await pressControl('One more step');

  expect(await waitForText('Steps stop at 56, from 80 at the start.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/from 72 to 64/)).toBeOnTheScreen();
});

test('the question waits on Model home after an app restart', async () => {
  const { restartApp } = await applyTailWagStep();

  await restartApp();
  await connectModel();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('Search finds a symptom by what the pilot saw', async () => {
  await renderApp();
  await pressControl('Connect to Red-700');
  await waitForText('Disarmed');

  await searchFor('tail wag');
  await pressControl('Tail wags');

  expect(await waitForText('How fast?')).toBeOnTheScreen();
});
