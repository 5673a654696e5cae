import { partition, range } from 'es-toolkit';
import { BUS_SERVO_NUMBERS, hasBusServos } from '../domain/settings/identifiers/servos';
import type {
  AddressId,
  SettingAddress,
  SettingValue,
  SettingValues,
} from '../domain/settings/settingValues';
import { formatAddressId, getNumber, parseAddressId } from '../domain/settings/settingValues';
import { getRecordIndex } from '../msp/recordIndex';
import type { ReadRequest, ReadResult } from '../msp/requests';
import { decodeReplies, planReads } from '../msp/settingsCodec';
import type { BankGroup } from './bankGroups';
import { groupByBanks, isAddressAvailable, listGroupKeys } from './bankGroups';
import { runBankTransaction } from './bankTransaction';
import { planBatches, readWithStatus } from './batchedReads';
import type { ControllerSession, OperationRunner } from './controllerSession';
import { isLinkError, LinkError } from './linkError';
import type { MspClient } from './mspClient';
import type { ReadOptions, RequestPriority, SettingsSnapshot } from './settingCalls';

/** Matches a row's fields other than its function, and captures the row's path. */
const ADJUSTMENT_DETAIL_PATTERN = /^(adjfunc\.\d+)\.(?!function$)/;
const SERVO_KEY_PATTERN = /^servo\.(\d+)\./;

/** One read call. It holds the operation lock only for one request or one run of banks at a time. */
export class SettingReader {
  private readonly values: Record<AddressId, SettingValue> = {};
  private readonly priority: RequestPriority;
  private completedStepCount = 0;
  private stepCount = 0;

  constructor(
    private readonly runner: OperationRunner,
    /** Only for the context and the latest status; requests go through `runner`. */
    private readonly msp: Pick<MspClient, 'context' | 'status'>,
    private readonly options: ReadOptions,
  ) {
    this.priority = options.priority ?? 'pilot';
  }

  async readAddresses(addresses: readonly SettingAddress[]): Promise<SettingsSnapshot> {
    const { context, status } = this.msp;
    const availableAddresses = addresses.filter((address) =>
      isAddressAvailable(address, context, status.bankCounts),
    );
    const { activeGroup, otherGroups } = this.groupAddresses(availableAddresses);
    this.stepCount += otherGroups.length;
    await this.readWithoutSelection(planReads(listGroupKeys(activeGroup), context));

    // The switch may have moved since the latest status, so the results decide what is missing.
    const hasAllBanks = await this.readOtherBanks(availableAddresses);
    return { values: this.values, hasAllBanks };
  }

  /** Without USB each adjustment costs a request, so only the used ones are read in full. */
  async readEverything(): Promise<SettingsSnapshot> {
    const [adjustmentDetails, otherAddresses] = partition(this.listAllAddresses(), ({ key }) =>
      ADJUSTMENT_DETAIL_PATTERN.test(key),
    );
    const { hasAllBanks } = await this.readAddresses(otherAddresses);
    const usedAdjustmentKeys = adjustmentDetails
      .map(({ key }) => key)
      .filter((key) => !(key in this.values) && isUsedAdjustmentKey(key, this.values));
    await this.readWithoutSelection(planReads(usedAdjustmentKeys, this.msp.context));
    return { values: this.values, hasAllBanks };
  }

  /** Omits the bus servos of a controller without a bus output. */
  private listAllAddresses(): SettingAddress[] {
    const { context, status } = this.msp;
    const unusedServoNumbers = hasBusServos(status.servoCount) ? [] : BUS_SERVO_NUMBERS;
    const isUnusedServoKey = (key: string) =>
      unusedServoNumbers.includes(Number(SERVO_KEY_PATTERN.exec(key)?.[1]));
    return [...getRecordIndex(context).readRecordByKey]
      .filter(([key]) => !isUnusedServoKey(key))
      .flatMap(([key, { bankKind }]): SettingAddress[] =>
        bankKind === null
          ? [{ key, bank: null }]
          : range(status.bankCounts[bankKind]).map((bank) => ({ key, bank })),
      );
  }

