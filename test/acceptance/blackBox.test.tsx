import { screen } from '@testing-library/react-native';
import { createDemoFlash } from '../../dev/simulator/flightLogs/demoFlash';
import { createLogFile } from '../logs/logFixtures';
import { readContent } from '../support/flightLogs';
import { openSettingsPage, renderConnectedApp } from '../support/openSettingsPage';
import { pressControl, waitForText, waitUntil } from '../support/renderApp';

const PRESET_KEY = 'gyro_rpm_notch_preset';

/** Imports the flights that the helicopter would record with its present settings. */
async function openSuggestion({ phone, simulator }) {
  const model = { values: simulator.getStoredValues(), firmwareVersion: '4.6.0', cellCount: 12 };
  phone.fileToPick = createLogFile(readContent(createDemoFlash(model)));
  await pressControl('Black box');
  await pressControl('Import');
  await waitForText('Imported 2 flights');
  await pressControl('Latest flight');
  await waitForText('Suggested change');
}

/** Answers the save flow's prompts until `expectedText` shows with no prompt open. */
async function pressAndFinish(buttonName: string, promptButtonNames: string[]) {
  await pressControl(buttonName);
  for (const name of promptButtonNames) await pressControl(name);
}

test('acceptance check 6: Undo returns an applied filter suggestion to the original values', async () => {
  const { simulator } = await renderConnectedApp({ linkType: 'usb' });
  const originalValues = simulator.getStoredValues();
  await pressControl('Black box');
  await pressControl('Latest flight');
  await waitForText('Suggested change', 60_000);

  await pressControl('Apply');
  await waitForText('Applied and verified');
  expect(simulator.getStoredValue(PRESET_KEY)).toBe(3);
  await pressControl('Undo');

  await waitForText('Undone and verified');
  expect(simulator.getStoredValues()).toEqual(originalValues);
}, 60_000);
