/** Roll, pitch, yaw, collective, throttle and AUX1 to AUX3, as the CLI's `map` spells them. */
export const CHANNEL_MAP_LETTERS = ['A', 'E', 'R', 'C', 'T', '1', '2', '3'] as const;

export const RX_CHANNEL_COUNT = 18;

/** The channels before AUX1. */
export const CONTROL_CHANNEL_COUNT = 5;

export const AUX_CHANNEL_COUNT = RX_CHANNEL_COUNT - CONTROL_CHANNEL_COUNT;

/** After the channel map. */
export const THROTTLE_CHANNEL = 4;
