import { omit } from 'es-toolkit';
import { CodedError } from '../domain/codedError';
import type { AddressId, SettingValues } from '../domain/settings/settingValues';
import { formatAddressId } from '../domain/settings/settingValues';
import { planReadsForWrite } from '../msp/settingsCodec';
import { blockArming } from './armingBlock';
import { isGroupActive, listGroupKeys } from './bankGroups';
import type { BankTransaction } from './bankTransaction';
import { runBankTransaction } from './bankTransaction';
import type { StatusReadResults } from './batchedReads';
import type { ControllerSession, OperationRunner } from './controllerSession';
import { assertSafeToStore } from './controllerSession';
import type { LinkErrorCode } from './linkError';
import { isLinkError, LinkError } from './linkError';
import { isRefusal } from './refusals';
import type { SettingTarget, WriteOptions, WriteReport } from './settingCalls';
import type { PlannedWrite, WriteGroup, WritePlan } from './writePlan';
import {
  decodeResults,
  listAddressIds,
  planVerifyReads,
  prepareWritePlan,
  toPayloadWrite,
} from './writePlan';

/** The fractions of the progress at which the first write and the store begin. */
const WRITE_START_FRACTION = 0.2;
const STORE_START_FRACTION = 0.8;

const VALUE_REFUSAL_CODES: readonly LinkErrorCode[] = ['outOfRange', 'rejected', 'telemetryEmpty'];
/**
 * Switch ranges and the channel map take effect at once, and can put the arm switch in its range,
 * even with a receiver's resting channels. After a block the switch must go off before it can arm.
 */
const ARMING_KEY_PATTERN = /^(aux|map)\./;

type ReportDraft = { -readonly [Field in keyof WriteReport]: WriteReport[Field] };

/** Runs the write sequence. A failure ends it, and the report tells how far it came. */
export async function writeTargets(
  runner: OperationRunner,
  targets: readonly SettingTarget[],
  options: WriteOptions,
): Promise<WriteReport> {
  const report: ReportDraft = {
    oldValues: {},
    newValues: {},
    refusedAddressIds: [],
    sentAddressIds: [],
    isStored: false,
    isReadBack: false,
    error: null,
  };
  try {
    await runner.runOperation('pilot', (session) =>
      runBankTransaction(session, 'pilot', (transaction) =>
        new WriteSequence(session, transaction, report, options).writeAndVerify(targets),
      ),
    );
  } catch (error) {
    if (!(error instanceof CodedError)) throw error;
    report.error = error as CodedError;
    if (isLinkError(error, 'armed') && report.sentAddressIds.length === 0) {
      report.refusedAddressIds = targets.map(formatAddressId);
    }
  }
  return report;
}

class WriteSequence {
  constructor(
    private readonly session: ControllerSession,
    private readonly transaction: BankTransaction,
    private readonly report: ReportDraft,
    private readonly options: WriteOptions,
  ) {}

  async writeAndVerify(targets: readonly SettingTarget[]): Promise<void> {
    const { session, transaction, report, options } = this;
    assertSafeToStore(session);
    if (targets.some(({ key }) => ARMING_KEY_PATTERN.test(key))) await blockArming(session);
    const expectedUid = options.expectedUid ?? session.identity.uid;
    const plan = await prepareWritePlan(session, transaction, targets, expectedUid);
    report.oldValues = plan.oldValues;
    report.newValues = plan.oldValues;

    const groups = [plan.activeGroup, ...plan.otherGroups];
    const writes = groups.flatMap((group) => group.writes);
    await options.onPrepared?.(plan.oldValues, writes.map(toPayloadWrite));
    await this.writeGroups(groups, writes);
    if (writes.length > 0 && report.sentAddressIds.length === 0) return;

    options.onProgress?.(STORE_START_FRACTION);
    await transaction.storeSettings();
    report.isStored = true;
    await this.readBackAfterStore(plan);
    report.isReadBack = true;
    options.onProgress?.(1);
  }

