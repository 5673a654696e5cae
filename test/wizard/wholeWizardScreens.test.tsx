import { screen } from '@testing-library/react-native';
import type { Simulator } from '../../dev/simulator/simulator';
import { confirmBenchSafety, enterGaugeReading } from '../support/benchHold';
import { advanceTime, pressControl, waitForText, waitUntil } from '../support/renderApp';
import { AIRFRAME } from './fixtures';
import {
  chooseStepCount,
  getGyroResponse,
  getStickResponse,
  listInaccurateAngles,
  observeMovement,
} from './measurements';
import {
  advanceToQuestion,
  checkEveryBox,
  chooseAnswer,
  GESTURE_END_MS,
  performGestures,
  startHold,
  startWizard,
  typeAnswers,
} from './screenActions';

const WHOLE_WIZARD_TIMEOUT_MS = 600_000;
const ANSWER_LABELS = {
  up: 'It went up',
  down: 'It went down',
  right: 'To the right',
  left: 'To the left',
  forward: 'Forward',
  back: 'Backward',
  follows: 'It follows',
  differs: 'It does not',
};

let simulator: Simulator;

async function observeHold(questionId: string) {
  await startHold();
  await chooseAnswer(ANSWER_LABELS[observeMovement(simulator, questionId)]);
  if (!screen.queryByText('That is the wrong way')) return;
  await pressControl('Reverse it');
  await observeHold(questionId);
}

async function observeGestures(questionId: string, ...labels: string[]) {
  await advanceTime(GESTURE_END_MS);
  for (const label of labels) await pressControl(label);
  await chooseAnswer(ANSWER_LABELS[observeMovement(simulator, questionId)]);
}

async function squareArm(servoNumber: number, [negative, positive] = ['Down', 'Up']) {
  await startHold();
  const target = { kind: 'servo', servoNumber, degrees: 0 } as const;
  for (;;) {
    const stepCount = chooseStepCount(simulator, { id: 'centre', target });
    if (stepCount === 0) return;
    const size = Math.abs(stepCount) > 1 ? 'large' : 'small';
    await pressControl(`${stepCount < 0 ? negative : positive}, ${size} step`);
    await waitUntil(() => screen.getByRole('button', { name: 'Next', disabled: false }));
  }
}

async function calibrateAxis(axis: 'collective' | 'roll' | 'tail') {
  while (!screen.queryByText('Calibrated')) {
    if (screen.queryByText('Save and measure again')) await pressControl('Save and measure again');
    await enterGaugeReading(() => simulator.getBladeAngles()[axis]);
  }
}

async function holdPositions(...labels: string[]) {
  for (const label of labels) {
    await chooseAnswer(label);
    await startHold();
  }
}

async function completeFrame() {
  await checkEveryBox();
  await advanceToQuestion('What are you building?');
  await typeAnswers({ Name: 'First build', 'Length of one': '380' });
  // The first save also gives the controller the telemetry sensors that a receiver needs.
  await advanceToQuestion('How is the flight controller mounted?', 'Done');
  // The arrow really points right, which the next question has to discover.
  await advanceToQuestion('Does it feel each move correctly?');
  await pressControl('It is in position');
  await performGestures('Tip the nose down');
  await pressControl('Correct it');
  await pressControl('Save and restart');
  await pressControl('It is in position');
  await performGestures('Tip the nose down', 'Roll it right', 'Turn the nose right');
  await advanceToQuestion('Teach it what level is');
  await pressControl('Calibrate level');
  await pressControl('Calibrate');
  await advanceTime(10_000);
  await advanceToQuestion('Which swashplate does it have?');
  await chooseAnswer('120°');
  await advanceToQuestion('Which way does the rotor turn?');
  await chooseAnswer('Rotor direction: Clockwise');
  await advanceToQuestion('What works the tail?');
  await chooseAnswer('A servo');
  await advanceToQuestion('Which servos move the swashplate?');
}

async function completeServos() {
  await chooseAnswer('Standard digital');
  await advanceToQuestion('Which servo moves the tail?');
  await chooseAnswer('Narrow band');
  await advanceToQuestion('How do the swashplate servos move?');
  await chooseAnswer('An arm turns');
  await advanceToQuestion('Now plug the servos in', 'The servos are unplugged');
  await checkEveryBox();
  for (const servoNumber of [1, 2, 3]) {
    await advanceToQuestion(`Which way did servo ${servoNumber} move?`);
    if (servoNumber === 1) await confirmBenchSafety();
    await observeHold(`servoDirection.${servoNumber}`);
  }
  for (const servoNumber of [1, 2, 3]) {
    await advanceToQuestion(`Is the arm of servo ${servoNumber} square?`);
    await squareArm(servoNumber);
  }
  await advanceToQuestion('Is the tail servo’s arm square?');
  await squareArm(4, ['Less', 'More']);
  await advanceToQuestion('Do you want to measure the servo throw?');
  await advanceToQuestion('Which way did the swashplate lean?');
}

