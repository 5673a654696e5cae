import { BUS_SERVO_NUMBERS } from '../settings/identifiers/servos';
import type { SettingKey } from '../settings/settingValues';

/**
 * Returns what the CLI prints on one line: `servo.1` for `servo.1.mid`, `error_limit` for
 * `error_limit[2]`, `map` for `map.A`, and otherwise the key.
 */
export function getRowId(key: SettingKey): string {
  if (key.startsWith('feature.')) return key;
  return key.replace(/(\.\w+|\[\d+\])$/, '');
}

export function isBusServoKey(key: SettingKey): boolean {
  return key.startsWith('servo.') && BUS_SERVO_NUMBERS.includes(Number(key.split('.')[1]));
}
