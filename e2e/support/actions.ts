import type { Locator, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

/** Screens lower in the stack stay mounted, and overlays come last in the document. */
function getTopmost(locator: Locator): Locator {
  return locator.filter({ visible: true }).last();
}

export function getControl(page: Page, role: Role, name: Name): Locator {
  return getTopmost(page.getByRole(role, { name, exact: true }));
}

export async function pressControl(page: Page, role: Role, name: Name): Promise<void> {
  await getControl(page, role, name).click();
}

/** Presses a button, a tile or a list row. The name of a row includes its subtitle. */
export async function pressButton(page: Page, name: Name): Promise<void> {
  await pressControl(page, 'button', name);
}

export async function waitForText(page: Page, text: Name): Promise<void> {
  await getTopmost(page.getByText(text)).waitFor();
}

export async function startDemo(
  page: Page,
  demoName: 'Receiver' | 'Bench dongle' | 'Simulator interface' = 'Receiver',
): Promise<void> {
  await pressButton(page, 'DEMOS');
  await pressButton(page, `${demoName} demo`);
  await getControl(page, 'tab', 'Home').waitFor();
}

/** Connects to one of the preview's simulated boards from the front screen. */
export async function connectBoard(page: Page, boardName: string): Promise<void> {
  await pressButton(page, `Connect to ${boardName}`);
  await getControl(page, 'tab', 'Home').waitFor();
}

/** Presses one control of the "Demo controls" sheet, then closes the sheet. */
export async function pressDemoControl(
  page: Page,
  role: 'switch' | 'radio',
  name: string,
): Promise<void> {
  await pressButton(page, 'Demo controls');
  await pressControl(page, role, name);
  await pressButton(page, 'Close');
}

/** Reloads the preview with one of the faults of dev/fakes/previewHardware.ts. */
export async function reloadWithFault(page: Page, faultName: string): Promise<void> {
  await page.goto(new URL(`?fault=${faultName}`, page.url()).href);
}
