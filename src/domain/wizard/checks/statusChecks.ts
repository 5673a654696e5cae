import {
  listArmingDisableFlags,
  type ArmingDisableFlag,
} from '../../settings/identifiers/armingDisableFlags';
import { isVersion23, type WizardContext } from '../wizardContext';
import { createGestureStage, passWhen } from './liveCheck';
import type { LiveCheck, LiveSample, Stage } from './liveCheck';

const MAX_LEVEL_ERROR_DEGREES = 1;
const BANK_GESTURES = ['bank1', 'bank2', 'bank3'] as const;

function hasFlag(context: WizardContext, sample: LiveSample, ...flags: ArmingDisableFlag[]) {
  const setFlags = listArmingDisableFlags(sample.status.armingDisableFlags, context.apiVersion);
  return flags.some((flag) => setFlags.includes(flag));
}

export function createLevelCheck(context: WizardContext): LiveCheck {
  const isLevel = ({ attitudeDegrees: { roll, pitch } }: LiveSample) =>
    Math.max(Math.abs(roll), Math.abs(pitch)) <= MAX_LEVEL_ERROR_DEGREES;
  return {
    stages: [
      {
        id: 'calibrated',
        evaluate: ({ sample }) =>
          passWhen(!hasFlag(context, sample, 'ACC_CALIBRATION', 'CALIBRATING')),
      },
      { id: 'level', evaluate: ({ sample }) => passWhen(isLevel(sample)) },
    ],
  };
}

export function createMotorCheck(context: WizardContext): LiveCheck {
  return {
    stages: [
      {
        id: 'escReady',
        evaluate: ({ sample }) =>
          hasFlag(context, sample, 'MOTOR_PROTOCOL') ? { failureId: 'escProtocol' } : 'passed',
      },
      {
        id: 'rpmReady',
        evaluate: ({ sample }) =>
          hasFlag(context, sample, 'GOVERNOR', 'RPM_SIGNAL', 'RPMFILTER')
            ? { failureId: 'rpmSource' }
            : 'passed',
      },
    ],
  };
}

/** A receiver sends idle channels until it first hears a transmitter, so the flag is not enough. */
function createTransmitterOnStage(context: WizardContext): Stage {
  return createGestureStage('transmitterOn', ({ sample }) =>
    passWhen(!sample.isTransmitterOff && !hasFlag(context, sample, 'RX_FAILSAFE')),
  );
}

export function createRadioLinkCheck(context: WizardContext): LiveCheck {
  return { stages: [createTransmitterOnStage(context)] };
}

export function createThrottleHoldCheck(context: WizardContext): LiveCheck {
  const stage: Stage = {
    id: 'throttleStopped',
    evaluate: ({ sample }) => passWhen(!hasFlag(context, sample, 'THROTTLE', 'RX_FAILSAFE')),
  };
  return { stages: [stage] };
}

export function createFailsafeCheck(context: WizardContext): LiveCheck {
  const transmitterOnStage = createTransmitterOnStage(context);
  return {
    stages: [
      transmitterOnStage,
      createGestureStage('transmitterOff', ({ sample }) =>
        passWhen(hasFlag(context, sample, 'RX_FAILSAFE')),
      ),
      { ...transmitterOnStage, id: 'transmitterOnAgain' },
    ],
  };
}

/** On 2.2 the switch was set up by another tool, and need not select the rate bank. */
export function createBankCheck(context: WizardContext, positionCount: number): LiveCheck {
  const stages = BANK_GESTURES.slice(0, positionCount).map((gesture, bank) =>
    createGestureStage(gesture, ({ sample }) => {
      const { pid, rate } = sample.status.activeBanks;
      return passWhen(pid === bank && (rate === bank || !isVersion23(context)));
    }),
  );
  return { stages };
}
