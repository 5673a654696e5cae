import { defineMessage } from '../message';

export const rescueProfileMessage = defineMessage({
  readId: 146,
  writeId: 147,
  scope: 'pid',
  fields: [
    { key: 'rescue_mode', type: 'uint8' },
    { key: 'rescue_flip', type: 'uint8' },
    { key: 'rescue_flip_gain', type: 'uint8' },
    { key: 'rescue_level_gain', type: 'uint8' },
    { key: 'rescue_pull_up_time', type: 'uint8' },
    { key: 'rescue_climb_time', type: 'uint8' },
    { key: 'rescue_flip_time', type: 'uint8' },
    { key: 'rescue_exit_time', type: 'uint8' },
    { key: 'rescue_pull_up_collective', type: 'uint16' },
    { key: 'rescue_climb_collective', type: 'uint16' },
    { key: 'rescue_hover_collective', type: 'uint16' },
    { key: 'rescue_hover_altitude', type: 'uint16' },
    { key: 'rescue_alt_p_gain', type: 'uint16' },
    { key: 'rescue_alt_i_gain', type: 'uint16' },
    { key: 'rescue_alt_d_gain', type: 'uint16' },
    { key: 'rescue_max_collective', type: 'uint16' },
    { key: 'rescue_max_sp_rate', type: 'uint16' },
    { key: 'rescue_max_sp_accel', type: 'uint16' },
  ],
});
