import type { SettingTexts } from './settingTexts';

export const recording = {
  blackbox_mode: {
    label: 'When flights are recorded',
    term: 'logging mode',
    help: 'Whenever armed catches every flight. The two modes with a switch save space, but record nothing until a switch is given the black box function.',
  },
  blackbox_device: {
    label: 'Where flights are recorded',
    term: 'logging device',
    help: 'Swashlink can download only from the built-in memory. Logs on an SD card or an external logger can be imported as files.',
  },
  blackbox_rate_denom: {
    label: 'Recording detail',
    term: 'logging rate divider',
    help: 'One control loop in this many is recorded. Finding vibration needs about 1,000 samples a second; a higher number fits more flights and downloads faster.',
    lowEnd: 'Finer',
    highEnd: 'Longer',
  },
  blackbox_rolling_erase: {
    label: 'Record over the oldest flights',
    term: 'rolling erase',
    help: 'When the memory is full, the oldest data makes room. Off, recording stops until you erase it.',
  },
  blackbox_initial_erase_kb: {
    label: 'Space cleared before a flight',
    term: 'initial erase',
    help: 'Erases old data until this much is free when recording starts; 0 is off. It avoids gaps from erasing in flight, but delays the start of the log.',
    lowEnd: 'None',
    highEnd: 'More',
    valueNames: { 0: 'Off' },
  },
  blackbox_grace_period: {
    label: 'Keep recording after disarming',
    term: 'grace period',
    help: 'The log stays open this long after disarming, so it captures an accidental disarm and what followed.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  blackbox_log_gyro_raw: {
    label: 'Record unfiltered vibration',
    term: 'log raw gyro',
    help: 'The gyro before any filter. The vibration chart and filter suggestions need it.',
  },
  blackbox_log_gyro: {
    label: 'Record filtered movement',
    term: 'log gyro',
    help: 'The rotation that the stabiliser acts on. It shows wobbles, and how much vibration gets past the filters.',
  },
  blackbox_log_rpm: {
    label: 'Record rotor speeds',
    term: 'log RPM',
    help: 'Head and tail speed. It is needed for the head speed trace and to tell which part a vibration comes from.',
  },
  blackbox_log_governor: {
    label: 'Record the governor’s work',
    term: 'log governor',
    help: 'The governor’s target and corrections. Switch it on to see why the head speed sags or hunts.',
  },
  blackbox_log_attitude: {
    label: 'Record attitude',
    term: 'log attitude',
    help: 'Bank angle, nose angle and heading, for the attitude trace and for checking a rescue.',
  },
  blackbox_log_command: {
    label: 'Record the sticks',
    term: 'log command',
    help: 'Your stick and throttle positions, which tell your inputs apart from the model’s own movements.',
  },
  blackbox_log_setpoint: {
    label: 'Record the speeds asked for',
    term: 'log setpoint',
    help: 'The rotation that your sticks asked for after rates. Beside the gyro, it shows how closely the model follows.',
  },
  blackbox_log_pid: {
    label: 'Record stabiliser corrections',
    term: 'log PID',
    help: 'Each part of the stabiliser’s output, per axis. It helps fine tuning, but takes a lot of space.',
  },
  blackbox_log_mixer: {
    label: 'Record swash and tail demand',
    term: 'log mixer',
    help: 'The cyclic, collective and tail sent to the mixer. It shows when a control reaches its limit.',
  },
  blackbox_log_servos: {
    label: 'Record servo positions',
    term: 'log servos',
    help: 'The pulse sent to each servo. Use it to look for jitter; switch it off to save space.',
  },
  blackbox_log_motors: {
    label: 'Record throttle',
    term: 'log motors',
    help: 'The throttle sent to each motor, which shows how much power the governor has to spare.',
  },
  blackbox_log_battery: {
    label: 'Record the battery',
    term: 'log battery',
    help: 'Pack voltage and current, for the battery trace and for spotting a weak pack.',
  },
  blackbox_log_vbec: {
    label: 'Record the servo supply',
    term: 'log BEC voltage',
    help: 'The voltage at the servos. Dips under load point to a weak BEC or a binding servo.',
  },
  blackbox_log_vbus: {
    label: 'Record the 5 V supply',
    term: 'log bus voltage',
    help: 'The board’s internal supply. It helps explain a receiver that restarts in flight.',
  },
  blackbox_log_esc: {
    label: 'Record ESC data',
    term: 'log ESC',
    help: 'Everything the main ESC reports. It needs ESC telemetry, and helps trace a power cut.',
  },
  blackbox_log_esc2: {
    label: 'Record tail ESC data',
    term: 'log ESC 2',
    help: 'What a second ESC reports. Leave it off unless a tail motor’s ESC sends telemetry.',
  },
  blackbox_log_bec: {
    label: 'Record the ESC’s BEC data',
    term: 'log BEC',
    help: 'The servo supply’s voltage, current and temperature as the ESC reports them, if it does.',
  },
  blackbox_log_temp: {
    label: 'Record temperatures',
    term: 'log temperature',
    help: 'The temperatures of the controller and the ESC, to check cooling over a whole flight.',
  },
  blackbox_log_rssi: {
    label: 'Record signal strength',
    term: 'log RSSI',
    help: 'The strength of the radio link, to find attitudes in which the aerials are shaded.',
  },
  blackbox_log_acc: {
    label: 'Record G-forces',
    term: 'log accelerometer',
    help: 'Acceleration on three axes. It shows shaking that can upset rescue, and takes a lot of space.',
  },
  blackbox_log_alt: {
    label: 'Record height',
    term: 'log altitude',
    help: 'Height and climb rate, on a board with a barometer. Use it to tune rescue’s height hold.',
  },
  blackbox_log_mag: {
    label: 'Record the compass',
    term: 'log magnetometer',
    help: 'Raw compass readings. Leave it off unless a compass is fitted.',
  },
  blackbox_log_gps: {
    label: 'Record position',
    term: 'log GPS',
    help: 'Position and ground speed from a GPS. Anyone you share the log with can see where you flew.',
  },
  debug_mode: {
    label: 'Extra data for developers',
    term: 'debug mode',
    help: 'Adds eight internal values from one part of the firmware to the log. Leave it off unless someone helping you asks for one.',
  },
  debug_axis: {
    label: 'Axis of the extra data',
    term: 'debug axis',
    help: 'For developer data that covers one axis at a time: 0 is roll, 1 pitch, 2 yaw and 3 collective.',
    valueNames: { 0: 'Roll', 1: 'Pitch', 2: 'Yaw', 3: 'Collective' },
  },
} satisfies SettingTexts;
