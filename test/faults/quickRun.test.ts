import { spawnSync } from 'node:child_process';

// Jest hides `unhandledRejection` from its tests, so the run needs a process of its own.
test('the first 60 fault runs violate no invariant', () => {
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'test/faults/index.ts', '--runs', '60'],
    { encoding: 'utf8' },
  );

  expect(stdout + stderr).toBe('60 runs, 0 violations\n');
});
