/** The narrowing questions and their answers. */
export const QUESTIONS = {
  axis: ['roll', 'pitch', 'yaw'],
  cyclicAxis: ['roll', 'pitch'],
  noseMotion: ['risesOrDives', 'bobs'],
  oscillationSpeed: ['fast', 'slow'],
  pirouetteDirection: ['clockwise', 'anticlockwise'],
  stopFault: ['rebounds', 'overruns'],
  noseSwing: ['left', 'right'],
  headSpeedChange: ['sags', 'rises'],
  driftDirection: ['left', 'right', 'backwards', 'forwards'],
} as const;

export type QuestionId = keyof typeof QUESTIONS;

export type AnswerId = (typeof QUESTIONS)[QuestionId][number];

export type CompleteAnswers = { readonly [Id in QuestionId]: (typeof QUESTIONS)[Id][number] };

export type Answers = Partial<CompleteAnswers>;
