import { act, screen } from '@testing-library/react-native';
import { openSettingsPage, renderConnectedApp } from '../support/openSettingsPage';
import { advanceTime, pressControl, waitForText } from '../support/renderApp';

const MSP_ADJUSTMENT_RANGES = 52;
const MSP_RC = 105;
const MSP_GET_ADJUSTMENT_RANGE = 156;
const MSP_MULTIPLE_MSP = 230;

const isRequestFor = (id: number) => (request) =>
  request.msp?.id === id ||
  (request.msp?.id === MSP_MULTIPLE_MSP && request.msp.payload.includes(id));

/** Connects, and lets the automatic backup finish so that its requests are not counted. */
async function openPage(title: string, simulatorOptions = {}) {
  const app = await renderConnectedApp(simulatorOptions);
  await advanceTime(60_000);
  app.simulator.clearLogs();
  await openSettingsPage(title);
  return app;
}

async function savePage() {
  await pressControl('Save');
  await waitForText('Saved and verified');
}

describe('Switches', () => {
  test.each(['12.8', '12.9'])('on %s the moved switch becomes a new row', async (apiVersion) => {
    const { simulator } = await openPage('Switches', { apiVersion, isTransmitterOn: true });
    await pressControl('Add a switch');
    await pressControl('Beeper', 'radio');
    await advanceTime(1000);

    simulator.updateTransmitter({ channelOverrides: { 8: 1500 } });
    await waitForText('AUX 4');
    await pressControl('Use this switch');
    await savePage();

    expect(simulator.getStoredValues()).toMatchObject({
      'aux.2.mode_id': 13,
      'aux.2.aux_channel': 3,
      'aux.2.range_start': -40,
      'aux.2.range_end': 40,
    });
  });

  test('a removed switch is stored as an unused row', async () => {
    const { simulator } = await openPage('Switches');

    await pressControl('Remove Rescue');
    await savePage();

    expect(simulator.getStoredValues()).toMatchObject({
      'aux.1.range_start': 0,
      'aux.1.range_end': 0,
    });
  });

  test('the channels are not read in the background', async () => {
    const { simulator, phone } = await openPage('Switches');
    expect(simulator.listRequests(isRequestFor(MSP_RC))).not.toEqual([]);

    act(() => phone.setForeground(false));
    await advanceTime(2000);
    simulator.clearLogs();
    await advanceTime(5000);

    expect(simulator.listRequests(isRequestFor(MSP_RC))).toEqual([]);
  });

  test('the channels are not read while another screen covers the page', async () => {
    const { simulator } = await openPage('Switches');

    await pressControl('Search');
    await advanceTime(2000);
    simulator.clearLogs();
    await advanceTime(5000);

    expect(simulator.listRequests(isRequestFor(MSP_RC))).toEqual([]);
  });
});

describe('Adjustments', () => {
  test('opening the page reads only the two slots in use', async () => {
    const { simulator } = await openPage('Adjustments');

    const slotReads = simulator.listRequests(MSP_GET_ADJUSTMENT_RANGE);

    expect(slotReads.map(({ msp }) => msp.payload[0])).toEqual([0, 1]);
  });

  test('scenario 13: editing over the receiver never reads the whole table, and keeps the telemetry', async () => {
    const { simulator } = await renderConnectedApp();
    await waitForText('Backed up today', 60_000);
    await openSettingsPage('Adjustments');
    await pressControl('Add an adjustment');
    await pressControl('Roll firmness', 'radio');
    await pressControl('Increase Channel');
    await pressControl('Use this switch');
    await savePage();

    await act(async () => simulator.powerCycle());

    expect(simulator.listRequests(isRequestFor(MSP_ADJUSTMENT_RANGES))).toEqual([]);
    expect(simulator.getValues()).toMatchObject({
      'adjfunc.2.function': 18,
      'telemetry_sensors[0]': 3,
      'telemetry_sensors[13]': 99,
      crsf_telemetry_link_rate: 1000,
    });
  });
});

describe('Receiver & failsafe', () => {
  test('choosing an occupied channel stores a swap', async () => {
    const { simulator } = await openPage('Receiver');

    await pressControl('Aileron channel');
    await pressControl('Channel 2', 'radio');
    await savePage();

    expect(simulator.getStoredValues()).toMatchObject({ 'map.A': 1, 'map.E': 0 });
  });

  test('holding the throttle on signal loss shows a warning', async () => {
    await openPage('Receiver');

    await pressControl('Throttle on signal loss');
    await pressControl('Hold last', 'radio');

    expect(screen.getByText(/^The motor would keep running/)).toBeOnTheScreen();
  });
});

test('Telemetry stores a sensor that is chosen by name', async () => {
  const { simulator } = await openPage('Telemetry');

  await pressControl('Choose readings');
  await pressControl('Heartbeat', 'checkbox');
  await pressControl('Close');
  await savePage();

  expect(simulator.getStoredValue('telemetry_sensors[14]', null)).toBe(1);
});

describe('Ports', () => {
  test("the app's own port is marked and cannot be changed", async () => {
    await openPage('Ports');

    expect(screen.getByText('The app’s link')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'UART 1 function' })).toBeNull();
  });

  test('a second receiver port is refused with the reason when it is chosen', async () => {
    await openPage('Ports');

    await pressControl('UART 3 function');
    await pressControl('Receiver', 'radio');

    expect(screen.getByText(/^A second receiver port could take over/)).toBeOnTheScreen();
    expect(screen.getByText('No changes')).toBeOnTheScreen();
  });
});

test('Board orientation turns a direction into the angles', async () => {
  await openPage('Orientation');

  await pressControl('Arrow points');
  await pressControl('Right', 'radio');

  expect(screen.getByText('Roll 0° · pitch 0° · yaw 90°')).toBeOnTheScreen();
});

test('Live status names what blocks arming, with the remedy', async () => {
  const { simulator } = await renderConnectedApp({ isTransmitterOn: true });
  await pressControl('Live status');

  simulator.updateTransmitter({ throttle: 0.5 });
  await waitForText('The throttle is not off');

  expect(screen.getByText(/^Switch throttle hold on/)).toBeOnTheScreen();
});

test("the simulator interface's channel monitor shows the board's channels", async () => {
  const { simulator } = await renderConnectedApp({ role: 'simInterface', isTransmitterOn: true });
  simulator.updateTransmitter({ channelOverrides: { 9: 1234 } });

  await pressControl('Channel monitor');
  await waitForText('1234 µs');

  expect(screen.getByRole('progressbar', { name: 'Channel 10' })).toHaveAccessibilityValue({
    text: '1234 µs',
  });
});
