export const blackBox = {
  title: 'Black box',
  tile: {
    none: 'Vibration check',
    flights_one: '{{count}} flight',
    flights_other: '{{count}} flights',
    downloading: 'Downloading {{percent}}%',
  },
  keywords:
    'vibration spectrum noise log flight download import erase flash filter suggestion compare flights stick response delay overshoot note good tune',
  loading: 'Loading your flights…',
  empty: {
    title: 'No flights yet',
    connected: 'The flight controller records while it is armed. Fly, land, and look here again.',
    review: 'Connect to download flights from the controller, or import a log file.',
    importOnly: 'Imported flights appear here.',
  },
  search: {
    findingLatest: 'Looking for new flights…',
    findingOlder: 'Looking for older flights…',
    failed: 'Couldn’t list the flights',
    start: 'Look for flights',
    slowLink:
      'Finding a flight takes about {{searchDuration}}, and its vibration check about {{verdictDuration}}.',
  },
  storage: {
    sdCard: {
      title: 'This controller records to an SD card',
      message:
        'A card can’t be read over Bluetooth. Copy a .bbl file from the card’s logs folder to your phone, then import it.',
    },
    serial: {
      title: 'This controller records to an external logger',
      message:
        'A logger can’t be read over Bluetooth. Copy a log from its card to your phone, then import it.',
    },
    noFlash: {
      title: 'This controller has no log memory',
      message:
        'It needs an SD card or an external logger to record flights. You can import their files here.',
    },
    noDevice: {
      title: 'Recording has nowhere to go',
      message: 'Choose the onboard flash in Recording settings, or no flight is recorded.',
    },
    full: {
      title: 'The log memory is full',
      message: 'New flights are not recorded. Download what you want to keep, then erase it.',
    },
  },
  row: {
    notDownloaded: 'On the controller',
    settingsOnly: 'Only its settings are kept',
    partial: 'Partly on your phone',
    whole: 'On your phone',
    waiting: 'Waiting to download',
    downloading: 'Downloading, {{percent}}%',
    options: 'Options for {{title}}',
  },
  options: {
    share: 'Share log file',
    shareNeedsWholeLog: 'Download the whole log first',
    delete: 'Delete from phone',
    deleteTitle: 'Delete {{title}} from your phone?',
    deleteCopy: 'It stays on the flight controller, so you can download it again.',
    deleteOnlyCopy: 'It is not on the flight controller, so this can’t be undone.',
    keep: 'Keep it',
    deleted: 'Deleted from your phone',
  },
  import: {
    failed: 'Couldn’t import that file',
    added_one: 'Imported {{count}} flight',
    added_other: 'Imported {{count}} flights',
    alreadyStored: 'Already on your phone',
  },
  latest: 'Latest flight',
  showAll: 'Show all {{count}} flights',
  recording: {
    section: 'Recording',
    settings: 'Recording settings',
    settingsDetail: 'When and what it records',
    problemTitle: 'The next flight won’t give a usable log',
    problemMessage: 'These changes make the controller record all that the analysis needs.',
    fix: 'Fix recording settings',
  },
  flash: {
    title: 'Log memory',
    usage: '{{used}} of {{total}}',
    erase: 'Erase log memory',
    erasing: 'Erasing the log memory',
    erasingDetail: 'This can take a few minutes. Keep the model powered.',
    confirmTitle: 'Erase the controller’s flights?',
    confirmMessage:
      'Every flight on the flight controller is lost for good. What you have downloaded stays on your phone.',
    confirm: 'Erase',
    keep: 'Keep them',
    erased: 'Log memory erased',
  },
} as const;
