import { pickBy } from 'es-toolkit';
import { createBackupContent } from '../../../../test/support/createBackupContent';
import { formatCliText } from './formatCliText';
import { parseCliText } from './parseCliText';

test.each(['diff', 'dump'])('a %s imports with the same values and gaps', (command) => {
  const content = createBackupContent({
    values: {
      'roll_p_gain@4': 77,
      'aux.2.range_end': 120,
      'map.C': 2,
      'map.T': 4,
      name: 'Heli #1',
    },
  });

  const imported = parseCliText(formatCliText(content, command));

  expect(imported.values).toEqual(content.values);
  expect(imported.gaps).toContain('cliSettings');
});

test('a diff omits default values', () => {
  const text = formatCliText(createBackupContent({ values: { 'roll_p_gain@4': 77 } }), 'diff');

  expect(text.match(/set \w+_p_gain.*/g)).toEqual(['set roll_p_gain = 77']);
});

test('a diff names the rates type whenever it names a rate', () => {
  const text = formatCliText(createBackupContent({ values: { 'roll_rc_rate@0': 60 } }), 'diff');

  expect(text).toContain('set rates_type = ROTORFLIGHT');
});

test('a diff of a backup without the CLI-only settings does not reset them', () => {
  expect(formatCliText(createBackupContent(), 'diff')).not.toContain('defaults nosave');
});

test('a diff of a backup that lacks nothing resets to defaults first', () => {
  expect(formatCliText(createBackupContent({ gaps: [] }), 'diff')).toContain('defaults nosave');
});

test('a diff of a backup without adjustments does not imply that there are none', () => {
  const content = createBackupContent({ apiVersion: '12.8', gaps: ['adjustments', 'cliSettings'] });
  const values = pickBy(content.values, (_value, key) => !key.startsWith('adjfunc.'));

  const imported = parseCliText(formatCliText({ ...content, values }, 'diff'));

  expect(imported.values['adjfunc.0.function']).toBeUndefined();
});

test('the dump of a partial backup imports as partial', () => {
  const content = createBackupContent({ gaps: ['otherBanks', 'cliSettings'] });

  expect(parseCliText(formatCliText(content, 'dump')).gaps).toEqual(['otherBanks', 'cliSettings']);
});
