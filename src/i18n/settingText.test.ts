import { uniqBy } from 'es-toolkit';
import { API_VERSIONS } from '../domain/apiVersion';
import { RATES_TYPES } from '../domain/rates/rateProfile';
import { getCatalog } from '../domain/settings/catalog';
import { getSettingLocation } from '../domain/settings/pages/settingLocation';
import { settings } from './en/settings/settings';
import { getSettingText } from './settingText';

const MAX_LABEL_LENGTH = 36;

describe.each(API_VERSIONS)('on API %s', (apiVersion) => {
  const texts = [...getCatalog(apiVersion).keys()].map((key) => ({ key, ...getSettingText(key) }));

  test('every setting has a label, a term and help', () => {
    const incompleteTexts = texts.filter(
      ({ key, label, term, help }) => label === key || !label || !term || !help,
    );

    expect(incompleteTexts).toEqual([]);
  });

  test('no text has a placeholder left in it', () => {
    expect(texts.filter((text) => Object.values(text).join().includes('{{'))).toEqual([]);
  });

  test('every label fits a row', () => {
    expect(texts.filter(({ label }) => label.length > MAX_LABEL_LENGTH)).toEqual([]);
  });

  test('no two settings have the same label', () => {
    expect(uniqBy(texts, ({ label }) => label)).toEqual(texts);
  });

  test('every setting with a slider range has a word for each end', () => {
    const sliderTexts = texts.filter(({ key }) => getSettingLocation(key).row.sliderRange);

    expect(sliderTexts.filter(({ lowEnd, highEnd }) => !lowEnd || !highEnd)).toEqual([]);
  });
});

test('no two texts share their help', () => {
  const texts = Object.values(settings);

  expect(uniqBy(texts, ({ help }) => help)).toEqual(texts);
});

test('the roll I-term relax is the "Roll wind-up relief"', () => {
  expect(getSettingText('iterm_relax_cutoff[0]')).toMatchObject({
    label: 'Roll wind-up relief',
    term: 'I-term relax',
  });
});

test.each([
  ['ACTUAL', 'roll_srate', 'Roll speed at full stick', 'max rate'],
  ['ACTUAL', 'yaw_srate', 'Pirouette speed at full stick', 'yaw max rate'],
  ['ACTUAL', 'collective_srate', 'Blade pitch at full stick', 'collective max rate'],
  ['ROTORFLIGHT', 'roll_rc_rate', 'Roll speed at full stick', 'rate'],
] as const)('with %s rates, %s is "%s (%s)"', (typeName, key, label, term) => {
  const values = { 'rates_type@2': RATES_TYPES.indexOf(typeName) };

  expect(getSettingText(key, values, 2)).toMatchObject({ label, term });
});

test.each([
  ['servo.2.mid', 'Servo 2 resting position'],
  ['mixer_rule.0.weight', 'Mix 1 amount'],
  ['rxfail.4.mode', 'Throttle on signal loss'],
  ['rxfail.5.mode', 'AUX 1 on signal loss'],
  ['serial.2.function_mask', 'UART 3 is used for'],
  ['serial.20.function_mask', 'USB is used for'],
])('the table cell %s names its row', (key, expectedLabel) => {
  expect(getSettingText(key).label).toBe(expectedLabel);
});

test('an unknown key is its own label', () => {
  expect(getSettingText('future_setting').label).toBe('future_setting');
});
