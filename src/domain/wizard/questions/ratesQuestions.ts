import { round } from 'es-toolkit';
import { SWASH_DEGREES_PER_COUNT } from '../../bench/holdTarget';
import { FLYING_STYLES, getEasyTuning, moveEasySlider } from '../../rates/easyTuning';
import { getProfileValues, getRateProfile, type RateProfile } from '../../rates/rateProfile';
import { getDefaultValues } from '../../settings/catalog';
import type { BankKind } from '../../settings/settingValues';
import { listReachableBanks } from '../../setupCheck/reachableBanks';
import { getAnswer, getNumberAnswer, type Field } from '../field';
import type { Question } from '../question';
import { mergeValues, requireNumber, type WizardContext } from '../wizardContext';

const DEFAULT_BLADE_PITCH_DEGREES = 12;
const MIN_BLADE_PITCH_DEGREES = 6;
/** Both rates types store this step exactly. */
const BLADE_PITCH_STEP_DEGREES = 0.5;

export function listFlyableBanks(context: WizardContext, bankKind: BankKind): number[] {
  return listReachableBanks({ ...context, bankCounts: context.status.bankCounts }, bankKind);
}

/** Starts from the firmware's default curves, so all twelve values match the rates type. */
export function createStyleProfile(
  context: WizardContext,
  bank: number,
  bladePitchDegrees = DEFAULT_BLADE_PITCH_DEGREES,
): RateProfile {
  const base = getRateProfile(getDefaultValues(context.apiVersion), 0);
  if (!base) throw new Error(`No default rates for apiVersion=${context.apiVersion}`);
  const styleId = getAnswer(context, 'flyingStyle', bank);
  const style = FLYING_STYLES.find(({ id }) => id === styleId) ?? FLYING_STYLES[0];

  let tuning = getEasyTuning(base, base);
  tuning = moveEasySlider(base, tuning, 'cyclicSpeed', style.cyclicSpeed);
  tuning = moveEasySlider(base, tuning, 'yawSpeed', style.yawSpeed);
  return moveEasySlider(base, tuning, 'bladePitch', bladePitchDegrees).profile;
}

function createBladePitchField(context: WizardContext): Field {
  // A limit of 10° is stored as 9.996°.
  const limitDegrees = round(
    requireNumber(context, 'mixer_input.SC.max') * SWASH_DEGREES_PER_COUNT,
    1,
  );
  const max = Math.floor(limitDegrees / BLADE_PITCH_STEP_DEGREES) * BLADE_PITCH_STEP_DEGREES;
  return {
    kind: 'number',
    id: 'bladePitch',
    min: MIN_BLADE_PITCH_DEGREES,
    max,
    decimalCount: 1,
    unit: '°',
    defaultAnswer: String(Math.min(DEFAULT_BLADE_PITCH_DEGREES, max)),
  };
}

export const RATES_QUESTIONS: readonly Question[] = [
  {
    name: 'flyingStyle',
    listFields: (context) =>
      listFlyableBanks(context, 'rate').map((bank) => ({
        kind: 'segments',
        id: 'flyingStyle',
        bank,
        options: FLYING_STYLES.map(({ id }) => id),
        defaultAnswer: 'learning',
      })),
  },
  {
    name: 'bladePitch',
    listFields: (context) => [createBladePitchField(context)],
    getValues: (context) =>
      mergeValues(
        listFlyableBanks(context, 'rate').map((bank) => {
          const degrees = getNumberAnswer(context, 'bladePitch');
          return getProfileValues(createStyleProfile(context, bank, degrees), bank);
        }),
      ),
  },
];
