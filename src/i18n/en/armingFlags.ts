import type { ArmingDisableFlag } from '../../domain/settings/identifiers/armingDisableFlags';

export const armingFlags = {
  none: {
    title: 'Nothing is blocking arming',
    remedy: 'The model arms as soon as you move the arm switch. Keep clear of the blades.',
  },
  NO_GYRO: {
    title: 'No gyro found',
    remedy: 'Cycle the power. If this stays, the board is damaged or has another board’s firmware.',
  },
  FAILSAFE: {
    title: 'Failsafe is active',
    remedy: 'Switch the transmitter on and wait a few seconds for a steady signal.',
  },
  RX_FAILSAFE: {
    title: 'No signal from the transmitter',
    remedy:
      'Switch the transmitter on and select this model. If it is on, check the binding and the receiver’s type and port.',
  },
  BAD_RX_RECOVERY: {
    title: 'The signal came back with the arm switch on',
    remedy: 'Move the arm switch off, then on again.',
  },
  BOXFAILSAFE: {
    title: 'The failsafe test switch is on',
    remedy: 'Move that switch off, or remove it in Switches.',
  },
  GOVERNOR: {
    title: 'The governor cannot run as it is set up',
    remedy:
      'It needs an rpm sensor or bidirectional DShot, and a magnet count. Otherwise let the ESC hold the head speed.',
  },
  RPM_SIGNAL: {
    title: 'No fast rpm signal',
    remedy:
      'Connect the ESC’s rpm wire and turn its sensor on, or use bidirectional DShot. ESC telemetry alone is too slow.',
  },
  THROTTLE: {
    title: 'The throttle is not off',
    remedy: 'Switch throttle hold on. If it is on, lower the hold value on the transmitter.',
  },
  ANGLE: {
    title: 'The model is not upright',
    remedy:
      'Stand it on its skids. If it is already, check the board’s mounting and calibrate level.',
  },
  BOOT_GRACE_TIME: {
    title: 'The flight controller has just started',
    remedy: 'Wait a few seconds.',
  },
  NOPREARM: {
    title: 'The pre-arm switch is off',
    remedy: 'Hold the pre-arm switch on while you move the arm switch.',
  },
  LOAD: {
    title: 'The processor is overloaded',
    remedy: 'Lower the control loop rate or the logging rate, or turn off features you do not use.',
  },
  CALIBRATING: {
    title: 'A sensor is calibrating',
    remedy: 'Keep the model still and out of the wind for a few seconds.',
  },
  CLI: {
    title: 'The command line is open',
    remedy: 'Close the program that opened it, then cycle the power.',
  },
  CMS_MENU: {
    title: 'The setup menu is open on the transmitter',
    remedy: 'Leave the menu.',
  },
  BST: {
    title: 'The receiver signal is still settling',
    remedy: 'Wait a moment. This is normal just after a save.',
  },
  MSP: {
    title: 'A setup tool is blocking arming',
    remedy:
      'Swashlink does this briefly while it reads other banks. If it stays, disconnect other tools and cycle the power.',
  },
  PARALYZE: {
    title: 'Locked until power-off',
    remedy: 'The paralyze switch was used. Move it off and cycle the power.',
  },
  GPS: {
    title: 'No GPS position yet',
    remedy: 'Wait in the open for satellites, or remove GPS return in Switches.',
  },
  RESC: {
    title: 'The rescue switch is on',
    remedy: 'Move it off. If it is off, its range covers the wrong position.',
  },
  RPMFILTER: {
    title: 'The RPM filter cannot run as it is set up',
    remedy: 'Give it an rpm signal and correct notches, or turn it off.',
  },
  REBOOT_REQUIRED: {
    title: 'A change needs a restart',
    remedy: 'Cycle the power.',
  },
  DSHOT_BITBANG: {
    title: 'The DShot output did not start',
    remedy: 'Cycle the power. If this stays, choose another ESC signal type.',
  },
  ACC_CALIBRATION: {
    title: 'Level has not been calibrated',
    remedy: 'Calibrate it once in Orientation. Arming needs this even without rescue.',
  },
  MOTOR_PROTOCOL: {
    title: 'No ESC signal type is chosen',
    remedy: 'Choose one in Motor & gearing: PWM for most ESCs, DShot for small ones.',
  },
  OVERRIDE: {
    title: 'A servo or the swashplate is being held',
    remedy: 'Release the bench hold, or cycle the power.',
  },
  ARM_SWITCH: {
    title: 'The arm switch was on too early',
    remedy: 'Move it off, clear anything else in this list, then move it on again.',
  },
} as const satisfies Record<ArmingDisableFlag | 'none', { title: string; remedy: string }>;
