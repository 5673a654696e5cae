import type { Page } from 'playwright-core';
import { getControl, pressButton, pressControl, waitForText } from '../../e2e/support/actions';

const GESTURE_END_MS = 2700;
const SETTLE_MS = 400;
const MAX_ATTEMPT_COUNT = 150;
const SAVE_PROMPT_BUTTONS = /^(Save and restart|The (servos are|motor is) unplugged|Done)$/;
const DEMO_GAUGE = /^Demo: \w+ (\S+)° (\w+)$/;

/** By the direction that the demo gauge names. */
const OBSERVATION_ANSWERS: Readonly<Record<string, string>> = {
  up: 'It went up',
  down: 'It went down',
  right: 'To the right',
  left: 'To the left',
  forward: 'Forward',
  back: 'Backward',
};

/** What to do on a question, in this order. Checkboxes, holds and gauges need no entry. */
interface QuestionInput {
  readonly prepare?: () => Promise<void>;
  /** The names of radio buttons. */
  readonly choices?: readonly string[];
  /** For the text fields, from the top. */
  readonly texts?: readonly string[];
  /** The labels of the demo's buttons. */
  readonly gestures?: readonly string[];
  /** The name of a screenshot of the answered question. */
  readonly captureName?: string;
}

/** By the start of a question's title. */
export type QuestionInputs = Readonly<Record<string, QuestionInput>>;

export const DEMO_INPUTS: QuestionInputs = {
  'What are you building': { texts: ['Red 700', '710'] },
  'How is the flight controller mounted': { choices: ['Its arrow points: Backward'] },
  'Does it feel': { gestures: ['Tip the nose down', 'Roll it right', 'Turn the nose right'] },
  'Which swashplate': { choices: ['120°'] },
  'Which way does the rotor': { choices: ['Rotor direction: Clockwise'] },
  'What works the tail': { choices: ['A servo'] },
  'Which servos move': { choices: ['Standard digital'] },
  'Which servo moves': { choices: ['Narrow band'] },
  'How do the swashplate servos': { choices: ['An arm turns'] },
  'Which signal': { choices: ['PWM'] },
  'How does the controller learn': { choices: ['An rpm wire'] },
  'How is it geared': { texts: ['10', '12', '110', '22', '104'] },
  'Which battery': { texts: ['12', '5000'] },
  'What holds': { choices: ['The flight controller'] },
  'How fast': { texts: ['1550', '1800', '2000'] },
  'Does the controller hear': { gestures: ['Turn the transmitter on'] },
  'Move each control': {
    gestures: [
      'Move aileron right',
      'Move elevator forward',
      'Move rudder right',
      'Move collective up',
      'Open the throttle',
    ],
  },
  'Which switch arms': { gestures: ['Flick the arm switch'] },
  'Do you have a switch': { choices: ['A three-position switch'] },
  'Which switch changes': { gestures: ['Run through the bank switch'] },
  'Does each position': { gestures: ['Switch to bank 2', 'Switch to bank 3'] },
  'Does it notice': { gestures: ['Turn the transmitter off', 'Turn the transmitter on'] },
  'How do you want': { choices: ['Bank 3: 3D'] },
  'Do you want a rescue': { choices: ['Use rescue: Yes'] },
  'Which switch starts': { gestures: ['Flick the rescue switch'] },
  'Does the swashplate follow': { choices: ['It follows'] },
  'Where do the tail’s leading edges go': { choices: ['To the left'] },
  'Tip the nose': { choices: ['Backward'] },
  'Roll it right': { choices: ['To the left'] },
  'Swing the nose': { choices: ['To the right'] },
};

/** Captures the question on screen; under `name` if its input has one. */
type CaptureQuestion = (name?: string) => Promise<void>;

function listVisible(page: Page, role: 'checkbox' | 'textbox' | 'radio') {
  return page.getByRole(role).filter({ visible: true }).all();
}

async function pressIfShown(page: Page, name: string | RegExp): Promise<boolean> {
  const button = getControl(page, 'button', name);
  const isShown = await button.isVisible();
  if (isShown) await button.click();
  return isShown;
}

