export const telemetry = {
  label: 'Shown on the transmitter',
  term: 'telemetry sensors',
  help: 'The readings that the flight controller sends to the transmitter. They share one link, so fewer readings update faster. The standard telemetry mode sends only the readings that every radio knows; the rest need the Rotorflight mode.',
  usage: '{{used}} of {{total}} in use',
  empty: 'None chosen, so the transmitter shows no readings.',
  removed: '{{name}} (removed)',
  choose: 'Choose readings',
  full: 'Every slot is in use. Remove a reading first.',
} as const;
