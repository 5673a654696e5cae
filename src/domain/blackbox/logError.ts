import { CodedError } from '../codedError';

export class LogError extends CodedError<
  | 'notALog'
  | 'logTooLarge'
  | 'logUnreadable'
  | 'logNotFound'
  | 'logNotOnController'
  | 'suggestionNotUndoable'
> {}
