import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import recordedBankReplies from '../../test/fixtures/recordedBankReplies.json';
import { API_VERSIONS } from '../domain/apiVersion';
import { getCatalog } from '../domain/settings/catalog';
import { fromCliShape } from '../domain/settings/cliShape';
import { parseAddressId } from '../domain/settings/settingValues';
import type { MspContext } from './requests';
import { decodeReplies, encodeWrites, planReads, planReadsForWrite } from './settingsCodec';

const CONTEXT: MspContext = { apiVersion: '12.9', linkType: 'crsfStandard', servoCount: 4 };
const FIRST_BANKS = { pid: 0, rate: 0 };

/** Takes hexadecimal replies by `id` or `id:index`. Spaces are ignored. */
function createResults(replies: Record<string, string>) {
  return Object.entries(replies).map(([requestKey, reply]) => {
    const [id, ...payload] = requestKey.split(':').map(Number);
    return {
      request: { id, payload: Uint8Array.from(payload) },
      reply: hexToBytes(reply.replaceAll(' ', '')),
    };
  });
}

function encodeToHex(newValues, replies: Record<string, string>, context = CONTEXT) {
  return encodeWrites(newValues, createResults(replies), context).map(({ id, payload }) => [
    id,
    bytesToHex(payload),
  ]);
}

function listRequestIds(keys: string[], context: Partial<MspContext>) {
  return planReads(keys, { ...CONTEXT, ...context }).map(({ id }) => id);
}

describe.each(API_VERSIONS)('recorded bank messages of API %s', (apiVersion) => {
  const context = { ...CONTEXT, apiVersion };

  describe.each([
    { readId: 111, writeId: 204, section: 'rate_profiles' },
    { readId: 112, writeId: 202, section: 'profiles' },
    { readId: 94, writeId: 95, section: 'profiles' },
  ])('id $readId', ({ readId, writeId, section }) => {
    const { reply, cli } = recordedBankReplies[apiVersion][readId];
    const { values } = fromCliShape({ [section]: [cli] }, apiVersion);

    test('decodes to the CLI values', () => {
      const results = createResults({ [readId]: reply });

      expect(decodeReplies(results, context, FIRST_BANKS)).toEqual(values);
    });

    test('encodes the CLI values to the recorded bytes', () => {
      const entries = Object.entries(values).map(([id, value]) => [parseAddressId(id).key, value]);
      const zeroValues = Object.fromEntries(entries.map(([key]) => [key, 0]));
      const [[, clearedReply]] = encodeToHex(zeroValues, { [readId]: reply }, context);

      expect(encodeToHex(Object.fromEntries(entries), { [readId]: clearedReply }, context)).toEqual(
        [[writeId, reply]],
      );
    });
  });
});

describe('decodeReplies', () => {
  test('addresses a value to the selected bank of its own kind', () => {
    const results = createResults({ 112: '3200' + '00'.repeat(32), 111: '04' + '00'.repeat(37) });

    expect(decodeReplies(results, CONTEXT, { pid: 2, rate: 5 })).toMatchObject({
      'roll_p_gain@2': 50,
      'rates_type@5': 4,
    });
  });

  test('leaves out the servos that the board lacks', () => {
    const values = decodeReplies(
      createResults({ 120: '01' + '00'.repeat(16) }),
      CONTEXT,
      FIRST_BANKS,
    );

    expect(Object.keys(values).filter((key) => key.endsWith('.mid'))).toEqual(['servo.1.mid']);
  });

  test.each([
    ['a short message', { 240: '010002' }],
    ['an empty message', { 112: '' }],
    ['an empty table', { 120: '' }],
    ['an empty port table', { 54: '' }],
    ['a table with fewer rows than it announces', { 120: '02' + '00'.repeat(16) }],
    ['a table with a partial row', { 54: '00'.repeat(13) }],
    ['a table whose rows have grown', { 172: '00'.repeat(32 * 8) }],
  ])('rejects %s', (_, replies) => {
    expect(() => decodeReplies(createResults(replies), CONTEXT, FIRST_BANKS)).toThrow(
      expect.objectContaining({ code: 'malformedReply' }),
    );
  });
});

