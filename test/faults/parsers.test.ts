import { readFileSync } from 'node:fs';

import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { readConfiguration } from '../../dev/simulator/controller/readConfiguration';
import { Simulator } from '../../dev/simulator/simulator';
import { API_VERSIONS } from '../../src/domain/apiVersion';
import { parseBackupFile } from '../../src/domain/backup/parseBackupFile';
import { planRestore } from '../../src/domain/backup/restore/planRestore';
import { decodeFlight } from '../../src/domain/blackbox/decodeFlight';
import { findPreviousLog } from '../../src/domain/blackbox/download/logFinder';
import { decodeHuffman } from '../../src/domain/blackbox/huffman';
import { createByteSource } from '../../src/domain/byteSource';
import { systemClock } from '../../src/domain/clock';
import { CodedError } from '../../src/domain/codedError';
import { getCatalog } from '../../src/domain/settings/catalog';
import { ResponseAssembler } from '../../src/link/framing';
import { decodeBatchReply } from '../../src/msp/batch';
import * as identity from '../../src/msp/identity';
import * as liveData from '../../src/msp/liveData';
import * as logStorage from '../../src/msp/logStorage';
import * as overrides from '../../src/msp/overrides';
import { decodeReplies, planReads } from '../../src/msp/settingsCodec';
import { decodeStatus } from '../../src/msp/status';
import { createBackupContent } from '../support/createBackupContent';
import { openLogs, skipYield } from '../support/flightLogs';

/** `FUZZ_RUNS=20000 npx jest test/faults/parsers` searches further, with a random seed. */
const FUZZ_RUNS = process.env.FUZZ_RUNS;
const PARAMETERS = FUZZ_RUNS ? { numRuns: Number(FUZZ_RUNS) } : { numRuns: 50, seed: 1 };
const TIMEOUT_MS = 3_600_000;

const HOSTILE_TEXTS = [
  ...['-1', '0', '255', '65536', '99999999999', '1e999', 'NaN', 'null', '[]', '{}', '""'],
  ...['__proto__', 'constructor', '\n', ',', ':', '=', '@', '\0'],
];

/** Gives `original` with some ranges replaced, and possibly cut off. */
function createMutations(original: Uint8Array, maxOffset = original.length) {
  const replacement = fc.oneof(
    fc.uint8Array({ maxLength: 8 }),
    fc.constantFrom(...HOSTILE_TEXTS).map(utf8ToBytes),
  );
  const splice = fc.record({ offset: fc.nat(maxOffset), length: fc.nat(8), replacement });
  return fc
    .tuple(
      fc.array(fc.noBias(splice), { maxLength: 4 }),
      fc.option(fc.nat(original.length), { freq: 2 }),
    )
    .map(([splices, cutLength]) =>
      splices
        .reduce(
          (bytes, { offset, length, replacement }) =>
            concatBytes(bytes.subarray(0, offset), replacement, bytes.subarray(offset + length)),
          original,
        )
        .subarray(0, cutLength ?? Infinity),
    );
}

/** Gives `text` with some of its words and numbers replaced, which keeps its structure. */
function createWordMutations(text: string) {
  const parts = text.split(/(\w+)/);
  const index = fc.noBias(fc.nat((parts.length - 1) / 2 - 1)).map((wordIndex) => 2 * wordIndex + 1);
  const word = fc.oneof(
    fc.constantFrom(...HOSTILE_TEXTS),
    index.map((partIndex) => parts[partIndex]),
  );
  return fc
    .array(fc.tuple(index, word), { minLength: 1, maxLength: 3 })
    .map((entries) => Object.assign([...parts], Object.fromEntries(entries)).join(''))
    .map((mutatedText) => Uint8Array.from(mutatedText, (character) => character.charCodeAt(0)));
}

function assertValueOrCodedError<Input>(
  inputs: fc.Arbitrary<Input>,
  parse: (input: Input) => unknown,
) {
  const property = fc.asyncProperty(inputs, async (input) => {
    try {
      await parse(input);
    } catch (error) {
      if (!(error instanceof CodedError)) throw error;
    }
  });
  return fc.assert(property, PARAMETERS);
}

