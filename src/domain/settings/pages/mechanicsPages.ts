import type { GroupLayout } from './groupLayout';

export const SERVOS_GROUPS = [
  {
    id: 'swashLayout',
    rows: [{ key: 'swash_type' }, { key: 'main_rotor_dir' }, { key: 'tail_rotor_mode' }],
  },
  {
    id: 'servos',
    isTable: true,
    rows: [
      { key: 'servo.*.mid' },
      { key: 'servo.*.min', sliderRange: [-1000, 0] },
      { key: 'servo.*.max', sliderRange: [0, 1000] },
      { key: 'servo.*.rneg', sliderRange: [100, 800] },
      { key: 'servo.*.rpos', sliderRange: [100, 800] },
      { key: 'servo.*.rate', sliderRange: [50, 560] },
      { key: 'servo.*.speed', sliderRange: [0, 500] },
      { key: 'servo.*.flags' },
    ],
  },
  {
    id: 'swashTrims',
    rows: [
      { key: 'swash_roll_trim', sliderRange: [-100, 100] },
      { key: 'swash_pitch_trim', sliderRange: [-100, 100] },
      { key: 'swash_collective_trim', sliderRange: [-100, 100] },
      { key: 'tail_center_trim', sliderRange: [-400, 400] },
    ],
  },
  {
    id: 'swashGeometry',
    isCollapsed: true,
    rows: [
      { key: 'swash_phase', sliderRange: [-200, 200] },
      { key: 'swash_geo_correction', sliderRange: [-125, 125] },
      { key: 'collective_tilt_correction_pos', sliderRange: [-50, 50] },
      { key: 'collective_tilt_correction_neg', sliderRange: [-50, 50] },
    ],
  },
  {
    id: 'mixerRules',
    isCollapsed: true,
    isTable: true,
    rows: [
      { key: 'mixer_rule.*.operation' },
      { key: 'mixer_rule.*.input' },
      { key: 'mixer_rule.*.output' },
      { key: 'mixer_rule.*.offset', sliderRange: [-1000, 1000] },
      { key: 'mixer_rule.*.weight', sliderRange: [-2000, 2000] },
    ],
  },
  {
    id: 'busServos',
    isCollapsed: true,
    isTable: true,
    rows: [
      { key: 'bus_servo_source_type[*]' },
      { key: 'sbus_out_source_type[*]' },
      { key: 'sbus_out_source_index[*]' },
      { key: 'sbus_out_source_range_low[*]' },
      { key: 'sbus_out_source_range_high[*]' },
    ],
  },
] as const satisfies readonly GroupLayout[];

export const TRAVEL_GROUPS = [
  {
    id: 'collectiveTravel',
    rows: [
      { key: 'mixer_input.SC.max', sliderRange: [500, 1500], stepperStep: 8 },
      { key: 'mixer_input.SC.min', sliderRange: [-1500, -500], stepperStep: 8 },
      { key: 'swash_pitch_limit', sliderRange: [0, 2500], stepperStep: 8 },
    ],
  },
  {
    id: 'cyclicTravel',
    rows: [
      { key: 'mixer_input.SR.max', sliderRange: [500, 1500], stepperStep: 8 },
      { key: 'mixer_input.SR.min', sliderRange: [-1500, -500], stepperStep: 8 },
      { key: 'mixer_input.SP.max', sliderRange: [500, 1500], stepperStep: 8 },
      { key: 'mixer_input.SP.min', sliderRange: [-1500, -500], stepperStep: 8 },
      { key: 'swash_ring', sliderRange: [0, 100] },
    ],
  },
  {
    id: 'tailTravel',
    rows: [
      { key: 'mixer_input.SY.max', sliderRange: [0, 2000], stepperStep: 8 },
      { key: 'mixer_input.SY.min', sliderRange: [-2000, 0], stepperStep: 8 },
      { key: 'tail_motor_idle', sliderRange: [0, 150] },
    ],
  },
  {
    id: 'calibration',
    isCollapsed: true,
    rows: [
      { key: 'mixer_input.SC.rate', sliderRange: [-2000, 2000] },
      { key: 'mixer_input.SR.rate', sliderRange: [-2000, 2000] },
      { key: 'mixer_input.SP.rate', sliderRange: [-2000, 2000] },
      { key: 'mixer_input.SY.rate', sliderRange: [-2000, 2000] },
    ],
  },
  {
    id: 'mixerInputs',
    isCollapsed: true,
    isTable: true,
    rows: [
      { key: 'mixer_input.*.rate', sliderRange: [-2000, 2000] },
      { key: 'mixer_input.*.min', sliderRange: [-1500, 0] },
      { key: 'mixer_input.*.max', sliderRange: [0, 1500] },
    ],
  },
] as const satisfies readonly GroupLayout[];

