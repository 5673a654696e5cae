import { clamp } from 'es-toolkit';
import type { ApiVersion } from '../apiVersion';
import { isHeadSpeedGoverned } from '../power/governor';
import { getSettingDef } from '../settings/catalog';
import { getOptionNameAt } from '../settings/getOptionNameAt';
import {
  formatAddressId,
  getNumber,
  type SettingAddress,
  type SettingKey,
  type SettingValues,
} from '../settings/settingValues';
import type { CompleteAnswers } from './questions';
import type { ReasonId, Remedy, Requirement, TuningStep } from './remedy';
import { SYMPTOMS, type Symptom } from './symptoms';
import type { SymptomReport, TrialChange, TuningTrial } from './tuningTrial';

/** Consecutive steps move a setting at most this many steps from its value at the start. */
const MAX_STEP_COUNT = 3;
/** Three steps of a third would end at zero. */
const MAX_TOTAL_FRACTION = 2 / 3;

const CONDITION_KEYS = [
  'feature.GOVERNOR',
  'gov_mode',
  'main_rotor_dir',
  'tail_rotor_mode',
  'rescue_mode',
];

export interface ProposedChange extends TrialChange {
  /** The furthest value that steps in this direction reach. */
  readonly boundValue: number;
}

export type Proposal =
  | { readonly kind: 'change'; readonly changes: ProposedChange[]; readonly reasonId: ReasonId }
  | { readonly kind: 'advice'; readonly adviceId: Requirement | 'boundReached' };

export interface TuningContext {
  readonly apiVersion: ApiVersion;
  readonly values: SettingValues;
  /** The model's earlier trials, newest first. */
  readonly trials: readonly TuningTrial[];
}

export function isReportComplete({ symptomId, answers }: SymptomReport): boolean {
  return SYMPTOMS[symptomId].questionIds.every((questionId) => questionId in answers);
}

function selectRemedy({ symptomId, answers }: SymptomReport, isRotorClockwise: boolean): Remedy {
  const symptom: Symptom = SYMPTOMS[symptomId];
  return symptom.selectRemedy(answers as CompleteAnswers, isRotorClockwise);
}

function getAddress(key: SettingKey, bank: number, apiVersion: ApiVersion): SettingAddress {
  return { key, bank: getSettingDef(apiVersion, key).bankKind ? bank : null };
}

/** The values that `proposeChange` needs for a complete report. */
export function listTuningAddresses(
  report: SymptomReport,
  apiVersion: ApiVersion,
): SettingAddress[] {
  // The rotor's direction decides the sign of a step, never its setting.
  const stepKeys = selectRemedy(report, true).steps.flatMap((step) => step.keys);
  return [...CONDITION_KEYS, ...stepKeys].map((key) => getAddress(key, report.bank, apiVersion));
}

function isRequirementMet(
  requirement: Requirement,
  bank: number,
  { values, apiVersion }: TuningContext,
): boolean {
  switch (requirement) {
    case 'governor':
      return isHeadSpeedGoverned(values, apiVersion);
    case 'tailMotor':
      return (
        getOptionNameAt(values, { key: 'tail_rotor_mode', bank: null }, apiVersion) !== 'VARIABLE'
      );
    case 'rescue':
      return getOptionNameAt(values, { key: 'rescue_mode', bank }, apiVersion) !== 'OFF';
  }
}

/** A value that no trial left behind was set by other means, and is a new start. */
function findStartValue(address: SettingAddress, value: number, context: TuningContext): number {
  const addressId = formatAddressId(address);
  const latestChange = context.trials
    .filter((trial) => trial.state !== 'undone')
    .flatMap((trial) => trial.changes)
    .find((change) => formatAddressId(change) === addressId && change.newValue === value);
  return latestChange?.startValue ?? value;
}

/** Returns no change when the setting is at its bound. */
function planChange(
  address: SettingAddress,
  { direction, size }: TuningStep,
  context: TuningContext,
): ProposedChange[] {
  const oldValue = getNumber(context.values, address.key, address.bank);
  if (oldValue === undefined) return [];
  const { min, max } = getSettingDef(context.apiVersion, address.key);
  const startValue = findStartValue(address, oldValue, context);

  const isFraction = 'fraction' in size;
  const stepAmount = isFraction ? Math.max(1, Math.round(startValue * size.fraction)) : size.amount;
  const stepCount = isFraction
    ? Math.min(MAX_STEP_COUNT, Math.floor(MAX_TOTAL_FRACTION / size.fraction))
    : MAX_STEP_COUNT;
  const boundValue = clamp(startValue + direction * stepAmount * stepCount, min, max);

  const distanceToBound = direction * (boundValue - oldValue);
  if (distanceToBound <= 0) return [];
  const newValue = oldValue + direction * Math.min(stepAmount, distanceToBound);
  return [{ ...address, oldValue, newValue, startValue, boundValue }];
}

/** Returns undefined until all of `listTuningAddresses` have been read. */
export function proposeChange(report: SymptomReport, context: TuningContext): Proposal | undefined {
  const { apiVersion, values } = context;
  const addresses = listTuningAddresses(report, apiVersion);
  if (!addresses.every((address) => formatAddressId(address) in values)) return undefined;

  const rotorDirection = getOptionNameAt(values, { key: 'main_rotor_dir', bank: null }, apiVersion);
  const { steps, requirements = [] } = selectRemedy(report, rotorDirection === 'CW');
  const unmetRequirement = requirements.find(
    (requirement) => !isRequirementMet(requirement, report.bank, context),
  );
  if (unmetRequirement) return { kind: 'advice', adviceId: unmetRequirement };

  for (const step of steps) {
    const changes = step.keys.flatMap((key) =>
      planChange(getAddress(key, report.bank, apiVersion), step, context),
    );
    if (changes.length > 0) return { kind: 'change', changes, reasonId: step.reasonId };
  }
  return { kind: 'advice', adviceId: 'boundReached' };
}
