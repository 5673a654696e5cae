import { omitBy } from 'es-toolkit';
import { RED_700 } from '../../../dev/simulator/helicopter/red700';
import { TRAINER_380 } from '../../../dev/simulator/helicopter/trainer380';
import { VirtualClock } from '../../../dev/fakes/virtualClock';
import { Simulator } from '../../../dev/simulator/simulator';
import { diffValues } from '../settings/settingValues';
import { checkSetup, isStop, listIntroducedStops, SETUP_RULES } from './checkSetup';

const STATUS = {
  isArmed: false,
  armingDisableFlags: 0,
  activeBanks: { pid: 0, rate: 0 },
  bankCounts: { pid: 6, rate: 6 },
  motorCount: 1,
  servoCount: 4,
};
const FLAGS = { noSignal: 2 ** 2, throttle: 2 ** 7, accelerometer: 2 ** 23 };
const NO_RPM_WIRE = { 'feature.FREQ_SENSOR': 0 };
const NO_RESCUE_SWITCH = { 'aux.1.range_start': 0, 'aux.1.range_end': 0 };
const DSHOT300 = 6;

/** A helicopter that is fully set up, with every fact known, and then `values` and `facts` changed. */
function createInput({ apiVersion = '12.9', helicopter = RED_700, values = {}, ...facts } = {}) {
  const simulator = new Simulator(new VirtualClock(), { helicopter, apiVersion });
  return {
    apiVersion,
    values: { ...simulator.getStoredValues(), ...values },
    bankCounts: STATUS.bankCounts,
    status: STATUS,
    hasOverride: false,
    hasMotorOverride: false,
    gyroRateHz: 4000,
    declaredServoTypes: {},
    ...facts,
  };
}

function omitValues(input, pattern) {
  return { ...input, values: omitBy(input.values, (_value, addressId) => pattern.test(addressId)) };
}

function findFinding(input, ruleId) {
  return checkSetup(input).findings.find((finding) => finding.ruleId === ruleId);
}

const withFlags = (armingDisableFlags) => ({ status: { ...STATUS, armingDisableFlags } });
const on22 = (values, facts = {}) => ({ apiVersion: '12.8', values, ...facts });

