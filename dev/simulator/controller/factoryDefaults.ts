import { hexToBytes } from '@noble/hashes/utils.js';
import { range } from 'es-toolkit';

import type { ApiVersion } from '../../../src/domain/apiVersion';
import { Msp } from '../messageIds';
import { Configuration, PID_PROFILE_IDS, type BoardLayout } from './configuration';
import { correctRpmNotches } from './filterCorrections';

type HexByReadId = Readonly<Record<number, string>>;

const repeatZero = (byteCount: number) => '00'.repeat(byteCount);

const PWM_SERVO = 'dc0544fdbc02f401f4014d0100000000';

/** The firmware's replies after a factory reset. Tables are stored without their count byte. */
const DEFAULTS_12_8: HexByReadId = {
  [Msp.rates]: '04120018000000120018000000120028000000320032000000000f000f005a000f1e1e3c',
  [Msp.pidGains]: '32006400000064003200640028006400500078000a00000000000000000032003200',
  [Msp.pidProfile]:
    '0319fa000c00011e1e2d3232640f0f14020a0a0a7850050a3c0000002837284b143200192d2d0f0f140019',
  [Msp.rescueProfile]: '0000c864030a14058a02c2015e01f401140014000a00f4012c01b80b',
  [Msp.governorProfile]: 'e803282832000a0014000a64640a',
  [Msp.governorConfig]: '00c8006400140014001e000a0000000000320014050a000505',
  [Msp.name]: '',
  [Msp.mixerConfig]: '00000000000264000000000000000000000000000a',
  [Msp.mixerInputs]:
    repeatZero(6) + 'fa001efbe204'.repeat(4) + 'e8030000e803' + 'e80318fce803'.repeat(23),
  [Msp.mixerRules]: repeatZero(224),
  [Msp.servoConfigs]: PWM_SERVO.repeat(8),
  [Msp.adjustments]: repeatZero(588),
  [Msp.modeRanges]: repeatZero(80),
  [Msp.modeRangesExtra]: repeatZero(60),
  [Msp.channelFailsafes]: '00dc05'.repeat(4) + '007503' + '01dc05'.repeat(13),
  [Msp.rpmNotches]: repeatZero(64),
  [Msp.motorConfig]: '2e04d007e80304080000fa000108080808646464640100010001000100',
  [Msp.escSensorConfig]: '0000c80000000000000000000000',
  [Msp.batteryConfig]: '00000000004a01ae019a015e01640a',
  [Msp.voltageMeters]: '04070a016e000a00010714016e000a0001071e016e000a00010728016e000a0001',
  [Msp.currentMeters]: '01060a0190010000',
  [Msp.filterConfig]: '0001640000320000000000000000000000000006191400f0000214',
  [Msp.rxConfig]: '0000007503430800000000000000',
  [Msp.channelMap]: '0001030402050607',
  [Msp.rcConfig]: 'dc05fe011a044c046c070202',
  [Msp.rssiConfig]: '00640000',
  [Msp.failsafeConfig]: '0f0ae80300640001',
  [Msp.telemetryConfig]: '0001000000000000fa000800' + repeatZero(40),
  [Msp.features]: '00000020',
  [Msp.boardAlignment]: repeatZero(6),
  [Msp.sensorAlignment]: repeatZero(3),
  [Msp.sensorConfig]: '0001010000307d00000002',
  [Msp.accelerometerTrim]: repeatZero(4),
  [Msp.armingConfig]: '05',
  [Msp.advancedConfig]: '0105',
  [Msp.debugConfig]: '4f080000',
  [Msp.blackboxConfig]: '01010108007fee070000000005',
  [Msp.pilotConfig]: repeatZero(10),
  [Msp.gpsConfig]: '000501000000',
};

const DEFAULTS_12_9: HexByReadId = {
  ...DEFAULTS_12_8,
  [Msp.rates]: '0632280c00000032280c00000050320c00000064000c000000000f000f005a000f000a3c9600',
  [Msp.pidProfile]:
    '0319fa000c00012d2d3c3232640f0f14020a0a0a7850050a3c0000002837284b143200195a5a0f0f140019',
  [Msp.rescueProfile]: '0001c864030a14058a02c2015e01f401140014000a00f4012c01b80b',
  [Msp.governorProfile]: 'e803282832000a00140a0a32640a0a0000',
  [Msp.governorConfig]: '00c800640032001e00320000000f000000000019050a000500321e' + repeatZero(15),
  [Msp.servoConfigs]: PWM_SERVO.repeat(8) + 'dc050cfef401e803e8034d0100000000'.repeat(18),
  [Msp.motorConfig]: '2e04d007e80304000000fa000100000000646464640100010001000100',
  [Msp.batteryConfig]: '00000000004a01ae019a015e016423' + repeatZero(12),
  [Msp.rcConfig]: 'dc05fe010000000000000505',
  [Msp.debugConfig]: '52080000',
  [Msp.blackboxConfig]: '01010208007fee470000000105',
  [Msp.pilotConfig]: repeatZero(14),
  [Msp.flightStats]: repeatZero(12) + '0f',
  [Msp.batteryProfile]: '00',
  [Msp.smartFuelConfig]: '000a3228',
  [Msp.busServoConfig]: repeatZero(8) + '01'.repeat(10),
};

const DEFAULTS_12_10: HexByReadId = {
  ...DEFAULTS_12_9,
  [Msp.pidProfile]:
    '0319fa000c00012d2d3c3232640f0f14020a0a0a7850050a3c0000002837284b143200195a5a0f0f140019006464',
  [Msp.servoConfigs]: PWM_SERVO.repeat(8) + 'dc050cfef401f401f4014d0100000000'.repeat(18),
  [Msp.batteryConfig]:
    '00000002024a01ae019a015e016423' +
    repeatZero(18) +
    ['4a01', 'ae01', '9a01', '5e01'].map((voltage) => voltage.repeat(6)).join(''),
  [Msp.telemetryConfig]:
    '0001000000000001fa000800030405060f172b3c5a5b5d5f6061637879' + repeatZero(23),
  [Msp.features]: '00040020',
  [Msp.debugConfig]: '54080000',
};

const DEFAULTS: Readonly<Record<ApiVersion, HexByReadId>> = {
  '12.8': DEFAULTS_12_8,
  '12.9': DEFAULTS_12_9,
  '12.10': DEFAULTS_12_10,
};

function getEntryCount(readId: number, board: BoardLayout): number {
  if (readId === Msp.rates) return board.bankCounts.rate;
  if (PID_PROFILE_IDS.includes(readId)) return board.bankCounts.pid;
  return readId === Msp.rpmNotches ? 3 : 1;
}

export function createFactoryConfiguration(
  apiVersion: ApiVersion,
  board: BoardLayout,
): Configuration {
  const hexByReadId = { ...DEFAULTS[apiVersion], [Msp.serialPorts]: board.defaultSerialPortsHex };
  const payloads = Object.entries(hexByReadId).map(([key, hex]) => {
    const readId = Number(key);
    return [readId, range(getEntryCount(readId, board)).map(() => hexToBytes(hex))] as const;
  });
  const configuration = new Configuration(apiVersion, board, new Map(payloads));
  correctRpmNotches(configuration);
  return configuration;
}
