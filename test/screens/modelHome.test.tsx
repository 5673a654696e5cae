import { act, screen } from '@testing-library/react-native';
import { createFakeLink } from '../../dev/fakeLink';
import { systemClock } from '../../src/domain/clock';
import { pressControl, renderApp, waitForText } from '../support/renderApp';

const MSP_SET_RC_TUNING = 204;

async function openModelHome(options = {}) {
  jest.useFakeTimers();
  const hardware = createFakeLink({ clock: systemClock, ...options });
  const { phone } = await renderApp({ hardware });
  await pressControl('Connect to Red-700');
  await waitForText('Disarmed');
  return { simulator: hardware.simulator, phone };
}

async function openEditedRates(options = {}) {
  const opened = await openModelHome(options);
  await pressControl('Rates');
  await waitForText('No changes');
  await pressControl('Increase Roll speed at full stick');
  return opened;
}

async function interruptSave() {
  const { simulator } = await openEditedRates();
  simulator.injectFault({ kind: 'dropBeforeReply' }, MSP_SET_RC_TUNING);
  await pressControl('Save');
  await waitForText('A save was interrupted');
}

async function openDemo(name: string) {
  await renderApp();
  await pressControl('DEMOS');
  await pressControl(name);
  await waitForText('DEMO');
}

test('the header shows the name, the firmware version and the active bank', async () => {
  await openModelHome();

  expect(screen.getByRole('heading', { name: 'Red 700' })).toBeOnTheScreen();
  expect(screen.getByText('Firmware 2.3')).toBeOnTheScreen();
  expect(screen.getByText('Bank 1')).toBeOnTheScreen();
  expect(screen.queryByText('DEMO')).not.toBeOnTheScreen();
});

test('the summaries follow the bank switch of the demo controls', async () => {
  await openModelHome({ values: { 'gov_headspeed@0': 1400, 'gov_headspeed@2': 2100 } });
  await waitForText('1,400 rpm');

  await pressControl('Demo controls');
  await pressControl('Bank switch position 3', 'radio');
  await pressControl('Close');

  expect(await waitForText('2,100 rpm')).toBeOnTheScreen();
  expect(screen.getByText('Bank 3')).toBeOnTheScreen();
});

test('the armed banner stays after arming switches Bluetooth off', async () => {
  const { simulator } = await openModelHome();

  act(() => simulator.arm());
  await waitForText(/Bluetooth is off in flight/);

  expect(screen.getByText('Model armed — disarm to edit')).toBeOnTheScreen();
});

test('Retry reconnects after the automatic attempts have ended', async () => {
  const { simulator } = await openModelHome();
  act(() => simulator.setInRange(false));
  await waitForText('Reconnecting…');
  await waitForText('Disconnected', 90_000);

  simulator.setInRange(true);
  await pressControl('Retry');

  expect(await waitForText('Disarmed')).toBeOnTheScreen();
});

test('after an interrupted save the banner lists the change that became active', async () => {
  await interruptSave();

  await pressControl('Details');

  expect(screen.getByText('1 of 1 change confirmed active.')).toBeOnTheScreen();
  expect(screen.getByText('Active, but maybe not stored')).toBeOnTheScreen();
});

test('the warning of an interrupted save stays after its details are dismissed', async () => {
  await interruptSave();
  await pressControl('Details');

  await pressControl('Dismiss');

  expect(screen.getByText('A save did not finish')).toBeOnTheScreen();
});

test('Model home cannot be left while a save is being written', async () => {
  await openEditedRates({ linkType: 'crsfStandard' });
  await pressControl('Save');
  await pressControl('Back');

  await pressControl('Disconnect');

  expect(screen.getByText('Still saving. Stay connected until it has finished.')).toBeOnTheScreen();
  expect(await waitForText('Saved and verified')).toBeOnTheScreen();
});

test('the screen stays awake only while a save is being written', async () => {
  const { phone } = await openEditedRates({ linkType: 'crsfStandard' });

  await pressControl('Save');
  const countDuringSave = phone.awakeRequestCount;
  await waitForText('Saved and verified');

  expect([countDuringSave, phone.awakeRequestCount]).toEqual([1, 0]);
});

test('the simulator interface has no settings pages', async () => {
  await openDemo('Simulator interface demo');

  expect(screen.getByText('Simulator interface')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rates' })).not.toBeOnTheScreen();
});

test('the bench dongle demo has the settings pages', async () => {
  await openDemo('Bench dongle demo');

  expect(screen.getByRole('button', { name: 'Rates' })).toBeEnabled();
});

test('a drop with the transmitter on says that arming switches Bluetooth off', async () => {
  const { simulator } = await openModelHome({ isTransmitterOn: true });

  act(() => simulator.setInRange(false));

  expect(await waitForText(/^If you armed, Bluetooth is off/)).toBeOnTheScreen();
});
