import { screen } from '@testing-library/react-native';
import { RED_700 } from '../../../dev/simulator/helicopter/red700';
import { disconnectFromModel, openReview } from '../../support/openReview';
import {
  connectToBoard,
  moveSlider,
  openSettingsPage,
  renderConnectedApp,
  typeValue,
} from '../../support/openSettingsPage';
import { advanceTime, pressControl, waitForText } from '../../support/renderApp';

const HEAD_SPEED = 'Rotor speed at full throttle';
const STORE_COMMAND = 250;
const ROTORFLIGHT_RATES = 6;

/** Prepares one value in bank 1, and restarts the app. */
async function prepareValue(pageTitle: string, label: string, text: string) {
  const app = await renderConnectedApp();
  await disconnectFromModel();
  await openReview();
  await pressControl(pageTitle);
  await pressControl('Prepare changes');
  await typeValue(label, text);
  await advanceTime(100);
  await app.restartApp();
  return app;
}

const prepareHeadSpeed = () => prepareValue('Governor', HEAD_SPEED, '1600');

async function openOffer() {
  await connectToBoard();
  await pressControl(/1 prepared change/);
  await advanceTime(20_000);
}

test('the next connect offers the diff and writes nothing', async () => {
  const { simulator } = await prepareHeadSpeed();

  await openOffer();

  expect(screen.getByLabelText(/from 1,550 rpm to 1,600 rpm$/)).toBeOnTheScreen();
  expect(simulator.getValue('gov_headspeed', 0)).toBe(1550);
});

test('confirming writes the change and ends the offer', async () => {
  const { simulator } = await prepareHeadSpeed();
  await openOffer();

  await pressControl('Save');
  await waitForText('Prepared changes saved and verified');
  await advanceTime(1000);

  expect(simulator.getStoredValue('gov_headspeed', 0)).toBe(1600);
  expect(screen.queryByText('1 prepared change')).toBeNull();
});

test('Save on the same page does not write a prepared change', async () => {
  const { simulator } = await prepareHeadSpeed();
  await connectToBoard();
  await openSettingsPage('Governor');
  await moveSlider('Rotor speed grip', 55);

  await pressControl('Save');
  await waitForText('Saved and verified');

  expect(simulator.getStoredValues()).toMatchObject({ 'gov_gain@0': 55, 'gov_headspeed@0': 1550 });
});

test('Review shows the value as read, and preparing again shows the prepared one', async () => {
  await prepareHeadSpeed();
  await openReview();
  await pressControl('Governor');
  expect(screen.getByLabelText('Bank 1: 1,550 rpm')).toBeOnTheScreen();

  await pressControl('Prepare changes');

  expect(screen.getByLabelText('Bank 1: 1,600 rpm')).toBeOnTheScreen();
});

test('flags a value that has changed meanwhile', async () => {
  const { simulator } = await prepareHeadSpeed();
  simulator.setValue('gov_headspeed', 0, 1700);

  await openOffer();

  expect(
    screen.getByText('It was 1,550 rpm when you prepared this, and is now 1,700 rpm.'),
  ).toBeOnTheScreen();
});

test('does not write a rate value under another rates type', async () => {
  const { simulator } = await prepareValue('Rates', 'Roll speed at full stick', '300');
  simulator.setValue('rates_type', 0, ROTORFLIGHT_RATES);

  await openOffer();

  expect(screen.getByLabelText(/from 220 °\/s to 300 °\/s$/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the change, unwritable, after a firmware version change', async () => {
  const { simulator } = await prepareHeadSpeed();
  simulator.replaceController({ helicopter: RED_700, apiVersion: '12.8' });

  await openOffer();

  expect(screen.getByText(/^Prepared for another firmware version/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the change when the controller fails to store it', async () => {
  const { simulator } = await prepareHeadSpeed();
  await openOffer();
  simulator.controller.isStoreFailing = true;

  await pressControl('Save');
  await advanceTime(20_000);

  expect(simulator.listRequests(STORE_COMMAND)).not.toEqual([]);
  expect(screen.getByText('Ready to save')).toBeOnTheScreen();
});

test('cannot write while armed', async () => {
  const { simulator } = await prepareHeadSpeed();
  await openOffer();

  simulator.arm();
  await waitForText('Model armed — disarm to edit');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('discarding the changes of one page keeps the others', async () => {
  await prepareHeadSpeed();
  await openReview();
  await pressControl('Rates');
  await pressControl('Prepare changes');
  await typeValue('Roll speed at full stick', '300');
  await pressControl('Back');
  await pressControl(/2 prepared changes/);

  await pressControl('Discard Governor changes');
  await pressControl('Discard');

  expect(screen.queryByLabelText(/to 1,600 rpm$/)).not.toBeOnTheScreen();
  expect(screen.getByLabelText(/to 300 °\/s$/)).toBeOnTheScreen();
});
