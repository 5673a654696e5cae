import {
  formatAddressId,
  type BankPair,
  type SettingAddress,
  type SettingValues,
} from '../domain/settings/settingValues';
import type { MspContext, ReadRequest, ReadResult, WriteRequest } from '../msp/requests';
import { decodeReplies, encodeWrites, planReadsForWrite } from '../msp/settingsCodec';
import { listCorrectedBankAddresses, listSideEffectKeys } from '../msp/sideEffects';
import type { BankGroup } from './bankGroups';
import { getBankKind, groupByBanks, isAddressAvailable, listGroupKeys } from './bankGroups';
import type { BankTransaction } from './bankTransaction';
import type { StatusReadResults } from './batchedReads';
import type { ControllerSession } from './controllerSession';
import { assertControllerUid } from './controllerSession';
import { FIXED_READS } from './fixedReads';
import { LinkError } from './linkError';
import type { PayloadWrite, SettingTarget } from './settingCalls';
import { listTelemetryDefaults, TELEMETRY_KEYS } from './telemetryDefaults';

export interface PlannedWrite extends WriteRequest {
  readonly bank: number | null;
}

export interface WriteGroup extends BankGroup {
  /** In write order, without the messages that already hold their targets. */
  readonly writes: readonly PlannedWrite[];
}

export interface WritePlan {
  /** The global settings and the active banks. */
  readonly activeGroup: WriteGroup;
  readonly otherGroups: readonly WriteGroup[];
  readonly oldValues: SettingValues;
  /** The firmware can correct a bank's values when that bank is next selected. */
  readonly correctsOnSelection: boolean;
}

/** Returns the reads of the written messages, and of the global ones that the firmware links. */
export function planVerifyReads(keys: readonly string[], context: MspContext): ReadRequest[] {
  const linkedKeys = listSideEffectKeys(keys, context).filter(
    (key) => getBankKind(key, context) === null,
  );
  return planReadsForWrite([...keys, ...linkedKeys], context);
}

export function decodeResults(
  { results, status }: StatusReadResults,
  context: MspContext,
): SettingValues {
  return decodeReplies(results, context, status.activeBanks);
}

export function listAddressIds({ keys, bank }: PlannedWrite): string[] {
  return keys.map((key) => formatAddressId({ key, bank }));
}

export function toPayloadWrite({ id, bank, oldPayload, payload }: PlannedWrite): PayloadWrite {
  return { writeId: id, bank, oldPayload, newPayload: payload };
}

/** Verifies the UID, reads every affected message afresh, and encodes the new payloads. */
export async function prepareWritePlan(
  session: ControllerSession,
  transaction: BankTransaction,
  targets: readonly SettingTarget[],
  expectedUid: string,
): Promise<WritePlan> {
  const { context, status } = session.msp;
  assertTargetsAvailable(targets, context, status.bankCounts);
  const keys = targets.map(({ key }) => key);
  const correctedAddresses = listCorrectedBankAddresses(keys, context, status.bankCounts);
  const addresses = [...targets, ...correctedAddresses];
  const { activeGroup, otherGroups } = groupByBanks(addresses, context, status.activeBanks);

  const isReceiver = session.board.device.role === 'receiver';
  const activeKeys = [...listGroupKeys(activeGroup), ...(isReceiver ? TELEMETRY_KEYS : [])];
  const activeRead = await transaction.readMessages([
    FIXED_READS.uid,
    ...planVerifyReads(activeKeys, context),
  ]);
  assertControllerUid(activeRead.results, expectedUid);
  const oldValues = { ...decodeResults(activeRead, context) };
  const telemetryTargets = isReceiver ? listTelemetryDefaults(oldValues, targets) : [];
  const activeAddresses = [...activeGroup.addresses, ...telemetryTargets];

  const otherWriteGroups: WriteGroup[] = [];
  for (const group of otherGroups) {
    await transaction.selectBanks(group.banks);
    const read = await transaction.readMessages(planVerifyReads(listGroupKeys(group), context));
    Object.assign(oldValues, decodeResults(read, context));
    otherWriteGroups.push(encodeGroup(group, read.results, context));
  }
  return {
    activeGroup: encodeGroup(
      { ...activeGroup, addresses: activeAddresses },
      activeRead.results,
      context,
    ),
    otherGroups: otherWriteGroups,
    oldValues,
    correctsOnSelection: correctedAddresses.length > 0,
  };
}

function encodeGroup(
  group: BankGroup<SettingTarget | SettingAddress>,
  results: readonly ReadResult[],
  context: MspContext,
): WriteGroup {
  const targets = group.addresses.filter((address) => 'newValue' in address);
  const newValues = Object.fromEntries(targets.map(({ key, newValue }) => [key, newValue]));
  const writes = encodeWrites(newValues, results, context)
    .filter(({ payload, oldPayload }) => payload.join() !== oldPayload.join())
    .map((write) => ({
      ...write,
      bank: write.bankKind === null ? null : (group.banks[write.bankKind] ?? null),
    }));
  return { ...group, writes };
}

function assertTargetsAvailable(
  targets: readonly SettingTarget[],
  context: MspContext,
  bankCounts: BankPair,
): void {
  const target = targets.find((address) => !isAddressAvailable(address, context, bankCounts));
  if (target !== undefined) {
    throw new LinkError('settingUnavailable', `No setting has address=${formatAddressId(target)}`);
  }
}
