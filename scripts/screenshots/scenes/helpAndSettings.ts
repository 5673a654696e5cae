import type { Page } from 'playwright-core';
import { pressButton, pressControl, startDemo, waitForText } from '../../../e2e/support/actions';
import type { Scene } from '../scene';

async function openTab(page: Page, name: string): Promise<void> {
  await startDemo(page);
  await pressControl(page, 'tab', name);
}

export const scenes: Scene[] = [
  {
    name: 'help-guide',
    isFullPage: true,
    async open(page) {
      await openTab(page, 'Help');
      await pressButton(page, 'Getting connected');
    },
  },
  {
    name: 'help-troubleshooting',
    async open(page) {
      await pressButton(page, 'Settings');
      await pressButton(page, /^Help/);
      await pressControl(page, 'radio', 'Troubleshooting');
      await pressButton(page, 'Everything is slow');
    },
  },
  { name: 'app-settings', isFullPage: true, open: (page) => openTab(page, 'Settings') },
  {
    name: 'app-settings-from-front',
    isFullPage: true,
    async open(page) {
      await pressButton(page, 'Settings');
      await pressControl(page, 'radio', 'Blue');
      await pressButton(page, 'Privacy');
    },
  },
  {
    name: 'app-settings-delete',
    async open(page) {
      await pressButton(page, 'Settings');
      await pressButton(page, 'Delete all data');
      await waitForText(page, 'Delete all data?');
    },
  },
  {
    name: 'app-settings-licences',
    async open(page) {
      await pressButton(page, 'Settings');
      await pressButton(page, 'Licences');
    },
  },
];
