import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, waitForText } from '../support/renderApp';
import { searchFor, waitForHighlightedRow } from '../support/searchFor';

async function renderConnected(boardName = 'Red-700') {
  await renderApp();
  await pressControl(`Connect to ${boardName}`);
  await waitForText('Disarmed');
}

describe('with a connected model', () => {
  test('a result opens the collapsed group of its row', async () => {
    await renderConnected();
    await searchFor('yaw_d_cutoff');

    await pressControl(/Tail damping quickness/);

    expect(await waitForHighlightedRow()).toHaveTextContent(/Tail damping quickness/);
  });

  test('Back leads from a result to Model home, still connected', async () => {
    await renderConnected();
    await pressControl('Rescue');
    await searchFor('tail firmness');
    await pressControl(/Tail firmness \(yaw P gain\)/);
    await waitForHighlightedRow();

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Disconnect' })).toBeOnTheScreen();
  });

  test('a page is a result of its own', async () => {
    await renderConnected();
    await searchFor('filters');

    await pressControl(/^\W*Filters\W*$/);

    expect(await waitForText(/Overall vibration smoothing/)).toBeOnTheScreen();
  });

  test('firmware 2.2 has no result for the adjustments', async () => {
    await renderConnected('Trainer-380');

    await searchFor('adjustment step');

    expect(await waitForText('Nothing matches “adjustment step”')).toBeOnTheScreen();
  });
});

describe('a result in a purpose-made editor', () => {
  test.each([
    ['switch 2 on from', /^\W*Switch 2 on from/, /^Switch 2 on from/],
    ['UART 3 GPS speed', /^\W*UART 3 GPS speed/, /^UART 3.*UART 3 GPS speed/],
    ['yaw notch 2 width', /^\W*Yaw notch 2 width/, /Notch 2\b/],
    ['telemetry_sensors', /^\W*Reading 1/, /Choose readings/],
    ['aux 2 on signal loss', /^\W*AUX 2 on signal loss/, /^AUX 2/],
  ])('"%s" highlights its row', async (query, resultName, rowText) => {
    await renderConnected();
    await waitForText('Backed up today');
    await searchFor(query);

    await pressControl(resultName);

    expect(await waitForHighlightedRow()).toHaveTextContent(rowText);
  });
});

describe('without a connection', () => {
  test('a result opens in Review of the saved model', async () => {
    await renderConnected();
    await pressControl('PIDs');
    await waitForText(/Roll firmness/);
    await pressControl('Back');
    await pressControl('Disconnect');
    await waitForText('Your models');
    await searchFor('I-term relax');

    await pressControl(/Roll wind-up relief/);

    expect(await waitForHighlightedRow()).toHaveTextContent(/Roll wind-up relief/);
    expect(screen.getByText('Review — read-only')).toBeOnTheScreen();
  });

  test('a result opens its help when there is no model', async () => {
    await renderApp();
    await searchFor('I-term relax');

    await pressControl(/Roll wind-up relief/);

    expect(await waitForText(/Lower it if rolls rebound at the stop/)).toBeOnTheScreen();
  });

  test('an example runs its query', async () => {
    await renderApp();
    await pressControl('Search');

    await pressControl('Head speed');

    expect(await waitForText(/Rotor speed at full throttle/)).toBeOnTheScreen();
  });
});
