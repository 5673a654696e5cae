import type { Clock } from '../../src/domain/clock';
import type { BluetoothState } from '../../src/link/bleTransport';
import { MSP } from '../../src/msp/commandIds';
import type { Hardware } from '../../src/services';
import { createFakeLink, createSimulatedHardware } from '../fakeLink';
import { createFlashContent } from '../simulator/controller/dataflash';

const MSP_SET_NAME = 11;
const MSP_MIXER_CONFIG = 42;
const MSP_PID_TUNING = 112;
const MSP_SET_PID_TUNING = 202;
const MSP_SET_RC_TUNING = 204;

function createHardwareInState(clock: Clock, bluetoothState: BluetoothState): Hardware {
  const hardware = createFakeLink({ clock });
  hardware.transport.setState(bluetoothState);
  return hardware;
}

function createHardwareWithReadTimeout(clock: Clock, readId: number): Hardware {
  const hardware = createFakeLink({ clock });
  hardware.simulator.onRequest(({ msp }) =>
    msp?.id === MSP.MULTIPLE_MSP && msp.payload.includes(readId)
      ? { kind: 'controllerTimeout' }
      : undefined,
  );
  return hardware;
}

/** The faults that the demo controls cannot cause. */
const FAULTY_HARDWARE: Partial<Record<string, (clock: Clock) => Hardware>> = {
  bluetoothOff: (clock) => createHardwareInState(clock, 'off'),
  bluetoothDenied: (clock) => createHardwareInState(clock, 'denied'),
  bluetoothBlocked: (clock) => createHardwareInState(clock, 'blocked'),
  oldFirmware: (clock) => createFakeLink({ clock, apiVersion: '12.7' }),
  slowTelemetry: (clock) => createFakeLink({ clock, linkType: 'crsfStandard' }),
  sdCardLogging: (clock) =>
    createFakeLink({
      clock,
      values: { blackbox_device: 2, blackbox_rate_denom: 8, blackbox_log_gyro_raw: 0 },
      createFlashContent: () => createFlashContent(),
    }),
  outOfRange(clock) {
    const hardware = createFakeLink({ clock });
    hardware.simulator.setInRange(false);
    return hardware;
  },
  slowBoard(clock) {
    const hardware = createFakeLink({ clock });
    hardware.simulator.receiver.responseDelayMs = 2500;
    return hardware;
  },
  wifiOff(clock) {
    const hardware = createFakeLink({ clock });
    hardware.simulator.receiver.board.wifiMode = 'off';
    return hardware;
  },
  otherWifi: (clock) => ({
    ...createFakeLink({ clock }),
    fetch: () => Promise.reject(new TypeError('Network request failed')),
  }),
  droppedUpload(clock) {
    const hardware = createFakeLink({ clock });
    hardware.simulator.receiver.updater.dropsNextUpload = true;
    return hardware;
  },
  bluetoothUpdate(clock) {
    const hardware = createFakeLink({ clock });
    hardware.simulator.receiver.updater.hasUploadRoute = false;
    return hardware;
  },
  unreadablePids: (clock) => createHardwareWithReadTimeout(clock, MSP_PID_TUNING),
  unreadableMixer: (clock) => createHardwareWithReadTimeout(clock, MSP_MIXER_CONFIG),
  refusedSecondPidsSave(clock) {
    const hardware = createFakeLink({ clock });
    let writeCount = 0;
    hardware.simulator.onRequest(({ msp }) => {
      if (msp?.id !== MSP_SET_PID_TUNING) return undefined;
      writeCount += 1;
      return writeCount === 2 ? { kind: 'refuseOutOfRange' } : undefined;
    });
    return hardware;
  },
  droppedRatesSave(clock) {
    const hardware = createFakeLink({ clock });
    hardware.simulator.injectFault({ kind: 'dropBeforeReply' }, MSP_SET_RC_TUNING);
    return hardware;
  },
  emptyTwoMotorDongle: (clock) =>
    createFakeLink({
      clock,
      apiVersion: '12.8',
      linkType: 'uart',
      isControllerEmpty: true,
      motorCount: 2,
    }),
  refusedName(clock) {
    const hardware = createFakeLink({ clock });
    hardware.simulator.injectFault({ kind: 'refuseOutOfRange' }, MSP_SET_NAME);
    return hardware;
  },
  silentController(clock) {
    const hardware = createFakeLink({ clock });
    hardware.simulator.controller.isSilent = true;
    return hardware;
  },
};

/** `query` is the preview's query string; `?fault=bluetoothOff` selects faulty hardware. */
export function createPreviewHardware(clock: Clock, query: string): Hardware {
  const faultName = new URLSearchParams(query).get('fault');
  if (faultName === null) return createSimulatedHardware(clock);

  const createHardware = FAULTY_HARDWARE[faultName];
  if (!createHardware) {
    throw new Error(
      `Unknown fault=${faultName}; expected one of ${Object.keys(FAULTY_HARDWARE).join(', ')}`,
    );
  }
  return createHardware(clock);
}
