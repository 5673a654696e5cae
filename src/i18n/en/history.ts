export const history = {
  title: 'History',
  loading: 'Loading history…',
  empty: {
    title: 'No changes yet',
    message:
      'Every change appears here with its old value, so you can undo it. So do changes made on the transmitter or a computer, the next time you connect.',
  },
  sources: {
    save: 'Saved',
    prepared: 'Prepared changes written',
    copyBank: 'Bank copied',
    filterSuggestion: 'Filter suggestion applied',
    tuning: 'Tuning step applied',
    calibration: 'Calibrated',
    wizard: 'Wizard step',
    restore: 'Restored',
    undo: 'Undone',
    external: 'Changed elsewhere',
  },
  externalMoment: 'Found {{moment}}',
  otherFirmware: 'Made on another firmware version, so it cannot be undone.',
  commandLine:
    'Written through the command line. To take it back, restore the backup made before this restore, over USB.',
  undo: 'Undo',
  alreadyUndone: 'These values are already back where they were',
  undoTitle: 'Undo this change?',
  changedSince: {
    title: 'Changed again since',
    message: 'Undoing also discards the later change of: {{names}}.',
  },
  confirmUndo: 'Undo now',
  confirmUndoAnyway: 'Undo anyway',
  undone: 'Undone and verified',
} as const;