/** Each row: rule, level, the setting that fixes it, a case that triggers it, and one that does not. */
const CASES = [
  ['override', 'stop', null, { hasOverride: true }, { hasOverride: false }],
  [
    'narrowBandTravel',
    'stop',
    'servo.4.max',
    { values: { 'servo.4.max': 700 } },
    { values: { 'servo.4.max': 400 } },
  ],
  [
    'narrowBandTravel',
    'stop',
    'servo.1.max',
    { values: { 'servo.1.mid': 760 } },
    { values: { 'servo.1.mid': 1500 } },
  ],
  [
    'servoType',
    'stop',
    'servo.1.mid',
    { declaredServoTypes: { 1: 'analogue' } },
    { declaredServoTypes: { 1: 'standard' } },
  ],
  [
    'servoType',
    'stop',
    'servo.4.mid',
    { declaredServoTypes: { 4: 'standard' } },
    { declaredServoTypes: { 4: 'narrowBand' } },
  ],
  [
    'swashCalibration',
    'stop',
    'mixer_input.SP.rate',
    { values: { 'mixer_input.SP.rate': -250 } },
    { values: { 'mixer_input.SP.rate': -540 } },
  ],
  [
    'levelCalibration',
    'stop',
    'acc_trim_roll',
    withFlags(FLAGS.accelerometer),
    withFlags(FLAGS.noSignal),
  ],
  ['throttleHold', 'stop', 'rc_min_throttle', withFlags(FLAGS.throttle), withFlags(0)],
  [
    'throttleFailsafe',
    'stop',
    'rxfail.4.mode',
    { values: { 'rxfail.4.mode': 1 } },
    { values: { 'rxfail.4.mode': 0 } },
  ],
  [
    'throttleFailsafe',
    'stop',
    'rxfail.4.value',
    { values: { 'rxfail.4.mode': 2, 'rxfail.4.value': 1200 } },
    { values: { 'rxfail.4.mode': 2, 'rxfail.4.value': 1000 } },
  ],
  [
    'throttleFailsafe',
    'stop',
    'rxfail.4.value',
    on22({ 'rxfail.4.mode': 2, 'rxfail.4.value': 1100 }),
    on22({ 'rxfail.4.mode': 2, 'rxfail.4.value': 1000 }),
  ],
  [
    'armSwitch',
    'stop',
    'aux.0.mode_id',
    { values: { 'aux.0.range_start': 0, 'aux.0.range_end': 0 } },
    {},
  ],
  [
    'armRange',
    'stop',
    'aux.0.range_start',
    { values: { 'aux.0.range_start': -120 } },
    { values: { 'aux.0.range_start': -40 } },
  ],
  [
    'rescueOverlap',
    'stop',
    'aux.1.range_start',
    { values: { 'aux.1.aux_channel': 0 } },
    { values: { 'aux.1.aux_channel': 0, 'aux.1.range_start': -40, 'aux.1.range_end': 40 } },
  ],
  [
    'rescueOff',
    'stop',
    'rescue_mode',
    { values: { 'rescue_mode@2': 0 } },
    { values: { 'rescue_mode@2': 0, ...NO_RESCUE_SWITCH } },
  ],
  [
    'governorRpmSource',
    'stop',
    'feature.FREQ_SENSOR',
    { values: NO_RPM_WIRE },
    { values: { ...NO_RPM_WIRE, dshot_bidir: 1, motor_pwm_protocol: DSHOT300 } },
  ],
  [
    'governorRpmSource',
    'stop',
    'motor_poles[0]',
    { values: { 'motor_poles[0]': 0 } },
    { values: { 'motor_poles[0]': 0, gov_mode: 2 } },
  ],
  [
    'governorRpmSource',
    'stop',
    'feature.FREQ_SENSOR',
    on22({ ...NO_RPM_WIRE, gov_mode: 2 }),
    on22({ ...NO_RPM_WIRE, gov_mode: 1 }),
  ],
  [
    'rpmFilterSource',
    'stop',
    'feature.FREQ_SENSOR',
    { values: { ...NO_RPM_WIRE, dshot_bidir: 1 } },
    { values: { ...NO_RPM_WIRE, 'feature.RPM_FILTER': 0 } },
  ],
  [
    'governorVoltageSource',
    'stop',
    'battery_meter',
    on22({ gov_mode: 4, battery_meter: 0 }),
    { values: { gov_mode: 4, battery_meter: 0 } },
  ],
  [
    'governorFeature',
    'stop',
    'feature.GOVERNOR',
    { values: { 'feature.GOVERNOR': 0 } },
    { values: { 'feature.GOVERNOR': 0, gov_mode: 0 } },
  ],
  [
    'headSpeed',
    'stop',
    'gov_headspeed',
    { values: { 'gov_headspeed@1': 1000 } },
    { values: { 'gov_headspeed@5': 1000 } },
  ],
  [
    'tailMotorPin',
    'stop',
    'tail_rotor_mode',
    { values: { tail_rotor_mode: 1 } },
    { values: { tail_rotor_mode: 1 }, status: { ...STATUS, motorCount: 2 } },
  ],
  [
    'motorStopPulse',
    'stop',
    'min_command',
    { values: { min_command: 1100 } },
    { values: { min_command: 1100, motor_pwm_protocol: DSHOT300 } },
  ],
  [
    'motorOverride',
    'stop',
    null,
    on22({}, { hasMotorOverride: true }),
    on22({}, { hasMotorOverride: false }),
  ],
  [
    'servoRate',
    'warn',
    'servo.1.rate',
    { values: { 'servo.2.rate': 200 } },
    { values: { 'servo.4.rate': 560 } },
  ],
  [
    'servoRate',
    'warn',
    'servo.4.rate',
    { values: { 'servo.4.rate': 856 } },
    { values: { 'servo.4.rate': 855 } },
  ],
  [
    'geometryFlags',
    'warn',
    'servo.2.flags',
    { values: { 'servo.2.flags': 1 } },
    { values: { 'servo.1.flags': 0, 'servo.2.flags': 1, 'servo.3.flags': 1 } },
  ],
  [
    'stickCollective',
    'warn',
    'collective_srate',
    { values: { 'collective_srate@1': 64 } },
    { values: { 'collective_srate@1': 60 } },
  ],
  [
    'rescueCollective',
    'warn',
    'rescue_pull_up_collective',
    { values: { 'mixer_input.SC.max': 600 } },
    { values: { 'mixer_input.SC.max': 650 } },
  ],
  ['totalLimitOff', 'warn', 'swash_pitch_limit', { values: { swash_pitch_limit: 0 } }, {}],
  [
    'totalLimitLow',
    'warn',
    'swash_pitch_limit',
    { values: { swash_pitch_limit: 1250 } },
    { values: { swash_pitch_limit: 1251 } },
  ],
  ['rescueSwitch', 'warn', 'aux.0.mode_id', { values: NO_RESCUE_SWITCH }, {}],
  [
    'loggingSwitch',
    'warn',
    'blackbox_mode',
    { values: { blackbox_mode: 1 } },
    { values: { blackbox_mode: 1, 'aux.2.mode_id': 26, 'aux.2.range_end': 100 } },
  ],
  [
    'gearRatioUnset',
    'warn',
    'main_rotor_gear_ratio[0]',
    { values: { 'main_rotor_gear_ratio[0]': 1, 'main_rotor_gear_ratio[1]': 1 } },
    { values: { 'main_rotor_gear_ratio[0]': 1 } },
  ],
  [
    'gearRatioOrder',
    'warn',
    'tail_rotor_gear_ratio[0]',
    { values: { 'tail_rotor_gear_ratio[0]': 105 } },
    {},
  ],
  [
    'tailAssist',
    'warn',
    'gov_tta_gain',
    { values: { 'gov_tta_gain@0': 80, gov_mode: 0 } },
    { values: { 'gov_tta_gain@0': 80 } },
  ],
  [
    'lowPassCutoff',
    'warn',
    'gyro_lpf1_static_hz',
    { values: { gyro_lpf1_static_hz: 59 } },
    { values: { gyro_lpf1_static_hz: 60 } },
  ],
  [
    'notchWidth',
    'warn',
    'dyn_notch_q',
    { values: { dyn_notch_q: 19 } },
    { values: { dyn_notch_q: 20 } },
  ],
  [
    'notchWidth',
    'warn',
    'gyro_rpm_notch_q_roll[0]',
    { values: { gyro_rpm_notch_preset: 0, 'gyro_rpm_notch_q_roll[0]': 15 } },
    { values: { gyro_rpm_notch_preset: 0, 'gyro_rpm_notch_q_roll[15]': 15 } },
  ],
  [
    'rpmNotchMinimum',
    'warn',
    'gyro_rpm_notch_min_hz',
    { values: { gyro_rpm_notch_min_hz: 26 } },
    { values: { gyro_rpm_notch_min_hz: 25 } },
  ],
  [
    'dynamicNotchMaximum',
    'warn',
    'dyn_notch_max_hz',
    { values: { dyn_notch_max_hz: 300, pid_process_denom: 4 } },
    { values: { dyn_notch_max_hz: 300 } },
  ],
];

