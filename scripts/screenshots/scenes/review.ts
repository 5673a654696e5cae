import type { Page } from 'playwright-core';
import {
  pressButton,
  pressDemoControl,
  connectBoard,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';
import { typeValue } from '../settingsSteps';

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
  defineReviewScene('filters', 'Filters'),
  defineReviewScene('switches', 'Switches'),
  defineReviewScene('adjustments', 'Adjustments'),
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
  {
    name: 'prepare-ready',
    async open(page, captureState) {
      await prepareAndConnect(page);
      await captureState('prepare-offer');
      await pressButton(page, /2 prepared changes/);
      await page.getByText('Comparing with').waitFor({ state: 'detached' });
    },
  },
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
      await waitForText(page, 'Cannot be saved');
    },
  },
];
