export const failure = {
  title: 'This page stopped working',
  message: 'Your unsaved changes are kept. Continue, then open the page again.',
  continue: 'Continue',
  start: {
    title: 'Swashlink could not start',
    message:
      'Its stored data could not be opened. Nothing has been deleted. Free some space on the phone, then try again.',
  },
} as const;
