import { mergeChanges, type SettingChange } from '../settings/settingValues';
import { FILTER_RULES } from './filterRules';
import { MECHANICS_RULES } from './mechanicsRules';
import { MOTOR_RULES } from './motorRules';
import { RADIO_RULES } from './radioRules';
import { listReachableBanks, listSwitchBanks } from './reachableBanks';
import { RESTORE_RULES, type RestoreOrigin } from './restoreRules';
import { MissingDataError, SetupReader } from './setupReader';
import type { FindingLevel, MissingData, Problem, SetupInput, SetupRule } from './setupRule';

const ALL_RULES = [...MECHANICS_RULES, ...RADIO_RULES, ...MOTOR_RULES, ...FILTER_RULES];

export type RuleId = (typeof ALL_RULES)[number]['id'];

export const SETUP_RULES: readonly SetupRule<RuleId>[] = ALL_RULES;

export interface Finding extends Problem {
  readonly ruleId: RuleId | (typeof RESTORE_RULES)[number]['id'];
  readonly level: FindingLevel;
  /** The 0-based banks with the problem; empty for a global one. */
  readonly banks: readonly number[];
}

export interface UncheckedRule {
  readonly ruleId: RuleId;
  readonly missingData: MissingData;
  /** The 0-based banks that lack data; empty for a global rule. */
  readonly banks: readonly number[];
}

export interface SetupReport {
  /** "Stop" findings first. */
  readonly findings: readonly Finding[];
  readonly uncheckedRules: readonly UncheckedRule[];
  readonly passedRuleIds: readonly RuleId[];
  /** False if the bank switch is unreadable, so that banks 1 to 3 and the active one were taken. */
  readonly isBankSwitchKnown: boolean;
}

interface BankOutcome {
  readonly bank: number;
  readonly problem: Problem | null;
  readonly missingData: MissingData | null;
}

function evaluateBank(rule: SetupRule, input: SetupInput, bank: number): BankOutcome {
  try {
    return { bank, problem: rule.findProblem(new SetupReader(input, bank)), missingData: null };
  } catch (error) {
    if (!(error instanceof MissingDataError)) throw error;
    return { bank, problem: null, missingData: error.missingData };
  }
}

/** A per-bank rule can have a finding in one bank and lack the data of another. */
function evaluateRule(rule: SetupRule<RuleId>, input: SetupInput) {
  const { id: ruleId, level, bankKind } = rule;
  const banks = bankKind ? listReachableBanks(input, bankKind) : [0];
  const outcomes = banks.map((bank) => evaluateBank(rule, input, bank));
  const listBanks = (selection: readonly BankOutcome[]) =>
    bankKind ? selection.map(({ bank }) => bank) : [];

  const failures = outcomes.filter(({ problem }) => problem);
  const uncheckedOutcomes = outcomes.filter(({ missingData }) => missingData);
  const problem = failures[0]?.problem;
  const missingData = uncheckedOutcomes[0]?.missingData;
  return {
    ruleId,
    finding: problem ? { ...problem, ruleId, level, banks: listBanks(failures) } : null,
    uncheckedRule: missingData
      ? { ruleId, missingData, banks: listBanks(uncheckedOutcomes) }
      : null,
  };
}

export function isStop({ level }: Finding): boolean {
  return level === 'stop';
}

export function checkSetup(input: SetupInput): SetupReport {
  const results = SETUP_RULES.map((rule) => evaluateRule(rule, input));
  const findings = results.flatMap(({ finding }) => finding ?? []);
  return {
    findings: [...findings.filter(isStop), ...findings.filter((finding) => !isStop(finding))],
    uncheckedRules: results.flatMap(({ uncheckedRule }) => uncheckedRule ?? []),
    passedRuleIds: results
      .filter(({ finding, uncheckedRule }) => !finding && !uncheckedRule)
      .map(({ ruleId }) => ruleId),
    isBankSwitchKnown: listSwitchBanks(input.values, 'pid') !== undefined,
  };
}

function includesFinding(existing: Finding, finding: Finding): boolean {
  return (
    existing.ruleId === finding.ruleId &&
    existing.servoNumber === finding.servoNumber &&
    finding.banks.every((bank) => existing.banks.includes(bank))
  );
}

function listRestoreFindings(
  { apiVersion }: SetupInput,
  changes: readonly SettingChange[],
  origin: RestoreOrigin,
): Finding[] {
  return RESTORE_RULES.flatMap(({ id: ruleId, isUnsafe }) => {
    const change = changes.find((candidate) => isUnsafe(candidate, { origin, apiVersion }));
    return change ? [{ ruleId, level: 'stop' as const, settingKey: change.key, banks: [] }] : [];
  });
}

/** Returns the "Stop" findings that the model would have after the changes and does not have now. */
export function listIntroducedStops(
  input: SetupInput,
  changes: readonly SettingChange[],
  restoreOrigin?: RestoreOrigin,
): Finding[] {
  const existingFindings = checkSetup(input).findings;
  const newFindings = checkSetup({ ...input, values: mergeChanges(input.values, changes) })
    .findings.filter(isStop)
    .filter((finding) => !existingFindings.some((existing) => includesFinding(existing, finding)));
  const restoreFindings = restoreOrigin ? listRestoreFindings(input, changes, restoreOrigin) : [];
  return [...restoreFindings, ...newFindings];
}
