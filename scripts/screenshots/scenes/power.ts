import {
  getControl,
  pressButton,
  pressControl,
  pressDemoControl,
  connectBoard,
  waitForText,
} from '../../../e2e/support/actions';
import type { Scene } from '../scene';
import { openPage, typeValue } from '../settingsSteps';

export const scenes: Scene[] = [
  { name: 'governor', isFullPage: true, open: (page) => openPage(page, 'Governor') },
  {
    name: 'governor-off',
    async open(page, captureState) {
      await openPage(page, 'Governor');
      await pressButton(page, 'What holds rotor speed');
      await captureState('governor-modes');
      await pressControl(page, 'radio', 'Off');
      await page.getByText('not holding head speed').scrollIntoViewIfNeeded();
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
      await pressButton(page, 'Rotor vibration removal');
      await pressControl(page, 'radio', 'Low');
      await pressButton(page, 'Rotor notches');
    },
  },
  {
    name: 'filters-custom',
    async open(page) {
      await openPage(page, 'Filters');
      await pressButton(page, 'Rotor notches');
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
      await getControl(page, 'textbox', 'Small gear, stage 1').fill('21');
      await getControl(page, 'textbox', 'Large gear, stage 1').fill('56');
      await getControl(page, 'textbox', 'Small gear, stage 2').fill('18');
      await getControl(page, 'textbox', 'Large gear, stage 2').fill('68');
    },
  },
  { name: 'battery', isFullPage: true, open: (page) => openPage(page, 'Battery') },
  { name: 'more-settings', isFullPage: true, open: (page) => openPage(page, 'More settings') },
  {
    name: 'battery-2.2',
    async open(page) {
      await connectBoard(page, 'Trainer-380');
      await pressButton(page, 'Battery');
      await waitForText(page, 'No changes');
      await typeValue(page, 'Cells in the pack', '6');
    },
  },
];
