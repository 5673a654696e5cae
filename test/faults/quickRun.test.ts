import { spawnSync } from 'node:child_process';

// Jest hides `unhandledRejection` from its tests, so the run needs a process of its own.
test('the first 80 fault runs violate no invariant', () => {
  const { stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'test/faults/index.ts', '--runs', '80'],
    { encoding: 'utf8' },
  );

  expect(stdout + stderr).toBe('80 runs, 0 violations\n');
});
