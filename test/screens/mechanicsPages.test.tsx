import { act, screen, within } from '@testing-library/react-native';
import { confirmBenchSafety } from '../support/benchHold';
import { openSettingsPage, renderConnectedApp, typeValue } from '../support/openSettingsPage';
import { pressControl, waitForText, waitUntil } from '../support/renderApp';
import { searchFor, waitForHighlightedRow } from '../support/searchFor';

async function openPage(title, simulatorOptions = {}) {
  const app = await renderConnectedApp(simulatorOptions);
  await openSettingsPage(title);
  return app;
}

async function saveEdits() {
  await pressControl('Save');
  await waitForText('Saved and verified');
}

describe('Servos & Swash', () => {
  test('a centre trim saves without asking to unplug the servos', async () => {
    const { simulator } = await openPage('Servos & Swash');
    await typeValue('Servo 1 resting position', '1530');

    await saveEdits();

    expect(simulator.getStoredValue('servo.1.mid')).toBe(1530);
  });

  test('a servo type edits centre, limits and scales together', async () => {
    await openPage('Servos & Swash');

    await pressControl('Servo 1 type');
    await pressControl('Narrow band', 'radio');

    expect(screen.getByText('5 changes')).toBeOnTheScreen();
    expect(screen.getByText('760 µs')).toBeOnTheScreen();
  });

  test('saving another servo type first asks to unplug the servos', async () => {
    const { simulator } = await openPage('Servos & Swash');
    await pressControl('Servo 1 type');
    await pressControl('Narrow band', 'radio');

    await pressControl('Save');

    await waitForText(/^Unplug the servos/);
    expect(simulator.getValue('servo.1.mid')).toBe(1512);
  });

  test('reversing a servo keeps its geometry flag', async () => {
    const { simulator } = await openPage('Servos & Swash');

    await pressControl('Move the opposite way', 'switch');
    await saveEdits();

    expect(simulator.getStoredValue('servo.1.flags')).toBe(3);
  });

  test('the servo drawing follows an edited end stop', async () => {
    await openPage('Servos & Swash');

    await typeValue('Servo 1 high end stop', '500');

    expect(screen.getByLabelText(/^Servo arm .* from −70.0° to \+50.0°$/)).toBeOnTheScreen();
  });

  test('choosing another servo releases the held one', async () => {
    const { simulator } = await openPage('Servos & Swash');
    await pressControl('Hold this servo');
    await confirmBenchSafety();
    await pressControl('Hold');
    await waitForText('Holding');
    expect(simulator.hasOverride()).toBe(true);

    await pressControl('Servo 2', 'radio');

    await waitUntil(() => expect(simulator.hasOverride()).toBe(false));
  });

  test('a custom mix is added by the name of its destination', async () => {
    const { simulator } = await openPage('Servos & Swash');
    await pressControl(/^Custom mixes/);
    await pressControl('Add a mix');
    await pressControl('Mix 1 destination');
    await pressControl('Servo 5', 'radio');

    await saveEdits();

    expect(simulator.getStoredValues()).toMatchObject({
      'mixer_rule.0.operation': 2,
      'mixer_rule.0.output': 5,
      'mixer_rule.0.weight': 1000,
    });
  });

  test('Search opens the servo that the query names', async () => {
    await renderConnectedApp();
    await searchFor('servo 3 rate');

    await pressControl(/^Servo 3 pulses per second/);

    const row = await waitForHighlightedRow();
    expect(within(row).getByText(/^Servo 3 pulses per second/)).toBeOnTheScreen();
  });

  test('arming locks the servo editor', async () => {
    const { simulator } = await openPage('Servos & Swash', { isTransmitterOn: true });

    act(() => simulator.arm());
    await waitForText('Model armed — disarm to edit');

    expect(screen.getByRole('button', { name: 'Servo 1 type' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Hold this servo' })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Move the opposite way' })).toBeDisabled();
  });
});

describe('bus servos', () => {
  const SBUS_OUTPUT = { values: { 'serial.3.function_mask': 2 ** 18 } };

  test('are not offered without a bus port', async () => {
    await openPage('Servos & Swash');

    expect(screen.queryByRole('radio', { name: 'Servo 9' })).toBeNull();
  });

  test('an end stop is stored in the chosen bus servo', async () => {
    const { simulator } = await openPage('Servos & Swash', SBUS_OUTPUT);
    await pressControl('Servo 10', 'radio');
    await typeValue('Servo 10 high end stop', '400');

    await saveEdits();

    expect(simulator.getStoredValues()).toMatchObject({ 'servo.9.max': 500, 'servo.10.max': 400 });
  });

  test('a bus servo cannot be held', async () => {
    await openPage('Servos & Swash', SBUS_OUTPUT);

    await pressControl('Servo 10', 'radio');

    expect(screen.queryByRole('button', { name: 'Hold this servo' })).toBeNull();
  });

  test('a source is stored in the chosen bus channel', async () => {
    const { simulator } = await openPage('Servos & Swash', SBUS_OUTPUT);
    await pressControl(/^\W*Bus outputs/);
    await pressControl('Bus channel');
    await pressControl('Channel 3', 'radio');
    await pressControl('Bus channel 3 carries');
    await pressControl('Receiver channel', 'radio');

    await saveEdits();

    expect(simulator.getStoredValue('bus_servo_source_type[2]')).toBe(1);
  });
});

describe('Travel extents', () => {
  test('a limit is typed in degrees, drawn, and stored in counts', async () => {
    const { simulator } = await openPage('Travel extents');

    await typeValue('Most positive blade pitch', '13,2');
    expect(screen.getByLabelText(/^Blade .* from −15.0° to \+13.2°$/)).toBeOnTheScreen();
    await saveEdits();

    expect(simulator.getStoredValue('mixer_input.SC.max')).toBe(1100);
  });

  test('reversing an axis keeps its calibration', async () => {
    const { simulator } = await openPage('Travel extents');
    await pressControl(/^Calibration and direction/);

    await pressControl('Reverse the collective', 'switch');
    await saveEdits();

    expect(simulator.getStoredValue('mixer_input.SC.rate')).toBe(-940);
  });

  test('a motor tail has an idle speed and no blade drawing', async () => {
    await openPage('Travel extents', { values: { tail_rotor_mode: 1 }, motorCount: 2 });

    expect(screen.getByText(/^Slowest tail motor speed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Tail blade at/)).toBeNull();
  });
});