describe.each(CASES)('%s (%s, %s)', (ruleId, level, settingKey, triggeringCase, passingCase) => {
  test('reports the problem and the setting that fixes it', () => {
    expect(findFinding(createInput(triggeringCase), ruleId)).toMatchObject({ level, settingKey });
  });

  test('passes without the problem', () => {
    expect(checkSetup(createInput(passingCase)).passedRuleIds).toContain(ruleId);
  });
});

test('every rule has a case', () => {
  expect(new Set(CASES.map(([ruleId]) => ruleId))).toEqual(
    new Set(SETUP_RULES.map(({ id }) => id)),
  );
});

test.each([
  ['Red 700', '12.8', RED_700],
  ['Red 700', '12.9', RED_700],
  ['Trainer 380', '12.8', TRAINER_380],
  ['Trainer 380', '12.9', TRAINER_380],
])('the demo helicopter %s has no finding on %s', (_name, apiVersion, helicopter) => {
  expect(checkSetup(createInput({ apiVersion, helicopter })).findings).toEqual([]);
});

test('lists "Stop" findings before warnings', () => {
  const input = createInput({ values: { swash_pitch_limit: 0, 'feature.GOVERNOR': 0 } });

  expect(checkSetup(input).findings.map(isStop)).toEqual([true, false]);
});

