import { waitForDuration } from '../domain/clock';
import { CLEAR_SAFETY_RECORD } from '../domain/safetyRecord';
import {
  hasRadioSignal,
  listArmingDisableFlags,
} from '../domain/settings/identifiers/armingDisableFlags';
import { MSP } from '../msp/commandIds';
import { decodeGyroRateHz } from '../msp/identity';
import {
  decodeAttitude,
  decodeBatteryState,
  decodeChannels,
  decodeImu,
  decodeMotorTelemetry,
  decodeReceiverChannels,
  decodeServoPulses,
} from '../msp/liveData';
import { getReply, readWithStatus } from './batchedReads';
import { calibrateAccelerometer } from './calibration';
import type { ControllerSession, OperationRunner } from './controllerSession';
import { hasArmingFlag, readVerified, verifyDisarmed } from './controllerSession';
import { FIXED_READS } from './fixedReads';
import type { ControllerCalls, LiveStatus, RadioInput } from './hardwareCalls';
import { isLinkError, LinkError } from './linkError';

const POLL_INTERVAL_MS = 500;
/** A controller that keeps answering for this long after the request has not restarted. */
const SHUTDOWN_TIMEOUT_MS = 4000;
const RESTART_TIMEOUT_MS = 40_000;
/** Other modes enter a boot loader or USB storage. */
const REBOOT_MODE_FIRMWARE = 0;

async function isControllerAnswering({ msp }: ControllerSession): Promise<boolean> {
  try {
    await msp.readPlainStatus();
    return true;
  } catch (error) {
    if (isLinkError(error, 'timeout', 'controllerSilent', 'armedStateUnknown', 'needsUsb')) {
      return false;
    }
    throw error;
  }
}

/**
 * The board acknowledges a restart without confirming it. The evidence is a silence, or the flag
 * that is set just after booting. Returns false if the controller showed neither.
 */
export async function waitForRestart(session: ControllerSession): Promise<boolean> {
  const { clock, safety } = session;
  const startTimeMs = clock.getTimeMs();
  let wasSilent = false;
  while (clock.getTimeMs() - startTimeMs < RESTART_TIMEOUT_MS) {
    await waitForDuration(clock, POLL_INTERVAL_MS);
    if (!(await isControllerAnswering(session))) {
      wasSilent = true;
    } else if (wasSilent || hasArmingFlag(session, 'BOOT_GRACE_TIME')) {
      await readVerified(session);
      safety.isHoldRunning = false;
      await safety.recordOutcome(CLEAR_SAFETY_RECORD);
      session.reportOverrides({ mixer: {}, servos: {}, isAnyActive: false });
      return true;
    } else if (clock.getTimeMs() - startTimeMs > SHUTDOWN_TIMEOUT_MS) {
      return false;
    }
  }
  throw new LinkError('restartUnconfirmed', `No status within timeoutMs=${RESTART_TIMEOUT_MS}`);
}

async function restartController(session: ControllerSession): Promise<void> {
  await verifyDisarmed(session);
  await session.msp.sendWrite({ id: MSP.REBOOT, payload: Uint8Array.of(REBOOT_MODE_FIRMWARE) });
  if (!(await waitForRestart(session))) {
    throw new LinkError('restartUnconfirmed', 'The controller kept answering after MSP_REBOOT');
  }
}

async function readLiveStatus({ msp }: ControllerSession): Promise<LiveStatus> {
  const { attitude, imu, battery, channels, servoPulses, motorTelemetry } = FIXED_READS;
  const reads = [attitude, imu, battery, channels, servoPulses, motorTelemetry];
  const { results, status } = await readWithStatus(msp, reads);
  const [roll, pitch, yaw] = decodeImu(getReply(results, imu)).gyro;
  const batteryState = decodeBatteryState(getReply(results, battery));
  return {
    status,
    attitudeDegrees: decodeAttitude(getReply(results, attitude)),
    gyroRates: { roll, pitch, yaw },
    battery: {
      state: batteryState.condition,
      cellCount: batteryState.cellCount,
      voltageVolts: batteryState.voltageV,
      currentAmps: batteryState.currentA,
      usedCapacityMah: batteryState.usedCapacityMah,
    },
    channelsUs: decodeChannels(getReply(results, channels)),
    servoPulsesUs: decodeServoPulses(getReply(results, servoPulses)),
    motorRpms: decodeMotorTelemetry(getReply(results, motorTelemetry)).map(({ rpm }) => rpm),
  };
}

async function readRadioInput({ board, msp }: ControllerSession): Promise<RadioInput> {
  const { channels, receiverChannels } = FIXED_READS;
  const { results, status } = await readWithStatus(msp, [channels, receiverChannels]);
  const flags = listArmingDisableFlags(status.armingDisableFlags, msp.apiVersion);
  return {
    // Until it first hears a transmitter, the receiver sends resting channels that pass for a signal.
    hasSignal: board.device.transmitter !== 'off' && hasRadioSignal(flags),
    channelsUs: decodeChannels(getReply(results, channels)),
    receiverChannelsUs: decodeReceiverChannels(getReply(results, receiverChannels)),
  };
}

export function createControllerCalls(runner: OperationRunner): ControllerCalls {
  return {
    restartController: () => runner.runOperation('pilot', restartController),
    calibrateAccelerometer: () => runner.runOperation('pilot', calibrateAccelerometer),
    readGyroRateHz: (priority) =>
      runner.runOperation(priority, async ({ msp }) =>
        decodeGyroRateHz(await msp.sendRead(FIXED_READS.boardInfo)),
      ),
    readLiveStatus: () => runner.runOperation('background', readLiveStatus),
    readRadioInput: () => runner.runOperation('background', readRadioInput),
  };
}
