import { createIntegerField, parseAnswer, resolveAnswers } from './field';

const ANGLE = {
  kind: 'number',
  id: 'bladePitch',
  min: 6,
  max: 14,
  decimalCount: 1,
  unit: '°',
} as const;
const NAME = { kind: 'text', id: 'name', maxLength: 16 } as const;

test.each([
  ['10,5', '10.5'],
  ['14', '14'],
  ['14.1', null],
  ['10.55', null],
  ['ten', null],
  ['', null],
])('the typed angle "%s" gives %s', (text, expected) => {
  expect(parseAnswer(ANGLE, text)).toBe(expected);
});

test('a head speed can have a thousands separator', () => {
  expect(parseAnswer(createIntegerField('headSpeed', 500, 12_000), '1,950')).toBe('1950');
});

test.each(['Größe', 'seventeen letters', ' '])('rejects the name "%s"', (text) => {
  expect(parseAnswer(NAME, text)).toBeNull();
});

test('an earlier answer that is no longer an option counts as missing', () => {
  const field = { kind: 'choice', id: 'rpmSource', options: ['rpmWire', 'noRpm'] } as const;

  expect(resolveAnswers([field], { rpmSource: 'dshotRpm' })).toBeNull();
});
