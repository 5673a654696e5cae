import { parseTypedNumber } from './parseTypedNumber';

const angleField = { min: -15, max: 15, decimalCount: 1, unit: '°' };
const headSpeedField = { min: 0, max: 50_000, decimalCount: 0, unit: 'rpm' };

test.each([
  ['5,5', 5.5],
  ['-5,5', -5.5],
  ['5.5', 5.5],
])('scenario 11: reads %s as %d', (text, value) => {
  expect(parseTypedNumber(text, angleField)).toEqual({ status: 'valid', value });
});

test.each(['−5.5', '–5.5', ' - 5,5 ', '−5.5°', '-5,5 °'])('reads "%s" as -5.5', (text) => {
  expect(parseTypedNumber(text, angleField)).toEqual({ status: 'valid', value: -5.5 });
});

test.each(['1950', '1,950', '1.950', '1 950', "1'950", '1,950 RPM', '+1950', '1.950,0'])(
  'reads the head speed "%s" as 1950',
  (text) => {
    expect(parseTypedNumber(text, headSpeedField)).toEqual({ status: 'valid', value: 1950 });
  },
);

test.each([
  ['Arabic', '-٥٫٥'],
  ['Persian', '-۵٫۵'],
  ['full-width', '－５．５'],
])('reads the %s digits of a keyboard', (_script, text) => {
  expect(parseTypedNumber(text, angleField)).toEqual({ status: 'valid', value: -5.5 });
});

test('reads three decimals as a fraction when only the fraction is in range', () => {
  expect(parseTypedNumber('1,950', angleField)).toEqual({ status: 'valid', value: 1.95 });
});

test('reports both values when the fraction and the thousands are both in range', () => {
  const field = { min: 0, max: 6000, decimalCount: 2, unit: '' };

  expect(parseTypedNumber('1,950', field)).toEqual({
    status: 'ambiguous',
    decimalValue: 1.95,
    groupedValue: 1950,
  });
});

test.each(['abc', '5 5', '5,5,5', '1.950.5', '--5', '-', ',', '1e3', '0x10', '5 Hz', '5\n5'])(
  'rejects %j',
  (text) => {
    expect(parseTypedNumber(text, angleField)).toEqual({ status: 'invalid' });
  },
);

test('reports blank text as empty, not as zero', () => {
  expect(parseTypedNumber('  ', angleField)).toEqual({ status: 'empty' });
});
