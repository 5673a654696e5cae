import { utf8ToBytes } from '@noble/hashes/utils.js';
import { range } from 'es-toolkit';

import {
  END_OF_LOG_TEXT,
  EVENT,
  MARKER,
  START_LINE,
} from '../../../src/domain/blackbox/decoder/logFormat';
import { createFlashContent, type FlashContent } from '../controller/dataflash';
import { appendRun, appendUnsigned, type FrameValues, getFieldLines } from './frameEncoding';
import { createBlockContent, joinContents } from './lazyContent';

const FRAMES_PER_BLOCK = 16;
/** Beyond one byte per field: the marker, the time, and room for larger numbers and events. */
const SPARE_BYTES_PER_FRAME = 8;
const PADDING_EVENT_HEADER_BYTES = 3;
const PAGE_BYTES = 256;
const ERASED_BYTE = 0xff;
const LOOP_PERIOD_US = 1000;

export interface LogEvent {
  readonly timeS: number;
  readonly type: number;
  readonly value: number;
}

export interface LogScript {
  /** 1000 divided by a whole number. */
  readonly sampleRateHz: number;
  readonly durationS: number;
  /** The controller's clock at the first frame. */
  readonly startTimeUs: number;
  readonly headerLines: Readonly<Record<string, string>>;
  readonly fieldNames: readonly string[];
  /** Must depend on the time alone, because frames are generated in any order. */
  readonly getFrame: (timeS: number) => FrameValues;
  readonly events: readonly LogEvent[];
}

function encodeHeader({ sampleRateHz, headerLines, fieldNames }: LogScript): Uint8Array {
  const frameInterval = 1e6 / (sampleRateHz * LOOP_PERIOD_US);
  const lines = {
    'Data version': '2',
    ...getFieldLines(fieldNames),
    'Firmware type': 'Rotorflight',
    'I interval': frameInterval * FRAMES_PER_BLOCK,
    'P interval': frameInterval,
    looptime: Math.round(LOOP_PERIOD_US / Number(headerLines.pid_process_denom ?? 1)),
    ...headerLines,
  };
  const text = Object.entries(lines).map(([name, value]) => `H ${name}:${value}\n`);
  return utf8ToBytes(START_LINE + text.join(''));
}

/** A custom-data event pads every block to one size, so that any address maps to its block. */
function encodeBlock(script: LogScript, blockIndex: number, blockBytes: number): Uint8Array {
  const { sampleRateHz } = script;
  const framePeriodUs = 1e6 / sampleRateHz;
  const firstFrameIndex = blockIndex * FRAMES_PER_BLOCK;
  const bytes: number[] = [];
  appendRun(bytes, {
    iteration: (firstFrameIndex * framePeriodUs) / LOOP_PERIOD_US,
    timeUs: script.startTimeUs + firstFrameIndex * framePeriodUs,
    framePeriodUs,
    frames: range(FRAMES_PER_BLOCK).map((i) =>
      script.getFrame((firstFrameIndex + i) / sampleRateHz),
    ),
  });
  for (const { timeS, type, value } of script.events) {
    if (Math.floor((timeS * sampleRateHz) / FRAMES_PER_BLOCK) !== blockIndex) continue;
    bytes.push(MARKER.event, type);
    appendUnsigned(bytes, value);
    if (type === EVENT.flightMode) appendUnsigned(bytes, 0);
  }

  const paddingBytes = blockBytes - bytes.length - PADDING_EVENT_HEADER_BYTES;
  if (paddingBytes < 0) {
    throw new RangeError(`Frames of blockIndex=${blockIndex} exceed blockBytes=${blockBytes}`);
  }
  const block = new Uint8Array(blockBytes);
  block.set([...bytes, MARKER.event, EVENT.customData, paddingBytes]);
  return block;
}

/** The end event, and erased bytes up to the next page. */
function encodeEnd(offset: number): Uint8Array {
  const event = [MARKER.event, EVENT.endOfLog, ...utf8ToBytes(END_OF_LOG_TEXT)];
  const length = Math.ceil((offset + event.length) / PAGE_BYTES) * PAGE_BYTES - offset;
  const bytes = new Uint8Array(length).fill(ERASED_BYTE);
  bytes.set(event);
  return bytes;
}

/** A log in the firmware's format whose frames are generated only when they are read. */
export function createSyntheticLog(script: LogScript): FlashContent {
  const header = encodeHeader(script);
  const blockCount = Math.ceil((script.durationS * script.sampleRateHz) / FRAMES_PER_BLOCK);
  const blockBytes = FRAMES_PER_BLOCK * (script.fieldNames.length + SPARE_BYTES_PER_FRAME);
  const end = encodeEnd(header.length + blockCount * blockBytes);
  return joinContents([
    createFlashContent(header),
    createBlockContent(blockCount, blockBytes, (index) => encodeBlock(script, index, blockBytes)),
    createFlashContent(end),
  ]);
}
