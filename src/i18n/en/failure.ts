export const failure = {
  title: 'This page stopped working',
  message: 'Your unsaved changes are kept. Continue, then open the page again.',
  continue: 'Continue',
} as const;
