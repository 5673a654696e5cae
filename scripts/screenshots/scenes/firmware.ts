import type { Page } from 'playwright-core';
import { createSampleImage } from '../../../dev/simulator/receiver/sampleFirmware';
import {
  connectBoard,
  pressButton,
  pressDemoControl,
  reloadWithFault,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';

const RECONNECTION_DURATION_MS = 75_000;

async function openWithSample(page: Page): Promise<void> {
  await pressButton(page, 'Firmware update');
  await pressButton(page, /Use the sample firmware/);
}

async function startUpdate(page: Page, faultName?: string): Promise<void> {
  if (faultName) await reloadWithFault(page, faultName);
  await connectBoard(page, 'Red-700');
  await openWithSample(page);
  await pressButton(page, 'Update');
}

async function pickFile(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  await startDemo(page);
  await pressButton(page, 'Firmware update');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose a file/);
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

function defineUpdateScene(name: string, text: string | RegExp, faultName?: string): Scene {
  return {
    name: `firmware-${name}`,
    async open(page) {
      await startUpdate(page, faultName);
      await waitForText(page, text);
    },
  };
}

export const scenes: Scene[] = [
  {
    name: 'firmware-start',
    async open(page) {
      await startDemo(page);
      await pressButton(page, 'Firmware update');
    },
  },
  {
    name: 'firmware-simulator-interface',
    isFullPage: true,
    async open(page) {
      await startDemo(page, 'Simulator interface');
      await openWithSample(page);
    },
  },
  {
    name: 'firmware-refused',
    async open(page) {
      await startDemo(page);
      await pressDemoControl(page, 'switch', 'Transmitter');
      await openWithSample(page);
      await pressButton(page, 'Update');
      await waitForText(page, 'Update not started');
    },
  },
  {
    name: 'firmware-armed',
    async open(page) {
      await startDemo(page);
      await openWithSample(page);
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, 'Bluetooth is off in flight');
    },
  },
  {
    name: 'firmware-invalid-file',
    async open(page) {
      await pickFile(page, 'littlefs.bin', new Uint8Array(1_572_864));
      await waitForText(page, 'That file cannot be used');
    },
  },
  {
    name: 'firmware-foreign-image',
    async open(page) {
      await pickFile(page, 'lamp.bin', createSampleImage(''));
      await pressButton(page, 'Update');
    },
  },
  defineUpdateScene('waiting', 'Waiting for the receiver’s WiFi', 'wifiOff'),
  defineUpdateScene('joining', /^Join the WiFi/, 'otherWifi'),
  defineUpdateScene('uploading', 'Sending over WiFi'),
  defineUpdateScene('pushing', /^1\d%$/, 'bluetoothUpdate'),
  defineUpdateScene('updated', 'Firmware updated'),
  defineUpdateScene('interrupted', 'Update not installed', 'droppedUpload'),
  {
    name: 'firmware-unconfirmed',
    installsClock: true,
    async open(page) {
      await page.clock.install();
      await startUpdate(page);
      await waitForText(page, 'Restarting the board');
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await page.clock.runFor(RECONNECTION_DURATION_MS);
      await waitForText(page, 'Update not confirmed');
    },
  },
];
