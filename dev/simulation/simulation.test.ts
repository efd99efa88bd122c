import { range } from 'es-toolkit';

import { runInMemorySimulation } from '@/dev/simulation/simulation';

describe('three devices against the in-memory server', () => {
  it.each(range(1, 26))('converge and lose no confirmed write with seed %i', async (seed) => {
    const counts = await runInMemorySimulation(seed);

    expect(counts['write applied']).toBeGreaterThan(0);
  });

  it('repeat the same run for the same seed', async () => {
    expect(await runInMemorySimulation(1)).toEqual(await runInMemorySimulation(1));
  });
});
