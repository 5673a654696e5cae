import { spawnSync } from 'node:child_process';

import { getReachableCli, readFirmwareFile, RECORDED_CONFIGURATIONS } from './reachableSettings';
import { getReferencePath } from './referenceFiles';

function runInspectRecording(fileName: string, configurationName: string) {
  const filePath = getReferencePath('firmware', fileName);
  return spawnSync(
    'npm',
    ['run', '--silent', 'inspect:recording', '--', filePath, configurationName],
    {
      encoding: 'utf8',
    },
  );
}

test.each(RECORDED_CONFIGURATIONS)(
  "prints the CLI's values for API %s, %s configuration",
  (apiVersion, name) => {
    const fileName = `api-${apiVersion}.json`;
    const configuration = readFirmwareFile(fileName).configurations[name];

    const { stdout } = runInspectRecording(fileName, name);

    expect(JSON.parse(stdout)).toEqual({
      ...getReachableCli(configuration, apiVersion),
      active_profile: configuration.cli.active_profile,
      active_rate_profile: configuration.cli.active_rate_profile,
    });
  },
);

test('fails with the available names for an unknown configuration', () => {
  expect(runInspectRecording('api-12.9.json', 'absent')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('defaults, randomized, realistic'),
  });
});
