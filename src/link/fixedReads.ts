import { MSP } from '../msp/commandIds';
import { createReadRequest } from '../msp/requests';
import { STATUS_REPLY_SIZE } from '../msp/status';

/** The reads that hold no settings, each with its largest reply. */
export const FIXED_READS = {
  apiVersion: createReadRequest(MSP.API_VERSION, 3),
  variant: createReadRequest(MSP.FC_VARIANT, 4),
  firmwareVersion: createReadRequest(MSP.FC_VERSION, 3),
  boardInfo: createReadRequest(MSP.BOARD_INFO, 160),
  name: createReadRequest(MSP.NAME, 16),
  uid: createReadRequest(MSP.UID, 12),
  status: createReadRequest(MSP.STATUS, STATUS_REPLY_SIZE),
  channels: createReadRequest(MSP.RC, 36),
  receiverChannels: createReadRequest(MSP.RX_CHANNELS, 36),
  attitude: createReadRequest(MSP.ATTITUDE, 6),
  imu: createReadRequest(MSP.RAW_IMU, 18),
  battery: createReadRequest(MSP.BATTERY_STATE, 12),
  servoPulses: createReadRequest(MSP.SERVO, 52),
  motorTelemetry: createReadRequest(MSP.MOTOR_TELEMETRY, 65),
  mixerOverrides: createReadRequest(MSP.MIXER_OVERRIDE, 58),
  servoOverrides: createReadRequest(MSP.SERVO_OVERRIDE, 52),
  motorOverrides: createReadRequest(MSP.MOTOR_OVERRIDE, 8),
  flashSummary: createReadRequest(MSP.DATAFLASH_SUMMARY, 13),
} as const;
