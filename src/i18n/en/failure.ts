export const failure = {
  title: 'This page stopped working',
  message: 'Your unsaved changes are kept. Continue to pick up where you were.',
  continue: 'Continue',
} as const;