describe('encodeWrites', () => {
  test('scenario 12: keeps unknown trailing bytes', () => {
    expect(encodeToHex({ acc_trim_roll: -2 }, { 240: '0100 0200 abcdef' })).toEqual([
      [239, '0100feffabcdef'],
    ]);
  });

  test('keeps undeclared bits', () => {
    expect(
      encodeToHex({ 'feature.RPM_FILTER': 1, 'feature.RX_SERIAL': 0 }, { 36: '0a000080' }),
    ).toEqual([[37, '020000c0']]);
  });

  test('drops the motor count and changes both copies of the pole count', () => {
    const reply = '2e04 d007 e803 01 0a 00 00 fa00 01 0a000000 64646464 0100 0100 0100 0100';

    expect(encodeToHex({ 'motor_poles[0]': 14 }, { 131: reply })).toEqual([
      [222, '2e04d007e8030e0000fa00010e000000646464640100010001000100'],
    ]);
  });

  test.each([
    [
      'black box',
      { blackbox_mode: 3 },
      { 80: '01 01 02 0800 7fee4700 0000 01 05' },
      81,
      '010308007fee470000000105',
    ],
    ['debug', { debug_axis: 2 }, { 59: '52 08 03 00' }, 60, '0302'],
    ['loop rate', { pid_process_denom: 2 }, { 90: '01 05 01 00 fa00' }, 91, '0102'],
    ['current meter', { ibata_offset: -1 }, { 40: '01 06 0a 01 9001 0000' }, 41, '0a9001ffff'],
    [
      'voltage meter',
      { vbec_divider: 11 },
      { 56: '02 070a016e000a0001 0714016f000a0001' },
      57,
      '146f000b0001',
    ],
    [
      'port',
      { 'serial.20.msp_baud': 7 },
      { 54: '00 40000000 05040005 14 01000000 05040005' },
      55,
      '140100000007040005',
    ],
    ['channel failsafe', { 'rxfail.1.mode': 2 }, { 77: '00dc05 01e803' }, 78, '0102e803'],
    ['bus servo source', { 'bus_servo_source_type[17]': 1 }, { 152: '00'.repeat(18) }, 153, '1101'],
    [
      'RPM notch',
      { 'gyro_rpm_notch_q_yaw[0]': 80 },
      { '154:2': '00'.repeat(64) },
      155,
      '0200000050' + '00'.repeat(60),
    ],
    [
      'adjustment',
      { 'adjfunc.41.function': 2 },
      { '156:41': '00'.repeat(14) },
      53,
      '2902' + '00'.repeat(13),
    ],
    [
      'bus servo',
      { 'servo.10.mid': 1510 },
      { '125:9': '00'.repeat(16) },
      124,
      '09e605' + '00'.repeat(14),
    ],
    ['name', { name: 'M7' }, { 10: '4f4c44' }, 11, '4d37'],
  ])('encodes the %s request', (_, newValues, replies, expectedId, expectedPayload) => {
    expect(encodeToHex(newValues, replies)).toEqual([[expectedId, expectedPayload]]);
  });

  test('joins a mode range with its logic and link', () => {
    const replies = {
      34: '00000000 3502ec14' + '00'.repeat(72),
      238: '14 000000 35010d' + '00'.repeat(54),
    };

    expect(encodeToHex({ 'aux.1.range_start': -100 }, replies)).toEqual([[35, '0135029c14010d']]);
  });

  test("copies the active battery profile's capacity to the leading field", () => {
    const replies = { 32: '00'.repeat(27), 175: '01' };

    expect(encodeToHex({ 'bat_capacity[0]': 1, 'bat_capacity[1]': 5000 }, replies)).toEqual([
      [33, '8813' + '00'.repeat(13) + '01008813' + '00'.repeat(8)],
    ]);
  });

  test('writes only the changed rows of a table', () => {
    const newValues = { 'mixer_input.SC.max': 1000, 'mixer_input.SR.rate': -1 };

    expect(encodeToHex(newValues, { 170: '00'.repeat(174) })).toEqual([
      [171, '01ffff00000000'],
      [171, '0400000000e803'],
    ]);
  });

  test('writes ports before features, and the RPM preset before the notches', () => {
    const writes = encodeToHex(
      {
        'gyro_rpm_notch_q_roll[0]': 1,
        gyro_rpm_notch_preset: 0,
        'feature.GPS': 1,
        'serial.0.function_mask': 2,
      },
      { '154:0': '00'.repeat(64), 92: '00'.repeat(27), 36: '00000000', 54: '00'.repeat(9) },
    );

    expect(writes.map(([id]) => id)).toEqual([55, 37, 93, 155]);
  });

  test('gives the payload that restores the values as they were read', () => {
    const [write] = encodeWrites({ debug_mode: 9 }, createResults({ 59: '52080300' }), CONTEXT);

    expect(bytesToHex(write.oldPayload)).toBe('0300');
  });

  test.each([
    { debug_mode: 256 },
    { debug_mode: -1 },
    { debug_mode: 1.5 },
    { debug_mode: NaN },
    { debug_mode: '1' },
    { 'feature.GPS': 2 },
    { name: 'seventeen letters' },
    { name: 'ヘリ' },
  ])('rejects %p instead of wrapping it', (newValues) => {
    expect(() => encodeToHex(newValues, { 59: '00000000', 36: '00000000', 10: '' })).toThrow(
      expect.objectContaining({ code: 'valueNotEncodable' }),
    );
  });

  test.each([
    ['a key of another version', { error_rotation: 1 }, {}],
    ['a port that the board lacks', { 'serial.3.msp_baud': 1 }, { 54: '00'.repeat(9) }],
    ['a message that was not read', { debug_mode: 1 }, {}],
  ])('rejects %s', (_, newValues, replies) => {
    expect(() => encodeToHex(newValues, replies)).toThrow(
      expect.objectContaining({ code: 'settingUnavailable' }),
    );
  });
});

describe('planReads', () => {
  test.each(API_VERSIONS)(
    'scenario 13: no reply overruns the receiver buffer on %s',
    (apiVersion) => {
      const reads = planReads([...getCatalog(apiVersion).keys()], { ...CONTEXT, apiVersion });

      expect(reads.filter(({ id, expectedSize }) => id === 52 || expectedSize > 320)).toEqual([]);
    },
  );

  test('reads the adjustment table on USB outside a batch', () => {
    expect(planReads(['adjfunc.0.min'], { ...CONTEXT, linkType: 'usb' })).toMatchObject([
      { id: 52, expectedSize: 588, isBatchable: false },
    ]);
  });

  test("reads every adjustment's function in one request", () => {
    expect(listRequestIds(['adjfunc.0.function', 'adjfunc.41.function'], {})).toEqual([167]);
  });

  test('reads servos one at a time once there are bus servos', () => {
    expect(listRequestIds(['servo.1.mid', 'servo.9.mid'], { servoCount: 22 })).toEqual([125, 125]);
  });

  test('never reads the servo table around a write, which can add bus servos', () => {
    expect(planReadsForWrite(['servo.1.mid'], CONTEXT)).toMatchObject([{ id: 125 }]);
  });
});