const readFixture = (path: string) => new Uint8Array(readFileSync(`test/fixtures/${path}`));
const toText = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');

jest.setTimeout(TIMEOUT_MS);

test('a damaged notification yields no response that is longer than its input', () => {
  const header = createMutations(utf8ToBytes('R200|text/plain|6|#17\n'));
  const notification = fc.oneof(header, fc.uint8Array({ maxLength: 8 }));

  return assertValueOrCodedError(fc.array(notification), (notifications) => {
    const assembler = new ResponseAssembler();
    for (const bytes of notifications) {
      const bodyLength = assembler.addNotification(bytes)?.body.length ?? 0;
      expect(bodyLength).toBeLessThanOrEqual(concatBytes(...notifications).length);
    }
  });
});

const REPLY_DECODERS = Object.entries({
  ...identity,
  ...liveData,
  ...logStorage,
  ...overrides,
  decodeBatchReply,
  decodeStatus,
  decodeHuffman,
}).filter(([name]) => name.startsWith('decode'));

test.each(REPLY_DECODERS)('%s gives a value or a coded error for any reply', (_name, decode) =>
  assertValueOrCodedError(
    fc.oneof(fc.uint8Array(), fc.uint8Array({ maxLength: 640, size: 'max' })),
    decode,
  ),
);

test.each(API_VERSIONS)(
  'a damaged settings reply of %s gives finite values or a coded error',
  (apiVersion) => {
    const context = { apiVersion, linkType: 'usb', servoCount: 4 } as const;
    const { ram } = new Simulator(systemClock, { apiVersion }).controller.state;
    const results = planReads([...getCatalog(apiVersion).keys()], context).map((request) => {
      const reply = readConfiguration(ram, request.id, request.payload) ?? new Uint8Array();
      return createMutations(reply).map((damagedReply) => ({ request, reply: damagedReply }));
    });

    return assertValueOrCodedError(fc.oneof(...results), (result) => {
      const values = Object.values(decodeReplies([result], context, { pid: 0, rate: 0 }));
      expect(
        values.filter((value) => typeof value !== 'string' && !Number.isFinite(value)),
      ).toEqual([]);
    });
  },
);

test.each(['diff-all-2.3.txt', 'backup-version-1.json'])(
  'a damaged %s gives a backup that a restore can plan with, or a coded error',
  (name) => {
    const original = readFixture(`backups/${name}`);
    const files = fc.oneof(createMutations(original), createWordMutations(toText(original)));
    const current = createBackupContent();

    return assertValueOrCodedError(files, async (bytes) => {
      const { content } = await parseBackupFile(createByteSource(bytes));
      planRestore({ source: content, current, linkType: 'usb', isReplacement: true });
    });
  },
);

test.each(['set name = ', '# ', 'servo ', '{"values":', '{"a":['])(
  'a file of 4 MB that repeats %j gives a coded error',
  async (text) => {
    const bytes = utf8ToBytes(text.repeat(4_000_000 / text.length));

    await expect(parseBackupFile(createByteSource(bytes))).rejects.toBeInstanceOf(CodedError);
  },
);

describe('a damaged log', () => {
  const original = readFixture('blackbox/hover.bbl').subarray(0, 9000);
  const headerLength = toText(original).indexOf('\nI');
  const logs = fc.oneof(
    createMutations(original),
    createMutations(original, headerLength),
    createWordMutations(toText(original.subarray(0, headerLength))).map((header) =>
      concatBytes(header, original.subarray(headerLength)),
    ),
  );

  test('gives no more frames than it has bytes, or a coded error', () =>
    assertValueOrCodedError(logs, async (bytes) => {
      for (const log of await openLogs(bytes)) {
        const { mainFrameCount } = await decodeFlight(log, skipYield);
        expect(mainFrameCount).toBeLessThanOrEqual(bytes.length);
      }
    }));

  test('is located within the flash or not at all', () =>
    assertValueOrCodedError(logs, async (bytes) => {
      const log = await findPreviousLog(createByteSource(bytes), bytes.length);
      expect(log?.flashRange.end ?? 0).toBeLessThanOrEqual(bytes.length);
    }));
});