  private groupAddresses(addresses: readonly SettingAddress[]) {
    return groupByBanks(addresses, this.msp.context, this.msp.status.activeBanks);
  }

  private async readWithoutSelection(reads: readonly ReadRequest[]): Promise<void> {
    const [batchableReads, singleReads] = partition(reads, (read) => read.isBatchable);
    const batches = planBatches(batchableReads, this.msp.context.linkType);
    this.stepCount += batches.length + singleReads.length;

    const allResults: ReadResult[] = [];
    const bankValues: SettingValues[] = [];
    for (const batch of batches) {
      const { results, status } = await this.runStep(({ msp }) => readWithStatus(msp, batch));
      allResults.push(...results);
      bankValues.push(decodeReplies(results, this.msp.context, status.activeBanks));
    }
    for (const request of singleReads) {
      allResults.push({ request, reply: await this.runStep(({ msp }) => msp.sendRead(request)) });
    }
    Object.assign(this.values, ...bankValues, this.decodeGlobalValues(allResults));
  }

  /** A table row can span two replies, which can be in different batches. */
  private decodeGlobalValues(results: readonly ReadResult[]): SettingValues {
    const values = decodeReplies(results, this.msp.context, this.msp.status.activeBanks);
    return Object.fromEntries(
      Object.entries(values).filter(([addressId]) => parseAddressId(addressId).bank === null),
    );
  }

  /** Returns false if a background read had to skip a bank. */
  private async readOtherBanks(addresses: readonly SettingAddress[]): Promise<boolean> {
    const { activeGroup, otherGroups } = this.groupAddresses(
      addresses.filter(
        (address) => address.bank !== null && !(formatAddressId(address) in this.values),
      ),
    );
    let groups = [activeGroup, ...otherGroups].filter((group) => group.addresses.length > 0);
    try {
      while (groups.length > 0) {
        const unreadGroups = groups;
        groups = await this.runner.runOperation(this.priority, (session) =>
          this.readGroups(session, unreadGroups),
        );
      }
      return true;
    } catch (error) {
      const isSkipped = isLinkError(error, 'transmitterOn', 'bankChanged');
      if (isSkipped && this.priority === 'background') return false;
      throw error;
    }
  }

  /** Returns the groups that remain when a background read makes way for the pilot. */
  private readGroups(session: ControllerSession, groups: BankGroup[]): Promise<BankGroup[]> {
    return runBankTransaction(session, this.priority, async (transaction) => {
      for (const [index, group] of groups.entries()) {
        this.assertNotCancelled();
        await transaction.selectBanks(group.banks);
        const reads = planReads(listGroupKeys(group), session.msp.context);
        const { results, status } = await transaction.readMessages(reads);
        Object.assign(this.values, decodeReplies(results, session.msp.context, status.activeBanks));
        this.reportStep();
        if (this.priority === 'background' && this.runner.isPilotWaiting()) {
          return groups.slice(index + 1);
        }
      }
      return [];
    });
  }

  private async runStep<Result>(
    operation: (session: ControllerSession) => Promise<Result>,
  ): Promise<Result> {
    this.assertNotCancelled();
    const result = await this.runner.runOperation(this.priority, operation);
    this.reportStep();
    return result;
  }

  private reportStep(): void {
    this.completedStepCount += 1;
    this.options.onProgress?.(Math.min(1, this.completedStepCount / this.stepCount));
  }

  private assertNotCancelled(): void {
    if (this.options.signal?.aborted) throw new LinkError('cancelled', 'The read was aborted');
  }
}

function isUsedAdjustmentKey(key: string, values: SettingValues): boolean {
  const rowPath = ADJUSTMENT_DETAIL_PATTERN.exec(key)?.[1];
  return rowPath !== undefined && (getNumber(values, `${rowPath}.function`) ?? 0) !== 0;
}
