import type { Page } from 'playwright-core';
import {
  pressButton,
  pressDemoControl,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';

async function changeFirmwareWithEdit(page: Page) {
  await startDemo(page);
  await pressButton(page, 'Rates');
  await pressButton(page, 'Increase Roll speed at full stick');
  await pressDemoControl(page, 'radio', 'Firmware 2.2');
  await waitForText(page, 'Unsaved edits moved to Backups');
}

export const scenes: Scene[] = [
  { name: 'archived-edits', open: changeFirmwareWithEdit },
  {
    name: 'archived-edits-backup',
    async open(page) {
      await changeFirmwareWithEdit(page);
      await pressButton(page, 'Back');
      await pressButton(page, 'Backups');
      await waitForText(page, 'Unsaved edits');
    },
  },
];
