export const MIXER_RULE_COUNT = 32;

/**
 * By wire index. The first letter is the source: stabilised, command or raw channel. The second is
 * the control: roll, pitch, yaw, collective or throttle.
 */
export const MIXER_INPUT_NAMES = [
  '-',
  'SR',
  'SP',
  'SY',
  'SC',
  'ST',
  'CR',
  'CP',
  'CY',
  'CC',
  'CT',
  'RR',
  'RP',
  'RY',
  'RC',
  'RT',
  'AUX1',
  'AUX2',
  'AUX3',
  'CH9',
  'CH10',
  'CH11',
  'CH12',
  'CH13',
  'CH14',
  'CH15',
  'CH16',
  'CH17',
  'CH18',
] as const;
