import { getLatestFlightOptions } from '../../dev/simulator/flightLogs/demoFlash';
import { createFlightScript } from '../../dev/simulator/flightLogs/flightScript';
import { createSyntheticLog } from '../../dev/simulator/flightLogs/syntheticLog';
import { readContent } from '../support/flightLogs';
import { renderConnectedApp } from '../support/openSettingsPage';
import { pressControl, waitForText } from '../support/renderApp';
import { createLogFile } from './logFixtures';

/** A 40-second flight of a helicopter with these settings. */
function recordFlight(values) {
  const options = getLatestFlightOptions({ values, firmwareVersion: '4.6.0', cellCount: 12 });
  return createSyntheticLog(createFlightScript({ ...options, durationS: 40, droopTimeS: 25 }));
}

/** Connects over USB to a controller whose flash holds one flight. */
export function renderWithFlight(simulatorOptions = {}) {
  return renderConnectedApp({
    linkType: 'usb',
    createFlashContent: recordFlight,
    ...simulatorOptions,
  });
}

/** From Model home. Leaves Black box open. */
export async function importLog(phone, bytes: Uint8Array) {
  phone.fileToPick = createLogFile(bytes);
  await pressControl('Black box');
  await pressControl('Import');
  await waitForText('Imported 1 flight');
}

/** Imports the flight, which spares its download, and opens its vibration screen. */
export async function openImportedFlight({ phone, simulator }) {
  await importLog(phone, readContent(recordFlight(simulator.getStoredValues())));
  await pressControl('Latest flight');
  await waitForText('Suggested change');
}
