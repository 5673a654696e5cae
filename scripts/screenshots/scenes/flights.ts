import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';
import {
  connectBoard,
  getControl,
  pressButton,
  pressDemoControl,
  reloadWithFault,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { SettingValues } from '../../../src/domain/settings/settingValues';
import {
  createDemoLogFile,
  createStillLogFile,
  importFile,
  importFlights,
  openFlightList,
  openReviewWithFlights,
  waitForToastEnd,
} from '../flightSteps';
import type { Scene } from '../scene';
import { VERDICT_LOGS } from '../vibrationLogs';

async function openWholeFlight(page: Page, overrides?: SettingValues) {
  await importFlights(page, createDemoLogFile(overrides));
  await pressButton(page, 'Latest flight');
  await waitForText(page, 'Before filters');
}

async function openWholeTraces(page: Page) {
  await openWholeFlight(page);
  await pressButton(page, 'Traces');
  await waitForText(page, /The worst dip/);
}

async function openBlackBoxWithFault(page: Page, faultName: string) {
  await reloadWithFault(page, faultName);
  await connectBoard(page, 'Red-700');
  await pressButton(page, 'Black box');
}

export const scenes: Scene[] = [
  { name: 'blackbox-list', open: openFlightList },
  {
    name: 'blackbox-searching',
    async open(page) {
      await openBlackBoxWithFault(page, 'slowTelemetry');
      await pressButton(page, 'Look for flights');
      await waitForText(page, 'Looking for new flights…');
    },
  },
  {
    name: 'blackbox-many',
    isFullPage: true,
    open: (page) =>
      importFlights(page, Buffer.concat(range(9).map((index) => createStillLogFile(index * 1e6)))),
  },
  {
    name: 'blackbox-armed',
    async open(page) {
      await openFlightList(page);
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, /Model armed/);
    },
  },
  {
    name: 'blackbox-empty',
    async open(page, captureState) {
      await openFlightList(page);
      await pressButton(page, 'Erase log memory');
      await captureState('blackbox-erase');
      await pressButton(page, 'Erase');
      await waitForText(page, 'Erasing the log memory');
      await captureState('blackbox-erasing');
      await waitForText(page, /^The flight controller records while/);
      await waitForToastEnd(page);
    },
  },
  {
    name: 'blackbox-options',
    async open(page) {
      await openFlightList(page);
      await pressButton(page, 'Options for Flight 2');
      await waitForText(page, 'Share log file');
    },
  },
  {
    name: 'blackbox-import-failed',
    async open(page) {
      await openFlightList(page);
      await importFile(page, Buffer.from('Shopping list'));
      await waitForText(page, 'Couldn’t import that file');
    },
  },
  {
    name: 'blackbox-slow-link',
    async open(page) {
      await openBlackBoxWithFault(page, 'slowTelemetry');
      await waitForText(page, 'Switch to fast telemetry');
    },
  },
  {
    name: 'blackbox-sd-card',
    isFullPage: true,
    async open(page) {
      await openBlackBoxWithFault(page, 'sdCardLogging');
      await waitForText(page, 'No flights yet');
      await waitForText(page, 'Fix recording settings');
    },
  },
  {
    name: 'vibration-downloading',
    async open(page) {
      await connectBoard(page, 'Red-700');
      await pressButton(page, 'Black box');
      await pressButton(page, 'Latest flight');
      await waitForText(page, 'Before filters');
    },
  },
  {
    name: 'vibration-paused',
    async open(page) {
      await connectBoard(page, 'Red-700');
      await pressButton(page, 'Black box');
      await pressButton(page, 'Latest flight');
      await waitForText(page, 'Downloading steady flight');
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, 'Download paused');
    },
  },
  {
    name: 'vibration-suggestion',
    isFullPage: true,
    async open(page) {
      await openFlightList(page);
      await pressButton(page, 'Latest flight');
      await waitForText(page, 'Download whole log');
    },
  },
  {
    name: 'vibration-applied',
    isFullPage: true,
    async open(page) {
      await openWholeFlight(page);
      await pressButton(page, /^\d+ peaks$/);
      await pressButton(page, 'Apply');
      await waitForText(page, 'Change applied');
      await waitForToastEnd(page);
    },
  },
  {
    name: 'vibration-disconnected',
    async open(page, captureState) {
      await openWholeFlight(page);
      await pressButton(page, 'Not now');
      await captureState('vibration-rejected');
      await pressButton(page, 'Reconsider');
      await captureState('vibration-offered');
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await waitForText(page, /^Reconnecting/);
    },
  },
  ...Object.entries(VERDICT_LOGS).map(([verdictName, createFile]): Scene => ({
    name: `vibration-verdict-${verdictName}`,
    isFullPage: true,
    async open(page) {
      await importFlights(page, createFile());
      await pressButton(page, 'Latest flight');
      await waitForText(page, 'Before filters');
    },
  })),
  {
    name: 'vibration-verdict-insufficient-data',
    async open(page) {
      await importFlights(page, createStillLogFile());
      await pressButton(page, 'Latest flight');
      await waitForText(page, 'Not enough data for a verdict');
    },
  },
  {
    name: 'vibration-settings-changed',
    async open(page) {
      await openWholeFlight(page, { gyro_lpf1_static_hz: 140 });
      await waitForText(page, 'The filters have changed since');
    },
  },
  {
    name: 'traces-empty',
    async open(page) {
      await openReviewWithFlights(page);
      await pressButton(page, 'Traces');
      await waitForText(page, 'Open Black box');
    },
  },
  {
    name: 'traces-downloading',
    async open(page) {
      await startDemo(page);
      await pressButton(page, 'Traces');
      await waitForText(page, 'Downloading steady flight');
      await waitForText(page, 'Head speed');
    },
  },
  {
    name: 'traces-partial',
    isFullPage: true,
    async open(page) {
      await openFlightList(page);
      await pressButton(page, 'Options for Flight 2');
      await pressButton(page, 'Traces');
      await waitForText(page, 'Download whole log');
    },
  },
  { name: 'traces-whole', isFullPage: true, open: openWholeTraces },
  {
    name: 'traces-zoomed',
    async open(page) {
      await openWholeTraces(page);
      await getControl(page, 'button', 'Zoom in').click({ clickCount: 3 });
      await waitForText(page, /Drag to pan/);
    },
  },
];
