export const flights = {
  title: 'Flight {{number}}',
  unnumberedTitle: 'New flight',
  seconds: '{{seconds}} s',
  minutes: '{{minutes}} min',
  minutesAndSeconds: '{{minutes}} min {{seconds}} s',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  kilobytes: '{{size}} kB',
  megabytes: '{{size}} MB',
  axes: { roll: 'Roll', pitch: 'Pitch', yaw: 'Yaw' },
} as const;
