import { getSettingDef } from '../../settings/catalog';
import { createMotorCheck } from '../checks/statusChecks';
import { createConfirmations, createIntegerField, getNumberAnswer } from '../field';
import type { Field, FieldId } from '../field';
import { getSizeExample, hasMotorTail, isElectric, listFirstPidBanks } from '../helicopter';
import type { ProblemId, Question } from '../question';
import { createPortField } from '../serialPorts';
import { getCurrentOption, type WizardContext } from '../wizardContext';
import {
  getMotorValues,
  hasEscTelemetry,
  hasRpmSource,
  isGoverned,
  usesDshot,
} from './motorValues';

const MAX_POLE_COUNT = 100;
/** Two stages multiply, so a count can be far above that of any one gear. */
const MAX_TOOTH_COUNT = 50_000;

function listPoleFieldIds(context: WizardContext): FieldId[] {
  if (!hasRpmSource(context)) return [];
  return hasMotorTail(context) ? ['poleCount', 'tailPoleCount'] : ['poleCount'];
}

/** Each pair is the small gear, then the large one. */
export function listGearPairs(context: WizardContext): [FieldId, FieldId][] {
  const mainPair: [FieldId, FieldId] = ['pinion', 'mainGear'];
  return hasMotorTail(context) ? [mainPair] : [mainPair, ['tailPulley', 'drivingPulley']];
}

function findGearingProblem(context: WizardContext): ProblemId | null {
  const getCount = (id: FieldId) => getNumberAnswer(context, id);
  if (listPoleFieldIds(context).some((id) => getCount(id) % 2 !== 0)) return 'oddPoleCount';
  const isSwapped = listGearPairs(context).some(
    ([small, large]) => getCount(small) > getCount(large),
  );
  return isSwapped ? 'gearOrder' : null;
}

function listTelemetryFields(context: WizardContext): Field[] {
  const key = 'esc_sensor_protocol';
  const portField = createPortField(context, 'escPort', 'ESC_SENSOR');
  // RECORD logs raw bytes for the firmware's developers.
  const protocols = getSettingDef(context.apiVersion, key)
    .options.map(({ name }) => name)
    .filter((name) => name !== 'RECORD' && (name === 'OFF' || portField.options.length > 0));
  const defaultAnswer = getCurrentOption(context, key);
  const answers = { ...(defaultAnswer && { escProtocol: defaultAnswer }), ...context.answers };
  return [
    { kind: 'setting', id: 'escProtocol', key, options: protocols, defaultAnswer },
    ...(hasEscTelemetry({ ...context, answers }) ? [portField] : []),
  ];
}

export const MOTOR_QUESTIONS: readonly Question[] = [
  { name: 'bladesOff', listFields: () => createConfirmations('bladesOffAgain') },
  {
    name: 'escSignal',
    isAsked: isElectric,
    listFields: () => [{ kind: 'choice', id: 'escSignal', options: ['PWM', 'DSHOT300'] }],
  },
  {
    name: 'rpmSource',
    listFields: (context) => [
      {
        kind: 'choice',
        id: 'rpmSource',
        options: usesDshot(context) ? ['dshotRpm', 'rpmWire', 'noRpm'] : ['rpmWire', 'noRpm'],
      },
    ],
  },
  {
    name: 'gearing',
    listFields: (context) => [
      ...listPoleFieldIds(context).map((id) => createIntegerField(id, 2, MAX_POLE_COUNT)),
      ...listGearPairs(context)
        .flat()
        .map((id) => createIntegerField(id, 1, MAX_TOOTH_COUNT)),
    ],
    findProblem: findGearingProblem,
  },
  { name: 'escTelemetry', isAsked: isElectric, listFields: listTelemetryFields },
  {
    name: 'battery',
    isAsked: isElectric,
    listFields: () => [
      createIntegerField('cellCount', 1, 24),
      createIntegerField('capacity', 100, 20_000, 'mAh'),
    ],
  },
  {
    name: 'governor',
    listFields: (context) => [
      {
        kind: 'choice',
        id: 'governor',
        options: hasRpmSource(context) ? ['controller', 'external'] : ['external'],
      },
    ],
  },
  {
    name: 'headSpeeds',
    isAsked: isGoverned,
    listFields: (context) =>
      listFirstPidBanks(context).map((bank) => ({
        ...createIntegerField('headSpeed', 500, 12_000, 'rpm'),
        bank,
        example: bank === 0 ? getSizeExample(context).headSpeedRpm : undefined,
      })),
  },
  { name: 'motorSummary', getValues: getMotorValues },
  {
    name: 'motorCheck',
    getTask: (context) => ({ kind: 'liveCheck', check: createMotorCheck(context) }),
  },
];
