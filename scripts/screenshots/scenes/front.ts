import type { Page } from 'playwright-core';
import {
  connectBoard,
  getControl,
  pressButton,
  reloadWithFault,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';

const LONG_MODEL_NAME = 'Competition 700 with the long tail boom';

async function saveModel(page: Page, boardName: string) {
  await connectBoard(page, boardName);
  await waitForText(page, 'Backed up today');
  await pressButton(page, 'Disconnect');
  await getControl(page, 'button', `Connect to ${boardName}`).waitFor();
}

async function openModelOptions(page: Page) {
  await saveModel(page, 'Red-700');
  await pressButton(page, 'Options for Red 700');
}

function defineFaultScene(name: string, faultName: string, expectedText: string): Scene {
  return {
    name,
    async open(page) {
      await reloadWithFault(page, faultName);
      await waitForText(page, expectedText);
    },
  };
}

function defineConnectScene(name: string, faultName: string, expectedText: string): Scene {
  return {
    name,
    async open(page) {
      await reloadWithFault(page, faultName);
      await pressButton(page, 'Connect to Red-700');
      await waitForText(page, expectedText);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'front-empty', open: (page) => waitForText(page, 'Trainer-380') },
  defineFaultScene('front-nothing-nearby', 'outOfRange', 'Nothing nearby yet'),
  defineFaultScene('front-bluetooth-off', 'bluetoothOff', 'Bluetooth is off'),
  defineFaultScene('front-bluetooth-blocked', 'bluetoothBlocked', 'Bluetooth is blocked'),
  defineFaultScene('front-bluetooth-denied', 'bluetoothDenied', 'Bluetooth permission needed'),
  { name: 'front-board-picker', open: (page) => pressButton(page, 'Connect') },
  {
    name: 'front-models',
    async open(page) {
      await saveModel(page, 'Trainer-380');
      await saveModel(page, 'Red-700');
    },
  },
  { name: 'front-model-options', open: openModelOptions },
  {
    name: 'front-rename',
    async open(page) {
      await openModelOptions(page);
      await pressButton(page, 'Rename');
    },
  },
  {
    name: 'front-long-name',
    async open(page, captureState) {
      await openModelOptions(page);
      await pressButton(page, 'Rename');
      await getControl(page, 'textbox', 'Model name').fill(LONG_MODEL_NAME);
      await pressButton(page, 'Save');
      await connectBoard(page, 'Red-700');
      await captureState('home-long-name');
      await pressButton(page, 'Disconnect');
      await waitForText(page, 'Your models');
    },
  },
  {
    name: 'front-delete',
    async open(page) {
      await openModelOptions(page);
      await pressButton(page, 'Delete');
    },
  },
  { name: 'demo-picker', open: (page) => pressButton(page, 'DEMOS') },
  defineConnectScene('connect-progress', 'slowBoard', 'Connecting…'),
  defineConnectScene('connect-old-firmware', 'oldFirmware', 'Could not connect'),
  defineConnectScene('connect-silent-controller', 'silentController', 'Could not connect'),
];
