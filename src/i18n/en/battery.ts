export const battery = {
  title: 'Pack in use',
  cellCount_one: '{{count}} cell',
  cellCount_other: '{{count}} cells',
  capacity: '{{capacity}} mAh',
  levels: { min: 'Empty', warning: 'Land', full: 'Charged', max: 'Highest' },
  volts: '{{value}} V',
  caption: 'Your levels, for the pack and for each cell.',
  cellCaption: 'Your levels, for each cell.',
  unordered: 'These voltages are out of order. They should rise from empty to highest.',
  profiles: {
    label: 'Saved pack',
    name: 'Pack {{number}}',
    activeName: 'Pack {{number}}, in use',
    use: 'Use pack {{number}}',
  },
} as const;
