import { parseArgs } from 'node:util';

import fc from 'fast-check';

import { runScenario } from './runScenario';
import { scenarioArbitrary, type Scenario } from './scenario';

const { values: options } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    runs: { type: 'string', default: '1000' },
    /** Stops at the first violation. */
    bail: { type: 'boolean', default: false },
    /** Reduces each failing scenario to a small one. */
    shrink: { type: 'boolean', default: false },
    /** Prints each failing scenario with every request and event. */
    explain: { type: 'boolean', default: false },
  },
});

function parseCount(name: 'seed' | 'runs'): number {
  if (/^\d+$/.test(options[name])) return Number(options[name]);
  console.error(`--${name} must be a whole number, but is "${options[name]}"`);
  return process.exit(2);
}

async function printTrace(scenario: Scenario): Promise<void> {
  console.log(JSON.stringify(scenario));
  await runScenario(scenario, console.log).catch(() => undefined);
}

/** Run number n has the seed `--seed` + n, so that `--seed S --runs 1` repeats any one of them. */
async function runSeeds(firstSeed: number, maxRunCount: number): Promise<void> {
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) => runScenario(scenario));
  let runCount = 0;
  let violationCount = 0;
  while (runCount < maxRunCount && !(options.bail && violationCount > 0)) {
    const seed = firstSeed + runCount++;
    const parameters = { seed, numRuns: 1, unbiased: true, endOnFailure: !options.shrink };
    const { failed, errorInstance, counterexample } = await fc.check(property, parameters);
    if (!failed) continue;
    violationCount += 1;
    if (options.explain) await printTrace(counterexample[0]);
    console.log(`seed ${seed}: ${String(errorInstance)}`);
  }
  console.log(`${runCount} runs, ${violationCount} violations`);
  process.exitCode = violationCount > 0 ? 1 : 0;
}

void runSeeds(parseCount('seed'), parseCount('runs'));
