import { readdirSync, readFileSync } from 'node:fs';
import { API_VERSIONS } from '../../src/domain/apiVersion';
import { formatCliText } from '../../src/domain/backup/cli/formatCliText';
import { parseCliText } from '../../src/domain/backup/cli/parseCliText';
import { toCliConfiguration } from '../../src/domain/backup/cli/toCliConfiguration';
import { getRateProfile } from '../../src/domain/rates/rateProfile';
import { getReferencePath } from './referenceFiles';

const readText = (...segments: string[]) => readFileSync(getReferencePath(...segments), 'utf8');
const importPublishedFile = (name: string) => parseCliText(readText('cli-backups', name));

const SAMPLES = API_VERSIONS.flatMap((apiVersion) =>
  ['randomized', 'realistic'].map((configuration) => ({ apiVersion, configuration })),
);

describe.each(SAMPLES)('$configuration on API $apiVersion', ({ apiVersion, configuration }) => {
  const readSample = (command: string) =>
    readText('firmware', 'samples', `api-${apiVersion}-${configuration}-${command}-all.txt`);
  const recordedCli = JSON.parse(readText('firmware', `api-${apiVersion}.json`)).configurations[
    configuration
  ].cli;

  test('dump all equals the recording', () => {
    expect(toCliConfiguration(parseCliText(readSample('dump')))).toEqual(recordedCli);
  });

  test('every value that diff all lists or implies equals the dump', () => {
    const diff = parseCliText(readSample('diff'));
    const dump = parseCliText(readSample('dump'));

    const differences = Object.entries({ ...diff.values, ...diff.cliSettings }).filter(
      ([addressId, value]) =>
        (dump.values[addressId] ?? dump.cliSettings[addressId] ?? value) !== value,
    );

    expect(differences).toEqual([]);
    expect(diff.cliSettings).toHaveProperty(['gov_p_limit@5']);
  });

  test("an exported dump has the firmware's own commands", () => {
    const listCommands = (text: string) =>
      text
        .split(/\r?\n/)
        .map((line) => line.trim())
        .filter((line) => !/^(#|$|board_|manufacturer_id|signature|feature -)/.test(line))
        .sort();

    const exportedText = formatCliText(parseCliText(readSample('dump')), 'dump');

    expect(listCommands(exportedText)).toEqual(listCommands(readSample('dump')));
  });

  test('an exported diff imports as the recording', () => {
    const exportedText = formatCliText(parseCliText(readSample('dump')), 'diff');

    expect(toCliConfiguration(parseCliText(exportedText))).toMatchObject(recordedCli);
  });
});

describe('published files', () => {
  const fileNames = readdirSync(getReferencePath('cli-backups')).filter((name) =>
    name.endsWith('.txt'),
  );

  test.each(fileNames)('%s imports with a rate curve for bank 1', (fileName) => {
    expect(getRateProfile(importPublishedFile(fileName).values, 0)).toBeDefined();
  });

  test('a 2.0 diff is partial, because its defaults are not known', () => {
    const content = importPublishedFile('rf2.0-omp-m7-diff-all.txt');

    expect(content).toMatchObject({ firmwareVersion: '2.0', gaps: ['unlistedSettings'] });
    expect(content.values).toMatchObject({ 'servo.4.mid': 760, 'servo.4.rate': 560 });
    expect(content.values['gov_headspeed@3']).toBeUndefined();
  });

  test('a 2.2 diff implies no ESC protocol, which its board supplies', () => {
    const content = importPublishedFile('rf2.2-goosky-s2-ultra-diff-all.txt');

    expect(content).toMatchObject({ apiVersion: '12.8', controllerUid: null });
    expect(content.values.motor_pwm_protocol).toBeUndefined();
  });

  test('a preset applies only its checked options', () => {
    const { values, apiVersion } = importPublishedFile('rf2.3-stratos-200-preset.txt');

    expect(apiVersion).toBe('12.9');
    expect(values).toMatchObject({
      crsf_telemetry_link_rate: 500,
      crsf_telemetry_link_ratio: 8,
      'telemetry_sensors[0]': 0,
      esc_sensor_halfduplex: 1,
      'gov_headspeed@2': 5600,
    });
  });

  test('a development dump keeps its pins and has no controller UID', () => {
    const content = importPublishedFile('rf2.4-dev-stratos-200-dump-all.txt');

    expect(content).toMatchObject({ apiVersion: '12.10', controllerUid: null, gaps: [] });
    expect(content.cliCommands).toContain('resource SERVO 4 A15');
  });
});
