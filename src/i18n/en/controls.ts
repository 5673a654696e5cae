/** The texts of the shared components. */
export const controls = {
  home: 'Home',
  dismiss: 'Dismiss',
  required: 'This can’t be empty.',
  errorTitle: 'That didn’t work',
  unsavedChanges: 'Unsaved changes',
  percent: '{{percent}}%',
  secondsLeft: 'About {{seconds}} s left',
  minutesLeft: 'About {{minutes}} min left',
  today: 'today',
  yesterday: 'yesterday',
  moment: '{{day}} at {{time}}',
  status: {
    pending: 'waiting',
    active: 'in progress',
    done: 'done',
    warning: 'needs attention',
    failed: 'failed',
  },
} as const;
