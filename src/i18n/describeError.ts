import { CodedError } from '../domain/codedError';
import { errors } from './en/errors';
import { i18n } from './i18n';

/** Returns the pilot's words for any thrown value. */
export function describeError(error: unknown): string {
  if (!(error instanceof CodedError)) return i18n.t('errors.unexpected');
  const { code, parameters } = error as CodedError;
  return i18n.t(`errors.${code}`, { defaultValue: errors.unexpected, replace: parameters });
}
