import { fireEvent, screen } from '@testing-library/react-native';
import { INITIAL_PROGRESS } from '../../src/domain/wizard/progress';
import { listModels } from '../../src/storage/modelRepository';
import { saveWizardProgress } from '../../src/storage/wizardProgressRepository';
import { renderConnectedApp } from '../support/openSettingsPage';
import { advanceTime, pressControl, waitForText } from '../support/renderApp';
import { ANSWERS } from './fixtures';

export const GESTURE_END_MS = 3000;

export async function openWizard() {
  await pressControl('Connect to Red-700');
  await pressControl('Wizard');
}

export async function startWizard(options = {}) {
  const app = await renderConnectedApp(options);
  await pressControl('Wizard');
  await waitForText('Is the helicopter safe to work on?');
  return app;
}

/** Opens the wizard on stored progress, which skips the questions before `questionId`. */
export async function resumeWizard(questionId: string, options = {}, progress = {}) {
  const app = await renderConnectedApp(options);
  const database = await app.services.openDatabase('disk');
  const [model] = await listModels(database);
  await saveWizardProgress(database, model.id, {
    ...INITIAL_PROGRESS,
    answers: ANSWERS,
    questionId,
    ...progress,
  });
  await app.restartApp();
  await openWizard();
  return app;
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
