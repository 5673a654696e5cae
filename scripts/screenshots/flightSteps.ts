import type { Page } from 'playwright-core';
import { VirtualClock } from '../../dev/fakes/virtualClock';
import type { FlashContent } from '../../dev/simulator/controller/dataflash';
import { createDemoFlash, type DemoModel } from '../../dev/simulator/flightLogs/demoFlash';
import { createSyntheticLog } from '../../dev/simulator/flightLogs/syntheticLog';
import { Simulator } from '../../dev/simulator/simulator';
import { connectBoard, pressButton, startDemo, waitForText } from '../../e2e/support/actions';
import type { SettingValues } from '../../src/domain/settings/settingValues';

const TOAST_DURATION_MS = 3300;

export function getDemoModel(overrides: SettingValues = {}): DemoModel {
  const values = { ...new Simulator(new VirtualClock()).getStoredValues(), ...overrides };
  return { values, firmwareVersion: '4.6.0', cellCount: 12 };
}

export function readContent(content: FlashContent): Buffer {
  return Buffer.from(content.readRange(0, content.usedBytes));
}

export function createDemoLogFile(overrides?: SettingValues): Buffer {
  return readContent(createDemoFlash(getDemoModel(overrides)));
}

/** A log from firmware 2.2 in which the sticks never move. */
export function createStillLogFile(startTimeUs = 0): Buffer {
  const log = createSyntheticLog({
    sampleRateHz: 500,
    durationS: 16,
    startTimeUs,
    headerLines: { 'Firmware revision': 'Rotorflight 4.5.1 (test)', rollPID: '45,90,0,100,0' },
    events: [],
    fieldNames: ['setpoint[0]', 'gyroADC[0]'],
    getFrame: () => [0, 0],
  });
  return readContent(log);
}

export async function waitForToastEnd(page: Page) {
  await page.waitForTimeout(TOAST_DURATION_MS);
}

export async function importFile(page: Page, buffer: Buffer, name = 'log.bbl') {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Import/);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function openFlightList(page: Page) {
  await startDemo(page, 'Bench dongle');
  await pressButton(page, 'Black box');
  await waitForText(page, 'Compare flights');
}

export async function importFlights(page: Page, file: Buffer) {
  await openFlightList(page);
  await importFile(page, file);
  await waitForText(page, /^Imported /);
  await waitForToastEnd(page);
}

/** Lists the flights of a real connection, then opens Model home in Review. */
export async function openReviewWithFlights(page: Page) {
  await connectBoard(page, 'Red-700');
  await waitForText(page, 'Backed up today');
  await pressButton(page, 'Black box');
  await waitForText(page, 'Flight 1');
  await pressButton(page, 'Back');
  await pressButton(page, 'Disconnect');
  await pressButton(page, 'Options for Red 700');
  await pressButton(page, 'Review');
}
