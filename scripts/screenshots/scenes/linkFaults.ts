import type { Page } from 'playwright-core';
import {
  connectBoard,
  pressButton,
  reloadWithFault,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';

async function openPageWithFault(page: Page, faultName: string, title: string) {
  await reloadWithFault(page, faultName);
  await connectBoard(page, 'Red-700');
  await pressButton(page, title);
}

async function interruptSave(page: Page) {
  await openPageWithFault(page, 'droppedRatesSave', 'Rates');
  await waitForText(page, 'No changes');
  await pressButton(page, 'Increase Roll speed at full stick');
  await pressButton(page, 'Save');
  await pressButton(page, 'Done');
  await waitForText(page, 'A save was interrupted');
}

export const scenes: Scene[] = [
  {
    name: 'fault-page-loading',
    async open(page) {
      await openPageWithFault(page, 'slowBoard', 'Telemetry');
      await page.getByTestId('loading-state').waitFor();
    },
  },
  {
    name: 'fault-page-read-error',
    async open(page) {
      await openPageWithFault(page, 'unreadablePids', 'PIDs');
      await waitForText(page, 'Couldn’t read these settings');
    },
  },
  {
    name: 'fault-restore-mismatch',
    async open(page) {
      await openPageWithFault(page, 'refusedSecondPidsSave', 'Backups');
      await waitForText(page, 'Automatic backup');
      for (const name of ['Back', 'PIDs', 'Increase Roll firmness', 'Save'])
        await pressButton(page, name);
      await waitForText(page, 'Saved and verified');
      for (const name of ['Back', 'Backups', 'Automatic backup', 'Restore'])
        await pressButton(page, name);
      await waitForText(page, 'Roll firmness');
      await pressButton(page, 'Restore');
      await pressButton(page, 'Restore now');
      await waitForText(page, 'Not accepted');
    },
  },
  {
    name: 'fault-slow-save',
    async open(page) {
      await openPageWithFault(page, 'slowBoard', 'Rates');
      await waitForText(page, 'No changes');
      await pressButton(page, 'Increase Roll speed at full stick');
      await pressButton(page, 'Save');
      await waitForText(page, 'Saving…');
    },
  },
  { name: 'fault-interrupted-save', open: interruptSave },
  {
    name: 'fault-warning-on-front-screen',
    async open(page) {
      await interruptSave(page);
      await pressButton(page, 'Back');
      await pressButton(page, 'Disconnect');
      await waitForText(page, 'Check Red 700 before you fly');
    },
  },
  {
    name: 'fault-interrupted-save-details',
    async open(page) {
      await interruptSave(page);
      await pressButton(page, 'Details');
    },
  },
];
