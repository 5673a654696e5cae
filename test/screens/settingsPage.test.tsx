import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { actualProfile, rotorflightProfile } from '../fixtures/rateProfiles';
import { getProfileValues } from '../../src/domain/rates/rateProfile';
import {
  connectToBoard,
  getSelectedBank,
  getSlider,
  moveSlider,
  openSettingsPage,
  renderConnectedApp,
  typeValue,
} from '../support/openSettingsPage';
import { advanceTime, pressControl, waitForText, waitUntil } from '../support/renderApp';

const ROLL_SPEED = 'Roll speed at full stick';
const ROLL_P_GAIN = 'Roll firmness';
const MSP_SET_ARMING_DISABLED = 99;
const MSP_PID_TUNING = 112;
const MSP_SET_RC_TUNING = 204;
const MSP_MULTIPLE_MSP = 230;

const isPidTuningRead = ({ msp }) =>
  msp?.id === MSP_MULTIPLE_MSP && msp.payload.includes(MSP_PID_TUNING);

/** Its requests would otherwise be counted, or receive a fault meant for the page. */
const waitForAutomaticBackup = () => advanceTime(120_000);

describe('reading', () => {
  test('cached values show at once, marked until the controller confirms them', async () => {
    await renderConnectedApp();
    await openSettingsPage('PIDs');
    await pressControl('Back');

    await pressControl('PIDs');

    expect(getSlider(ROLL_P_GAIN)).toHaveAccessibilityValue({ text: '60' });
    expect(screen.getByText('Checking values…')).toBeOnTheScreen();
  });

  test('opening Rates takes one request, and saving a rate at most six', async () => {
    const { simulator, services } = await renderConnectedApp();
    await waitForAutomaticBackup();
    services.hardware.link.setPollingEnabled(false);
    await advanceTime(5000);
    simulator.clearLogs();

    await openSettingsPage('Rates');
    expect(simulator.requests).toHaveLength(1);

    simulator.clearLogs();
    await moveSlider(ROLL_SPEED, 42);
    await pressControl('Save');
    await waitForText('Saved and verified');
    expect(simulator.requests.length).toBeLessThanOrEqual(6);
  });

  test('a failed read says so, and Retry reads again', async () => {
    const { simulator } = await renderConnectedApp({ isTransmitterOn: true });
    await waitForAutomaticBackup();
    await openSettingsPage('PIDs');
    simulator.injectFault({ kind: 'refuseOutOfRange' }, isPidTuningRead);

    await pressControl('Bank 4', 'radio');
    await waitForText('Couldn’t read these settings');
    await pressControl('Retry');

    await waitUntil(() => getSlider(ROLL_P_GAIN));
    expect(getSelectedBank()).toHaveAccessibleName('Bank 4');
  });
});

