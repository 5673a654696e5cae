import type { Page } from 'playwright-core';
import {
  getControl,
  pressButton,
  pressControl,
  pressDemoControl,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { CaptureState, Scene } from '../scene';

const GESTURE_END_MS = 2700;
const SETTLE_MS = 400;

/** The accessible names to press on a question, by the start of its title. */
const CHOICES: Readonly<Record<string, readonly string[]>> = {
  'How is the flight controller mounted': ['Its arrow points: Backward'],
  'Which swashplate': ['120°'],
  'Which way does the rotor': ['Rotor direction: Clockwise'],
  'What works the tail': ['A servo'],
  'Which servos move': ['Standard digital'],
  'Which servo moves': ['Narrow band'],
  'How do the swashplate servos': ['An arm turns'],
  'Which signal': ['PWM'],
  'How does the controller learn': ['An rpm wire'],
  'What holds': ['The flight controller'],
  'Do you have a switch': ['A three-position switch'],
  'How do you want': ['Bank 3: 3D'],
  'Do you want a rescue': ['Use rescue: Yes'],
  'Does the swashplate follow': ['It follows'],
  'Where do the tail’s leading edges go': ['To the left'],
  'Tip the nose': ['Backward'],
  'Roll it right': ['To the left'],
  'Swing the nose': ['To the right'],
};

/** The answer to a hold, and whether the demo helicopter first moves the other way. */
const OBSERVATIONS: Readonly<Record<string, readonly [string, string?]>> = {
  'Which way did servo 1': ['It went up'],
  'Which way did servo': ['It went up', 'It went down'],
  'Which way did the swashplate': ['To the right'],
  'Did it lean': ['Forward'],
  'Which way did the leading': ['It went up'],
  'Where do the tail’s leading edges point': ['To the right', 'To the left'],
};

const TYPED_ANSWERS: Readonly<Record<string, readonly string[]>> = {
  'What are you building': ['Red 700', '710'],
  'How is it geared': ['10', '12', '110', '22', '104'],
  'Which battery': ['12', '5000'],
  'How fast': ['1550', '1800', '2000'],
};

const GESTURES: Readonly<Record<string, readonly string[]>> = {
  'Does it feel': ['Tip the nose down', 'Roll it right', 'Turn the nose right'],
  'Does the controller hear': ['Turn the transmitter on'],
  'Move each control': [
    ...['Move aileron right', 'Move elevator forward', 'Move rudder right'],
    ...['Move collective up', 'Open the throttle'],
  ],
  'Which switch arms': ['Flick the arm switch'],
  'Which switch changes': ['Run through the bank switch'],
  'Does each position': ['Switch to bank 2', 'Switch to bank 3'],
  'Does it notice': ['Turn the transmitter off', 'Turn the transmitter on'],
  'Which switch starts': ['Flick the rescue switch'],
};

const GAUGE_PATTERNS: Readonly<Record<string, RegExp>> = {
  'What does the gauge read for collective': /collective (\S+)°/,
  'What does the gauge read for cyclic': /right (\S+)°/,
  'What angle do the tail': /edges: (\S+)°/,
};

function findEntry<Entry>(table: Readonly<Record<string, Entry>>, title: string) {
  return Object.entries(table).find(([start]) => title.startsWith(start))?.[1];
}

function listVisible(page: Page, role: 'checkbox' | 'textbox' | 'radio') {
  return page.getByRole(role).filter({ visible: true }).all();
}

async function pressIfShown(page: Page, name: string | RegExp): Promise<boolean> {
  const button = getControl(page, 'button', name);
  const isShown = await button.isVisible();
  if (isShown) await button.click();
  return isShown;
}

async function startHold(page: Page) {
  await pressButton(page, /^Hold( at .*)?$/);
  await waitForText(page, /^Holding$/);
}

async function calibrateAxis(page: Page, pattern: RegExp) {
  while (!(await page.getByText('Calibrated', { exact: true }).isVisible())) {
    await pressIfShown(page, 'Save and measure again');
    await startHold(page);
    await page.clock.runFor(SETTLE_MS);
    const [, reading = ''] = pattern.exec(await page.getByText(pattern).last().innerText()) ?? [];
    await getControl(page, 'textbox', 'Gauge reading').fill(reading);
    await pressButton(page, 'Use this reading');
  }
}

async function performTask(page: Page, title: string, capture: () => Promise<void>) {
  const [answer, wrongAnswer] = findEntry(OBSERVATIONS, title) ?? [];
  const gaugePattern = findEntry(GAUGE_PATTERNS, title);
  if (wrongAnswer) {
    await startHold(page);
    await pressControl(page, 'radio', wrongAnswer);
    await capture();
    await pressButton(page, 'Reverse it');
  }
  if (answer) {
    await startHold(page);
    await pressControl(page, 'radio', answer);
  } else if (gaugePattern) {
    await capture();
    await calibrateAxis(page, gaugePattern);
  } else if (await getControl(page, 'button', 'Hold').isVisible()) {
    const positions = await listVisible(page, 'radio');
    if (positions.length === 0) await startHold(page);
    for (const position of positions) {
      await position.click();
      await startHold(page);
    }
  }
  if (await pressIfShown(page, 'Calibrate level')) await pressButton(page, 'Calibrate');
  if (await pressIfShown(page, 'It is in position')) await capture();
  for (const gesture of findEntry(GESTURES, title) ?? []) {
    await pressButton(page, gesture);
    await page.clock.runFor(GESTURE_END_MS);
  }
}

async function fillForm(page: Page, title: string) {
  for (const checkbox of await listVisible(page, 'checkbox')) await checkbox.click();
  for (const name of findEntry(CHOICES, title) ?? []) await pressControl(page, 'radio', name);
  const fields = await listVisible(page, 'textbox');
  for (const [index, text] of (findEntry(TYPED_ANSWERS, title) ?? []).entries()) {
    await fields[index]?.fill(text);
  }
}

function readTitle(page: Page): Promise<string> {
  return page
    .getByText(/^Step \d of 8 · /)
    .locator('xpath=following-sibling::*')
    .innerText();
}

async function goToNextQuestion(page: Page, title: string) {
  await pressButton(page, 'Next');
  while ((await readTitle(page)) === title) {
    await pressIfShown(page, /^(Save and restart|The servos are unplugged|Done)$/);
    await page.clock.runFor(SETTLE_MS);
  }
}

async function openWizard(page: Page, { isControllerEmpty }: { isControllerEmpty: boolean }) {
  await startDemo(page);
  await waitForText(page, 'Backed up today');
  if (isControllerEmpty) await pressDemoControl(page, 'switch', 'Empty controller');
  await pressButton(page, 'Wizard');
  await waitForText(page, 'Is the helicopter safe to work on?');
}

/** Each question depends on all before it, so one walk saves a picture of every one. */
async function walkThroughWizard(page: Page, captureState: CaptureState) {
  let pictureCount = 0;
  const captureQuestion = () =>
    captureState(`wizard-question-${String(++pictureCount).padStart(2, '0')}`);

  await page.clock.install();
  await openWizard(page, { isControllerEmpty: true });
  await page.getByText('This helicopter is already set up').waitFor({ state: 'hidden' });
  for (;;) {
    const title = await readTitle(page);
    await pressIfShown(page, /^Confirm: blades off/);
    await fillForm(page, title);
    await performTask(page, title, captureQuestion);
    await captureQuestion();
    if (await pressIfShown(page, 'Check and finish')) break;
    await goToNextQuestion(page, title);
  }
  await captureQuestion();
  await waitForText(page, /^Ready to fly$/);
}

export const scenes: Scene[] = [
  {
    name: 'wizard-configured',
    isFullPage: true,
    open: (page) => openWizard(page, { isControllerEmpty: false }),
  },
  {
    name: 'wizard-armed',
    async open(page) {
      await openWizard(page, { isControllerEmpty: false });
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, 'Model armed — disarm to edit');
    },
  },
  { name: 'wizard-complete', isFullPage: true, installsClock: true, open: walkThroughWizard },
];
