/** The CLI commands that print one table row, with their columns in the CLI's order. */
export const CLI_TABLES = [
  {
    name: 'serial',
    command: 'serial',
    columns: ['function_mask', 'msp_baud', 'gps_baud', 'telemetry_baud', 'blackbox_baud'],
  },
  {
    name: 'servo',
    command: 'servo',
    columns: ['mid', 'min', 'max', 'rneg', 'rpos', 'rate', 'speed', 'flags'],
  },
  { name: 'mixer_input', command: 'mixer input', columns: ['min', 'max', 'rate'] },
  {
    name: 'mixer_rule',
    command: 'mixer rule',
    columns: ['operation', 'input', 'output', 'weight', 'offset'],
  },
  {
    name: 'aux',
    command: 'aux',
    columns: ['mode_id', 'aux_channel', 'range_start', 'range_end', 'logic', 'linked_mode_id'],
  },
  {
    name: 'adjfunc',
    command: 'adjfunc',
    columns: [
      'function',
      'enable_channel',
      'enable_start',
      'enable_end',
      'adjust_channel',
      'range1_start',
      'range1_end',
      'range2_start',
      'range2_end',
      'step',
      'min',
      'max',
    ],
  },
  { name: 'rxfail', command: 'rxfail', columns: ['mode', 'value'] },
] as const;

export type CliTableLayout = (typeof CLI_TABLES)[number];

const PIN_COMMAND = /^(resource|timer|dma) /;
const ACCESSORY_COMMAND = /^(beeper|beacon|led|color|mode_color|auxname) /;

export function isPinCommand(command: string): boolean {
  return PIN_COMMAND.test(command);
}

/** A configuration command that a backup keeps as text. No other stored text reaches the CLI. */
export function isOpaqueCommand(command: string): boolean {
  return isPinCommand(command) || ACCESSORY_COMMAND.test(command);
}

/** The value of such a setting is free text: it keeps its case, and can contain `#`. */
export function isTextSetting(name: string): boolean {
  return name.endsWith('name');
}
