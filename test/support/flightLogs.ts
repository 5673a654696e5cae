import type { FlashContent } from '../../dev/simulator/controller/dataflash';
import { createSyntheticLog, type LogScript } from '../../dev/simulator/flightLogs/syntheticLog';
import { decodeFlight } from '../../src/domain/blackbox/decodeFlight';
import { decodeLog, type LogData } from '../../src/domain/blackbox/decoder/decodeLog';
import { openLogFile } from '../../src/domain/blackbox/logFile';
import { createByteSource } from '../../src/domain/byteSource';

/** Each field's value as a function of the time in seconds. */
export type Signals = Record<string, (timeS: number) => number>;

export const skipYield = () => Promise.resolve();

export function readContent(content: FlashContent): Uint8Array {
  return content.readRange(0, content.usedBytes);
}

export function createLogBytes(signals: Signals, script: Partial<LogScript> = {}): Uint8Array {
  const log = createSyntheticLog({
    sampleRateHz: 500,
    durationS: 16,
    startTimeUs: 5_000_000,
    headerLines: {},
    events: [],
    fieldNames: Object.keys(signals),
    getFrame: (timeS) => Object.values(signals).map((getValue) => Math.round(getValue(timeS))),
    ...script,
  });
  return readContent(log);
}

export function openLogs(bytes: Uint8Array) {
  return openLogFile(createByteSource(bytes), skipYield);
}

export async function openLog(bytes: Uint8Array) {
  return (await openLogs(bytes))[0];
}

export async function createFlight(signals: Signals, script: Partial<LogScript> = {}) {
  return decodeFlight(await openLog(createLogBytes(signals, script)), skipYield);
}

/** Returns every main frame as the comma-separated values of all its fields. */
export async function listFrames(log: LogData): Promise<string[]> {
  const fieldIndexes = [...log.header.fieldNames.keys()];
  const frames: string[] = [];
  const onBlock = (getColumn: (fieldIndex: number) => Int32Array) => {
    const columns = fieldIndexes.map(getColumn);
    columns[0].forEach((_, row) => frames.push(columns.map((column) => column[row]).join()));
  };
  await decodeLog(log, { fieldIndexes, onBlock }, skipYield);
  return frames;
}