async function completeSwash() {
  await observeHold('rollDirection');
  await advanceToQuestion('Did it lean forward or back?');
  await observeHold('pitchDirection');
  await advanceToQuestion('Fit the blades for measuring');
  await checkEveryBox();
  await advanceToQuestion('Which way did the leading edges go?');
  await observeHold('collectiveDirection');
  await advanceToQuestion(/^Is the swashplate level/);
  await startHold();
  await advanceToQuestion('What does the gauge read for collective?');
  await calibrateAxis('collective');
  await advanceToQuestion('What does the gauge read for cyclic?');
  await calibrateAxis('roll');
  await advanceToQuestion('How much blade pitch may it use?');
  await advanceToQuestion('Is collective free at both ends?');
  await holdPositions('Top', 'Bottom');
  await advanceToQuestion('Is cyclic free in every direction?');
  await holdPositions('Right', 'Left', 'Forward', 'Backward');
  await advanceToQuestion('Are the corners free too?');
  await holdPositions('Top, front', 'Top, rear', 'Bottom, front', 'Bottom, rear');
  await advanceToQuestion('Where do the tail’s leading edges point?');
  await observeHold('tailDirection');
  await advanceToQuestion('Are the tail blades at 0°?');
  await startHold();
  await advanceToQuestion('What angle do the tail blades reach?');
  await calibrateAxis('tail');
  await advanceToQuestion('Where does the tail slider stop?');
  await holdPositions('Nose left', 'Nose right');
  await advanceToQuestion('Take the blades off again');
}

async function completeMotor() {
  await checkEveryBox();
  await advanceToQuestion('Which signal does the ESC take?');
  await chooseAnswer('PWM');
  await advanceToQuestion('How does the controller learn the rpm?');
  await chooseAnswer('An rpm wire');
  await advanceToQuestion('How is it geared?');
  await typeAnswers({
    'Magnets in the motor': '10',
    'Teeth on the motor': '21',
    'Teeth on the main gear': '120',
    'Teeth on the tail pulley': '20',
    'Teeth on the pulley': '90',
  });
  await advanceToQuestion('Does the ESC send telemetry?');
  await advanceToQuestion('Which battery does it fly on?');
  await typeAnswers({ Cells: '6', Capacity: '1800' });
  await advanceToQuestion('What holds the head speed?');
  await chooseAnswer('The flight controller');
  await advanceToQuestion('How fast should the rotor turn?');
  await typeAnswers({
    'Head speed in bank 1': '2400',
    'Head speed in bank 2': '2,700',
    'Head speed in bank 3': '3000',
  });
  await advanceToQuestion('Check the motor settings');
  await advanceToQuestion('Does the controller accept them?', 'Save and restart');
  await advanceToQuestion('Does the controller hear your transmitter?');
}

async function moveSwitch(label: string) {
  await pressControl('It is in position');
  await performGestures(label);
}

async function completeReceiver() {
  await performGestures('Turn the transmitter on');
  await advanceToQuestion('Move each control in turn');
  await pressControl('It is in position');
  await performGestures('Move aileron right', 'Move elevator forward', 'Move rudder right');
  await performGestures('Move collective up', 'Open the throttle');
  await advanceToQuestion('Does throttle hold stop the motor?');
  await advanceToQuestion('Which switch arms it?');
  await moveSwitch('Flick the arm switch');
  await advanceToQuestion('Do you have a switch for the banks?');
  await chooseAnswer('A three-position switch');
  await advanceToQuestion('Which switch changes the bank?');
  await moveSwitch('Run through the bank switch');
  await advanceToQuestion('Does each position select its bank?');
  await performGestures('Switch to bank 2', 'Switch to bank 3');
  await advanceToQuestion('Does it notice a lost signal?');
  await performGestures('Turn the transmitter off', 'Turn the transmitter on');
  await advanceToQuestion('How do you want it to fly?');
}

async function completeRatesAndRescue() {
  await chooseAnswer('Bank 2: Sport');
  await advanceToQuestion('How much blade pitch at full stick?');
  await advanceToQuestion('Do you want a rescue switch?');
  await chooseAnswer('Use rescue: Yes');
  await advanceToQuestion('Which switch starts a rescue?');
  await moveSwitch('Flick the rescue switch');
  await advanceToQuestion('This is what a rescue does');
  await checkEveryBox();
  await advanceToQuestion('Every flight will be recorded');
}

async function completeReview() {
  await advanceToQuestion('Does the swashplate follow the sticks?', 'Save and restart');
  await observeGestures(
    'swashSticks',
    'Move aileron right',
    'Move elevator forward',
    'Move collective up',
  );
  await advanceToQuestion(/on right rudder\?$/);
  await observeGestures('tailStick', 'Move rudder right');
  await advanceToQuestion(/^Tip the nose down\./);
  await observeGestures('pitchGyro', 'Tip the nose down');
  await advanceToQuestion(/^Roll it right\./);
  await observeGestures('rollGyro', 'Roll it right');
  await advanceToQuestion(/^Swing the nose right\./);
  await observeGestures('yawGyro', 'Turn the nose right');
  for (const title of [/throttle range\?$/, /^Run the motor/, /without a signal\?$/]) {
    await advanceToQuestion(title);
    await checkEveryBox();
  }
  await advanceToQuestion('Is it ready to fly?');
  await pressControl('Check and finish');
  await waitForText('Ready to fly', 120_000);
}

test(
  'a builder gets from an empty controller to a helicopter that is ready to fly',
  async () => {
    ({ simulator } = await startWizard({ isControllerEmpty: true, airframe: AIRFRAME }));

    await completeFrame();
    await completeServos();
    await completeSwash();
    await completeMotor();
    await completeReceiver();
    await completeRatesAndRescue();
    await completeReview();

    expect(listInaccurateAngles(simulator)).toEqual([]);
    expect(getStickResponse(simulator)).toEqual([1, 1, 1, 1]);
    expect(getGyroResponse(simulator)).toEqual([-1, -1, -1]);
  },
  WHOLE_WIZARD_TIMEOUT_MS,
);
