import { omit } from 'es-toolkit';
import { createBackupContent } from '../../../../test/support/createBackupContent';
import { formatAddressId } from '../../settings/settingValues';
import { excludeGroups, listPlannedChanges, planRestore } from './planRestore';

const OTHER_UID = '00000000000000000000000b';
const RECEIVER_ON_UART_1 = {
  'serial.0.function_mask': 64,
  'feature.RX_SERIAL': 1,
  'feature.TELEMETRY': 1,
  'telemetry_sensors[0]': 3,
};

/** Both sides have the defaults and a receiver, apart from `values`. */
function createPlan({ values = {}, ...sourceOverrides }, inputOverrides = {}) {
  return planRestore({
    source: createBackupContent({
      ...sourceOverrides,
      values: { ...RECEIVER_ON_UART_1, ...values },
    }),
    current: createBackupContent({ values: RECEIVER_ON_UART_1 }),
    linkType: 'crsfFast',
    isReplacement: false,
    ...inputOverrides,
  });
}

const listChangedIds = (plan) => listPlannedChanges(plan).map(formatAddressId);
const findReason = (plan, key) => plan.skipped.find((setting) => setting.key === key)?.reason;

test('groups the differences by page and bank', () => {
  const plan = createPlan({
    values: { 'roll_p_gain@2': 70, 'yaw_p_gain@0': 90, 'roll_p_gain@0': 60, 'roll_expo@1': 10 },
  });

  expect(plan.groups.map(({ pageId, bank, changes }) => [pageId, bank, changes.length])).toEqual([
    ['rates', 1, 1],
    ['pids', 0, 2],
    ['pids', 2, 1],
  ]);
});

test('a group that is left out is listed and not written', () => {
  const plan = createPlan({ values: { 'roll_p_gain@0': 60, 'roll_p_gain@2': 70 } });

  const selectedPlan = excludeGroups(plan, [plan.groups[0].id]);

  expect(listChangedIds(selectedPlan)).toEqual(['roll_p_gain@2']);
  expect(selectedPlan.skipped).toEqual([{ key: 'roll_p_gain', bank: 0, reason: 'leftOut' }]);
});

describe('from another controller', () => {
  const MECHANICS = {
    'servo.1.flags': 1,
    'mixer_input.SC.rate': -900,
    align_board_yaw: 180,
    'serial.2.function_mask': 1024,
    acc_trim_roll: 5,
    'gov_headspeed@0': 5600,
  };
  const source = { controllerUid: OTHER_UID, values: { ...MECHANICS, 'roll_p_gain@0': 60 } };

  test('only the tuning is offered', () => {
    const plan = createPlan(source);

    expect(listChangedIds(plan)).toEqual(['roll_p_gain@0']);
    expect(plan.skipped.map(formatAddressId).sort()).toEqual(Object.keys(MECHANICS).sort());
  });

  test('text without a controller UID counts as another helicopter', () => {
    expect(createPlan({ controllerUid: null }).origin).toBe('otherHelicopter');
  });

  test('a replacement controller also gets the mechanics', () => {
    const plan = createPlan(source, { isReplacement: true });

    expect(listChangedIds(plan).sort()).toEqual(Object.keys(source.values).sort());
  });

  test("a replacement controller keeps its own gyro chip's alignment", () => {
    const plan = createPlan(
      { controllerUid: OTHER_UID, values: { gyro_1_sensor_align: 3 } },
      { isReplacement: true },
    );

    expect(findReason(plan, 'gyro_1_sensor_align')).toBe('boardSpecific');
  });
});

