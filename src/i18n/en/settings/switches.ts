import type { SettingTexts } from './settingTexts';

export const switches = {
  aux_row_mode_id: {
    label: 'Switch {{row}} function',
    term: 'mode',
    alias: 'arm switch',
    help: 'What happens while this switch is in its range. Every model needs Arm, on a switch of its own. Rescue suits a spring-loaded switch.',
  },
  aux_row_aux_channel: {
    label: 'Switch {{row}} channel',
    term: 'mode AUX channel',
    help: 'The radio channel that carries this switch. With ExpressLRS, arming belongs on AUX 1.',
  },
  aux_row_range_start: {
    label: 'Switch {{row}} on from',
    term: 'mode range start',
    help: 'The function is on from this channel value upwards. Leave a margin around the switch’s position, and keep its other positions outside.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
  aux_row_range_end: {
    label: 'Switch {{row}} on until',
    term: 'mode range end',
    help: 'The function is off again from this channel value. An end at or below the start leaves the row unused. Never let Arm cover the whole channel.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
  aux_row_logic: {
    label: 'Switch {{row}} combines as',
    term: 'mode logic',
    help: 'With several ranges for one function, any of them can turn it on, or all of them must be on together.',
  },
  aux_row_linked_mode_id: {
    label: 'Switch {{row}} follows',
    term: 'linked mode',
    help: 'Turns this function on whenever another one is on, instead of using a channel. Arm cannot follow another function.',
  },
  auto_disarm_delay: {
    label: 'Disarm after idling',
    term: 'auto disarm delay',
    help: 'When arming with the sticks, the model disarms after this long with the throttle cut; 0 is never. It has no effect with an arm switch.',
    lowEnd: 'Never',
    highEnd: 'Later',
  },
  adjfunc_row_function: {
    label: 'Adjustment {{row}} changes',
    term: 'adjustment function',
    alias: 'bank switch',
    help: 'The value that a switch or knob changes in flight. The bank switch is an adjustment too: one for the PID bank and one for the rate bank.',
  },
  adjfunc_row_enable_channel: {
    label: 'Adjustment {{row}} enabled by',
    term: 'adjustment enable channel',
    help: 'The channel that makes this adjustment live, so one knob can serve several values. A bank switch is always on.',
  },
  adjfunc_row_enable_start: {
    label: 'Adjustment {{row}} enabled from',
    term: 'adjustment enable range start',
    help: 'The adjustment is live while its enabling channel is at or above this value, up to the end of the range.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
  adjfunc_row_enable_end: {
    label: 'Adjustment {{row}} enabled until',
    term: 'adjustment enable range end',
    help: 'The top of the enabling range. Keep the ranges of adjustments that share a knob apart, or they all change together.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
  adjfunc_row_adjust_channel: {
    label: 'Adjustment {{row}} control',
    term: 'adjustment value channel',
    help: 'The channel of the knob, switch or trim that changes the value.',
  },
  adjfunc_row_range1_start: {
    label: 'Adjustment {{row}} first range from',
    term: 'adjustment range 1 start',
    help: 'For a knob, the channel value that gives the lowest setting. For steps, the start of the position that steps down.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
  adjfunc_row_range1_end: {
    label: 'Adjustment {{row}} first range to',
    term: 'adjustment range 1 end',
    help: 'For a knob, the channel value that gives the highest setting. For steps, the end of the position that steps down.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
  adjfunc_row_range2_start: {
    label: 'Adjustment {{row}} step up from',
    term: 'adjustment range 2 start',
    help: 'The start of the switch position that steps the value up. A knob does not use it.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
  adjfunc_row_range2_end: {
    label: 'Adjustment {{row}} step up to',
    term: 'adjustment range 2 end',
    help: 'The end of the switch position that steps the value up. Keep the switch’s resting position outside both ranges.',
    lowEnd: 'Low',
    highEnd: 'High',
  },
  adjfunc_row_min: {
    label: 'Adjustment {{row}} lowest value',
    term: 'adjustment min',
    help: 'The adjustment never goes below this. Choose a value that you could still land with.',
  },
  adjfunc_row_max: {
    label: 'Adjustment {{row}} highest value',
    term: 'adjustment max',
    help: 'The adjustment never goes above this. A narrow span gives finer control and keeps a slip harmless.',
  },
  adjfunc_row_step: {
    label: 'Adjustment {{row}} step size',
    term: 'adjustment step',
    help: 'How much each click changes the value. At 0 the value follows the knob’s position instead, and overrides whatever you save from the app.',
  },
} satisfies SettingTexts;
