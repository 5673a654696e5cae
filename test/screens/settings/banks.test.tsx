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

const ROLL_P_GAIN = 'Roll firmness';
const MSP_SET_ARMING_DISABLED = 99;
const MSP_PID_TUNING = 112;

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
  simulator.onNextRequest(isRequestFor(MSP_PID_TUNING), () => void simulator.moveBankSwitch(0));

  simulator.moveBankSwitch(1);
  await waitUntil(() =>
    expect(simulator.listRequests(isRequestFor(MSP_PID_TUNING))).not.toEqual([]),
  );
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
  await savePage();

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
