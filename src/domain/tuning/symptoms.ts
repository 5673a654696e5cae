import type { CompleteAnswers, QuestionId } from './questions';
import { lowerSetting, ONE_THIRD, raiseSetting, TEN_PERCENT, type Remedy } from './remedy';

export const SYMPTOM_GROUPS = ['feel', 'flips', 'tail', 'power', 'rescue'] as const;

export interface Symptom {
  readonly group: (typeof SYMPTOM_GROUPS)[number];
  readonly questionIds: readonly QuestionId[];
  /** Reads only the answers to `questionIds`. The rotor's direction is as seen from above. */
  selectRemedy(answers: CompleteAnswers, isRotorClockwise: boolean): Remedy;
}

const FIVE = { amount: 5 };
const TEN = { amount: 10 };
const RELAX_CUTOFF_KEYS = { roll: 'iterm_relax_cutoff[0]', pitch: 'iterm_relax_cutoff[1]' };
const STOP_GAIN_KEYS = { clockwise: 'yaw_cw_stop_gain', anticlockwise: 'yaw_ccw_stop_gain' };
const LEVEL_TRIM_STEPS = {
  left: raiseSetting('acc_trim_roll', FIVE, 'shiftLevel'),
  right: lowerSetting('acc_trim_roll', FIVE, 'shiftLevel'),
  backwards: raiseSetting('acc_trim_pitch', FIVE, 'shiftLevel'),
  forwards: lowerSetting('acc_trim_pitch', FIVE, 'shiftLevel'),
};

