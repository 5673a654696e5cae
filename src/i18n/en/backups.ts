export const backups = {
  title: 'Backups',
  tile: { latest: 'Backed up {{day}}', running: 'Backing up…', none: 'No whole backup yet' },
  backUpNow: 'Back up now',
  import: 'Import',
  loading: 'Loading backups…',
  empty: {
    title: 'No backups yet',
    message:
      'Swashlink backs up by itself once a day when you connect. You can also back up now, or import a file.',
  },
  demo: 'Demo backups end with the demo. Export one to keep it.',
  kinds: {
    automatic: 'Automatic backup',
    manual: 'Manual backup',
    beforeRestore: 'Before a restore',
    imported: 'Imported file',
    unsavedEdits: 'Unsaved edits',
  },
  details: '{{moment}} · Firmware {{version}}',
  from: 'From {{name}}',
  partial: 'Partial',
  progress: {
    automatic: 'Reading in the background',
    manual: 'Backing up',
    detail: 'Every setting in every bank',
    automaticDetail: 'You can keep working',
  },
  done: 'Backup saved',
  failed: 'Backup incomplete — nothing was saved',
  usb: {
    title: 'Include the command-line settings?',
    message:
      'Over USB a backup can also hold the settings that only the command line reaches, and the pins. Reading them restarts the flight controller, and the servos can move as it does.',
    everything: 'Back up everything and restart',
    withoutRestart: 'Back up without a restart',
  },
  contents: {
    complete: 'Holds every setting in every bank',
    whole: 'Holds every bank',
    partial: 'Partial backup',
  },
  gaps: {
    otherBanks: 'Lacks the banks that were not active, because the transmitter may have been on.',
    unlistedSettings:
      'Holds only the settings that its text names. It is not a whole setup of a supported firmware.',
    adjustments:
      'Lacks the adjustments and the bank switch: firmware 2.2 gives them only over USB.',
    cliSettings:
      'Lacks the pins, the level calibration and about 150 rare settings that only the command line reaches over USB.',
    boardDefaults:
      'Lacks the ports, sensors and other values that it left at the board’s own defaults.',
  },
  restore: 'Restore',
  restoreHint: 'See the differences first',
  restoreLocked: 'Needs a connected, disarmed model',
  export: 'Export',
  formats: {
    json: { title: 'Swashlink backup', hint: 'To keep, or for another phone' },
    diff: { title: 'CLI text (diff all)', hint: 'What differs from the defaults, to share' },
    dump: { title: 'CLI text (dump all)', hint: 'Every value, for the Configurator' },
  },
  diffNeedsWhole: 'Needs a whole backup',
  importFailed: 'Nothing was imported',
  renameTitle: 'Rename backup',
  nameLabel: 'Name',
  deleteTitle: 'Delete “{{name}}”?',
  deleteMessage: 'The backup from {{moment}} is removed from this phone. This cannot be undone.',
  keep: 'Keep it',
  deleted: 'Backup deleted',
  pageAndBank: '{{page}} · bank {{bank}}',
  changeCount_one: '{{count}} change',
  changeCount_other: '{{count}} changes',
  unfinished: {
    title: 'A restore did not finish',
    message: 'The helicopter may hold a mix of two setups. Do not fly it like this.',
    finish: 'Finish',
    rollBack: 'Roll back',
    dismiss: 'Keep it as it is',
    restartTitle: 'Restart the flight controller?',
    restartMessage:
      'A restart clears anything that was only half saved, and then you see what is left to do. The servos can move as it restarts, so keep your hands clear of the head and tail.',
    restartConfirm: 'Restart and compare',
    dismissTitle: 'Keep the mixed setup?',
    dismissMessage:
      'Check every page before you fly. The backup from before the restore stays in Backups.',
  },
} as const;
