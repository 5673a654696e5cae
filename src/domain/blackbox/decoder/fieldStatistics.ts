import { range } from 'es-toolkit';

import type { YieldIfDue } from '../../timeSlicer';
import { decodeLog, type LogData } from './decodeLog';
import { ENCODING } from './logFormat';
import { getHeaderNumbers } from './logHeader';

export interface FieldStatistics {
  sum: number;
  min: number;
  max: number;
}

/** Decodes every field, for comparison with other decoders. Values are unscaled. */
export async function computeFieldStatistics(
  log: LogData,
  yieldIfDue: YieldIfDue,
): Promise<Record<string, FieldStatistics>> {
  const encodings = getHeaderNumbers(log.header, 'Field I encoding');
  const fields = log.header.fieldNames.map((name, fieldIndex) => ({
    name,
    isUnsigned: encodings[fieldIndex] === ENCODING.unsigned,
    statistics: { sum: 0, min: Infinity, max: -Infinity },
  }));

  const onBlock = (getColumn: (fieldIndex: number) => Int32Array) => {
    fields.forEach(({ isUnsigned, statistics }, fieldIndex) => {
      for (const signedValue of getColumn(fieldIndex)) {
        const value = isUnsigned ? signedValue >>> 0 : signedValue;
        statistics.sum += value;
        statistics.min = Math.min(statistics.min, value);
        statistics.max = Math.max(statistics.max, value);
      }
    });
  };
  await decodeLog(log, { fieldIndexes: range(fields.length), onBlock }, yieldIfDue);
  return Object.fromEntries(fields.map(({ name, statistics }) => [name, statistics]));
}