export const SYMPTOMS = {
  vague: {
    group: 'feel',
    questionIds: ['axis'],
    selectRemedy: ({ axis }) => ({
      steps: [raiseSetting(`${axis}_p_gain`, TEN_PERCENT, 'moreFirmness')],
    }),
  },
  fastShake: {
    group: 'feel',
    questionIds: ['cyclicAxis'],
    selectRemedy: ({ cyclicAxis }) => ({
      steps: [
        lowerSetting(`${cyclicAxis}_p_gain`, TEN_PERCENT, 'lessFirmness'),
        lowerSetting(`${cyclicAxis}_d_gain`, TEN_PERCENT, 'lessDampingForShake'),
      ],
    }),
  },
  slowRocking: {
    group: 'feel',
    questionIds: ['cyclicAxis'],
    selectRemedy: ({ cyclicAxis }) => ({
      steps: [lowerSetting(`${cyclicAxis}_i_gain`, ONE_THIRD, 'lessHold')],
    }),
  },
  attitudeDrifts: {
    group: 'feel',
    questionIds: ['axis'],
    selectRemedy: ({ axis }) => ({
      steps: [raiseSetting(`${axis}_i_gain`, TEN_PERCENT, 'moreHold')],
    }),
  },
  hotServos: {
    group: 'feel',
    questionIds: ['axis'],
    selectRemedy: ({ axis }) => ({
      steps: [lowerSetting(`${axis}_d_gain`, { fraction: 0.2 }, 'lessDampingForHeat')],
    }),
  },
  flipCarriesOn: {
    group: 'flips',
    questionIds: ['cyclicAxis'],
    selectRemedy: ({ cyclicAxis }) => ({
      steps: [raiseSetting(`${cyclicAxis}_f_gain`, FIVE, 'moreFeedforward')],
    }),
  },
  flipBouncesBack: {
    group: 'flips',
    questionIds: ['cyclicAxis'],
    selectRemedy: ({ cyclicAxis }) => ({
      steps: [
        lowerSetting(`${cyclicAxis}_f_gain`, FIVE, 'lessFeedforward'),
        lowerSetting(RELAX_CUTOFF_KEYS[cyclicAxis], { amount: 2 }, 'moreWindUpRelief'),
      ],
    }),
  },
  lacksBite: {
    group: 'flips',
    questionIds: ['axis'],
    selectRemedy: ({ axis }) => ({ steps: [raiseSetting(`${axis}_b_gain`, FIVE, 'moreBoost')] }),
  },
  noseWandersAtSpeed: {
    group: 'flips',
    questionIds: ['noseMotion'],
    selectRemedy: ({ noseMotion }) => {
      const step =
        noseMotion === 'bobs'
          ? lowerSetting('pitch_o_gain', FIVE, 'lessHoldAtSpeed')
          : raiseSetting('pitch_o_gain', FIVE, 'moreHoldAtSpeed');
      return { steps: [{ ...step, keys: [...step.keys, 'roll_o_gain'] }] };
    },
  },
  noseRisesInClimb: {
    group: 'flips',
    questionIds: [],
    selectRemedy: () => ({
      steps: [raiseSetting('pitch_collective_ff_gain', TEN, 'moreClimbCompensation')],
    }),
  },
  elevatorRolls: {
    group: 'flips',
    questionIds: [],
    selectRemedy: () => ({
      steps: [raiseSetting('cyclic_cross_coupling_gain', TEN, 'moreCrossCoupling')],
    }),
  },
  tailWags: {
    group: 'tail',
    questionIds: ['oscillationSpeed'],
    selectRemedy: ({ oscillationSpeed }) => ({
      steps: [
        oscillationSpeed === 'fast'
          ? lowerSetting('yaw_p_gain', TEN_PERCENT, 'lessFirmness')
          : lowerSetting('yaw_i_gain', ONE_THIRD, 'lessHold'),
      ],
    }),
  },
  pirouetteStopsBadly: {
    group: 'tail',
    questionIds: ['pirouetteDirection', 'stopFault'],
    selectRemedy: ({ pirouetteDirection, stopFault }) => ({
      steps: [
        stopFault === 'rebounds'
          ? lowerSetting(STOP_GAIN_KEYS[pirouetteDirection], TEN, 'lessBraking')
          : raiseSetting(STOP_GAIN_KEYS[pirouetteDirection], TEN, 'moreBraking'),
      ],
    }),
  },
  tailKicksInClimb: {
    group: 'tail',
    questionIds: ['noseSwing'],
    selectRemedy: ({ noseSwing }, isRotorClockwise) => {
      // Torque turns the body against the rotor: to the left under a clockwise one.
      const isTorqueWinning = (noseSwing === 'left') === isRotorClockwise;
      return {
        steps: [
          isTorqueWinning
            ? raiseSetting('yaw_collective_ff_gain', FIVE, 'moreTailHelp')
            : lowerSetting('yaw_collective_ff_gain', FIVE, 'lessTailHelp'),
        ],
      };
    },
  },
  tailLetsGo: {
    group: 'tail',
    questionIds: [],
    selectRemedy: () => ({
      requirements: ['tailMotor', 'governor'],
      steps: [raiseSetting('gov_tta_gain', TEN, 'moreTorqueAssist')],
    }),
  },
  headSpeedSags: {
    group: 'power',
    questionIds: ['headSpeedChange'],
    selectRemedy: ({ headSpeedChange }) => ({
      requirements: ['governor'],
      steps: [
        headSpeedChange === 'sags'
          ? raiseSetting('gov_collective_ff_weight', TEN, 'morePowerAhead')
          : lowerSetting('gov_collective_ff_weight', TEN, 'lessPowerAhead'),
      ],
    }),
  },
  headSpeedHunts: {
    group: 'power',
    questionIds: ['oscillationSpeed'],
    selectRemedy: ({ oscillationSpeed }) => {
      const key = oscillationSpeed === 'fast' ? 'gov_p_gain' : 'gov_i_gain';
      return {
        requirements: ['governor'],
        steps: [lowerSetting(key, ONE_THIRD, 'lessGovernorCorrection')],
      };
    },
  },
  noThrottleReserve: {
    group: 'power',
    questionIds: [],
    selectRemedy: () => ({
      requirements: ['governor'],
      steps: [lowerSetting('gov_headspeed', { fraction: 0.05 }, 'lessHeadSpeed')],
    }),
  },
  rescueSinks: {
    group: 'rescue',
    questionIds: [],
    selectRemedy: () => ({
      requirements: ['rescue'],
      steps: [raiseSetting('rescue_hover_collective', { amount: 25 }, 'moreRescueLift')],
    }),
  },
  rescueDrifts: {
    group: 'rescue',
    questionIds: ['driftDirection'],
    selectRemedy: ({ driftDirection }) => ({
      requirements: ['rescue'],
      steps: [LEVEL_TRIM_STEPS[driftDirection]],
    }),
  },
} as const satisfies Record<string, Symptom>;

export type SymptomId = keyof typeof SYMPTOMS;

export const SYMPTOM_IDS = Object.keys(SYMPTOMS) as SymptomId[];
