import type { Page } from 'playwright-core';
import {
  connectBoard,
  pressButton,
  pressControl,
  pressDemoControl,
  reloadWithFault,
  startDemo,
  waitForText,
} from '../../../e2e/support/actions';
import { waitForToastEnd } from '../flightSteps';
import type { Scene } from '../scene';

async function openSymptoms(page: Page): Promise<void> {
  await startDemo(page);
  await pressButton(page, 'Tune by symptom');
}

async function openTailWagProposal(page: Page): Promise<void> {
  await openSymptoms(page);
  await pressButton(page, /^Tail wags/);
  await pressControl(page, 'radio', 'Fast');
  await waitForText(page, 'Steps stop at');
}

async function applyTailWagStep(page: Page): Promise<void> {
  await openTailWagProposal(page);
  await pressButton(page, 'Apply');
  await waitForText(page, 'Fly this change first');
  await waitForToastEnd(page);
}

export const scenes: Scene[] = [
  { name: 'tuning-symptoms', isFullPage: true, open: openSymptoms },
  { name: 'tuning-proposal', open: openTailWagProposal },
  {
    name: 'tuning-unanswered',
    async open(page) {
      await openSymptoms(page);
      await pressButton(page, /^Pirouette stops badly/);
    },
  },
  {
    name: 'tuning-armed',
    async open(page) {
      await openTailWagProposal(page);
      await pressDemoControl(page, 'switch', 'Arm switch');
      await waitForText(page, /Model armed/);
    },
  },
  {
    name: 'tuning-read-failed',
    isFullPage: true,
    async open(page) {
      await reloadWithFault(page, 'unreadablePids');
      await connectBoard(page, 'Red-700');
      await pressButton(page, 'Tune by symptom');
      await pressButton(page, /^Tail wags/);
      await pressControl(page, 'radio', 'Fast');
      await waitForText(page, 'Retry');
    },
  },
  { name: 'tuning-applied', open: applyTailWagStep },
  {
    name: 'tuning-advice',
    async open(page) {
      await openSymptoms(page);
      await pressButton(page, /^Tail lets go/);
      await waitForText(page, 'Nothing to change here');
    },
  },
  {
    name: 'tuning-follow-up',
    async open(page) {
      await applyTailWagStep(page);
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await pressDemoControl(page, 'switch', 'In Bluetooth range');
      await pressControl(page, 'radio', 'Same');
      await waitForText(page, 'One more step');
    },
  },
];
