import { runSimulation, signUpUsers } from '@/dev/simulation/simulation';
import { createFlaskBackend } from '@/dev/testing/flask-backend';

const TIMEOUT_MS = 180_000;

describe('three devices against Flask', () => {
  it.each([1, 2, 3])(
    'converge and lose no confirmed write with seed %i',
    async (seed) => {
      const backend = createFlaskBackend();

      const counts = await runSimulation(backend, await signUpUsers(backend), seed);

      expect(counts['write applied']).toBeGreaterThan(0);
    },
    TIMEOUT_MS,
  );
});
