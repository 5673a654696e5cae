import type { SymptomId } from '../../domain/tuning/symptoms';

interface SymptomText {
  readonly title: string;
  readonly description: string;
  /** What to rule out on the helicopter before any setting changes. */
  readonly mechanics: string;
}

export const symptoms = {
  vague: {
    title: 'Feels vague',
    description: 'Gusts push it about, and it is slow to settle',
    mechanics:
      'Worn ball links and soft head dampers feel the same. Rock each blade grip by hand and feel for play.',
  },
  fastShake: {
    title: 'Shakes after a sharp input',
    description: 'A fast wobble, five to eight times a second',
    mechanics:
      'Check that the flight controller is firmly mounted, the head dampers are sound and the blade bolts are equally tight.',
  },
  slowRocking: {
    title: 'Rocks slowly',
    description: 'A lazy sway, about once a second',
    mechanics:
      'A sticky swashplate or tight links make the controller overcorrect. With the links off the servos, the head must move freely.',
  },
  attitudeDrifts: {
    title: 'Drifts off its attitude',
    description: 'It does not stay where you put it',
    mechanics:
      'Check that the transmitter’s trims are at zero, the swashplate is level and the helicopter balances on the main shaft.',
  },
  hotServos: {
    title: 'Servos buzz or run hot',
    description: 'Warm or noisy after a flight',
    mechanics:
      'A linkage at its stop, a wrong servo rate or strong vibration heats a servo. Check the travel extents, then the vibration in Black box.',
  },
  flipCarriesOn: {
    title: 'Flip carries on',
    description: 'It keeps turning after the stick centres',
    mechanics:
      'Check the cyclic calibration with a pitch gauge. With too little throw, the controller falls behind the stick.',
  },
  flipBouncesBack: {
    title: 'Flip bounces back',
    description: 'It stops, then springs back or overshoots',
    mechanics:
      'Check the cyclic calibration with a pitch gauge, and the head for play. Too much throw looks like too much gain.',
  },
  lacksBite: {
    title: 'Starts and stops lack bite',
    description: 'Soft or late at the start and end of a move',
    mechanics:
      'Slow or underpowered servos feel the same. Check that the receiver voltage holds under load and that nothing binds.',
  },
  noseWandersAtSpeed: {
    title: 'Nose wanders at speed',
    description: 'It rises or dives in fast flight, or bobs in tic-tocs',
    mechanics:
      'Check the centre of gravity: the helicopter should hang level from its blade grips.',
  },
  noseRisesInClimb: {
    title: 'Nose rises in a hard climb',
    description: 'Full collective pitches it up',
    mechanics:
      'Check that the swashplate stays level from full negative to full positive, and that the helicopter is not tail-heavy.',
  },
  elevatorRolls: {
    title: 'Elevator also rolls it',
    description: 'Flips corkscrew to one side',
    mechanics:
      'Check that the anti-rotation guide holds the swashplate straight and that the flight controller sits square to the frame.',
  },
  tailWags: {
    title: 'Tail wags',
    description: 'It swings from side to side by itself',
    mechanics:
      'A sticky tail slider or a worn link is the usual cause. With the link off the servo, the tail must slide with a fingertip. A wag that gain does not change is mechanical.',
  },
  pirouetteStopsBadly: {
    title: 'Pirouette stops badly',
    description: 'It rebounds or overruns in one direction',
    mechanics:
      'Check that the tail reaches full travel both ways without binding, and that the belt or drive does not slip.',
  },
  tailKicksInClimb: {
    title: 'Tail kicks in a climb',
    description: 'The nose swings when you punch the collective',
    mechanics:
      'A sagging head speed takes the tail’s power away. Fix that first, and check the belt or drive for slip.',
  },
  tailLetsGo: {
    title: 'Tail lets go flying backwards',
    description: 'A motor-driven tail blows out',
    mechanics:
      'Check the tail propeller for damage, and that the tail motor keeps turning at its lowest speed.',
  },
  headSpeedSags: {
    title: 'Head speed sags',
    description: 'It drops, or jumps, in pitch pumps',
    mechanics:
      'No setting helps once the throttle is at 100%. Look at the throttle and the battery in Traces, and check the gear mesh.',
  },
  headSpeedHunts: {
    title: 'Head speed hunts',
    description: 'It rises and falls in a steady hover',
    mechanics:
      'Check that the ESC’s own governor is off and that the RPM signal is steady. Two governors fight each other.',
  },
  noThrottleReserve: {
    title: 'Throttle near 100% in a hover',
    description: 'No power is left for climbs',
    mechanics:
      'A tired battery or too small a pinion leaves no reserve. Check the voltage under load in Traces.',
  },
  rescueSinks: {
    title: 'Rescue sinks',
    description: 'It levels, then loses height',
    mechanics: 'Check with a pitch gauge that the blades are at 0° with the collective centred.',
  },
  rescueDrifts: {
    title: 'Rescue drifts',
    description: 'It levels, then slides away in calm air',
    mechanics:
      'Calibrate level again with the main shaft vertical. Strong vibration also tilts the controller’s idea of level.',
  },
} as const satisfies Record<SymptomId, SymptomText>;