export const MOTOR_GROUPS = [
  {
    id: 'gearing',
    rows: [
      { key: 'main_rotor_gear_ratio[0]' },
      { key: 'main_rotor_gear_ratio[1]' },
      { key: 'tail_rotor_gear_ratio[0]' },
      { key: 'tail_rotor_gear_ratio[1]' },
    ],
  },
  {
    id: 'escSignal',
    rows: [
      { key: 'motor_pwm_protocol' },
      { key: 'motor_pwm_rate', sliderRange: [50, 480], stepperStep: 10 },
      { key: 'min_command', sliderRange: [900, 1100] },
      { key: 'min_throttle', sliderRange: [1000, 1200] },
      { key: 'max_throttle', sliderRange: [1800, 2100] },
      { key: 'use_unsynced_pwm' },
    ],
  },
  {
    id: 'rpmSource',
    rows: [
      { key: 'feature.FREQ_SENSOR' },
      { key: 'dshot_bidir' },
      { key: 'motor_poles[0]' },
      { key: 'motor_poles[1]' },
    ],
  },
  {
    id: 'escTelemetry',
    rows: [{ key: 'feature.ESC_SENSOR' }, { key: 'esc_sensor_protocol' }],
  },
  {
    id: 'escWiring',
    isCollapsed: true,
    rows: [
      { key: 'esc_sensor_halfduplex' },
      { key: 'esc_sensor_pinswap' },
      { key: 'esc_sensor_update_hz', sliderRange: [10, 500] },
    ],
  },
  {
    id: 'escCalibration',
    isCollapsed: true,
    rows: [
      { key: 'esc_sensor_voltage_correction', sliderRange: [-25, 25] },
      { key: 'esc_sensor_current_correction', sliderRange: [-50, 50] },
      { key: 'esc_sensor_consumption_correction', sliderRange: [-50, 50] },
      { key: 'esc_sensor_current_offset', sliderRange: [0, 3000], stepperStep: 50 },
      { key: 'esc_sensor_hw4_voltage_gain' },
      { key: 'esc_sensor_hw4_current_gain' },
      { key: 'esc_sensor_hw4_current_offset' },
    ],
  },
  {
    id: 'rpmSmoothing',
    isCollapsed: true,
    rows: [{ key: 'motor_rpm_lpf[*]', sliderRange: [0, 250] }],
  },
  {
    id: 'extraMotors',
    isCollapsed: true,
    rows: [{ key: 'motor_poles[*]' }],
  },
] as const satisfies readonly GroupLayout[];

export const ORIENTATION_GROUPS = [
  {
    id: 'boardMounting',
    rows: [{ key: 'align_board_yaw' }, { key: 'align_board_roll' }, { key: 'align_board_pitch' }],
  },
  {
    id: 'levelTrim',
    rows: [
      { key: 'acc_trim_roll', sliderRange: [-100, 100] },
      { key: 'acc_trim_pitch', sliderRange: [-100, 100] },
    ],
  },
  {
    id: 'sensorMounting',
    isCollapsed: true,
    rows: [
      { key: 'gyro_1_sensor_align' },
      { key: 'gyro_2_sensor_align' },
      { key: 'align_mag' },
      { key: 'gyro_offset_yaw', sliderRange: [-100, 100] },
    ],
  },
] as const satisfies readonly GroupLayout[];
