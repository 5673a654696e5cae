import type { Page } from 'playwright-core';
import { getControl, pressButton, startDemo, waitForText } from '../../e2e/support/actions';

/** Opens a page of the receiver demo after its backup has read every bank. */
export async function openPage(page: Page, title: string): Promise<void> {
  await startDemo(page);
  await waitForText(page, 'Backed up today');
  await pressButton(page, title);
  await waitForText(page, 'No changes');
}

export async function typeValue(page: Page, label: string, text: string): Promise<void> {
  await pressButton(page, `Edit ${label}`);
  await getControl(page, 'textbox', 'New value').fill(text);
  await pressButton(page, 'Set');
}
