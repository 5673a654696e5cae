import type { ApiVersion } from '../../apiVersion';
import { filterByVersion, type VersionRange } from '../../versionRange';

const ARMING_DISABLE_FLAGS = [
  { bit: 0, name: 'NO_GYRO' },
  { bit: 1, name: 'FAILSAFE' },
  { bit: 2, name: 'RX_FAILSAFE' },
  { bit: 3, name: 'BAD_RX_RECOVERY' },
  { bit: 4, name: 'BOXFAILSAFE' },
  { bit: 5, name: 'GOVERNOR' },
  { bit: 6, name: 'RPM_SIGNAL' },
  { bit: 7, name: 'THROTTLE' },
  { bit: 8, name: 'ANGLE' },
  { bit: 9, name: 'BOOT_GRACE_TIME' },
  { bit: 10, name: 'NOPREARM' },
  { bit: 11, name: 'LOAD' },
  { bit: 12, name: 'CALIBRATING' },
  { bit: 13, name: 'CLI' },
  { bit: 14, name: 'CMS_MENU' },
  { bit: 15, name: 'BST' },
  { bit: 16, name: 'MSP' },
  { bit: 17, name: 'PARALYZE' },
  { bit: 18, name: 'GPS' },
  { bit: 19, name: 'RESC' },
  { bit: 20, name: 'RPMFILTER' },
  { bit: 21, name: 'REBOOT_REQUIRED' },
  { bit: 22, name: 'DSHOT_BITBANG' },
  { bit: 23, name: 'ACC_CALIBRATION' },
  { bit: 24, name: 'MOTOR_PROTOCOL' },
  { bit: 25, name: 'ARM_SWITCH', until: '12.8' },
  { bit: 25, name: 'OVERRIDE', since: '12.9' },
  { bit: 26, name: 'ARM_SWITCH', since: '12.9' },
] as const;

export type ArmingDisableFlag = (typeof ARMING_DISABLE_FLAGS)[number]['name'];

type FlagEntry = VersionRange & { readonly bit: number; readonly name: ArmingDisableFlag };

/** Returns the names of the set bits in the status field `armingDisableFlags`. */
export function listArmingDisableFlags(mask: number, apiVersion: ApiVersion): ArmingDisableFlag[] {
  return filterByVersion<FlagEntry>(ARMING_DISABLE_FLAGS, apiVersion)
    .filter(({ bit }) => ((mask >>> bit) & 1) === 1)
    .map(({ name }) => name);
}

/** The failsafe test switch sets `RX_FAILSAFE` too, although the transmitter is heard. */
export function hasRadioSignal(flags: readonly ArmingDisableFlag[]): boolean {
  return !flags.includes('RX_FAILSAFE') || flags.includes('BOXFAILSAFE');
}
