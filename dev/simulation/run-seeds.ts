// Usage: npm run simulate -- [--count 1000] [--first 1]

import { parseArgs } from 'node:util';

import { addCount, type Counts } from '@/dev/simulation/fault-injector';
import { runInMemorySimulation } from '@/dev/simulation/simulation';

const PROGRESS_INTERVAL = 250;

function parsePositiveInteger(option: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text))
    throw new Error(`--${option} must be a positive integer, got ${text}`);
  return Number(text);
}

async function runSeeds(firstSeed: number, seedCount: number): Promise<void> {
  const totals: Counts = {};
  let failureCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    try {
      const counts = await runInMemorySimulation(seed);
      for (const [name, count] of Object.entries(counts)) addCount(totals, name, count);
    } catch (error) {
      failureCount += 1;
      console.error(`Seed ${seed} failed: ${String(error)}`);
    }
    if (seed % PROGRESS_INTERVAL === 0) console.log(`Finished seed ${seed}`);
  }
  console.table(Object.fromEntries(Object.entries(totals).sort()));
  console.log(`${seedCount - failureCount} of ${seedCount} seeds passed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

// Capturing a stack for each injected fault takes a large share of the run time.
Error.stackTraceLimit = 0;

const { values } = parseArgs({
  options: { count: { type: 'string', default: '1000' }, first: { type: 'string', default: '1' } },
});
void runSeeds(
  parsePositiveInteger('first', values.first),
  parsePositiveInteger('count', values.count),
);
