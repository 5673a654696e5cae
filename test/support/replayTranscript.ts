import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { VirtualClock } from '../../dev/fakes/virtualClock';
import { getRecords, getU16, getU32, hasBit } from '../../dev/simulator/bytes';
import type { Configuration } from '../../dev/simulator/controller/configuration';
import { correctBeforeStore } from '../../dev/simulator/controller/corrections';
import { createFactoryConfiguration } from '../../dev/simulator/controller/factoryDefaults';
import type { RecordedRead } from '../../dev/simulator/controller/recordedController';
import { writeValues } from '../../dev/simulator/controller/settingAccess';
import { SimulatedController } from '../../dev/simulator/controller/simulatedController';
import { createAirframe } from '../../dev/simulator/helicopter/airframe';
import { Msp } from '../../dev/simulator/messageIds';
import type { MspReply } from '../../dev/simulator/mspEndpoint';
import type { ApiVersion } from '../../src/domain/apiVersion';
import { CliInterpreter } from '../../src/domain/backup/cli/cliInterpreter';

interface MessageStep {
  readonly id: number;
  readonly request?: string;
  /** Null if the firmware restarted before it replied. */
  readonly ok: boolean | null;
  readonly reply?: string;
}

interface ActionStep {
  readonly action: string;
  readonly ms?: number;
  readonly on?: boolean;
  readonly us?: number;
}

export interface Transcript {
  readonly name: string;
  readonly start: string;
  readonly setup_cli?: readonly string[];
  readonly link?: 'crsf';
  readonly steps: readonly (MessageStep | ActionStep)[];
}

/** The host build that the transcripts were recorded on. */
const RECORDED_BOARD = {
  pwmServoCount: 8,
  motorCount: 4,
  bankCounts: { pid: 6, rate: 6 },
  defaultSerialPortsHex: ['0001', '0100', '0200', '0300', '0400', '0500', '0600', '0700']
    .map((idAndFunction) => `${idAndFunction}00000005040005`)
    .join(''),
};

const RESTING_CHANNELS = [1500, 1500, 900, 1500, 1500, ...Array<number>(13).fill(1000)];
const ARMING_BLOCKED_BIT = 16;
const CALIBRATION_BITS = [12, 23];
const RESTART_DURATION_MS = 10_000;
const IDS_WITH_COUNT_BYTE: readonly number[] = [Msp.servoConfigs, Msp.modeRangesExtra];

/** Replies that depend on the host's timing, board or log content. */
const UNCOMPARED_IDS: readonly number[] = [
  Msp.boardInfo,
  Msp.dataflashSummary,
  Msp.dataflashRead,
  Msp.channels,
];

/** Returns the factory configuration, overwritten with the recorded replies. */
export function loadRecordedConfiguration(
  apiVersion: ApiVersion,
  reads: readonly RecordedRead[],
): Configuration {
  const configuration = createFactoryConfiguration(apiVersion, RECORDED_BOARD);
  for (const { id, request, profile, reply } of reads) {
    const bytes = hexToBytes(reply).subarray(IDS_WITH_COUNT_BYTE.includes(id) ? 1 : 0);
    const index = request === undefined ? (profile ?? 0) : parseInt(request, 16);
    if (id === Msp.status) configuration.activeBanks = { pid: bytes[23], rate: bytes[25] };
    if (id === Msp.servoConfigByIndex)
      configuration.getTable(Msp.servoConfigs, 16)[index].set(bytes);
    if (!configuration.hasPayload(id)) continue;
    const isLonger = bytes.length > configuration.getPayload(id, index).length;
    if (isLonger) configuration.setPayload(id, bytes, index);
    else configuration.getPayload(id, index).set(bytes);
  }
  return configuration;
}

