import type { ApiVersion } from '../../domain/apiVersion';
import type { ChangeSource } from '../../domain/history';
import { CHANNEL_MAP_KEYS, getChannelMap, isPermutation } from '../../domain/radio/channelMap';
import { getCatalog } from '../../domain/settings/catalog';
import { listOutdatedChanges } from '../../domain/settings/outdatedChanges';
import {
  findLinkCuttingChanges,
  findPortProblems,
  isPortRuleKey,
  PORT_RULE_KEYS,
} from '../../domain/settings/portRules';
import { resolveSettingDef } from '../../domain/settings/resolveSettingDef';
import type { SettingChange, SettingValues } from '../../domain/settings/settingValues';
import { formatAddressId, mergeChanges } from '../../domain/settings/settingValues';
import { clampValue, getOptionName } from '../../domain/settings/valueConversion';
import type { FcLink } from '../../link/fcLink';
import { ApplyError } from './applyError';

/** These write values that a controller has held, so the editors' narrower limits do not apply. */
const HELD_VALUE_SOURCES: readonly ChangeSource[] = ['restore', 'undo'];

function createInvalidValueError(change: SettingChange, reason: string): ApplyError {
  const message = `newValue=${change.newValue} of ${formatAddressId(change)} is invalid: ${reason}`;
  return new ApplyError('invalidValue', message);
}

/**
 * Returns the changes within the catalog's limits, some of which depend on `values`. Throws for a
 * value that has no nearest valid value.
 */
export function clampChanges(
  changes: readonly SettingChange[],
  values: SettingValues,
  apiVersion: ApiVersion,
  source: ChangeSource,
): SettingChange[] {
  const changedValues = mergeChanges(values, changes);
  return changes.map(({ key, bank, oldValue, newValue }) => {
    const change = { key, bank, oldValue, newValue };
    const def = getCatalog(apiVersion).get(key);
    if (def === undefined) throw createInvalidValueError(change, `unknown on ${apiVersion}`);

    const hasExpectedType =
      def.type === 'text' ? typeof newValue === 'string' : Number.isFinite(newValue);
    if (!hasExpectedType) throw createInvalidValueError(change, `not of type=${def.type}`);
    if (def.type === 'enum' && getOptionName(def, newValue) === undefined) {
      throw createInvalidValueError(change, 'not an option');
    }
    const resolvedDef = HELD_VALUE_SOURCES.includes(source)
      ? def
      : resolveSettingDef(def, changedValues, bank, apiVersion);
    return { ...change, newValue: clampValue(resolvedDef, newValue) };
  });
}

export function assertSameMeaning(
  changes: readonly SettingChange[],
  baseValues: SettingValues,
  freshValues: SettingValues,
): void {
  const [change] = listOutdatedChanges(changes, baseValues, freshValues);
  if (change === undefined) return;
  throw new ApplyError('changedElsewhere', `The unit of ${formatAddressId(change)} has changed`);
}

/** A limit can depend on a value, such as the rates type, that has changed since it was read. */
export function assertWithinLimits(
  changes: readonly SettingChange[],
  freshValues: SettingValues,
  apiVersion: ApiVersion,
  source: ChangeSource,
): void {
  const clampedChanges = clampChanges(changes, freshValues, apiVersion, source);
  const change = changes.find(
    ({ newValue }, index) => newValue !== clampedChanges[index]?.newValue,
  );
  if (change !== undefined) throw createInvalidValueError(change, 'its limits have changed');
}

/** Reads the ports, the features and the receiver protocol only if one of them changes. */
export async function verifyPortRules(
  link: FcLink,
  changes: readonly SettingChange[],
): Promise<void> {
  if (!changes.some(({ key }) => isPortRuleKey(key))) return;
  const values = await link.readSettings(PORT_RULE_KEYS.map((key) => ({ key, bank: null })));

  const { linkType } = link.getMspContext();
  const [cuttingChange] = findLinkCuttingChanges(values, changes, linkType);
  if (cuttingChange !== undefined) {
    throw new ApplyError('cutsLink', `key=${cuttingChange.key} would cut linkType=${linkType}`);
  }
  const [problem] = findPortProblems(mergeChanges(values, changes));
  if (problem !== undefined) {
    throw new ApplyError('invalidPorts', `portId=${problem.portId} has problem=${problem.kind}`);
  }
}

/** The firmware stores a map that puts two controls on one channel. Reads it only if it changes. */
export async function verifyChannelMap(
  link: FcLink,
  changes: readonly SettingChange[],
): Promise<void> {
  if (!changes.some(({ key }) => CHANNEL_MAP_KEYS.includes(key))) return;
  const values = await link.readSettings(CHANNEL_MAP_KEYS.map((key) => ({ key, bank: null })));
  const map = getChannelMap(mergeChanges(values, changes));
  if (!map || !isPermutation(map)) {
    throw new ApplyError('invalidChannelMap', `map=[${map?.join() ?? ''}] is not a permutation`);
  }
}
