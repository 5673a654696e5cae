import type { SettingTexts } from './settingTexts';

export const orientation = {
  align_board_yaw: {
    label: 'Way the board’s arrow points',
    term: 'board alignment yaw',
    help: '0° is forwards, 90° right, 180° backwards and 270° left. A wrong value makes the stabiliser tip the model over at lift-off, so check that the drawing follows every movement.',
  },
  align_board_roll: {
    label: 'Board turned on its side',
    term: 'board alignment roll',
    help: '0° is top face up and 180° is upside down; 90° and 270° are for the side of the frame. Calibrate level again after a change.',
  },
  align_board_pitch: {
    label: 'Board tipped nose up or down',
    term: 'board alignment pitch',
    help: 'Use it for a board that stands on end or sits on a sloping tray. Check the drawing against the model, then calibrate level again.',
  },
  acc_trim_roll: {
    label: 'Sideways drift when levelled',
    term: 'accelerometer roll trim',
    help: 'Shifts what rescue and self-levelling take as level. Raise it if the model drifts left; a helicopter hovers with a slight lean against its tail thrust.',
    lowEnd: 'Left',
    highEnd: 'Right',
  },
  acc_trim_pitch: {
    label: 'Fore and aft drift when levelled',
    term: 'accelerometer pitch trim',
    help: 'Shifts what rescue and self-levelling take as level. Raise it if the model drifts backwards. It has no effect on normal flight.',
    lowEnd: 'Back',
    highEnd: 'Forward',
  },
  gyro_1_sensor_align: {
    label: 'How the gyro sits on the board',
    term: 'gyro 1 alignment',
    help: 'The board’s maker sets this. For the way you mounted the board, use the board alignment instead: a wrong value here reverses the stabiliser.',
  },
  gyro_2_sensor_align: {
    label: 'How the second gyro sits',
    term: 'gyro 2 alignment',
    help: 'The position of a second or external gyro. If both gyros are in use, they must agree on every axis.',
  },
  align_mag: {
    label: 'How the compass sits',
    term: 'magnetometer alignment',
    help: 'The position of a compass relative to the board. Change it if the heading does not follow the model as you turn it.',
  },
  gyro_offset_yaw: {
    label: 'Correct a steady heading drift',
    term: 'gyro yaw offset',
    help: 'Adds a fixed correction to the yaw gyro after its calibration, in hundredths of a degree per second. Leave it at 0 unless the heading creeps the same way on every flight.',
    lowEnd: 'One way',
    highEnd: 'Other way',
  },
} satisfies SettingTexts;
