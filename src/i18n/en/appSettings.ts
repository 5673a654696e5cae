export const appSettings = {
  title: 'Settings',
  appearance: {
    title: 'Appearance',
    theme: 'Theme',
    themes: { system: 'System', dark: 'Dark', light: 'Light' },
    themeHint: 'Light is easiest to read in the sun.',
    accent: 'Accent colour',
    accents: { orange: 'Orange', blue: 'Blue', green: 'Green', violet: 'Violet', pink: 'Pink' },
    haptics: 'Haptics',
    hapticsHint: 'A tap for each hold and save',
  },
  data: {
    title: 'Your data',
    storage: 'Storage used',
    storageParts: 'Models and backups {{database}} · logs {{files}}',
    storageUnknown: 'Could not be measured',
    delete: 'Delete all data',
    deleteTitle: 'Delete all data?',
    deleteMessage:
      'Every model, backup, log, unsaved change, safety warning and preference is removed from this phone, and any open model is closed. This cannot be undone. Your helicopters are not changed.',
    deleteConfirm: 'Delete everything',
    keep: 'Keep my data',
    deleted: 'All data deleted',
  },
  privacy: {
    title: 'Privacy',
    points: [
      {
        lead: 'Nothing is collected',
        text: 'There are no accounts, adverts, analytics or tracking.',
      },
      {
        lead: 'Everything stays on this phone',
        text: 'Your data is left out of cloud backups too. To move phones, export your backups first.',
      },
      {
        lead: 'No internet',
        text: 'The only network use is a firmware update, sent to your receiver over its local WiFi.',
      },
      {
        lead: 'You choose what to share',
        text: 'A backup or diagnostics file leaves the phone only when you share it.',
      },
    ],
  },
  support: {
    title: 'Support',
    helpHint: 'Getting connected, safety, troubleshooting',
    diagnostics: 'Share diagnostics',
    diagnosticsHint:
      'Recent requests and replies, which include settings and the board’s WiFi name',
    noDiagnostics: 'Nothing to share yet. Try connecting to a board first.',
  },
  about: {
    title: 'About',
    version: 'Version',
    independence:
      'Swashlink is an independent app. It is not made or endorsed by the Rotorflight or LDRC projects.',
  },
  licences: {
    title: 'Licences',
    introduction: 'Swashlink is built with this open-source work.',
    copyright: '© {{holder}}',
    terms: 'Licence terms',
  },
} as const;
