import {
  connectBoard,
  pressButton,
  pressDemoControl,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';

/** The battery's summary is among the last to be read. */
const BATTERY_SUMMARY = /mAh/;
const RECONNECTION_DURATION_MS = 75_000;

export const scenes: Scene[] = [
  {
    name: 'home',
    isFullPage: true,
    async open(page) {
      await startDemo(page);
      await waitForText(page, BATTERY_SUMMARY);
    },
  },
  {
    name: 'home-firmware-2.2',
    async open(page) {
      await connectBoard(page, 'Trainer-380');
      await waitForText(page, BATTERY_SUMMARY);
    },
  },
  { name: 'home-simulator-interface', open: (page) => startDemo(page, 'Simulator interface') },
  {
    name: 'home-demo-controls',
    async open(page) {
      await startDemo(page);
      await pressButton(page, 'Demo controls');
    },
  },
  {
    name: 'home-unsaved-edits',
    async open(page) {
      await startDemo(page);
      await pressButton(page, 'Rates');
      await pressButton(page, 'Increase Roll speed at full stick');
      await pressButton(page, 'Back');
      await waitForText(page, 'Unsaved changes');
    },
  },
  {
    name: 'home-disconnected',
    installsClock: true,
    async open(page) {
      await page.clock.install();
      await startDemo(page);
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await page.clock.runFor(RECONNECTION_DURATION_MS);
      await waitForText(page, 'Disconnected');
    },
  },
  {
    name: 'home-armed',
    async open(page) {
      await startDemo(page);
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, 'Bluetooth is off in flight');
    },
  },
  {
    name: 'home-reconnecting',
    async open(page) {
      await startDemo(page);
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await waitForText(page, 'Reconnecting…');
    },
  },
  {
    name: 'home-review',
    async open(page) {
      await connectBoard(page, 'Trainer-380');
      await waitForText(page, BATTERY_SUMMARY);
      await pressButton(page, 'Disconnect');
      await pressButton(page, 'Options for Trainer 380');
      await pressButton(page, 'Review');
      await waitForText(page, 'Review — read-only');
    },
  },
];