export function createTranscriptController(
  apiVersion: ApiVersion,
  reads: readonly RecordedRead[],
  setupLines: readonly string[] = [],
) {
  const configuration = loadRecordedConfiguration(apiVersion, reads);
  const interpreter = new CliInterpreter(apiVersion);
  setupLines.forEach((text, index) => interpreter.runLine({ lineNumber: index + 1, text }));
  writeValues(configuration, interpreter.values);
  if (setupLines.length > 0) correctBeforeStore(configuration);

  const clock = new VirtualClock();
  const identity = { apiVersion, variant: 'RTFL', uid: '000000000000000100000002' };
  const airframe = createAirframe();
  return {
    clock,
    controller: new SimulatedController({ clock, identity, configuration, airframe }),
  };
}

/** Returns the arming-disable bits that do not depend on the host's timing at this step. */
function listComparedBits({ steps }: Transcript, stepIndex: number, apiVersion: ApiVersion) {
  const calibrates = steps.some((step) => 'id' in step && step.id === Msp.calibrateAccelerometer);
  const isAfterAction = stepIndex > 0 && 'action' in steps[stepIndex - 1];
  const [armSwitchBit, ...overrideBits] = apiVersion === '12.8' ? [25] : [26, 25];
  return [
    ARMING_BLOCKED_BIT,
    ...overrideBits,
    ...(calibrates ? CALIBRATION_BITS : []),
    ...(isAfterAction ? [armSwitchBit] : []),
  ];
}

function describeStatus(status: Uint8Array, comparedBits: number[]) {
  return {
    isArmed: hasBit(status[6], 0),
    armingDisableBits: comparedBits.filter((bit) => hasBit(getU32(status, 17), bit)),
    banksAndOutputs: bytesToHex(status.subarray(21)),
  };
}

function describeReply(id: number, reply: MspReply, comparedBits: number[]): unknown {
  if (typeof reply === 'string') return reply;
  if (id === Msp.status) return describeStatus(reply, comparedBits);
  if (id === Msp.servoPulses) return getRecords(reply, 2).map((pulse) => getU16(pulse, 0));
  return UNCOMPARED_IDS.includes(id) ? 'reply' : bytesToHex(reply);
}

function getRecordedReply({ ok, reply = '' }: MessageStep): MspReply {
  if (ok === null) return 'silence';
  return ok ? hexToBytes(reply) : 'error';
}

/** The firmware truncates a pulse where the simulator rounds it. */
function allowRounding(expected: unknown): unknown {
  return Array.isArray(expected)
    ? expected.map((us: number) => expect.closeTo(us, -0.5))
    : expected;
}

/** Sends the transcript's requests and returns the simulated replies beside the recorded ones. */
export async function replayTranscript(
  { clock, controller }: ReturnType<typeof createTranscriptController>,
  transcript: Transcript,
) {
  const { steps, link } = transcript;
  let channels: number[] | null = null;
  const setChannel = (index: number, pulseUs: number) => {
    channels = (channels ?? RESTING_CHANNELS).map((us, other) => (other === index ? pulseUs : us));
    controller.setReceiverChannels(channels);
  };
  const runAction = async ({ action, ms = 0, on, us = 0 }: ActionStep) => {
    if (action === 'receiver_on' || action === 'arm_switch') setChannel(5, on ? 2000 : 1000);
    if (action === 'set_aux2') setChannel(6, us);
    // The recorder stopped sending the arm switch when the firmware restarted.
    if (action === 'reconnect' && channels) setChannel(5, 1000);
    if (action === 'power_cycle') controller.restartFirmware(0);
    const isLongWait = action === 'reconnect' || action === 'wait_until_erased';
    await clock.advanceBy(isLongWait ? RESTART_DURATION_MS : ms);
  };

  const actual: unknown[] = [];
  const expected: unknown[] = [];
  for (const [stepIndex, step] of steps.entries()) {
    if ('action' in step) {
      await runAction(step);
      continue;
    }
    const { id, request = '' } = step;
    const comparedBits = listComparedBits(transcript, stepIndex, controller.state.ram.apiVersion);
    const reply = controller.handleRequest(id, hexToBytes(request), link ?? 'usb');
    actual.push({ stepIndex, id, reply: describeReply(id, reply, comparedBits) });
    const recordedReply = describeReply(id, getRecordedReply(step), comparedBits);
    expected.push({ stepIndex, id, reply: allowRounding(recordedReply) });
  }
  return { actual, expected };
}
