import type { SettingTexts } from './settingTexts';

export const system = {
  name: {
    label: 'Helicopter’s name',
    term: 'craft name',
    alias: 'model name',
    help: 'Stored on the controller, up to 16 plain characters. It identifies the model here, in its logs and on the radio.',
  },
  model_id: {
    label: 'Number the radio knows it by',
    term: 'model ID',
    help: 'Sent by telemetry, so that one model memory in the radio can tell several helicopters apart. Give each its own number.',
  },
  model_set_name: {
    label: 'Show its name on the radio',
    term: 'set model name',
    help: 'Asks the Rotorflight script on the radio to rename the model memory after this helicopter when it connects.',
  },
  model_tell_capacity: {
    label: 'Announce the charge left',
    term: 'tell capacity',
    help: 'Asks the Rotorflight script on the radio to speak the battery capacity that remains.',
  },
  model_param1_type: {
    label: 'First thing set on the radio',
    term: 'model parameter 1 type',
    help: 'A timer or global variable that the radio’s Rotorflight script sets when this helicopter connects, such as its flight timer.',
  },
  model_param1_value: {
    label: 'First value for the radio',
    term: 'model parameter 1 value',
    help: 'The number put into the first timer or variable. For a timer it is in seconds.',
  },
  model_param2_type: {
    label: 'Second thing set on the radio',
    term: 'model parameter 2 type',
    help: 'Another timer or global variable for the radio’s script to set, such as one your alarms use for the cell count.',
  },
  model_param2_value: {
    label: 'Second value for the radio',
    term: 'model parameter 2 value',
    help: 'The number put into the second timer or variable. It is ignored while nothing is chosen.',
  },
  model_param3_type: {
    label: 'Third thing set on the radio',
    term: 'model parameter 3 type',
    help: 'One more timer or global variable for the radio’s script to set. The controller only stores it.',
  },
  model_param3_value: {
    label: 'Third value for the radio',
    term: 'model parameter 3 value',
    help: 'The number put into the third timer or variable. It has no effect on how the model flies.',
  },
  gyro_to_use: {
    label: 'Which gyro flies the model',
    term: 'gyro to use',
    help: 'For a board with two gyros. Using both needs two chips of the same type, aligned alike. Otherwise keep the first.',
  },
  acc_hardware: {
    label: 'Level sensor',
    term: 'accelerometer hardware',
    help: 'Rescue and self-levelling need the accelerometer. Leave it on automatic; switching it off disables them.',
  },
  baro_hardware: {
    label: 'Height sensor',
    term: 'barometer hardware',
    help: 'The barometer gives height for telemetry, logs and rescue’s height hold. Choose automatic if the board has one.',
  },
  mag_hardware: {
    label: 'Compass',
    term: 'magnetometer hardware',
    help: 'A compass only improves the heading shown in telemetry; the tail does not use it. Leave it off if none is fitted.',
  },
  gyro_calib_duration: {
    label: 'Stillness needed at power-up',
    term: 'gyro calibration duration',
    help: 'How long the gyro measures its zero after you plug in. Raise it if the model drifts differently from one flight to the next.',
    lowEnd: 'Shorter',
    highEnd: 'Longer',
  },
  gyro_calib_noise_limit: {
    label: 'Movement allowed at power-up',
    term: 'gyro calibration noise limit',
    help: 'More movement than this restarts the gyro’s calibration. Raise it if wind keeps the model from getting ready; too tolerant leaves a drift.',
    lowEnd: 'Strict',
    highEnd: 'Tolerant',
  },
  gyro_overflow_detect: {
    label: 'Guard against gyro overload',
    term: 'gyro overflow detect',
    help: 'Catches the false readings that some gyro chips give when spun beyond their range. Leave it on all axes.',
  },
  pid_process_denom: {
    label: 'Control loop slowdown',
    term: 'PID loop divider',
    help: 'The stabiliser runs once in this many gyro samples; 1,000 to 2,000 times a second is plenty. Raise it if the processor is overloaded. The recording rate and filter limits change with it.',
  },
  feature_GPS: {
    label: 'Use a GPS',
    term: 'GPS feature',
    help: 'Reads position and speed for telemetry and logs. Give a port to the GPS first, or the controller switches this off again.',
  },
  gps_provider: {
    label: 'GPS signal type',
    term: 'GPS protocol',
    help: 'Most modules use u-blox, and NMEA works with nearly any. Choose a bus type for a GPS that is one of your telemetry sensors.',
  },
  gps_sbas_mode: {
    label: 'GPS correction service',
    term: 'SBAS mode',
    help: 'Uses your region’s correction satellites for a slightly better position, on a u-blox module.',
  },
  gps_auto_config: {
    label: 'Set up the GPS automatically',
    term: 'GPS auto config',
    help: 'Sends a u-blox module the settings the controller needs at power-up. Switch it off only to keep your own.',
  },
  gps_auto_baud: {
    label: 'Find the GPS speed',
    term: 'GPS auto baud',
    help: 'Tries the common port speeds until the module answers. Use it if you do not know the module’s speed.',
  },
  gps_ublox_use_galileo: {
    label: 'Use Galileo satellites',
    term: 'u-blox Galileo',
    help: 'Adds the European satellites on a u-blox module that supports them, for a quicker and steadier fix.',
  },
  gps_set_home_point_once: {
    label: 'Keep the first home position',
    term: 'set home point once',
    help: 'Home is set at the first arming after power-up, instead of at every arming.',
  },
  feature_LED_STRIP: {
    label: 'Drive a light strip',
    term: 'LED strip',
    help: 'Runs addressable lights from the board’s LED output. Their colours and patterns are set in the command line.',
  },
  feature_RANGEFINDER: {
    label: 'Use a ground distance sensor',
    term: 'rangefinder',
    help: 'Reads a sonar or lidar on firmware built with it. Helicopter boards normally leave it off.',
  },
  feature_OSD: {
    label: 'Show readings on video',
    term: 'OSD',
    help: 'Overlays readings on a camera picture, on hardware and firmware that support it. Leave it off without a camera.',
  },
  feature_DASHBOARD: {
    label: 'Use a small status screen',
    term: 'dashboard',
    help: 'Drives a small OLED screen wired to the controller, on firmware built with it. Leave it off if none is fitted.',
  },
  feature_CMS: {
    label: 'Setup menu on a display',
    term: 'CMS',
    help: 'Offers a stick-driven setup menu on a display that supports it. The model will not arm while that menu is open.',
  },
  beeper_dshot_beacon_tone: {
    label: 'Pitch of the lost-model beep',
    term: 'DShot beacon tone',
    help: 'Chooses which of five tones a DShot ESC plays through the motor to help you find the model.',
  },
} satisfies SettingTexts;
