import type { BankKind, SettingKey } from '../domain/settings/settingValues';
import type { Message, SettingRecord } from './message';
import { MESSAGES_IN_WRITE_ORDER } from './messageOrder';
import type { MspContext } from './requests';

interface IndexedRecord extends SettingRecord {
  readonly message: Message;
  readonly bankKind: BankKind | null;
}

interface RecordIndex {
  /** In write order. */
  readonly records: readonly IndexedRecord[];
  readonly readRecordByKey: ReadonlyMap<SettingKey, IndexedRecord>;
  readonly writeRecordByKey: ReadonlyMap<SettingKey, IndexedRecord>;
}

const indexCache = new Map<string, RecordIndex>();

/** Returns every record that the context reaches. */
export function getRecordIndex(context: MspContext): RecordIndex {
  const cacheKey = [context.apiVersion, context.linkType, context.servoCount].join();
  const index = indexCache.get(cacheKey) ?? createRecordIndex(context);
  indexCache.set(cacheKey, index);
  return index;
}

function createRecordIndex(context: MspContext): RecordIndex {
  const records = MESSAGES_IN_WRITE_ORDER.flatMap((message) => {
    const bankKind = message.scope === 'global' ? null : message.scope;
    return message.listRecords(context).map((record) => ({ ...record, message, bankKind }));
  });
  return {
    records,
    readRecordByKey: mapKeysToFirstRecord(records),
    writeRecordByKey: mapKeysToFirstRecord(records.filter((record) => record.write)),
  };
}

function mapKeysToFirstRecord(records: readonly IndexedRecord[]): Map<SettingKey, IndexedRecord> {
  const recordByKey = new Map<SettingKey, IndexedRecord>();
  for (const record of records) {
    for (const key of record.keys) {
      if (!recordByKey.has(key)) recordByKey.set(key, record);
    }
  }
  return recordByKey;
}
