import { CodedError } from '../../domain/codedError';

export class ApplyError extends CodedError<
  | 'invalidValue'
  | 'changedElsewhere'
  | 'cutsLink'
  | 'invalidPorts'
  | 'invalidChannelMap'
  | 'storageFailed'
> {}

/** Returns an expected failure as a value, and rethrows anything else. */
export function expectCodedError(error: unknown): CodedError {
  if (error instanceof CodedError) return error as CodedError;
  throw error;
}

export async function runStorageTask<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    throw new ApplyError('storageFailed', `A database operation failed: ${String(error)}`);
  }
}
