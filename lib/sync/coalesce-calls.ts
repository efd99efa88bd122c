import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task` serially. All calls made during one run share the next run,
 * so each caller gets the result of a run that started after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let nextRun: Promise<Result> | null = null;
  return () =>
    (nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    }));
}
