import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import {
  connectBoard,
  getControl,
  pressButton,
  pressControl,
  pressDemoControl,
  reloadWithFault,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import { importFile, openReviewWithFlights, waitForToastEnd } from '../flightSteps';
import type { Scene } from '../scene';

const DIFF_TEXT = readFileSync('test/fixtures/backups/diff-all-2.3.txt', 'utf8');

async function startBackedUpDemo(page: Page, demoName?: 'Bench dongle') {
  await startDemo(page, demoName);
  await waitForText(page, 'Backed up today');
}

async function openBackups(page: Page, demoName?: 'Bench dongle') {
  await startBackedUpDemo(page, demoName);
  await pressButton(page, 'Backups');
}

async function importText(page: Page, text: string) {
  await importFile(page, Buffer.from(text), 'Club 580.txt');
}

async function saveIncrease(page: Page, pageTitle: string, labels: readonly string[]) {
  await pressButton(page, pageTitle);
  for (const label of labels) await pressButton(page, `Increase ${label}`);
  await pressButton(page, 'Save');
  await waitForText(page, 'No changes');
  await pressButton(page, 'Back');
}

async function openRestoreOfSavedChanges(page: Page) {
  await startBackedUpDemo(page);
  await saveIncrease(page, 'PIDs', ['Roll firmness', 'Roll attitude hold']);
  await saveIncrease(page, 'Governor', ['Rotor speed at full throttle']);
  await pressButton(page, 'Backups');
  await pressButton(page, 'Automatic backup');
  await pressButton(page, 'Restore');
  await waitForText(page, '3 changes');
}

async function openRestoreOfImport(page: Page) {
  await openBackups(page);
  await importText(page, DIFF_TEXT);
  await pressButton(page, 'Restore');
  await waitForText(page, 'Not from this flight controller');
}

async function confirmRestore(page: Page) {
  await pressButton(page, 'Restore');
  await pressButton(page, 'Restore now');
}

async function openHistory(page: Page) {
  await startBackedUpDemo(page);
  await saveIncrease(page, 'PIDs', ['Roll firmness', 'Roll attitude hold']);
  await saveIncrease(page, 'PIDs', ['Roll firmness']);
  await pressControl(page, 'tab', 'History');
  await getControl(page, 'button', 'Undo').waitFor();
  await waitForToastEnd(page);
}

export const scenes: Scene[] = [
  {
    name: 'backups',
    async open(page) {
      await openBackups(page);
      await importText(
        page,
        DIFF_TEXT.replace('defaults nosave', '').replace(/save\s*$/, 'batch end'),
      );
      await pressButton(page, 'Close');
      await pressButton(page, 'Back up now');
      await waitForText(page, /s left/);
    },
  },
  {
    name: 'backups-actions',
    async open(page) {
      await openBackups(page);
      await pressButton(page, 'Automatic backup');
    },
  },
  {
    name: 'backups-export',
    async open(page) {
      await openBackups(page);
      await pressButton(page, 'Automatic backup');
      await pressButton(page, 'Export');
    },
  },
  {
    name: 'backups-usb',
    async open(page) {
      await openBackups(page, 'Bench dongle');
      await pressButton(page, 'Back up now');
    },
  },
  {
    name: 'backups-empty-import-error',
    async open(page) {
      await openBackups(page);
      await pressButton(page, 'Automatic backup');
      await pressButton(page, 'Delete');
      await pressButton(page, 'Delete');
      await waitForToastEnd(page);
      await importText(page, DIFF_TEXT.slice(0, 1500));
      await waitForText(page, 'Nothing was imported');
    },
  },
  {
    name: 'backups-review',
    async open(page, captureState) {
      await openReviewWithFlights(page);
      await pressButton(page, 'Compare');
      await waitForText(page, 'Nothing to compare yet');
      await captureState('compare-empty');
      await pressButton(page, 'Back');
      await pressButton(page, 'Backups');
      await pressButton(page, 'Automatic backup');
    },
  },
  {
    name: 'backups-delete',
    async open(page, captureState) {
      await openBackups(page);
      await pressButton(page, 'Automatic backup');
      await pressButton(page, 'Rename');
      await captureState('backups-rename');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Automatic backup');
      await pressButton(page, 'Delete');
    },
  },
  { name: 'restore', open: openRestoreOfSavedChanges },
  {
    name: 'restore-done',
    async open(page, captureState) {
      await openRestoreOfSavedChanges(page);
      await pressButton(page, 'Restore');
      await captureState('restore-confirmation');
      await pressButton(page, 'Restore now');
      await waitForText(page, 'Restored and verified');
    },
  },
  {
    name: 'restore-writing',
    async open(page) {
      await openRestoreOfImport(page);
      await confirmRestore(page);
      await waitForText(page, /s left/);
    },
  },
  {
    name: 'restore-failed',
    async open(page, captureState) {
      await reloadWithFault(page, 'slowBoard');
      await connectBoard(page, 'Red-700');
      await pressButton(page, 'Backups');
      await importText(page, DIFF_TEXT);
      await pressButton(page, 'Restore');
      await waitForText(page, 'Nothing is changed yet');
      await captureState('restore-reading');
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await waitForText(page, 'Nothing was restored');
    },
  },
  {
    name: 'restore-outdated',
    async open(page) {
      await openRestoreOfSavedChanges(page);
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await waitForText(page, 'Read again');
    },
  },
  { name: 'restore-other-helicopter', open: openRestoreOfImport },
  {
    name: 'restore-no-differences',
    async open(page) {
      await openBackups(page);
      await pressButton(page, 'Automatic backup');
      await pressButton(page, 'Restore');
      await waitForText(page, 'Nothing to restore');
    },
  },
  {
    name: 'restore-armed',
    async open(page) {
      await openRestoreOfSavedChanges(page);
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, 'Model armed — disarm to edit');
    },
  },
  {
    name: 'restore-result',
    isFullPage: true,
    async open(page) {
      await openRestoreOfImport(page);
      for (const group of ['Rates · bank 3', 'Rates · bank 4']) {
        await pressControl(page, 'checkbox', group);
      }
      await confirmRestore(page);
      await waitForText(page, 'Restored and verified');
      await pressButton(page, /^Belongs to this helicopter/);
    },
  },
  {
    name: 'restore-unfinished',
    async open(page) {
      await openRestoreOfImport(page);
      await confirmRestore(page);
      await waitForText(page, /s left/);
      await pressButton(page, 'Demo controls');
      await pressControl(page, 'switch', 'In Bluetooth range');
      await waitForText(page, 'A restore did not finish');
    },
  },
  {
    name: 'compare-picker',
    async open(page) {
      await startBackedUpDemo(page);
      await pressButton(page, 'Compare');
    },
  },
  {
    name: 'compare',
    isFullPage: true,
    async open(page) {
      await startBackedUpDemo(page);
      await pressButton(page, 'Compare');
      await pressButton(page, 'Trainer 380');
      await pressButton(page, /^Servos & Swash/);
    },
  },
  {
    name: 'compare-borrow',
    async open(page) {
      await startBackedUpDemo(page);
      await pressButton(page, 'Compare');
      await pressButton(page, 'Trainer 380');
      await pressButton(page, 'Borrow this tune');
      await waitForText(page, 'Not from this flight controller');
    },
  },
  {
    name: 'history-empty',
    async open(page) {
      await startDemo(page);
      await pressControl(page, 'tab', 'History');
      await waitForText(page, 'No changes yet');
    },
  },
  { name: 'history', open: openHistory },
  {
    name: 'history-armed',
    async open(page) {
      await openHistory(page);
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, /Model armed/);
    },
  },
  {
    name: 'history-command-line',
    isFullPage: true,
    async open(page, captureState) {
      await openBackups(page, 'Bench dongle');
      await importText(page, DIFF_TEXT.replace('profile 0', 'profile 0\nset gov_p_limit = 33'));
      await pressButton(page, 'Restore');
      await pressButton(page, 'Compare the command-line settings too');
      await pressButton(page, 'Read and restart');
      await confirmRestore(page);
      await pressButton(page, 'Save and restart');
      await pressButton(page, 'Done');
      await pressButton(page, 'Back');
      await pressControl(page, 'tab', 'History');
      await waitForText(page, /^To take this back/);
      await pressButton(page, 'Undo');
      await waitForText(page, 'Undo this change?');
      await captureState('history-undo-long');
      await pressButton(page, 'Cancel');
    },
  },
  {
    name: 'history-undo-changed-since',
    async open(page) {
      await openHistory(page);
      await pressButton(page, 'Undo');
      await waitForText(page, 'Changed again since');
    },
  },
];
