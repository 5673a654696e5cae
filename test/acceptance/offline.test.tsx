import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp, waitForText, waitUntil } from '../support/renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const FAILURE_TITLES = /^(That didn’t work|This page stopped working)$/;
const PAGE_READ_MS = 1500;

/** The buttons that lead from Model home to each page that has no tile of its own. */
const INNER_PAGE_PATHS = [
  [/^Setup check/],
  ['Servos & Swash', /^Bench hold/],
  ['Rates', 'Copy this bank to another'],
  ['Tune by symptom', /^Tail wags/],
  ['Compare', /^Trainer 380/],
  ['Black box', /^Flight 2/, /^Stick response/],
  ['Black box', /^Flight 2/, /^Note and tune/],
  ['Black box', /^Compare flights/],
  ['Backups', 'Automatic backup', 'Restore'],
  ['Bench hold', 'Confirm: blades off / motor unplugged', /^Calibrate/],
];

/** Stands in for every route to the network, as in airplane mode. */
const attemptRequest = jest.fn(() => {
  throw new TypeError('Network request failed');
});
const originalGlobals = Object.fromEntries(NETWORK_GLOBALS.map((name) => [name, globalThis[name]]));

beforeEach(() => {
  attemptRequest.mockClear();
  for (const name of NETWORK_GLOBALS) globalThis[name] = attemptRequest;
});

afterEach(() => Object.assign(globalThis, originalGlobals));

async function startDemo(demoName: string) {
  const { services } = await renderApp();
  jest.spyOn(services.hardware, 'fetch').mockImplementation(attemptRequest);
  await pressControl('DEMOS');
  await pressControl(demoName);
  await waitUntil(() => screen.getByRole('tab', { name: 'Home' }));
}

/** A tile is a button whose value is its summary. */
function listTileNames(): string[] {
  const tiles = screen.getAllByRole('button', { value: { text: /./ }, disabled: false });
  return tiles.map(({ props }) => props.accessibilityLabel);
}

function listTabNames(): string[] {
  const tabs = screen.getAllByRole('tab');
  return tabs.map(({ props }) => props.accessibilityLabel);
}

async function expectWorkingPage(name: string | RegExp) {
  await advanceTime(PAGE_READ_MS);
  await waitUntil(() => expect(screen.queryByTestId('loading-state')).not.toBeOnTheScreen());
  expect({ name, failureCount: screen.queryAllByText(FAILURE_TITLES).length }).toEqual({
    name,
    failureCount: 0,
  });
}

/** Opens each page of the path in turn, then returns to Model home. */
async function visitPages(path: readonly (string | RegExp)[]) {
  for (const name of path) {
    await pressControl(name);
    await expectWorkingPage(name);
  }
  while (!screen.queryByRole('tab', { name: 'Home' })) await pressControl('Back');
}

describe.each([
  ['Receiver demo', 'Rates', INNER_PAGE_PATHS],
  ['Bench dongle demo', 'Rates', INNER_PAGE_PATHS],
  ['Simulator interface demo', 'Channel monitor', []],
])('acceptance check 12: in airplane mode, the %s', (demoName, expectedTile, innerPagePaths) => {
  test('opens the page of every tile', async () => {
    await startDemo(demoName);
    const tileNames = listTileNames();

    for (const name of tileNames) await visitPages([name]);

    expect(tileNames).toEqual(expect.arrayContaining([expectedTile, 'Firmware update']));
    expect(attemptRequest).not.toHaveBeenCalled();
  }, 300_000);

  test('opens Search, the inner pages and every tab', async () => {
    await startDemo(demoName);

    for (const path of [['Search'], ...innerPagePaths]) await visitPages(path);
    for (const name of listTabNames()) {
      await pressControl(name, 'tab');
      await expectWorkingPage(name);
    }
    await pressControl('Licences');
    await expectWorkingPage('Licences');

    expect(attemptRequest).not.toHaveBeenCalled();
  }, 300_000);
});

test('acceptance check 12: in airplane mode, a demo updates its firmware', async () => {
  await startDemo('Receiver demo');
  await pressControl('Firmware update');
  await pressControl(/Use the sample firmware/);

  await pressControl('Update');

  await waitForText('Firmware updated');
  expect(attemptRequest).not.toHaveBeenCalled();
});
