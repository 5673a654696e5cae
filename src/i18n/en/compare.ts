export const compare = {
  title: 'Compare',
  tile: 'With another model',
  choose: 'Compare {{name}} with',
  chooseHint: 'Pick a backup to see the rate curves on one chart, and every setting that differs.',
  importFile: 'Import a file',
  empty: {
    title: 'Nothing to compare with yet',
    message:
      'Connect another model once, or import a Swashlink backup or a friend’s “diff all” text.',
  },
  unnamed: 'Unnamed model',
  thisBackup: 'Backup',
  missing: '—',
  ratesType: 'Rates type',
  sticks: { half: 'half stick', full: 'full stick' },
  row: '{{label}}: {{ownName}} {{ownText}}, {{otherName}} {{otherText}}',
  noCurves: 'There are no rate curves to draw for this bank.',
  differences: 'Other differences',
  noDifferences: 'No other differences in this bank or in the shared settings.',
  partial: 'This is a partial backup. Values that it lacks are not compared.',
  notRead: 'This bank of your model has not been read yet. Connect to compare it.',
} as const;