export async function fillForm(page: Page, { choices = [], texts = [] }: QuestionInput) {
  for (const checkbox of await listVisible(page, 'checkbox')) await checkbox.click();
  for (const name of choices) await pressControl(page, 'radio', name);
  const fields = await listVisible(page, 'textbox');
  for (const [index, text] of texts.entries()) await fields[index]?.fill(text);
}

export async function performGesture(page: Page, label: string) {
  await pressButton(page, label);
  await page.clock.runFor(GESTURE_END_MS);
}

/** Starts the hold, and returns what the demo gauge then shows. */
async function measureHold(page: Page) {
  await pressButton(page, /^Hold( at .*)?$/);
  await waitForText(page, /^Holding$/);
  await page.clock.runFor(SETTLE_MS);
  const text = await page.getByText(DEMO_GAUGE).innerText();
  const [, degrees = '', direction = ''] = DEMO_GAUGE.exec(text) ?? [];
  return { degrees, direction };
}

async function answerObservation(page: Page, capture: CaptureQuestion) {
  const { direction } = await measureHold(page);
  await pressControl(page, 'radio', OBSERVATION_ANSWERS[direction] ?? direction);
  if (!(await page.getByText('That is the wrong way').isVisible())) return;
  await capture();
  await pressButton(page, 'Reverse it');
  await waitForText(page, /^Reversed/);
  await answerObservation(page, capture);
}

async function calibrateAxis(page: Page, capture: CaptureQuestion) {
  for (let readingCount = 0; ; readingCount++) {
    await pressIfShown(page, 'Save and measure again');
    const { degrees } = await measureHold(page);
    await getControl(page, 'textbox', 'Gauge reading').fill(degrees);
    if (readingCount === 0) await capture();
    await pressButton(page, 'Use this reading');
    if (await page.getByText('Calibrated', { exact: true }).isVisible()) return;
  }
}

async function holdEveryPosition(page: Page) {
  const positions = await listVisible(page, 'radio');
  if (positions.length === 0) await measureHold(page);
  for (const position of positions) {
    await position.click();
    await measureHold(page);
  }
}

async function performHolds(page: Page, title: string, capture: CaptureQuestion) {
  if (/^What (does the gauge|angle)/.test(title)) return calibrateAxis(page, capture);
  if (!(await getControl(page, 'button', 'Hold').isVisible())) return;
  const isObservation = await getControl(page, 'radiogroup', 'What you saw').isVisible();
  await (isObservation ? answerObservation(page, capture) : holdEveryPosition(page));
}

async function answerQuestion(
  page: Page,
  title: string,
  input: QuestionInput,
  capture: CaptureQuestion,
) {
  await input.prepare?.();
  if (await page.getByText('Make the helicopter safe first').isVisible()) {
    await capture();
    await pressButton(page, /^Confirm: blades off/);
  }
  await fillForm(page, input);
  await performHolds(page, title, capture);
  if (await pressIfShown(page, 'Calibrate level')) await pressButton(page, 'Calibrate');
  if (await getControl(page, 'button', 'It is in position').isVisible()) {
    await capture();
    await pressButton(page, 'It is in position');
  }
  for (const label of input.gestures ?? []) await performGesture(page, label);
  await capture(input.captureName);
}

function readTitle(page: Page): Promise<string> {
  return page
    .getByText(/^Step \d of 8 · /)
    .locator('xpath=following-sibling::*')
    .innerText();
}

async function goToNextQuestion(page: Page, title: string) {
  await pressButton(page, 'Next');
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    if ((await readTitle(page)) !== title) return;
    await pressIfShown(page, SAVE_PROMPT_BUTTONS);
    await page.clock.runFor(SETTLE_MS);
  }
  throw new Error(`No next question after title=${title}`);
}

/** Answers every question up to the final check. The page's clock must be installed. */
export async function answerQuestions(
  page: Page,
  inputs: QuestionInputs,
  capture: CaptureQuestion,
) {
  for (;;) {
    const title = await readTitle(page);
    const input = Object.entries(inputs).find(([start]) => title.startsWith(start))?.[1] ?? {};
    await answerQuestion(page, title, input, capture);
    if (await getControl(page, 'button', 'Check and finish').isVisible()) return;
    await goToNextQuestion(page, title);
  }
}
