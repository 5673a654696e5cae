import type { SettingChange } from '../settings/settingValues';
import { isBefore } from './sequence';
import type { Answers } from './wizardContext';

export interface WizardProgress {
  readonly questionId: string;
  readonly answers: Answers;
  /** Questions whose task has passed, with nothing before them changed since. */
  readonly passedIds: readonly string[];
  /** The changes of a save that did not end verified. They may be neither stored nor active. */
  readonly unconfirmedChanges: readonly SettingChange[];
  readonly isComplete: boolean;
}

export const INITIAL_PROGRESS: WizardProgress = {
  questionId: 'start',
  answers: {},
  passedIds: [],
  unconfirmedChanges: [],
  isComplete: false,
};

/** A task proves nothing once a setting that it or an earlier question covers has changed. */
export function listPassesBefore({ passedIds }: WizardProgress, questionId: string): string[] {
  return passedIds.filter((passedId) => isBefore(passedId, questionId));
}
