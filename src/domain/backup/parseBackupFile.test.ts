import { readFileSync } from 'node:fs';
import { createByteSource } from '../byteSource';
import { formatBackupJson } from './backupJson';
import { parseBackupFile } from './parseBackupFile';

const readFixture = (name: string) => readFileSync(`test/fixtures/backups/${name}`, 'utf8');
const parseText = (text: string) =>
  parseBackupFile(createByteSource(new TextEncoder().encode(text)));

const DIFF_TEXT = readFixture('diff-all-2.3.txt');
const JSON_TEXT = readFixture('backup-version-1.json');

describe('CLI text', () => {
  test('gives the values that it lists', async () => {
    const { content } = await parseText(DIFF_TEXT);

    expect(content).toMatchObject({
      apiVersion: '12.9',
      firmwareVersion: '2.3',
      modelName: 'Demo 580',
      controllerUid: '000000000000000100000002',
      values: { 'gov_headspeed@2': 2250, 'servo.4.mid': 760, 'aux.1.range_start': 40 },
    });
  });

  test("a name missing from a diff has that version's default", async () => {
    const { content } = await parseText(DIFF_TEXT);

    expect(content.values).toMatchObject({ 'roll_p_gain@2': 50, 'rates_type@3': 6 });
  });

  test('a missing name whose default the board may supply has no value', async () => {
    const { content } = await parseText(DIFF_TEXT);

    expect(content.values.motor_pwm_protocol).toBeUndefined();
    expect(content.gaps).toEqual(['boardDefaults']);
  });

  test('an unknown name is kept with its bank', async () => {
    const text = DIFF_TEXT.replace('set gov_headspeed = 2000', '$&\nset future_gain = 7');

    expect((await parseText(text)).content.cliSettings['future_gain@1']).toBe('7');
  });

  test('an unknown label does not fall back to the default', async () => {
    const { content } = await parseText(DIFF_TEXT.replace('ELECTRIC', 'MODE1'));

    expect(content.values.gov_mode).toBeUndefined();
  });

  test('a diff without "all" is partial', async () => {
    const text = DIFF_TEXT.replace('defaults nosave', '').replace(/save\s*$/, 'batch end');

    expect((await parseText(text)).content.gaps).toEqual(['unlistedSettings']);
  });

  test('a diff all without its "defaults" line does not pass for a whole dump', async () => {
    const { content } = await parseText(DIFF_TEXT.replace('defaults nosave', ''));

    expect(content.gaps).toEqual(['unlistedSettings']);
  });

  test('a few lines between a header and "save" imply no mixer rules', async () => {
    const header = DIFF_TEXT.split('\n')[1];

    const { content } = await parseText(`${header}\nset roll_p_gain = 60\nsave`);

    expect(content.values).toEqual({ 'roll_p_gain@0': 60 });
  });

  test.each([
    ['CRLF line ends', DIFF_TEXT.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${DIFF_TEXT}`],
    ['lower case', DIFF_TEXT.toLowerCase().replaceAll('demo 580', 'Demo 580')],
    ['upper case', DIFF_TEXT.toUpperCase().replaceAll('DEMO 580', 'Demo 580')],
    ['indentation', DIFF_TEXT.replace(/^/gm, '\t  ')],
    ['text above the header', `My setup\nset roll_p_gain = 1\nsave it!\n${DIFF_TEXT}`],
    ['text below the end', `${DIFF_TEXT}\nHappy flying`],
    ['trailing comments', DIFF_TEXT.replace('= 2250', '= 2250 # idle-up 2')],
  ])('with %s gives the same result', async (_form, text) => {
    expect(await parseText(text)).toEqual(await parseText(DIFF_TEXT));
  });
});

describe('a backup file', () => {
  test('of version 1 imports', async () => {
    expect(await parseText(JSON_TEXT)).toMatchObject({
      name: 'Before the new blades',
      createdAtMs: Date.UTC(2027, 0, 4, 9, 30),
      content: { apiVersion: '12.9', gaps: [], values: { 'gov_headspeed@1': 2000 } },
    });
  });

  test('is written as it was read', async () => {
    const { name, createdAtMs, content } = await parseText(JSON_TEXT);

    expect(formatBackupJson(name, createdAtMs, content)).toBe(JSON_TEXT);
  });
});

test('scenario 15: half a diff all is refused as cut off', async () => {
  const halfText = DIFF_TEXT.slice(0, DIFF_TEXT.length / 2);

  await expect(parseText(halfText)).rejects.toMatchObject({ code: 'backupFileCutOff' });
});

test.each([
  ['an empty file', ' \n', 'backupFileEmpty'],
  ['a file over 5 MB', DIFF_TEXT.padEnd(5_000_001), 'backupFileTooLarge'],
  ['prose', 'Dear Sam,\nhere is the setup.', 'backupFileForeign'],
  ["another app's JSON", '{"name":"x"}', 'backupFileForeign'],
  [
    "another firmware's text",
    DIFF_TEXT.replace('Rotorflight', 'Betaflight'),
    'backupFileOtherFirmware',
  ],
  ['settings without a version', 'set roll_p_gain = 60\nsave', 'backupFileNoVersion'],
  [
    'a preset with an unclosed option',
    '#$ FIRMWARE_VERSION: 4.6\n#$ OPTION BEGIN (CHECKED): A',
    'backupFileCutOff',
  ],
  [
    'a preset with no checked option',
    '#$ FIRMWARE_VERSION: 4.6\n#$ OPTION BEGIN (UNCHECKED): A\nset roll_p_gain = 60\n#$ OPTION END',
    'backupFileNoSettings',
  ],
  [
    'a row with a missing column',
    DIFF_TEXT.replace('250 250 333 0 0', '250 250'),
    'backupLineInvalid',
  ],
  [
    'a channel map with a repeated letter',
    DIFF_TEXT.replace('# master', 'map AAER1T23'),
    'backupLineInvalid',
  ],
  ['a cut-off backup', JSON_TEXT.slice(0, 2000), 'backupFileCutOff'],
  [
    'a newer format',
    JSON_TEXT.replace('"formatVersion": 1', '"formatVersion": 2'),
    'backupFileTooNew',
  ],
  ['text for a number', JSON_TEXT.replace('"gov_mode": 3', '"gov_mode": "3"'), 'backupFileDamaged'],
  [
    'a stored command that runs a motor',
    JSON_TEXT.replace('beeper GYRO_CALIBRATED', 'motor 1 1500'),
    'backupFileDamaged',
  ],
  [
    'a line break in the craft name',
    JSON_TEXT.replace('"name": "Demo 580"', '"name": "Demo\\nmotor 1 1500"'),
    'backupFileDamaged',
  ],
  [
    'a line break in a CLI value',
    JSON_TEXT.replace('"ON"', '"ON\\nmotor 1 1500"'),
    'backupFileDamaged',
  ],
])('refuses %s', async (_kind, text, code) => {
  await expect(parseText(text)).rejects.toMatchObject({ code });
});

test('names the line of a value that is not a whole number', async () => {
  const lineNumber = DIFF_TEXT.split('\n').indexOf('set roll_p_gain = 55') + 1;

  await expect(parseText(DIFF_TEXT.replace('= 55', '= 5,5'))).rejects.toMatchObject({
    parameters: { lineNumber, text: 'set roll_p_gain = 5,5' },
  });
});
