/** One entry per `CodedError` code: what happened, and what to do next. */
export const errors = {
  unexpected: 'Something went wrong. Try again.',
} as const;
