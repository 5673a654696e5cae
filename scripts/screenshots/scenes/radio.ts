import type { Page } from 'playwright-core';
import {
  pressButton,
  pressControl,
  pressDemoControl,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';

/** Opens a tile of the receiver demo with the transmitter on. */
async function openWithTransmitter(page: Page, tileTitle: string): Promise<void> {
  await startDemo(page);
  await pressDemoControl(page, 'switch', 'Transmitter');
  await pressButton(page, tileTitle);
}

async function openLivePage(page: Page, tileTitle: string): Promise<void> {
  await openWithTransmitter(page, tileTitle);
  await waitForText(page, /^Live$/);
}

function defineScene(name: string, open: Scene['open'], isFullPage = true): Scene {
  return { name: `radio-${name}`, isFullPage, open };
}

export const scenes: Scene[] = [
  defineScene('switches', (page) => openLivePage(page, 'Switches')),
  defineScene('switches-edited', async (page) => {
    await openLivePage(page, 'Switches');
    await pressButton(page, 'Remove Rescue');
    await pressButton(page, 'Fine-tune Arm');
    await pressButton(page, 'Decrease Switch 1 on from');
  }),
  defineScene('switches-armed', async (page) => {
    await openLivePage(page, 'Switches');
    await pressDemoControl(page, 'switch', 'Arm switch');
    await waitForText(page, 'Model armed — disarm to edit');
  }),
  defineScene(
    'switches-finder',
    async (page) => {
      await openLivePage(page, 'Switches');
      await pressButton(page, 'Choose switch for Rescue');
      await pressButton(page, 'Decrease Channel');
      await pressButton(page, 'Decrease Channel');
    },
    false,
  ),
  defineScene('adjustments', async (page, captureState) => {
    await openLivePage(page, 'Adjustments');
    await captureState('radio-adjustments-empty');
    await pressButton(page, 'Add an adjustment');
    await captureState('radio-adjustments-functions');
    await pressControl(page, 'radio', 'Rotor speed at full throttle');
    await pressButton(page, 'Increase Channel');
    await pressButton(page, 'Use this switch');
    await waitForText(page, 'By knob');
    await captureState('radio-adjustments-knob');
    await pressControl(page, 'radio', 'In steps');
    await pressButton(page, /^Fine-tune Rotor speed/);
  }),
  defineScene(
    'adjustments-bank-switch',
    async (page) => {
      await openLivePage(page, 'Adjustments');
      await pressButton(page, 'Change the bank switch');
    },
    false,
  ),
  defineScene('receiver', async (page) => {
    await openLivePage(page, 'Receiver');
    await pressButton(page, 'Throttle on signal loss');
    await pressControl(page, 'radio', 'Hold last');
    await pressButton(page, 'Collective on signal loss');
    await pressControl(page, 'radio', 'Set position');
  }),
  defineScene('telemetry', async (page) => {
    await openWithTransmitter(page, 'Telemetry');
    await pressButton(page, 'Choose readings');
    await pressControl(page, 'checkbox', 'Charge left');
    await pressControl(page, 'checkbox', 'Heartbeat');
    await pressButton(page, 'Close');
  }),
  defineScene(
    'telemetry-sensors',
    async (page) => {
      await openWithTransmitter(page, 'Telemetry');
      await pressButton(page, 'Choose readings');
    },
    false,
  ),
  defineScene('ports', async (page) => {
    await openWithTransmitter(page, 'Ports');
    await pressButton(page, 'UART 3 function');
    await pressControl(page, 'radio', 'External logger');
  }),
  defineScene(
    'ports-refusal',
    async (page) => {
      await openWithTransmitter(page, 'Ports');
      await pressButton(page, 'UART 3 function');
      await page.getByText('A second receiver port').scrollIntoViewIfNeeded();
    },
    false,
  ),
  defineScene(
    'orientation-calibration',
    async (page) => {
      await openLivePage(page, 'Orientation');
      await pressButton(page, 'Calibrate level');
    },
    false,
  ),
  defineScene('switches-empty', async (page) => {
    await startDemo(page);
    await pressDemoControl(page, 'switch', 'Empty controller');
    await pressButton(page, 'Switches');
    await waitForText(page, 'No arm switch');
  }),
  defineScene('live-status-disconnected', async (page) => {
    await openLivePage(page, 'Live status');
    await pressDemoControl(page, 'switch', 'In Bluetooth range');
    await waitForText(page, 'Live readings paused');
  }),
  defineScene('orientation', (page) => openLivePage(page, 'Orientation')),
  defineScene('orientation-edited', async (page) => {
    await openLivePage(page, 'Orientation');
    await pressButton(page, 'Top faces');
    await pressControl(page, 'radio', 'Down');
  }),
  defineScene('live-status', async (page) => {
    await openLivePage(page, 'Live status');
    await waitForText(page, 'Nothing is blocking arming');
  }),
  defineScene('live-status-blocked', async (page) => {
    await startDemo(page);
    await pressDemoControl(page, 'switch', 'Empty controller');
    await pressButton(page, 'Live status');
    await waitForText(page, 'No signal from the transmitter');
  }),
  defineScene('channel-monitor', async (page) => {
    await startDemo(page, 'Simulator interface');
    await pressButton(page, 'Channel monitor');
    await waitForText(page, /^Live$/);
  }),
];
