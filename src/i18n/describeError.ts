import { CodedError } from '../domain/codedError';
import { errors } from './en/errors';
import { i18n } from './i18n';

function isKnownErrorCode(code: string): code is keyof typeof errors {
  return code in errors;
}

/** Returns the pilot's words for any thrown value. */
export function describeError(error: unknown): string {
  if (error instanceof CodedError) {
    const { code, parameters } = error as CodedError;
    if (isKnownErrorCode(code)) return i18n.t(`errors.${code}`, { replace: parameters });
  }
  return i18n.t('errors.unexpected');
}
