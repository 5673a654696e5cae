import type { Page } from 'playwright-core';
import {
  getControl,
  pressButton,
  pressControl,
  pressDemoControl,
  connectBoard,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';

async function openPage(page: Page, title: string) {
  await startDemo(page);
  await waitForText(page, 'Backed up today');
  await pressButton(page, title);
  await waitForText(page, 'No changes');
}

async function typeValue(page: Page, label: string, text: string) {
  await pressButton(page, `Edit ${label}`);
  await getControl(page, 'textbox', 'New value').fill(text);
  await pressButton(page, 'Set');
}

async function openReview(page: Page) {
  await connectBoard(page, 'Red-700');
  await waitForText(page, 'Backed up today');
  await pressButton(page, 'Disconnect');
  await pressButton(page, 'Options for Red 700');
  await pressButton(page, 'Review');
  await waitForText(page, 'Review — read-only');
}

async function prepareHeadSpeed(page: Page) {
  await openReview(page);
  await pressButton(page, 'Governor');
  await pressButton(page, 'Prepare changes');
  await typeValue(page, 'Rotor speed at full throttle', '1650');
}

async function prepareAndConnect(page: Page) {
  await prepareHeadSpeed(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Rates');
  await typeValue(page, 'Roll speed at full stick', '300');
  await pressButton(page, 'Back');
  await pressButton(page, 'Connect');
  await waitForText(page, 'Disarmed');
}

function defineReviewScene(name: string, title: string): Scene {
  return {
    name: `review-${name}`,
    async open(page) {
      await openReview(page);
      await pressButton(page, title);
      await waitForText(page, 'Read today');
    },
  };
}

export const scenes: Scene[] = [
  { name: 'governor', isFullPage: true, open: (page) => openPage(page, 'Governor') },
  {
    name: 'governor-modes',
    async open(page) {
      await openPage(page, 'Governor');
      await pressButton(page, 'What holds rotor speed');
    },
  },
  {
    name: 'governor-bypass',
    async open(page) {
      await openPage(page, 'Governor');
      await pressButton(page, 'Bypass throttle curve');
      await typeValue(page, 'Bypass throttle, point 1', '70');
      await pressButton(page, 'Make flat');
      await typeValue(page, 'Bypass throttle, point 1', '95');
      await pressControl(page, 'radio', 'Point 2');
      await typeValue(page, 'Bypass throttle, point 2', '82');
      await pressButton(page, 'Mirror side');
    },
  },
  {
    name: 'governor-armed',
    async open(page) {
      await openPage(page, 'Governor');
      await pressButton(page, 'Read all banks');
      await getControl(page, 'button', 'Read all banks').waitFor({ state: 'detached' });
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, 'Model armed');
    },
  },
  {
    name: 'rescue',
    isFullPage: true,
    async open(page) {
      await openPage(page, 'Rescue');
      await typeValue(page, 'How long rescue climbs', '1.8');
    },
  },
  {
    name: 'rescue-off',
    async open(page) {
      await openPage(page, 'Rescue');
      await pressButton(page, 'What the rescue switch does');
      await pressControl(page, 'radio', 'Off');
    },
  },
  {
    name: 'filters',
    isFullPage: true,
    async open(page) {
      await openPage(page, 'Filters');
      await pressControl(page, 'radio', 'Low');
      await pressButton(page, 'Custom rotor notches');
    },
  },
  {
    name: 'filters-custom',
    async open(page) {
      await openPage(page, 'Filters');
      await pressButton(page, 'Custom rotor notches');
      await pressButton(page, 'Customise');
      await pressButton(page, 'Add a notch');
      await getControl(page, 'button', 'Add a notch').scrollIntoViewIfNeeded();
    },
  },
  { name: 'motor', isFullPage: true, open: (page) => openPage(page, 'Motor & gearing') },
  {
    name: 'motor-two-stage',
    async open(page) {
      await openPage(page, 'Motor & gearing');
      await pressButton(page, 'Main rotor: enter two stages');
      await getControl(page, 'textbox', 'First stage, small gear').fill('21');
      await getControl(page, 'textbox', 'First stage, large gear').fill('56');
      await getControl(page, 'textbox', 'Second stage, small gear').fill('18');
      await getControl(page, 'textbox', 'Second stage, large gear').fill('68');
    },
  },
  { name: 'battery', isFullPage: true, open: (page) => openPage(page, 'Battery') },
  { name: 'more-settings', isFullPage: true, open: (page) => openPage(page, 'More settings') },
  {
    name: 'review-in-range',
    async open(page) {
      await openReview(page);
      await waitForText(page, 'is in range');
    },
  },
  {
    name: 'review-black-box',
    async open(page) {
      await openReview(page);
      await pressButton(page, 'Black box');
    },
  },
  {
    name: 'battery-2.2',
    async open(page) {
      await connectBoard(page, 'Trainer-380');
      await pressButton(page, 'Battery');
      await waitForText(page, 'No changes');
      await typeValue(page, 'Cells in the pack', '6');
    },
  },
  defineReviewScene('filters', 'Filters'),
  defineReviewScene('ports', 'Ports'),
  defineReviewScene('travel', 'Travel extents'),
  { name: 'prepare-page', open: prepareHeadSpeed },
  {
    name: 'prepare-offline',
    async open(page) {
      await prepareHeadSpeed(page);
      await pressButton(page, 'Back');
      await pressButton(page, /1 prepared change/);
      await waitForText(page, 'For the next connection');
    },
  },
  { name: 'prepare-offer', open: prepareAndConnect },
  {
    name: 'prepare-conflict',
    async open(page) {
      await prepareAndConnect(page);
      await pressButton(page, 'Governor');
      await waitForText(page, 'No changes');
      await typeValue(page, 'Rotor speed at full throttle', '1500');
      await pressButton(page, 'Save');
      await waitForText(page, 'Saved and verified');
      await pressButton(page, 'Back');
      await pressButton(page, /2 prepared changes/);
      await page.getByText('Comparing with').waitFor({ state: 'detached' });
    },
  },
  {
    name: 'prepare-other-firmware',
    async open(page) {
      await prepareAndConnect(page);
      await pressDemoControl(page, 'radio', 'Firmware 2.2');
      await pressButton(page, /2 prepared changes/);
      await waitForText(page, 'Cannot be written');
    },
  },
];
