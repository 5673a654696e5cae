import type { Clock } from '../../src/domain/clock';
import type { BluetoothState } from '../../src/link/bleTransport';
import type { Hardware } from '../../src/services';
import { createFakeLink, createSimulatedHardware } from '../fakeLink';
import { createFlashContent } from '../simulator/controller/dataflash';

function createHardwareInState(clock: Clock, bluetoothState: BluetoothState): Hardware {
  const hardware = createFakeLink({ clock });
  hardware.transport.setState(bluetoothState);
  return hardware;
}

/** The faults that occur before a connection, which the demo controls cannot reach. */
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
