import { omit, union, without } from 'es-toolkit';
import type { SettingValues } from '../../domain/settings/settingValues';
import { getAnswerId, resolveAnswers } from '../../domain/wizard/field';
import { INITIAL_PROGRESS, listPassesBefore } from '../../domain/wizard/progress';
import type { StepId } from '../../domain/wizard/question';
import {
  findNextQuestion,
  findPreviousQuestion,
  getQuestion,
  isBefore,
  listAskedQuestions,
  type SequencedQuestion,
} from '../../domain/wizard/sequence';
import type { Answers } from '../../domain/wizard/wizardContext';
import { backUpNow } from '../backup/backupActions';
import { getBackupStore } from '../backup/backupStore';
import { getBenchHold } from '../controller/benchHold';
import type { OpenModel } from '../openModel';
import { createWriteLockError } from '../edits/saveChanges';
import { getWriteLock } from '../session/sessionState';
import { saveWizardValues } from './saveWizardValues';
import { getProgress, getWizardContext, getWizardStore, updateProgress } from './wizardStore';

/** Rejects while the model is locked. Resolves with null, without running `action`, after a double tap. */
export async function runWizardAction<Result>(
  openModel: OpenModel,
  action: () => Promise<Result>,
): Promise<Result | null> {
  const store = getWizardStore(openModel);
  const writeLock = getWriteLock(openModel.session?.store.getState() ?? null);
  if (writeLock) throw createWriteLockError(writeLock);
  if (store.getState().isBusy) return null;
  store.setState({ isBusy: true });
  try {
    return await action();
  } finally {
    store.setState({ isBusy: false });
  }
}

/** Resolves with false if the builder cancels, and rejects with the reason of a failure. */
export async function takeBackup(openModel: OpenModel): Promise<boolean> {
  if (await backUpNow(openModel, false)) return true;
  const { failure } = getBackupStore(openModel).getState();
  if (failure) throw failure.error;
  return false;
}

export function setAnswer(openModel: OpenModel, answerId: string, text: string): Promise<void> {
  const { answers } = getProgress(openModel);
  return updateProgress(openModel, { answers: { ...answers, [answerId]: text } });
}

function omitTransientAnswers(openModel: OpenModel): Answers {
  const context = getWizardContext(openModel);
  const fields = getQuestion(getProgress(openModel).questionId).listFields?.(context) ?? [];
  return omit(context.answers, fields.filter(({ isTransient }) => isTransient).map(getAnswerId));
}

/** Saves what the current question sets and moves on. It stays if that does not end verified. */
export async function completeQuestion(openModel: OpenModel, taskValues: SettingValues = {}) {
  await runWizardAction(openModel, async () => {
    const question = getQuestion(getProgress(openModel).questionId);
    const context = getWizardContext(openModel);
    const answers = resolveAnswers(question.listFields?.(context) ?? [], context.answers);
    if (!answers || question.findProblem?.({ ...context, answers })) return;
    await updateProgress(openModel, { answers });

    if (question.name === 'start' && !(await takeBackup(openModel))) return;
    const isSaved = await saveWizardValues(openModel, (freshContext) => ({
      ...question.getValues?.(freshContext),
      ...taskValues,
    }));
    if (!isSaved) return;

    const nextQuestion = findNextQuestion(getWizardContext(openModel), question.id) ?? question;
    await updateProgress(openModel, {
      questionId: nextQuestion.id,
      answers: omitTransientAnswers(openModel),
      passedIds: union(getProgress(openModel).passedIds, question.getTask ? [question.id] : []),
    });
  });
}

/** Saves a correction or a trim, and stays on the question. */
export async function saveCorrection(openModel: OpenModel, values: SettingValues) {
  const isSaved = await runWizardAction(openModel, () => saveWizardValues(openModel, () => values));
  return isSaved === true;
}

/** Releases first, because reversing a held servo would throw it to the other side. */
export async function saveReversal(openModel: OpenModel, values: SettingValues) {
  const isSaved = await runWizardAction(openModel, async () => {
    const isReleased = await getBenchHold(openModel).releaseHold();
    return isReleased && saveWizardValues(openModel, () => values);
  });
  return isSaved === true;
}

/** Keeps the passed tasks, unlike `returnToQuestion`. Does nothing if `question` is undefined. */
async function openQuestion(openModel: OpenModel, question: SequencedQuestion | undefined) {
  if (!question) return;
  const answers = omitTransientAnswers(openModel);
  await updateProgress(openModel, { questionId: question.id, answers });
}

export function goToPreviousQuestion(openModel: OpenModel): Promise<void> {
  const { questionId } = getProgress(openModel);
  return openQuestion(openModel, findPreviousQuestion(getWizardContext(openModel), questionId));
}

/** Opens the first question of the step, unless that would skip a question. */
export function goBackToStep(openModel: OpenModel, stepId: StepId): Promise<void> {
  const { questionId } = getProgress(openModel);
  const question = listAskedQuestions(getWizardContext(openModel)).find(
    (candidate) => candidate.stepId === stepId && isBefore(candidate.id, questionId),
  );
  return openQuestion(openModel, question);
}

/** After a failed attempt, an earlier pass of the current question no longer counts. */
export function revokePass(openModel: OpenModel): Promise<void> {
  const { passedIds, questionId } = getProgress(openModel);
  return updateProgress(openModel, { passedIds: without(passedIds, questionId) });
}

/** After a failed check: every task from `questionId` on has to pass again. */
export function returnToQuestion(openModel: OpenModel, questionId: string): Promise<void> {
  const passedIds = listPassesBefore(getProgress(openModel), questionId);
  return updateProgress(openModel, { questionId, passedIds });
}

/** Clears the answers, and changes nothing on the controller. */
export function resetWizard(openModel: OpenModel): Promise<void> {
  const { unconfirmedChanges } = getProgress(openModel);
  return updateProgress(openModel, { ...INITIAL_PROGRESS, unconfirmedChanges });
}