test.each([
  ['serial.0.function_mask', 0, 'link'],
  ['feature.TELEMETRY', 0, 'link'],
  ['serialrx_inverted', 1, 'link'],
  ['crsf_telemetry_link_rate', 50, 'link'],
  ['serial.1.function_mask', 1024 + 2, 'invalidPorts'],
  ['telemetry_sensors[0]', 0, 'emptyTelemetry'],
  ['swash_ring', 999, 'unsupportedValue'],
  ['future_gain', 7, 'unknownKey'],
])('%s = %d is skipped as %s', (key, value, reason) => {
  const plan = createPlan({ values: { [key]: value } });

  expect(listChangedIds(plan)).toEqual([]);
  expect(findReason(plan, key)).toBe(reason);
});

test('one invalid cell keeps its whole row', () => {
  const plan = createPlan({ values: { 'servo.4.mid': 760, 'servo.4.rate': 9999 } });

  expect(listChangedIds(plan)).toEqual([]);
});

test('one invalid tooth count keeps the whole gear ratio', () => {
  const values = { 'main_rotor_gear_ratio[0]': 12, 'main_rotor_gear_ratio[1]': 0 };

  expect(listChangedIds(createPlan({ values }))).toEqual([]);
});

test('another rates type is not written without all of its numbers', () => {
  const source = createBackupContent({ values: { 'rates_type@0': 4, 'roll_rc_rate@0': 18 } });

  const plan = createPlan(
    {},
    {
      source: { ...source, values: omit(source.values, ['collective_srate@0']) },
    },
  );

  expect(findReason(plan, 'rates_type')).toBe('incompleteRates');
  expect(findReason(plan, 'roll_rc_rate')).toBe('incompleteRates');
});

test("a value that a diff leaves to the board keeps the controller's and is listed", () => {
  const content = createBackupContent({ gaps: ['boardDefaults'], values: RECEIVER_ON_UART_1 });
  const source = { ...content, values: omit(content.values, ['motor_pwm_protocol']) };

  expect(createPlan({}, { source }).skipped).toEqual([
    { key: 'motor_pwm_protocol', bank: null, reason: 'boardDefault' },
  ]);
});

test('a restore from 2.3 to 2.2 asks for the rates and the governor to be checked', () => {
  const current = createBackupContent({ apiVersion: '12.8' });

  expect(createPlan({}, { current }).notes).toEqual(['ratesConverted', 'governorRedesigned']);
});

describe('CLI-only settings', () => {
  const source = {
    gaps: [],
    boardName: 'NEXUS_XR',
    cliSettings: { 'gov_p_limit@1': '33', acc_calibration: '1,2,3,1', stats_total_flights: '5' },
    cliCommands: ['resource MOTOR 2 A15'],
  };
  const current = createBackupContent({
    gaps: [],
    boardName: 'NEXUS_F7',
    cliSettings: { 'gov_p_limit@1': '20', acc_calibration: '0,0,0,0', stats_total_flights: '9' },
  });

  test('are listed as needing USB when the CLI was not read', () => {
    const plan = createPlan(source);

    expect([findReason(plan, 'gov_p_limit'), findReason(plan, 'resource')]).toEqual([
      'needsCli',
      'needsCli',
    ]);
  });

  test('are restored to the same controller, except for the flight counters', () => {
    const plan = createPlan(source, { current, linkType: 'usb' });

    expect(plan.cliChanges.map(({ key }) => key)).toEqual(['gov_p_limit', 'acc_calibration']);
    expect(plan.cliCommands).toEqual(['resource MOTOR 2 A15']);
  });

  test('are skipped when their command is longer than the board accepts', () => {
    const cliSettings = { 'gov_p_limit@1': '1'.repeat(160) };

    const plan = createPlan({ ...source, cliSettings }, { current, linkType: 'usb' });

    expect(findReason(plan, 'gov_p_limit')).toBe('commandTooLong');
  });

  test("leave the pins and the sensor's calibration of another type of board", () => {
    const plan = createPlan(
      { ...source, controllerUid: OTHER_UID },
      { current, linkType: 'usb', isReplacement: true },
    );

    expect(plan.cliChanges.map(({ key }) => key)).toEqual(['gov_p_limit']);
    expect(plan.cliCommands).toEqual([]);
  });
});
