import { screen } from '@testing-library/react-native';
import { createFakeLink } from '../../dev/fakeLink';
import { createFlashContent } from '../../dev/simulator/controller/dataflash';
import { systemClock } from '../../src/domain/clock';
import { confirmBenchSafety, enterGaugeReading } from '../support/benchHold';
import { pressControl, renderApp, waitForText } from '../support/renderApp';
import {
  advanceToQuestion,
  checkEveryBox,
  chooseAnswer,
  openWizard,
  resumeWizard,
  startWizard,
  typeAnswers,
} from './screenActions';

test('a new controller that is silent on the receiver link is woken and reaches the wizard', async () => {
  const hardware = createFakeLink({ clock: systemClock, isControllerEmpty: true });
  hardware.simulator.setValue('feature.TELEMETRY', null, 0);
  hardware.simulator.powerCycle();
  await renderApp({ hardware });
  await pressControl('Connect to Red-700');

  await pressControl(/^Wake a new flight controller/);
  await pressControl('Wake it');
  await pressControl('Wizard');

  expect(await waitForText('Is the helicopter safe to work on?')).toBeOnTheScreen();
});

test('a configured model gets a warning, and needs a confirmation of its own', async () => {
  await startWizard();

  for (const name of [/blades are off/, /motor is unplugged/, /servos are unplugged/]) {
    await pressControl(name, 'checkbox');
  }

  expect(screen.getByText('This helicopter is already set up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('the question and a typed answer survive a restart of the app', async () => {
  const { restartApp } = await startWizard({ isControllerEmpty: true });
  await checkEveryBox();
  await advanceToQuestion('What are you building?');
  await typeAnswers({ 'Length of one': '380' });

  await restartApp();
  await openWizard();

  await waitForText('What are you building?');
  expect(screen.getByLabelText('Length of one main blade')).toHaveDisplayValue('380');
});

test('arming locks the question', async () => {
  const { simulator } = await startWizard();
  await checkEveryBox();

  simulator.arm();

  await waitForText('Model armed — disarm to edit');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'The motor is unplugged' })).toBeDisabled();
});

test('the list of steps leads back to the first question of a step', async () => {
  await resumeWizard('motorFailsafe');
  await pressControl('Steps');

  await pressControl(/5\. Receiver/);

  expect(await waitForText('Does the controller hear your transmitter?')).toBeOnTheScreen();
});

test('the screen stays awake during a live check', async () => {
  const { phone } = await resumeWizard('tiltCheck');

  await waitForText('Does it feel each move correctly?');

  expect(phone.awakeRequestCount).toBe(1);
});

test('a new calibration round revokes the pass of the round before', async () => {
  await resumeWizard('cyclicCalibration');
  await confirmBenchSafety();
  await enterGaugeReading(() => 8);
  await waitForText('Calibrated');

  await pressControl('Start again');

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a wrong gyro response revokes an earlier pass of the question', async () => {
  await resumeWizard('rollGyro', {}, { passedIds: ['pitchGyro', 'rollGyro'] });
  await chooseAnswer('To the right');

  await pressControl('Previous question');
  await advanceToQuestion(/^Roll it right/);

  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('the first digits of a valid number show no error', async () => {
  await resumeWizard('headSpeeds');
  await waitForText('How fast should the rotor turn?');

  await typeAnswers({ 'Head speed in bank 1': '18' });

  expect(screen.queryByRole('alert')).toBeNull();
});

test('the recording question shows the free log space', async () => {
  await resumeWizard('recording', { createFlashContent: () => createFlashContent() });

  expect(await waitForText(/^\d+(\.\d)? MB free$/)).toBeOnTheScreen();
});

test('starting over after the last step asks first', async () => {
  await resumeWizard('finish', {}, { isComplete: true });

  await pressControl('Start over');

  expect(screen.getByText('Start the wizard again?')).toBeOnTheScreen();
});
