import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { getControl, pressButton, startDemo, waitForText } from './support/actions';
import { startPreview, type Preview } from './support/preview';

const SLIDER_NAME = 'Roll stick directness';
const MOVE_COUNT = 15;

let preview: Preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview.close());

async function openSlider(page: Page) {
  await startDemo(page);
  await pressButton(page, 'PIDs');
  await waitForText(page, 'No changes');
  return getControl(page, 'slider', SLIDER_NAME);
}

async function dragFinger(page: Page, box, distance: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  const getPoint = (fraction: number) => ({
    x: box.x + box.width / 2 + distance.x * fraction,
    y: box.y + box.height / 3 + distance.y * fraction,
  });
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [getPoint(0)],
  });
  for (let index = 1; index <= MOVE_COUNT; index += 1) {
    const touchPoints = [getPoint(index / MOVE_COUNT)];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a scroll that starts on a slider moves the page and not the value', () =>
  preview.runInPage(async (page) => {
    const slider = await openSlider(page);
    const box = await slider.boundingBox();
    const valueText = await slider.getAttribute('aria-valuetext');

    await dragFinger(page, box, { x: 40, y: -200 });

    assert.ok((await slider.boundingBox()).y < box.y - 100);
    assert.equal(await slider.getAttribute('aria-valuetext'), valueText);
  }));

test('a drag to the right raises the value', () =>
  preview.runInPage(async (page) => {
    const slider = await openSlider(page);
    const oldValue = Number(await slider.getAttribute('aria-valuetext'));

    await dragFinger(page, await slider.boundingBox(), { x: 60, y: 4 });

    await waitForText(page, '1 change');
    assert.ok(Number(await slider.getAttribute('aria-valuetext')) > oldValue + 20);
  }));
