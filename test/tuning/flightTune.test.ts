import { findResponseSymptom } from '../../src/domain/tuning/responseSymptom';
import {
  compareFlightSettings,
  findTuneRefusal,
  planTuneRestore,
} from '../../src/operations/logs/flightTune';
import { createLogBytes, openLog } from '../support/flightLogs';

const MODEL = { apiVersion: '12.9', firmwareVersion: '2.3', bankCounts: { pid: 6, rate: 6 } };
const ACTUAL_RATES = 4;
const ROTORFLIGHT_RATES = 6;

async function createHeader(lines = {}) {
  const headerLines = {
    'Firmware revision': 'Rotorflight 4.6.0 (test) STM32F7X2',
    rollPID: '50,100,0,100,0',
    rates_type: String(ACTUAL_RATES),
    rc_rates: '18,19,20',
    ...lines,
  };
  return (await openLog(createLogBytes({ headspeed: () => 0 }, { durationS: 1, headerLines })))
    .header;
}

describe('compareFlightSettings', () => {
  async function listChanges(oldLines, newLines) {
    const [oldHeader, newHeader] = [await createHeader(oldLines), await createHeader(newLines)];
    return compareFlightSettings(oldHeader, newHeader, MODEL, {}).changes;
  }

  test('lists only the values that differ', async () => {
    expect(await listChanges({}, { rollPID: '55,100,0,100,0' })).toMatchObject([
      { key: 'roll_p_gain', oldValue: 50, newValue: 55 },
    ]);
  });

  test('reports a new filter preset without the notches that it generates', async () => {
    const changes = await listChanges(
      { gyro_rpm_notch_preset: '2', gyro_rpm_notch_q_roll: '80,40' },
      { gyro_rpm_notch_preset: '3', gyro_rpm_notch_q_roll: '60,30' },
    );

    expect(changes.map(({ key }) => key)).toEqual(['gyro_rpm_notch_preset']);
  });
});

test.each([
  ['Rotorflight 4.6.1 (test) STM32F7X2', null],
  ['Rotorflight 4.5.1 (test) STM32F7X2', 'otherFirmware'],
  ['Betaflight 4.6.0 (test) STM32F7X2', 'unknownFirmware'],
  ['Rotorflight', 'unknownFirmware'],
])('the refusal of a tune from "%s" on 2.3 is %s', async (revision, refusal) => {
  expect(findTuneRefusal(await createHeader({ 'Firmware revision': revision }), MODEL)).toBe(
    refusal,
  );
});

describe('planTuneRestore', () => {
  const banks = { pid: 2, rate: 1 };

  test('addresses the values to the chosen banks', async () => {
    const plan = planTuneRestore(await createHeader(), '12.9', banks, {
      'rates_type@1': ACTUAL_RATES,
    });

    expect(plan.values).toMatchObject({ 'roll_p_gain@2': 50, 'pitch_rc_rate@1': 19 });
  });

  test('leaves out the rates if the bank has another rates type', async () => {
    const plan = planTuneRestore(await createHeader(), '12.9', banks, {
      'rates_type@1': ROTORFLIGHT_RATES,
    });

    expect(plan.includesRates).toBe(false);
    expect(Object.keys(plan.values).filter((addressId) => addressId.endsWith('@1'))).toEqual([]);
  });
});

test.each([
  ['overshoots', 'pitch', { symptomId: 'flipBouncesBack', answers: { cyclicAxis: 'pitch' } }],
  ['overshoots', 'yaw', { symptomId: 'tailWags', answers: {} }],
  ['slow', 'yaw', { symptomId: 'lacksBite', answers: { axis: 'yaw' } }],
  ['loose', 'roll', { symptomId: 'vague', answers: { axis: 'roll' } }],
  ['good', 'roll', null],
])('the reading "%s" on %s links to %j', (reading, axis, symptom) => {
  expect(findResponseSymptom(reading, axis)).toEqual(symptom);
});