describe('rows', () => {
  test('a horizontal drag changes the value', async () => {
    await renderConnectedApp();
    await openSettingsPage('PIDs');

    act(() => {
      fireGestureHandler(getByGestureTestId(ROLL_P_GAIN), [
        { translationX: 0 },
        { translationX: 0 },
        { translationX: 1000 },
      ]);
    });

    expect(getSlider(ROLL_P_GAIN)).toHaveAccessibilityValue({ text: '200' });
  });

  test('dragging a slider renders only its row and the chart again', async () => {
    await renderConnectedApp();
    await openSettingsPage('Rates');
    await moveSlider(ROLL_SPEED, 30);
    // React gives an element a new props object each time that its parent renders.
    const listControls = () => [
      ...screen.getAllByRole('adjustable'),
      ...screen.getAllByRole('radio'),
      screen.getByRole('button', { name: 'Save' }),
      screen.getByLabelText(/^Stick curves/),
    ];
    const earlierProps = listControls().map(({ props }) => props);

    await moveSlider(ROLL_SPEED, 31);

    const renderedControls = listControls().filter(({ props }) => !earlierProps.includes(props));
    expect(renderedControls.map(({ props }) => props['aria-label'])).toEqual([
      ROLL_SPEED,
      expect.stringContaining('Roll 310 °/s'),
    ]);
  });

  test('typed entry accepts a decimal comma', async () => {
    await renderConnectedApp();
    await openSettingsPage('Rates');

    await typeValue('Blade pitch at full stick', '11,5');

    expect(getSlider('Blade pitch at full stick')).toHaveAccessibilityValue({ text: /^11\.50?°$/ });
  });

  test('typed entry beyond the limits names them and makes no edit', async () => {
    await renderConnectedApp();
    await openSettingsPage('PIDs');

    await typeValue(ROLL_P_GAIN, '5000');

    expect(screen.getByText('Enter a number from 0 to 1000.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Modified')).not.toBeOnTheScreen();
  });

  test('scenario 10: rescue collective stops at a raw 1000', async () => {
    const { simulator } = await renderConnectedApp();
    await openSettingsPage('Rescue');

    await moveSlider('Strength of the first pull', 10_000);
    await pressControl('Save');

    await waitForText('Saved and verified');
    expect(simulator.getStoredValue('rescue_pull_up_collective', 0)).toBe(1000);
  });

  test('a refused value stays on its row with both values', async () => {
    const { simulator } = await renderConnectedApp();
    await openSettingsPage('Rates');
    await moveSlider(ROLL_SPEED, 42);
    simulator.injectFault({ kind: 'refuseOutOfRange' }, MSP_SET_RC_TUNING);

    await pressControl('Save');
    await pressControl('Done');

    expect(
      screen.getByText(/^Not accepted: you asked for 420 °\/s, .* 220 °\/s$/),
    ).toBeOnTheScreen();
  });
});

describe('banks', () => {
  test('scenario 3: the values belong to the bank shown while the switch flips quickly', async () => {
    const gainsByBankNumber = { 1: '60', 2: '55' };
    const { simulator } = await renderConnectedApp({ isTransmitterOn: true });
    await openSettingsPage('PIDs');

    for (const [index, durationMs] of [700, 150, 1200, 50, 400, 900, 100].entries()) {
      simulator.moveBankSwitch(index % 2 === 0 ? 1 : 0);
      await advanceTime(durationMs);

      const [bankNumber] = /\d/.exec(getSelectedBank().props.accessibilityLabel);
      const shownGain = screen.queryByRole('adjustable', { name: ROLL_P_GAIN })?.props[
        'aria-valuetext'
      ];
      expect([gainsByBankNumber[bankNumber], undefined]).toContain(shownGain);
    }

    await waitUntil(() => expect(getSlider(ROLL_P_GAIN)).toHaveAccessibilityValue({ text: '55' }));
    expect(getSelectedBank()).toHaveAccessibleName(/^Bank 2/);
  });

  test('following a switch that moves back during the read never blocks arming', async () => {
    const { simulator } = await renderConnectedApp({ isTransmitterOn: true });
    await waitForAutomaticBackup();
    await openSettingsPage('PIDs');
    simulator.clearLogs();
    simulator.onNextRequest(isPidTuningRead, () => void simulator.moveBankSwitch(0));

    simulator.moveBankSwitch(1);
    await waitUntil(() => expect(simulator.listRequests(isPidTuningRead)).not.toEqual([]));
    await advanceTime(10_000);

    expect(simulator.listRequests(MSP_SET_ARMING_DISABLED)).toEqual([]);
    expect(getSelectedBank()).toHaveAccessibleName(/^Bank 1/);
  });

  test('an edit in another bank is saved there, and the flying bank stays selected', async () => {
    const { simulator } = await renderConnectedApp();
    await openSettingsPage('PIDs');
    await pressControl('Bank 3', 'radio');
    await waitForText('No changes');

    await moveSlider(ROLL_P_GAIN, 70);
    await pressControl('Save');

    await waitForText('Saved and verified');
    const gains = [0, 1, 2].map((bank) => simulator.getStoredValue('roll_p_gain', bank));
    expect(gains).toEqual([60, 55, 70]);
    expect(simulator.getActiveBanks().pid).toBe(0);
  });

  test('Copy bank previews the differences and copies only the included pages', async () => {
    const { simulator } = await renderConnectedApp();
    await openSettingsPage('PIDs');
    await pressControl('Copy this bank to another');
    await pressControl('Bank 3', 'radio');
    await waitUntil(() => screen.getByLabelText(/^Roll firmness, .*3: from 50 to 60$/));

    await pressControl('Copy');

    await waitForText('Copied to bank 3 and verified');
    expect(simulator.getStoredValue('roll_p_gain', 2)).toBe(60);
    expect(simulator.getStoredValue('gov_headspeed', 2)).toBe(2000);
  });
});

