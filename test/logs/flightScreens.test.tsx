import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createFlashContent } from '../../dev/simulator/controller/dataflash';
import { openReview } from '../support/openReview';
import { renderConnectedApp } from '../support/openSettingsPage';
import { pressControl, waitForText, waitUntil } from '../support/renderApp';
import { createShortLog, joinLogs } from './logFixtures';
import { importLog, openImportedFlight, renderWithFlight } from './screenFixtures';

const EMPTY_FLASH = { createFlashContent: () => createFlashContent() };
const ERASE_ID = 72;

jest.setTimeout(120_000);

/** The log lasts 20 s and holds only the head speed. */
async function openTraces() {
  const app = await renderConnectedApp(EMPTY_FLASH);
  await importLog(app.phone, createShortLog(5, 20));
  await pressControl('Back');
  await pressControl('Traces');
  await waitForText('Head speed');
  return app;
}

function fireGesture(testId: string, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Lists a flight of 20 s, returns to Model home, and flies a second one of 30 s. */
async function flyAfterListing() {
  const firstLog = createShortLog(5, 20);
  const { simulator } = await renderWithFlight({
    createFlashContent: () => createFlashContent(firstLog),
  });
  await pressControl('Black box');
  await waitForText('Flight 1');
  await pressControl('Back');

  simulator.arm();
  await waitForText('Model armed — disarm to edit');
  simulator.controller.dataflash.replaceContent(
    createFlashContent(joinLogs(firstLog, createShortLog(60, 30))),
  );
  simulator.disarm();
  await waitForText('Disarmed');
}

describe('Traces', () => {
  test('finds and charts the flight that has just landed', async () => {
    await flyAfterListing();

    await pressControl('Traces');

    expect(await waitForText(/^A flight of 30 s/)).toBeOnTheScreen();
  });

  test('a pinch zooms in on the time under the fingers', async () => {
    await openTraces();

    const leftEdge = { focalX: 12 };
    fireGesture(
      'traces-pinch',
      [1, 1, 4].map((scale) => ({ ...leftEdge, scale })),
    );

    expect(screen.getByText('0:00.0')).toBeOnTheScreen();
    expect(screen.getByText('0:05.0')).toBeOnTheScreen();
  });

  test('a drag pans a timeline that the button has zoomed', async () => {
    await openTraces();
    await pressControl('Zoom in');

    fireGesture(
      'traces-drag',
      [0, 0, -5000].map((translationX) => ({ x: 20, translationX })),
    );

    expect(screen.getByText('0:20.0')).toBeOnTheScreen();
  });

  test('an absent channel says so', async () => {
    await openTraces();

    expect(screen.getAllByText('not recorded')).toHaveLength(4);
  });
});

describe('Black box', () => {
  test('Latest flight opens the flight that has just landed', async () => {
    await flyAfterListing();
    await pressControl('Black box');

    await pressControl('Latest flight');

    expect(screen.getByText('30 s')).toBeOnTheScreen();
  });

  test('Review shows the suggestion of a stored flight, but cannot apply it', async () => {
    const app = await renderWithFlight();
    await waitForText('Backed up today');
    await openImportedFlight(app);
    await app.restartApp();

    await openReview();
    await pressControl('Black box');
    await pressControl('Latest flight');

    await waitForText('Suggested change');
    expect(screen.getByRole('button', { name: 'Connect to apply' })).toBeDisabled();
  });

  test('Not now sets the suggestion aside and writes nothing', async () => {
    const app = await renderWithFlight();
    const originalValues = app.simulator.getValues();
    await openImportedFlight(app);

    await pressControl('Not now');

    await waitForText('Left as it is');
    expect(app.simulator.getValues()).toEqual(originalValues);
  });

  test('erases the flash only after the confirmation', async () => {
    const { simulator } = await renderWithFlight();
    await pressControl('Black box');
    await pressControl('Erase log memory');
    expect(simulator.listRequests(ERASE_ID)).toEqual([]);

    await pressControl('Erase');

    expect(await waitForText('No flights yet')).toBeOnTheScreen();
  });

  test('fixes recording settings that would give no usable log', async () => {
    const values = { blackbox_rate_denom: 8, blackbox_log_gyro_raw: 0 };
    const { simulator } = await renderConnectedApp({ ...EMPTY_FLASH, values });
    await pressControl('Black box');

    await pressControl('Fix recording settings');

    await waitForText('Saved and verified');
    expect(simulator.getStoredValues()).toMatchObject({
      blackbox_rate_denom: 2,
      blackbox_log_gyro_raw: 1,
    });
  });

  test('a slow link lists the flights once the pilot has switched to fast telemetry', async () => {
    await renderWithFlight({ linkType: 'crsfStandard' });
    await pressControl('Black box');
    await waitForText(/its vibration check about 45 min/);

    await pressControl('Switch to fast telemetry');
    await pressControl('Switch and restart');

    expect(await waitUntil(() => screen.getByText('Flight 1'), 120_000)).toBeOnTheScreen();
  });
});
