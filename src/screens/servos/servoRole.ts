import type { ApiVersion } from '../../domain/apiVersion';
import { hasTailServo } from '../../domain/bench/holdTarget';
import { TAIL_SERVO_NUMBER } from '../../domain/bench/servoTypes';
import { getSettingDef } from '../../domain/settings/catalog';
import type { SettingValues } from '../../domain/settings/settingValues';
import { getOptionName } from '../../domain/settings/valueConversion';
import type { servos } from '../../i18n/en/servos';
import { isBusServo } from './servoNumbers';

type ServoRole = keyof typeof servos.roles;

const THREE_POINT_ROLES: readonly ServoRole[] = ['centreline', 'left', 'right'];

/** By `swash_type`: the roles of servo 1 and up. */
const SWASH_ROLES: Partial<Record<string, readonly ServoRole[]>> = {
  PASSTHROUGH: ['elevator', 'roll', 'collective'],
  CP120: THREE_POINT_ROLES,
  CP135: THREE_POINT_ROLES,
  CP140: THREE_POINT_ROLES,
  FP90L: ['elevator', 'roll'],
  FP90V: ['left', 'right'],
};

export function getServoRole(
  values: SettingValues,
  apiVersion: ApiVersion,
  servoNumber: number,
): ServoRole {
  if (isBusServo(servoNumber)) return 'bus';
  const swashType = getOptionName(getSettingDef(apiVersion, 'swash_type'), values.swash_type ?? '');
  const swashRoles = SWASH_ROLES[swashType ?? ''];
  if (swashRoles && servoNumber === TAIL_SERVO_NUMBER && hasTailServo(values)) return 'tail';
  return swashRoles?.[servoNumber - 1] ?? 'spare';
}
