import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { formatRelease } from '../domain/firmwareRelease';
import { decodeBatchReply } from './batch';
import { decodeApiVersion, decodeGyroRateHz, decodeFirmwareVersion, decodeUid } from './identity';
import {
  decodeAttitude,
  decodeBatteryState,
  decodeChannels,
  decodeImu,
  decodeMotorTelemetry,
  decodeReceiverChannels,
  decodeServoPulses,
} from './liveData';
import { decodeFlashChunk, decodeFlashSummary, encodeFlashRead } from './logStorage';
import { decodeMixerOverrides, decodeServoOverrides, encodeMixerOverride } from './overrides';
import { decodeStatus } from './status';

function parseHex(hex: string) {
  return hexToBytes(hex.replaceAll(' ', ''));
}

test.each([
  [
    'status',
    decodeStatus,
    '060203012100 05000000 00000000 0000 1b 00020004 0002 02060506 011a 83',
    {
      isArmed: true,
      armingDisableFlags: 0x04000200,
      activeBanks: { pid: 2, rate: 5 },
      bankCounts: { pid: 6, rate: 6 },
      motorCount: 1,
      servoCount: 26,
    },
  ],
  ['API version', decodeApiVersion, '00 0c 0a', { major: 12, minor: 10 }],
  ['UID', decodeUid, '2f003a00 01000000 ffeeddcc', '003a002f00000001ccddeeff'],
  [
    'board info',
    decodeGyroRateHz,
    `5349544c00000000 045349544c 024e58 00 0152 ${'00'.repeat(32)} 0002 a00f 01000000 0000`,
    4000,
  ],
  ['attitude', decodeAttitude, '85ff 2d00 6701', { roll: -12.3, pitch: 4.5, yaw: 359 }],
  [
    'IMU',
    decodeImu,
    '0100 0200 0002 ffff 0000 0300 000000000000',
    { accelerometer: [1, 2, 512], gyro: [-1, 0, 3] },
  ],
  ['channels', decodeChannels, 'dc05 e803', [1500, 1000]],
  ['receiver channels', decodeReceiverChannels, 'd007', [2000]],
  ['servo pulses', decodeServoPulses, 'f802', [760]],
  [
    'battery',
    decodeBatteryState,
    '01 06 8813 e803 ac08 e204 50 00',
    {
      condition: 'warning',
      cellCount: 6,
      capacityMah: 5000,
      usedCapacityMah: 1000,
      voltageV: 22.2,
      currentA: 12.5,
      chargePercent: 80,
    },
  ],
  [
    'motor telemetry',
    decodeMotorTelemetry,
    '01 204e0000 3200 b856 d430 e803 c201 f6ff',
    [
      {
        rpm: 20000,
        errorPercent: 0.5,
        voltageV: 22.2,
        currentA: 12.5,
        usedCapacityMah: 1000,
        temperaturesC: [45, -1],
      },
    ],
  ],
  [
    'flash summary',
    decodeFlashSummary,
    '03 00040000 00000008 00100000',
    { isReady: true, isSupported: true, totalBytes: 134217728, usedBytes: 4096 },
  ],
  [
    'flash chunk',
    decodeFlashChunk,
    '00010000 0200 00 4820',
    { address: 256, isCompressed: false, data: parseHex('4820') },
  ],
  ['batch', decodeBatchReply, '02 0102 00 01 ff', ['0102', '', 'ff'].map(parseHex)],
])('decodes the %s reply', (_, decodeReply, reply, expected) => {
  expect(decodeReply(parseHex(reply))).toEqual(expected);
});

test.each([
  ['status', decodeStatus, '00'.repeat(28)],
  ['channels', decodeChannels, 'dc05e8'],
  ['flash chunk', decodeFlashChunk, '00010000 0300 00 4820'],
  ['batch', decodeBatchReply, '03 0102'],
  ['mixer override', decodeMixerOverrides, ''],
  ['servo override', decodeServoOverrides, ''],
])('rejects a short %s reply', (_, decodeReply, reply) => {
  expect(() => decodeReply(parseHex(reply))).toThrow(
    expect.objectContaining({ code: 'malformedReply' }),
  );
});

test('names firmware 4.6.0 release 2.3', () => {
  expect(formatRelease(decodeFirmwareVersion(parseHex('040600')))).toBe('2.3');
});

test('counts a hold at 0 as an override, except on the unused input', () => {
  const reply = parseHex('0000 0000 c509 c509 a101' + 'c509'.repeat(24));

  expect(decodeMixerOverrides(reply)).toEqual([
    { index: 1, value: 0 },
    { index: 4, value: 417 },
  ]);
});

test('lists the overridden servos', () => {
  expect(decodeServoOverrides(parseHex('18fc' + 'd107'.repeat(7)))).toEqual([
    { index: 0, value: -1000 },
  ]);
});

test('encodes a negative mixer override', () => {
  expect(bytesToHex(encodeMixerOverride({ index: 4, value: -417 }).payload)).toBe('045ffe');
});

test('encodes a flash read', () => {
  const { payload } = encodeFlashRead({ address: 65536, size: 304, allowCompression: true });

  expect(bytesToHex(payload)).toBe('00000100300101');
});
