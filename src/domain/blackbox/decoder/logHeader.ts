import { concatBytes } from '@noble/hashes/utils.js';

import type { ByteSource } from '../../byteSource';
import { LogError } from '../logError';
import { ENCODING, PREDICTOR, START_LINE } from './logFormat';

const READ_BYTES = 512;
const MAX_HEADER_BYTES = 16_384;
const MAX_FIELD_COUNT = 255;
const ENCODINGS: readonly number[] = Object.values(ENCODING);
const INTRA_PREDICTORS = [PREDICTOR.zero, PREDICTOR.servoCenter, PREDICTOR.batteryReference];
const INTER_PREDICTORS = [
  PREDICTOR.zero,
  PREDICTOR.previous,
  PREDICTOR.linear,
  PREDICTOR.average,
  PREDICTOR.increment,
];

/** Plain data, so it can be stored as JSON. */
export interface LogHeader {
  /** The text of each `H <name>:<value>` line, by name. */
  readonly lines: Readonly<Record<string, string>>;
  /** The offset of the first frame from the start of the log. */
  readonly sizeBytes: number;
  readonly fieldNames: readonly string[];
  /** PID loop iterations between intra frames. */
  readonly intraInterval: number;
  /** PID loop iterations between main frames. */
  readonly frameInterval: number;
  /** The nominal PID loop period; 0 when the header does not state it. */
  readonly loopPeriodUs: number;
  readonly craftName: string;
  /** Such as `4.6.0`; empty when the header does not state it. */
  readonly firmwareVersion: string;
  /** Milliseconds since the Unix epoch; null when the controller's clock was not set. */
  readonly startTimeMs: number | null;
}

/** Returns the comma-separated numbers of a line; empty when the line is absent. */
export function getHeaderNumbers({ lines }: Pick<LogHeader, 'lines'>, name: string): number[] {
  const text = lines[name];
  return text ? text.split(',').map(Number) : [];
}

function parsePositiveInteger(text: string | undefined): number | undefined {
  const value = Number(text);
  return Number.isInteger(value) && value > 0 ? value : undefined;
}

function parseStartTime(text = ''): number | null {
  const timeMs = Date.parse(text);
  return timeMs > 0 ? timeMs : null;
}

function assertFieldList(header: LogHeader, name: string, validIds: readonly number[]): void {
  const ids = getHeaderNumbers(header, name);
  if (ids.length !== header.fieldNames.length || !ids.every((id) => validIds.includes(id))) {
    throw new LogError('logUnreadable', `Header line "${name}" is incomplete or unsupported`);
  }
}

function assertDecodable(header: LogHeader): void {
  const { fieldNames, lines } = header;
  const hasTimeFields = fieldNames[0] === 'loopIteration' && fieldNames[1] === 'time';
  if (lines['Data version'] !== '2' || !hasTimeFields || fieldNames.length > MAX_FIELD_COUNT) {
    throw new LogError('logUnreadable', 'Header has an unsupported data version or field list');
  }
  assertFieldList(header, 'Field I encoding', ENCODINGS);
  assertFieldList(header, 'Field P encoding', ENCODINGS);
  assertFieldList(header, 'Field I predictor', INTRA_PREDICTORS);
  assertFieldList(header, 'Field P predictor', INTER_PREDICTORS);
}

function parseLogHeader(text: string): LogHeader {
  const entries = Array.from(
    text.matchAll(/^H ([^:\n]+):(.*)$/gm),
    ([, name = '', value = '']) => [name, value] as const,
  );
  const lines: Record<string, string> = Object.fromEntries(entries);
  const gyroPeriodUs = parsePositiveInteger(lines.looptime) ?? 0;
  const header = {
    lines,
    sizeBytes: text.length,
    fieldNames: lines['Field I name']?.split(',') ?? [],
    intraInterval: parsePositiveInteger(lines['I interval']) ?? 32,
    // Re-exported files write `1/n`.
    frameInterval: parsePositiveInteger(lines['P interval']?.split('/').at(-1)) ?? 1,
    loopPeriodUs: gyroPeriodUs * (parsePositiveInteger(lines.pid_process_denom) ?? 1),
    craftName: lines['Craft name'] ?? '',
    firmwareVersion: /\d+\.\d+\.\d+/.exec(lines['Firmware revision'] ?? '')?.[0] ?? '',
    startTimeMs: parseStartTime(lines['Log start datetime']),
  };
  assertDecodable(header);
  return header;
}

/** Reads the header at offset 0 of `source`, in small steps because the source can be the link. */
export async function readLogHeader(source: ByteSource): Promise<LogHeader> {
  const maxBytes = Math.min(source.sizeBytes, MAX_HEADER_BYTES);
  let bytes: Uint8Array = new Uint8Array(0);
  for (let offset = 0; offset < maxBytes; offset += READ_BYTES) {
    const length = Math.min(READ_BYTES, maxBytes - offset);
    bytes = concatBytes(bytes, await source.readRange(offset, length));
    if (bytes.some((byte, index) => bytes[index - 1] === 0x0a && byte !== 0x48)) break;
  }
  const text = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  if (!text.startsWith(START_LINE)) throw new LogError('notALog', 'No start line at offset=0');
  return parseLogHeader(/^(?:H [^\n]*\n)*/.exec(text)?.[0] ?? '');
}
