import type { Page } from 'playwright-core';
import {
  connectBoard,
  getControl,
  pressButton,
  pressControl,
  pressDemoControl,
  reloadWithFault,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { CaptureState, Scene } from '../scene';
import {
  answerQuestions,
  DEMO_INPUTS,
  fillForm,
  performGesture,
  type QuestionInputs,
} from '../wizardSteps';

const FIRST_TITLE = 'Is the helicopter safe to work on?';

async function openDemoWizard(page: Page) {
  await startDemo(page);
  await waitForText(page, 'Backed up today');
  await pressButton(page, 'Wizard');
  await waitForText(page, FIRST_TITLE);
}

async function openWizardWithFault(page: Page, faultName: string) {
  await reloadWithFault(page, faultName);
  await connectBoard(page, 'Red-700');
  await pressButton(page, 'Wizard');
}

async function completeFirstQuestion(page: Page) {
  await waitForText(page, FIRST_TITLE);
  await fillForm(page, {});
  await pressButton(page, 'Next');
  await waitForText(page, 'What are you building?');
}

async function chooseOption(page: Page, rowName: RegExp, optionName: RegExp) {
  await pressButton(page, rowName);
  await pressControl(page, 'radio', optionName);
}

/** Each question depends on all before it, so one run captures every one. */
async function captureEveryQuestion(page: Page, captureState: CaptureState) {
  let questionCount = 0;
  await page.clock.install();
  await startDemo(page);
  await waitForText(page, 'Backed up today');
  await pressDemoControl(page, 'switch', 'Empty controller');
  await pressButton(page, 'Wizard');
  await waitForText(page, FIRST_TITLE);
  await page.getByText('This helicopter is already set up').waitFor({ state: 'hidden' });

  await answerQuestions(page, DEMO_INPUTS, () =>
    captureState(`wizard-question-${String(++questionCount).padStart(2, '0')}`),
  );
  await pressButton(page, 'Check and finish');
  await captureState('wizard-finishing');
  await waitForText(page, /^Ready to fly$/);
}

/** The questions and failures that the demo's helicopter does not reach. */
function createBranchInputs(page: Page, captureState: CaptureState): QuestionInputs {
  return {
    ...DEMO_INPUTS,
    'How is the flight controller mounted': {
      async prepare() {
        await pressControl(page, 'radio', 'Its arrow points: Up');
        await captureState('wizard-branch-impossible-mounting');
      },
      choices: ['Its arrow points: Forward'],
    },
    'Does it feel': {
      ...DEMO_INPUTS['Does it feel'],
      async prepare() {
        await pressButton(page, 'It is in position');
        await performGesture(page, 'Tip the nose down');
        await captureState('wizard-branch-wrong-tilt');
        await pressButton(page, 'Correct it');
        await pressButton(page, 'Save and restart');
        await waitForText(page, /^Mounting corrected/);
        await captureState('wizard-branch-mounting-corrected');
      },
    },
    'What works the tail': { choices: ['Its own motor'] },
    'Do you want to measure': { choices: ['Measure the throw: Yes'] },
    'How far does servo 1': { captureName: 'wizard-branch-servo-throw' },
    'How slowly': { captureName: 'wizard-branch-tail-idle' },
    'Which signal': { choices: ['DShot'] },
    'How does the controller learn': { choices: ['Over DShot'] },
    'How is it geared': {
      async prepare() {
        await fillForm(page, { texts: ['9', '12', '12', '110'] });
        await captureState('wizard-branch-odd-poles');
      },
      texts: ['10'],
    },
    'How is the receiver connected': {
      async prepare() {
        await captureState('wizard-branch-dongle-wiring-empty');
        await chooseOption(page, /^Receiver protocol/, /CRSF/);
        await chooseOption(page, /^Receiver socket/, /UART/);
      },
      captureName: 'wizard-branch-dongle-wiring',
    },
    'Move each control': {
      ...DEMO_INPUTS['Move each control'],
      async prepare() {
        await pressDemoControl(page, 'switch', 'In Bluetooth range');
        await waitForText(page, 'Reconnecting…');
        await captureState('wizard-branch-disconnected');
        await pressDemoControl(page, 'switch', 'In Bluetooth range');
        await waitForText(page, /^Live$/);
      },
    },
    'Is a bank switch': { choices: ['No switch'], captureName: 'wizard-branch-bank-switch-2.2' },
    'Which switch starts': {
      ...DEMO_INPUTS['Which switch starts'],
      async prepare() {
        await pressButton(page, 'Steps');
        await captureState('wizard-branch-steps');
        await pressButton(page, 'Close');
      },
    },
    'How do you want': {},
    'Tip the nose': {
      async prepare() {
        await pressControl(page, 'radio', 'Forward');
        await captureState('wizard-branch-wrong-gyro');
      },
      choices: ['Backward'],
    },
  };
}

async function captureBranches(page: Page, captureState: CaptureState) {
  await page.clock.install();
  await openWizardWithFault(page, 'emptyTwoMotorDongle');
  await waitForText(page, FIRST_TITLE);
  await answerQuestions(page, createBranchInputs(page, captureState), async (name) => {
    if (name) await captureState(name);
  });
  await pressDemoControl(page, 'switch', 'Transmitter');
  await pressButton(page, 'Check and finish');
  await waitForText(page, 'Not ready to fly yet');
}

export const scenes: Scene[] = [
  { name: 'wizard-configured', isFullPage: true, open: openDemoWizard },
  {
    name: 'wizard-armed',
    async open(page) {
      await openDemoWizard(page);
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, 'Model armed — disarm to edit');
    },
  },
  {
    name: 'wizard-paused',
    async open(page) {
      await startDemo(page);
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await pressButton(page, 'Wizard');
      await waitForText(page, 'The wizard is paused');
    },
  },
  {
    name: 'wizard-loading',
    async open(page) {
      await openWizardWithFault(page, 'slowBoard');
      await waitForText(page, 'Reading the flight controller…');
    },
  },
  {
    name: 'wizard-error',
    async open(page) {
      await openWizardWithFault(page, 'unreadableMixer');
      await getControl(page, 'button', 'Retry').waitFor();
    },
  },
  {
    name: 'wizard-invalid-input',
    async open(page) {
      await openDemoWizard(page);
      await completeFirstQuestion(page);
      await fillForm(page, { texts: ['Zoë', '7100'] });
    },
  },
  {
    name: 'wizard-mismatch',
    async open(page) {
      await openWizardWithFault(page, 'refusedName');
      await completeFirstQuestion(page);
      await fillForm(page, { texts: ['Blue 700', '710'] });
      await pressButton(page, 'Next');
      await getControl(page, 'button', 'Close').waitFor();
    },
  },
  { name: 'wizard-complete', isFullPage: true, installsClock: true, open: captureEveryQuestion },
  { name: 'wizard-branch-not-ready', installsClock: true, open: captureBranches },
];
