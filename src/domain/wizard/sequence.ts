import { getQuestionId, STEP_IDS, type Question, type StepId } from './question';
import { FRAME_QUESTIONS } from './questions/frameQuestions';
import { MOTOR_QUESTIONS } from './questions/motorQuestions';
import { RATES_QUESTIONS } from './questions/ratesQuestions';
import { RECEIVER_QUESTIONS } from './questions/receiverQuestions';
import { RESCUE_QUESTIONS } from './questions/rescueQuestions';
import { REVIEW_QUESTIONS } from './questions/reviewQuestions';
import { SERVO_QUESTIONS } from './questions/servoQuestions';
import { SWASH_QUESTIONS } from './questions/swashQuestions';
import type { WizardContext } from './wizardContext';

export interface SequencedQuestion extends Question {
  readonly id: string;
  readonly stepId: StepId;
  /** From 1. */
  readonly stepNumber: number;
}

const QUESTIONS_BY_STEP: Record<StepId, readonly Question[]> = {
  frame: FRAME_QUESTIONS,
  servos: SERVO_QUESTIONS,
  swash: SWASH_QUESTIONS,
  motor: MOTOR_QUESTIONS,
  receiver: RECEIVER_QUESTIONS,
  rates: RATES_QUESTIONS,
  rescue: RESCUE_QUESTIONS,
  review: REVIEW_QUESTIONS,
};

const QUESTIONS: readonly SequencedQuestion[] = STEP_IDS.flatMap((stepId, index) =>
  QUESTIONS_BY_STEP[stepId].map((question) => ({
    ...question,
    id: getQuestionId(question),
    stepId,
    stepNumber: index + 1,
  })),
);

export const QUESTION_IDS = QUESTIONS.map(({ id }) => id);

export function getQuestion(questionId: string): SequencedQuestion {
  const question = QUESTIONS.find(({ id }) => id === questionId);
  if (!question) throw new Error(`The wizard has no question with id=${questionId}`);
  return question;
}

/** Returns the questions that apply to the helicopter, as far as the answers describe it. */
export function listAskedQuestions(context: WizardContext): SequencedQuestion[] {
  return QUESTIONS.filter(({ isAsked }) => isAsked?.(context) ?? true);
}

export function isBefore(questionId: string, otherId: string): boolean {
  return QUESTION_IDS.indexOf(questionId) < QUESTION_IDS.indexOf(otherId);
}

export function findNextQuestion(context: WizardContext, questionId: string) {
  return listAskedQuestions(context).find(({ id }) => isBefore(questionId, id));
}

export function findPreviousQuestion(context: WizardContext, questionId: string) {
  return listAskedQuestions(context)
    .filter(({ id }) => isBefore(id, questionId))
    .at(-1);
}
