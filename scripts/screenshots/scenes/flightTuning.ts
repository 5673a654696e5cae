import type { Page } from 'playwright-core';
import {
  getControl,
  pressButton,
  pressControl,
  pressDemoControl,
  waitForText,
} from '../../../e2e/support/actions';
import {
  createDemoLogFile,
  createStillLogFile,
  importFlights,
  openFlightList,
  openReviewWithFlights,
} from '../flightSteps';
import type { Scene } from '../scene';

async function openFlightLink(page: Page, flightNumber: number, linkName: RegExp) {
  await pressButton(page, `Options for Flight ${flightNumber}`);
  await pressButton(page, linkName);
}

async function openTune(page: Page) {
  await openFlightList(page);
  await openFlightLink(page, 1, /^Note and tune/);
}

async function typeNote(page: Page) {
  await openTune(page);
  await pressControl(page, 'switch', 'Mark as good');
  await pressButton(page, /^Add a note/);
  await getControl(page, 'textbox', 'Note').fill('Calm evening, new blades. Crisp rolls.');
}

async function openReviewList(page: Page) {
  await openReviewWithFlights(page);
  await pressButton(page, 'Black box');
}

export const scenes: Scene[] = [
  {
    name: 'flight-compare-downloading',
    async open(page) {
      await openFlightList(page);
      await pressButton(page, /^Compare flights/);
      await waitForText(page, 'Downloading steady flight');
    },
  },
  {
    name: 'flight-compare-partial',
    isFullPage: true,
    async open(page) {
      await openFlightList(page);
      await pressButton(page, /^Compare flights/);
      await waitForText(page, 'Log of Flight 1');
      await waitForText(page, 'Download whole log');
    },
  },
  {
    name: 'flight-compare-whole',
    isFullPage: true,
    async open(page) {
      await importFlights(page, createDemoLogFile());
      await pressButton(page, /^Compare flights/);
      await waitForText(page, 'Head speed hold');
    },
  },
  {
    name: 'flight-compare-picker',
    async open(page) {
      await openFlightList(page);
      await pressButton(page, /^Compare flights/);
      await pressButton(page, 'Compare from');
    },
  },
  {
    name: 'flight-compare-other-firmware',
    isFullPage: true,
    async open(page) {
      await importFlights(page, createStillLogFile());
      await pressButton(page, /^Compare flights/);
      await waitForText(page, 'Download whole log');
    },
  },
  {
    name: 'flight-compare-review',
    async open(page) {
      await openReviewList(page);
      await pressButton(page, /^Compare flights/);
      await waitForText(page, 'Side by side');
    },
  },
  { name: 'flight-note-editing', open: typeNote },
  {
    name: 'flight-note-listed',
    async open(page) {
      await typeNote(page);
      await pressButton(page, 'Save');
      await pressButton(page, 'Back');
      await waitForText(page, /Good flight/);
    },
  },
  { name: 'flight-tune-banks', open: openTune },
  {
    name: 'flight-tune-armed',
    async open(page) {
      await openTune(page);
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, /Model armed/);
    },
  },
  {
    name: 'flight-tune-restore',
    async open(page) {
      await openTune(page);
      await pressButton(page, 'Go back to this tune');
      await waitForText(page, 'The tune of Flight 1');
    },
  },
  {
    name: 'flight-tune-refused',
    async open(page) {
      await importFlights(page, createStillLogFile());
      await openFlightLink(page, 3, /^Note and tune/);
      await waitForText(page, 'This tune can’t be restored');
    },
  },
  {
    name: 'stick-response-overshoots',
    isFullPage: true,
    async open(page) {
      await openFlightList(page);
      await openFlightLink(page, 1, /^Stick response/);
      await waitForText(page, 'Download whole log');
    },
  },
  {
    name: 'stick-response-good',
    async open(page) {
      await importFlights(page, createDemoLogFile());
      await pressButton(page, 'Latest flight');
      await pressButton(page, /^Stick response/);
      await pressControl(page, 'radio', 'Yaw');
      await waitForText(page, 'Tracking error');
    },
  },
  {
    name: 'stick-response-still',
    async open(page) {
      await importFlights(page, createStillLogFile());
      await openFlightLink(page, 3, /^Stick response/);
      await waitForText(page, 'Too little stick movement');
    },
  },
  {
    name: 'stick-response-review',
    async open(page) {
      await openReviewList(page);
      await openFlightLink(page, 1, /^Stick response/);
      await waitForText(page, 'No reading yet');
    },
  },
];
