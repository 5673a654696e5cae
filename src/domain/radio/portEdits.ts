import { pick, range } from 'es-toolkit';
import type { ApiVersion } from '../apiVersion';
import type { LinkType } from '../hardware';
import { listSerialFunctions, type SerialFunctionName } from '../settings/identifiers/serialPorts';
import {
  findLinkCuttingChanges,
  findPortProblems,
  isPortRuleKey,
  listLinkPortIds,
  PORT_PROBLEM_KEYS,
  PORT_RULE_KEYS,
  type PortProblem,
} from '../settings/portRules';
import { diffValues, type SettingKey, type SettingValues } from '../settings/settingValues';

export type PortRefusal = PortProblem['kind'] | 'linkPort' | 'secondReceiver' | 'linkSetting';

export interface PortEditContext {
  readonly savedValues: SettingValues;
  /** With the pending edits. */
  readonly values: SettingValues;
  /** Null without a connection. */
  readonly linkType: LinkType | null;
}

export function getPortKey(portId: number, column: string): SettingKey {
  return `serial.${portId}.${column}`;
}

function findLinkRefusal(
  savedValues: SettingValues,
  newValues: SettingValues,
  linkType: LinkType,
): PortRefusal | null {
  const [change] = findLinkCuttingChanges(
    savedValues,
    diffValues(savedValues, newValues),
    linkType,
  );
  if (!change) return null;
  if (!change.key.startsWith('serial.')) return 'linkSetting';
  const isLinkPort = listLinkPortIds(savedValues, linkType).some((portId) =>
    change.key.startsWith(`serial.${portId}.`),
  );
  return isLinkPort ? 'linkPort' : 'secondReceiver';
}

/** Returns why `newValues` would cut the app's link or make the ports invalid, or null. */
export function findPortRefusal(
  { savedValues, values, linkType }: PortEditContext,
  newValues: SettingValues,
): PortRefusal | null {
  if (!Object.keys(newValues).some(isPortRuleKey)) return null;
  const linkRefusal = linkType && findLinkRefusal(savedValues, newValues, linkType);
  if (linkRefusal) return linkRefusal;

  // A problem that exists already must not block the edits that repair it.
  const oldProblems = findPortProblems(values);
  const isNew = ({ kind, portId }: PortProblem) =>
    !oldProblems.some(
      (old) => old.kind === kind && (kind === 'tooManyMspPorts' || old.portId === portId),
    );
  // The Ports page asks about every option of every port, too often to copy all the values.
  const portValues = { ...pick(values, PORT_PROBLEM_KEYS), ...newValues };
  return findPortProblems(portValues).find(isNew)?.kind ?? null;
}

/** Returns the set bits of a function mask, each as a mask of its own. */
export function splitFunctionMask(mask: number): number[] {
  return range(32)
    .map((bit) => 2 ** bit)
    .filter((flag) => (mask & flag) !== 0);
}

export const PORT_RULE_ADDRESSES = PORT_RULE_KEYS.map((key) => ({ key, bank: null }));

export const BAUD_COLUMNS = ['msp_baud', 'gps_baud', 'telemetry_baud', 'blackbox_baud'] as const;

/** The protocol of every other function fixes its speed. */
const BAUD_COLUMN_BY_FUNCTION: Partial<Record<SerialFunctionName, (typeof BAUD_COLUMNS)[number]>> =
  {
    MSP: 'msp_baud',
    GPS: 'gps_baud',
    BLACKBOX: 'blackbox_baud',
    TELEMETRY_LTM: 'telemetry_baud',
    TELEMETRY_MAVLINK: 'telemetry_baud',
  };

/** Returns the speeds that have an effect on a port with the functions of `mask`. */
export function listBaudColumns(mask: number, apiVersion: ApiVersion) {
  const functions = listSerialFunctions(apiVersion).filter(({ bit }) => (mask & (1 << bit)) !== 0);
  return BAUD_COLUMNS.filter((column) =>
    functions.some(({ name }) => BAUD_COLUMN_BY_FUNCTION[name] === column),
  );
}
