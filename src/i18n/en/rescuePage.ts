export const rescuePage = {
  title: 'When you flick the switch',
  chart: 'Blade pitch over time during a rescue',
  seconds: '{{value}} s',
  phases: { pullUp: 'Pull up', climb: 'Climb', hover: 'Hover', exit: 'Hand back' },
  details: {
    pullUp: '{{degrees}} for {{duration}}',
    climb: '{{degrees}} for {{duration}}',
    hover: '{{degrees}} until you release',
    exit: 'over {{duration}}',
  },
  upTo: 'up to {{degrees}}',
  flip: 'If inverted, it turns upright before the climb, within {{duration}}.',
  noFlip: 'If inverted, it climbs and hovers inverted.',
  off: {
    title: 'Rescue is off in bank {{number}}',
    message: 'The rescue switch does nothing while this bank is selected.',
  },
} as const;
