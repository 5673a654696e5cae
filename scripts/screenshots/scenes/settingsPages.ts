import type { Page } from 'playwright-core';
import {
  connectBoard,
  getControl,
  pressButton,
  pressControl,
  pressDemoControl,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';
import { openPage, typeValue } from '../settingsSteps';

async function raiseRollSpeed(page: Page) {
  await openPage(page, 'Rates');
  await typeValue(page, 'Roll speed at full stick', '320');
}

async function previewConversion(page: Page, typeName: string) {
  await openPage(page, 'Rates');
  await pressButton(page, 'Rates type');
  await pressControl(page, 'radio', typeName);
}

async function searchSetting(page: Page, query: string, resultName: RegExp) {
  await pressButton(page, 'Search');
  await page.keyboard.type(query);
  await pressButton(page, resultName);
  await page.getByTestId('highlighted-setting').waitFor();
}

async function saveEscProtocol(page: Page) {
  await openPage(page, 'Motor & gearing');
  await pressButton(page, /^Signal sent to the ESC/);
  await pressControl(page, 'radio', /300/);
  await pressButton(page, 'Save');
}

export const scenes: Scene[] = [
  { name: 'rates', isFullPage: true, open: (page) => openPage(page, 'Rates') },
  {
    name: 'rates-bank-chip',
    async open(page) {
      await raiseRollSpeed(page);
      await pressDemoControl(page, 'radio', 'Bank switch position 3');
      await waitForText(page, 'save or discard to follow');
      await page.getByTestId('roll-stick').waitFor();
    },
  },
  {
    name: 'rates-saved',
    async open(page) {
      await raiseRollSpeed(page);
      await pressButton(page, 'Save');
      await waitForText(page, 'Saved and verified');
    },
  },
  {
    name: 'rates-disconnected',
    async open(page) {
      await raiseRollSpeed(page);
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await waitForText(page, 'Reconnecting');
    },
  },
  {
    name: 'rates-easy',
    isFullPage: true,
    async open(page) {
      await openPage(page, 'Rates');
      await pressControl(page, 'radio', 'Easy tuning');
      await pressControl(page, 'radio', '3D');
    },
  },
  {
    name: 'rates-easy-unsupported',
    async open(page) {
      await previewConversion(page, 'KISS');
      await pressButton(page, 'Convert');
      await pressControl(page, 'radio', 'Easy tuning');
    },
  },
  { name: 'rates-conversion', open: (page) => previewConversion(page, 'Rotorflight') },
  {
    name: 'rates-help',
    async open(page) {
      await openPage(page, 'Rates');
      await pressButton(page, 'About rates types');
    },
  },
  {
    name: 'rates-polar',
    async open(page) {
      await openPage(page, 'Rates');
      await pressButton(page, 'Stick corners');
      await pressControl(page, 'switch', 'Same feel in every direction');
      await page.getByText('Roll follows the pitch curve').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'pids-stabiliser-version',
    async open(page) {
      await openPage(page, 'PIDs');
      await pressButton(page, 'Stabiliser version');
      await pressButton(page, 'Decrease Stabiliser version');
      await getControl(page, 'button', 'Copy this bank to another').scrollIntoViewIfNeeded();
    },
  },
  { name: 'pids', isFullPage: true, open: (page) => openPage(page, 'PIDs') },
  {
    name: 'pids-armed',
    async open(page) {
      await openPage(page, 'PIDs');
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, 'Model armed');
    },
  },
  {
    name: 'pids-unconfirmed',
    async open(page) {
      await startDemo(page);
      await pressButton(page, 'PIDs');
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await pressControl(page, 'radio', 'Bank 6');
      await waitForText(page, 'Values not checked');
    },
  },
  {
    name: 'pids-review',
    async open(page) {
      await connectBoard(page, 'Red-700');
      await pressButton(page, 'PIDs');
      await waitForText(page, 'No changes');
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await pressButton(page, 'Back');
      await pressButton(page, 'Disconnect');
      await searchSetting(page, 'roll_i_gain', /^Roll attitude hold/);
    },
  },
  {
    name: 'pids-search-target',
    async open(page) {
      await startDemo(page);
      await searchSetting(page, 'cross coupling ratio', /ratio/);
      await waitForText(page, 'No changes');
      await page.waitForTimeout(600);
    },
  },
  {
    name: 'setting-help',
    async open(page) {
      await openPage(page, 'PIDs');
      await pressButton(page, 'About Roll wind-up relief');
    },
  },
  {
    name: 'setting-entry-error',
    async open(page) {
      await openPage(page, 'Rates');
      await typeValue(page, 'Roll speed at full stick', '9000');
    },
  },
  {
    name: 'setting-change-list',
    async open(page) {
      await raiseRollSpeed(page);
      await pressButton(page, 'Increase Roll feel near centre');
      await pressButton(page, '2 changes');
    },
  },
  { name: 'save-unplug-motor', open: saveEscProtocol },
  {
    name: 'save-other-changes',
    async open(page) {
      await saveEscProtocol(page);
      await pressButton(page, 'The motor is unplugged');
      await waitForText(page, 'Also changed');
    },
  },
  {
    name: 'save-restart-offer',
    async open(page) {
      await saveEscProtocol(page);
      await pressButton(page, 'The motor is unplugged');
      await pressButton(page, 'Done');
      await waitForText(page, 'Restart the flight controller?');
    },
  },
  {
    name: 'save-restart-postponed',
    async open(page) {
      await saveEscProtocol(page);
      await pressButton(page, 'The motor is unplugged');
      await pressButton(page, 'Done');
      await pressButton(page, 'Later');
    },
  },
  {
    name: 'save-mismatch-list',
    async open(page, captureState) {
      await startDemo(page);
      await searchSetting(page, 'swash_pitch_limit', /total pitch limit/);
      await typeValue(page, 'Most pitch and tilt together', '10');
      await pressButton(page, 'Save');
      await waitForText(page, 'The read-back differs');
      await captureState('save-mismatch');
      await pressButton(page, 'Done');
      await captureState('save-mismatch-row');
      await pressButton(page, '1 not accepted');
    },
  },
  {
    name: 'copy-bank',
    isFullPage: true,
    async open(page, captureState) {
      await openPage(page, 'PIDs');
      await pressButton(page, 'Copy this bank to another');
      await captureState('copy-bank-no-target');
      await pressControl(page, 'checkbox', 'Governor');
      await pressControl(page, 'radio', 'Bank 3');
      await waitForText(page, 'What changes in bank 3');
    },
  },
  {
    name: 'copy-bank-identical',
    async open(page) {
      await openPage(page, 'Rescue');
      await pressButton(page, 'Copy this bank to another');
      await pressControl(page, 'radio', 'Bank 2');
      await waitForText(page, 'Nothing to copy');
    },
  },
];