describe('rates', () => {
  test('scenario 4: changing the type previews and rewrites all four axes', async () => {
    const values = getProfileValues(rotorflightProfile, 0);
    const { simulator } = await renderConnectedApp({ values });
    await openSettingsPage('Rates');

    await pressControl('Rates type');
    await pressControl('Actual', 'radio');
    expect(screen.getByLabelText(/^Roll: from 250 °\/s to 250 °\/s/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Collective: from 12.5° to 12.5°/)).toBeOnTheScreen();
    await pressControl('Convert');
    await pressControl('Save');

    await waitForText('Saved and verified');
    expect(simulator.getStoredValues()).toMatchObject({
      'rates_type@0': 4,
      'roll_srate@0': 25,
      'pitch_srate@0': 25,
      'yaw_srate@0': 40,
      'collective_srate@0': 50,
      'collective_rc_rate@0': 50,
    });
  });

  test.each(['12.8', '12.9', '12.11'])(
    'scenario 12: an easy slider changes only its own values on API %s',
    async (apiVersion) => {
      const values = getProfileValues(actualProfile, 0);
      const { simulator } = await renderConnectedApp({ apiVersion, values });
      const oldValues = simulator.getStoredValues();
      const getTrailingBytes = () => [
        ...simulator.controller.state.flash.getPayload(111, 0).slice(-3),
      ];
      const oldTrailingBytes = getTrailingBytes();
      await openSettingsPage('Rates');
      await pressControl('Easy tuning', 'radio');

      await moveSlider('Pirouette speed', 600);
      await pressControl('Save');

      await waitForText('Saved and verified');
      expect(simulator.getStoredValues()).toEqual({
        ...oldValues,
        'yaw_srate@0': 60,
        'yaw_rc_rate@0': 30,
      });
      expect(getTrailingBytes()).toEqual(oldTrailingBytes);
    },
  );

  test('returning an easy slider leaves no edit', async () => {
    await renderConnectedApp({ values: getProfileValues(actualProfile, 0) });
    await openSettingsPage('Rates');
    await pressControl('Easy tuning', 'radio');

    await moveSlider('Flip and roll speed', 130);
    await moveSlider('Flip and roll speed', 360);

    expect(screen.getByText('No changes')).toBeOnTheScreen();
  });
});

describe('unsaved edits', () => {
  test('survive a dropped link, and can be saved after the reconnect', async () => {
    const { simulator } = await renderConnectedApp();
    await openSettingsPage('Rates');
    await moveSlider(ROLL_SPEED, 42);

    act(() => simulator.dropConnection());
    await waitForText(/^Reconnecting/);
    await pressControl('Save');

    await waitForText('Saved and verified');
    expect(simulator.getStoredValue('roll_srate', 0)).toBe(42);
  });

  test('survive a restart of the app', async () => {
    const { restartApp } = await renderConnectedApp();
    await openSettingsPage('Rates');
    await moveSlider(ROLL_SPEED, 42);

    await restartApp();
    await connectToBoard();
    await pressControl('Rates');

    await waitForText('1 change');
    expect(getSlider(ROLL_SPEED)).toHaveAccessibilityValue({ text: '420 °/s' });
  });
});
