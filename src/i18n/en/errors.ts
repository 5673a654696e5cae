import { backupErrors } from './backupErrors';
import { benchErrors } from './bench';
import { firmwareErrors } from './firmware';
import { applyErrors, linkErrors } from './linkErrors';
import { logErrors } from './logErrors';
import { mspErrors } from './mspErrors';
import { wizardErrors } from './wizard';

/** One entry per `CodedError` code: what happened, and what to do next. */
export const errors = {
  unexpected: 'Something went wrong. Try again.',
  databaseTooNew: 'Your data was saved by a newer Swashlink. Update the app to open it.',
  ...linkErrors,
  ...applyErrors,
  ...mspErrors,
  ...logErrors,
  ...firmwareErrors,
  ...benchErrors,
  ...backupErrors,
  ...wizardErrors,
} as const;
