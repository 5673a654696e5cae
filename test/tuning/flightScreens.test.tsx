import { fireEvent, screen } from '@testing-library/react-native';
import { createFlashContent } from '../../dev/simulator/controller/dataflash';
import { importLog } from '../logs/screenFixtures';
import { createLogBytes } from '../support/flightLogs';
import { openReview } from '../support/openReview';
import { renderConnectedApp } from '../support/openSettingsPage';
import { pressControl, waitForText, waitUntil } from '../support/renderApp';

const LIST_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 240_000;

jest.setTimeout(180_000);

/** The simulator's own two flights: the first had 20 more roll feedforward, and overshoots. */
async function openDemoFlights() {
  const values = { 'roll_f_gain@0': 100, 'roll_f_gain@2': 90 };
  const app = await renderConnectedApp({ linkType: 'usb', values });
  await waitForText('Backed up today');
  await pressControl('Black box');
  await waitForText('Flight 1', LIST_TIMEOUT_MS);
  return app;
}

async function openImportedLog(bytes: Uint8Array) {
  const { phone } = await renderConnectedApp({ createFlashContent: () => createFlashContent() });
  await importLog(phone, bytes);
}

async function openFirstFlight(linkName: RegExp) {
  await pressControl('Options for Flight 1');
  await pressControl(linkName);
}

test('a comparison names the change between two flights', async () => {
  await openDemoFlights();

  await pressControl(/^Compare flights/);

  expect(await waitUntil(() => screen.getByLabelText(/^Roll.* from 120 to 100/))).toBeOnTheScreen();
});

test('going back to a tune stores its one difference in the flown bank', async () => {
  const { simulator } = await openDemoFlights();
  const originalValues = simulator.getStoredValues();

  await openFirstFlight(/^Note and tune/);
  await pressControl('Go back to this tune');
  await pressControl('Restore');
  await pressControl('Restore now');
  await waitForText('Restored and verified');

  expect(simulator.getStoredValues()).toEqual({ ...originalValues, 'roll_f_gain@0': 120 });
});

test('the list shows a note and a mark in Review', async () => {
  const { restartApp } = await openDemoFlights();
  await openFirstFlight(/^Note and tune/);
  await pressControl('Mark as good', 'switch');
  await pressControl(/^Add a note/);
  fireEvent.changeText(screen.getByLabelText('Note'), 'No wind');
  await pressControl('Save');
  await waitForText('Edit note');

  await restartApp();
  await openReview();
  await pressControl('Black box');

  expect(await waitForText(/Good flight · No wind/)).toBeOnTheScreen();
});

test('an overshooting axis links to its symptom', async () => {
  await openDemoFlights();

  await openFirstFlight(/^Stick response/);
  await waitForText('Roll overshoots', DOWNLOAD_TIMEOUT_MS);
  await pressControl(/^Flip bounces back/);

  expect(await waitUntil(() => screen.getByRole('button', { name: 'Apply' }))).toBeOnTheScreen();
});

test('a flight with a still stick gets no reading', async () => {
  await openImportedLog(createLogBytes({ 'setpoint[0]': () => 0, 'gyroADC[0]': () => 0 }));

  await openFirstFlight(/^Stick response/);

  await waitForText('Too little stick movement');
  expect(screen.queryByText('Overshoot')).toBeNull();
});

test('a tune from another firmware is refused with the reason', async () => {
  const headerLines = { 'Firmware revision': 'Rotorflight 4.5.1 (test)', rollPID: '9,9,9,9,9' };
  await openImportedLog(createLogBytes({ headspeed: () => 0 }, { headerLines }));

  await openFirstFlight(/^Note and tune/);

  await waitForText(/It flew on firmware 2\.2, and the helicopter now has 2\.3/);
  expect(screen.queryByRole('button', { name: 'Go back to this tune' })).toBeNull();
});
