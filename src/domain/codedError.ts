export type ErrorParameters = Readonly<Record<string, string | number>>;

/**
 * An expected failure. `message` is for developers; screens show the translation of
 * `errors.<code>`, interpolated with `parameters`.
 */
export class CodedError<Code extends string = string> extends Error {
  constructor(
    readonly code: Code,
    message: string,
    readonly parameters: ErrorParameters = {},
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof CodedError ? (error as CodedError).code : undefined;
}
