import { fireEvent, screen } from '@testing-library/react-native';
import { createFlashContent } from '../../dev/simulator/controller/dataflash';
import { getSmoothNoise } from '../../dev/simulator/flightLogs/noise';
import { createLogFile, joinLogs } from '../logs/logFixtures';
import { createLogBytes } from '../support/flightLogs';
import { openReview } from '../support/openReview';
import { renderConnectedApp } from '../support/openSettingsPage';
import { pressControl, waitForText, waitUntil } from '../support/renderApp';

/** A log whose only setting is `roll_p_gain`. */
function createTuneLog(rollPGain: number, firmwareVersion = '4.6.0') {
  const headerLines = {
    'Firmware revision': `Rotorflight ${firmwareVersion} (test)`,
    rollPID: String(rollPGain),
  };
  return createLogBytes({ headspeed: () => 0 }, { durationS: 1, headerLines });
}

async function importFlights(...logs: Uint8Array[]) {
  const app = await renderConnectedApp({ createFlashContent: () => createFlashContent() });
  await waitForText('Backed up today');
  app.phone.fileToPick = createLogFile(joinLogs(...logs));
  await pressControl('Black box');
  await pressControl('Import');
  await waitForText(/^Imported /);
  return app;
}

async function openFirstFlight(linkName: RegExp) {
  await pressControl('Options for Flight 1');
  await pressControl(linkName);
}

test('a comparison names the change between two flights', async () => {
  await importFlights(createTuneLog(47), createTuneLog(53));

  await pressControl(/^Compare flights/);

  expect(await waitUntil(() => screen.getByLabelText(/^Roll.* from 47 to 53/))).toBeOnTheScreen();
});

test('going back to a tune stores it in the chosen bank only', async () => {
  const { simulator } = await importFlights(createTuneLog(47));
  const originalValues = simulator.getStoredValues();
  await openFirstFlight(/^Note and tune/);

  const [pidBankButton] = screen.getAllByRole('radio', { name: /^Bank 3/ });
  fireEvent.press(pidBankButton);
  await pressControl('Go back to this tune');
  await pressControl('Restore');
  await pressControl('Restore now');
  await waitForText('Restored and verified');

  expect(simulator.getStoredValues()).toEqual({ ...originalValues, 'roll_p_gain@2': 47 });
});

test('a tune from another firmware is refused with the reason', async () => {
  await importFlights(createTuneLog(47, '4.5.1'));

  await openFirstFlight(/^Note and tune/);

  await waitForText(/It flew on firmware 2\.2, and the helicopter now has 2\.3/);
  expect(screen.queryByRole('button', { name: 'Go back to this tune' })).toBeNull();
});

test('the list shows a note and a mark in Review', async () => {
  const { restartApp } = await importFlights(createTuneLog(47));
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
  const getStick = (timeS) => 150 * getSmoothNoise(timeS / 0.1, 1);
  // After a step of the stick, the rate stays 50 % too high for 0.1 s.
  const getRate = (timeS) => 1.5 * getStick(timeS - 0.03) - 0.5 * getStick(timeS - 0.13);
  await importFlights(createLogBytes({ 'setpoint[0]': getStick, 'gyroADC[0]': getRate }));

  await openFirstFlight(/^Stick response/);
  await waitForText('Roll overshoots');
  await pressControl(/^Flip bounces back/);

  expect(await waitUntil(() => screen.getByRole('button', { name: 'Apply' }))).toBeOnTheScreen();
});

test('a flight with a still stick gets no reading', async () => {
  await importFlights(createLogBytes({ 'setpoint[0]': () => 0, 'gyroADC[0]': () => 0 }));

  await openFirstFlight(/^Stick response/);

  await waitForText('Too little stick movement');
  expect(screen.queryByText('Overshoot')).toBeNull();
});
