import { isEqual } from 'es-toolkit';

import type { Configuration } from '../../../dev/simulator/controller/configuration';
import { readBankValues } from '../../../dev/simulator/controller/settingAccess';
import { Msp } from '../../../dev/simulator/messageIds';
import { diffValues, type SettingValues } from '../../../src/domain/settings/settingValues';
import { getRecordIndex } from '../../../src/msp/recordIndex';

/** The controller keeps all servos in one payload, which the codec can also read row by row. */
const ROW_READ_IDS: Record<number, number> = { [Msp.servoConfigs]: Msp.servoConfigByIndex };
/** These messages, like the three axes of the RPM notches, decode together with another one. */
const PAIRED_READ_IDS: Record<number, number[]> = {
  [Msp.batteryProfile]: [Msp.batteryConfig],
  [Msp.modeRanges]: [Msp.modeRangesExtra],
  [Msp.modeRangesExtra]: [Msp.modeRanges],
};

interface Message {
  readonly readId: number;
  readonly index: number;
  readonly payload: Uint8Array;
}

// Decoding a whole configuration takes 10 ms, so each distinct payload is decoded once.
const valuesCache = new Map<string, SettingValues>();
const settingByteCache = new Map<string, boolean>();

function decodeMessage(configuration: Configuration, { readId, index }: Message): SettingValues {
  const { apiVersion } = configuration;
  const servoCount = configuration.getServoRecords().length;
  const keys = getRecordIndex({ apiVersion, linkType: 'usb', servoCount })
    .records.filter(({ reads }) =>
      reads.some(({ id }) => id === readId || id === ROW_READ_IDS[readId]),
    )
    .flatMap((record) => record.keys);
  return readBankValues(configuration, keys, index);
}

function getMessageValues(configuration: Configuration, message: Message): SettingValues {
  const { readId, index, payload } = message;
  const payloads =
    readId === Msp.rpmNotches
      ? [0, 1, 2].map((axis) => configuration.getPayload(readId, axis))
      : [payload, ...(PAIRED_READ_IDS[readId] ?? []).map((id) => configuration.getPayload(id))];
  const content = Buffer.concat(payloads).toString('latin1');
  const cacheKey = `${configuration.apiVersion} ${readId} ${index} ${content}`;
  const values = valuesCache.get(cacheKey) ?? decodeMessage(configuration, message);
  valuesCache.set(cacheKey, values);
  return values;
}

/** A reserved or unknown byte is one whose change alters no setting. */
function isSettingByte(configuration: Configuration, message: Message, offset: number): boolean {
  const cacheKey = `${configuration.apiVersion} ${message.readId} ${offset}`;
  if (!settingByteCache.has(cacheKey)) {
    const copy = configuration.clone();
    copy.getPayload(message.readId, message.index)[offset] ^= 0xff;
    const isSame = isEqual(decodeMessage(copy, message), decodeMessage(configuration, message));
    settingByteCache.set(cacheKey, !isSame);
  }
  return settingByteCache.get(cacheKey);
}

/** A copy of a controller's RAM or flash, which reports what has changed since its last update. */
export class ConfigurationSnapshot {
  readonly initialValues: SettingValues;
  /** Inherits the values that have not changed. */
  readonly values: Record<string, number | string>;
  private readonly payloads: Buffer[];

  constructor(configuration: Configuration) {
    const messages = configuration.listPayloads();
    this.payloads = messages.map(({ payload }) => Buffer.from(payload));
    const cacheKey = `${configuration.apiVersion} ${Buffer.concat(this.payloads).toString('latin1')}`;
    if (!valuesCache.has(cacheKey)) {
      const messageValues = messages.map((message) => getMessageValues(configuration, message));
      valuesCache.set(cacheKey, Object.assign({}, ...messageValues));
    }
    this.initialValues = valuesCache.get(cacheKey);
    this.values = Object.create(this.initialValues);
  }

  updateSnapshot(configuration: Configuration) {
    const changes = [];
    const reservedBytes: string[] = [];
    configuration.listPayloads().forEach((message, messageIndex) => {
      const oldPayload = this.payloads[messageIndex];
      if (oldPayload.equals(message.payload)) return;
      message.payload.forEach((byte, offset) => {
        if (byte === oldPayload[offset] || isSettingByte(configuration, message, offset)) return;
        reservedBytes.push(`readId=${message.readId} offset=${offset}`);
      });
      const values = getMessageValues(configuration, message);
      changes.push(...diffValues(this.values, values));
      Object.assign(this.values, values);
      this.payloads[messageIndex] = Buffer.from(message.payload);
    });
    return { changes, reservedBytes };
  }
}
