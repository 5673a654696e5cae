import { clamp } from 'es-toolkit';
import type { Airframe } from '../../dev/simulator/helicopter/airframe';
import type { Simulator } from '../../dev/simulator/simulator';
import type { Adjustment } from '../../src/domain/wizard/adjustment';
import type { ObservationId } from '../../src/domain/wizard/question';

/** Servo 2 runs backwards, no arm is square, the board faces right and the tail link is reversed. */
export const AIRFRAME: Partial<Airframe> = {
  boardRotation: { roll: 0, pitch: 0, yaw: 90 },
  servos: [
    { direction: 1, centreUs: 1508, throwUs: 500 },
    { direction: -1, centreUs: 1546, throwUs: 500 },
    { direction: 1, centreUs: 1520, throwUs: 500 },
    { direction: 1, centreUs: 766, throwUs: 250 },
  ],
  linkageRatios: { collective: 1.25, roll: 2, pitch: 2, tail: -1.6 },
  cellCount: 6,
};

/** What the builder knows from the kit's manual and from looking at the helicopter. */
export const KIT_ANSWERS: Readonly<Record<string, string>> = {
  name: 'First build',
  bladeLength: '380',
  boardTop: 'up',
  boardArrow: 'right',
  swashLayout: 'CP120',
  rotorDirection: 'CW',
  tailType: 'servoTail',
  swashServoType: 'standard',
  tailServoType: 'narrowBand',
  servoMotion: 'rotary',
  escSignal: 'PWM',
  rpmSource: 'rpmWire',
  poleCount: '10',
  tailPoleCount: '12',
  pinion: '21',
  mainGear: '120',
  tailPulley: '20',
  drivingPulley: '90',
  escProtocol: 'HOBBYWINGV5',
  escPort: '1',
  cellCount: '6',
  capacity: '1800',
  governor: 'controller',
  'headSpeed@0': '2400',
  'headSpeed@1': '2700',
  'headSpeed@2': '3000',
  receiverProtocol: 'CRSF',
  receiverPort: '0',
  bankSwitch: 'threePositions',
  'flyingStyle@1': 'sport',
  'flyingStyle@2': 'threeD',
  usesRescue: 'yes',
};

const SQUARE_TOLERANCE_DEGREES = 0.15;
const DEGREES_PER_STEP = 0.2;

/** Returns what a builder who watches the helicopter answers to the question. */
export function observeMovement(simulator: Simulator, questionId: string): ObservationId {
  const { collective, roll, pitch, tail } = simulator.getBladeAngles();
  const [name, servoNumber] = questionId.split('.');
  switch (name) {
    case 'servoDirection':
      return (simulator.getServoArmAngles()[Number(servoNumber) - 1] ?? 0) > 0 ? 'up' : 'down';
    case 'collectiveDirection':
      return collective > 0 ? 'up' : 'down';
    case 'rollDirection':
    case 'rollGyro':
      return roll > 0 ? 'right' : 'left';
    case 'pitchDirection':
    case 'pitchGyro':
      return pitch > 0 ? 'forward' : 'back';
    case 'swashSticks':
      return Math.min(collective, roll, pitch) > 0 ? 'follows' : 'differs';
    default:
      // The tail's leading edges point right when it turns the nose left.
      return tail > 0 ? 'right' : 'left';
  }
}

/** Returns the steps that bring a servo arm nearer to square: 0, a small step or a large one. */
export function chooseStepCount(
  simulator: Simulator,
  { id, target }: Pick<Adjustment, 'id' | 'target'>,
): number {
  if (id !== 'centre' || target.kind !== 'servo') return 0;
  const degrees = simulator.getServoArmAngles()[target.servoNumber - 1] ?? 0;
  if (Math.abs(degrees) <= SQUARE_TOLERANCE_DEGREES) return 0;
  const stepCount = clamp(Math.round(-degrees / DEGREES_PER_STEP), -5, 5);
  return Math.abs(stepCount) === 5 ? stepCount : Math.sign(stepCount);
}