  private async writeGroups(
    groups: readonly WriteGroup[],
    allWrites: readonly PlannedWrite[],
  ): Promise<void> {
    for (const group of groups.filter(({ writes }) => writes.length > 0)) {
      await this.transaction.selectBanks(group.banks);
      for (const write of group.writes) {
        const writeFraction = allWrites.indexOf(write) / allWrites.length;
        this.options.onProgress?.(
          WRITE_START_FRACTION + writeFraction * (STORE_START_FRACTION - WRITE_START_FRACTION),
        );
        const isAccepted = await this.sendWrite(write);
        await this.readBackWrite(write, group, isAccepted);
      }
    }
  }

  /** Returns false for a refusal of this message that leaves the others free to be written. */
  private async sendWrite(write: PlannedWrite): Promise<boolean> {
    const { msp, safety } = this.session;
    const { report } = this;
    const { newValues, sentAddressIds } = report;
    const { hasUnstoredWrites } = safety.record;
    const addressIds = listAddressIds(write);

    msp.assertDisarmed();
    const uncheckedWrite = this.transaction.describeWrite(write);
    if (!hasUnstoredWrites || uncheckedWrite) {
      await safety.recordIntent({ hasUnstoredWrites: true, uncheckedWrite });
    }
    report.newValues = omit(newValues, addressIds);
    report.sentAddressIds = [...sentAddressIds, ...addressIds];
    try {
      await this.transaction.writeMessage(write);
      return true;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      Object.assign(report, { newValues, sentAddressIds });
      await safety.recordOutcome({ hasUnstoredWrites });
      this.recordRefusal(error, addressIds);
      return false;
    }
  }

  private recordRefusal(error: LinkError, addressIds: readonly AddressId[]): void {
    const isValueRefusal = VALUE_REFUSAL_CODES.includes(error.code);
    if (isValueRefusal || error.code === 'armed') {
      this.report.refusedAddressIds = [...this.report.refusedAddressIds, ...addressIds];
    }
    // Half of a port change can be an invalid combination, and storing that resets every port.
    const isPortWrite = addressIds.some((addressId) => addressId.startsWith('serial.'));
    if (!isValueRefusal || isPortWrite) throw error;
    this.report.error ??= error;
  }

  /** Every write is followed by a status. A table is read back once, after its last row. */
  private async readBackWrite(
    write: PlannedWrite,
    group: WriteGroup,
    isAccepted: boolean,
  ): Promise<void> {
    const { msp, safety } = this.session;
    const messageWrites = group.writes.filter(({ id }) => id === write.id);
    const keys = messageWrites.at(-1) === write ? messageWrites.flatMap((row) => row.keys) : [];
    try {
      this.recordValues(await this.transaction.readMessages(planReadsForWrite(keys, msp.context)));
    } catch (error) {
      const { bankKind, bank } = write;
      if (!isAccepted || bankKind === null || msp.status.activeBanks[bankKind] === bank)
        throw error;
      if (!isLinkError(error, 'bankChanged')) throw error;
      await safety.recordOutcome({ hasWrongBankWrite: true, uncheckedWrite: null });
      throw new LinkError(
        'wrongBankWritten',
        `The bank changed during id=${write.id}, bank=${bank}`,
      );
    }
    if (safety.record.uncheckedWrite) await safety.recordOutcome({ uncheckedWrite: null });
    msp.assertDisarmed();
  }

  /** The firmware corrects values on storing, so the earlier read-back no longer counts. */
  private async readBackAfterStore(plan: WritePlan): Promise<void> {
    const { activeGroup, otherGroups, correctsOnSelection } = plan;
    const { context } = this.session.msp;
    const planGroupReads = (group: WriteGroup) => planVerifyReads(listGroupKeys(group), context);
    this.report.newValues = {};

    const firstRead = await this.transaction.readMessagesAfterStore(planGroupReads(activeGroup));
    this.recordValues(firstRead);
    const isActiveGroupRead =
      !correctsOnSelection && isGroupActive(activeGroup, firstRead.status.activeBanks);
    for (const group of isActiveGroupRead ? otherGroups : [...otherGroups, activeGroup]) {
      await this.transaction.selectBanks(group.banks);
      this.recordValues(await this.transaction.readMessages(planGroupReads(group)));
    }
  }

  private recordValues(readResults: StatusReadResults): void {
    const values: SettingValues = decodeResults(readResults, this.session.msp.context);
    this.report.newValues = { ...this.report.newValues, ...values };
  }
}
