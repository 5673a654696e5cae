import { SWASH_SERVO_NUMBERS, TAIL_SERVO_NUMBER } from '../../bench/servoTypes';
import {
  DIRECTIONS,
  findAlignment,
  findMounting,
  getAlignmentValues,
  type BoardAlignment,
} from '../../radio/boardMounting';
import { getSettingDef } from '../../settings/catalog';
import { createLevelCheck } from '../checks/statusChecks';
import { createTiltCheck } from '../checks/tiltCheck';
import { createConfirmations, createIntegerField, getAnswer, type Field } from '../field';
import { hasMotorTail, isConfigured } from '../helicopter';
import type { ProblemId, Question } from '../question';
import { requireNumber, toOptionValues, type WizardContext } from '../wizardContext';

const TAIL_MOTOR_NUMBER = 2;

export function readAlignment(context: WizardContext): BoardAlignment {
  return {
    roll: requireNumber(context, 'align_board_roll'),
    pitch: requireNumber(context, 'align_board_pitch'),
    yaw: requireNumber(context, 'align_board_yaw'),
  };
}

/** Returns undefined until the answers describe a possible mounting. */
export function findChosenAlignment(context: WizardContext): BoardAlignment | undefined {
  const top = DIRECTIONS.find((direction) => direction === getAnswer(context, 'boardTop'));
  const arrow = DIRECTIONS.find((direction) => direction === getAnswer(context, 'boardArrow'));
  return top && arrow && findAlignment({ arrow, top });
}

function listMountingFields(context: WizardContext): Field[] {
  const mounting = findMounting(readAlignment(context));
  const options = ['forward', 'left', 'up', 'backward', 'right', 'down'] as const;
  const field = { kind: 'segments', options, isTransient: true } as const;
  return [
    { ...field, id: 'boardTop', defaultAnswer: mounting?.top },
    { ...field, id: 'boardArrow', defaultAnswer: mounting?.arrow },
  ];
}

function findMissingOutput(context: WizardContext): ProblemId | null {
  const { motorCount, servoCount } = context.status;
  if (hasMotorTail(context) && motorCount < TAIL_MOTOR_NUMBER) return 'noTailMotorOutput';
  const requiredServoCount = hasMotorTail(context) ? SWASH_SERVO_NUMBERS.length : TAIL_SERVO_NUMBER;
  return servoCount < requiredServoCount ? 'tooFewServoOutputs' : null;
}

export const FRAME_QUESTIONS: readonly Question[] = [
  {
    name: 'start',
    listFields: (context) => [
      ...createConfirmations('bladesOff', 'motorUnplugged', 'servosUnplugged'),
      ...(isConfigured(context) ? createConfirmations('overwrite') : []),
    ],
  },
  {
    name: 'model',
    listFields: ({ values, apiVersion }) => [
      {
        kind: 'text',
        id: 'name',
        maxLength: getSettingDef(apiVersion, 'name').max,
        defaultAnswer: String(values.name ?? ''),
        isTransient: true,
      },
      createIntegerField('bladeLength', 80, 1200, 'mm'),
      { kind: 'segments', id: 'power', options: ['electric', 'nitro'], defaultAnswer: 'electric' },
    ],
    getValues: (context) => ({ name: getAnswer(context, 'name') ?? '' }),
  },
  {
    name: 'boardMounting',
    listFields: listMountingFields,
    findProblem: (context) => (findChosenAlignment(context) ? null : 'arrowAlongTop'),
    getValues: (context) =>
      getAlignmentValues(findChosenAlignment(context) ?? readAlignment(context)),
  },
  {
    name: 'tiltCheck',
    getTask: (context) => ({ kind: 'liveCheck', check: createTiltCheck(readAlignment(context)) }),
  },
  {
    name: 'level',
    getTask: (context) => ({ kind: 'liveCheck', check: createLevelCheck(context) }),
  },
  {
    name: 'swashLayout',
    listFields: () => [{ kind: 'choice', id: 'swashLayout', options: ['CP120', 'CP135', 'CP140'] }],
  },
  {
    name: 'rotorDirection',
    listFields: () => [{ kind: 'segments', id: 'rotorDirection', options: ['CW', 'CCW'] }],
  },
  {
    name: 'tailType',
    listFields: () => [{ kind: 'choice', id: 'tailType', options: ['servoTail', 'motorTail'] }],
    findProblem: findMissingOutput,
    // One save for the three questions, as each of the settings needs a restart.
    getValues: (context) =>
      toOptionValues(context, {
        swash_type: getAnswer(context, 'swashLayout'),
        main_rotor_dir: getAnswer(context, 'rotorDirection'),
        tail_rotor_mode: hasMotorTail(context) ? 'MOTORIZED' : 'VARIABLE',
      }),
  },
];
