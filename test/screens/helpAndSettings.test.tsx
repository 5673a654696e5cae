import { act, screen } from '@testing-library/react-native';
import { createFakeLink } from '../../dev/fakeLink';
import { systemClock } from '../../src/domain/clock';
import { advanceTime, pressControl, renderApp, waitForText, waitUntil } from '../support/renderApp';

test('the help names the phone’s model before anything is connected', async () => {
  await renderApp({ phoneModelName: 'Pixel 9' });
  await pressControl('Settings');
  await pressControl(/^Help/);

  await pressControl('Getting connected');

  expect(screen.getByText(/in the settings of your Pixel 9/)).toBeOnTheScreen();
});

test('the theme, accent and haptics survive a restart', async () => {
  const { restartApp } = await renderApp();
  await pressControl('Settings');
  await pressControl('Light', 'radio');
  await pressControl('Blue', 'radio');
  await pressControl('Haptics', 'switch');

  await restartApp();
  await pressControl('Settings');

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

test('deleting all data from a connected model returns to a fresh front screen', async () => {
  await renderApp();
  await pressControl('Connect to Red-700');
  await pressControl('Settings', 'tab');
  await pressControl('Delete all data');

  await pressControl('Delete everything');

  await waitForText('All data deleted');
  expect(screen.getByText('No models yet — connect hardware or try a demo.')).toBeOnTheScreen();
});

test('declining the confirmation deletes nothing', async () => {
  const { restartApp } = await renderApp();
  await pressControl('Connect to Red-700');
  await pressControl('Settings', 'tab');
  await pressControl('Delete all data');

  await pressControl('Keep my data');
  await restartApp();

  expect(screen.getByText('Red 700')).toBeOnTheScreen();
});

test('diagnostics are shared only on request, and hold the recent requests', async () => {
  const { phone } = await renderApp();
  await pressControl('Connect to Red-700');
  await pressControl('Settings', 'tab');
  const fileCountBefore = phone.sharedFiles.length;

  await pressControl(/^Share diagnostics/);

  const report = JSON.parse(Buffer.from(phone.sharedFiles[0].bytes).toString());
  expect(fileCountBefore).toBe(0);
  expect(report.boardFirmwareVersion).toBe('RXV2-0.9.933');
  expect(report.requests[0].request).toBe('GET /api/state.json');
});

test('the splash screen is hidden once the first screen is ready', async () => {
  const hideSplashScreen = jest.fn();

  await renderApp({ hideSplashScreen });

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('scanning stops in the background', async () => {
  jest.useFakeTimers();
  const hardware = createFakeLink({ clock: systemClock });
  const stopScan = jest.fn();
  const scan = jest.spyOn(hardware.link, 'scan').mockReturnValue(stopScan);
  const { phone } = await renderApp({ hardware });
  await waitUntil(() => expect(scan).toHaveBeenCalledTimes(1));

  act(() => phone.setForeground(false));

  expect(stopScan).toHaveBeenCalledTimes(1);
});

test('a rendering error keeps the session and its unsaved edits', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { phone } = await renderApp();
  await pressControl('DEMOS');
  await pressControl('Receiver demo');
  await pressControl('Rates');
  await pressControl('Increase Roll speed at full stick');
  await pressControl('Back');
  const failingService = jest
    .spyOn(phone.demos[0], 'getSimulationControls')
    .mockImplementation(() => {
      throw new Error('Injected rendering error');
    });
  await pressControl('Help', 'tab');
  await waitForText('This page stopped working');
  failingService.mockRestore();

  await pressControl('Continue');
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Rates' })).toHaveTextContent(/Unsaved changes/);
  consoleError.mockRestore();
});
