import type { Page } from 'playwright-core';
import {
  connectBoard,
  getControl,
  pressButton,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';

const SCROLL_DURATION_MS = 1500;

async function searchFor(page: Page, query: string): Promise<void> {
  await pressButton(page, 'Search');
  await getControl(page, 'textbox', 'Search settings').fill(query);
}

export const scenes: Scene[] = [
  {
    name: 'search-start',
    async open(page) {
      await pressButton(page, 'Search');
      await waitForText(page, 'By what it does');
    },
  },
  {
    name: 'search-results',
    async open(page) {
      await startDemo(page);
      await searchFor(page, 'governor');
      await waitForText(page, /matches/);
    },
  },
  {
    name: 'search-offline',
    async open(page) {
      await connectBoard(page, 'Red-700');
      await pressButton(page, 'Disconnect');
      await searchFor(page, 'servo 2');
      await waitForText(page, /matches/);
    },
  },
  {
    name: 'search-no-matches',
    async open(page) {
      await searchFor(page, 'flybar paddles');
      await waitForText(page, /Nothing matches/);
    },
  },
  {
    name: 'search-help',
    async open(page) {
      await searchFor(page, 'I-term relax');
      await pressButton(page, /Roll wind-up relief/);
      await waitForText(page, 'Command-line name');
    },
  },
  {
    name: 'search-jump',
    async open(page) {
      await startDemo(page);
      await searchFor(page, 'yaw d-term cutoff');
      await pressButton(page, /Tail damping quickness/);
      await page.getByTestId('highlighted-setting').waitFor();
      await page.waitForTimeout(SCROLL_DURATION_MS);
    },
  },
];
