export const filters = {
  chart: {
    title: 'Vibration that gets through',
    label: 'The share of vibration that passes the {{axis}} filters, from 0 to {{maxHz}} Hz',
    current: 'After filters',
    saved: 'Saved',
    band: 'Stray search',
    atHeadSpeed: 'Calculated for {{rpm}} rpm, as in bank {{number}}.',
    atExampleSpeed: 'Calculated for an example head speed of {{rpm}} rpm.',
    tailOmitted: 'Notches that follow the tail motor are not drawn.',
  },
  presets: {
    CUSTOM: 'Your own notches, under Rotor notches below.',
    LOW: 'Few notches and the least delay, for a smooth, well-balanced model.',
    MEDIUM: 'Suits most models.',
    HIGH: 'More and wider notches for a rough model, with more delay.',
  },
  overwriteWarning: 'Saving this preset overwrites your custom notches. History can undo it.',
  notches: {
    fromPreset: 'These notches come from the preset.',
    customise: 'Customise',
    summary: 'Notch {{number}} · Q {{q}}',
    unused: 'Notch {{number}}',
    frequency: '{{value}} Hz',
    empty: 'This axis has no rotor notches.',
    add: 'Add a notch',
    remove: 'Remove notch {{number}}',
  },
} as const;
