import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { connectBoard, getControl, pressButton, waitForText } from './support/actions';
import { startPreview, type Preview } from './support/preview';

const RATE_BUTTON_NAME = 'Edit Roll speed at full stick';

let preview: Preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview.close());

async function openRates(page: Page) {
  await connectBoard(page, 'Red-700');
  await pressButton(page, 'Rates');
  await waitForText(page, 'No changes');
}

async function enterRollRate(page: Page, text: string) {
  await pressButton(page, RATE_BUTTON_NAME);
  await getControl(page, 'textbox', 'New value').fill(text);
  await pressButton(page, 'Set');
  await waitForText(page, '1 change');
}

async function deleteSavedModel(page: Page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Disconnect');
  await pressButton(page, 'Options for Red 700');
  await pressButton(page, 'Delete');
  await waitForText(page, 'Delete Red 700?');
  await pressButton(page, 'Delete');
  await waitForText(page, 'No models yet');
}

test('a saved rate is verified, and the controller reports it on the next connection', () =>
  preview.runInPage(async (page) => {
    await openRates(page);
    await enterRollRate(page, '320');

    await pressButton(page, 'Save');
    await waitForText(page, 'Saved and verified');
    // Without the saved model, the value can come only from the controller.
    await deleteSavedModel(page);
    await openRates(page);

    assert.equal(await getControl(page, 'button', RATE_BUTTON_NAME).innerText(), '320 °/s');
  }));

test('leaving a page keeps its edit and marks its tile', () =>
  preview.runInPage(async (page) => {
    await openRates(page);
    await enterRollRate(page, '320');

    await pressButton(page, 'Back');

    assert.match(await getControl(page, 'button', 'Rates').innerText(), /Unsaved changes/);
  }));
