import { screen } from '@testing-library/react-native';
import {
  getSelectedBank,
  getSlider,
  moveSlider,
  openSettingsPage,
  renderConnectedApp,
} from '../../support/openSettingsPage';
import { advanceTime, pressControl, waitForText, waitUntil } from '../../support/renderApp';
import { isRequestFor, savePage, waitForAutomaticBackup } from '../../support/settingsPageSteps';

const ROLL_SPEED = 'Roll speed at full stick';
const ROLL_P_GAIN = 'Roll firmness';
const MSP_PID_TUNING = 112;

test('cached values show at once, marked until the controller confirms them', async () => {
  await renderConnectedApp();
  await openSettingsPage('PIDs');
  await pressControl('Back');

  await pressControl('PIDs');

  expect(getSlider(ROLL_P_GAIN)).toHaveAccessibilityValue({ text: '60' });
  expect(screen.getByText('Checking values…')).toBeOnTheScreen();
});

describe('request counts', () => {
  async function connectWithoutStatusPolling() {
    const { simulator, services } = await renderConnectedApp();
    await waitForAutomaticBackup();
    services.hardware.link.setPollingEnabled(false);
    await advanceTime(5000);
    simulator.clearLogs();
    return simulator;
  }

  test('opening Rates takes one request', async () => {
    const simulator = await connectWithoutStatusPolling();

    await openSettingsPage('Rates');

    expect(simulator.requests).toHaveLength(1);
  });

  test('saving a rate takes at most six requests', async () => {
    const simulator = await connectWithoutStatusPolling();
    await openSettingsPage('Rates');
    await moveSlider(ROLL_SPEED, 42);
    simulator.clearLogs();

    await savePage();

    expect(simulator.requests.length).toBeLessThanOrEqual(6);
  });
});

test('a failed read says so, and Retry reads again', async () => {
  const { simulator } = await renderConnectedApp({ isTransmitterOn: true });
  await waitForAutomaticBackup();
  await openSettingsPage('PIDs');
  simulator.injectFault({ kind: 'refuseOutOfRange' }, isRequestFor(MSP_PID_TUNING));

  await pressControl('Bank 4', 'radio');
  await waitForText('Couldn’t read these settings');
  await pressControl('Retry');

  await waitUntil(() => getSlider(ROLL_P_GAIN));
  expect(getSelectedBank()).toHaveAccessibleName('Bank 4');
});
