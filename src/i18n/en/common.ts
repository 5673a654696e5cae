export const common = {
  appName: 'Swashlink',
  save: 'Save',
  discard: 'Discard',
  cancel: 'Cancel',
  retry: 'Retry',
  back: 'Back',
  close: 'Close',
  delete: 'Delete',
  rename: 'Rename',
  search: 'Search',
  armedLock: 'Model armed — disarm to edit',
} as const;
