import { readFileSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeLink } from '../../dev/fakeLink';
import { createByteSource } from '../../src/domain/byteSource';
import { systemClock } from '../../src/domain/clock';
import { pressControl, renderApp, waitForText, waitUntil } from '../support/renderApp';

const DIFF_TEXT = readFileSync('test/fixtures/backups/diff-all-2.3.txt', 'utf8');

const createFile = (text) => ({
  name: 'Club 580.txt',
  ...createByteSource(new TextEncoder().encode(text)),
});

async function connectRed700() {
  const hardware = createFakeLink({ clock: systemClock });
  const app = await renderApp({ hardware });
  await pressControl('Connect to Red-700');
  await waitForText('Backed up today');
  return { ...app, simulator: hardware.simulator };
}

async function openAutomaticBackup() {
  await pressControl('Backups');
  await pressControl('Automatic backup');
}

test('Back up now adds a backup to the list', async () => {
  await connectRed700();
  await pressControl('Backups');

  await pressControl('Back up now');

  expect(await waitForText('Manual backup')).toBeOnTheScreen();
});

test('a renamed backup shows its new name', async () => {
  await connectRed700();
  await openAutomaticBackup();

  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Before the new blades');
  await pressControl('Save');

  expect(await waitForText('Before the new blades')).toBeOnTheScreen();
});

test('a backup is deleted after a confirmation', async () => {
  await connectRed700();
  await openAutomaticBackup();

  await pressControl('Delete');
  await waitForText('Delete “Automatic backup”?');
  await pressControl('Delete');

  expect(await waitForText('No backups yet')).toBeOnTheScreen();
});

test('a demo backup reaches the phone only by export', async () => {
  const { phone, services } = await renderApp();
  await pressControl('DEMOS');
  await pressControl('Receiver demo');
  await waitForText('Backed up today');
  await openAutomaticBackup();

  await pressControl('Export');
  await pressControl('Swashlink backup');

  await waitUntil(() =>
    expect(phone.sharedFiles).toMatchObject([{ mimeType: 'application/json' }]),
  );
  const disk = await services.openDatabase('disk');
  expect(await disk.queryRows('SELECT id FROM backups')).toEqual([]);
});

test('a cut-off file is refused with the cause', async () => {
  const { phone } = await connectRed700();
  phone.fileToPick = createFile(DIFF_TEXT.slice(0, 2000));
  await pressControl('Backups');

  await pressControl('Import');

  expect(await waitForText(/That file is incomplete/)).toBeOnTheScreen();
});

test('Compare shows a dash where a file has no rates type', async () => {
  const { phone } = await connectRed700();
  const textWithoutType = DIFF_TEXT.replace('defaults nosave', '')
    .replaceAll('set rates_type = ACTUAL', '')
    .replace(/save\s*$/, 'batch end');
  phone.fileToPick = createFile(textWithoutType);
  await pressControl('Compare');

  await pressControl('Import a file');

  await waitUntil(() => screen.getByLabelText('Rates type: Red 700 Actual, Demo 580 —'));
  expect(screen.getByLabelText('Roll full stick: Red 700 220 °/s, Demo 580 —')).toBeOnTheScreen();
});

test('a group that is left out of a restore keeps its values', async () => {
  const { simulator } = await connectRed700();
  simulator.setValues({ 'roll_p_gain@0': 91, 'roll_p_gain@1': 92 });
  await openAutomaticBackup();
  await pressControl('Restore');

  await pressControl('PIDs · bank 2', 'checkbox');
  await pressControl('Restore');
  await pressControl('Restore now');

  await waitForText('Left out by you');
  expect(simulator.getStoredValues()).toMatchObject({ 'roll_p_gain@0': 60, 'roll_p_gain@1': 92 });
});

test('after Select none, a restore writes only the group that is ticked again', async () => {
  const { simulator } = await connectRed700();
  simulator.setValues({ 'roll_p_gain@0': 91, 'roll_p_gain@1': 92 });
  await openAutomaticBackup();
  await pressControl('Restore');

  await pressControl('Select none');
  await pressControl('PIDs · bank 1', 'checkbox');
  await pressControl('Restore');
  await pressControl('Restore now');

  await waitForText('Restored and verified');
  expect(simulator.getStoredValues()).toMatchObject({ 'roll_p_gain@0': 60, 'roll_p_gain@1': 92 });
});

test('Restore is disabled while the model is armed', async () => {
  const { simulator } = await connectRed700();
  simulator.setValue('roll_p_gain', 0, 91);
  await openAutomaticBackup();
  await pressControl('Restore');
  await waitForText('PIDs · bank 1');

  simulator.arm();

  await waitForText('Model armed — disarm to edit');
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('Compare borrows the tune of another model, and leaves the head speed', async () => {
  const { phone, simulator } = await connectRed700();
  const headSpeed = simulator.getStoredValue('gov_headspeed', 0);
  const bankLines = ['profile 0', 'set roll_p_gain = 44', 'set gov_headspeed = 3000', 'save'];
  phone.fileToPick = createFile(DIFF_TEXT.replace(/save\s*$/, bankLines.join('\n')));
  await pressControl('Compare');
  await pressControl('Import a file');

  await pressControl('Borrow this tune');
  await pressControl('Restore');
  await pressControl('Restore now');

  await waitForText('Restored and verified');
  expect(simulator.getStoredValues()).toMatchObject({
    'roll_p_gain@0': 44,
    'gov_headspeed@0': headSpeed,
  });
});

describe('settings that a restore leaves out', () => {
  async function openSkippedSettings() {
    const { phone } = await connectRed700();
    phone.fileToPick = createFile(DIFF_TEXT);
    await pressControl('Backups');
    await pressControl('Import');
    await pressControl('Restore');
    await pressControl(/^Belongs to this helicopter/);
  }

  test('are listed by label, without the firmware names', async () => {
    await openSkippedSettings();

    expect(screen.getByText(/Teeth on the main gear/)).toBeOnTheScreen();
    expect(screen.queryByText(/acc_lpf_hz/)).toBeNull();
  });

  test('show their firmware names on request', async () => {
    await openSkippedSettings();

    await pressControl('Show their firmware names');

    expect(screen.getByText(/acc_lpf_hz/)).toBeOnTheScreen();
  });
});

describe('History', () => {
  async function listExternalChange() {
    const { simulator } = await connectRed700();
    await pressControl('History', 'tab');
    simulator.setValue('roll_p_gain', 0, 75);
    simulator.dropConnection();
    await waitUntil(() => screen.getByLabelText('Roll firmness, Bank 1: from 60 to 75'));
    return simulator;
  }

  test('undoes a change that was made elsewhere', async () => {
    const simulator = await listExternalChange();

    await pressControl('Undo');
    await pressControl('Undo now');

    await waitForText('Undone');
    expect(simulator.getStoredValue('roll_p_gain', 0)).toBe(60);
  });

  test('warns before an undo overwrites a later change', async () => {
    const simulator = await listExternalChange();
    simulator.setValue('roll_p_gain', 0, 80);

    await pressControl('Undo');

    expect(await waitForText('Changed again since')).toBeOnTheScreen();
  });

  test('does not offer an undo that was planned before a flight', async () => {
    const simulator = await listExternalChange();
    await pressControl('Undo');
    await waitForText('Undo this change?');

    simulator.arm();
    await waitForText('Model armed — disarm to edit');
    simulator.disarm();
    await waitUntil(() => screen.getByRole('button', { name: 'Undo', disabled: false }));

    expect(screen.queryByText('Undo this change?')).toBeNull();
  });
});
