import { defineSettings, type SettingSpec } from './settingSpec';

const ALIGNMENTS = [
  'DEFAULT',
  'CW0',
  'CW90',
  'CW180',
  'CW270',
  'CW0FLIP',
  'CW90FLIP',
  'CW180FLIP',
  'CW270FLIP',
  'CUSTOM',
];

const ACCELEROMETERS = [
  'AUTO',
  'NONE',
  'ADXL345',
  'MPU6050',
  'MMA8452',
  'BMA280',
  'LSM303DLHC',
  'MPU6000',
  'MPU6500',
  'MPU9250',
  'ICM20601',
  'ICM20602',
  'ICM20608G',
  'ICM20649',
  'ICM20689',
  'ICM42605',
  'ICM42688P',
  'BMI160',
  'BMI270',
  'LSM6DSO',
  'BMI088',
];

const BAROMETERS = [
  'AUTO',
  'NONE',
  'BMP085',
  'MS5611',
  'BMP280',
  'LPS',
  'QMP6988',
  'BMP388',
  'DPS310',
];

const GPS_PROVIDERS = ['NMEA', 'UBLOX', 'MSP'];

const BOARD_ANGLE = {
  min: -180,
  max: 360,
  unit: '°',
  needsRestart: true,
  revisions: { '12.10': { needsRestart: false } },
};

const HARDWARE_SETTINGS = defineSettings({ needsRestart: true }, [
  { key: 'gyro_1_sensor_align', options: ALIGNMENTS, defaultValue: 'DEFAULT' },
  { key: 'gyro_2_sensor_align', options: ALIGNMENTS, defaultValue: 'DEFAULT' },
  { key: 'align_mag', options: ALIGNMENTS, defaultValue: 'DEFAULT' },
  {
    key: 'acc_hardware',
    options: [...ACCELEROMETERS, 'FAKE'],
    defaultValue: 'AUTO',
    revisions: {
      '12.9': { options: [...ACCELEROMETERS, 'BMI323', 'FAKE'] },
      '12.10': {
        options: [...ACCELEROMETERS, 'BMI323', 'FAKE', 'LSM6DSK320X', 'ICM40608', 'IIM42652'],
      },
    },
  },
  {
    key: 'baro_hardware',
    options: BAROMETERS,
    defaultValue: 'NONE',
    revisions: { '12.9': { options: [...BAROMETERS, 'BMP581'] } },
  },
  {
    key: 'mag_hardware',
    options: [
      'AUTO',
      'NONE',
      'HMC5883',
      'AK8975',
      'AK8963',
      'QMC5883',
      'LIS3MDL',
      'MAG_MPU925X_AK8963',
    ],
    defaultValue: 'NONE',
  },
  { key: 'gyro_to_use', options: ['FIRST', 'SECOND', 'BOTH'], defaultValue: 'FIRST' },
  { key: 'gyro_calib_noise_limit', max: 200, defaultValue: 48 },
  { key: 'gyro_calib_duration', min: 50, max: 3000, scale: 0.01, unit: 's', defaultValue: 125 },
  { key: 'gyro_overflow_detect', options: ['OFF', 'YAW', 'ALL'], defaultValue: 'ALL' },
  { key: 'gyro_offset_yaw', min: -1000, max: 1000, until: '12.8' },
  {
    key: 'gps_provider',
    options: GPS_PROVIDERS,
    defaultValue: 'NMEA',
    revisions: {
      '12.9': { options: [...GPS_PROVIDERS, 'FBUS'] },
      '12.10': { options: [...GPS_PROVIDERS, 'FBUS', 'CRSF'] },
    },
  },
  {
    key: 'gps_sbas_mode',
    options: ['AUTO', 'EGNOS', 'WAAS', 'MSAS', 'GAGAN', 'NONE'],
    defaultValue: 'NONE',
  },
  { key: 'gps_auto_config', type: 'bool', defaultValue: 1 },
  { key: 'gps_auto_baud', type: 'bool' },
  { key: 'gps_set_home_point_once', type: 'bool' },
  { key: 'gps_ublox_use_galileo', type: 'bool' },
]);

export const SENSOR_SETTINGS: SettingSpec[] = [
  { ...BOARD_ANGLE, key: 'align_board_roll' },
  { ...BOARD_ANGLE, key: 'align_board_pitch' },
  { ...BOARD_ANGLE, key: 'align_board_yaw' },
  { key: 'acc_trim_pitch', min: -300, max: 300, scale: 0.1, unit: '°' },
  { key: 'acc_trim_roll', min: -300, max: 300, scale: 0.1, unit: '°' },
  ...HARDWARE_SETTINGS,
];
