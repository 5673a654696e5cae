import { range } from 'es-toolkit';

export const MAX_PWM_SERVO_COUNT = 8;
export const BUS_SERVO_COUNT = 18;

/** From API 12.9, servos 9 to 26 are the channels of an SBUS or FBUS output. */
export const BUS_SERVO_NUMBERS = range(BUS_SERVO_COUNT).map(
  (index) => MAX_PWM_SERVO_COUNT + 1 + index,
);

/** The status field `servoCount` includes the bus servos once a port has a bus output. */
export function hasBusServos(servoCount: number): boolean {
  return servoCount >= BUS_SERVO_COUNT;
}

/** Returns the 1-based numbers of the servos that have a pin. */
export function listPwmServoNumbers(servoCount: number): number[] {
  const pwmServoCount = hasBusServos(servoCount) ? servoCount - BUS_SERVO_COUNT : servoCount;
  return range(1, Math.min(pwmServoCount, MAX_PWM_SERVO_COUNT) + 1);
}
