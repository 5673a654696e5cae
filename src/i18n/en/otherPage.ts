export const otherPage = {
  controller: 'Flight controller',
  firmware: 'Rotorflight',
  banks: 'Banks',
  bankCounts: '{{pid}} tuning, {{rate}} rates',
  serialNumber: 'Serial number',
} as const;
