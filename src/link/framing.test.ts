import { utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { encodeRequestFrames, ResponseAssembler } from './framing';

const decodeFrames = (frames) => frames.map((frame) => new TextDecoder().decode(frame));

function assembleResponses(notifications) {
  const assembler = new ResponseAssembler();
  return notifications
    .map((text) => assembler.addNotification(typeof text === 'string' ? utf8ToBytes(text) : text))
    .filter((response) => response !== null);
}

describe('encodeRequestFrames', () => {
  const request = { method: 'GET', path: '/api/msp?fn=1' };

  test('encodes a short request as one write', () => {
    const frames = encodeRequestFrames(request, 17, 244);

    expect(decodeFrames(frames)).toEqual(['Q29|GET /api/msp?fn=1\nX-Req: 17\n\n']);
  });

  test('continues a request that exceeds the write size', () => {
    const frames = encodeRequestFrames(request, 17, 20);

    expect(decodeFrames(frames)).toEqual(['Q29|GET /api/msp?fn=', '+1\nX-Req: 17\n\n']);
  });
});

describe('ResponseAssembler', () => {
  test('joins the chunks of a body', () => {
    expect(assembleResponses(['R200|text/plain|6|#17\n', '000', 'C09'])).toEqual([
      { status: 200, requestId: 17, body: '000C09' },
    ]);
  });

  test('completes an empty body with its header', () => {
    expect(assembleResponses(['R200|text/plain|0|#3\n'])).toEqual([
      { status: 200, requestId: 3, body: '' },
    ]);
  });

  test('decodes a character that two chunks share', () => {
    const [response] = assembleResponses([
      'R200|text/plain|3|#1\n',
      Uint8Array.of(0xe2, 0x80),
      Uint8Array.of(0x94),
    ]);

    expect(response.body).toBe('—');
  });

  test('skips stream frames and stray bytes before a header', () => {
    const responses = assembleResponses(['S|1500|12|0\n', 'FF', 'R200|text/plain|2|#2\n', '01']);

    expect(responses).toEqual([{ status: 200, requestId: 2, body: '01' }]);
  });

  test('abandons an unfinished body at the next header', () => {
    const responses = assembleResponses([
      'R200|text/plain|6|#1\n',
      'AA',
      'R200|text/plain|2|#2\n',
      'BB',
    ]);

    expect(responses).toEqual([{ status: 200, requestId: 2, body: 'BB' }]);
  });

  test('discards a body that is longer than its header says', () => {
    expect(assembleResponses(['R200|text/plain|2|#1\n', 'AABB'])).toEqual([]);
  });

  test('recovers from any sequence of notifications', () => {
    const header = fc.nat(500).map((length) => utf8ToBytes(`R200|text/plain|${length}|#1\n`));
    fc.assert(
      fc.property(fc.array(fc.oneof(fc.uint8Array(), header)), (notifications) => {
        const responses = assembleResponses([...notifications, 'R200|text/plain|2|#9\n', '0A']);

        expect(responses.at(-1)).toEqual({ status: 200, requestId: 9, body: '0A' });
      }),
    );
  });
});
