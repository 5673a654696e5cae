import { difference, omitBy, partition } from 'es-toolkit';
import { CUSTOM_PRESET, isNotchTableKey, PRESET_KEY } from '../../filters/rpmNotches';
import type { LinkType } from '../../hardware';
import { getSettingDef } from '../../settings/catalog';
import { diffValues, parseAddressId } from '../../settings/settingValues';
import type { SettingChange, SettingValues } from '../../settings/settingValues';
import type { BackupContent } from '../backup';
import { mayHaveBoardDefault } from '../boardSettings';
import { groupChanges, type ChangeGroup } from '../changeGroups';
import { CHANGE_FILTERS } from './changeFilters';
import { convertValues } from './convertValues';
import { planCliRestore, type CliPlan } from './planCliRestore';
import { findProtection, isFromController, type BackupOrigin } from './protectedSettings';
import { skipSettings, type SkippedSetting } from './skippedSetting';
import { crossesRedesign, hasRotorflightRates } from './versionRules';

/** The id that leaves the CLI's settings and commands out. */
export const CLI_GROUP_ID = 'cli';

export interface RestoreInput {
  readonly source: BackupContent;
  /** A whole, fresh read of the connected controller. */
  readonly current: BackupContent;
  readonly linkType: LinkType | null;
  /** The pilot says that the connected controller replaces the backup's, in the same helicopter. */
  readonly isReplacement: boolean;
}

/** What the pilot must check after a restore across versions. */
export type RestoreNote = 'ratesConverted' | 'governorRedesigned';

export interface RestorePlan {
  readonly origin: BackupOrigin;
  readonly groups: readonly ChangeGroup[];
  readonly cliChanges: CliPlan['changes'];
  readonly cliCommands: CliPlan['commands'];
  readonly skipped: readonly SkippedSetting[];
  readonly notes: readonly RestoreNote[];
}

function getOrigin({ source, current, isReplacement }: RestoreInput): BackupOrigin {
  if (isFromController(source, current.controllerUid)) return 'sameController';
  return isReplacement ? 'replacedController' : 'otherHelicopter';
}

/** An RPM filter preset fills the notch tables itself, and its content differs between versions. */
export function omitDerivedValues(values: SettingValues): SettingValues {
  if ((values[PRESET_KEY] ?? CUSTOM_PRESET) === CUSTOM_PRESET) return values;
  return omitBy(values, (_value, addressId) => isNotchTableKey(addressId)) as SettingValues;
}

/** The values that the controller cannot hold. Those at their default carry no information. */
function listUnreachableSettings(targetValues: SettingValues, current: BackupContent) {
  return Object.entries(targetValues).flatMap(([addressId, value]): SkippedSetting[] => {
    if (addressId in current.values) return [];
    const { key, bank } = parseAddressId(addressId);
    const isAdjustment = key.startsWith('adjfunc.');
    const isUnused = isAdjustment
      ? targetValues[key.replace(/\w+$/, 'function')] === 0
      : value === getSettingDef(current.apiVersion, key).defaultValue;
    if (isUnused) return [];
    return [{ key, bank, reason: isAdjustment ? 'needsCli' : 'notOnController' }];
  });
}

function listBoardDefaults({ source, current }: RestoreInput): SkippedSetting[] {
  if (!source.gaps.includes('boardDefaults')) return [];
  const addresses = Object.keys(current.values)
    .filter((addressId) => !(addressId in source.values))
    .map(parseAddressId)
    .filter((address) => mayHaveBoardDefault(address.key));
  return skipSettings(addresses, 'boardDefault');
}

function listNotes({ source, current }: RestoreInput, groups: readonly ChangeGroup[]) {
  if (!crossesRedesign(source.apiVersion, current.apiVersion)) return [];
  const notes: RestoreNote[] = [];
  const hasGroup = (pageId: string) => groups.some((group) => group.pageId === pageId);
  if (hasGroup('rates') && hasRotorflightRates(source.values)) notes.push('ratesConverted');
  if (hasGroup('governor')) notes.push('governorRedesigned');
  return notes;
}

/** Decides what a restore writes, and why it leaves the rest. */
export function planRestore(input: RestoreInput): RestorePlan {
  const { source, current, linkType } = input;
  const { apiVersion } = current;
  const origin = getOrigin(input);
  const converted = convertValues(source, apiVersion);
  const targetValues = omitDerivedValues(converted.values);
  const cliPlan = planCliRestore(source, current, origin);
  const skipped = [
    ...converted.skipped,
    ...listUnreachableSettings(targetValues, current),
    ...(origin === 'otherHelicopter' ? [] : listBoardDefaults(input)),
    ...cliPlan.skipped,
  ];

  let changes: SettingChange[] = [];
  for (const change of diffValues(current.values, targetValues)) {
    const reason = findProtection(change, origin);
    if (reason) skipped.push(...skipSettings([change], reason));
    else changes.push(change);
  }

  const context = {
    apiVersion,
    linkType,
    currentValues: current.values,
    targetValues,
    unconvertedAddresses: converted.skipped,
  };
  for (const { reason, findRejected } of CHANGE_FILTERS) {
    const rejectedChanges = findRejected(changes, context);
    skipped.push(...skipSettings(rejectedChanges, reason));
    changes = difference(changes, rejectedChanges);
  }

  const groups = groupChanges(changes, apiVersion);
  return {
    origin,
    groups,
    cliChanges: cliPlan.changes,
    cliCommands: cliPlan.commands,
    skipped,
    notes: listNotes(input, groups),
  };
}

/** Returns the plan without the groups that the pilot left out. */
export function excludeGroups(plan: RestorePlan, groupIds: readonly string[]): RestorePlan {
  const [excludedGroups, groups] = partition(plan.groups, (group) => groupIds.includes(group.id));
  const excludesCli = groupIds.includes(CLI_GROUP_ID);
  const excludedChanges = [
    ...excludedGroups.flatMap((group) => group.changes),
    ...(excludesCli ? plan.cliChanges : []),
  ];
  return {
    ...plan,
    groups,
    ...(excludesCli && { cliChanges: [], cliCommands: [] }),
    skipped: [...skipSettings(excludedChanges, 'leftOut'), ...plan.skipped],
  };
}

export function listPlannedChanges(plan: RestorePlan): SettingChange[] {
  return plan.groups.flatMap((group) => group.changes);
}

export function countCliChanges(plan: RestorePlan): number {
  return plan.cliChanges.length + plan.cliCommands.length;
}
