import { MAX_PWM_SERVO_COUNT } from '../../domain/settings/identifiers/servos';
import { parseTableKey } from '../../domain/settings/pages/keyPattern';
import type { SettingKey } from '../../domain/settings/settingValues';

/** Undefined for a key that is not a servo's. */
export function getServoNumber(key: SettingKey | undefined): number | undefined {
  return key?.startsWith('servo.') ? Number(parseTableKey(key)?.rowId) : undefined;
}

export function isBusServo(servoNumber: number | undefined): boolean {
  return servoNumber !== undefined && servoNumber > MAX_PWM_SERVO_COUNT;
}
