import { SERVO_FULL_SCALE_DEGREES, type HoldTarget } from '../domain/bench/holdTarget';
import type { FcLink } from '../link/fcLink';

const SERVO_FULL_SCALE_POSITION = 1000;

/** Makes exactly one hold call. */
export function sendHold(link: FcLink, target: HoldTarget): Promise<void> {
  switch (target.kind) {
    case 'swash':
      return target.rollDegrees === 0 && target.pitchDegrees === 0
        ? link.hold(target.collectiveDegrees)
        : link.overrides.holdSwash(target);
    case 'tail':
      return link.overrides.holdTail(target.degrees);
    case 'servo': {
      const position = (target.degrees / SERVO_FULL_SCALE_DEGREES) * SERVO_FULL_SCALE_POSITION;
      return link.overrides.holdServo(target.servoNumber, position);
    }
  }
}
