import type { Page } from 'playwright-core';
import { VirtualClock } from '../../dev/fakes/virtualClock';
import { createDemoFlash } from '../../dev/simulator/flightLogs/demoFlash';
import { Simulator } from '../../dev/simulator/simulator';
import { pressButton, startDemo, waitForText } from '../../e2e/support/actions';
import type { SettingValues } from '../../src/domain/settings/settingValues';

export function createDemoLogFile(overrides: SettingValues = {}): Buffer {
  const values = { ...new Simulator(new VirtualClock()).getStoredValues(), ...overrides };
  const flash = createDemoFlash({ values, firmwareVersion: '4.6.0', cellCount: 12 });
  return Buffer.from(flash.readRange(0, flash.usedBytes));
}

export async function openFlightList(page: Page) {
  await startDemo(page, 'Bench dongle');
  await pressButton(page, 'Black box');
  await waitForText(page, 'Flight 2');
}

export async function importFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import');
  await (await chooser).setFiles({ name: 'log.bbl', mimeType: 'application/octet-stream', buffer });
}
