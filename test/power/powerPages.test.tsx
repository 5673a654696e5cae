import { fireEvent, screen } from '@testing-library/react-native';
import {
  moveSlider,
  openSettingsPage,
  renderConnectedApp,
  typeValue,
} from '../support/openSettingsPage';
import { advanceTime, pressControl, waitForText, waitUntil } from '../support/renderApp';
import { searchFor, waitForHighlightedRow } from '../support/searchFor';

const SELECT_BANK = 210;
const CUSTOM_PRESET = { gyro_rpm_notch_preset: 0 };

async function openPage(title: string, simulatorOptions = {}) {
  const app = await renderConnectedApp(simulatorOptions);
  await advanceTime(20_000);
  app.simulator.clearLogs();
  await openSettingsPage(title);
  return app;
}

async function saveEdits() {
  await pressControl('Save');
  await waitForText('Saved and verified');
}

describe('Governor', () => {
  test('selects no other bank when it opens', async () => {
    const { simulator } = await openPage('Governor', { isTransmitterOn: true });

    expect(screen.getByLabelText('Bank 3: not read')).toBeOnTheScreen();
    expect(simulator.listRequests(SELECT_BANK)).toEqual([]);
  });

  test('marks a head speed as last read until all banks are read again', async () => {
    const { simulator } = await openPage('Governor');
    simulator.setValue('gov_headspeed', 2, 2050);
    expect(screen.getByLabelText('Bank 3: 2,000 rpm, as last read')).toBeOnTheScreen();

    await pressControl('Read all banks');

    expect(await waitUntil(() => screen.getByLabelText('Bank 3: 2,050 rpm'))).toBeOnTheScreen();
  });

  test.each([
    ['12.8', /^Governor \(mode 1\)/, /^Nitro governor/],
    ['12.9', /^Nitro governor/, /^Governor \(mode 1\)/],
  ])('offers the modes of API version %s', async (apiVersion, ownMode, foreignMode) => {
    await openPage('Governor', { apiVersion });

    await pressControl('What holds rotor speed');

    expect(screen.getByRole('radio', { name: ownMode })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: foreignMode })).toBeNull();
  });

  test('saves a mirrored bypass curve', async () => {
    const { simulator } = await openPage('Governor');
    await pressControl('Bypass throttle curve');
    await pressControl('Point 2', 'radio');
    await typeValue('Bypass throttle, point 2', '80');
    await pressControl('Mirror side');

    await saveEdits();

    expect(simulator.getStoredValue('gov_bypass_throttle[7]')).toBe(160);
  });
});

describe('Rescue', () => {
  test('the timeline follows an edit', async () => {
    await openPage('Rescue');

    await moveSlider('How long rescue climbs', 25);

    expect(screen.getByText('5.4° for 2.5 s')).toBeOnTheScreen();
  });
});

describe('Filters', () => {
  test('saves a notch that is added after leaving a preset', async () => {
    const { simulator } = await openPage('Filters');
    await pressControl('Custom rotor notches');
    await pressControl('Customise');
    await pressControl('Add a notch');

    await saveEdits();

    expect(simulator.getStoredValue('gyro_rpm_notch_source_roll[7]')).toBe(11);
  });

  test('warns that a preset overwrites the custom notches', async () => {
    await openPage('Filters', { values: CUSTOM_PRESET });

    await pressControl('High', 'radio');

    expect(
      screen.getByText(/^Saving this preset overwrites your custom notches/),
    ).toBeOnTheScreen();
  });

  test('choosing a preset drops the notch edits', async () => {
    await openPage('Filters', { values: CUSTOM_PRESET });
    await pressControl('Custom rotor notches');
    await pressControl('Add a notch');

    await pressControl('High', 'radio');

    expect(screen.getByText('1 change')).toBeOnTheScreen();
  });

  test('locks the preset and the notches while armed', async () => {
    const { simulator } = await openPage('Filters', { values: CUSTOM_PRESET });
    await pressControl('Custom rotor notches');

    simulator.arm();
    await waitForText('Model armed — disarm to edit');

    expect(screen.getByRole('radio', { name: 'High' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add a notch' })).toBeDisabled();
  });
});

test.each(['12.8', '12.9'])(
  'scenario 10: the two-stage ratio 378:3808 is stored unchanged on %s',
  async (apiVersion) => {
    const { simulator } = await openPage('Motor & gearing', { apiVersion });
    await pressControl('Main rotor: enter two stages');
    fireEvent.changeText(screen.getByLabelText('First stage, small gear'), '21');
    fireEvent.changeText(screen.getByLabelText('First stage, large gear'), '56');
    fireEvent.changeText(screen.getByLabelText('Second stage, small gear'), '18');
    fireEvent.changeText(screen.getByLabelText('Second stage, large gear'), '68');
    await pressControl('Use these gears');

    await saveEdits();

    expect(simulator.getStoredValues()).toMatchObject({
      'main_rotor_gear_ratio[0]': 378,
      'main_rotor_gear_ratio[1]': 3808,
    });
  },
);

describe('Battery', () => {
  test('editing another pack does not select it', async () => {
    const { simulator } = await openPage('Battery');
    await pressControl('Pack 3', 'radio');
    await typeValue('Pack 3 size', '4200');

    await saveEdits();

    expect(simulator.getStoredValues()).toMatchObject({ 'bat_capacity[2]': 4200, bat_profile: 0 });
  });

  test('saves the pack in use', async () => {
    const { simulator } = await openPage('Battery');
    await pressControl('Pack 3', 'radio');
    await pressControl('Use pack 3');

    await saveEdits();

    expect(simulator.getStoredValue('bat_profile')).toBe(2);
  });

  test('has no saved packs on 2.2', async () => {
    await openPage('Battery', { apiVersion: '12.8' });

    expect(screen.queryByText('Saved packs')).toBeNull();
  });
});

test.each([
  ['gyro_rpm_notch_q_yaw', /^Yaw notch 1 width/],
  ['gov_bypass_throttle', /^Bypass throttle, point 1/],
  ['bat_profile', /^Pack in use/],
  ['tail_rotor_gear_ratio', /^Teeth on the tail pulley/],
])('a search for %s highlights its editor', async (query, resultName) => {
  await renderConnectedApp();
  await searchFor(query);

  await pressControl(resultName);

  expect(await waitForHighlightedRow()).toBeOnTheScreen();
});
