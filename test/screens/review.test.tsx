import { screen } from '@testing-library/react-native';
import { TRAINER_380 } from '../../dev/simulator/helicopter/trainer380';
import { HOME_SECTIONS } from '../../src/screens/home/homeTiles';
import { disconnectFromModel, openReview } from '../support/openReview';
import { connectToBoard, renderConnectedApp } from '../support/openSettingsPage';
import { advanceTime, pressControl, waitForText, waitUntil } from '../support/renderApp';

const PAGE_TILES = HOME_SECTIONS.flatMap(({ tiles }) => tiles).filter(({ pageId }) => pageId);
const EDITING_BUTTON = /^(Save|Discard|(Edit|Increase|Decrease|Add|Remove) .*)$/;

async function renderReview() {
  const app = await renderConnectedApp();
  await disconnectFromModel();
  await openReview();
  return app;
}

function listEditingControls() {
  return [
    ...screen.queryAllByRole('adjustable', { disabled: false }),
    ...screen.queryAllByRole('switch', { disabled: false }),
    ...screen.queryAllByRole('button', { name: EDITING_BUTTON, disabled: false }),
  ];
}

test('every settings page shows its values read-only, without a request', async () => {
  const { simulator } = await renderReview();
  simulator.clearLogs();

  for (const tile of PAGE_TILES) {
    await pressControl(tile.getTitle());
    await waitForText(/^Read today at /);
    expect([tile.id, listEditingControls().length]).toEqual([tile.id, 0]);
    await pressControl('Back');
  }

  expect(simulator.requests).toEqual([]);
}, 120_000);

test('every settings page opens without a Save button while changes are prepared', async () => {
  await renderReview();
  await pressControl('Prepare changes');

  for (const tile of PAGE_TILES) {
    await pressControl(tile.getTitle());
    await waitForText('Done');
    expect(screen.queryByText('Save')).toBeNull();
    await pressControl('Back');
  }
}, 120_000);

test('a bank that was never read says so', async () => {
  await renderConnectedApp({ isTransmitterOn: true });
  await advanceTime(20_000);
  await pressControl('Disconnect');
  await openReview();
  await pressControl('Governor');

  await pressControl(/^Bank 4/, 'radio');

  expect(screen.getByText('Not read yet')).toBeOnTheScreen();
});

test('a tile that needs a connection is disabled', async () => {
  await renderReview();

  expect(screen.getByRole('button', { name: 'Bench hold' })).toBeDisabled();
});

test('connects once the model comes into range', async () => {
  const { simulator } = await renderConnectedApp();
  await disconnectFromModel();
  simulator.setInRange(false);
  await openReview();
  await advanceTime(10_000);
  expect(screen.queryByText('Red 700 is in range')).toBeNull();

  simulator.setInRange(true);
  await waitForText('Red 700 is in range');
  await pressControl('Connect');

  expect(await waitForText('Disarmed')).toBeOnTheScreen();
});

test('two models on one board each show their own values', async () => {
  const { simulator } = await renderConnectedApp();
  await disconnectFromModel();
  simulator.replaceController({ helicopter: TRAINER_380, apiVersion: '12.9' });
  simulator.setValue('gov_headspeed', 0, 2900);
  await connectToBoard();
  await disconnectFromModel();

  for (const [modelName, headSpeedLabel] of [
    ['Red 700', 'Bank 1: 1,550 rpm'],
    ['Trainer 380', 'Bank 1: 2,900 rpm'],
  ]) {
    await openReview(modelName);
    await pressControl('Governor');
    expect(await waitUntil(() => screen.getByLabelText(headSpeedLabel))).toBeOnTheScreen();
    await pressControl('Back');
    await pressControl('Close review');
  }
});
