import type { Airframe } from '../../dev/simulator/helicopter/airframe';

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

/** The answers to the wizard's fields that describe `AIRFRAME`, by answer id. */
export const ANSWERS: Readonly<Record<string, string>> = {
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