describe('missing data', () => {
  test('no rule passes on 2.2 when nothing has been read', () => {
    const report = checkSetup({ values: {}, apiVersion: '12.8', bankCounts: STATUS.bankCounts });

    expect(report).toMatchObject({ findings: [], passedRuleIds: [] });
    expect(report.uncheckedRules).toHaveLength(SETUP_RULES.length);
  });

  test('an unread bank is named as not checked', () => {
    const { uncheckedRules } = checkSetup(omitValues(createInput(), /@2$/));

    expect(uncheckedRules).toContainEqual({
      ruleId: 'rescueOff',
      missingData: 'values',
      banks: [2],
    });
  });

  test('a finding in one bank is reported while another bank is unread', () => {
    const input = omitValues(createInput({ values: { 'rescue_mode@1': 0 } }), /@2$/);

    expect(findFinding(input, 'rescueOff').banks).toEqual([1]);
  });

  test('throttle hold is not checked while the transmitter is off', () => {
    const { uncheckedRules } = checkSetup(createInput(withFlags(FLAGS.noSignal)));

    expect(uncheckedRules).toEqual([
      { ruleId: 'throttleHold', missingData: 'transmitter', banks: [] },
    ]);
  });
});

describe('reachable banks', () => {
  const rescueOffInBanks = Object.fromEntries([2, 3, 4].map((bank) => [`rescue_mode@${bank}`, 0]));

  test('follow the range of the bank switch', () => {
    const input = createInput({ values: { ...rescueOffInBanks, 'adjfunc.0.max': 4 } });

    expect(findFinding(input, 'rescueOff').banks).toEqual([2, 3]);
  });

  test('are the first three and the active one when the switch is unreadable', () => {
    const status = { ...STATUS, activeBanks: { pid: 4, rate: 0 } };
    const input = omitValues(createInput({ values: rescueOffInBanks, status }), /^adjfunc/);

    expect(findFinding(input, 'rescueOff').banks).toEqual([2, 4]);
    expect(checkSetup(input).isBankSwitchKnown).toBe(false);
  });
});

describe('listIntroducedStops', () => {
  function listRuleIds(newValues, { values, origin } = {}) {
    const input = createInput({ values });
    const changes = diffValues(input.values, newValues);
    return listIntroducedStops(input, changes, origin).map(({ ruleId }) => ruleId);
  }

  test('reports a new "Stop" finding', () => {
    expect(listRuleIds({ 'rescue_mode@2': 0 })).toEqual(['rescueOff']);
  });

  test('reports an existing finding that spreads to another bank', () => {
    const values = { 'rescue_mode@1': 0 };

    expect(listRuleIds({ 'rescue_mode@2': 0 }, { values })).toEqual(['rescueOff']);
  });

  test('omits a finding that the model already has', () => {
    expect(listRuleIds({ 'roll_p_gain@0': 70 }, { values: { 'rescue_mode@1': 0 } })).toEqual([]);
  });

  test('omits a new warning', () => {
    expect(listRuleIds({ swash_pitch_limit: 0 })).toEqual([]);
  });

  const origin22 = { apiVersion: '12.8', values: {}, isOtherController: false };
  const origin23 = { ...origin22, apiVersion: '12.9' };

  describe.each([
    [
      'restoredRatesType',
      { 'roll_srate@0': 27 },
      origin22,
      { ...origin22, values: { 'rates_type@0': 4 } },
    ],
    ['restoredGovernor', { 'gov_gain@0': 55 }, origin22, origin23],
    [
      'restoredMechanics',
      { 'servo.1.flags': 3 },
      { ...origin23, isOtherController: true },
      origin23,
    ],
  ])('%s', (ruleId, newValues, unsafeOrigin, safeOrigin) => {
    test('is reported for values of an unsafe origin', () => {
      expect(listRuleIds(newValues, { origin: unsafeOrigin })).toEqual([ruleId]);
    });

    test('is not reported for the same values of a safe origin', () => {
      expect(listRuleIds(newValues, { origin: safeOrigin })).toEqual([]);
    });
  });
});
