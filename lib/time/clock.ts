export interface Clock {
  /** Returns the current instant in epoch milliseconds. */
  now(): number;
  /** Runs `callback` once after `delayMs`. Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

// setTimeout stores its delay as a signed 32-bit integer and fires immediately on overflow.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

function setSystemTimer(callback: () => void, delayMs: number): () => void {
  let timeout: ReturnType<typeof setTimeout>;

  function scheduleTimeout(remainingMs: number): void {
    timeout =
      remainingMs > MAX_TIMEOUT_MS
        ? setTimeout(() => scheduleTimeout(remainingMs - MAX_TIMEOUT_MS), MAX_TIMEOUT_MS)
        : setTimeout(callback, remainingMs);
  }

  scheduleTimeout(delayMs);
  return () => clearTimeout(timeout);
}

export const systemClock: Clock = { now: () => Date.now(), setTimer: setSystemTimer };
