import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeLink } from '../../dev/fakeLink';
import { systemClock } from '../../src/domain/clock';
import { advanceTime, pressControl, renderApp, waitForText } from '../support/renderApp';

export const GESTURE_END_MS = 3000;

export async function openWizard() {
  await pressControl('Connect to Red-700');
  await pressControl('Wizard');
}

export async function startWizard(options = {}) {
  const hardware = createFakeLink({ clock: systemClock, ...options });
  const app = await renderApp({ hardware });
  await openWizard();
  await waitForText('Is the helicopter safe to work on?');
  return { ...app, simulator: hardware.simulator };
}

/** Presses Next, accepts the confirmations, and waits for the question whose title matches. */
export async function advanceToQuestion(title: string | RegExp, ...confirmations: string[]) {
  await pressControl('Next');
  for (const confirmation of confirmations) await pressControl(confirmation);
  await waitForText(title, 120_000);
}

export async function checkEveryBox() {
  screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));
  await advanceTime(0);
}

export async function typeAnswers(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(new RegExp(`^${label}`)), text);
    await advanceTime(0);
  }
}

export function chooseAnswer(label: string) {
  return pressControl(label, 'radio');
}

export async function startHold() {
  await pressControl('Hold');
  await waitForText('Holding');
}

export async function performGestures(...labels: string[]) {
  for (const label of labels) {
    await pressControl(label);
    await advanceTime(GESTURE_END_MS);
  }
}
