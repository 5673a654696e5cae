export const battery = {
  title: 'Pack in use',
  cellCount_one: '{{count}} cell',
  cellCount_other: '{{count}} cells',
  detectedCells: 'Cells: automatic',
  capacity: '{{capacity}} mAh',
  levels: { min: 'Empty', warning: 'Land', full: 'Charged', max: 'Highest' },
  volts: '{{value}} V',
  caption: 'The levels that you have set, for the whole pack and for each cell.',
  cellCaption:
    'The levels that you have set, for each cell. Enter the cell count to see them for the whole pack.',
  unordered: 'These voltages are out of order. They should rise from empty to highest.',
  profiles: {
    label: 'Saved pack',
    name: 'Pack {{number}}',
    activeName: 'Pack {{number}}, in use',
    use: 'Use pack {{number}}',
  },
} as const;
